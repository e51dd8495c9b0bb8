import { and, eq, isNull, sql } from 'drizzle-orm';
import type { GatewayPayment } from '../adapters/gateway/paymentGateway';
import type { Services } from '../services';
import { perDatabase } from '../adapters/database';
import { devices } from '../devices/tables';
import { isOpen, nextAsk } from './deadlines';
import { noteDiscrepancy, noteEarlyReturn } from './discrepancies';
import { rebuildOrList } from './rebuild';
import { creditPayment, recordSuccess } from './success';
import {
  isStillOpen,
  payments,
  type DiscrepancyKind,
  type PaymentRow,
} from './tables';

/** Only what a token needs, since each column costs time on every webhook. */
const byGatewayRef = perDatabase(db =>
  db
    .select({
      id: payments.id,
      supplyId: payments.supplyId,
      method: payments.method,
      reference: payments.reference,
      amount: payments.amount,
      currency: payments.currency,
      creditTotalBefore: payments.creditTotalBefore,
      tid: payments.tid,
      isTidLate: payments.isTidLate,
      status: payments.status,
      device: {
        id: devices.id,
        serial: devices.serial,
        sealedDecoderKey: devices.sealedDecoderKey,
      },
    })
    .from(payments)
    .innerJoin(devices, eq(devices.id, payments.deviceId))
    .where(eq(payments.gatewayRef, sql.placeholder('gatewayRef')))
    .prepare('payment_by_gateway_ref'),
);

/** The gateway's refusal or cancel ends an open payment, and nothing else: a Success stands. */
export async function recordEnd(
  { db, clock }: Services,
  payment: PaymentRow,
  status: 'Failed' | 'Cancelled',
): Promise<void> {
  const endedAt = clock.now();
  await db
    .update(payments)
    .set({ status, endedAt, askAt: nextAsk({ ...payment, endedAt }, endedAt) })
    .where(and(eq(payments.id, payment.id), isStillOpen));
}

/** While the gateway holds money that we cannot credit, "No money taken" would be untrue, so the payment is Pending. */
async function recordHeldMoney(
  { db, clock }: Services,
  payment: PaymentRow,
  kind: DiscrepancyKind,
  word: GatewayPayment,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async tx => {
    const thisUnpaid = and(
      eq(payments.id, payment.id),
      isNull(payments.paidAt),
    );
    const [unpaid] = await tx
      .select({ id: payments.id })
      .from(payments)
      .where(thisUnpaid)
      .for('no key update');
    if (!unpaid || !(await noteDiscrepancy(tx, now, kind, word))) return;
    await tx
      .update(payments)
      .set({
        status: 'Pending',
        endedAt: null,
        askAt: nextAsk({ ...payment, endedAt: null }, now),
      })
      .where(thisUnpaid);
  });
}

const isPaidAsAsked = (
  word: GatewayPayment,
  { amount, currency }: Pick<PaymentRow, 'amount' | 'currency'>,
) =>
  word.state === 'Paid' && word.amount === amount && word.currency === currency;

/** A short way for the plain success that nearly every webhook tells or repeats. If it gives false, call `settle`. */
export async function settleUsualSuccess(
  services: Services,
  word: GatewayPayment,
): Promise<boolean> {
  const { gatewayRef, state } = word;
  if (state !== 'Paid') return false;
  const [payment] = await byGatewayRef(services.db).execute({ gatewayRef });
  if (!payment || !isPaidAsAsked(word, payment)) return false;
  const { status, tid, isTidLate } = payment;
  if (status === 'Success') return true;
  if (!isOpen(payment) || tid === null || isTidLate) return false;
  const witness = { at: services.clock.now(), by: 'gateway' };
  return recordSuccess(services, services.db, { ...payment, tid }, witness);
}

export async function findByGatewayRef(
  { db }: Services,
  gatewayRef: string,
): Promise<PaymentRow | undefined> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(eq(payments.gatewayRef, gatewayRef));
  return payment;
}

/**
 * Acts on the gateway's word, from a signed webhook or our own query.
 * Words repeat and come out of order, so each step is
 * guarded by the row as it stands when the step writes.
 */
export async function settle(
  services: Services,
  word: GatewayPayment,
): Promise<void> {
  const { db, clock } = services;
  const { gatewayRef, state } = word;
  let payment = await findByGatewayRef(services, gatewayRef);
  if (!payment) {
    await rebuildOrList(services, word);
    payment = await findByGatewayRef(services, gatewayRef);
    if (!payment) return;
  }
  const ours = { ...word, reference: payment.reference };
  if (payment.paidAt) {
    if (state === 'Voided')
      await noteDiscrepancy(db, clock.now(), 'TakenBack', ours);
    return;
  }
  if (isPaidAsAsked(word, payment)) {
    await creditPayment(services, payment, { by: 'gateway' });
    return;
  }
  if (!payment.attempted && state !== 'Unpaid' && state !== 'Cancelled') {
    await db
      .update(payments)
      .set({ attempted: true })
      .where(eq(payments.id, payment.id));
  }
  switch (state) {
    case 'Paid':
      return recordHeldMoney(services, payment, 'WrongAmount', ours);
    case 'Held':
      return recordHeldMoney(services, payment, 'Held', ours);
    case 'Failed':
      return recordEnd(services, payment, 'Failed');
    case 'Voided':
      await noteEarlyReturn(db, clock.now(), ours);
      return recordEnd(services, payment, 'Cancelled');
    case 'Cancelled':
      return recordEnd(services, payment, 'Cancelled');
    case 'Unpaid':
    case 'InFlight':
  }
}
