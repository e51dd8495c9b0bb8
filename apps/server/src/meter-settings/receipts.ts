import {
  mergeSettings,
  type MeterSettings,
  type SettingsReceipt,
} from '@smart-gas-meter/domain/meterSettings';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { givenRows } from '../adapters/givenRows';
import { groupBy } from '../groupBy';
import { firstDisagreement } from './prices';
import { deviceSettings, heldSettings } from './tables';

/** A receipt whose signature has been checked, with its reading's place in the series. */
export interface PlacedReceipt extends SettingsReceipt {
  deviceId: string;
  rank: number;
  at: number;
}

/** The only way in which settings count as arrived. The caller has locked the devices and refreshed their prices. */
export async function recordReceipts(
  tx: Queryable,
  receipts: PlacedReceipt[],
): Promise<void> {
  if (receipts.length === 0) return;
  await tx.insert(heldSettings).values(
    receipts.map(({ deviceId, rank, at, prices, before, given, taken }) => ({
      deviceId,
      rank,
      prices,
      before,
      at: new Date(at),
      adjustmentTotal: given - taken,
    })),
  );

  const byDevice = groupBy(receipts, receipt => receipt.deviceId);
  const rows = await tx
    .select()
    .from(deviceSettings)
    .where(sql`device_id = any(${sql.param([...byDevice.keys()])}::uuid[])`);
  const merged = rows.map(row => ({
    row,
    held: (byDevice.get(row.deviceId) ?? []).reduce<MeterSettings>(
      mergeSettings,
      {
        number: row.heldNumber,
        given: row.heldGiven,
        taken: row.heldTaken,
        prices: row.heldPrices,
      },
    ),
  }));
  await tx.execute(sql`
    update device_settings set held_number = given.held_number, held_prices = given.held_prices,
      held_given = given.held_given, held_taken = given.held_taken, differs_from = given.differs_from
    from ${givenRows(merged, {
      device_id: ['uuid', ({ row }) => row.deviceId],
      held_number: ['bigint', ({ held }) => held.number],
      held_prices: ['jsonb', ({ held }) => JSON.stringify(held.prices)],
      held_given: ['bigint', ({ held }) => held.given],
      held_taken: ['bigint', ({ held }) => held.taken],
      differs_from: [
        'date',
        ({ row, held }) => firstDisagreement(row, held.prices),
      ],
    })}
    where device_settings.device_id = given.device_id`);
}
