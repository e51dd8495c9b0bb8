import {
  divideRounded,
  MONEY_PER_HUNDREDTH,
  roundMoney,
  type Money,
} from '@smart-gas-meter/domain/money';
import { fixedChargeForDay } from '@smart-gas-meter/domain/tariff';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { groupBy } from '../groupBy';
import { rateOn, type RateBook } from '../plans/rateBook';
import type { BilledUse } from './billedUse';
import { datesBetween } from './months';
import type { Period } from './periods';
import type { GasLine, TaxLine } from './tables';
import { total } from './total';

const WHOLE_PRICE = 10_000;

/** A line for each rate at which gas was used, from the day when that rate began. */
export function gasLinesOf(book: RateBook, period: Period & BilledUse) {
  const useOn = new Map(period.days.map(day => [day.date, day]));
  const lines: GasLine[] = [];
  for (const date of datesBetween(period.firstDay, period.lastDay)) {
    const { rate } = rateOn(book, period.terms, date);
    const { litres = 0, cost = 0 } = useOn.get(date) ?? {};
    const line = lines.at(-1);
    if (line?.rate === rate) {
      line.litres += litres;
      line.charge += cost;
    } else lines.push({ from: date, rate, litres, charge: cost });
  }
  return lines
    .filter(line => line.litres !== 0)
    .map(line => ({ ...line, charge: roundMoney(line.charge) }));
}

/** The tax that is included in a statement's amount, at the rate of the plan that each day was on. */
export function taxLinesOf(
  book: RateBook,
  taxRateOn: (date: CalendarDate) => number,
  period: Period & BilledUse,
  amount: Money,
): TaxLine[] {
  const { firstDay, lastDay, previous, terms, days, lateCost } = period;
  const chargedOn = (date: CalendarDate) => {
    if (date === previous?.lastDay) return lateCost;
    const { fixedMonthly } = rateOn(book, terms, date);
    const isOpeningDay = !previous && date === firstDay;
    return (
      (days.find(day => day.date === date)?.cost ?? 0) +
      (isOpeningDay ? 0 : fixedChargeForDay(fixedMonthly, date))
    );
  };
  const lastRate = taxRateOn(lastDay);
  const dates = datesBetween(previous?.lastDay ?? firstDay, lastDay);
  const earlier = [...groupBy(dates, taxRateOn)]
    .filter(([rate]) => rate !== lastRate)
    .map(([rate, some]) => ({
      rate,
      charge: roundMoney(total(some, chargedOn)),
    }));
  const rest = amount - total(earlier, line => line.charge);
  return [...earlier, { rate: lastRate, charge: rest }]
    .filter(({ rate }) => rate > 0)
    .map(({ rate, charge }) => ({
      rate,
      charge,
      tax:
        divideRounded(
          (charge / MONEY_PER_HUNDREDTH) * rate,
          WHOLE_PRICE + rate,
        ) * MONEY_PER_HUNDREDTH,
    }));
}
