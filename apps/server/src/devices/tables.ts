import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, bytes, instant } from '../adapters/columns';

/**
 * One piece of hardware, whoever's wall it is on. A transaction that locks
 * several kinds of row takes the devices' first, in order of id.
 */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    serial: text().notNull().unique(),
    sealedDecoderKey: bytes().notNull(),
    sealedReceiptKey: bytes().notNull(),
    /** The highest TID reserved so far; it starts at the meter's factory TID. */
    lastTid: integer().notNull(),

    /** Where its series of readings starts: its figures when we became its vendor. */
    openedAt: instant().notNull(),
    openingBalance: bigCount().notNull(),
    openingCreditTotal: bigCount().notNull(),

    /** The newest signed balance, less what later unsigned readings cost. */
    balance: bigCount().notNull(),
    valveOpen: boolean().notNull(),
    tamper: boolean().notNull().default(false),
    /** The lifetime total of accepted credit in the newest signed report. */
    creditTotal: bigCount().notNull(),
    reportCounter: bigCount().notNull().default(0),
    lastReadingAt: instant().notNull(),
    /** The last report that came over the meter's own network. */
    lastHeardAt: instant(),
    /** The last report that came through a phone. */
    lastSyncAt: instant(),
    /** The time of the report that `reportCounter` names. */
    reportedAt: instant(),

    /** The register in the newest reading that was not set aside. */
    litres: bigCount(),
    /** The last reading's rank, unless there is doubt among the last few: see readings/series.ts. */
    settledRank: bigCount(),

    /** When staff took it out of service, the lifetime credit read off it, and why. */
    removedAt: instant(),
    finalCreditTotal: bigCount(),
    removalNote: text(),
  },
  table => [
    index('devices_tampered')
      .on(table.serial)
      .where(sql`tamper`),
  ],
);

export type DeviceRow = typeof devices.$inferSelect;
