import type { CalendarDate, Decimal } from './common';

export const USAGE_PERIODS = ['daily', 'weekly', 'monthly'] as const;
export type UsagePeriod = (typeof USAGE_PERIODS)[number];

export interface UsageBucket {
  start: CalendarDate;
  scm: Decimal;
  cost: Decimal;
  /** Some of it is an even share of the gas used in a gap of over 26 hours between readings. */
  estimated: boolean;
}

/** GET /meters/{id}/usage. A period with no readings has no bucket: a blank is not zero. */
export interface Usage {
  period: UsagePeriod;
  from: CalendarDate;
  to: CalendarDate;
  currency: string;
  buckets: UsageBucket[];
}

/** GET /meters/{id}/plan: the terms in force today. */
export interface Plan {
  id: string;
  name: string;
  ratePerScm: Decimal;
  fixedMonthly: Decimal;
  benefits: string[];
  validFrom: CalendarDate;
  lowBalanceDefault: Decimal;
  /** Soonest first; absent from a plan that a phone cached before it was given. */
  comingPrices?: Pick<Plan, 'validFrom' | 'ratePerScm' | 'fixedMonthly'>[];
  /** The meter has yet to sign for the price in force. */
  lateOnMeter?: boolean;
  currency: string;
}
