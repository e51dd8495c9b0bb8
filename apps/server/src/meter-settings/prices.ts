import {
  MOST_PRICES,
  priceOn,
  type DatedPrice,
  type Price,
} from '@smart-gas-meter/domain/meterSettings';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { rateOn, type PlanTerm, type RateBook } from '../plans/rateBook';

const isSamePrice = (a: Price, b: Price) =>
  a.rate === b.rate && a.fixedMonthly === b.fixedMonthly;

/** A supply's present price and its coming ones, as many as a meter holds. */
export function pricesFrom(
  book: RateBook,
  terms: PlanTerm[],
  today: CalendarDate,
): DatedPrice[] {
  const dates = terms
    .flatMap(term => [term, ...(book.get(term.planId) ?? [])])
    .map(({ validFrom }) => validFrom)
    .sort();
  let prices: DatedPrice[] = [];
  for (const validFrom of dates) {
    const { rate, fixedMonthly } = rateOn(book, terms, validFrom);
    const price = { validFrom, rate, fixedMonthly };
    const last = prices.at(-1);
    if (last && isSamePrice(last, price)) continue;
    prices = validFrom <= today ? [price] : [...prices, price];
  }
  return prices.slice(0, MOST_PRICES);
}

/** The first day, from that one on, for which two lists give different prices. */
export function firstDifference(
  a: DatedPrice[],
  b: DatedPrice[],
  from: CalendarDate,
): CalendarDate | null {
  const days = [...a, ...b]
    .map(({ validFrom }) => validFrom)
    .filter(day => day > from)
    .sort();
  const differs = (day: CalendarDate) =>
    !isSamePrice(priceOn(a, day), priceOn(b, day));
  return [from, ...days].find(differs) ?? null;
}

export interface PricesToSend {
  prices: DatedPrice[];
  sentFrom: CalendarDate | null;
}

export const pricesSent = ({ prices, sentFrom }: PricesToSend): DatedPrice[] =>
  sentFrom === null
    ? prices
    : [
        { validFrom: sentFrom, ...priceOn(prices, sentFrom) },
        ...prices.filter(({ validFrom }) => validFrom > sentFrom),
      ];

/** The first difference between what is sent and what is held, over the days that both speak of. */
export function firstDisagreement(
  toSend: PricesToSend,
  held: DatedPrice[],
): CalendarDate | null {
  const sent = pricesSent(toSend);
  const [, laterStart = ''] = [sent[0]?.validFrom, held[0]?.validFrom].sort();
  return firstDifference(sent, held, laterStart);
}
