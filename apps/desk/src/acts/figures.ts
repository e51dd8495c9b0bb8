import {
  readTypedDecimal,
  readWholeAmount,
} from '@smart-gas-meter/domain/amount';
import { MONEY_PLACES, parseDecimal } from '@smart-gas-meter/domain/money';
import type { FieldSpec } from '../common/Field';

export const decimalOf = (typed: string) => readTypedDecimal(typed) ?? typed;

export const decimalField = (label: string): FieldSpec => ({
  label,
  inputMode: 'decimal',
  problem: typed =>
    parseDecimal(decimalOf(typed), MONEY_PLACES) === null
      ? 'Type a number, such as 1,250.50.'
      : undefined,
});

export const AMOUNT: FieldSpec = {
  label: 'Amount',
  inputMode: 'numeric',
  problem: typed =>
    readWholeAmount(typed).ok ? undefined : 'Type a whole amount, such as 500.',
};
