import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { and, eq, gt, gte } from 'drizzle-orm';
import { tooManyTries } from '../http/refusal';
import { tryCounts } from './tables';
import { countTry } from './tries';
import type { Services } from '../services';

/**
 * An address that has missed too often is refused whether or not this number
 * exists, so the refusal tells it nothing.
 */
export async function judgeLookup(
  services: Services,
  address: string,
  found: boolean,
): Promise<void> {
  const limit = {
    key: `missedLookups:${address}`,
    most: services.settings.MISSED_LOOKUPS_PER_TEN_MINUTES,
    windowMs: 10 * MINUTE_MS,
  };
  if (!found) return countTry(services, limit);
  const now = services.clock.now();
  const [spent] = await services.db
    .select()
    .from(tryCounts)
    .where(
      and(
        eq(tryCounts.key, limit.key),
        gte(tryCounts.tries, limit.most),
        gt(tryCounts.resetsAt, now),
      ),
    );
  if (spent) throw tooManyTries(spent.resetsAt.getTime() - now.getTime());
}
