import { randomUUID } from 'node:crypto';
import { AMOUNT_LIMITS, amountProblem } from '@smart-gas-meter/domain/amount';
import { wholeMoney } from '@smart-gas-meter/domain/money';
import { later } from '@smart-gas-meter/domain/time';
import {
  CHECKOUT_RETURN_PATH,
  type PaymentRequest,
} from '@smart-gas-meter/domain/wire/payments';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import {
  executePrepared,
  perDatabase,
  type Queryable,
} from '../adapters/database';
import {
  meterNotFound,
  meterRemoved,
  Refusal,
  supplyClosed,
} from '../http/refusal';
import { countStart } from './startLimits';
import { isRemoved } from '../devices/condition';
import { devices } from '../devices/tables';
import { lockMeter, lockMeterById } from '../supplies/meterRecords';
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
import { tidForUnpaid, type LockedMeter } from './tids';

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

const value = sql.placeholder;

async function whatIsKnown({ db }: Services, { requestId, meterId }: Order) {
  const { rows } = await executePrepared<{ request: boolean; meter: boolean }>(
    db,
    'what_is_known',
    sql`select exists (select from payments where request_id = ${requestId}) as request,
      exists (select from supplies where id = ${meterId}) as meter`,
  );
  return rows[0];
}

async function findEarlier({ db }: Services, { requestId }: Order) {
  const [earlier] = await db
    .select()
    .from(payments)
    .where(eq(payments.requestId, requestId));
  return earlier;
}

async function requirePayable(tx: Queryable, { meter, device }: LockedMeter) {
  if (meter.closedAt) throw supplyClosed();
  if (
    device.removedAt &&
    (await tx.$count(devices, and(eq(devices.id, device.id), isRemoved)))
  )
    throw meterRemoved();
  return { meter, device };
}

/** Locks a meter, and refuses money that could never reach it. */
export const lockPayableMeter = async (tx: Queryable, which: SQL) =>
  requirePayable(tx, await lockMeter(tx, which));

const insertPayment = perDatabase(tx =>
  tx
    .insert(payments)
    .values({
      id: value('id'),
      requestId: value('requestId'),
      reference: value('reference'),
      gatewayRef: value('gatewayRef'),
      supplyId: value('meterId'),
      userId: value('userId'),
      guest: value('guest'),
      amount: value('amount'),
      currency: value('currency'),
      tid: value('tid'),
      deviceId: value('deviceId'),
      creditTotalBefore: value('creditTotalBefore'),
      status: 'Created',
      createdAt: value('now'),
      expiresAt: value('expiresAt'),
      askAt: value('expiresAt'),
    })
    .onConflictDoNothing({ target: payments.requestId })
    .returning()
    .prepare('insert_payment'),
);

/** Writes the payment and reserves its TID. Gives nothing if a twin of the request got there first. */
function recordPayment({ db, clock, settings }: Services, order: Order) {
  return db.transaction(async tx => {
    const locked = await lockMeterById(tx, order.meterId);
    await requirePayable(tx, locked);
    const id = randomUUID();
    const now = clock.now();
    const [payment] = await insertPayment(tx).execute({
      id,
      ...order,
      reference: newReference(),
      gatewayRef: gatewayRefOf(id),
      amount: wholeMoney(order.amount),
      currency: settings.CURRENCY,
      tid: await tidForUnpaid(tx, locked, now),
      deviceId: locked.device.id,
      creditTotalBefore: locked.device.creditTotal,
      now,
      expiresAt: later(now, CHECKOUT_LIFE_MS),
    });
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
      lifeMs: CHECKOUT_LIFE_MS,
      ...(await gatewayRecordOf(db, payment)),
      returnUrl: settings.PUBLIC_URL + CHECKOUT_RETURN_PATH,
    });
    await executePrepared(
      db,
      'open_checkout',
      sql`update payments set status = 'Pending', checkout_url = ${checkoutUrl},
          expires_at = ${expiresAt}, ask_at = ${expiresAt}
        where id = ${payment.id} and status = 'Created'`,
    );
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
  const known = await whatIsKnown(services, order);
  let payment = known?.request ? await findEarlier(services, order) : undefined;
  if (!payment && !known?.meter) throw meterNotFound();
  // Asking again about a payment that is open costs nothing, and must never be refused.
  if (!payment || payment.status === 'Created')
    await countStart(services, order);
  payment ??=
    (await recordPayment(services, order)) ??
    (await findEarlier(services, order));
  if (!payment || !isFor(payment, order)) throw requestIdReused();
  if (payment.status !== 'Created') return payment.id;
  if (services.clock.now() < payment.expiresAt)
    await openCheckout(services, payment);
  else await askForCustomer(services, payment, 'cue');
  return payment.id;
}
