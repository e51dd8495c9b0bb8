import type { Money } from '@smart-gas-meter/domain/money';
import { fixedChargeForDay, gasCost } from '@smart-gas-meter/domain/tariff';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { addDays, type Calendar } from '../calendar';
import { rateOn, type PlanTerm, type RateBook } from '../plans/rateBook';
import {
  accepts,
  isUnsigned,
  type JudgedReading,
  type Reading,
  type Verdict,
} from './reading';

export interface Prices {
  book: RateBook;
  calendar: Calendar;
}

export interface Account {
  terms: PlanTerm[];
  /** Unix milliseconds. */
  openedAt: number;
  openingBalance: Money;
  openingCreditTotal: Money;
}

/** The day whose use a reading gives. One at exactly midnight closes the day before. */
export const usageDateOf = (calendar: Calendar, at: number) =>
  calendar.dateOf(new Date(at - 1));

/** As a meter takes it: each day's share when that day begins. */
export function fixedChargeBetween(
  book: RateBook,
  terms: PlanTerm[],
  after: CalendarDate,
  through: CalendarDate,
): Money {
  let charge = 0;
  for (let date = through; date > after; date = addDays(date, -1))
    charge += fixedChargeForDay(rateOn(book, terms, date).fixedMonthly, date);
  return charge;
}

/** The figures at the last accepted reading, or the opening ones if none has come since. */
export const figuresAt = (account: Account, last: Reading | null) => ({
  at: Math.max(last?.at ?? 0, account.openedAt),
  balance: last?.balance ?? account.openingBalance,
  creditTotal: last?.creditTotal ?? account.openingCreditTotal,
});

/** Works out a reading's use and price, and the balance that it leaves. */
export function priceReading(
  { book, calendar }: Prices,
  account: Account,
  last: Reading | null,
  reading: Reading,
  verdict: Verdict,
): JudgedReading {
  const { at, rank, litres, tag } = reading;
  const priced: JudgedReading = {
    at,
    rank,
    litres,
    tag,
    verdict,
    usedLitres: null,
    cost: null,
    balance: null,
    creditTotal: null,
    adjustment: null,
    isHistory: false,
  };
  if (last && verdict === 'Counted') {
    const { rate } = rateOn(book, account.terms, usageDateOf(calendar, at));
    priced.usedLitres = litres - last.litres;
    priced.cost = gasCost(priced.usedLitres, rate);
    priced.isHistory = last.at < account.openedAt;
  }
  if (!accepts(verdict) || at < account.openedAt) return priced;

  const before = figuresAt(account, last);
  const fixedCharge = fixedChargeBetween(
    book,
    account.terms,
    calendar.dateOf(new Date(before.at)),
    calendar.dateOf(new Date(at)),
  );
  const billed = priced.isHistory ? 0 : (priced.cost ?? 0);
  const left = before.balance - billed - fixedCharge;
  const own = isUnsigned(reading) ? undefined : reading;
  priced.balance = own?.balance ?? left;
  priced.creditTotal = own?.creditTotal ?? before.creditTotal;
  priced.adjustment =
    priced.balance - left - (priced.creditTotal - before.creditTotal);
  return priced;
}
