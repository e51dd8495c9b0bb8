import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import type { Calendar } from '../calendar';
import { firstDayOf, monthAfter, monthOf, type Month } from './months';

/** Time for a supplier to import the readings of a meter that it registered late. */
const IMPORT_GRACE_MS = DAY_MS;

export const endOf = (calendar: Calendar, month: Month): Date =>
  calendar.startOf(firstDayOf(monthAfter(month)));

export function firstStatementDueAt(
  calendar: Calendar,
  openedAt: Date,
  now: Date,
): Date {
  const end = endOf(calendar, monthOf(calendar.dateOf(openedAt)));
  return end > now ? end : later(now, IMPORT_GRACE_MS);
}
