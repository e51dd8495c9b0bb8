import { later, MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { eq, sql } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import { tryCounts } from '../limits/tables';
import type { Services } from '../services';
import { privateKey } from './sendingLimits';

const MOST_GUESSES = 5;
const LOCKOUT_MS = 10 * MINUTE_MS;

const keyOf = (services: Services, subject: string) =>
  privateKey(services, 'guesses', subject);

/**
 * Counts a guess before it is looked at, so guesses sent together cannot share
 * a turn. Gives the refusal to throw if it proves wrong. The wait runs from
 * the fifth guess, and guessing on does not lengthen it.
 */
export async function countGuess(
  services: Services,
  subject: string,
): Promise<Refusal> {
  const now = services.clock.now();
  const { tries, resetsAt } = tryCounts;
  const lapsed = sql`${resetsAt} <= ${now}`;
  const [count = { tries: Infinity, resetsAt: now }] = await services.db
    .insert(tryCounts)
    .values({
      key: keyOf(services, subject),
      tries: 1,
      resetsAt: later(now, LOCKOUT_MS),
    })
    .onConflictDoUpdate({
      target: tryCounts.key,
      set: {
        tries: sql`case when ${lapsed} then 1 else ${tries} + 1 end`,
        resetsAt: sql`case when ${lapsed} or ${tries} < ${MOST_GUESSES} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning({ tries, resetsAt });
  const waitMs = count.resetsAt.getTime() - now.getTime();
  const waitSeconds = Math.ceil(waitMs / SECOND_MS);
  if (count.tries > MOST_GUESSES) {
    throw new Refusal(
      429,
      'CodeLockedOut',
      `Too many wrong codes. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`,
      waitSeconds,
    );
  }
  return new Refusal(
    400,
    'CodeIncorrect',
    'Code incorrect',
    count.tries === MOST_GUESSES ? waitSeconds : undefined,
  );
}

export async function forgetGuesses(
  services: Services,
  subject: string,
): Promise<void> {
  await services.db
    .delete(tryCounts)
    .where(eq(tryCounts.key, keyOf(services, subject)));
}
