import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type {
  CalendarDate,
  Instant,
} from '@smart-gas-meter/domain/wire/common';
import moment from 'moment';
import { t } from 'src/i18n';
import { supplierOffsetMinutes } from 'src/stores/supplier';

/** An instant on the supplier's calendar, wherever the phone is. */
export const supplierMoment = (at: Instant | Date) =>
  moment(at).utcOffset(supplierOffsetMinutes());

/** "6 Jan 2027, 2:05 pm" */
export const dateTimeLabel = (at: Instant | Date) =>
  supplierMoment(at).format(t('common.formats.dateTime'));

/** "2:05 pm" */
export const timeLabel = (at: Instant | Date) =>
  supplierMoment(at).format(t('common.formats.time'));

/** "6 Jan 2027". A calendar date is already the supplier's, so it is not shifted. */
export const calendarLabel = (date: CalendarDate) =>
  moment.utc(date).format(t('common.formats.date'));

/** "just now", "5 minutes ago", "3 hours ago", then the date and time. */
export function ageLabel(at: Instant, now: Date): string {
  const ageMs = now.getTime() - Date.parse(at);
  if (ageMs >= DAY_MS || ageMs < -5 * MINUTE_MS) return dateTimeLabel(at);
  if (ageMs < MINUTE_MS) return t('common.age.now');
  return ageMs < HOUR_MS
    ? t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) })
    : t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
}
