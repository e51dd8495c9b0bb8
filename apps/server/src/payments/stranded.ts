import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import { eq } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import { creditMayBeDelayed } from '../devices/condition';
import { devices } from '../devices/tables';
import { hasSerial } from '../supplies/meterRecords';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { closeToken } from '../tokens/endings';
import type { Decision } from './backOfficeSchemas';
import { creditMatching, lockMeterBooks } from './meterBooks';
import type { PaymentRow } from './tables';

const notClosable = (why: string) => new Refusal(409, 'NotClosable', why);
const notRemovable = (why: string) => new Refusal(409, 'NotRemovable', why);

/**
 * Counts a stranded token as delivered, because the meter's lifetime total
 * holds it. Room for it is not enough: to close a small token with a larger
 * one's credit would make the larger look unapplied, and refundable.
 */
export const closeAsApplied = (
  { db, clock }: Services,
  payment: PaymentRow,
  decision: Decision,
): Promise<void> =>
  db.transaction(async tx => {
    const { unexplained, undelivered } = await lockMeterBooks(
      tx,
      eq(meters.id, payment.supplyId),
    );
    const file = undelivered.find(one => one.payment.id === payment.id);
    if (!file?.token)
      throw notClosable('This payment has no credit left to account for.');
    if (!file.stranded)
      throw notClosable('Its token is waiting, and the meter may yet answer.');
    if (file.neverApplied) {
      throw notClosable(
        "The meter's lifetime total shows that it was never applied. Refund it.",
      );
    }
    const others = undelivered.filter(one => one !== file && !one.neverApplied);
    const rival = others.find(one => !one.stranded);
    if (rival) {
      throw notClosable(
        `Payment ${rival.payment.reference} is waiting and may explain the credit.`,
      );
    }
    const rest = unexplained - file.token.credited;
    if (creditMatching(rest, others) !== rest) {
      throw notClosable(
        `The meter's ${moneyText(unexplained)} of unexplained credit is not this token's. Close the payment that it matches, or accept credit that has no token here.`,
      );
    }
    await closeToken(tx, file.token.id, { ...decision, at: clock.now() });
  });

export interface Removal {
  /** The lifetime credit read off the meter, which tells the tokens that were keyed in from the rest. */
  creditTotal: Money;
  note: string;
}

/**
 * Records that a dead meter is in the supplier's hands, where nobody can key
 * its tokens in. Each can then be refunded or closed, and new payments stop.
 */
export const recordRemoval = (
  { db, clock }: Services,
  serial: string,
  { creditTotal, note }: Removal,
): Promise<string> =>
  db.transaction(async tx => {
    const { meter, total, unexplained, undelivered } = await lockMeterBooks(
      tx,
      hasSerial(serial),
    );
    const removedAt = clock.now();
    if (!creditMayBeDelayed(meter, removedAt))
      throw notRemovable('This meter is still reporting.');
    const explained = total - unexplained;
    const keyedIn = creditMatching(creditTotal - explained, undelivered);
    if (keyedIn === undefined || explained + keyedIn < meter.creditTotal) {
      throw notRemovable(
        `The meter last reported a lifetime total of ${moneyText(meter.creditTotal)}, and its undelivered tokens cannot make that ${moneyText(creditTotal)}.`,
      );
    }
    const removal = {
      removedAt,
      finalCreditTotal: explained + keyedIn,
      removalNote: note,
    };
    await tx.update(devices).set(removal).where(eq(devices.id, meter.deviceId));
    return meter.deviceId;
  });
