import { randomUUID } from 'node:crypto';
import { later } from '@smart-gas-meter/domain/time';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { GatewayPayment } from '../adapters/gateway/paymentGateway';
import type { Services } from '../services';
import { findMeter, hasSerial, type MeterRow } from '../supplies/meterRecords';
import { CHECKOUT_LIFE_MS } from './deadlines';
import { noteDiscrepancy } from './discrepancies';
import { paymentCopy, tidCopy } from './gatewayCopy';
import { newReference } from './references';
import { discrepancies, payments } from './tables';
import { noteTidUsed } from './tids';

/**
 * Writes a payment that only the gateway knows, as Pending. On the device that
 * it was begun for, it has its old TID and so settles to its old digits.
 */
export async function insertRebuilt(
  { clock, settings }: Services,
  db: Queryable,
  word: GatewayPayment,
  meter: MeterRow,
): Promise<void> {
  const now = clock.now();
  const copy = paymentCopy.safeParse(word.copy).data;
  const onThisDevice = copy?.serial === meter.serial ? copy : undefined;
  const createdAt =
    word.createdAt && word.createdAt < now ? word.createdAt : now;
  await db
    .insert(payments)
    .values({
      requestId: randomUUID(),
      reference: (copy && word.reference) ?? newReference(),
      gatewayRef: word.gatewayRef,
      supplyId: meter.id,
      deviceId: meter.deviceId,
      // The gateway was never told who paid.
      guest: !copy || copy.method === 'Gateway',
      method: copy?.method,
      amount: copy?.amount ?? word.amount,
      currency: settings.CURRENCY,
      tid: onThisDevice?.tid,
      creditTotalBefore: onThisDevice?.creditTotalBefore ?? 0,
      status: 'Pending',
      createdAt,
      expiresAt: later(createdAt, CHECKOUT_LIFE_MS),
      askAt: later(now, CHECKOUT_LIFE_MS),
    })
    .onConflictDoNothing();
}

/**
 * Takes in a record of the gateway's that we lack, as after a restore. Gives
 * the supply if a payment was rebuilt; money that we cannot place is listed for staff.
 */
export async function rebuildOrList(
  services: Services,
  word: GatewayPayment,
): Promise<string | undefined> {
  const { db, clock } = services;
  const copy = paymentCopy.safeParse(word.copy).data;
  const meter = copy && (await findMeter(db, hasSerial(copy.serial)));
  const [withStaff] = await db
    .select()
    .from(discrepancies)
    .where(eq(discrepancies.gatewayRef, word.gatewayRef));
  if (copy?.method === 'Gateway' && meter?.id === copy.supplyId && !withStaff) {
    await insertRebuilt(services, db, word, meter);
    return meter.id;
  }

  const usedTid = tidCopy.safeParse(word.copy).data;
  if (usedTid) await noteTidUsed(db, usedTid);
  const listed = { ...word, serial: copy?.serial };
  if (copy && copy.method !== 'Gateway') {
    // Only the cash book can vouch for it.
    await noteDiscrepancy(db, clock.now(), 'LostCredit', {
      ...listed,
      status: copy.method,
    });
  } else if (
    ['Paid', 'Held'].includes(word.state) &&
    withStaff?.gatewayStatus !== word.status
  ) {
    const kind = copy && !meter ? 'UnknownMeter' : 'UnknownPayment';
    await noteDiscrepancy(db, clock.now(), kind, listed);
  }
  return undefined;
}
