import type { Money } from '@smart-gas-meter/domain/money';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { meterNotFound, Refusal } from '../http/refusal';
import { isStillOpen, payments } from '../payments/tables';
import { meters } from '../registry/tables';
import type { Services } from '../services';
import { creditAccounts, creditTokens } from '../tokens/tables';

const cannotAccept = (why: string) => new Refusal(409, 'CannotAccept', why);

const isUnfinished = or(
  isStillOpen,
  and(eq(payments.status, 'Success'), isNull(creditTokens.deliveredAt)),
);

/**
 * A restored backup forgets payments whose credit is on the meter. Until the
 * back office accepts that credit, the audit fails and the meter's waiting
 * credit reads too low. Gives the amount accepted.
 */
export const acceptUnrecordedCredit = (
  { db }: Services,
  serial: string,
): Promise<Money> =>
  db.transaction(async tx => {
    // The lock holds off new payments and reports, so what is read below stays true.
    const [meter] = await tx
      .select()
      .from(meters)
      .where(eq(meters.serial, serial))
      .for('no key update');
    if (!meter) throw meterNotFound();
    const [unfinished] = await tx
      .select({ reference: payments.reference })
      .from(payments)
      .leftJoin(creditTokens, eq(creditTokens.paymentId, payments.id))
      .where(and(eq(payments.meterId, meter.id), isUnfinished))
      .limit(1);
    if (unfinished) {
      throw cannotAccept(
        `Payment ${unfinished.reference} is unfinished and may explain the credit.`,
      );
    }
    const [account = { issued: 0, unrecorded: 0 }] = await tx
      .select()
      .from(creditAccounts)
      .where(eq(creditAccounts.meterId, meter.id));
    const taken = meter.creditTotal - meter.openingCreditTotal;
    const surplus = taken - account.issued - account.unrecorded;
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
