import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, bytes, instant } from '../adapters/columns';
import { plans } from '../plans/tables';

/** A transaction that locks several kinds of row takes the meters' first, in order of id. */
export const meters = pgTable(
  'meters',
  {
    id: uuid().primaryKey().defaultRandom(),
    serial: text().notNull().unique(),
    consumerNumber: text().notNull().unique(),
    customerName: text().notNull(),
    /** The registered mobile, in E.164 form. */
    mobile: text().notNull(),
    planId: text()
      .notNull()
      .references(() => plans.id),
    sealedDecoderKey: bytes().notNull(),
    sealedReceiptKey: bytes().notNull(),
    /** The highest TID reserved so far; it starts at the meter's factory TID. */
    lastTid: integer().notNull(),

    openedAt: instant().notNull(),
    openingBalance: bigCount().notNull(),
    /** Null if the supplier gave none; use then counts from the first reading. */
    openingLitres: bigCount(),
    /** Credit that the meter had taken before we became its vendor. */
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
    /** The last report that a phone carried. */
    lastSyncAt: instant(),
    /** The time of the report that `reportCounter` names. */
    reportedAt: instant(),

    /** The register in the newest reading that was not set aside. */
    litres: bigCount(),
    /** The last reading's rank, unless there is doubt among the last few: see readings/series.ts. */
    settledRank: bigCount(),
    /** All gas used since the opening, and its price. A late reading can change them. */
    gasLitresTotal: bigCount().notNull().default(0),
    gasCostTotal: bigCount().notNull().default(0),
    statementDueAt: instant().notNull(),
  },
  table => [index().on(table.statementDueAt)],
);
