import {
  plainDigits,
  ungroupedDigits,
} from '@smart-gas-meter/domain/typedText';

/** Why a cell cannot be read. */
export class CellProblem {
  constructor(readonly cause: string) {}
}

/** How one file writes things: what its options say, and what its own cells have shown. */
export interface Conventions {
  delimiter: string;
  dateOrder?: 'dmy' | 'mdy';
  decimalMark?: string;
  marksShown: Set<string>;
  /** A column that is passed over, yet may hold the time of day. */
  clockHeading?: string;
}

/** Turns a cell that is not empty into the form that the API takes. */
export type CellReader = (
  cell: string,
  conventions: Conventions,
) => string | CellProblem;

const EXPONENT = /^\+?\d(?:[.,](\d+))?e([+-]\d{1,2})$/i;

const mangled = new CellProblem(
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
export const readIdentifier: CellReader = cell => {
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

const NUMBER_BY_MARK = {
  '.': /^-?(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d+)?$/,
  ',': /^-?(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$/,
};

/** Accounts write a debt as (20.25) or 20.25-, and whole rupees as Rs 500/-. */
const tidied = (cell: string) =>
  plainDigits(cell)
    .replace(/^([-(]?)(?:₹|rs\.?|inr)\s*|\/-$/gi, '$1')
    .replace(/(?<=\d)[\s'’](?=\d{3})/g, '')
    .replace('\u2212', '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');

/** The decimal marks under which a cell is a number. */
const marksFitting = (number: string) =>
  Object.entries(NUMBER_BY_MARK)
    .filter(([, pattern]) => /\d/.test(number) && pattern.test(number))
    .map(([mark]) => mark);

export function noteDecimalMark(cell: string, { marksShown }: Conventions) {
  const [mark, other] = marksFitting(tidied(cell));
  if (mark && !other) marksShown.add(mark);
}

/**
 * In 1.234 and 1,234 the sign could also group thousands. The file's other
 * numbers settle it, or else its delimiter: semicolons go with decimal commas.
 */
function markOfDoubtful(sign: string, conventions: Conventions) {
  const { decimalMark, marksShown, delimiter } = conventions;
  if (decimalMark) return decimalMark;
  const usual = delimiter === ';' ? ',' : '.';
  const [mark = usual, other] = marksShown;
  if (other) return undefined;
  // A stray 12.345 among decimal commas is as likely a slip as a thousand.
  const isGrouping = usual === '.' && marksShown.has('.');
  return mark === sign || isGrouping ? mark : undefined;
}

export const readDecimal: CellReader = (cell, conventions) => {
  const number = tidied(cell);
  const [isExponent, fraction = '', power] = EXPONENT.exec(number) ?? [];
  if (isExponent) {
    const places = fraction.length - Number(power);
    return places >= 3 && places <= 20
      ? Number(number.replace(',', '.')).toFixed(places)
      : mangled;
  }
  const [fitting, other] = marksFitting(number);
  if (!fitting) return new CellProblem('is not a number');
  const sign = other && /[.,]/.exec(number)?.[0];
  const mark = sign ? markOfDoubtful(sign, conventions) : fitting;
  if (!mark) {
    return new CellProblem(
      `could be read two ways, as ${number.replace(/[.,]/, '')} or ${number.replace(',', '.')}; say which with --decimal-mark . or --decimal-mark ,`,
    );
  }
  return number
    .replaceAll(mark === '.' ? ',' : '.', '')
    .replace(',', '.')
    .replace(/(?<!\d)\./, '0.');
};
