import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import { nextTid, tidAt } from '@smart-gas-meter/sts/tid';
import { eq } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { lockMeter } from '../supplies/meterRecords';
import { payments, type PaymentRow } from './tables';

/**
 * The TID for a payment that is only starting. Anyone can start one, and a
 * meter has a TID for each minute, so a flood would soon run past its key's
 * expiry and then out of TIDs. Once they are a day ahead, only money takes more.
 */
export function tidForUnpaid(lastTid: number, now: Date): number | null {
  const tid = nextTid(lastTid, now);
  return tid <= tidAt(later(now, DAY_MS)) ? tid : null;
}

/** For a payment that started with no TID and is now paid. Calls that race all get the same one. */
export const reserveTid = (
  { db, clock }: Services,
  { id, supplyId }: Pick<PaymentRow, 'id' | 'supplyId'>,
): Promise<number> =>
  db.transaction(async tx => {
    const thisPayment = eq(payments.id, id);
    const { device } = await lockMeter(tx, eq(meters.id, supplyId));
    const [payment] = await tx
      .select({ tid: payments.tid })
      .from(payments)
      .where(thisPayment);
    if (payment?.tid) return payment.tid;
    const tid = nextTid(device.lastTid, clock.now());
    await tx
      .update(devices)
      .set({ lastTid: tid })
      .where(eq(devices.id, device.id));
    await tx.update(payments).set({ tid }).where(thisPayment);
    return tid;
  });
