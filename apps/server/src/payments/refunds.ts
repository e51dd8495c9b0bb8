import { later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { stopToken } from '../tokens/endings';
import type { Decision } from './backOfficeSchemas';
import { gatewayUnavailable, unlessGatewayFails } from './inquiry';
import { findFile, type FileRow } from './paymentFiles';
import { refundRefOf } from './references';
import { recordRefunded, settleRefund } from './settleRefund';
import { refunds, type PaymentRow } from './tables';
import { lockPayment } from './tids';

const notRefundable = (why: string) => new Refusal(409, 'NotRefundable', why);

/** A token that anyone may have seen still works, so only one whose meter refused it or is gone is refunded. */
function checkRefundable(file: FileRow): void {
  const { payment, token, refund, stranded, neverApplied } = file;
  if (!payment.paidAt) throw notRefundable('This payment has not been paid.');
  // It was kept from becoming a token so that it could be refunded.
  if (!token && refund) return;
  if (!token || token.withdrawnTo)
    throw notRefundable(
      'It is part of what a customer who has left is owed. Settle that instead.',
    );
  if (token.deliveredAt) throw notRefundable('Its credit is on the meter.');
  if (!stranded)
    throw notRefundable('Its token is waiting, and still works at the meter.');
  if (!neverApplied) {
    throw notRefundable(
      "The meter's lifetime total holds enough unexplained credit to include this token. Close the payment that it belongs to.",
    );
  }
}

/** The intent is written before the gateway is asked, so the sweep can finish what is cut short. */
export async function recordIntent(
  tx: Queryable,
  paymentId: string,
  startedAt: Date,
  decision: Decision,
): Promise<void> {
  const askAt = later(startedAt, MINUTE_MS);
  const intent = { state: 'Started', ...decision, startedAt, askAt } as const;
  await tx
    .insert(refunds)
    .values({ paymentId, attempt: 1, ...intent })
    .onConflictDoUpdate({
      target: refunds.paymentId,
      set: { attempt: sql`${refunds.attempt} + 1`, ...intent },
      setWhere: eq(refunds.state, 'Failed'),
    });
}

/** Starts one attempt at the gateway, or learns how it stands. Safe to repeat; says whether the gateway answered. */
export function askForRefund(
  services: Services,
  {
    gatewayRef,
    reference,
    amount,
    currency,
  }: Pick<PaymentRow, 'gatewayRef' | 'reference' | 'amount' | 'currency'>,
  attempt: number,
): Promise<boolean> {
  const order = {
    refundRef: refundRefOf(reference, attempt),
    gatewayRef,
    amount,
    currency,
  };
  return unlessGatewayFails(services, async () =>
    settleRefund(services, await services.gateway.refund(order)),
  );
}

/** Takes a recorded intent to the gateway. If that is away or slow, the sweep finishes it. */
export async function completeRefund(
  services: Services,
  reference: string,
): Promise<void> {
  const { payment, refund } = await findFile(services.db, reference);
  if (refund?.state === 'Started')
    await askForRefund(services, payment, refund.attempt);
}

/** Refunds a payment whose token failed. Cash goes back over the counter, so that is only recorded. */
export async function refundPayment(
  services: Services,
  { payment, refund }: FileRow,
  decision: Decision,
): Promise<void> {
  // The bank may have paid a refund that the gateway called failed.
  if (
    refund?.state === 'Failed' &&
    !(await askForRefund(services, payment, refund.attempt))
  )
    throw gatewayUnavailable('Try again shortly.');
  // The meter's lock keeps out a report that could prove delivery between the check and the intent.
  await services.db.transaction(async tx => {
    await lockPayment(tx, payment);
    const file = await findFile(tx, payment.reference);
    if (file.payment.status === 'Refunded') return;
    checkRefundable(file);
    if (file.token) await stopToken(tx, file.token.id, 'MeterRemoved');
    await recordIntent(tx, payment.id, services.clock.now(), decision);
    if (payment.method !== 'Gateway')
      await recordRefunded(services, tx, payment);
  });
  await completeRefund(services, payment.reference);
}
