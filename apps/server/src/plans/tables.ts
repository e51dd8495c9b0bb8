import { sql } from 'drizzle-orm';
import {
  check,
  date,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';

export const plans = pgTable('plans', {
  /** The supplier's own code for the plan. */
  id: text().primaryKey(),
  name: text().notNull(),
  benefits: text().array().notNull(),
  lowBalanceDefault: bigCount().notNull(),
  /** The tax that its prices include, in hundredths of a percent. */
  taxRate: integer().notNull().default(0),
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
