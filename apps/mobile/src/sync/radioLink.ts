import { asksToRetry } from '@smart-gas-meter/domain/meterFrames';
import { SyncFailure } from '../device/syncFailure';
import type { Radio } from '../types/radio';
import type { MeterLink, SyncJob } from './meterLink';
import { MeterVisit } from './meterVisit';
import { TIME_LIMITS, Waiter } from './waiting';

async function deliver(visit: MeterVisit, job: SyncJob) {
  await visit.find();
  await job.onAnswer(await visit.ask(null, { name: 'Reading' }));
  const tokens = [...(await job.collectTokens())].sort((a, b) => a.tid - b.tid);
  for (const [index, token] of tokens.entries()) {
    const answer = await visit.ask(token, {
      name: 'Sending',
      position: index + 1,
      count: tokens.length,
    });
    await job.onAnswer(answer);
    const { outcome } = answer.report;
    // A newer token that overtook this one could make the meter refuse it as old.
    if (asksToRetry(outcome)) {
      throw new SyncFailure(outcome === 'Overflow' ? 'Overflow' : 'LockedOut');
    }
  }
}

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
    sync: job =>
      withRadio(radio => deliver(new MeterVisit(radio, job, timeLimits), job)),
  };
}
