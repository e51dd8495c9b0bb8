import { roundMoney, type Money } from '@smart-gas-meter/domain/money';
import { sumOf } from './total';

/** Why a balance moved, besides top-ups, gas and the fixed charge. In the invoice's order. */
const LINE_CAUSES = [
  'Cash',
  'Goodwill',
  'MeterRemoved',
  'MeterFitted',
  'Transfer',
  'EarlierCustomer',
  'Adjusted',
  /** An installation's first or last balance was not what the readings now show. */
  'FirstBalance',
  'LastBalance',
  'BeforeFirstReading',
  /** The meter charged a price that was no longer the plan's. */
  'LatePrice',
  /** The gas around a change of price was not used as evenly as we spread it. */
  'PriceChange',
  'GivenBack',
  'Unexplained',
  'Rounding',
  /** The one line that the first release had for all of these. */
  'Unitemised',
] as const;
export type LineCause = (typeof LINE_CAUSES)[number];

export interface BalanceLine {
  cause: LineCause;
  amount: Money;
}

export const amountFor = (lines: BalanceLine[], wanted: LineCause) =>
  sumOf(lines.filter(({ cause }) => cause === wanted));

const byCause = (amountOf: (cause: LineCause) => Money): BalanceLine[] =>
  LINE_CAUSES.map(cause => ({ cause, amount: amountOf(cause) })).filter(
    ({ amount }) => amount !== 0,
  );

/** One line for each cause, less what was stated before. */
export const linesSince = (lines: BalanceLine[], stated: BalanceLine[] = []) =>
  byCause(cause => amountFor(lines, cause) - amountFor(stated, cause));

export const asShown = (lines: BalanceLine[]) =>
  byCause(cause => roundMoney(amountFor(lines, cause)));
