import { AirFault } from '@smart-gas-meter/sandbox/radio/airwaves';
import { SyncFailure } from '../apps/mobile/src/device/syncFailure';
import { createRadioLink } from '../apps/mobile/src/sync/radioLink';
import { TIME_LIMITS } from '../apps/mobile/src/sync/waiting';

/** No pauses. The time limits stay far off, so a slow machine changes nothing. */
const NO_PAUSES = {
  ...TIME_LIMITS,
  call: 60_000,
  connect: 60_000,
  scan: 60_000,
  pollEvery: 0,
  retryPauses: [0, 0, 0],
};

/**
 * A phone's radio in the simulated air. `meddle(step)` runs just before and
 * just after each call takes effect, and cuts the link by throwing.
 */
function airRadio(air, meddle) {
  let linkId;
  const step =
    (name, act) =>
    async (...args) => {
      try {
        await meddle({ name, when: 'before', args });
        const result = await act(...args);
        return (await meddle({ name, when: 'after', args, result })) ?? result;
      } catch (error) {
        throw error instanceof AirFault ? new SyncFailure(error.code) : error;
      }
    };
  const granted = async () => {};
  const disconnect = async () => air.disconnect(linkId);
  return {
    checkPermission: granted,
    askPermission: granted,
    poweredOn: granted,
    find: step('find', wanted => {
      const found = air.advertisements().find(ad => wanted(ad.serviceData));
      if (!found) throw new SyncFailure('NotFound');
      return found.deviceId;
    }),
    connect: step('connect', deviceId => void (linkId = air.connect(deviceId))),
    read: step('read', uuid => air.read(linkId, uuid)),
    write: step('write', (uuid, value) => air.write(linkId, uuid, value)),
    disconnect,
    release: disconnect,
  };
}

export function cutLink() {
  throw new SyncFailure('OutOfRange');
}

/** Runs the app's own sync procedure, and gives all that it heard and how it ended. */
export async function syncOverAir(
  air,
  { bleId, tokens, meddle = () => {}, cancel = new AbortController(), ...job },
) {
  const steps = [];
  const answers = [];
  const log = [];
  const problem = await createRadioLink(() => airRadio(air, meddle), NO_PAUSES)
    .sync({
      ...job,
      bleId,
      onLogEntry: entry => void log.push(entry),
      collectTokens: async () => tokens,
      signal: cancel.signal,
      onStep: step => void steps.push(step),
      onAnswer: async answer => void answers.push(answer),
    })
    .then(
      () => null,
      error => {
        if (error instanceof SyncFailure) return error.problem;
        throw error;
      },
    );
  const outcomes = answers.map(answer => answer.report.outcome);
  return { problem, steps, answers, outcomes, log };
}
