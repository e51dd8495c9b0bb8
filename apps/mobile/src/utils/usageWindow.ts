import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type { UsagePeriod } from '@smart-gas-meter/domain/wire/usage';
import moment from 'moment';

const CALENDAR_DATE = 'YYYY-MM-DD';

/** Few enough bars that each has room for its name. */
const WINDOWS = {
  daily: { unit: 'day', startOf: 'day', bars: 7 },
  weekly: { unit: 'week', startOf: 'isoWeek', bars: 6 },
  monthly: { unit: 'month', startOf: 'month', bars: 6 },
} as const;

export interface Span {
  from: CalendarDate;
  to: CalendarDate;
}

function spanOf(period: UsagePeriod, first: moment.Moment, bars: number): Span {
  const next = first.clone().add(bars, WINDOWS[period].unit);
  return {
    from: first.format(CALENDAR_DATE),
    to: next.subtract(1, 'day').format(CALENDAR_DATE),
  };
}

/** The chart's dates. With no steps back, its last bar holds `now`. */
export function usageWindow(
  period: UsagePeriod,
  stepsBack: number,
  now: moment.Moment,
): Span {
  const { unit, startOf, bars } = WINDOWS[period];
  const first = now
    .clone()
    .startOf(startOf)
    .subtract((stepsBack + 1) * bars - 1, unit);
  return spanOf(period, first, bars);
}

export function barSpans(period: UsagePeriod, from: CalendarDate): Span[] {
  const { unit, bars } = WINDOWS[period];
  return Array.from({ length: bars }, (_, index) =>
    spanOf(period, moment.utc(from).add(index, unit), 1),
  );
}
