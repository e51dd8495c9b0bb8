import { and, eq, isNull, lt, lte, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { GatewayRefund } from '../adapters/gateway/paymentGateway';
import { recordEntries } from '../ledger/recordEntries';
import { queueMessages } from '../messages/outbox';
import type { Services } from '../services';
import { stopToken, withdrawToken } from '../tokens/endings';
import { noteDiscrepancy, noteEarlyReturn } from './discrepancies';
import { findFile } from './paymentFiles';
import { attemptIn, shortRefOf } from './references';
import { findByGatewayRef } from './settle';
import { recordOwed } from './success';
import { discrepancies, payments, refunds, type PaymentRow } from './tables';
import { lockPayment } from './tids';

/** Only the call that moves the refund's row goes on, so the credit is withdrawn once. */
export async function recordRefunded(
  services: Services,
  tx: Queryable,
  key: PaymentRow,
): Promise<void> {
  const { payment, device } = await lockPayment(tx, key);
  const { id, supplyId, reference, amount } = payment;
  const [refund] = await tx
    .update(refunds)
    .set({ state: 'Succeeded', askAt: null })
    .where(and(eq(refunds.paymentId, id), ne(refunds.state, 'Succeeded')))
    .returning({ by: refunds.by, note: refunds.note });
  if (!refund) return;
  const reason = {
    ...refund,
    at: services.clock.now(),
    cause: 'Refunded',
  } as const;
  await tx
    .update(payments)
    .set({ status: 'Refunded', endedAt: reason.at })
    .where(eq(payments.id, id));
  const { token, serial } = await findFile(tx, reference);
  if (token && token.withdrawnTo !== 'Owed') {
    await withdrawToken(tx, token.id, 'Refunded', reason);
  } else {
    const owed = {
      supplyId,
      deviceId: device.id,
      reference,
      amount: token?.credited ?? amount,
    };
    await recordEntries(tx, [
      {
        ...owed,
        ...reason,
        from: 'Owed',
        to: 'Refunded',
        causeKey: `refunded:${reference}`,
      },
    ]);
  }
  if (payment.method !== 'Gateway') return;
  await queueMessages(services, tx, [
    {
      key: `refund:${reference}`,
      to: { supplyId },
      content: { kind: 'Refunded', amount, serial, reference },
    },
  ]);
}

/** Writes the intent again for a refund of ours that a restore forgot, so that its money does not become gas too. */
const recallIntent = (
  { db, clock }: Services,
  key: PaymentRow,
  attempt: number,
  hasFailed: boolean,
) =>
  db.transaction(async tx => {
    const { payment, device } = await lockPayment(tx, key);
    const at = clock.now();
    const who = { by: 'gateway', note: 'Found at the gateway after a restore' };
    const intent = {
      ...who,
      attempt,
      state: 'Started',
      startedAt: at,
      askAt: at,
    } as const;
    await tx
      .insert(refunds)
      .values({ paymentId: payment.id, ...intent })
      .onConflictDoUpdate({
        target: refunds.paymentId,
        set: intent,
        setWhere: lt(refunds.attempt, attempt),
      });
    if (hasFailed) return;
    const { token } = await findFile(tx, payment.reference);
    if (token) await stopToken(tx, token.id, 'Withdrawn');
    if (!payment.paidAt)
      await recordOwed(tx, payment, device.id, { ...who, at });
  });

async function settleOurRefund(
  services: Services,
  payment: PaymentRow,
  attempt: number,
  { state }: GatewayRefund,
) {
  const { db } = services;
  await recallIntent(services, payment, attempt, state === 'Failed');
  if (state === 'Succeeded')
    await db.transaction(tx => recordRefunded(services, tx, payment));
  if (state !== 'Failed') return;
  await db
    .update(refunds)
    .set({ state: 'Failed', askAt: null })
    .where(
      and(
        eq(refunds.paymentId, payment.id),
        eq(refunds.attempt, attempt),
        eq(refunds.state, 'Started'),
      ),
    );
}

/** Money that belongs to no payment here is explained once all of it has gone back. */
async function settleUnknownRefund(
  { db, clock }: Services,
  word: GatewayRefund,
) {
  const isOpen = and(
    eq(discrepancies.gatewayRef, word.gatewayRef),
    isNull(discrepancies.resolvedAt),
  );
  const attempt = attemptIn(word.refundRef, shortRefOf(word.gatewayRef));
  if (word.state === 'Succeeded') {
    await db
      .update(discrepancies)
      .set({
        resolvedAt: clock.now(),
        resolution: `Refunded as ${word.refundRef}`,
      })
      .where(and(isOpen, lte(discrepancies.amount, word.amount)));
  } else if (attempt) {
    await db
      .update(discrepancies)
      .set(
        word.state === 'Failed'
          ? { refundingBy: null, failedRefunds: attempt }
          : { refundingBy: sql`coalesce(refunding_by, 'gateway')` },
      )
      .where(and(isOpen, lt(discrepancies.failedRefunds, attempt)));
  }
}

/** Acts on the gateway's word about a refund. One that we did not ask for leaves a live token unpaid, so it is listed. */
export async function settleRefund(
  services: Services,
  word: GatewayRefund,
): Promise<void> {
  const { db, clock } = services;
  const payment = await findByGatewayRef(services, word.gatewayRef);
  if (!payment) return settleUnknownRefund(services, word);
  const attempt = attemptIn(word.refundRef, payment.reference);
  if (attempt) return settleOurRefund(services, payment, attempt, word);
  if (word.state !== 'Succeeded') return;
  const returned = {
    ...word,
    reference: payment.reference,
    status: `refunded as ${word.refundRef}`,
  };
  if (payment.paidAt)
    await noteDiscrepancy(db, clock.now(), 'TakenBack', returned);
  else await noteEarlyReturn(db, clock.now(), returned);
}
