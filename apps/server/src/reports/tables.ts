import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { bigCount, bytes, instant } from '../adapters/columns';
import { deviceId } from '../supplies/tables';

/** A second signed report under one counter: the meter was reset or copied, or its key has leaked. */
export const counterClashes = pgTable(
  'counter_clashes',
  {
    deviceId: deviceId(),
    counter: bigCount().notNull(),
    at: instant().notNull(),
    /** The command and report that were refused. */
    message: bytes().notNull(),
  },
  table => [
    primaryKey({ columns: [table.deviceId, table.counter] }),
    index().on(table.at, table.deviceId, table.counter),
  ],
);
