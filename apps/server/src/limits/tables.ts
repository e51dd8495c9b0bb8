import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../adapters/columns';

export const tryCounts = pgTable('try_counts', {
  key: text().primaryKey(),
  tries: integer().notNull(),
  resetsAt: instant().notNull(),
});
