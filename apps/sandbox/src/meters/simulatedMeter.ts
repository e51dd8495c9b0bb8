import { randomBytes } from 'node:crypto';
import {
  decodeCommand,
  encodeCommand,
  nextSeq,
  type Outcome,
} from '@smart-gas-meter/domain/meterFrames';
import type { Litres } from '@smart-gas-meter/domain/money';
import { fixedChargeForDay, gasCost } from '@smart-gas-meter/domain/tariff';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import {
  decodeCreditToken,
  GAS_CURRENCY,
} from '@smart-gas-meter/sts/creditToken';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { signReport } from '@smart-gas-meter/sts/reportTag';
import { dateIn, dayAfter } from './calendar';
import { KEY_EXPIRY, type MeterState } from './meterState';

export interface Exchange {
  command: Uint8Array;
  report: Uint8Array;
}

interface Entry {
  outcome: Outcome;
  tid: number;
}

const BAD_ENTRIES_TO_LOCK = 3;
const LOCKOUT_SECONDS = { first: 10, longest: 1_280 };
const NO_ENTRY: Entry = { outcome: 'Read', tid: 0 };

/** A prepaid gas meter's firmware. It does no I/O, and knows the time only as it is told. */
export class SimulatedMeter {
  readonly pan: string;
  readonly #state: MeterState;

  constructor(state: MeterState) {
    this.pan = panOf(state.serial);
    this.#state = { ...state };
  }

  /** A copy, from which the same meter can be made again. */
  get state(): MeterState {
    return { ...this.#state };
  }

  /** Credit reopens a valve that closed for lack of it, but not one closed for tamper. */
  get valveOpen(): boolean {
    return this.#state.balance > 0 && !this.#state.tamper;
  }

  setTamper(tamper: boolean) {
    this.#state.tamper = tamper;
  }

  setKeyExpired(expired: boolean) {
    this.#state.keyExpiryNumber = KEY_EXPIRY[expired ? 'past' : 'never'];
  }

  /** Takes the fixed charge of each day that has begun since the last one charged. */
  passTime(now: Date) {
    const state = this.#state;
    const today = dateIn(state.tariff.timeZone, now);
    while (state.chargedThrough < today) {
      state.chargedThrough = dayAfter(state.chargedThrough);
      state.balance -= fixedChargeForDay(
        state.tariff.fixedMonthly,
        state.chargedThrough,
      );
    }
  }

  /** False if the valve is closed. A draw that has begun is finished, so it can overdraw. */
  burn(litres: Litres, now: Date): boolean {
    this.passTime(now);
    if (!this.valveOpen) return false;
    this.#state.litres += litres;
    this.#state.balance -= gasCost(litres, this.#state.tariff.rate);
    return true;
  }

  keyIn(token: string, now: Date): Outcome {
    this.passTime(now);
    return this.#enter(token, now).outcome;
  }

  /** The signed report for a command. A malformed one gets null and changes nothing. */
  answer(command: Uint8Array, now: Date): Uint8Array | null {
    const decoded = decodeCommand(command);
    if (!decoded) return null;
    this.passTime(now);
    const { token } = decoded;
    const entry = token === null ? NO_ENTRY : this.#enter(token, now);
    return this.#report(command, entry, now);
  }

  /** A reading that nobody asked for, under a command of the meter's own. */
  reportUnasked(now: Date): Exchange {
    this.passTime(now);
    const command = encodeCommand({
      seq: nextSeq(this.#state.counter),
      nonce: randomBytes(8),
      token: null,
    });
    return { command, report: this.#report(command, NO_ENTRY, now) };
  }

  #report(command: Uint8Array, entry: Entry, now: Date): Uint8Array {
    const { receiptKey, balance, litres, creditTotal, tamper } = this.#state;
    const signer = {
      pan: this.pan,
      receiptKey: Buffer.from(receiptKey, 'hex'),
    };
    return signReport(signer, command, {
      ...entry,
      counter: ++this.#state.counter,
      meterTime: Math.floor(now.getTime() / SECOND_MS),
      valveOpen: this.valveOpen,
      lowBattery: false,
      tamper,
      balance,
      litres,
      creditTotal,
    });
  }

  #enter(token: string, now: Date): Entry {
    const state = this.#state;
    if (now.getTime() < state.lockedUntil) {
      return { outcome: 'LockedOut', tid: 0 };
    }
    const credit = decodeCreditToken(
      Buffer.from(state.decoderKey, 'hex'),
      token,
    );
    if (!credit.ok || credit.subclass !== GAS_CURRENCY || credit.units < 0n) {
      this.#countBadEntry(now);
      const forged = !credit.ok && credit.problem === 'NotAuthentic';
      return { outcome: forged ? 'NotAuthentic' : 'Unsupported', tid: 0 };
    }
    const { tid } = credit;
    return { outcome: this.#credit(tid, Number(credit.units)), tid };
  }

  #credit(tid: number, amount: number): Outcome {
    const state = this.#state;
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
  #countBadEntry(now: Date) {
    const beyondLimit = ++this.#state.badEntries - BAD_ENTRIES_TO_LOCK;
    if (beyondLimit < 0) return;
    const seconds = Math.min(
      LOCKOUT_SECONDS.first * 2 ** beyondLimit,
      LOCKOUT_SECONDS.longest,
    );
    this.#state.lockedUntil = now.getTime() + seconds * SECOND_MS;
  }
}
