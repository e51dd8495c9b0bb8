import { sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Queryable } from '../adapters/database';
import { millisecondsOf } from '../adapters/givenRows';
import type { Services } from '../services';

// Readings are partitioned by UTC month. The first partition has no start and
// the last no end, so a reading always has a place, however long a sweep is missed.

export type Partition = {
  name: string;
  /** Unix milliseconds. */
  from: number | null;
  until: number | null;
};

const LOCK_NOT_AVAILABLE = '55P03';

const edge = (word: 'FROM' | 'TO') =>
  millisecondsOf(
    `substring(pg_get_expr(relpartbound, oid) from '${word} [(]''(.*?)''')::timestamptz`,
  );

/** Oldest first. */
export async function readPartitions(db: Queryable): Promise<Partition[]> {
  const { rows } = await db.execute<Partition>(sql`
    select relname as name, ${edge('FROM')} as "from", ${edge('TO')} as until
    from pg_class join pg_inherits on inhrelid = oid
    where inhparent = 'readings'::regclass order by until`);
  return rows;
}

/** PostgreSQL takes no parameters in a table's definition. */
export const boundAt = (ms: number) =>
  sql.raw(`'${new Date(ms).toISOString()}'`);

const monthAfter = (ms: number) =>
  DateTime.fromMillis(ms, { zone: 'utc' }).startOf('month').plus({ months: 1 });

/** Reports queue behind a wait for this lock, so the wait is short. */
export async function lockAllReadings(tx: Queryable) {
  await tx.execute(sql`set local lock_timeout = '500ms'`);
  await tx.execute(sql`lock table readings`);
}

export const isLockRefused = (error: unknown) =>
  (error as { cause?: { code?: string } }).cause?.code === LOCK_NOT_AVAILABLE;

async function dueToEnd(db: Queryable, now: Date) {
  const { name, from } = (await readPartitions(db)).at(-1) ?? {};
  const isDue = name && from && from <= monthAfter(now.getTime()).toMillis();
  return isDue ? { table: sql.identifier(name), from } : null;
}

/** The last partition is given its end a month before it is needed, while it is empty and costs nothing to check. */
async function addPartition(tx: Queryable, now: Date) {
  await lockAllReadings(tx);
  const last = await dueToEnd(tx, now);
  if (!last) return;
  const { rows } = await tx.execute<{ at: number | null }>(
    sql`select ${millisecondsOf('max(at)')} as at from ${last.table}`,
  );
  const month = monthAfter(Math.max(last.from, rows[0]?.at ?? 0, +now));
  const bound = boundAt(month.toMillis());
  const next = sql.identifier(`readings_from_${month.toFormat('yyyy_MM')}`);
  await tx.execute(sql`
    alter table readings detach partition ${last.table};
    alter table readings attach partition ${last.table} for values from (${boundAt(last.from)}) to (${bound});
    create table ${next} (like ${last.table} including all);
    alter table readings attach partition ${next} for values from (${bound}) to (maxvalue)`);
}

export async function keepPartitionsAhead({ db, clock, log }: Services) {
  const now = clock.now();
  try {
    while (await dueToEnd(db, now))
      await db.transaction(tx => addPartition(tx, now));
  } catch (error) {
    if (!isLockRefused(error)) throw error;
    log.info(
      'Readings are busy, so their next partition waits for a later sweep',
    );
  }
}
