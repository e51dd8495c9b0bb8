import { desc, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Calendar } from '../calendar';
import { plans } from '../plans/tables';
import { meters } from '../registry/tables';
import { monthAfter, monthOf } from './months';
import { statements } from './tables';

const PAGE = 200;

const dueMeters = (db: Queryable, now: Date, most: number) =>
  db
    .select({ id: meters.id })
    .from(meters)
    .where(lte(meters.statementDueAt, now))
    .orderBy(meters.statementDueAt)
    .limit(most);

export const anyDue = async (db: Queryable, now: Date) =>
  (await dueMeters(db, now, 1)).length > 0;

/**
 * The lock keeps readings out while a statement is worked out, and keeps
 * instances apart. When others hold every due meter this waits for just one,
 * which cannot deadlock.
 */
async function lockDueMeters(tx: Queryable, now: Date): Promise<string[]> {
  const free = await dueMeters(tx, now, PAGE).for('no key update', {
    skipLocked: true,
  });
  const locked = free.length
    ? free
    : await dueMeters(tx, now, 1).for('no key update');
  return locked.map(({ id }) => id);
}

/** Locks a page of meters, and gives each with the oldest month that it has no statement for. */
export async function takeDueMonths(
  tx: Queryable,
  calendar: Calendar,
  now: Date,
) {
  const ids = await lockDueMeters(tx, now);
  const previous = tx
    .select({
      month: statements.month,
      closingLitres: statements.closingLitres,
      closingBalance: statements.closingBalance,
      creditTotal: statements.creditTotal,
      gasLitresTotal: statements.gasLitresTotal,
      gasCostTotal: statements.gasCostTotal,
    })
    .from(statements)
    .where(eq(statements.meterId, meters.id))
    .orderBy(desc(statements.month))
    .limit(1)
    .as('previous');
  // A query of its own, so that it sees all that was committed before the locks were won.
  const rows = await tx
    .select()
    .from(meters)
    .innerJoin(plans, eq(plans.id, meters.planId))
    .leftJoinLateral(previous, sql`true`)
    .where(inArray(meters.id, ids));
  return rows.map(row => ({
    meter: row.meters,
    planName: row.plans.name,
    previous: row.previous,
    month: row.previous
      ? monthAfter(row.previous.month)
      : monthOf(calendar.dateOf(row.meters.openedAt)),
  }));
}

export type DueMonth = Awaited<ReturnType<typeof takeDueMonths>>[number];
