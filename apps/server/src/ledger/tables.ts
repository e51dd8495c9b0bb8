import {
  LEDGER_CAUSES,
  LEDGER_PLACES,
} from '@smart-gas-meter/domain/wire/ledger';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import { deviceId, supplyId } from '../supplies/tables';

/** All but the two entries of an ordinary top-up. A literal, so that the planner can match a query to its partial index. */
export const isUnusualEntry = sql.raw(
  `from_place <> 'Gateway' and cause <> 'Delivered'`,
);

/** Where money comes in from the world outside, or goes back to it. */
export const PAYING_PLACES = [
  'Gateway',
  'Cash',
  'Goodwill',
  'Refunded',
] as const;
const paying = `('${PAYING_PLACES.join("', '")}')`;
export const isPaidInOrOut = sql.raw(
  `(from_place in ${paying} or to_place in ${paying})`,
);

/** One movement of credit. A trigger refuses to change or delete one, so a mistake is put right by another. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigCount().primaryKey().generatedAlwaysAsIdentity(),
    /** The row of totals that is written with each entry holds the foreign keys for these two. */
    supplyId: uuid().notNull(),
    deviceId: uuid().notNull(),
    at: instant().notNull(),
    amount: bigCount().notNull(),
    /** The part of the amount that nobody paid: the token format rounds up. */
    rounding: bigCount().notNull().default(0),
    from: text('from_place', { enum: LEDGER_PLACES }).notNull(),
    to: text('to_place', { enum: LEDGER_PLACES }).notNull(),
    cause: text({ enum: LEDGER_CAUSES }).notNull(),
    /** Names the event, such as `delivered:` and a token's id. */
    causeKey: text().notNull(),
    reference: text(),
    by: text('actor').notNull(),
    note: text(),
  },
  table => [
    unique('ledger_entries_one_for_a_cause').on(table.causeKey),
    index('ledger_entries_of_supply').on(table.supplyId, table.at, table.id),
    index('ledger_entries_unusual').on(table.deviceId).where(isUnusualEntry),
    index('ledger_entries_paid_in_or_out')
      .on(table.at, table.id)
      .where(isPaidInOrOut),
    check(
      'ledger_entries_move_credit',
      sql`amount > 0 and rounding between 0 and amount and from_place <> to_place`,
    ),
  ],
);

export const hasOwed = sql.raw('owed <> 0');

/** Sums of the entries for one supply on one device, so that no read sums a history. */
export const ledgerTotals = pgTable(
  'ledger_totals',
  {
    supplyId: supplyId(),
    deviceId: deviceId(),
    waiting: bigCount().notNull(),
    /** What the entries explain of the device's lifetime total. */
    delivered: bigCount().notNull(),
    /** To the customer; below zero, by them. */
    owed: bigCount().notNull().default(0),
  },
  table => [
    primaryKey({ columns: [table.deviceId, table.supplyId] }),
    index('ledger_totals_owed').on(table.supplyId).where(hasOwed),
  ],
);
