import type { Litres } from '@smart-gas-meter/domain/money';
import { isPossibleRise, LOOK_AHEAD, verdictOn } from './judging';
import type { LockedDevice } from './lockedDevices';
import { priceReading, figuresAt } from './pricing';
import { accepts, isSigned, type JudgedReading, type Reading } from './reading';
import type { Prices } from './spreading';

export interface Rules extends Prices {
  mostLitresPerHour: Litres;
}

function judge(
  rules: Rules,
  device: LockedDevice,
  last: Reading | null,
  reading: Reading,
  ahead: Reading[],
): JudgedReading {
  const verdict = verdictOn(last, reading, ahead, rules.mostLitresPerHour);
  const judged = priceReading(rules, device, last, reading, verdict);
  // A leap that the meter itself did not charge for means that the register
  // we had, such as the opening one, was wrong. It is not gas to bill.
  const isUnchargedLeap =
    last !== null &&
    isSigned(reading) &&
    !isPossibleRise(last, reading, rules.mostLitresPerHour) &&
    (judged.adjustment ?? 0) > (judged.cost ?? Infinity) / 2;
  return isUnchargedLeap
    ? priceReading(rules, device, last, reading, 'Step')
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
  device: LockedDevice,
  after: Reading | null,
  readings: Reading[],
  count = readings.length,
): Walk {
  let last = after;
  const judged = readings.slice(0, count).map((reading, index) => {
    const ahead = readings.slice(index + 1, index + 1 + LOOK_AHEAD);
    const next = judge(rules, device, last, reading, ahead);
    if (accepts(next.verdict)) last = next;
    return next;
  });
  return { judged, last };
}

/** Gives the meter the figures at the end of a walk that reached its newest reading. */
export function closeSeries(
  device: LockedDevice,
  { judged, last }: Walk,
): void {
  const { at, balance, creditTotal } = figuresAt(device, last);
  const isSettled = judged
    .slice(-LOOK_AHEAD)
    .every(({ verdict }) => verdict === 'Counted' || verdict === 'First');
  device.lastReadingAt = at;
  device.balance = balance;
  device.creditTotal = creditTotal;
  device.litres = last?.litres ?? null;
  device.settledRank = isSettled && last?.at === at ? last.rank : null;
}
