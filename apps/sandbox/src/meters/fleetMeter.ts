import { isDeepStrictEqual } from 'node:util';
import type { Outcome } from '@smart-gas-meter/domain/meterFrames';
import type { Price } from '@smart-gas-meter/domain/meterSettings';
import type { Litres, Money } from '@smart-gas-meter/domain/money';
import type { Clock } from '@smart-gas-meter/domain/time';
import type { Shelf } from '../store';
import type { MeterSwitches } from '../wire';
import type { MeterState } from './meterState';
import { SimulatedMeter, type Exchange } from './simulatedMeter';

/** Where a meter hangs, and what can reach it. An empty home has no name, and an unfitted meter no number. */
export interface Premises {
  consumerNumber: string;
  customerName: string;
  mobile: string;
  address?: string;
  online: boolean;
  inRange: boolean;
  /** The household burns gas by itself while the balance is above this; with null, only when told. */
  burnsDownTo: Money | null;
}

export interface StoredMeter {
  premises: Premises;
  state: MeterState;
}

export interface Surroundings {
  clock: Clock;
  shelf: Shelf<StoredMeter>;
  publish(serial: string, exchange: Exchange): void;
}

/** A simulated meter with storage and a network. Nothing leaves it before its state is stored. */
export class FleetMeter {
  readonly serial: string;
  readonly pan: string;
  /** The last report sent over the network since this process began. */
  lastSent: { counter: number; at: Date } | null = null;
  /** Entries of the log up to this counter are sent, or must be asked for. */
  #loggedUpTo: number;
  #premises: Premises;
  readonly #firmware: SimulatedMeter;
  readonly #around: Surroundings;

  constructor({ premises, state }: StoredMeter, around: Surroundings) {
    this.#premises = premises;
    this.#firmware = new SimulatedMeter(state);
    this.#around = around;
    this.#loggedUpTo = state.counter;
    this.serial = state.serial;
    this.pan = this.#firmware.pan;
  }

  get premises(): Readonly<Premises> {
    return this.#premises;
  }

  get isManaged(): boolean {
    return this.#firmware.isManaged;
  }

  /** What the meter's own display shows now. */
  get display(): MeterState & { valveOpen: boolean; price: Price } {
    this.#firmware.passTime(this.#now);
    const { state, valveOpen, price } = this.#firmware;
    return { ...state, valveOpen, price };
  }

  /** Runs a command that came by Bluetooth; the answer goes only to the caller. */
  async hear(message: Uint8Array): Promise<Exchange | null> {
    const exchange = this.#firmware.hear(message, this.#now);
    if (exchange) await this.save();
    return exchange;
  }

  async hearFromNetwork(message: Uint8Array) {
    if (!this.#premises.online) return;
    const exchange = this.#firmware.hear(message, this.#now);
    if (exchange) await this.#send(exchange);
  }

  /** Stores the state and, if the meter is online, sends a reading. */
  async report() {
    await (this.#premises.online
      ? this.#send(this.#firmware.reportUnasked(this.#now))
      : this.save());
  }

  async burn(litres: Litres): Promise<boolean> {
    const flowed = this.#firmware.burn(litres, this.#now);
    await this.report();
    return flowed;
  }

  async keyIn(token: string): Promise<Outcome> {
    const outcome = this.#firmware.keyIn(token, this.#now);
    await this.report();
    return outcome;
  }

  async set({ online, inRange, tamper, keyExpired }: MeterSwitches) {
    this.#firmware.passTime(this.#now);
    if (!this.#premises.online) this.#loggedUpTo = this.#firmware.state.counter;
    this.#premises = {
      ...this.#premises,
      online: online ?? this.#premises.online,
      inRange: inRange ?? this.#premises.inRange,
    };
    if (tamper !== undefined) this.#firmware.setTamper(tamper);
    if (keyExpired !== undefined) this.#firmware.setKeyExpired(keyExpired);
    await this.report();
  }

  async rehouse(changes: Partial<Premises>) {
    const before = this.#premises;
    this.#premises = { ...before, ...changes };
    if (!isDeepStrictEqual(before, this.#premises)) await this.save();
  }

  save(): Promise<void> {
    return this.#around.shelf.save(this.serial, {
      premises: this.#premises,
      state: this.#firmware.state,
    });
  }

  get #now() {
    return this.#around.clock.now();
  }

  async #send(exchange: Exchange) {
    const sent = { counter: this.#firmware.state.counter, at: this.#now };
    const midnights = this.#firmware.midnightsAfter(this.#loggedUpTo);
    this.#loggedUpTo = sent.counter;
    await this.save();
    for (const each of [...midnights, exchange])
      this.#around.publish(this.serial, each);
    this.lastSent = sent;
  }
}
