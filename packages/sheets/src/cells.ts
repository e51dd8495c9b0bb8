import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import { isSerial } from '@smart-gas-meter/sts/meterNumber';
import { plainText } from './plainText';
import { CellProblem, type SheetOptions } from './problems';

/** How one file writes things: what its options say, and what its own cells have shown. */
export interface Conventions extends SheetOptions {
  delimiter: string;
  marksShown: Set<string>;
  /** A column that is passed over, yet may hold the time of day. */
  clockHeading?: string;
}

/** Turns a cell that is not empty into the form that the API takes. */
export type CellReader = (
  cell: string,
  conventions: Conventions,
) => string | CellProblem;

export const EXPONENT = /^[+-]?\d(?:[.,](\d+))?e([+-]?\d{1,2})$/i;

export const mangled = new CellProblem(
  'is a number that a spreadsheet has cut down to scientific notation, losing digits; format the column as text and export it again from its source',
);

/** What a spreadsheet's plain "CSV" leaves of a name in an Indian script, and of an accent. */
const LOST_LETTERS = /\?\?|\ufffd/;
const FAILED_FORMULA = /^#(?:N\/A|[A-Z/0]+[!?])$/;

export const readText: CellReader = cell => {
  if (LOST_LETTERS.test(cell))
    return new CellProblem('has lost letters; save the file as "CSV UTF-8"');
  return FAILED_FORMULA.test(cell)
    ? new CellProblem("is a spreadsheet's error; mend its formula")
    : cell;
};

const IN_THOUSANDS = /^\d{1,3}([.,])(?:\d{2,3}\1)+\d{3}(?:(?!\1)[.,]0+)?$/;

/** Digits that name something, of which none may be lost, though a spreadsheet took them for a number. */
export const readIdentifier: CellReader = typed => {
  const cell = plainText(typed);
  const [isExponent, fraction = '', power] = EXPONENT.exec(cell) ?? [];
  if (isExponent) {
    return fraction.length === Number(power)
      ? cell.replace(/e.*|\D/gi, '')
      : mangled;
  }
  const [, grouping] = IN_THOUSANDS.exec(cell) ?? [];
  const digits = grouping ? cell.replaceAll(grouping, '') : cell;
  return ungroupedDigits(digits).replace(/[.,]0+$/, '');
};

/** A spreadsheet drops a leading zero. The length and check digit show when, and the meter must exist. */
export const readKnownSerial: CellReader = (cell, conventions) => {
  const serial = readIdentifier(cell, conventions);
  return typeof serial === 'string' && isSerial(`0${serial}`)
    ? `0${serial}`
    : serial;
};

/** A key is a secret, so it is left to the server, whose refusal does not repeat it. */
export const readKey: CellReader = cell => cell.replace(/\s/g, '');
