import { later } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import { perDatabase } from '../adapters/database';
import { tooManyTries } from '../http/refusal';
import type { Services } from '../services';
import { tryCounts } from './tables';

export interface TryLimit {
  /** What is counted and for whom, such as `payments:203.0.113.9`. */
  key: string;
  most: number;
  windowMs: number;
}

const lapsed = sql`${tryCounts.resetsAt} <= ${sql.placeholder('now')}`;

const countStatement = perDatabase(db =>
  db
    .insert(tryCounts)
    .values({
      key: sql.placeholder('key'),
      tries: 1,
      resetsAt: sql.placeholder('resetsAt'),
    })
    .onConflictDoUpdate({
      target: tryCounts.key,
      set: {
        tries: sql`case when ${lapsed} then 1 else ${tryCounts.tries} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${tryCounts.resetsAt} end`,
      },
    })
    .returning({ tries: tryCounts.tries, resetsAt: tryCounts.resetsAt })
    .prepare('count_try'),
);

/** Counts one try and refuses it past the limit. One statement, so tries made at once cannot share a turn. */
export async function countTry(
  { db, clock }: Services,
  { key, most, windowMs }: TryLimit,
): Promise<void> {
  const now = clock.now();
  const [count] = await countStatement(db).execute({
    key,
    now,
    resetsAt: later(now, windowMs),
  });
  if (count && count.tries > most)
    throw tooManyTries(count.resetsAt.getTime() - now.getTime());
}
