import { moneyText } from '@smart-gas-meter/domain/money';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { perDatabase, type Queryable } from '../adapters/database';
import { notifyLinkedUsers } from '../notices/record';
import type { Services } from '../services';
import { issueToken } from '../tokens/issue';
import type { IssuingDevice } from '../adapters/tokenIssuer';
import { payments, type PaymentRow } from './tables';
import { reserveTid } from './tids';

/** Of any number that race, the row's lock lets one find the payment unpaid; the rest update nothing. */
const markPaid = perDatabase(db =>
  db
    .update(payments)
    .set({
      status: 'Success',
      attempted: true,
      paidAt: sql`${sql.placeholder('now')}`,
      endedAt: null,
      askAt: null,
    })
    .where(and(eq(payments.id, sql.placeholder('id')), isNull(payments.paidAt)))
    .prepare('record_success'),
);

const tellOfLateSuccess = (
  tx: Queryable,
  now: Date,
  { supplyId: meterId, amount, currency, reference }: PaymentRow,
) =>
  notifyLinkedUsers(tx, now, [
    {
      meterId,
      onceKey: `late:${reference}`,
      content: {
        kind: 'PaymentConfirmedLate',
        meterId,
        amount: moneyText(amount),
        currency,
        reference,
      },
    },
  ]);

/** Makes the payment a Success with its one token, and starts delivery. Safe to repeat and to race. */
export async function recordSuccess(
  services: Services,
  payment: PaymentRow,
  device: IssuingDevice & { id: string },
): Promise<void> {
  const { db, clock, tokenIssuer } = services;
  const tid = payment.tid ?? (await reserveTid(services, payment));
  // Digits that lose the race are the winner's digits, so making them first gives nothing away.
  const { digits, credited } = await tokenIssuer.issue(
    device,
    tid,
    payment.amount,
  );
  const now = clock.now();
  await db.transaction(async tx => {
    const { rowCount } = await markPaid(tx).execute({ id: payment.id, now });
    if (!rowCount) return;
    const token = {
      ...payment,
      paymentId: payment.id,
      paidAt: now,
      deviceId: device.id,
      serial: device.serial,
      tid,
      token: digits,
      credited,
    };
    await issueToken(services, tx, token, {
      at: now,
      from: 'Gateway',
      cause: 'Paid',
      causeKey: `paid:${payment.reference}`,
      by: 'gateway',
    });
    if (payment.endedAt) await tellOfLateSuccess(tx, now, payment);
  });
}
