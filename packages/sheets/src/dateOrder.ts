import { SheetError, type SheetOptions } from './problems';
import { dateInDigits } from './times';

type DateOrder = NonNullable<SheetOptions['dateOrder']>;

/** What one date says of its file's order. */
type Sign = DateOrder | 'either' | 'points' | 'shortYear';

/** The first date of each sort that a file holds, with its line. */
export type DatesSeen = Partial<Record<Sign, string>>;

const IN_WORDS = { dmy: 'day first', mdy: 'month first' };

const isMonth = (part: number) => part >= 1 && part <= 12;
const isOnlyDay = (part: number) => part > 12 && part <= 31;

export function noteDate(cell: string, line: number, seen: DatesSeen): void {
  const date = dateInDigits(cell);
  if (!date) return;
  const { first, second, separator, year } = date;
  const note = (sign: Sign) => (seen[sign] ??= `"${cell}" on line ${line}`);
  // With a short year, even 13/01/27 might start with its year.
  if (year.length < 4) note('shortYear');
  if (isOnlyDay(first) && isMonth(second)) note('dmy');
  else if (isMonth(first) && isOnlyDay(second)) note('mdy');
  else if (isMonth(first) && isMonth(second) && first !== second)
    note(separator === '.' ? 'points' : 'either');
}

/** The one order for all of a file's dates, with a note if some dates had to speak for others. */
export function settleDateOrder(
  seen: DatesSeen,
  given?: DateOrder,
): { order: DateOrder; note?: string } {
  if (seen.dmy && seen.mdy) {
    throw new SheetError(
      `The file mixes two orders of date: ${seen.dmy} is day first, and ${seen.mdy} is month first. Write them all one way, such as 2027-01-31.`,
    );
  }
  const shown = (['dmy', 'mdy'] as const).find(order => seen[order]);
  if (given && shown && given !== shown) {
    throw new SheetError(
      `The dates were said to be ${IN_WORDS[given]}, but ${seen[shown]} is ${IN_WORDS[shown]}. Correct the date or the order.`,
    );
  }
  if (given) return { order: given };

  // Dates with points are day first wherever they are written so.
  const order = shown ?? 'dmy';
  const doubtful =
    seen.shortYear ||
    (!shown && seen.either) ||
    (order === 'mdy' && seen.points);
  if (doubtful) {
    throw new SheetError(
      `The date ${doubtful} is ambiguous: it could be read two ways, day first or month first.`,
      'dateOrder',
    );
  }
  const note = `Dates are read ${IN_WORDS[order]}, as ${seen[order]} shows.`;
  return seen.either ? { order, note } : { order };
}
