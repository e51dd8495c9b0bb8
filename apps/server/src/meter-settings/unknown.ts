import { eq, sql } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { hasSerial, lockMeter } from '../supplies/meterRecords';
import { adjustMeter } from './adjust';
import { sendSettings } from './delivery';
import { deviceSettings, hasUnknownSettings } from './tables';

/**
 * Ends a difference that a restore has left: enters in the ledger the
 * adjustments that only the meter remembers, and lets the plan's prices replace
 * the meter's. The meter's balance does not move, since it holds those totals.
 */
export async function acceptUnknownSettings(
  services: Services,
  serial: string,
  { by, note }: { by: string; note: string },
): Promise<void> {
  await services.db.transaction(async tx => {
    const { meter, device } = await lockMeter(tx, hasSerial(serial));
    const [row] = await tx
      .update(deviceSettings)
      .set({ number: sql`greatest(number, held_number + 1)` })
      .where(
        sql`${eq(deviceSettings.deviceId, device.id)} and ${hasUnknownSettings}`,
      )
      .returning();
    if (!row) {
      const message = `Meter ${serial} holds no settings that we lack.`;
      throw new Refusal(409, 'NothingToAccept', message);
    }
    const found = [
      { amount: Math.max(0, row.heldGiven - row.given), total: row.heldGiven },
      { amount: Math.min(0, row.taken - row.heldTaken), total: -row.heldTaken },
    ];
    for (const { amount, total } of found) {
      await adjustMeter(services, tx, {
        supplyId: meter.id,
        deviceId: device.id,
        amount,
        otherPlace: 'WrittenOff',
        cause: 'AdjustmentFound',
        causeKey: `adjustment-found:${device.id}:${total}`,
        by,
        note,
      });
    }
    await sendSettings(services, tx, [device.id]);
  });
}
