import { setImmediate, setTimeout } from 'node:timers/promises';
import {
  COMMAND_BYTES,
  REPORT_BYTES,
} from '@smart-gas-meter/domain/meterFrames';
import { MOST_RECEIPT_BYTES } from '@smart-gas-meter/domain/meterSettings';
import { laneOf, LANES, looksLikeSerial } from '../readings/lanes';
import type { Services } from '../services';
import { countReports } from './counts';
import { takeReports, type MeterMessage } from './takeReports';

const MOST_IN_BATCH = 2_000;
/** Long enough in all to ride out a restart of the database. */
const RETRY_WAITS_MS = [100, 1_000, 3_000, 10_000];

/** Stores whatever has gathered, one batch at a time: a lone report at once, a flood in bulk. */
class Lane {
  readonly #services: Services;
  readonly #stopping: AbortSignal;
  #waiting: MeterMessage[] = [];
  #onRoom: (() => void)[] = [];
  draining: Promise<void> | undefined;

  constructor(services: Services, stopping: AbortSignal) {
    this.#services = services;
    this.#stopping = stopping;
  }

  /** Gives a promise if the lane is now full, which settles when it has room. */
  add(message: MeterMessage): Promise<void> | undefined {
    this.#waiting.push(message);
    this.draining ??= this.#drain();
    if (this.#waiting.length < MOST_IN_BATCH) return undefined;
    return new Promise(resolve => this.#onRoom.push(resolve));
  }

  async #drain() {
    await setImmediate();
    while (this.#waiting.length > 0) {
      const batch = this.#waiting.splice(0, MOST_IN_BATCH);
      for (const makeRoom of this.#onRoom.splice(0)) makeRoom();
      await this.#store(batch);
    }
    this.draining = undefined;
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
