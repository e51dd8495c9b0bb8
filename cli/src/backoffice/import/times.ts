import { plainDigits } from '@smart-gas-meter/domain/typedText';
import { CellProblem, type CellReader, type Conventions } from './cells';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const CLOCK =
  /(?:t|,?\s+)(\d\d?)[:.](\d\d(?:[:.]\d\d(?:\.\d{1,9})?)?)\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)[-/ ]([a-z]{3})[a-z]*[-/, ]+(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]* (\d\d?),? (\d{4})$/;

const two = (part: string | number) => String(part).padStart(2, '0');

const isoDate = (year: string, month: string | number, day: string) =>
  `${year.padStart(4, '20')}-${two(month)}-${two(day)}`;

/** Dates with points are day-first wherever they are written so. */
function orderOf(first: number, second: number, separator: string) {
  if (separator === '.' || first > 12 || first === second) return 'dmy';
  return second > 12 ? 'mdy' : undefined;
}

function readDate(text: string, { dateOrder }: Conventions) {
  const [, ...yearFirst] = YEAR_FIRST.exec(text) ?? [];
  if (yearFirst.length > 0) return yearFirst.map(two).join('-');

  const [, first = '', separator = '', second = '', year] =
    YEAR_LAST.exec(text) ?? [];
  if (year) {
    // With a short year, even 13/01/27 might start with its year.
    const evident =
      year.length === 4 && orderOf(Number(first), Number(second), separator);
    const order = dateOrder ?? evident;
    if (!order) {
      return new CellProblem(
        'is ambiguous: it could be read two ways, day first or month first; say which with --date-order dmy or mdy, or write it as 2027-01-31',
      );
    }
    const [day, month] = order === 'dmy' ? [first, second] : [second, first];
    return Number(month) > 12
      ? new CellProblem(
          `would be in month ${month} if read as ${order}; check the date and --date-order`,
        )
      : isoDate(year, month, day);
  }

  const dayFirst = text.replace(NAME_THEN_DAY, '$2 $1 $3');
  const [, day = '', name = '', namedYear = ''] =
    DAY_THEN_NAME.exec(dayFirst) ?? [];
  if (MONTHS.includes(name))
    return isoDate(namedYear, MONTHS.indexOf(name) + 1, day);
  return new CellProblem(
    /^\d{5}(?:[.,]\d+)?$/.test(text)
      ? "is a spreadsheet's day number; format the column as a date and time"
      : 'is not a time; write it as 2027-01-31 18:30',
  );
}

/** Gives ISO 8601. The server checks that the time exists, and applies the supplier's zone. */
export const readTime: CellReader = (cell, conventions) => {
  const text = plainDigits(cell).toLowerCase();
  const clock = CLOCK.exec(text);
  const date = readDate(text.slice(0, clock?.index), conventions);
  if (date instanceof CellProblem) return date;
  if (!clock) {
    return conventions.clockHeading
      ? new CellProblem(
          `has no time of day, and the column "${conventions.clockHeading}" is not read; join the two, or remove that one`,
        )
      : date;
  }
  const [, hour = '', rest = '', half, zone = ''] = clock;
  const hours =
    half && Number(hour) <= 12
      ? (Number(hour) % 12) + (half === 'p' ? 12 : 0)
      : hour;
  return `${date}T${two(hours)}:${rest.replace(/[:.]/, ':')}${zone.replace(/z|utc|gmt/, 'Z')}`;
};
