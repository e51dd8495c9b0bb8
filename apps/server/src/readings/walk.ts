import type { Litres } from '@smart-gas-meter/domain/money';
import { isPossibleRise, LOOK_AHEAD, verdictOn } from './judging';
import type { LockedMeter } from './lockedMeters';
import { priceReading, standingAt, type Prices } from './pricing';
import { accepts, isSigned, type JudgedReading, type Reading } from './reading';

export interface Rules extends Prices {
  mostLitresPerHour: Litres;
}

function judge(
  rules: Rules,
  meter: LockedMeter,
  last: Reading | null,
  reading: Reading,
  ahead: Reading[],
): JudgedReading {
  const verdict = verdictOn(last, reading, ahead, rules.mostLitresPerHour);
  const judged = priceReading(rules, meter, last, reading, verdict);
  // A leap that the meter itself did not charge for means that the register
  // we had, such as the opening one, was wrong. It is not gas to bill.
  const isUnchargedLeap =
    last !== null &&
    isSigned(reading) &&
    !isPossibleRise(last, reading, rules.mostLitresPerHour) &&
    (judged.adjustment ?? 0) > (judged.cost ?? Infinity) / 2;
  return isUnchargedLeap
    ? priceReading(rules, meter, last, reading, 'Step')
    : judged;
}

export interface Walk {
  judged: JudgedReading[];
  /** The last accepted reading, which may be the one that the walk began after. */
  last: Reading | null;
}

/** Judges and prices the first `count` of a meter's consecutive readings; the rest are only evidence. */
export function walk(
  rules: Rules,
  meter: LockedMeter,
  after: Reading | null,
  readings: Reading[],
  count = readings.length,
): Walk {
  let last = after;
  const judged = readings.slice(0, count).map((reading, index) => {
    const ahead = readings.slice(index + 1, index + 1 + LOOK_AHEAD);
    const next = judge(rules, meter, last, reading, ahead);
    if (accepts(next.verdict)) last = next;
    return next;
  });
  return { judged, last };
}

/** Gives the meter the figures at the end of a walk that reached its newest reading. */
export function closeSeries(meter: LockedMeter, { judged, last }: Walk): void {
  const { at, balance, creditTotal } = standingAt(meter, last);
  const isSettled = judged
    .slice(-LOOK_AHEAD)
    .every(({ verdict }) => verdict === 'Counted' || verdict === 'First');
  meter.lastReadingAt = at;
  meter.balance = balance;
  meter.creditTotal = creditTotal;
  meter.litres = last?.litres ?? null;
  meter.settledRank = isSettled && last?.at === at ? last.rank : null;
}
