import { EXPONENT, mangled, type CellReader, type Conventions } from './cells';
import { plainText } from './plainText';
import { CellProblem } from './problems';

const NUMBER_BY_MARK = {
  '.': /^-?(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d+)?$/,
  ',': /^-?(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$/,
};

/** Accounts write a debt as (20.25) or 20.25-, and whole rupees as Rs 500/-. */
const tidied = (cell: string) =>
  plainText(cell)
    .replace(/^([-(]?)(?:₹|rs\.?|inr)\s*|\/-$/gi, '$1')
    .replace(/(?<=\d)[\s'’](?=\d{3})/g, '')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');

/** The decimal marks under which a cell is a number. */
const marksFitting = (number: string) =>
  Object.entries(NUMBER_BY_MARK)
    .filter(([, pattern]) => /\d/.test(number) && pattern.test(number))
    .map(([mark]) => mark);

export function noteDecimalMark(cell: string, marksShown: Set<string>) {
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
    // A spreadsheet's own scientific format, 1.25E+02, keeps three digits of any number.
    const fewestPlaces = fraction.length === 2 && Number(power) > 0 ? 3 : 0;
    return places >= fewestPlaces && places <= 20
      ? Number(number.replace(',', '.')).toFixed(places)
      : mangled;
  }
  const [fitting, other] = marksFitting(number);
  if (!fitting) return new CellProblem('is not a number');
  const sign = other && /[.,]/.exec(number)?.[0];
  const mark = sign ? markOfDoubtful(sign, conventions) : fitting;
  if (!mark) {
    return new CellProblem(
      `could be read two ways, as ${number.replace(/[.,]/, '')} or ${number.replace(',', '.')}`,
      'decimalMark',
    );
  }
  return number
    .replaceAll(mark === '.' ? ',' : '.', '')
    .replace(',', '.')
    .replace(/(?<!\d)\./, '0.');
};
