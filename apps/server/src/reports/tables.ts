import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bigCount, bytes, instant } from '../adapters/columns';
import { meters } from '../registry/tables';

/** A second signed report under one counter: the meter was reset or copied, or its key has leaked. */
export const counterClashes = pgTable(
  'counter_clashes',
  {
    meterId: uuid()
      .notNull()
      .references(() => meters.id),
    counter: bigCount().notNull(),
    at: instant().notNull(),
    /** The command and report that were refused. */
    message: bytes().notNull(),
  },
  table => [
    primaryKey({ columns: [table.meterId, table.counter] }),
    index().on(table.at, table.meterId, table.counter),
  ],
);
