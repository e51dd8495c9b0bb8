import type { Outcome } from '@smart-gas-meter/domain/meterFrames';
import type { Litres, Money } from '@smart-gas-meter/domain/money';
import type { Clock } from '@smart-gas-meter/domain/time';
import type { Shelf } from '../store';
import type { MeterSwitches } from '../wire';
import type { MeterState } from './meterState';
import { SimulatedMeter, type Exchange } from './simulatedMeter';

/** Where a meter hangs: whose it is, and what can reach it. */
export interface Premises {
  consumerNumber: string;
  customerName: string;
  mobile: string;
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
  #premises: Premises;
  readonly #firmware: SimulatedMeter;
  readonly #around: Surroundings;

  constructor({ premises, state }: StoredMeter, around: Surroundings) {
    this.#premises = premises;
    this.#firmware = new SimulatedMeter(state);
    this.#around = around;
    this.serial = state.serial;
    this.pan = this.#firmware.pan;
  }

  get premises(): Readonly<Premises> {
    return this.#premises;
  }

  /** What the meter's own display shows now. */
  get display(): MeterState & { valveOpen: boolean } {
    this.#firmware.passTime(this.#now);
    return { ...this.#firmware.state, valveOpen: this.#firmware.valveOpen };
  }

  /** Runs a command that came by Bluetooth; the answer goes only to the caller. */
  async answer(command: Uint8Array): Promise<Uint8Array | null> {
    const report = this.#firmware.answer(command, this.#now);
    if (report) await this.save();
    return report;
  }

  async hearFromNetwork(command: Uint8Array) {
    if (!this.#premises.online) return;
    const report = this.#firmware.answer(command, this.#now);
    if (report) await this.#send({ command, report });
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
    this.#premises = {
      ...this.#premises,
      online: online ?? this.#premises.online,
      inRange: inRange ?? this.#premises.inRange,
    };
    if (tamper !== undefined) this.#firmware.setTamper(tamper);
    if (keyExpired !== undefined) this.#firmware.setKeyExpired(keyExpired);
    await this.report();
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
    await this.save();
    this.#around.publish(this.serial, exchange);
    this.lastSent = sent;
  }
}
