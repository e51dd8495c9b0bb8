import type { SettingsAndLog } from '@smart-gas-meter/domain/wire/management';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { settingsMessages } from '../meter-settings/delivery';
import { lockAndRefresh, reviewPrices } from '../meter-settings/refresh';
import type { Services } from '../services';
import { findMeter } from '../supplies/meterRecords';
import { meters } from '../supplies/tables';
import { readNotes } from './notes';

export const settingsAndLogSchema = z.object({
  bleId: z.string(),
  settings: z.string().nullable(),
  logAfter: z.number(),
}) satisfies z.ZodType<SettingsAndLog>;

/** What any phone may carry to a supply's meter besides credit. Null once the supply has closed. */
export async function settingsAndLogFor(
  services: Services,
  supplyId: string,
): Promise<SettingsAndLog | null> {
  const { db } = services;
  const meter = await findMeter(db, eq(meters.id, supplyId));
  if (!meter || meter.closedAt) return null;
  const { deviceId, serial, reportCounter } = meter;
  const { outdated, awaited } = await reviewPrices(services, db, [deviceId]);
  const due =
    outdated.length > 0
      ? await db.transaction(tx => lockAndRefresh(services, tx, [deviceId]))
      : awaited;
  const [settings] = await settingsMessages(services, db, due);
  const { logAfter } = (await readNotes(db, [deviceId]))(deviceId);
  return {
    bleId: panOf(serial),
    settings: settings?.message.toString('base64') ?? null,
    logAfter: logAfter ?? reportCounter,
  };
}
