import { later, MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { eq, sql } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import { tryCounts } from '../limits/tables';
import type { Services } from '../services';
import type { CodePurpose } from './purposes';
import { privateKey } from './sendingLimits';

const MOST_GUESSES = 5;
const LOCKOUT_MS = 10 * MINUTE_MS;

const keyOf = (services: Services, { subject, caller }: CodePurpose) =>
  privateKey(services, 'guesses', `${subject}:${caller}`);

const lockedOut = (waitMs: number) =>
  new Refusal(
    429,
    'CodeLockedOut',
    `Too many wrong codes. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`,
    Math.ceil(waitMs / SECOND_MS),
  );

/** A code sent during the wait could not be used. */
export async function refuseDuringWait(
  services: Services,
  purpose: CodePurpose,
): Promise<void> {
  const [count] = await services.db
    .select()
    .from(tryCounts)
    .where(eq(tryCounts.key, keyOf(services, purpose)));
  if (!count || count.tries < MOST_GUESSES) return;
  const waitMs = count.resetsAt.getTime() - services.clock.now().getTime();
  if (waitMs > 0) throw lockedOut(waitMs);
}

/**
 * Counts a guess before it is looked at, so guesses sent together cannot share
 * a turn. Gives the refusal to throw if it proves wrong. The wait runs from
 * the fifth guess, and guessing on does not lengthen it.
 */
export async function countGuess(
  services: Services,
  purpose: CodePurpose,
): Promise<Refusal> {
  const now = services.clock.now();
  const { tries, resetsAt } = tryCounts;
  const lapsed = sql`${resetsAt} <= ${now}`;
  const [count = { tries: Infinity, resetsAt: now }] = await services.db
    .insert(tryCounts)
    .values({
      key: keyOf(services, purpose),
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
  if (count.tries > MOST_GUESSES) throw lockedOut(waitMs);
  return new Refusal(
    400,
    'CodeIncorrect',
    'Code incorrect',
    count.tries === MOST_GUESSES ? waitSeconds : undefined,
  );
}

export async function forgetGuesses(
  services: Services,
  purpose: CodePurpose,
): Promise<void> {
  await services.db
    .delete(tryCounts)
    .where(eq(tryCounts.key, keyOf(services, purpose)));
}
