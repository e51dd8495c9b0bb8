import type { Clock } from '@smart-gas-meter/domain/time';
import type { Shelf } from './store';

/** Real time plus an offset that only grows, so nothing ever happens twice. */
export interface MovableClock extends Clock {
  readonly offsetMs: number;
  advance(ms: number): Promise<void>;
}

export async function openClock(shelf: Shelf<number>): Promise<MovableClock> {
  let [offsetMs = 0] = await shelf.load();
  let storedMs = offsetMs;
  return {
    now: () => new Date(Date.now() + offsetMs),
    get offsetMs() {
      return offsetMs;
    },
    async advance(ms) {
      // Stored first: a restart must not find records from the clock's future.
      storedMs += ms;
      await shelf.save('offset', storedMs);
      offsetMs += ms;
    },
  };
}
