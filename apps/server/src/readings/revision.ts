import { LOOK_AHEAD } from './judging';
import type { LockedDevice } from './lockedDevices';
import {
  accepts,
  inSeriesOrder,
  type JudgedReading,
  type Place,
  type Reading,
} from './reading';
import type { SeriesChanges } from './seriesChanges';
import type { Excerpt, ExcerptWanted } from './excerpts';
import { closeSeries, walk, type Rules } from './walk';

const MOST_READINGS_AT_ONCE = 5_000;

/** Work left on a meter whose new readings are late or in doubt. */
export interface Revision extends ExcerptWanted {
  device: LockedDevice;
  /** Readings not yet stored, in series order. */
  pending: Reading[];
}

/** Starts far enough back to take in every verdict that the first new reading bears on. */
export function revisionFor(
  device: LockedDevice,
  pending: Reading[],
  after = LOOK_AHEAD + 4 + pending.length * 2,
): Revision | undefined {
  const [from] = pending;
  return (
    from && {
      deviceId: device.id,
      device,
      pending,
      from,
      before: LOOK_AHEAD,
      after: Math.min(after, MOST_READINGS_AT_ONCE),
    }
  );
}

const keyOf = ({ at, rank }: Place) => `${at} ${rank}`;

/** Whether the readings after this one start from the same figures as they did. */
const leavesSameFigures = (now: JudgedReading, was?: JudgedReading) =>
  was !== undefined &&
  accepts(now.verdict) === accepts(was.verdict) &&
  now.balance === was.balance &&
  now.creditTotal === was.creditTotal;

/** Places new readings in one excerpt and judges it again. Gives the work that is then left. */
export function revise(
  rules: Rules,
  changes: SeriesChanges,
  { device, pending, from, before, after }: Revision,
  excerpt: Excerpt = { last: null, readings: [] },
): Revision | undefined {
  const stored = new Map(excerpt.readings.map(row => [keyOf(row), row]));
  // Beyond an excerpt that was cut short, there may be readings that we have not seen.
  const cut = excerpt.readings.filter(row => inSeriesOrder(row, from) >= 0)[
    after - 1
  ];
  const readings = [
    ...excerpt.readings,
    ...pending.filter(reading => !cut || inSeriesOrder(reading, cut) < 0),
  ].sort(inSeriesOrder);
  const count = cut ? readings.length - LOOK_AHEAD : readings.length;
  const walked = walk(rules, device, excerpt.last, readings, count);

  // An excerpt with nothing before it carries on from one whose changes had not died out.
  let isInStep = before > 0;
  for (const reading of walked.judged) {
    const was = stored.get(keyOf(reading));
    changes.record(device, reading, was);
    if (accepts(reading.verdict) || (was && accepts(was.verdict)))
      isInStep = leavesSameFigures(reading, was);
  }

  const next = readings[count];
  if (!next) {
    closeSeries(device, walked);
    return undefined;
  }
  const left = pending.filter(reading => inSeriesOrder(reading, next) >= 0);
  if (isInStep) return revisionFor(device, left, after);
  return {
    deviceId: device.id,
    device,
    pending: left,
    from: next,
    before: 0,
    after: Math.min(after * 4, MOST_READINGS_AT_ONCE),
  };
}
