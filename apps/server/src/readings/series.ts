import type { Queryable } from '../adapters/database';
import { readRateBook } from '../plans/rateBook';
import type { Services } from '../services';
import { archivedUntil } from './archived';
import { isUnbroken } from './judging';
import type { LockedDevice } from './lockedDevices';
import { inSeriesOrder, type Reading } from './reading';
import { revise, revisionFor, type Revision } from './revision';
import { SeriesChanges } from './seriesChanges';
import { readExcerpts, withoutStored } from './excerpts';
import { closeSeries, walk, type Rules } from './walk';

/** Bounds memory, however much history a batch disturbs. */
const MOST_READ_AT_ONCE = 10_000;

/** The meter's newest reading, if its row says that nothing near it is in doubt. */
function settledEndOf(device: LockedDevice): Reading | null {
  const { lastReadingAt: at, settledRank: rank, litres } = device;
  if (rank === null || litres === null) return null;
  const { balance, creditTotal } = device;
  return { at, rank, litres, balance, creditTotal };
}

/** The usual case: readings that simply carry a series on, with no need to read it. */
function append(
  rules: Rules,
  changes: SeriesChanges,
  device: LockedDevice,
  readings: Reading[],
): boolean {
  const end = settledEndOf(device);
  const [first] = readings;
  if (!end || !first || inSeriesOrder(first, end) <= 0) return false;
  if (!isUnbroken(end, readings, rules.mostLitresPerHour)) return false;
  const walked = walk(rules, device, end, readings);
  for (const reading of walked.judged) changes.record(device, reading);
  closeSeries(device, walked);
  return true;
}

function takeRound(queue: Revision[]): Revision[] {
  let readings = 0;
  const overflow = queue.findIndex(
    ({ before, after }) => (readings += before + after) > MOST_READ_AT_ONCE,
  );
  return queue.splice(0, overflow < 0 ? queue.length : overflow);
}

const withoutRepeats = (readings: Reading[]) =>
  readings.toSorted(inSeriesOrder).filter((reading, index, sorted) => {
    const previous = sorted[index - 1];
    return !previous || inSeriesOrder(previous, reading) !== 0;
  });

/**
 * Adds readings to their meters' series and daily totals, and brings the
 * locked meters' figures up to date for the caller to save. The result is that
 * of walking each whole series from its start. A repeat is in neither count.
 */
export async function addToSeries(
  { settings, calendar, clock }: Services,
  tx: Queryable,
  arrivals: Map<LockedDevice, Reading[]>,
): Promise<{ stored: number; setAside: number }> {
  const rules: Rules = {
    calendar,
    book: await readRateBook(tx),
    mostLitresPerHour: settings.MOST_SCM_PER_HOUR * 1_000,
  };
  const now = clock.now();
  const changes = new SeriesChanges(rules, now);
  const oldest = await archivedUntil(tx, now, [...arrivals.values()].flat());
  const others = new Map<LockedDevice, Reading[]>();
  for (const [device, given] of arrivals) {
    const taken = given.filter(({ at }) => at >= oldest);
    const readings = taken.length > 1 ? withoutRepeats(taken) : taken;
    if (!append(rules, changes, device, readings)) others.set(device, readings);
    if (changes.isFull) await changes.write(tx);
  }
  const queue: Revision[] = [];
  for (const [device, readings] of await withoutStored(tx, others)) {
    if (changes.isFull) await changes.write(tx);
    if (append(rules, changes, device, readings)) continue;
    const revision = revisionFor(device, readings);
    if (revision) queue.push(revision);
  }
  await changes.write(tx);

  while (queue.length > 0) {
    const round = takeRound(queue);
    const excerpts = await readExcerpts(tx, round);
    for (const revision of round) {
      const excerpt = excerpts.get(revision.deviceId);
      const left = revise(rules, changes, revision, excerpt);
      if (left) queue.push(left);
      if (changes.isFull) await changes.write(tx);
    }
    await changes.write(tx);
  }
  return changes.tally;
}
