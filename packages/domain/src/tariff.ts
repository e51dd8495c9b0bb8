import {
  decimalText,
  divideRounded,
  type Litres,
  type Money,
  type Rate,
} from './money';

export const gasCost = (litres: Litres, rate: Rate): Money => litres * rate;

/** The SCM that a whole amount buys, to two places. */
export const estimatedScm = (amount: number, rate: Rate): string =>
  decimalText(divideRounded(amount * 10_000, rate), 2);

/**
 * One day's share of a month's fixed charge; `date` is YYYY-MM-DD. Each share
 * is a step of the running total, so a month's shares sum to it exactly.
 */
export function fixedChargeForDay(fixedMonthly: Money, date: string): Money {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const accruedBy = (days: number) =>
    Math.floor((fixedMonthly * days) / daysInMonth);
  return accruedBy(day) - accruedBy(day - 1);
}
