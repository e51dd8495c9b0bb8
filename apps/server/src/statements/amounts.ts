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

export interface MeterNow {
  balance: Money;
  creditTotal: Money;
  lastReadingAt: Date;
}

/**
 * What is left of a negative closing balance. Later credit clears the oldest
 * debt first, and later use is a later month's. The meter has the last word:
 * if it has since shown no debt, there is none.
 */
export function stillDue(statement: StatementRow, meter: MeterNow): Money {
  if (meter.balance >= 0 && meter.lastReadingAt >= statement.issuedAt) return 0;
  const creditSince = Math.max(0, meter.creditTotal - statement.creditTotal);
  return Math.max(0, roundMoney(-statement.closingBalance - creditSince));
}

export const statusOf = (due: Money): StatementStatus =>
  due > 0 ? 'Due' : 'Paid';
