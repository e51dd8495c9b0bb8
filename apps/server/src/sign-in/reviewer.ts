import { eq, inArray } from 'drizzle-orm';
import type { Services } from '../services';
import { users } from '../users/tables';
import { sessions } from './tables';

/** Not a setting, and in a domain that cannot exist, so a fixed code can never open a person's account. */
const REVIEWER = 'reviewer@store.invalid';

/** The fixed code of a store's reviewer, while a review is open. */
export function reviewerCode(
  { settings, calendar, clock }: Services,
  identifier: string,
): string | undefined {
  const { REVIEWER_SIGN_IN: review } = settings;
  if (!review || identifier !== REVIEWER) return undefined;
  return calendar.dateOf(clock.now()) <= review.lastDay
    ? review.code
    : undefined;
}

export async function signOutFinishedReviewer(
  services: Services,
): Promise<void> {
  if (reviewerCode(services, REVIEWER)) return;
  const { db } = services;
  const reviewer = db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, REVIEWER));
  await db.delete(sessions).where(inArray(sessions.userId, reviewer));
}
