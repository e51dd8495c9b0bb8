import type { SettingsAndLog } from '@smart-gas-meter/domain/wire/management';
import { publicApi } from 'src/account/api';
import { heldMeters } from 'src/account/linkedMeters';
import { keepWord } from 'src/account/meterCredit';
import { fetchSettingsAndLog } from 'src/networking';
import { heldReceipts } from 'src/stores/receiptStore';
import { heldSyncData } from 'src/stores/syncDataStore';

export async function collectSettings(meterId: string) {
  const fresh = await fetchSettingsAndLog(publicApi, meterId);
  await keepSettings(meterId, fresh);
  return fresh;
}

const keepSettings = (meterId: string, settingsAndLog: SettingsAndLog) =>
  keepWord(meterId, null, data => ({ ...data, settingsAndLog }));

/** Why each meter may soon need a sync: it is off its network, or has a token waiting. */
export const reasonsToSync = () => [
  ...heldMeters()
    .filter(meter => meter.creditMayBeDelayed && !meter.closed)
    .map(({ id }) => ({ meterId: id, id })),
  ...[
    ...heldSyncData().flatMap(data => data.tokens),
    ...heldReceipts().flatMap(({ payment }) => payment?.creditToken ?? []),
  ].filter(token => token.state === 'Issued'),
];

/** The signal may be gone by the time the phone is beside the meter. */
export async function collectSettingsAhead() {
  const meterIds = new Set(reasonsToSync().map(({ meterId }) => meterId));
  await Promise.allSettled([...meterIds].map(collectSettings));
}
