import type { Litres, Money } from '@smart-gas-meter/domain/money';
import { gasCost } from '@smart-gas-meter/domain/tariff';
import { HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type { Calendar } from '../calendar';
import { rateOn, type RateBook } from '../plans/rateBook';
import type { Use } from './reading';
import { stayBefore, type Stay } from './stays';

export interface Prices {
  book: RateBook;
  calendar: Calendar;
}

/** Where a device has been since we became its vendor, at `openedAt`. */
export interface Whereabouts {
  openedAt: number;
  stays: Stay[];
}

/** The part of a reading's use that falls to one day and one supply. */
export interface Share {
  /** Null while the device was in stock or its home stood empty. */
  supplyId: string | null;
  date: CalendarDate;
  /** Unix milliseconds. */
  until: number;
  litres: Litres;
  cost: Money;
}

/** A day on which the clocks go back, and an hour for a daily reading to be late. */
const LONGEST_MEASURED_GAP_MS = 26 * HOUR_MS;

export const isEstimate = ({ spanMs }: Use) =>
  (spanMs ?? 0) > LONGEST_MEASURED_GAP_MS;

/** Stamps this close to a midnight or a handover cannot say on which side of it they are. */
export const STAMP_DOUBT_MS = MINUTE_MS;

const midnightBy = (calendar: Calendar, at: number) =>
  calendar.startOf(calendar.dateOf(new Date(at))).getTime();

/** A daily reading stamped 00:00:07 is midnight's. One that follows another within seconds is not. */
function onTheStroke(calendar: Calendar, at: number, spanMs: number) {
  const doubt = Math.min(STAMP_DOUBT_MS, spanMs / 100);
  const midnight = midnightBy(calendar, at + doubt);
  return at - midnight <= doubt ? midnight : at;
}

/** The time over which a reading's gas was used; at least a millisecond. */
function timeOfUse(
  calendar: Calendar,
  { openedAt, stays }: Whereabouts,
  use: Use,
) {
  const spanMs = use.spanMs ?? 0;
  let end = onTheStroke(calendar, use.at, spanMs);
  let start = Math.min(onTheStroke(calendar, use.at - spanMs, spanMs), end - 1);
  const litresBefore = use.litres - (use.usedLitres ?? 0);
  // Gas beyond the register that was taken down at a handover was used after it.
  const passHandover = (at: number | null, litres: Litres | null) => {
    if (at === null || start > at || at - start > STAMP_DOUBT_MS) return;
    if (litres === null || litresBefore < litres || use.litres <= litres)
      return;
    start = at;
    end = Math.max(end, at + 1);
  };
  if (use.spanMs !== null) {
    for (const stay of stays) {
      passHandover(stay.from, stay.startLitres);
      passHandover(stay.until, stay.endLitres);
    }
  }
  // A meter from stock had no gas until it was fitted.
  const fittedAt = stays[0]?.from ?? openedAt;
  if (fittedAt > openedAt && fittedAt < end) start = Math.max(start, fittedAt);
  return { start, end };
}

/**
 * Spreads a reading's use evenly over its time, cut at each midnight and
 * handover, newest share first. A stored reading gives the same shares again,
 * which is how a late one takes them back.
 */
export function sharesOf(
  { book, calendar }: Prices,
  { openedAt, stays }: Whereabouts,
  use: Use,
): Share[] {
  const { usedLitres } = use;
  if (usedLitres === null) return [];
  const { start, end } = timeOfUse(calendar, { openedAt, stays }, use);
  const usedBy = (at: number) =>
    Math.round(usedLitres * ((at - start) / (end - start)));
  // History is shown to the customer whom the device was registered with.
  const founding = stays[0]?.from === openedAt ? stays[0] : undefined;

  const shares: Share[] = [];
  for (let until = end; until > start;) {
    const date = calendar.dateOf(new Date(until - 1));
    const begun = stayBefore(stays, until);
    const stay = begun ?? founding;
    const leftAt = begun?.until ?? Infinity;
    const hasLeft = leftAt < until;
    const from = Math.max(
      start,
      calendar.startOf(date).getTime(),
      hasLeft ? leftAt : (begun?.from ?? start),
    );
    const litres = usedBy(until) - usedBy(from);
    // In an empty home the meter goes on charging its last customer's price.
    const rate = stay ? rateOn(book, stay.terms, date).rate : 0;
    const supplyId = stay && !hasLeft ? stay.supplyId : null;
    shares.push({ supplyId, date, until, litres, cost: gasCost(litres, rate) });
    until = from;
  }
  return shares;
}
