import { inArray, lte } from 'drizzle-orm';
import type { Feature } from '../feature';
import { tryCounts } from './tables';

export const limitsFeature: Feature = {
  name: 'limits',
  async sweep({ db, clock }) {
    // Waiting for a row in use could deadlock with a lookup, which counts in two.
    const lapsed = db
      .select({ key: tryCounts.key })
      .from(tryCounts)
      .where(lte(tryCounts.resetsAt, clock.now()))
      .for('update', { skipLocked: true });
    await db.delete(tryCounts).where(inArray(tryCounts.key, lapsed));
  },
};
