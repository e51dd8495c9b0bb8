import type { Radio } from '../types/radio';
import { createTurns } from '../utils/turns';
import type { MeterLink } from './meterLink';
import { MeterVisit } from './meterVisit';
import { takeSyncSteps } from './syncSteps';
import { TIME_LIMITS, Waiter } from './waiting';

/**
 * The sync procedure, the same over a phone's Bluetooth and the simulated air.
 * It also runs in plain Node, so it and what it imports do without the `src/` alias.
 */
export function createRadioLink(
  openRadio: () => Radio,
  timeLimits = TIME_LIMITS,
): MeterLink {
  const inTurn = createTurns();
  let syncsBegun = 0;

  const briefly = (call: () => Promise<void>) =>
    new Waiter().within(timeLimits.call, 'RadioNotReady', call);

  /** Uses take turns, since on Android a second connection drops the first. */
  const withRadio = (work: (radio: Radio) => Promise<void>) =>
    inTurn(async () => {
      const radio = openRadio();
      try {
        await work(radio);
      } finally {
        await briefly(radio.release).catch(() => {});
      }
    });

  return {
    checkPermission: () => withRadio(radio => briefly(radio.checkPermission)),
    sync(job) {
      const number = ++syncsBegun;
      return withRadio(radio =>
        takeSyncSteps(
          new MeterVisit(radio, job, timeLimits),
          job,
          () => syncsBegun > number,
        ),
      );
    },
  };
}
