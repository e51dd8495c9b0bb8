import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';

const formats = new Map<string, Intl.DateTimeFormat>();

export function dateIn(timeZone: string, time: Date): CalendarDate {
  // Swedish dates are written as ISO 8601 ones.
  const format =
    formats.get(timeZone) ?? new Intl.DateTimeFormat('sv', { timeZone });
  formats.set(timeZone, format);
  return format.format(time);
}

export const dayAfter = (date: CalendarDate): CalendarDate =>
  new Date(Date.parse(date) + DAY_MS).toISOString().slice(0, 10);

/** Every zone's offset is a multiple of this. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const starts = new Map<string, number>();

export function startOfDay(timeZone: string, date: CalendarDate): Date {
  const key = `${timeZone} ${date}`;
  let ms = starts.get(key) ?? Date.parse(date) - DAY_MS;
  while (dateIn(timeZone, new Date(ms)) < date) ms += QUARTER_HOUR_MS;
  starts.set(key, ms);
  return new Date(ms);
}
