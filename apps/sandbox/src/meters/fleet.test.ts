import {
  decodeReport,
  encodeCommand,
} from '@smart-gas-meter/domain/meterFrames';
import { commandTopic, reportTopic } from '@smart-gas-meter/domain/meterTopics';
import { later, MINUTE_MS, systemClock } from '@smart-gas-meter/domain/time';
import { connectAsync } from 'mqtt';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { TARIFF } from '../demoTerms';
import { keepNothing } from '../store';
import { startBroker } from './broker';
import { connectFleet } from './fleet';
import { factoryState } from './meterState';
import { liveOneBeat } from './dailyUse';

const serial = '00000000000';
const READ = Buffer.from(
  encodeCommand({ seq: 7, nonce: new Uint8Array(8), token: null }),
);
let broker, listener, fleet, shelf, heard, errors;

beforeEach(async () => {
  [heard, errors] = [[], []];
  shelf = keepNothing();
  broker = await startBroker();
  listener = await connectAsync(broker.url);
  listener.on('message', (_topic, message) =>
    heard.push({
      command: message.subarray(0, 19),
      ...decodeReport(message.subarray(19)),
    }),
  );
  await listener.subscribeAsync(reportTopic(serial), { qos: 1 });
  fleet = await connectFleet({
    brokerUrl: broker.url,
    clock: systemClock,
    shelf,
    onError: error => errors.push(error),
  });
});

afterEach(async () => {
  await Promise.all([fleet.close(), listener.endAsync(true)]);
  await broker.close();
});

const addMeter = (premises, balance = 100e5) =>
  fleet.add({
    premises: { online: true, burnsDownTo: null, ...premises },
    state: factoryState({ serial, balance, tariff: TARIFF }, new Date()),
  });
const send = command =>
  listener.publishAsync(commandTopic(serial), command, { qos: 1 });
const untilHeard = count =>
  vi.waitFor(() => expect(heard).toHaveLength(count), 10_000);

test('a meter reports on joining, answers a command, and ignores noise', async () => {
  await addMeter();
  await send('noise');
  await send(READ);
  await untilHeard(2);
  expect(heard).toMatchObject([{ counter: 1 }, { counter: 2, command: READ }]);
});

test('offline, it answers only by Bluetooth, and reports what it missed on its return', async () => {
  const meter = await addMeter({ online: false });
  await meter.hearFromNetwork(READ);
  await meter.burn(250);
  expect(decodeReport((await meter.hear(READ)).report).counter).toBe(1);
  await meter.set({ online: true });
  await untilHeard(1);
  expect(heard).toMatchObject([{ counter: 2, litres: 250 }]);
});

test('a report whose state could not be stored never leaves', async () => {
  const meter = await addMeter({ online: false });
  vi.spyOn(shelf, 'save').mockRejectedValueOnce(new Error('disk full'));
  await expect(meter.set({ online: true })).rejects.toThrow('disk full');
  await meter.report();
  await untilHeard(1);
  expect(heard[0].counter).toBe(2);
});

test('a household burns gas down to its floor, and then only reports now and again', async () => {
  const meter = await addMeter({ burnsDownTo: 30e5 }, 30e5 + 2 * TARIFF.rate);
  for (let beat = 0; beat < 5; beat++) await liveOneBeat(meter, new Date());
  expect(meter.display).toMatchObject({ litres: 2, counter: 3 });
  await liveOneBeat(meter, later(new Date(), 5 * MINUTE_MS));
  expect(meter.display).toMatchObject({ litres: 2, counter: 4 });
});

test('the broker wants its password', async () => {
  const url = new URL(broker.url);
  url.password = 'wrong';
  await expect(connectAsync(url.href, { reconnectPeriod: 0 })).rejects.toThrow(
    'Not authorized',
  );
  expect(errors).toEqual([]);
});
