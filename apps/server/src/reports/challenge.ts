import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { Services } from '../services';

// Only a phone beside the meter can have it sign a nonce that we have just given
// out. Each is a keyed hash of the supply and the time, so none needs storing.

const NONCE_BYTES = 8;
const PERIOD_MS = 5 * MINUTE_MS;
/** At least 30 minutes: time to walk to a meter with no signal, and back. */
const PERIODS_VALID = 7;

export function challengeFor(
  { vault, clock }: Services,
  meterId: string,
  periodsAgo = 0,
): Buffer {
  const period = Math.floor(clock.now().getTime() / PERIOD_MS) - periodsAgo;
  return vault
    .fingerprint(`challenge ${meterId.toLowerCase()} ${period}`)
    .subarray(0, NONCE_BYTES);
}

export const validChallenges = (services: Services, meterId: string) =>
  Array.from({ length: PERIODS_VALID }, (_, periodsAgo) =>
    challengeFor(services, meterId, periodsAgo),
  );
