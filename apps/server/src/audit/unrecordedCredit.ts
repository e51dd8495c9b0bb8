import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import { and, eq, sql } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import { creditMatching, lockMeterBooks } from '../payments/meterBooks';
import { isStillOpen, payments } from '../payments/tables';
import { meters } from '../registry/tables';
import type { Services } from '../services';
import { creditAccounts } from '../tokens/tables';

const cannotAccept = (why: string) => new Refusal(409, 'CannotAccept', why);

/**
 * A restored backup forgets payments whose credit is on the meter. Until the
 * back office accepts that credit, the audit fails and the meter's waiting
 * credit reads too low. Beside a stranded token it must be told the amount,
 * from the gateway's records. Gives the amount accepted.
 */
export const acceptUnrecordedCredit = (
  { db }: Services,
  serial: string,
  amount?: Money,
): Promise<Money> =>
  db.transaction(async tx => {
    const { meter, unexplained, undelivered } = await lockMeterBooks(
      tx,
      eq(meters.serial, serial),
    );
    const [open] = await tx
      .select({ reference: payments.reference })
      .from(payments)
      .where(and(eq(payments.meterId, meter.id), isStillOpen))
      .limit(1);
    const unfinished =
      open ?? undelivered.find(file => !file.stranded)?.payment;
    if (unfinished) {
      throw cannotAccept(
        `Payment ${unfinished.reference} is unfinished and may explain the credit.`,
      );
    }
    const rivals = undelivered.filter(file => !file.neverApplied);
    if (rivals[0] && amount === undefined) {
      throw cannotAccept(
        `Payment ${rivals[0].payment.reference} may explain the credit. Give the amount that the gateway shows was lost.`,
      );
    }
    const applied = creditMatching(
      unexplained - (amount ?? unexplained),
      rivals,
    );
    if (applied === undefined) {
      throw cannotAccept(
        `That amount does not account for the meter's ${moneyText(unexplained)} of unexplained credit.`,
      );
    }
    const surplus = unexplained - applied;
    if (surplus <= 0)
      throw cannotAccept('The meter holds no credit that we did not issue.');
    await tx
      .insert(creditAccounts)
      .values({ meterId: meter.id, issued: 0, unrecorded: surplus })
      .onConflictDoUpdate({
        target: creditAccounts.meterId,
        set: { unrecorded: sql`${creditAccounts.unrecorded} + ${surplus}` },
      });
    return surplus;
  });
