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
  /** Over all the supply's meters, as a statement counts it. */
  creditTotal: Money;
  lastReadingAt: Date;
  /** What a customer who has left is still owed, or if negative owes; null on an open supply. */
  owed: Money | null;
}

/**
 * What is left of a negative closing balance. Later credit clears the oldest
 * debt first, and later use is a later month's. The meter has the last word:
 * if it has since shown no debt, there is none. After a move the ledger has.
 */
export function stillDue(statement: StatementRow, meter: MeterNow): Money {
  if (statement.isFinal && meter.owed !== null)
    return Math.max(
      0,
      -Math.max(statement.closingBalance, roundMoney(meter.owed)),
    );
  if ((meter.owed ?? -1) >= 0) return 0;
  if (meter.balance >= 0 && meter.lastReadingAt >= statement.issuedAt) return 0;
  const creditSince = Math.max(0, meter.creditTotal - statement.creditTotal);
  return Math.max(0, roundMoney(-statement.closingBalance - creditSince));
}

export const statusOf = (due: Money): StatementStatus =>
  due > 0 ? 'Due' : 'Paid';

const NUMBER_PREFIX = 'INV-';

export const invoiceNumberText = (number: number) =>
  NUMBER_PREFIX + String(number).padStart(8, '0');
