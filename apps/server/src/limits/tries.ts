import { later } from '@smart-gas-meter/domain/time';
import { eq, sql } from 'drizzle-orm';
import { perDatabase, type Queryable } from '../adapters/database';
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
      tries: sql.placeholder('tries'),
      resetsAt: sql.placeholder('resetsAt'),
    })
    .onConflictDoUpdate({
      target: tryCounts.key,
      set: {
        tries: sql`case when ${lapsed} then 0 else ${tryCounts.tries} end + excluded.tries`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${tryCounts.resetsAt} end`,
      },
    })
    .returning({ tries: tryCounts.tries, resetsAt: tryCounts.resetsAt })
    .prepare('count_try'),
);

type Counting = Pick<Services, 'clock'> & { db: Queryable };

/** Gives the window's count and what is left of it. One statement, so tries made at once cannot share a turn. */
export async function addTries(
  { db, clock }: Counting,
  { key, windowMs }: Omit<TryLimit, 'most'>,
  tries = 1,
) {
  const now = clock.now();
  const [count] = await countStatement(db).execute({
    key,
    tries,
    now,
    resetsAt: later(now, windowMs),
  });
  if (!count) throw new Error('An upsert gave no row');
  return {
    tries: count.tries,
    waitMs: count.resetsAt.getTime() - now.getTime(),
  };
}

/** Counts one try and refuses it past the limit. */
export async function countTry(
  counting: Counting,
  limit: TryLimit,
): Promise<void> {
  const { tries, waitMs } = await addTries(counting, limit);
  if (tries > limit.most) throw tooManyTries(waitMs);
}

/** For tries that proved honest. */
export async function giveBackTries(
  db: Queryable,
  keys: string[],
  tries = 1,
): Promise<void> {
  for (const key of keys) {
    await db
      .update(tryCounts)
      .set({ tries: sql`greatest(${tryCounts.tries} - ${tries}, 0)` })
      .where(eq(tryCounts.key, key));
  }
}
