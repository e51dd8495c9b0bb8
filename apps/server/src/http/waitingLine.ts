import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { tooManyTries } from './refusal';

const BUSY_WAIT_MS = 10 * SECOND_MS;

/** Runs callers' work one at a time, and turns a caller away when the line is full. */
export function waitingLine(mostInLine: number) {
  let lastTurn: Promise<unknown> = Promise.resolve();
  let inLine = 0;
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    if (inLine >= mostInLine) throw tooManyTries(BUSY_WAIT_MS);
    inLine += 1;
    const turn = lastTurn.then(work).finally(() => (inLine -= 1));
    lastTurn = turn.catch(() => {});
    return turn;
  };
}
