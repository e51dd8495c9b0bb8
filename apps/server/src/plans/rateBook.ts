import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type { Queryable } from '../adapters/database';
import { planRates } from './tables';

export type PlanRate = typeof planRates.$inferSelect;

/** Every plan's rates, oldest first. A supplier has few enough to read them whole. */
export type RateBook = Map<string, PlanRate[]>;

export async function readRateBook(db: Queryable): Promise<RateBook> {
  const rates = await db
    .select()
    .from(planRates)
    .orderBy(planRates.validFrom)
    .prepare('rate_book')
    .execute();
  const book: RateBook = new Map();
  for (const rate of rates)
    book.set(rate.planId, [...(book.get(rate.planId) ?? []), rate]);
  return book;
}

/** History from before a plan's first rate is priced at that rate. */
export function rateOn(
  book: RateBook,
  planId: string,
  date: CalendarDate,
): PlanRate {
  const rates = book.get(planId) ?? [];
  const rate = rates.findLast(({ validFrom }) => validFrom <= date) ?? rates[0];
  if (!rate) throw new Error('A plan has no rate');
  return rate;
}
