import { later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { GatewayRefund } from '../adapters/gateway/paymentGateway';
import { Refusal } from '../http/refusal';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { isIssued } from '../tokens/delivery';
import { withdrawToken } from '../tokens/endings';
import { creditTokens } from '../tokens/tables';
import type { Decision } from './backOfficeSchemas';
import { noteDiscrepancy, noteEarlyReturn } from './discrepancies';
import { unlessGatewayFails } from './inquiry';
import { lockMeter } from '../supplies/meterRecords';
import { findFile, type FileRow } from './paymentFiles';
import { refundRefOf } from './references';
import { payments, refunds, type PaymentRow } from './tables';

const notRefundable = (why: string) => new Refusal(409, 'NotRefundable', why);

/** A token that anyone may have seen still works, so only one whose meter refused it or is gone is refunded. */
function checkRefundable({ token, stranded, neverApplied }: FileRow): void {
  if (!token) throw notRefundable('This payment has not been paid.');
  if (token.deliveredAt) throw notRefundable('Its credit is on the meter.');
  if (!stranded)
    throw notRefundable('Its token is waiting, and still works at the meter.');
  if (!neverApplied) {
    throw notRefundable(
      "The meter's lifetime total holds enough unexplained credit to include this token. Close the payment that it belongs to.",
    );
  }
}

/** The meter's lock keeps out a report that could prove delivery between the check and the intent. */
const recordIntent = (
  { db, clock }: Services,
  payment: PaymentRow,
  decision: Decision,
) =>
  db.transaction(async tx => {
    await lockMeter(tx, eq(meters.id, payment.supplyId));
    const file = await findFile(tx, payment.reference);
    if (file.payment.status === 'Refunded') return;
    checkRefundable(file);
    await tx
      .update(creditTokens)
      .set({ state: 'Failed', failure: 'MeterRemoved' })
      .where(and(eq(creditTokens.paymentId, payment.id), isIssued));
    const startedAt = clock.now();
    const askAt = later(startedAt, MINUTE_MS);
    const intent = { state: 'Started', ...decision, startedAt, askAt } as const;
    await tx
      .insert(refunds)
      .values({ paymentId: payment.id, attempt: 1, ...intent })
      .onConflictDoUpdate({
        target: refunds.paymentId,
        set: { attempt: sql`${refunds.attempt} + 1`, ...intent },
        setWhere: eq(refunds.state, 'Failed'),
      });
  });

const findRefund = async ({ db }: Services, gatewayRef: string) => {
  const [found] = await db
    .select({ payment: payments, refund: refunds })
    .from(payments)
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(eq(payments.gatewayRef, gatewayRef));
  return found;
};

/** Only the call that moves the refund's row goes on, so the credit is withdrawn once. */
const recordRefunded = ({ db, clock }: Services, payment: PaymentRow) =>
  db.transaction(async tx => {
    await lockMeter(tx, eq(meters.id, payment.supplyId));
    const [refund] = await tx
      .update(refunds)
      .set({ state: 'Succeeded', askAt: null })
      .where(
        and(eq(refunds.paymentId, payment.id), ne(refunds.state, 'Succeeded')),
      )
      .returning({ by: refunds.by, note: refunds.note });
    const { token } = await findFile(tx, payment.reference);
    if (!refund || !token) return;
    const at = clock.now();
    await tx
      .update(payments)
      .set({ status: 'Refunded', endedAt: at })
      .where(eq(payments.id, payment.id));
    await withdrawToken(tx, token.id, 'Refunded', {
      ...refund,
      at,
      cause: 'Refunded',
    });
  });

/** Acts on the gateway's word about a refund. One that we did not ask for leaves a live token unpaid, so it is listed. */
export async function settleRefund(
  services: Services,
  word: GatewayRefund,
): Promise<void> {
  const { db, clock } = services;
  const found = await findRefund(services, word.gatewayRef);
  if (!found) return;
  const { payment, refund } = found;
  const isOurs =
    refund && word.refundRef === refundRefOf(payment.reference, refund.attempt);
  if (word.state === 'Succeeded') {
    if (isOurs) return recordRefunded(services, payment);
    const returned = {
      ...word,
      reference: payment.reference,
      status: `refunded as ${word.refundRef}`,
    };
    if (payment.paidAt)
      await noteDiscrepancy(db, clock.now(), 'TakenBack', returned);
    else await noteEarlyReturn(db, clock.now(), returned);
  } else if (word.state === 'Failed' && isOurs) {
    await db
      .update(refunds)
      .set({ state: 'Failed', askAt: null })
      .where(
        and(
          eq(refunds.paymentId, payment.id),
          eq(refunds.attempt, refund.attempt),
          eq(refunds.state, 'Started'),
        ),
      );
  }
}

/** Carries a recorded intent to the gateway. Safe to repeat: the refund's id is derived from the payment. */
export async function completeRefund(
  services: Services,
  gatewayRef: string,
): Promise<void> {
  const found = await findRefund(services, gatewayRef);
  if (found?.refund?.state !== 'Started') return;
  const { reference, amount, currency } = found.payment;
  const refundRef = refundRefOf(reference, found.refund.attempt);
  const order = { refundRef, gatewayRef, amount, currency };
  await unlessGatewayFails(services, async () =>
    settleRefund(services, await services.gateway.refund(order)),
  );
}

/** Refunds a payment whose token failed. If the gateway is away or slow, the sweep finishes it. */
export async function refundPayment(
  services: Services,
  payment: PaymentRow,
  decision: Decision,
): Promise<void> {
  await recordIntent(services, payment, decision);
  await completeRefund(services, payment.gatewayRef);
}
