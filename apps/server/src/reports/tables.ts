import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
} from 'drizzle-orm/pg-core';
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

export interface CounterRestart {
  /** Added to each later counter to give its rank in the series. */
  base: number;
  /** Of the first report after the restart: its own time and ours, in Unix milliseconds, and its lifetime credit. */
  meterAt: number;
  heardAt: number;
  creditTotal: number;
  by: string;
  note: string;
}

/** What is out of the ordinary in a device's reports. Most devices have no row, and one is written only when it changes. */
export const reportNotes = pgTable(
  'report_notes',
  {
    deviceId: deviceId().primaryKey(),
    /** Counters above this were skipped, so the log may hold entries that we lack. */
    logAfter: bigCount(),
    /** Milliseconds by which its clock is known to be slow; below zero, fast. */
    clockSlowBy: bigCount().notNull().default(0),
    /** A lag seen once, which may yet prove to be a delay on the way. */
    lastLag: jsonb().$type<{ ms: number; seenAt: number }>(),
    /** Its newest report says that its firmware takes no settings. */
    knowsOnlyTokens: boolean().notNull().default(false),
    /** Those that staff have accepted, oldest first. */
    restarts: jsonb().$type<CounterRestart[]>().notNull().default([]),
  },
  table => [
    index('report_notes_drifting')
      .on(table.deviceId)
      .where(sql`clock_slow_by <> 0`),
  ],
);
