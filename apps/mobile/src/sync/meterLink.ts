import type { Report } from '@smart-gas-meter/domain/meterFrames';

export const SYNC_PROBLEMS = [
  'BluetoothDenied',
  'LocationDenied',
  'RadioOff',
  'LocationOff',
  'NoBluetooth',
  'RadioNotReady',
  'ScanThrottled',
  'NotFound',
  'OutOfRange',
  'Busy',
  'NoAnswer',
  'UnsupportedMeter',
  'LockedOut',
  'Overflow',
  'Cancelled',
  'Interrupted',
] as const;
export type SyncProblem = (typeof SYNC_PROBLEMS)[number];

export const isDenial = (problem: SyncProblem | null) =>
  problem === 'BluetoothDenied' || problem === 'LocationDenied';

export class SyncFailure extends Error {
  constructor(
    readonly problem: SyncProblem,
    /** The phone's time before which another try is pointless. */
    readonly retryAt: number | null = null,
  ) {
    super(problem);
  }
}

export interface TokenToSend {
  token: string;
  tid: number;
}

export type SyncStep =
  | { name: 'Preparing' | 'Finding' | 'Connecting' | 'Reading' }
  | { name: 'Sending'; position: number; count: number };

/** One command and the meter's answer. Only the server can check the answer's signature. */
export interface MeterAnswer {
  /** Null for a reading of the register. */
  token: string | null;
  /** The link broke over an earlier try, so "Used" is this sync's own doing. */
  resent: boolean;
  report: Report;
  commandBytes: Uint8Array;
  reportBytes: Uint8Array;
}

export interface SyncJob {
  bleId: string;
  tokens: TokenToSend[];
  signal: AbortSignal;
  onStep(step: SyncStep): void;
  /** The next command waits for this, so that an answer is saved before another is asked for. */
  onAnswer(answer: MeterAnswer): Promise<void>;
}

export interface MeterLink {
  /** Rejects with a SyncFailure if permission was refused before. It raises no prompt. */
  checkPermission(): Promise<void>;
  /** Enters the tokens, oldest first, then reads the register; or rejects with a SyncFailure. */
  sync(job: SyncJob): Promise<void>;
}
