import { lte } from 'drizzle-orm';
import type { Feature } from '../feature';
import { tryCounts } from './tables';

export const limitsFeature: Feature = {
  name: 'limits',
  async sweep({ db, clock }) {
    await db.delete(tryCounts).where(lte(tryCounts.resetsAt, clock.now()));
  },
};
