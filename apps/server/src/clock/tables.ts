import { boolean, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../adapters/columns';

/** One row: the time at which an instance last ran. */
export const recordedTime = pgTable('recorded_time', {
  single: boolean().primaryKey().default(true),
  at: instant().notNull(),
});
