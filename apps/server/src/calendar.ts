import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { DateTime } from 'luxon';

/** Days as the supplier counts them, whatever zone the server runs in. */
export interface Calendar {
  dateOf(at: Date): CalendarDate;
  startOf(date: CalendarDate): Date;
}

/** Every zone's offset is a multiple of this, so no day starts inside one. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MOST_REMEMBERED = 50_000;

/** Zone look-ups and dates as text cost far more than pricing a reading does. */
function remembering<Key, Value>(compute: (key: Key) => Value) {
  const known = new Map<Key, Value>();
  return (key: Key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      value = compute(key);
      known.set(key, value);
    }
    return value;
  };
}

const utcDateOf = remembering((ms: number) =>
  new Date(ms).toISOString().slice(0, 10),
);
const utcStartOf = remembering(Date.parse);

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  utcDateOf(utcStartOf(date) + days * DAY_MS);

export function createCalendar(zone: string): Calendar {
  const dateOfQuarter = remembering((quarter: number) =>
    DateTime.fromMillis(quarter * QUARTER_HOUR_MS, { zone }).toFormat(
      'yyyy-MM-dd',
    ),
  );
  const startMs = remembering((date: CalendarDate) =>
    DateTime.fromISO(date, { zone }).toMillis(),
  );
  return {
    dateOf: at => dateOfQuarter(Math.floor(at.getTime() / QUARTER_HOUR_MS)),
    startOf: date => new Date(startMs(date)),
  };
}
