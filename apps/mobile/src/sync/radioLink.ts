import type { Radio } from '../types/radio';
import type { MeterLink } from './meterLink';
import { MeterVisit } from './meterVisit';
import { takeSyncSteps } from './syncSteps';
import { TIME_LIMITS, Waiter } from './waiting';

const ignore = () => {};

/**
 * The sync procedure, the same over a phone's Bluetooth and the simulated air.
 * It also runs in plain Node, so it and what it imports do without the `src/` alias.
 */
export function createRadioLink(
  openRadio: () => Radio,
  timeLimits = TIME_LIMITS,
): MeterLink {
  let radioFree = Promise.resolve();
  let syncsBegun = 0;

  const briefly = (call: () => Promise<void>) =>
    new Waiter().within(timeLimits.call, 'RadioNotReady', call);

  /** Uses take turns, since on Android a second connection drops the first. */
  function withRadio(work: (radio: Radio) => Promise<void>) {
    const turn = radioFree.then(async () => {
      const radio = openRadio();
      try {
        await work(radio);
      } finally {
        await briefly(radio.release).catch(ignore);
      }
    });
    radioFree = turn.catch(ignore);
    return turn;
  }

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
