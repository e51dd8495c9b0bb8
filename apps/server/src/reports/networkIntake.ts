import { setImmediate, setTimeout } from 'node:timers/promises';
import {
  COMMAND_BYTES,
  decodeCommand,
  REPORT_BYTES,
} from '@smart-gas-meter/domain/meterFrames';
import { MOST_RECEIPT_BYTES } from '@smart-gas-meter/domain/meterSettings';
import { looksLikeSerial } from '../readings/serials';
import type { Services } from '../services';
import { countReports } from './counts';
import { takeReports, type MeterMessage } from './takeReports';

/** Transactions at once, so that the database works on one while we prepare another. */
const LANES = 3;
const MOST_IN_BATCH = 2_000;
const GATHER_MS = 50;
/** Long enough in all to ride out a restart of the database. */
const RETRY_WAITS_MS = [100, 1_000, 3_000, 10_000];

/** A meter keeps to one lane, so its reports stay in order and lanes never wait on each other. */
const laneOf = (serial: string) => Number(serial.slice(-5, -1)) % LANES;

const answersToken = ({ message }: MeterMessage) =>
  Boolean(decodeCommand(message.subarray(0, COMMAND_BYTES))?.token);

/**
 * Stores one batch at a time. A batch costs little more than one report, so
 * after each, routine reports gather for a moment. A customer's proof does not wait.
 */
class Lane {
  readonly #services: Services;
  readonly #stopping: AbortSignal;
  #waiting: MeterMessage[] = [];
  #onRoom: (() => void)[] = [];
  #isHurried = false;
  #endGathering?: () => void;
  draining: Promise<void> | undefined;

  constructor(services: Services, stopping: AbortSignal) {
    this.#services = services;
    this.#stopping = stopping;
  }

  /** Gives a promise if the lane is now full, which settles when it has room. */
  add(message: MeterMessage): Promise<void> | undefined {
    this.#waiting.push(message);
    this.draining ??= this.#drain();
    const isFull = this.#waiting.length >= MOST_IN_BATCH;
    if (isFull || answersToken(message)) {
      this.#isHurried = true;
      this.#endGathering?.();
    }
    if (!isFull) return undefined;
    return new Promise(resolve => this.#onRoom.push(resolve));
  }

  async #drain() {
    await setImmediate();
    while (this.#waiting.length > 0) {
      const batch = this.#waiting.splice(0, MOST_IN_BATCH);
      this.#isHurried = this.#waiting.length > 0;
      for (const makeRoom of this.#onRoom.splice(0)) makeRoom();
      await this.#store(batch);
      if (!this.#isHurried) await this.#gather();
    }
    this.draining = undefined;
  }

  #gather() {
    return new Promise<void>(resolve => {
      this.#endGathering = resolve;
      void setTimeout(GATHER_MS).then(resolve);
    });
  }

  /** A batch that cannot be stored is given up: registers are cumulative, and deliveries repeat. */
  async #store(batch: MeterMessage[]) {
    for (const wait of [...RETRY_WAITS_MS, null]) {
      try {
        await takeReports(this.#services, 'network', batch);
        return;
      } catch (err) {
        this.#services.log.error({ err }, 'Reports could not be stored');
      }
      if (wait === null || this.#stopping.aborted) break;
      await setTimeout(wait, null, { signal: this.#stopping }).catch(() => {});
    }
    countReports(this.#services, 'network', 'NotStored', batch.length);
  }
}

/** Listens to the meter network; gives the way to store what has been heard, and stop. */
export async function startNetworkIntake(
  services: Services,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const lanes = Array.from(
    { length: LANES },
    () => new Lane(services, stopping.signal),
  );
  await services.meterNetwork.listen((serial, message) => {
    const receiptBytes = message.length - COMMAND_BYTES - REPORT_BYTES;
    const isWellSized = receiptBytes >= 0 && receiptBytes <= MOST_RECEIPT_BYTES;
    if (isWellSized && looksLikeSerial(serial) && !stopping.signal.aborted)
      return lanes[laneOf(serial)]?.add({ serial, message });
    const result = stopping.signal.aborted ? 'NotStored' : 'Malformed';
    countReports(services, 'network', result);
    return undefined;
  });
  return async () => {
    stopping.abort();
    for (const lane of lanes) await lane.draining;
  };
}
