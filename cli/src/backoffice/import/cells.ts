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

export const readText: CellReader = cell =>
  cell.includes('\ufffd')
    ? new CellProblem('is not UTF-8 text; save the file as "CSV UTF-8"')
    : cell;

/** Digits that name something, of which none may be lost. */
export const readIdentifier: CellReader = cell =>
  EXPONENT.test(cell) ? mangled : ungroupedDigits(cell).replace(/[.,]0+$/, '');

const NUMBER_BY_MARK = {
  '.': /^-?(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d+)?$/,
  ',': /^-?(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$/,
};

const tidied = (cell: string) =>
  plainDigits(cell)
    .replace(/^(-?)(?:₹|rs\.?)\s*/i, '$1')
    .replace(/(?<=\d)[\s'’](?=\d{3})/g, '')
    .replace('\u2212', '-');

/** The decimal marks under which a cell is a number. */
const marksFitting = (number: string) =>
  Object.entries(NUMBER_BY_MARK)
    .filter(([, pattern]) => /\d/.test(number) && pattern.test(number))
    .map(([mark]) => mark);

export function noteDecimalMark(cell: string, { marksShown }: Conventions) {
  const [mark, other] = marksFitting(tidied(cell));
  if (mark && !other) marksShown.add(mark);
}

/** In 1.234 and 1,234 the sign could also group thousands, so the rest of the file must not say that it does. */
function markOfDoubtful(sign: string, conventions: Conventions) {
  const { decimalMark, marksShown, delimiter } = conventions;
  if (decimalMark) return decimalMark;
  if (marksShown.has(sign === '.' ? ',' : '.')) return undefined;
  const isUsual = sign === '.' || delimiter === ';';
  return isUsual || marksShown.has(sign) ? sign : undefined;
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
