import type { DatedPrice } from '@smart-gas-meter/domain/meterSettings';
import {
  decimalText,
  moneyText,
  rateText,
} from '@smart-gas-meter/domain/money';
import { latestTax } from './rateBook';
import type { plans } from './tables';

export const planOnWire = (plan: typeof plans.$inferSelect) => ({
  ...plan,
  lowBalanceDefault: moneyText(plan.lowBalanceDefault),
  taxPercent: decimalText(latestTax(plan.taxRates), 2),
});

export const pricesOnWire = ({
  validFrom,
  rate,
  fixedMonthly,
}: DatedPrice) => ({
  validFrom,
  ratePerScm: rateText(rate),
  fixedMonthly: moneyText(fixedMonthly),
});
