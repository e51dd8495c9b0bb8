import type { Litres, Money, Rate } from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import { check, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import { supplyId } from '../supplies/tables';

/** The gas of a run of days that shared one rate. */
export interface GasLine {
  from: CalendarDate;
  rate: Rate;
  litres: Litres;
  charge: Money;
}

/**
 * A row is written once and holds all that its invoice shows. Money is rounded
 * to hundredths as shown, but for the lifetime totals. "Late" figures
 * belong to earlier months, and arrived after their statements were issued.
 */
export const statements = pgTable(
  'statements',
  {
    id: uuid().primaryKey().defaultRandom(),
    supplyId: supplyId(),
    /** YYYY-MM */
    month: text().notNull(),
    issuedAt: instant().notNull(),
    customerName: text().notNull(),
    planName: text().notNull(),

    /** The register; null until the meter's first reading. */
    openingLitres: bigCount(),
    closingLitres: bigCount(),
    lateLitres: bigCount().notNull(),
    /** The last reading that was taken before the month ended. */
    lastReadingAt: instant().notNull(),
    /** One entry for each day of the month; null where there was no reading. */
    dailyLitres: jsonb().$type<(Litres | null)[]>().notNull(),
    gasLines: jsonb().$type<GasLine[]>().notNull(),

    openingBalance: bigCount().notNull(),
    credit: bigCount().notNull(),
    lateCredit: bigCount().notNull(),
    gasCharge: bigCount().notNull(),
    lateGasCharge: bigCount().notNull(),
    fixedCharge: bigCount().notNull(),
    adjustment: bigCount().notNull(),
    closingBalance: bigCount().notNull(),

    /** What has been stated so far, exactly. The next statement goes on from these. */
    creditTotal: bigCount().notNull(),
    gasLitresTotal: bigCount().notNull(),
    gasCostTotal: bigCount().notNull(),
  },
  table => [
    unique().on(table.supplyId, table.month),
    check(
      'statements_add_up',
      sql`${table.openingBalance} + ${table.credit} + ${table.lateCredit} - ${table.gasCharge} - ${table.lateGasCharge} - ${table.fixedCharge} + ${table.adjustment} = ${table.closingBalance}`,
    ),
  ],
);

export type StatementRow = typeof statements.$inferSelect;
