import { moneyText } from '@smart-gas-meter/domain/money';
import { later } from '@smart-gas-meter/domain/time';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { perDatabase, type Queryable } from '../adapters/database';
import { notifyLinkedUsers } from '../notices/record';
import type { Services } from '../services';
import { FIRST_RETRY_MS, sendToken, TEXT_AFTER_MS } from '../tokens/delivery';
import type { IssuingMeter } from '../tokens/issuer';
import { payments, type PaymentRow } from './tables';
import { reserveTid } from './tids';

const value = sql.placeholder;

/**
 * Success and its token in one statement. Of any number that race, the row's
 * lock lets one find the payment unpaid; the rest update nothing, and so
 * insert nothing. Gives the meter's oldest waiting token from before this one.
 */
function successStatement(db: Queryable) {
  const paid = db.$with('paid').as(
    db
      .update(payments)
      .set({
        status: 'Success',
        paidAt: sql`${value('now')}`,
        endedAt: null,
        askAt: null,
      })
      .where(and(eq(payments.id, value('id')), isNull(payments.paidAt)))
      .returning({
        id: payments.id,
        meterId: payments.meterId,
        tid: payments.tid,
        paidAt: payments.paidAt,
      }),
  );
  const token = db.$with('token', {}).as(sql`
    insert into credit_tokens
      (payment_id, meter_id, tid, issued_at, state, token, credited, send_at, text_at)
    select id, meter_id, tid, paid_at, 'Issued',
      ${value('digits')}, ${value('credited')}, ${value('sendAt')}, ${value('textAt')}
    from paid returning meter_id, credited`);
  const account = db.$with('account', {}).as(sql`
    insert into credit_accounts (meter_id, issued) select meter_id, credited from token
    on conflict (meter_id) do update set issued = credit_accounts.issued + excluded.issued`);
  return db
    .with(paid, token, account)
    .select({
      olderToken: sql<string | null>`(
        select token from credit_tokens
        where meter_id = paid.meter_id and tid < paid.tid
          and delivered_at is null and state = 'Issued'
        order by tid limit 1)`,
    })
    .from(paid)
    .prepare('record_success');
}

const preparedSuccess = perDatabase(successStatement);

const tellOfLateSuccess = (
  tx: Queryable,
  now: Date,
  { meterId, amount, currency, reference }: PaymentRow,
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
  meter: IssuingMeter,
): Promise<void> {
  const { db, clock, tokenIssuer } = services;
  const tid = payment.tid ?? (await reserveTid(services, payment));
  // Digits that lose the race are the winner's digits, so making them first gives nothing away.
  const token = await tokenIssuer.issue(meter, tid, payment.amount);
  const now = clock.now();
  const values = {
    ...token,
    id: payment.id,
    now,
    sendAt: later(now, FIRST_RETRY_MS),
    textAt: later(now, TEXT_AFTER_MS),
  };
  const [won] = payment.endedAt
    ? await db.transaction(async tx => {
        const rows = await successStatement(tx).execute(values);
        await tellOfLateSuccess(tx, now, payment);
        return rows;
      })
    : await preparedSuccess(db).execute(values);
  if (won) sendToken(services, meter.serial, won.olderToken ?? token.digits);
}
