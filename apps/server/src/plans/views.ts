import { moneyText, rateText } from '@smart-gas-meter/domain/money';
import type { PlanRate } from './rateBook';
import type { plans } from './tables';

export const planOnWire = (plan: typeof plans.$inferSelect) => ({
  ...plan,
  lowBalanceDefault: moneyText(plan.lowBalanceDefault),
});

export const pricesOnWire = ({ validFrom, rate, fixedMonthly }: PlanRate) => ({
  validFrom,
  ratePerScm: rateText(rate),
  fixedMonthly: moneyText(fixedMonthly),
});
