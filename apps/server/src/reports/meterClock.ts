import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { Notes } from './notes';

// Times are Unix milliseconds. `claimed` is the time that a report gives, and
// `earliest` that of the report before it.

/** A clock that is out by less than this counts as right. */
const LEAST_DRIFT_MS = 10 * MINUTE_MS;
const SAME_LAG_MS = 3 * MINUTE_MS;
/** A steady lag beyond this is more likely our own clock's jump, which must not date readings. */
const MOST_STEADY_LAG_MS = 2 * DAY_MS;

/**
 * Judges a meter's clock by a new report from its own network. One old time may
 * be a delay on the way. The same lag again, some time later, is a slow clock.
 */
export function judgeClock(
  notes: Notes,
  claimed: number,
  earliest: number,
  now: number,
): void {
  const lag = now - claimed;
  const isNear = (other: number) => Math.abs(lag - other) <= SAME_LAG_MS;
  const conclude = (slowBy: number) => {
    notes.clockSlowBy = slowBy;
    notes.lastLag = null;
  };
  if (Math.abs(lag) < LEAST_DRIFT_MS) return conclude(0);
  if (isNear(notes.clockSlowBy)) return;
  // No delay explains a time in the future, or one well before the last report's.
  if (lag < 0 || claimed < earliest - HOUR_MS) return conclude(lag);
  if (lag > MOST_STEADY_LAG_MS) return;
  if (!notes.lastLag || !isNear(notes.lastLag.ms))
    notes.lastLag = { ms: lag, seenAt: now };
  else if (now - notes.lastLag.seenAt >= LEAST_DRIFT_MS) conclude(lag);
}

/** The meter's time less its known error, unless that error cannot have held for this report. */
export function correctedTime(
  { clockSlowBy }: Notes,
  claimed: number,
  earliest: number,
  latest: number,
): number {
  const corrected = claimed + clockSlowBy;
  const fits = corrected > earliest - HOUR_MS && corrected < latest + HOUR_MS;
  return fits ? corrected : claimed;
}
