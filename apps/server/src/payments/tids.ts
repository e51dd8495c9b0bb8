import { nextTid, tidAt } from '@smart-gas-meter/sts/tid';
import { and, eq, lt, sql } from 'drizzle-orm';
import { perDatabase, type Queryable } from '../adapters/database';
import { devices, type DeviceRow } from '../devices/tables';
import type { Services } from '../services';
import { lockMeter, lockMeterById } from '../supplies/meterRecords';
import { keepTid } from './gatewayCopy';
import { paymentNotFound } from './receipt';
import { payments, type PaymentRow } from './tables';

export type LockedMeter = Awaited<ReturnType<typeof lockMeter>>;
export type PaymentKey = Pick<PaymentRow, 'id' | 'supplyId'>;

const value = sql.placeholder;

const tidsInUse = perDatabase(db =>
  db
    .select({
      last: sql<number>`greatest(last_tid, (
        select max(tid) from credit_tokens where supply_id = ${value('supplyId')}))`,
      reserved: sql<number[]>`array(
        select tid from payments where device_id = devices.id and tid >= ${value('thisMinute')})`,
    })
    .from(devices)
    .where(eq(devices.id, value('deviceId')))
    .prepare('tids_in_use'),
);

/** The TID that is due, and the first from there on that no payment has reserved. */
async function findTids(tx: Queryable, { meter }: LockedMeter, now: Date) {
  const [inUse] = await tidsInUse(tx).execute({
    supplyId: meter.id,
    deviceId: meter.deviceId,
    thisMinute: tidAt(now),
  });
  const reserved = new Set(inUse?.reserved);
  const due = nextTid(inUse?.last ?? 0, now);
  let free = due;
  while (reserved.has(free)) free = nextTid(free, now);
  return { due, free };
}

/**
 * The TID for a payment that is only starting. Anyone can start one, and a
 * meter has one TID a minute, so it gets the one that is due or none at all.
 */
export async function tidForUnpaid(
  tx: Queryable,
  locked: LockedMeter,
  now: Date,
): Promise<number | null> {
  const { due, free } = await findTids(tx, locked, now);
  return free === due ? due : null;
}

export async function noteTidUsed(
  db: Queryable,
  { serial, tid }: { serial: string; tid: number },
): Promise<void> {
  await db
    .update(devices)
    .set({ lastTid: tid })
    .where(and(eq(devices.serial, serial), lt(devices.lastTid, tid)));
}

/** A TID for credit that is certain. */
export async function takeTid(
  tx: Queryable,
  locked: LockedMeter,
  now: Date,
): Promise<number> {
  const { free: tid } = await findTids(tx, locked, now);
  await noteTidUsed(tx, { serial: locked.device.serial, tid });
  return tid;
}

interface ExtraToken {
  /** Must be the same after a restore, so that the token gets its TID again. */
  purpose: string;
  reference: string;
  /** Locks the meter, and gives it only if the token is still due. */
  lockIfDue(tx: Queryable): Promise<LockedMeter | null>;
}

/**
 * Issues a token whose TID is in no payment's copy, once the gateway has kept
 * that TID. No lock is held while it answers, so the need is checked twice.
 */
export async function issueWithKeptTid(
  services: Services,
  { purpose, reference, lockIfDue }: ExtraToken,
  issue: (tx: Queryable, device: DeviceRow, tid: number) => Promise<void>,
): Promise<void> {
  const { db, clock } = services;
  const offer = await db.transaction(async tx => {
    const locked = await lockIfDue(tx);
    if (!locked) return null;
    const tid = await takeTid(tx, locked, clock.now());
    return { reference, serial: locked.device.serial, tid };
  });
  if (!offer) return;
  const tid = await keepTid(services, purpose, offer);
  await db.transaction(async tx => {
    const locked = await lockIfDue(tx);
    if (!locked) return;
    await noteTidUsed(tx, { ...offer, tid });
    await issue(tx, locked.device, tid);
  });
}

/** Locks a payment's meter, and reads the payment as it then stands. */
export async function lockPayment(tx: Queryable, { id, supplyId }: PaymentKey) {
  const locked = await lockMeterById(tx, supplyId);
  const [payment] = await tx.select().from(payments).where(eq(payments.id, id));
  if (!payment) throw paymentNotFound();
  return { ...locked, payment };
}

/**
 * A payment whose money has come, with its supply's present device and a TID
 * that the gateway now holds. Null if it is paid already, or its supply has closed.
 */
export async function tidForPaid(services: Services, key: PaymentKey) {
  const reserved = await services.db.transaction(async tx => {
    const locked = await lockPayment(tx, key);
    const { payment, meter, device } = locked;
    if (payment.paidAt || meter.closedAt) return null;
    const isSameDevice = payment.deviceId === device.id;
    if (isSameDevice && payment.tid !== null)
      return { ...payment, tid: payment.tid, device };
    const now = services.clock.now();
    const late = {
      tid: await takeTid(tx, locked, now),
      isTidLate: true,
      deviceId: device.id,
      creditTotalBefore: isSameDevice ? payment.creditTotalBefore : 0,
      attempted: true,
      // If the gateway fails to keep the TID, the next sweep tries again.
      askAt: now,
    };
    await tx.update(payments).set(late).where(eq(payments.id, key.id));
    return { ...payment, ...late, device };
  });
  if (!reserved?.isTidLate) return reserved;
  const { serial } = reserved.device;
  const tid = await keepTid(services, reserved.gatewayRef, {
    ...reserved,
    serial,
  });
  if (tid > reserved.tid) await noteTidUsed(services.db, { serial, tid });
  return { ...reserved, tid };
}
