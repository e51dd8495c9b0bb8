import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { addDays } from '../calendar';

/** YYYY-MM in the supplier's zone. */
export type Month = string;

export const monthOf = (date: CalendarDate): Month => date.slice(0, 7);

export const firstDayOf = (month: Month): CalendarDate => `${month}-01`;

export const monthAfter = (month: Month): Month =>
  monthOf(addDays(firstDayOf(month), 31));

export const lastDayOf = (month: Month) =>
  addDays(firstDayOf(monthAfter(month)), -1);

export const daysOf = (month: Month): CalendarDate[] =>
  Array.from(
    { length: Number(lastDayOf(month).slice(8)) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );

/** Both ends included. */
export function datesBetween(from: CalendarDate, to: CalendarDate) {
  const dates: CalendarDate[] = [];
  for (
    let month = monthOf(from);
    month <= monthOf(to);
    month = monthAfter(month)
  )
    dates.push(...daysOf(month).filter(date => date >= from && date <= to));
  return dates;
}
