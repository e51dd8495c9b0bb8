import {
  decodeIdentity,
  decodeReportPage,
  GATT,
  MOST_VALUE_BYTES,
  partsOf,
} from '@smart-gas-meter/domain/gattProfile';
import {
  decodeReport,
  encodeCommand,
  nextSeq,
  PROTOCOL_VERSION,
  provesDelivery,
  type Report,
} from '@smart-gas-meter/domain/meterFrames';
import { MOST_RECEIPT_BYTES } from '@smart-gas-meter/domain/meterSettings';
import { SyncFailure, type SyncProblem } from '../device/syncFailure';
import type { Radio } from '../types/radio';
import type { MeterAnswer, SyncJob, SyncStep, TokenToSend } from './meterLink';
import { type TimeLimits, Waiter } from './waiting';

const NONCE_BYTES = 8;

/** A phone reports a write that the meter refused as one more broken link. */
const REFUSALS: SyncProblem[] = ['UnsupportedMeter', 'NoAnswer', 'OutOfRange'];

/** A nonce only has to differ from the last, so it needs no secure source. */
const randomByte = () => Math.floor(Math.random() * 256);

/** At most one of these; with none, a reading of the register. */
interface Request {
  token?: TokenToSend;
  settings?: Uint8Array;
  logAfter?: number;
}

function answers({ outcome, tid }: Report, { token, settings }: Request) {
  if (!token) return outcome === 'Read' || settings !== undefined;
  return outcome !== 'Read' && (!provesDelivery(outcome) || tid === token.tid);
}

/** One stay beside one meter, over however many connections it takes. */
export class MeterVisit {
  private readonly wait: Waiter;
  private seq = randomByte();
  private deviceId = '';
  private connected = false;
  private servicesForgotten = false;

  constructor(
    private readonly radio: Radio,
    private readonly job: SyncJob,
    private readonly timeLimits: TimeLimits,
  ) {
    this.wait = new Waiter(job.signal);
  }

  async find() {
    const { radio, job, timeLimits, wait } = this;
    job.onStep({ name: 'Preparing' });
    await wait.within(timeLimits.prompt, 'RadioNotReady', radio.askPermission);
    await wait.within(timeLimits.prompt, 'RadioNotReady', radio.poweredOn);
    job.onStep({ name: 'Finding' });
    this.deviceId = await wait.within(timeLimits.scan, 'NotFound', () =>
      radio.find(heard => decodeIdentity(heard)?.pan === job.bleId),
    );
  }

  /**
   * A broken link leaves the outcome unknown, so the same token is sent again.
   * That is safe: the meter remembers a token and answers "Used".
   */
  async ask(request: Request, step: SyncStep): Promise<MeterAnswer> {
    const pauses = [...this.timeLimits.retryPauses];
    for (;;) {
      try {
        if (!this.connected) await this.connect();
        this.job.onStep(step);
        return await this.askOnce(request);
      } catch (error) {
        const pause = pauses.shift();
        if (pause === undefined || !this.mayMend(error)) throw error;
        this.connected = false;
        this.job.onStep({ name: 'Connecting' });
        await this.call(this.radio.disconnect);
        await this.wait.pause(pause);
        // Android reports Bluetooth being switched off as one more broken link.
        await this.call(this.radio.poweredOn);
      }
    }
  }

  /** The same, but null if the meter is within reach and fails only at this. */
  offer(request: Request, step: SyncStep): Promise<MeterAnswer | null> {
    return this.ask(request, step).catch((error: unknown) => {
      const problem = error instanceof SyncFailure && error.problem;
      if (this.connected && REFUSALS.some(one => one === problem)) return null;
      throw error;
    });
  }

  private mayMend(error: unknown) {
    if (!(error instanceof SyncFailure)) return false;
    if (error.problem === 'UnsupportedMeter' && !this.servicesForgotten) {
      // Android may be showing the services that it cached before a firmware update.
      this.servicesForgotten = true;
      return true;
    }
    return error.problem === 'OutOfRange' || error.problem === 'Busy';
  }

  private async connect() {
    const { radio, job, timeLimits, wait } = this;
    job.onStep({ name: 'Connecting' });
    await wait.within(timeLimits.connect, 'OutOfRange', () =>
      radio.connect(this.deviceId, { forgetServices: this.servicesForgotten }),
    );
    const identity = decodeIdentity(await this.read(GATT.identity));
    if (identity?.version !== PROTOCOL_VERSION) {
      throw new SyncFailure('UnsupportedMeter');
    }
    if (identity.pan !== job.bleId) throw new SyncFailure('NotFound');
    this.connected = true;
  }

  async askOnce(request: Request): Promise<MeterAnswer> {
    const { settings, logAfter } = request;
    const token = request.token?.token ?? null;
    this.seq = nextSeq(this.seq);
    const command = encodeCommand({
      seq: this.seq,
      nonce:
        (!token && this.job.nonce) ||
        Uint8Array.from({ length: NONCE_BYTES }, randomByte),
      token,
      logAfter,
      takeSettings: settings !== undefined,
    });
    for (const part of settings ? partsOf(settings) : [])
      await this.call(() => this.radio.write(GATT.settings, part));
    await this.call(() => this.radio.write(GATT.command, command));

    const bytes: number[] = [];
    for (const page of GATT.reportPages) {
      bytes.push(...(await this.awaitPage(page)));
    }
    const reportBytes = Uint8Array.from(bytes);
    const report = decodeReport(reportBytes);
    if (!report || !answers(report, request)) {
      throw new SyncFailure('UnsupportedMeter');
    }
    const receipt =
      report.logged === 'Settings' ? await this.readReceipt() : [];
    const commandBytes = Uint8Array.of(...command, ...receipt);
    return { token, report, commandBytes, reportBytes };
  }

  private async readReceipt() {
    const bytes: number[] = [];
    for (let index = 0; bytes.length <= MOST_RECEIPT_BYTES; index++) {
      const part = await this.read(GATT.receipt);
      if (part[0] !== index) break;
      bytes.push(...part.subarray(1));
      if (part.length < MOST_VALUE_BYTES) return bytes;
    }
    throw new SyncFailure('UnsupportedMeter');
  }

  private async awaitPage(characteristic: string) {
    for (let poll = 0; poll < this.timeLimits.polls; poll++) {
      const page = decodeReportPage(await this.read(characteristic));
      if (!page) throw new SyncFailure('UnsupportedMeter');
      if (page.seq === this.seq) return page.part;
      await this.wait.pause(this.timeLimits.pollEvery);
    }
    throw new SyncFailure('NoAnswer');
  }

  private read(characteristic: string) {
    return this.call(() => this.radio.read(characteristic));
  }

  private call<Value>(call: () => Promise<Value>) {
    return this.wait.within(this.timeLimits.call, 'OutOfRange', call);
  }
}
