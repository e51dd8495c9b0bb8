import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { millisecondsOf } from '../adapters/givenRows';
import { READINGS_KEPT_MS, type Place } from './reading';

/** Of a reading's time. Its neighbours may be gone, so it is never judged again. */
export const isArchived = (at: SQL) =>
  sql`coalesce(${at} < (select max(until) from reading_archives), false)`;

/** The time before which no reading is taken any more. Recent readings cost no query. */
export async function archivedUntil(
  db: Queryable,
  now: Date,
  readings: Place[],
): Promise<number> {
  const recent = now.getTime() - READINGS_KEPT_MS;
  if (readings.every(({ at }) => at >= recent)) return -Infinity;
  const { rows } = await db.execute<{ until: number | null }>(
    sql`select ${millisecondsOf('max(until)')} as until from reading_archives`,
  );
  return rows[0]?.until ?? -Infinity;
}
