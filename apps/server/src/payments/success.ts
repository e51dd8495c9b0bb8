import { moneyText } from '@smart-gas-meter/domain/money';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { recordEntries } from '../ledger/recordEntries';
import { notifyLinkedUsers } from '../notices/record';
import type { Services } from '../services';
import type { Reason } from '../tokens/entries';
import { issueToken, tokenIssuing, type TokenDevice } from '../tokens/issue';
import { payments, type PaymentRow } from './tables';
import { lockPayment, tidForPaid, type PaymentKey } from './tids';

/** Who says that the money came, and when. */
export type Witness = Omit<Reason, 'cause'>;

const value = sql.placeholder;

const paidIn = (
  { method, reference }: Pick<PaymentRow, 'method' | 'reference'>,
  witness: Witness,
) =>
  ({
    from: method,
    ...witness,
    cause: 'Paid',
    causeKey: `paid:${reference}`,
  }) as const;

/**
 * Locking the device waits for any move or replacement, and locking the
 * installation then reads it afresh. Of any that race, one finds the payment unpaid.
 */
const payAndIssue = tokenIssuing('record_success', {
  device: sql`select id from devices where id = ${value('deviceId')} for no key update`,
  installed: sql`
    select from installations
    where device_id = (select id from device) and ended_at is null
      and supply_id = ${value('supplyId')}
    for share`,
  allowed: sql`
    update payments set status = 'Success', attempted = true, amount = ${value('amount')},
      paid_at = ${value('paidAt')}, ended_at = null, ask_at = null
    where id = ${value('paymentId')} and paid_at is null and exists (select from installed)
    returning id`,
});

type Reserved = Pick<
  PaymentRow,
  | 'id'
  | 'supplyId'
  | 'method'
  | 'reference'
  | 'amount'
  | 'currency'
  | 'creditTotalBefore'
> & { tid: number; device: TokenDevice };

const forPayment =
  (issue: typeof issueToken) =>
  (services: Services, db: Queryable, payment: Reserved, witness: Witness) =>
    issue(
      services,
      db,
      { paymentId: payment.id, ...payment, paidAt: witness.at },
      paidIn(payment, witness),
    );

/** Makes a payment a Success with its token, in one statement. False if it was paid already, or its device has gone. */
export const recordSuccess = forPayment(payAndIssue);

/** For a payment that was written as paid. */
export const issuePaidToken = forPayment(issueToken);

/** For money that must not become gas: its payer has left, or it is going back. */
export async function recordOwed(
  tx: Queryable,
  payment: PaymentRow,
  deviceId: string,
  witness: Witness,
): Promise<void> {
  const { id, supplyId, reference, amount, currency } = payment;
  await tx
    .update(payments)
    .set({
      status: 'Success',
      attempted: true,
      amount,
      currency,
      paidAt: witness.at,
      endedAt: null,
      askAt: null,
    })
    .where(eq(payments.id, id));
  await recordEntries(tx, [
    {
      supplyId,
      deviceId,
      reference,
      amount,
      ...paidIn(payment, witness),
      to: 'Owed',
    },
  ]);
}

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

/** A witness may also say that another sum came than was asked. */
type Crediting = Omit<Witness, 'at'> & Partial<Pick<PaymentRow, 'amount'>>;

const giveToken = (
  services: Services,
  due: PaymentRow & Reserved,
  { amount = due.amount, ...who }: Crediting,
) =>
  services.db.transaction(async tx => {
    const payment = { ...due, amount };
    const at = services.clock.now();
    const isGiven = await recordSuccess(services, tx, payment, { ...who, at });
    if (isGiven && payment.endedAt) await tellOfLateSuccess(tx, at, payment);
    return isGiven;
  });

const oweToLeaver = (
  { db, clock }: Services,
  key: PaymentKey,
  crediting: Crediting,
) =>
  db.transaction(async tx => {
    const { payment, device } = await lockPayment(tx, key);
    if (payment.paidAt) return false;
    const { amount = payment.amount, ...who } = crediting;
    const witness = { ...who, at: clock.now() };
    await recordOwed(tx, { ...payment, amount }, device.id, witness);
    return true;
  });

/**
 * Any success: a token for the supply's present device, or a debt to a customer
 * who has left. Safe to repeat and to race; says whether this call did it.
 */
export async function creditPayment(
  services: Services,
  key: PaymentKey,
  crediting: Crediting,
): Promise<boolean> {
  const due = await tidForPaid(services, key);
  if (!due) return oweToLeaver(services, key, crediting);
  if (await giveToken(services, due, crediting)) return true;
  // The payment or its device changed while the gateway was answering.
  return creditPayment(services, key, crediting);
}
