import { createStore } from 'zustand';
import { publicApi } from 'src/account/api';
import { heldMeters } from 'src/account/linkedMeters';
import { meterCredit } from 'src/account/meterCredit';
import { changeMeterData } from 'src/account/meterData';
import { fetchChallenge, fetchSettingsAndLog } from 'src/networking';
import { heldReceipts } from 'src/stores/receiptStore';
import { heldSyncData } from 'src/stores/syncDataStore';
import { fromBase64 } from 'src/utils/base64';

/** By meter: the nonce whose signed report makes the server give out the waiting tokens. */
const nonces = createStore<Record<string, Uint8Array>>(() => ({}));

export const heldChallenge = (meterId: string) => nonces.getState()[meterId];

/** Says whether the server answered. */
export async function collectChallenge(meterId: string) {
  const challenge = await fetchChallenge(publicApi, meterId).catch(() => null);
  if (challenge) nonces.setState({ [meterId]: fromBase64(challenge.nonce) });
  return challenge !== null;
}

export async function collectSettings(meterId: string) {
  const settingsAndLog = await fetchSettingsAndLog(publicApi, meterId);
  await changeMeterData(meterId, data => ({ ...data, settingsAndLog }));
  return settingsAndLog;
}

/** Why each meter may soon need a sync: it is off its network, or has credit waiting. */
export const reasonsToSync = () => [
  ...heldMeters()
    .filter(meter => meter.creditMayBeDelayed && !meter.closed)
    .map(({ id }) => ({ meterId: id, id })),
  ...heldSyncData()
    .filter(({ meterId }) => meterCredit(meterId)?.waitingElsewhere)
    .map(({ meterId }) => ({ meterId, id: meterId })),
  ...[
    ...heldSyncData().flatMap(data => data.tokens),
    ...heldReceipts().flatMap(({ payment }) => payment?.creditToken ?? []),
  ].filter(token => token.state === 'Issued'),
];

/** The signal may be gone by the time the phone is beside the meter. */
export async function prepareSyncs() {
  const meterIds = new Set(reasonsToSync().map(({ meterId }) => meterId));
  await Promise.allSettled(
    [...meterIds].flatMap(id => [collectSettings(id), collectChallenge(id)]),
  );
}
