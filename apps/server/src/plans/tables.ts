import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';

/** The tax that a plan's prices include from a date, in hundredths of a percent. */
export interface DatedTax {
  validFrom: CalendarDate;
  rate: number;
}

export const plans = pgTable('plans', {
  /** The supplier's own code for the plan. */
  id: text().primaryKey(),
  name: text().notNull(),
  benefits: text().array().notNull(),
  lowBalanceDefault: bigCount().notNull(),
  /** Oldest first; empty until the supplier gives one. */
  taxRates: jsonb().$type<DatedTax[]>().notNull().default([]),
});

/** A plan's prices from one day until the next row's. */
export const planRates = pgTable(
  'plan_rates',
  {
    planId: text()
      .notNull()
      .references(() => plans.id),
    validFrom: date().notNull(),
    rate: integer().notNull(),
    fixedMonthly: bigCount().notNull(),
    /** By the database's clock; it numbers the settings that carry these prices. */
    setAt: instant().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.planId, table.validFrom] }),
    check(
      'plan_rates_prices',
      sql`${table.rate} > 0 and ${table.fixedMonthly} >= 0`,
    ),
  ],
);
