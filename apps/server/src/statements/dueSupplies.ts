import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { devices } from '../devices/tables';
import {
  installations,
  isLastInstallation,
  supplies,
} from '../supplies/tables';

/** Few, because a top-up's proof waits for the page that holds its meter. */
const PAGE = 50;

const dueSupplies = (db: Queryable, now: Date, most: number, on?: string[]) =>
  db
    .select({ id: supplies.id, deviceId: devices.id })
    .from(supplies)
    .innerJoin(
      installations,
      and(eq(installations.supplyId, supplies.id), isLastInstallation),
    )
    .innerJoin(devices, eq(devices.id, installations.deviceId))
    .where(
      and(lte(supplies.statementDueAt, now), on && inArray(devices.id, on)),
    )
    .orderBy(on ? devices.id : supplies.statementDueAt)
    .limit(most);

export const anyDue = async (db: Queryable, now: Date) =>
  (await dueSupplies(db, now, 1)).length > 0;

/**
 * The lock on a supply's device keeps readings out while its statement is worked
 * out, and keeps instances apart. When others hold every one that is due this
 * waits for just one, which cannot deadlock.
 */
export async function lockDueSupplies(
  tx: Queryable,
  now: Date,
): Promise<string[]> {
  const free = await dueSupplies(tx, now, PAGE).for('no key update', {
    of: devices,
    skipLocked: true,
  });
  const locked = free.length
    ? free
    : await dueSupplies(tx, now, 1).for('no key update', { of: devices });
  // Asked again, to see what was issued, closed or replaced before the locks were won.
  const deviceIds = locked.map(({ deviceId }) => deviceId);
  const stillDue = await dueSupplies(tx, now, PAGE, deviceIds);
  return stillDue.map(({ id }) => id);
}
