import type { Money } from '@smart-gas-meter/domain/money';
import type { LedgerPlace } from '@smart-gas-meter/domain/wire/ledger';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { recordEntries, type NewEntry } from '../ledger/recordEntries';
import type { Services } from '../services';
import { sendSettings } from './delivery';
import { lockAndRefresh } from './refresh';
import { deviceSettings } from './tables';

interface MeterAdjustment extends Pick<
  NewEntry,
  'supplyId' | 'deviceId' | 'cause' | 'causeKey' | 'by' | 'note'
> {
  /** Above zero it raises the meter's balance; below, it lowers it. */
  amount: Money;
  /** Where that money comes from, or goes. */
  otherPlace: LedgerPlace;
  /** Now, if left out. */
  at?: Date;
}

/**
 * Changes a meter's balance without a token. The ledger has the entry at once,
 * and the meter takes it with its next settings, by network or by phone. The
 * device must be installed, or have had settings while it was.
 */
export async function adjustMeter(
  services: Services,
  tx: Queryable,
  { amount, otherPlace, ...entry }: MeterAdjustment,
): Promise<void> {
  if (amount === 0) return;
  await lockAndRefresh(services, tx, [entry.deviceId]);
  const { rowCount } = await tx
    .update(deviceSettings)
    .set({
      given: sql`given + ${Math.max(amount, 0)}`,
      taken: sql`taken + ${Math.max(-amount, 0)}`,
    })
    .where(eq(deviceSettings.deviceId, entry.deviceId));
  if (!rowCount) throw new Error('A device on no supply cannot be adjusted');
  await recordEntries(tx, [
    {
      ...entry,
      at: entry.at ?? services.clock.now(),
      amount: Math.abs(amount),
      from: amount > 0 ? otherPlace : 'Meter',
      to: amount > 0 ? 'Meter' : otherPlace,
    },
  ]);
  await sendSettings(services, tx, [entry.deviceId]);
}
