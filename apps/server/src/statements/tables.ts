import {
  MONEY_PER_WHOLE,
  type Litres,
  type Money,
  type Rate,
} from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import { supplyId } from '../supplies/tables';
import type { BalanceLine } from './lines';

/** The gas of a run of days that shared one rate. */
export interface GasLine {
  from: CalendarDate;
  rate: Rate;
  litres: Litres;
  charge: Money;
}

/** The tax that is included in the charges at one rate, in hundredths of a percent. */
export interface TaxLine {
  rate: number;
  charge: Money;
  tax: Money;
}

export interface StatedSupplier {
  name: string;
  address: string;
  taxId: string;
}

/** A meter that served in the period. Times here are Unix milliseconds. */
export interface StatedMeter {
  serial: string;
  startLitres: Litres | null;
  endLitres: Litres | null;
  /** When it was replaced or the supply closed; null if it serves on. */
  until: number | null;
  /** The reading that its last figures rest on, if it was not read then. */
  unreadSince: number | null;
}

/** Where a statement left off, unrounded. */
interface LeftOff {
  balance: Money;
  chargedThrough: CalendarDate;
  signedAt: number;
  /** The balance holds an adjustment that the meter had not signed for. */
  awaitsAdjustment?: boolean;
  /** All the adjustments so far, and the correction so far to each recent handover. */
  adjusted: BalanceLine[];
  handovers: Record<string, Money>;
  /** Yet to be given back. */
  overcharge: Money;
}

/** A literal, so that the planner can match a query to its partial index. */
export const isUnexplained = sql.raw(`abs(unexplained) > ${MONEY_PER_WHOLE}`);

/**
 * A row is written once, which a trigger enforces, and holds all that its invoice
 * shows. Money is rounded to hundredths as shown, but for what is carried on. "Late"
 * figures belong to earlier months, and arrived after their statements were issued.
 */
export const statements = pgTable(
  'statements',
  {
    id: uuid().primaryKey().defaultRandom(),
    supplyId: supplyId(),
    /** YYYY-MM */
    month: text().notNull(),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    isFinal: boolean().notNull().default(false),
    issuedAt: instant().notNull(),
    /** Its place in the supplier's one series. The first release stored neither this nor the supplier. */
    number: bigCount().unique(),
    supplier: jsonb().$type<StatedSupplier>(),
    customerName: text().notNull(),
    address: text().notNull().default(''),
    consumerNumber: text().notNull(),
    meters: jsonb().$type<StatedMeter[]>().notNull(),
    planName: text().notNull(),

    /** The register; null until the meter's first reading. */
    openingLitres: bigCount(),
    closingLitres: bigCount(),
    lateLitres: bigCount().notNull(),
    /** The last reading that was taken before the month ended. */
    lastReadingAt: instant().notNull(),
    /** One entry for each day of the month; null where there was no reading. */
    dailyLitres: jsonb().$type<(Litres | null)[]>().notNull(),
    estimatedDays: jsonb().$type<CalendarDate[]>().notNull().default([]),
    gasLines: jsonb().$type<GasLine[]>().notNull(),
    taxLines: jsonb().$type<TaxLine[]>().notNull().default([]),

    openingBalance: bigCount().notNull(),
    credit: bigCount().notNull(),
    lateCredit: bigCount().notNull(),
    gasCharge: bigCount().notNull(),
    lateGasCharge: bigCount().notNull(),
    fixedCharge: bigCount().notNull(),
    lines: jsonb().$type<BalanceLine[]>().notNull(),
    /** The sum of those lines, and the one of them that has no cause. */
    adjustment: bigCount().notNull(),
    unexplained: bigCount().notNull().default(0),
    closingBalance: bigCount().notNull(),

    /** What has been stated so far, exactly. The next statement goes on from these. */
    creditTotal: bigCount().notNull(),
    leftOff: jsonb().$type<LeftOff>().notNull(),
  },
  table => [
    unique().on(table.supplyId, table.month),
    index('statements_unexplained').on(table.number).where(isUnexplained),
    check(
      'statements_add_up',
      sql`${table.openingBalance} + ${table.credit} + ${table.lateCredit} - ${table.gasCharge} - ${table.lateGasCharge} - ${table.fixedCharge} + ${table.adjustment} = ${table.closingBalance}`,
    ),
  ],
);

export type StatementRow = typeof statements.$inferSelect;

/** What staff found out about a statement's unexplained line. The audit then lets it be. */
export const statementFindings = pgTable('statement_findings', {
  statementId: uuid()
    .primaryKey()
    .references(() => statements.id),
  at: instant().notNull(),
  by: text('actor').notNull(),
  note: text().notNull(),
});
