import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { perDatabase, type Queryable } from '../adapters/database';
import { groupBy } from '../groupBy';
import { planRates, type DatedTax } from './tables';

export type PlanRate = Omit<typeof planRates.$inferSelect, 'setAt'>;

/** Every plan's rates, oldest first. A supplier has few enough to read them whole. */
export type RateBook = Map<string, PlanRate[]>;

const allRates = perDatabase(db => {
  const { planId, validFrom, rate, fixedMonthly } = planRates;
  return db
    .select({ planId, validFrom, rate, fixedMonthly })
    .from(planRates)
    .orderBy(planRates.validFrom)
    .prepare('rate_book');
});

export async function readRateBook(db: Queryable): Promise<RateBook> {
  return groupBy(await allRates(db).execute(), row => row.planId);
}

/** A supply's plan from a date. */
export interface PlanTerm {
  validFrom: CalendarDate;
  planId: string;
}

/** Of rows that are oldest first. History from before the first goes by that one. */
function inForce<Row extends { validFrom: CalendarDate }>(
  rows: Row[],
  date: CalendarDate,
): Row {
  const row = rows.findLast(({ validFrom }) => validFrom <= date) ?? rows[0];
  if (!row) throw new Error('A supply has no plan, or a plan no rate');
  return row;
}

export const planOn = (terms: PlanTerm[], date: CalendarDate) =>
  inForce(terms, date).planId;

/** The prices on a date, for a supply with these plan terms. */
export const rateOn = (
  book: RateBook,
  terms: PlanTerm[],
  date: CalendarDate,
): PlanRate => inForce(book.get(planOn(terms, date)) ?? [], date);

export const taxOn = (taxRates: DatedTax[], date: CalendarDate) =>
  taxRates.length > 0 ? inForce(taxRates, date).rate : 0;

export const latestTax = (taxRates: DatedTax[]) => taxRates.at(-1)?.rate ?? 0;
