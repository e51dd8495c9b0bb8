import type { Litres } from '@smart-gas-meter/domain/money';
import { HOUR_MS } from '@smart-gas-meter/domain/time';
import {
  isOpening,
  isSigned,
  isUnsigned,
  type Reading,
  type Verdict,
} from './reading';

/**
 * A verdict rests on the last accepted reading and on this many that follow,
 * and on nothing else. So it is the same in whatever order they arrived, and a
 * late one disturbs only its neighbours.
 */
export const LOOK_AHEAD = 12;

/** Readings that must agree before a new level is believed. A register of 0 is weak evidence against one. */
const witnessesToLeave = (last: Reading) => (last.litres === 0 ? 1 : 3);

/** Where registers of five and of six digits of SCM start again from zero. */
const FULL_TURNS: Litres[] = [1e8, 1e9];

/**
 * What the register moved by; negative if it fell. A fall from the very top to
 * the very bottom is a turn past zero, unless it is to an unsigned 0.
 */
export function riseBetween(from: Reading, to: Reading): Litres {
  const rise = to.litres - from.litres;
  if (rise >= 0 || (to.litres === 0 && !isSigned(to))) return rise;
  const turn = FULL_TURNS.find(full => from.litres < full);
  return turn && turn + rise <= turn / 100 ? turn + rise : rise;
}

export const isFullTurn = (litres: Litres) => FULL_TURNS.includes(litres);

/** Any gap is allowed an hour's gas, since two systems' clocks differ by minutes. */
export const isPossibleRise = (from: Reading, to: Reading, perHour: Litres) =>
  riseBetween(from, to) <= perHour * Math.max(1, (to.at - from.at) / HOUR_MS);

const conflict = (a: Reading, b: Reading) => a.at === b.at && isUnsigned(a);

/** Whether `to` can come next after `from`. A meter's signature outranks our limit on speed. */
function follows(from: Reading, to: Reading, perHour: Litres): boolean {
  if (riseBetween(from, to) < 0 || conflict(from, to)) return false;
  return isSigned(to) || isPossibleRise(from, to, perHour);
}

export const isUnbroken = (from: Reading, run: Reading[], perHour: Litres) =>
  run.every((to, index) => follows(run[index - 1] ?? from, to, perHour));

/** Nothing beyond a signed report bears on what came before it, and history is judged by itself. */
function evidenceIn(ahead: Reading[]): Reading[] {
  const end = ahead.findIndex(reading => !isUnsigned(reading));
  return ahead
    .slice(0, end < 0 ? undefined : end + 1)
    .filter(reading => !isOpening(reading));
}

function faultOf(last: Reading, reading: Reading): Verdict {
  if (conflict(last, reading)) return 'Conflict';
  return riseBetween(last, reading) < 0 ? 'Fall' : 'Jump';
}

/** `ahead` is the next LOOK_AHEAD readings, set aside or not, or all that there are. */
export function verdictOn(
  last: Reading | null,
  reading: Reading,
  ahead: Reading[],
  perHour: Litres,
): Verdict {
  const followsLast = (other: Reading) =>
    last === null || follows(last, other, perHour);
  const taken = last === null ? 'First' : 'Counted';
  if (!isUnsigned(reading)) return followsLast(reading) ? taken : 'Step';

  const evidence = evidenceIn(ahead);
  if (followsLast(reading) && isUnbroken(reading, evidence, perHour))
    return taken;

  // Meter systems write 0 when they have no value, so an unsigned 0 has no say.
  const voters = evidence.filter(other => other.litres > 0 || isSigned(other));
  const backers = voters.filter(other => follows(reading, other, perHour));
  if (last === null || followsLast(reading)) {
    const opponents = voters.filter(
      other => followsLast(other) && !backers.includes(other),
    );
    const isOutvoted =
      opponents.some(isSigned) || opponents.length > backers.length + 1;
    return isOutvoted ? 'Contradicted' : taken;
  }

  const isNewLevel =
    reading.litres > 0 &&
    !conflict(last, reading) &&
    backers.length >= witnessesToLeave(last) &&
    !voters.some(followsLast);
  return isNewLevel ? 'Step' : faultOf(last, reading);
}
