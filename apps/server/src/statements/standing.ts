import {
  roundMoney,
  type Litres,
  type Money,
} from '@smart-gas-meter/domain/money';
import type { StatementStatus } from '@smart-gas-meter/domain/wire/statements';
import type { StatementRow } from './tables';

export const amountOf = (statement: StatementRow): Money =>
  statement.gasCharge + statement.lateGasCharge + statement.fixedCharge;

export const consumptionOf = (statement: StatementRow): Litres =>
  statement.gasLines.reduce(
    (total, line) => total + line.litres,
    statement.lateLitres,
  );

/**
 * What is left of a negative closing balance. Later credit clears the oldest
 * debt first, and later use is a later month's, so Paid never turns back to Due.
 */
export function stillDue(
  statement: StatementRow,
  meter: { creditTotal: Money },
): Money {
  const creditSince = meter.creditTotal - statement.creditTotal;
  return Math.max(0, roundMoney(-statement.closingBalance - creditSince));
}

export const statusOf = (due: Money): StatementStatus =>
  due > 0 ? 'Due' : 'Paid';
