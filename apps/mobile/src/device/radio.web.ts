import { GATT } from '@smart-gas-meter/domain/gattProfile';
import { decodeCommand } from '@smart-gas-meter/domain/meterFrames';
import type { RefusalBody } from '@smart-gas-meter/domain/wire/common';
import type { Radio } from 'src/types/radio';
import { fromBase64, toBase64 } from 'src/utils/base64';
import { phoneSwitches } from '../../web/phoneSwitches';
import { SYNC_PROBLEMS, SyncFailure } from './syncFailure';

/** Real radios take time, and without it the steps would pass unseen. */
const AIR_TIME_MS = { scan: 600, connect: 400, write: 300 };

const airTime = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

/** Goes past the app's client, so airplane mode leaves it working. */
async function overTheAir(method: string, path: string, body?: object) {
  const reply = await fetch(`/sandbox/radio${path}`, {
    method,
    headers: body && { 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  }).catch(() => {
    throw new SyncFailure('OutOfRange');
  });
  if (reply.ok) return reply;
  const refusal: RefusalBody = await reply.json();
  throw new SyncFailure(
    SYNC_PROBLEMS.find(problem => problem === refusal.code) ?? 'OutOfRange',
  );
}

async function checkPermission() {
  if (phoneSwitches().bluetoothPermission === 'denied') {
    throw new SyncFailure('BluetoothDenied');
  }
}

async function poweredOn() {
  if (!phoneSwitches().radioOn) throw new SyncFailure('RadioOff');
}

export function openRadio(): Radio {
  let link: string | null = null;
  let released = false;

  async function overTheLink(method: string, path: string, body?: object) {
    await poweredOn();
    if (!link) throw new SyncFailure('OutOfRange');
    return overTheAir(method, `${link}/${path}`, body);
  }

  async function disconnect() {
    const ended = link;
    link = null;
    if (ended) await overTheAir('DELETE', ended);
  }

  return {
    checkPermission,
    askPermission: checkPermission,
    poweredOn,

    async find(wanted) {
      while (!released) {
        await airTime(AIR_TIME_MS.scan);
        await poweredOn();
        const reply = await overTheAir('GET', '/advertisements');
        const heard: { devices: { deviceId: string; serviceData: string }[] } =
          await reply.json();
        const found = heard.devices.find(device =>
          wanted(fromBase64(device.serviceData)),
        );
        if (found) return found.deviceId;
      }
      throw new SyncFailure('Cancelled');
    },

    async connect(deviceId) {
      await airTime(AIR_TIME_MS.connect);
      const reply = await overTheAir('POST', '/links', { deviceId });
      const { linkId }: { linkId: string } = await reply.json();
      link = `/links/${linkId}`;
      if (released) await disconnect();
    },

    async read(characteristic) {
      const reply = await overTheLink('GET', characteristic);
      const { value }: { value: string } = await reply.json();
      return fromBase64(value);
    },

    async write(characteristic, value) {
      await airTime(AIR_TIME_MS.write);
      await overTheLink('PUT', characteristic, { value: toBase64(value) });
      const entersToken =
        characteristic === GATT.command && decodeCommand(value)?.token;
      if (entersToken && phoneSwitches().dropLinkAfterWrite) await disconnect();
    },

    disconnect,

    async release() {
      released = true;
      await disconnect();
    },
  };
}
