import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { perDatabase, type Queryable } from '../adapters/database';
import { devices } from '../devices/tables';
import { meterNotFound } from '../http/refusal';
import { planTermsOf } from './planTerms';
import { installations, isLastInstallation, meters, supplies } from './tables';

/** For a query on `meters`: the supply that has this consumer number now. */
export const hasNumber = (consumerNumber: string | SQLWrapper) =>
  sql`${eq(meters.consumerNumber, consumerNumber)} and ${isNull(meters.closedAt)}`;

/** For a query on `meters`: one of a consumer number's supplies, open or closed; by default the open one. */
export const isSupplyAt = (consumerNumber: string, meterId?: string) =>
  meterId
    ? sql`${eq(meters.consumerNumber, consumerNumber)} and ${eq(meters.id, meterId)}`
    : hasNumber(consumerNumber);

/** For a query on `meters`: the supply that this device is on now. */
export const hasSerial = (serial: string) =>
  sql`${meters.id} = (
    select supply_id from installations join devices on devices.id = device_id
    where devices.serial = ${serial} and ended_at is null)`;

export async function findMeter(db: Queryable, which: SQL) {
  const [meter] = await db.select().from(meters).where(which);
  return meter;
}

export async function requireMeter(db: Queryable, which: SQL) {
  const meter = await findMeter(db, which);
  if (!meter) throw meterNotFound();
  return meter;
}

export type MeterRow = Awaited<ReturnType<typeof requireMeter>>;

/** The whole records behind `meters`. */
export const selectMeterRecords = (db: Queryable) =>
  db
    .select({
      supply: supplies,
      installation: installations,
      device: devices,
      terms: planTermsOf(sql`supplies.id`),
    })
    .from(supplies)
    .innerJoin(
      installations,
      and(eq(installations.supplyId, supplies.id), isLastInstallation),
    )
    .innerJoin(devices, eq(devices.id, installations.deviceId));

export type MeterRecords = Awaited<
  ReturnType<typeof selectMeterRecords>
>[number];

/** With a `name`, its two statements are planned once for each connection. */
function lockingOf(tx: Queryable, which: SQL, name = '') {
  const itsDevice = tx
    .select({ id: meters.deviceId })
    .from(meters)
    .where(which);
  const lock = tx
    .select()
    .from(devices)
    .where(eq(devices.id, itsDevice))
    .for('no key update')
    .prepare(name && `lock_${name}`);
  const read = tx.select().from(meters).where(which).prepare(name);
  return async (values?: Record<string, string>) => {
    for (;;) {
      const [device] = await lock.execute(values);
      // Read once the lock is won, since its holder may have replaced the device.
      const [meter] = await read.execute(values);
      if (!meter) throw meterNotFound();
      if (meter.deviceId === device?.id) return { meter, device };
    }
  };
}

/**
 * Locks a meter's device, which holds off its reports, new payments, moves and
 * replacements until the transaction ends.
 */
export const lockMeter = (tx: Queryable, which: SQL) => lockingOf(tx, which)();

const lockingById = perDatabase(tx =>
  lockingOf(tx, eq(meters.id, sql.placeholder('id')), 'meter_by_id'),
);

export const lockMeterById = (tx: Queryable, id: string) =>
  lockingById(tx)({ id });
