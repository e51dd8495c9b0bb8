import type { Litres } from '@smart-gas-meter/domain/money';
import { isFullTurn } from '../../readings/judging';
import { consumptionOf } from '../amounts';
import type { LineCause } from '../lines';
import type { StatementRow } from '../tables';
import { total } from '../total';
import { scm, when, type Writers } from './wording';

export type Line = readonly [label: string, figure: string];

export interface Ledger {
  title: string;
  lines: Line[];
  total: Line;
}

export const LINE_LABELS: Record<LineCause, string> = {
  Cash: 'Paid in cash',
  Goodwill: 'Goodwill credit',
  MeterRemoved: 'Balance left on the old meter',
  MeterFitted: 'Balance put on the new meter',
  Transfer: 'Transferred credit',
  EarlierCustomer: "An earlier customer's credit",
  Adjusted: 'Adjustment by the supplier',
  FirstBalance: 'Correction to the first balance',
  LastBalance: 'Correction to the last balance',
  BeforeFirstReading: 'Gas before the first reading',
  LatePrice: 'New price reached the meter late',
  PriceChange: 'Gas around the price change',
  GivenBack: 'Overcharge given back',
  Unexplained: 'Unexplained difference',
  Rounding: 'Rounding',
  Unitemised: 'Adjustment and rounding',
};

export const hasLateGas = ({ lateLitres, lateGasCharge }: StatementRow) =>
  lateLitres !== 0 || lateGasCharge !== 0;

export const balanceLedger = (
  statement: StatementRow,
  { money }: Writers,
): Ledger => ({
  title: 'Prepaid balance',
  lines: [
    ['Opening balance', money(statement.openingBalance)],
    ['Credit added', money(statement.credit, '+')],
    ...when<Line>(statement.lateCredit !== 0, [
      'Prior-period credit',
      money(statement.lateCredit, '+'),
    ]),
    ['Gas', money(-statement.gasCharge)],
    ...when<Line>(hasLateGas(statement), [
      'Prior-period gas',
      money(-statement.lateGasCharge, '+'),
    ]),
    ['Fixed charge', money(-statement.fixedCharge, '+')],
    ...statement.lines.map(({ cause, amount }): Line => [
      LINE_LABELS[cause],
      money(amount, '+'),
    ]),
  ],
  total: ['Closing balance', money(statement.closingBalance)],
});

export function registerLedger(statement: StatementRow): Ledger {
  const { openingLitres, closingLitres, lateLitres, meters } = statement;
  const used = consumptionOf(statement);
  const removed = total(meters.slice(0, -1), meter => meter.endLitres ?? 0);
  const fitted = total(meters.slice(1), meter => meter.startLitres ?? 0);
  const moved =
    (closingLitres ?? 0) - ((openingLitres ?? 0) + used - removed + fitted);
  const register = (litres: Litres | null) =>
    litres === null ? 'No reading' : scm(litres);
  return {
    title: 'Meter register, SCM',
    lines: [
      ['Opening register', register(openingLitres)],
      ['Used this month', scm(used - lateLitres, '+')],
      ...when<Line>(lateLitres !== 0, [
        'Prior-period use',
        scm(lateLitres, '+'),
      ]),
      ...when<Line>(meters.length > 1, [
        'Old meter, when removed',
        scm(-removed),
      ]),
      ...when<Line>(meters.length > 1, [
        'New meter, when fitted',
        scm(fitted, '+'),
      ]),
      ...when<Line>(moved !== 0, [
        isFullTurn(-moved)
          ? 'Register passed zero'
          : 'Register change, not charged',
        scm(moved, '+'),
      ]),
    ],
    total: ['Closing register', register(closingLitres)],
  };
}
