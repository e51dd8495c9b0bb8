import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';

/** YYYY-MM in the supplier's zone. */
export type Month = string;

export const monthOf = (date: CalendarDate): Month => date.slice(0, 7);

export const firstDayOf = (month: Month): CalendarDate => `${month}-01`;

export function monthAfter(month: Month): Month {
  const day = new Date(firstDayOf(month));
  day.setUTCMonth(day.getUTCMonth() + 1);
  return monthOf(day.toISOString());
}

export function daysOf(month: Month): CalendarDate[] {
  const lastDay = new Date(Date.parse(firstDayOf(monthAfter(month))) - 1);
  return Array.from(
    { length: lastDay.getUTCDate() },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}
