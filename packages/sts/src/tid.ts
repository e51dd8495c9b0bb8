import { MINUTE_MS } from '@smart-gas-meter/domain/time';

/** A token identifier (TID) counts minutes from the start of its key's base year. */
export type BaseYear = 1993 | 2014 | 2035;

/** The base year of every key that we issue under. It lasts until November 2045. */
export const BASE_YEAR: BaseYear = 2014;
export const LARGEST_TID = 0xff_ffff;

const MINUTES_IN_DAY = 1_440;

/** STS keeps 00:01 of every day for special tokens. */
const isReservedTid = (tid: number) => tid % MINUTES_IN_DAY === 1;

/** The minute of `time`, reserved or not. A meter made then remembers it as its factory TID. */
export const tidAt = (time: Date, baseYear: BaseYear = BASE_YEAR) =>
  Math.floor((time.getTime() - Date.UTC(baseYear, 0, 1)) / MINUTE_MS);

/** The first that a credit token may have after this one. */
export const tidAfter = (tid: number) => tid + (isReservedTid(tid + 1) ? 2 : 1);

/** The TID for a meter's next token. Two tokens never share one, or the second would look used. */
export function nextTid(
  lastTid: number,
  now: Date,
  baseYear: BaseYear = BASE_YEAR,
) {
  const tid = tidAfter(Math.max(tidAt(now, baseYear) - 1, lastTid));
  if (tid > LARGEST_TID) {
    throw new RangeError(`Token identifiers from ${baseYear} have run out`);
  }
  return tid;
}
