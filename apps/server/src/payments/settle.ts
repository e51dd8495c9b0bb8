import { and, eq, isNull, sql } from 'drizzle-orm';
import type { GatewayPayment } from '../adapters/gateway/paymentGateway';
import type { Services } from '../services';
import { perDatabase } from '../adapters/database';
import { devices } from '../devices/tables';
import { installations, isLastInstallation } from '../supplies/tables';
import { nextAsk } from './deadlines';
import { noteDiscrepancy, noteEarlyReturn } from './discrepancies';
import { recordSuccess } from './success';
import {
  isStillOpen,
  payments,
  type DiscrepancyKind,
  type PaymentRow,
} from './tables';

/** The payment that a gateway's word is about, with what its token would need. */
const byGatewayRef = perDatabase(db =>
  db
    .select({
      payment: payments,
      device: {
        id: devices.id,
        serial: devices.serial,
        sealedDecoderKey: devices.sealedDecoderKey,
      },
    })
    .from(payments)
    .innerJoin(
      installations,
      and(eq(installations.supplyId, payments.supplyId), isLastInstallation),
    )
    .innerJoin(devices, eq(devices.id, installations.deviceId))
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

/**
 * Acts on the gateway's word, from a signed webhook or our own query; nothing
 * else settles a payment. Words repeat and come out of order, so each step is
 * guarded by the row as it stands when the step writes.
 */
export async function settle(
  services: Services,
  word: GatewayPayment,
): Promise<void> {
  const { db, clock } = services;
  const { gatewayRef, state } = word;
  const [found] = await byGatewayRef(db).execute({ gatewayRef });
  if (!found) {
    if (state === 'Paid' || state === 'Held')
      await noteDiscrepancy(db, clock.now(), 'UnknownPayment', word);
    return;
  }
  const { payment, device } = found;
  const ours = { ...word, reference: payment.reference };
  if (payment.paidAt) {
    if (state === 'Voided')
      await noteDiscrepancy(db, clock.now(), 'TakenBack', ours);
    return;
  }
  const isAsAsked =
    word.amount === payment.amount && word.currency === payment.currency;
  if (state === 'Paid' && isAsAsked)
    return recordSuccess(services, payment, device);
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
