import { randomUUID } from 'node:crypto';
import {
  encodeIdentity,
  encodeReportPage,
  GATT,
  MOST_VALUE_BYTES,
  partsOf,
} from '@smart-gas-meter/domain/gattProfile';
import {
  COMMAND_BYTES,
  decodeCommand,
  isManagement,
  REPORT_BYTES,
} from '@smart-gas-meter/domain/meterFrames';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Exchange } from '../meters/simulatedMeter';

export interface RadioMeter {
  readonly pan: string;
  readonly isManaged: boolean;
  /** The signed answer, once the meter has saved its state. */
  hear(message: Uint8Array): Exchange | null | Promise<Exchange | null>;
}

/** A phone that has said nothing for this long loses the meter to the next one. */
const IDLE_LINK_MS = 3 * SECOND_MS;

const NO_ANSWER = { seq: 0, report: new Uint8Array(REPORT_BYTES) };

interface Link {
  pan: string;
  lastUsedAt: number;
  answer: { seq: number; report: Uint8Array };
  /** The parts of a settings message that have been written, and of a receipt that are yet to be read. */
  settings: Uint8Array[];
  receipt: Uint8Array[];
}

export class AirFault extends Error {
  constructor(
    readonly code: 'OutOfRange' | 'Busy' | 'UnsupportedMeter',
    message: string,
  ) {
    super(message);
  }
}

/** The Bluetooth side of the simulated meters: what a phone beside them would meet. */
export class Airwaves {
  private readonly links = new Map<string, Link>();

  constructor(private readonly metersInRange: () => Iterable<RadioMeter>) {}

  advertisements() {
    return Array.from(this.metersInRange(), ({ pan }) => ({
      deviceId: pan,
      serviceData: encodeIdentity(pan),
    }));
  }

  /** A meter serves one phone at a time. */
  connect(deviceId: string): string {
    const { pan } = this.reach(deviceId);
    for (const [linkId, link] of this.links) {
      if (link.pan !== pan) continue;
      if (Date.now() - link.lastUsedAt < IDLE_LINK_MS) {
        throw new AirFault('Busy', 'Another phone is connected to the meter.');
      }
      this.disconnect(linkId);
    }
    const linkId = randomUUID();
    this.links.set(linkId, {
      pan,
      lastUsedAt: Date.now(),
      answer: NO_ANSWER,
      settings: [],
      receipt: [],
    });
    return linkId;
  }

  read(linkId: string, characteristic: string): Uint8Array {
    const { link, meter } = this.use(linkId);
    if (characteristic === GATT.identity) return encodeIdentity(link.pan);
    if (characteristic === GATT.receipt && meter.isManaged)
      return link.receipt.shift() ?? new Uint8Array();
    const page = GATT.reportPages.indexOf(characteristic);
    if (page < 0) {
      throw new AirFault('UnsupportedMeter', 'That value cannot be read.');
    }
    return encodeReportPage(link.answer.seq, link.answer.report, page);
  }

  async write(linkId: string, characteristic: string, value: Uint8Array) {
    const { link, meter } = this.use(linkId);
    const bytes = value.subarray(0, MOST_VALUE_BYTES);
    if (characteristic === GATT.settings && meter.isManaged) {
      link.settings = [...link.settings.slice(0, bytes[0]), bytes.subarray(1)];
      return;
    }
    const command = characteristic === GATT.command && decodeCommand(bytes);
    if (!command || (isManagement(command) && !meter.isManaged)) {
      throw new AirFault('UnsupportedMeter', 'That is not a command.');
    }
    link.answer = NO_ANSWER;
    const settings = command.takeSettings ? link.settings : [];
    const exchange = await meter.hear(Buffer.concat([bytes, ...settings]));
    if (!exchange) return;
    link.answer = { seq: command.seq, report: exchange.report };
    link.receipt = partsOf(exchange.command.subarray(COMMAND_BYTES));
  }

  disconnect(linkId: string) {
    this.links.delete(linkId);
  }

  private reach(pan: string): RadioMeter {
    for (const meter of this.metersInRange()) {
      if (meter.pan === pan) return meter;
    }
    throw new AirFault('OutOfRange', 'The meter is out of range.');
  }

  private use(linkId: string) {
    const link = this.links.get(linkId);
    if (!link) throw new AirFault('OutOfRange', 'The link has ended.');
    link.lastUsedAt = Date.now();
    return { link, meter: this.reach(link.pan) };
  }
}
