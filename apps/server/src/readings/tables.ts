import { MONEY_PER_WHOLE } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, bytes, instant } from '../adapters/columns';
import { UNSIGNED_RANK, VERDICTS } from './reading';

export const readingVerdict = pgEnum('reading_verdict', VERDICTS);

/** Literals, so that the planner can match a query to its partial index. */
export const isTrusted = sql.raw(`rank < ${UNSIGNED_RANK}`);
export const isAccepted = sql.raw(`verdict <= 'Step'`);
export const isSetAside = sql.raw(`verdict > 'Step'`);
export const isStep = sql.raw(`verdict = 'Step'`);
export const isLargeAdjustment = sql.raw(
  `abs(adjustment) > ${MONEY_PER_WHOLE}`,
);

// These tables are written for every report, always with the device's row
// locked, so they do without the cost of a foreign key.

/**
 * Each device's series: its opening register, its signed reports and the
 * supplier's readings. Only the migrations declare that it is partitioned by
 * `at`, and each partition's unique index on the device and rank of trusted
 * readings. Across partitions, the device's lock keeps a counter from being stored twice.
 */
export const readings = pgTable(
  'readings',
  {
    deviceId: uuid().notNull(),
    at: instant().notNull(),
    /** Orders readings of one instant; for a signed report, its counter. */
    rank: bigCount().notNull(),
    litres: bigCount().notNull(),
    /** The use since the last accepted reading, and its price; null unless Counted. */
    usedLitres: bigCount(),
    cost: bigCount(),
    /** The time that the use is spread over. Null on the first release's readings, whose use is whole on their day. */
    spanMs: bigCount(),
    /** As at this reading; null if it is set aside or from before the opening. */
    balance: bigCount(),
    creditTotal: bigCount(),
    /** A signed balance less the one that our own pricing leads to. */
    adjustment: bigCount(),
    verdict: readingVerdict().notNull(),
    /** Its use began before the meter's opening, so it is shown but never billed. */
    isHistory: boolean().notNull().default(false),
    /** A report's tag covers all its bytes, so it tells a repeat from a clash. */
    tag: bytes(),
  },
  table => [
    primaryKey({ columns: [table.deviceId, table.at, table.rank] }),
    index('readings_set_aside')
      .on(table.at, table.deviceId, table.rank)
      .where(isSetAside),
    index('readings_steps')
      .on(table.at, table.deviceId, table.rank)
      .where(isStep),
    index('readings_adjustments')
      .on(table.at, table.deviceId, table.rank)
      .where(isLargeAdjustment),
  ],
);

/** Kept out of the series, so that one sent again when its time has come is taken. */
export const futureReadings = pgTable(
  'future_readings',
  {
    at: instant().notNull(),
    deviceId: uuid().notNull(),
    rank: bigCount().notNull(),
    litres: bigCount().notNull(),
  },
  table => [primaryKey({ columns: [table.at, table.deviceId, table.rank] })],
);

/** A day has a row only while some reading's use reaches into it. */
export const dailyUsage = pgTable(
  'daily_usage',
  {
    supplyId: uuid().notNull(),
    date: date().notNull(),
    litres: bigCount().notNull(),
    cost: bigCount().notNull(),
    /** The part of those that is history. */
    historyLitres: bigCount().notNull().default(0),
    historyCost: bigCount().notNull().default(0),
    readings: integer().notNull().default(1),
    /** How many of those readings came after a long gap. */
    estimates: integer().notNull().default(0),
  },
  table => [primaryKey({ columns: [table.supplyId, table.date] })],
);

/** Changes to the billed use of a month that has ended. The supply's next statement takes them away. */
export const lateUse = pgTable(
  'late_use',
  {
    supplyId: uuid().notNull(),
    /** YYYY-MM */
    month: text().notNull(),
    litres: bigCount().notNull(),
    cost: bigCount().notNull(),
  },
  table => [index().on(table.supplyId)],
);

/** Readings from before these times have been moved to files. */
export const readingArchives = pgTable('reading_archives', {
  until: instant().primaryKey(),
});
