import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  COMMAND_BYTES,
  decodeCommand,
  encodeCommand,
  isManagement,
  nextSeq,
  type Outcome,
  type Report,
} from '@smart-gas-meter/domain/meterFrames';
import {
  encodeReceipt,
  mergeSettings,
  priceOn,
  type MeterSettings,
  type Price,
} from '@smart-gas-meter/domain/meterSettings';
import type { Litres } from '@smart-gas-meter/domain/money';
import { fixedChargeForDay, gasCost } from '@smart-gas-meter/domain/tariff';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { signReport } from '@smart-gas-meter/sts/reportTag';
import { openSettings } from '@smart-gas-meter/sts/settingsTag';
import { dateIn, dayAfter, startOfDay } from './calendar';
import { KEY_EXPIRY, type LogEntry, type MeterState } from './meterState';
import { enterToken, type Entry } from './tokenEntry';

export interface Exchange {
  /** With the receipt after it, if the report is of settings. */
  command: Uint8Array;
  report: Uint8Array;
}

const LOG_ENTRIES_KEPT = 180;
const NO_ENTRY: Entry = { outcome: 'Read', tid: 0 };
const FORGED: Entry = { outcome: 'NotAuthentic', tid: 0 };

const netAdjustment = (held?: MeterSettings) =>
  held ? held.given - held.taken : 0;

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

  get isManaged(): boolean {
    return !this.#state.tokensOnly;
  }

  /** Credit reopens a valve that closed for lack of it, but not one closed for tamper. */
  get valveOpen(): boolean {
    return this.#state.balance > 0 && !this.#state.tamper;
  }

  /** What it charges on the day that it has reached. */
  get price(): Price {
    const { settings, tariff, chargedThrough } = this.#state;
    return settings
      ? priceOn(settings.prices, chargedThrough, tariff)
      : { rate: tariff.rate, fixedMonthly: tariff.fixedMonthly };
  }

  setTamper(tamper: boolean) {
    this.#state.tamper = tamper;
  }

  setKeyExpired(expired: boolean) {
    this.#state.keyExpiryNumber = KEY_EXPIRY[expired ? 'past' : 'never'];
  }

  /** At each midnight since the last: takes the new day's fixed charge, and logs the registers. */
  passTime(now: Date) {
    const state = this.#state;
    const { timeZone } = state.tariff;
    const today = dateIn(timeZone, now);
    while (state.chargedThrough < today) {
      const day = dayAfter(state.chargedThrough);
      state.chargedThrough = day;
      state.balance -= fixedChargeForDay(this.price.fixedMonthly, day);
      if (!this.isManaged) continue;
      const report = this.#read(NO_ENTRY, startOfDay(timeZone, day));
      this.#log({ report: { ...report, logged: 'Midnight' } });
    }
  }

  /** False if the valve is closed. A draw that has begun is finished, so it can overdraw. */
  burn(litres: Litres, now: Date): boolean {
    this.passTime(now);
    if (!this.valveOpen) return false;
    this.#state.litres += litres;
    this.#state.balance -= gasCost(litres, this.price.rate);
    return true;
  }

  keyIn(token: string, now: Date): Outcome {
    this.passTime(now);
    return enterToken(this.#state, token, now).outcome;
  }

  /** Answers a command, which a settings message may follow. A malformed one gets null and changes nothing. */
  hear(message: Uint8Array, now: Date): Exchange | null {
    const bytes = message.subarray(0, COMMAND_BYTES);
    const rest = message.subarray(COMMAND_BYTES);
    const command = decodeCommand(bytes);
    if (!command || (isManagement(command) && !this.isManaged)) return null;
    if (rest.length > 0 && !command.takeSettings) return null;
    this.passTime(now);
    const { token, logAfter, takeSettings } = command;
    if (takeSettings) return this.#sign(bytes, this.#take(rest, now));
    const [logged] = this.#loggedAfter(logAfter ?? Infinity);
    if (logged) return this.#sign(bytes, logged);
    const entry =
      token === null ? NO_ENTRY : enterToken(this.#state, token, now);
    return this.#sign(bytes, { report: this.#read(entry, now) });
  }

  /** The signed report alone. */
  answer(command: Uint8Array, now: Date): Uint8Array | null {
    return this.hear(command, now)?.report ?? null;
  }

  /** A reading that nobody asked for. */
  reportUnasked(now: Date): Exchange {
    this.passTime(now);
    return this.#unasked({ report: this.#read(NO_ENTRY, now) });
  }

  /** The midnights logged since that counter, as a meter with a network sends them unasked. */
  midnightsAfter(counter: number): Exchange[] {
    return this.#loggedAfter(counter).flatMap(entry =>
      entry.receipt ? [] : this.#unasked(entry),
    );
  }

  get #signer() {
    const receiptKey = Buffer.from(this.#state.receiptKey, 'hex');
    return { pan: this.pan, receiptKey };
  }

  #take(message: Uint8Array, now: Date): LogEntry {
    const state = this.#state;
    const sent = openSettings(this.#signer, message);
    if (!sent) return { report: this.#read(FORGED, now) };
    const held = mergeSettings(state.settings ?? sent, sent);
    const lastChange = state.log?.findLast(entry => entry.receipt);
    if (lastChange && isDeepStrictEqual(held, state.settings))
      return lastChange;
    const before = this.price;
    state.balance += netAdjustment(held) - netAdjustment(state.settings);
    state.tariff = { ...state.tariff, ...before };
    state.settings = held;
    return this.#log({
      report: { ...this.#read(NO_ENTRY, now), logged: 'Settings' },
      receipt: { ...held, before },
    });
  }

  #log(entry: LogEntry): LogEntry {
    const { log = [] } = this.#state;
    this.#state.log = [...log, entry].slice(-LOG_ENTRIES_KEPT);
    return entry;
  }

  #loggedAfter(counter: number): LogEntry[] {
    const { log = [] } = this.#state;
    return log.filter(({ report }) => report.counter > counter);
  }

  /** The registers, under the next counter. */
  #read(entry: Entry, now: Date): Report {
    const { balance, litres, creditTotal, tamper } = this.#state;
    return {
      ...entry,
      counter: ++this.#state.counter,
      meterTime: Math.floor(now.getTime() / SECOND_MS),
      valveOpen: this.valveOpen,
      lowBattery: false,
      isManaged: this.isManaged,
      tamper,
      balance,
      litres,
      creditTotal,
    };
  }

  #unasked(entry: LogEntry): Exchange {
    const seq = nextSeq(entry.report.counter);
    const command = encodeCommand({ seq, nonce: randomBytes(8), token: null });
    return this.#sign(command, entry);
  }

  #sign(asked: Uint8Array, { report, receipt }: LogEntry): Exchange {
    const command = receipt
      ? Buffer.concat([asked, encodeReceipt(receipt)])
      : asked;
    return { command, report: signReport(this.#signer, command, report) };
  }
}
