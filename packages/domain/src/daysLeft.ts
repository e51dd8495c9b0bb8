import type { Litres, Money, Rate } from './money';
import { gasCost } from './tariff';
import { DAY_MS } from './time';

/** How many whole days of use the estimate looks back on, and the fewest it accepts. */
export const RECENT_DAYS = 14;
const FEWEST_DAYS = 3;
const DAYS_IN_A_MONTH = 365 / 12;

/** What was burnt over some whole days, and today's prices. */
export interface RecentUse {
  litres: Litres;
  days: number;
  rate: Rate;
  fixedMonthly: Money;
}

/** Whole days from now until the balance runs out; null without enough history, or if nothing is spent. */
export function daysLeft(
  meter: { balance: Money; lastReadingAt: Date; recentUse: RecentUse | null },
  now: Date,
): number | null {
  const { balance, lastReadingAt, recentUse: use } = meter;
  if (!use || use.days < FEWEST_DAYS) return null;
  const daily =
    gasCost(use.litres, use.rate) / use.days +
    use.fixedMonthly / DAYS_IN_A_MONTH;
  if (daily === 0) return null;
  const daysUnheard = Math.trunc(
    (now.getTime() - lastReadingAt.getTime()) / DAY_MS,
  );
  return Math.max(0, Math.floor(balance / daily) - daysUnheard);
}
