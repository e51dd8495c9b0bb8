import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { SyncFailure, type SyncProblem } from '../device/syncFailure';

/** How long each part of a sync may take, in milliseconds. */
export const TIME_LIMITS = {
  /** A person is reading a prompt. */
  prompt: 60 * SECOND_MS,
  scan: 15 * SECOND_MS,
  /** Connecting and discovering services. */
  connect: 15 * SECOND_MS,
  /** Any other call to the radio. */
  call: 5 * SECOND_MS,
  pollEvery: 200,
  /** The meter has 5 seconds to answer. */
  polls: 25,
  /** One pause before each new try of a link that broke. */
  retryPauses: [500, 1000, 2000],
};
export type TimeLimits = typeof TIME_LIMITS;

/** Gives every wait two ways out: a time limit, and the customer's Cancel. */
export class Waiter {
  constructor(private readonly signal?: AbortSignal) {}

  within<Value>(ms: number, late: SyncProblem, call: () => Promise<Value>) {
    return this.race(ms, call, () => Promise.reject(new SyncFailure(late)));
  }

  /** Goes on without the call if it is late. */
  atMost<Value>(ms: number, call: () => Promise<Value>) {
    return this.race<Value | undefined>(ms, call, () =>
      Promise.resolve(undefined),
    );
  }

  pause(ms: number) {
    return this.atMost(ms, () => new Promise(() => {}));
  }

  private async race<Value>(
    ms: number,
    call: () => Promise<Value>,
    whenTimeIsUp: () => Promise<Value>,
  ): Promise<Value> {
    if (this.signal?.aborted) throw new SyncFailure('Cancelled');
    let stopWatching = () => {};
    const wayOut = new Promise<Value>((resolve, reject) => {
      const timer = setTimeout(() => resolve(whenTimeIsUp()), ms);
      const cancel = () => reject(new SyncFailure('Cancelled'));
      this.signal?.addEventListener('abort', cancel);
      stopWatching = () => {
        clearTimeout(timer);
        this.signal?.removeEventListener('abort', cancel);
      };
    });
    try {
      return await Promise.race([call(), wayOut]);
    } finally {
      stopWatching();
    }
  }
}
