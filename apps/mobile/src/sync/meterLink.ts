import type { Report } from '@smart-gas-meter/domain/meterFrames';

export interface TokenToSend {
  token: string;
  tid: number;
}

export type SyncStep =
  | { name: 'Preparing' | 'Finding' | 'Connecting' | 'Reading' }
  | { name: 'Sending'; position: number; count: number };

/** One command and the meter's answer. Only the server can check the answer's signature. */
export interface MeterAnswer {
  /** Null unless a token was entered. */
  token: string | null;
  report: Report;
  /** The meter had these settings already, so the registers are those of when it took them. */
  isOld?: boolean;
  /** With the receipt after it, if the report is of settings. */
  commandBytes: Uint8Array;
  reportBytes: Uint8Array;
}

export interface SyncJob {
  bleId: string;
  /** For the first reading. The server's, if it could be asked. */
  nonce?: Uint8Array;
  /** The signed settings message, if the meter may lack it. */
  settings?: Uint8Array;
  /** The log is read from this counter on. */
  logAfter?: number;
  /** Called after that reading, for which the server gives out the meter's waiting tokens. */
  collectTokens(): Promise<TokenToSend[]>;
  signal: AbortSignal;
  onStep(step: SyncStep): void;
  /** The next command waits for this, so that an answer is saved before another is asked for. */
  onAnswer(answer: MeterAnswer): Promise<void>;
  /** The meter has its settings and credit; only the log is left. */
  onUpdated?(): void;
  /** Oldest first, and for the server alone. */
  onLogEntry?(answer: MeterAnswer): void;
}

export interface MeterLink {
  /** Rejects with a SyncFailure if permission was refused before. It raises no prompt. */
  checkPermission(): Promise<void>;
  /** Reads the register, sends settings, enters the tokens and reads the log; or rejects with a SyncFailure. */
  sync(job: SyncJob): Promise<void>;
}
