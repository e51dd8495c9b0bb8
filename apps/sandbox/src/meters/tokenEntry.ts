import type { Outcome } from '@smart-gas-meter/domain/meterFrames';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import {
  decodeCreditToken,
  GAS_CURRENCY,
} from '@smart-gas-meter/sts/creditToken';
import type { MeterState } from './meterState';

export interface Entry {
  outcome: Outcome;
  tid: number;
}

const BAD_ENTRIES_TO_LOCK = 3;
const LOCKOUT_SECONDS = { first: 10, longest: 1_280 };

function credit(state: MeterState, tid: number, amount: number): Outcome {
  const [oldest = 0, ...newer] = state.usedTids;
  if (tid >> 16 > state.keyExpiryNumber) return 'KeyExpired';
  if (state.usedTids.includes(tid)) return 'Used';
  if (tid < oldest) return 'Old';
  if (state.balance + amount > state.mostBalance) return 'Overflow';
  state.usedTids = [...newer, tid].sort((a, b) => a - b);
  state.balance += amount;
  state.creditTotal += amount;
  state.badEntries = 0;
  return 'Applied';
}

/** Only 16 check bits guard a token, so guessing must be slow. */
function countBadEntry(state: MeterState, now: Date) {
  const beyondLimit = ++state.badEntries - BAD_ENTRIES_TO_LOCK;
  if (beyondLimit < 0) return;
  const seconds = Math.min(
    LOCKOUT_SECONDS.first * 2 ** beyondLimit,
    LOCKOUT_SECONDS.longest,
  );
  state.lockedUntil = now.getTime() + seconds * SECOND_MS;
}

/** The checks that keypad, Bluetooth and network share. */
export function enterToken(state: MeterState, token: string, now: Date): Entry {
  if (now.getTime() < state.lockedUntil) {
    return { outcome: 'LockedOut', tid: 0 };
  }
  const read = decodeCreditToken(Buffer.from(state.decoderKey, 'hex'), token);
  if (!read.ok || read.subclass !== GAS_CURRENCY || read.units < 0n) {
    countBadEntry(state, now);
    const forged = !read.ok && read.problem === 'NotAuthentic';
    return { outcome: forged ? 'NotAuthentic' : 'Unsupported', tid: 0 };
  }
  const { tid } = read;
  return { outcome: credit(state, tid, Number(read.units)), tid };
}
