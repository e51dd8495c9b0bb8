import type { CellReader, Conventions } from './cells';
import { plainText } from './plainText';
import { CellProblem } from './problems';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const CLOCK =
  /(?:t|,?\s+)(\d\d?)[:.](\d\d(?:[:.]\d\d(?:\.\d{1,9})?)?)\s*(?:([ap])\.?m\.?)?\s*(?:(?:utc|gmt)?([+-])(\d\d|(?<=[ct].)\d)(?::?(\d\d))?|\(?(z|utc|gmt|ist)\)?)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)[-/ ]([a-z]{3})[a-z]*[-/, ]+(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]* (\d\d?),? (\d{4})$/;

const two = (part: string | number) => String(part).padStart(2, '0');

const isoDate = (year: string, month: string | number, day: string | number) =>
  `${year.padStart(4, '20')}-${two(month)}-${two(day)}`;

function dateAndClock(cell: string) {
  const text = plainText(cell).toLowerCase().replace(/\s+/g, ' ');
  const clock = CLOCK.exec(text);
  return { date: text.slice(0, clock?.index), clock };
}

function partsOf(date: string) {
  const [, first, separator, second, year] = YEAR_LAST.exec(date) ?? [];
  if (!year) return undefined;
  return { first: Number(first), second: Number(second), separator, year };
}

/** The parts of a date such as 01/02/2027, whose order only its file can settle. */
export const dateInDigits = (cell: string) =>
  /^\d{4}/.test(cell) ? undefined : partsOf(dateAndClock(cell).date);

function readDate(text: string, { dateOrder }: Conventions) {
  const [, ...yearFirst] = YEAR_FIRST.exec(text) ?? [];
  if (yearFirst.length > 0) return yearFirst.map(two).join('-');

  const parts = partsOf(text);
  if (parts) {
    const { first, second, year } = parts;
    return dateOrder === 'mdy'
      ? isoDate(year, first, second)
      : isoDate(year, second, first);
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

/** IST is India's, not Ireland's or Israel's. */
function offsetOf([sign, hours = '', minutes = '00', name]: string[]) {
  if (sign) return `${sign}${two(hours)}:${minutes}`;
  if (name === 'ist') return '+05:30';
  return name ? 'Z' : '';
}

/** Gives ISO 8601. The server checks that the time exists, and applies the supplier's zone. */
export const readTime: CellReader = (cell, conventions) => {
  const { date: written, clock } = dateAndClock(cell);
  const date = readDate(written, conventions);
  if (date instanceof CellProblem) return date;
  if (!clock) {
    return conventions.clockHeading
      ? new CellProblem(
          `has no time of day, and the column "${conventions.clockHeading}" is not read; join the two, or remove that one`,
        )
      : date;
  }
  const [, hour = '', rest = '', half, ...zone] = clock;
  const hours =
    half && Number(hour) <= 12
      ? (Number(hour) % 12) + (half === 'p' ? 12 : 0)
      : hour;
  return `${date}T${two(hours)}:${rest.replace(/[:.]/, ':')}${offsetOf(zone)}`;
};
