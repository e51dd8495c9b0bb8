import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Calendar } from '../calendar';
import { devices } from '../devices/tables';
import { planOn } from '../plans/rateBook';
import { plans } from '../plans/tables';
import { selectMeterRecords } from '../supplies/meterRecords';
import {
  installations,
  isLastInstallation,
  supplies,
} from '../supplies/tables';
import { lastDayOf, monthAfter, monthOf } from './months';
import { statements } from './tables';

const PAGE = 200;

const isDue = (now: Date) => lte(supplies.statementDueAt, now);

const dueSupplies = (db: Queryable, now: Date, most: number) =>
  db
    .select({ id: supplies.id })
    .from(supplies)
    .innerJoin(
      installations,
      and(eq(installations.supplyId, supplies.id), isLastInstallation),
    )
    .innerJoin(devices, eq(devices.id, installations.deviceId))
    .where(isDue(now))
    .orderBy(supplies.statementDueAt)
    .limit(most);

export const anyDue = async (db: Queryable, now: Date) =>
  (await dueSupplies(db, now, 1)).length > 0;

/**
 * The lock on a supply's device keeps readings out while its statement is worked
 * out, and keeps instances apart. When others hold every one that is due this
 * waits for just one, which cannot deadlock.
 */
async function lockDueSupplies(tx: Queryable, now: Date): Promise<string[]> {
  const free = await dueSupplies(tx, now, PAGE).for('no key update', {
    of: devices,
    skipLocked: true,
  });
  const locked = free.length
    ? free
    : await dueSupplies(tx, now, 1).for('no key update', { of: devices });
  return locked.map(({ id }) => id);
}

async function newestStatements(tx: Queryable, supplyIds: string[]) {
  const newest = tx
    .select({
      month: statements.month,
      closingLitres: statements.closingLitres,
      closingBalance: statements.closingBalance,
      creditTotal: statements.creditTotal,
      gasLitresTotal: statements.gasLitresTotal,
      gasCostTotal: statements.gasCostTotal,
    })
    .from(statements)
    .where(eq(statements.supplyId, supplies.id))
    .orderBy(desc(statements.month))
    .limit(1)
    .as('newest');
  const rows = await tx
    .select()
    .from(supplies)
    .innerJoinLateral(newest, sql`true`)
    .where(inArray(supplies.id, supplyIds));
  return new Map(rows.map(row => [row.supplies.id, row.newest]));
}

/** Locks a page of supplies, and gives each with the oldest month that it has no statement for. */
export async function takeDueMonths(
  tx: Queryable,
  calendar: Calendar,
  now: Date,
) {
  const ids = await lockDueSupplies(tx, now);
  // Queries of their own, so that they see all that was committed before the locks were won.
  const due = await selectMeterRecords(tx).where(
    and(inArray(supplies.id, ids), isDue(now)),
  );
  const newest = await newestStatements(tx, ids);
  const allPlans = await tx.select().from(plans);
  return due.map(meter => {
    const previous = newest.get(meter.supply.id);
    const month = previous
      ? monthAfter(previous.month)
      : monthOf(calendar.dateOf(meter.supply.openedAt));
    const planId = planOn(meter.terms, lastDayOf(month));
    const planName = allPlans.find(({ id }) => id === planId)?.name ?? planId;
    return { ...meter, previous, month, planName };
  });
}

export type DueMonth = Awaited<ReturnType<typeof takeDueMonths>>[number];
