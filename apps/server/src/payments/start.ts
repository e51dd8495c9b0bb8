import { randomUUID } from 'node:crypto';
import { AMOUNT_LIMITS, amountProblem } from '@smart-gas-meter/domain/amount';
import { wholeMoney } from '@smart-gas-meter/domain/money';
import { later } from '@smart-gas-meter/domain/time';
import {
  CHECKOUT_RETURN_PATH,
  type PaymentRequest,
} from '@smart-gas-meter/domain/wire/payments';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { Refusal, supplyClosed } from '../http/refusal';
import { countStart } from './startLimits';
import { isRemoved } from '../devices/condition';
import { devices } from '../devices/tables';
import { lockMeter } from '../supplies/meterRecords';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { CHECKOUT_LIFE_MS } from './deadlines';
import { gatewayRecordOf } from './gatewayCopy';
import {
  askForCustomer,
  gatewayUnavailable,
  unlessGatewayFails,
} from './inquiry';
import { gatewayRefOf, newReference } from './references';
import { payments, type PaymentRow } from './tables';
import { tidForUnpaid } from './tids';

export interface Order extends PaymentRequest {
  /** Null for a guest, even one who has a session. */
  userId: string | null;
  address: string;
}

export function checkAmount(amount: number): void {
  const problem = amountProblem(amount);
  if (!problem) return;
  const { least, most } = AMOUNT_LIMITS;
  throw new Refusal(
    400,
    'AmountOutOfRange',
    problem === 'NotWhole'
      ? 'The amount must be a whole number.'
      : `The amount must be from ${least} to ${most}.`,
  );
}

export const requestIdReused = () =>
  new Refusal(
    409,
    'RequestIdReused',
    'This request id belongs to a payment with other details.',
  );

async function findEarlier({ db }: Services, { requestId }: Order) {
  const [earlier] = await db
    .select()
    .from(payments)
    .where(eq(payments.requestId, requestId));
  return earlier;
}

/** Locks a meter, and refuses money that could never reach it. */
export async function lockPayableMeter(tx: Queryable, which: SQL) {
  const { meter, device } = await lockMeter(tx, which);
  if (meter.closedAt) throw supplyClosed();
  if (
    device.removedAt &&
    (await tx.$count(devices, and(eq(devices.id, device.id), isRemoved)))
  )
    throw new Refusal(409, 'MeterRemoved', 'This meter is out of service.');
  return { meter, device };
}

/** Writes the payment and reserves its TID. Gives nothing if a twin of the request got there first. */
function record({ db, clock, settings }: Services, order: Order) {
  return db.transaction(async tx => {
    const locked = await lockPayableMeter(tx, eq(meters.id, order.meterId));
    const id = randomUUID();
    const now = clock.now();
    const expiresAt = later(now, CHECKOUT_LIFE_MS);
    const [payment] = await tx
      .insert(payments)
      .values({
        id,
        requestId: order.requestId,
        reference: newReference(),
        gatewayRef: gatewayRefOf(id),
        supplyId: order.meterId,
        userId: order.userId,
        guest: order.guest,
        amount: wholeMoney(order.amount),
        currency: settings.CURRENCY,
        tid: await tidForUnpaid(tx, locked, now),
        deviceId: locked.device.id,
        creditTotalBefore: locked.device.creditTotal,
        status: 'Created',
        createdAt: now,
        expiresAt,
        askAt: expiresAt,
      })
      .onConflictDoNothing({ target: payments.requestId })
      .returning();
    return payment;
  });
}

const isFor = (payment: PaymentRow, order: Order) =>
  payment.supplyId === order.meterId.toLowerCase() &&
  payment.amount === wholeMoney(order.amount) &&
  payment.guest === order.guest &&
  payment.userId === order.userId;

/** The row exists before the gateway hears of it, so the sweep can finish whatever is cut short here. */
async function openCheckout(services: Services, payment: PaymentRow) {
  const { db, clock, gateway, settings } = services;
  // A request sent again after an outage gets the whole time in which to pay.
  const expiresAt = later(clock.now(), CHECKOUT_LIFE_MS);
  const opened = await unlessGatewayFails(services, async () => {
    const checkoutUrl = await gateway.open({
      ...(await gatewayRecordOf(db, payment)),
      returnUrl: settings.PUBLIC_URL + CHECKOUT_RETURN_PATH,
      lifeMs: CHECKOUT_LIFE_MS,
    });
    await db
      .update(payments)
      .set({ status: 'Pending', checkoutUrl, expiresAt, askAt: expiresAt })
      .where(and(eq(payments.id, payment.id), eq(payments.status, 'Created')));
  });
  if (!opened)
    throw gatewayUnavailable('No money was taken. Try again shortly.');
}

/** Gives the id of the one payment for this request, however often it is sent. */
export async function startPayment(
  services: Services,
  order: Order,
): Promise<string> {
  checkAmount(order.amount);
  let payment = await findEarlier(services, order);
  // Asking again about a payment that is open costs nothing, and must never be refused.
  if (!payment || payment.status === 'Created')
    await countStart(services, order);
  payment ??=
    (await record(services, order)) ?? (await findEarlier(services, order));
  if (!payment || !isFor(payment, order)) throw requestIdReused();
  if (payment.status !== 'Created') return payment.id;
  if (services.clock.now() < payment.expiresAt)
    await openCheckout(services, payment);
  else await askForCustomer(services, payment, 'cue');
  return payment.id;
}
