import type { Report } from '@smart-gas-meter/domain/meterFrames';
import { HOUR_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Notes } from './notes';

/** A counter's place in the series, which goes on rising when the counter starts again. */
export const rankOf = ({ restarts }: Notes, counter: number) =>
  counter + (restarts.at(-1)?.base ?? 0);

/** The places that a counter had before each restart. */
export const formerRanksOf = ({ restarts }: Notes, counter: number) =>
  restarts.map((_, index) => counter + (restarts[index - 1]?.base ?? 0));

/** Whether a report's own figures show that it was signed before the counter last started again. */
export function predatesRestart(
  { restarts }: Notes,
  report: Report,
  now: number,
): boolean {
  const restart = restarts.at(-1);
  if (!restart) return false;
  const { meterAt, heardAt, creditTotal } = restart;
  const claimed = report.meterTime * SECOND_MS;
  // If the clock went back with the counter, old reports bear times that it has not reached again.
  const isNotYetReached =
    claimed <= heardAt && claimed - meterAt > now - heardAt + HOUR_MS;
  return (
    claimed < meterAt || isNotYetReached || report.creditTotal < creditTotal
  );
}
