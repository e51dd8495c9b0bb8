import type { Money } from '@smart-gas-meter/domain/money';
import { fixedChargeForDay } from '@smart-gas-meter/domain/tariff';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { addDays } from '../calendar';
import { rateOn } from '../plans/rateBook';
import { riseBetween } from './judging';
import {
  accepts,
  isUnsigned,
  type JudgedReading,
  type Reading,
  type Verdict,
} from './reading';
import { sharesOf, type Prices, type Whereabouts } from './spreading';
import { stayBefore, type Stay } from './stays';

export interface Account extends Whereabouts {
  openingBalance: Money;
  openingCreditTotal: Money;
}

/** As a meter takes it: each day's share when that day begins. Negative if the dates run backwards. */
export function fixedChargeBetween(
  prices: Prices,
  stays: Stay[],
  after: CalendarDate,
  through: CalendarDate,
): Money {
  if (through < after)
    return 0 - fixedChargeBetween(prices, stays, through, after);
  let charge = 0;
  for (let date = through; date > after; date = addDays(date, -1)) {
    const stay = stayBefore(stays, prices.calendar.startOf(date).getTime());
    if (!stay) break;
    const { fixedMonthly } = rateOn(prices.book, stay.terms, date);
    charge += fixedChargeForDay(fixedMonthly, date);
  }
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
  prices: Prices,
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
    spanMs: null,
    cost: null,
    balance: null,
    creditTotal: null,
    adjustment: null,
    isHistory: false,
  };
  if (last && verdict === 'Counted') {
    priced.usedLitres = riseBetween(last, reading);
    // The first release put a reading's gas whole on its day, and there it stays until it is split.
    const staysWhole =
      reading.spanMs === null && reading.usedLitres === priced.usedLitres;
    priced.spanMs = staysWhole ? null : at - last.at;
    priced.cost = 0;
    for (const { cost } of sharesOf(prices, account, priced))
      priced.cost += cost;
    priced.isHistory = last.at < account.openedAt;
  }
  if (!accepts(verdict) || at < account.openedAt) return priced;

  const before = figuresAt(account, last);
  const fixedCharge = fixedChargeBetween(
    prices,
    account.stays,
    prices.calendar.dateOf(new Date(before.at)),
    prices.calendar.dateOf(new Date(at)),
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
