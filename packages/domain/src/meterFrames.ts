import type { Litres, Money } from './money';

/** The meter protocol's two messages; docs/meter-protocol.md has the layout. */
export const PROTOCOL_VERSION = 1;
export const COMMAND_BYTES = 19;
export const REPORT_BODY_BYTES = 35;
export const REPORT_BYTES = 51;
export const TOKEN_DIGITS = 20;

const Op = {
  ReadRegister: 1,
  EnterToken: 2,
  ReadLog: 3,
  TakeSettings: 4,
} as const;

export interface Command {
  /** 1 to 255. */
  seq: number;
  nonce: Uint8Array;
  /** 20 digits to enter, or null. A command that asks for nothing reads the register. */
  token: string | null;
  /** Asks for the log's first entry with a higher counter. */
  logAfter?: number;
  /** Asks the meter to take the settings message that comes with the command. */
  takeSettings?: boolean;
}

/** Settings and the log, which a meter need not know. */
export const isManagement = ({ logAfter, takeSettings }: Command) =>
  logAfter !== undefined || takeSettings === true;

/** Each outcome's status and detail bytes. */
const OUTCOME_BYTES = {
  Read: [255, 0],
  Applied: [3, 0],
  Used: [6, 1],
  Old: [6, 2],
  KeyExpired: [6, 3],
  NotAuthentic: [5, 4],
  Unsupported: [4, 5],
  Overflow: [7, 6],
  LockedOut: [7, 7],
} as const;

export type Outcome = keyof typeof OUTCOME_BYTES;
const OUTCOMES = Object.keys(OUTCOME_BYTES) as Outcome[];

/** The token's credit is on the meter. "Old" does not prove that. */
export const provesDelivery = (outcome: Outcome) =>
  outcome === 'Applied' || outcome === 'Used';

/** The meter may take the token later, so newer ones must not overtake it. */
export const asksToRetry = (outcome: Outcome) =>
  outcome === 'Overflow' || outcome === 'LockedOut';

export interface Report {
  outcome: Outcome;
  valveOpen: boolean;
  tamper: boolean;
  lowBattery: boolean;
  counter: number;
  /** The meter's clock, in Unix seconds. */
  meterTime: number;
  balance: Money;
  litres: Litres;
  creditTotal: Money;
  /** 0 if the command held no authentic token. */
  tid: number;
  /** The meter takes settings and keeps a log. */
  isManaged?: boolean;
  /** An entry of the log: the registers as they were at a midnight, or once settings were taken. */
  logged?: keyof typeof LOGGED_FLAGS;
}

const MANAGED_FLAG = 8;
const LOGGED_FLAGS = { Midnight: 16, Settings: 32 } as const;

export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const nextSeq = (seq: number) => (seq % 255) + 1;

function opOf({ token, logAfter, takeSettings }: Command) {
  if (token !== null) return Op.EnterToken;
  if (logAfter !== undefined) return Op.ReadLog;
  return takeSettings ? Op.TakeSettings : Op.ReadRegister;
}

export function encodeCommand(command: Command): Uint8Array {
  const { seq, nonce, token, logAfter } = command;
  const bytes = new Uint8Array(COMMAND_BYTES);
  const value = BigInt(token ?? logAfter ?? 0);
  bytes[0] = opOf(command);
  bytes[1] = seq;
  bytes.set(nonce.subarray(0, 8), 2);
  bytes[10] = Number(value >> 64n);
  viewOf(bytes).setBigUint64(11, BigInt.asUintN(64, value));
  return bytes;
}

/** Null for a wrong length, op or seq. A token may be out of range: that is the meter's to refuse. */
export function decodeCommand(bytes: Uint8Array): Command | null {
  if (bytes.length !== COMMAND_BYTES) return null;
  const view = viewOf(bytes);
  const op = view.getUint8(0);
  const seq = view.getUint8(1);
  if (seq === 0) return null;
  const nonce = bytes.subarray(2, 10);
  if (op === Op.ReadRegister) return { seq, nonce, token: null };
  if (op === Op.ReadLog)
    return { seq, nonce, token: null, logAfter: view.getUint32(15) };
  if (op === Op.TakeSettings)
    return { seq, nonce, token: null, takeSettings: true };
  if (op !== Op.EnterToken) return null;
  const value = (BigInt(view.getUint8(10)) << 64n) | view.getBigUint64(11);
  return { seq, nonce, token: value.toString().padStart(TOKEN_DIGITS, '0') };
}

/** The part of a report that its tag covers. */
export function encodeReportBody(report: Report): Uint8Array {
  const bytes = new Uint8Array(REPORT_BODY_BYTES);
  const view = viewOf(bytes);
  const flags =
    (report.valveOpen ? 1 : 0) |
    (report.tamper ? 2 : 0) |
    (report.lowBattery ? 4 : 0) |
    (report.isManaged ? MANAGED_FLAG : 0) |
    (report.logged ? LOGGED_FLAGS[report.logged] : 0);
  bytes.set([PROTOCOL_VERSION, ...OUTCOME_BYTES[report.outcome], flags]);
  view.setUint32(4, report.counter);
  view.setUint32(8, report.meterTime);
  view.setBigInt64(12, BigInt(report.balance));
  view.setUint32(20, report.litres);
  view.setBigUint64(24, BigInt(report.creditTotal));
  view.setUint8(32, report.tid >> 16);
  view.setUint16(33, report.tid & 0xffff);
  return bytes;
}

/** Reads a whole report's fields, or null if malformed. It does not check the tag. */
export function decodeReport(bytes: Uint8Array): Report | null {
  if (bytes.length !== REPORT_BYTES || bytes[0] !== PROTOCOL_VERSION)
    return null;
  const view = viewOf(bytes);
  const outcome = OUTCOMES.find(
    name =>
      OUTCOME_BYTES[name][0] === bytes[1] &&
      OUTCOME_BYTES[name][1] === bytes[2],
  );
  const balance = Number(view.getBigInt64(12));
  const creditTotal = Number(view.getBigUint64(24));
  if (
    !outcome ||
    !Number.isSafeInteger(balance) ||
    !Number.isSafeInteger(creditTotal)
  ) {
    return null;
  }
  const flags = view.getUint8(3);
  const report: Report = {
    outcome,
    valveOpen: (flags & 1) !== 0,
    tamper: (flags & 2) !== 0,
    lowBattery: (flags & 4) !== 0,
    counter: view.getUint32(4),
    meterTime: view.getUint32(8),
    balance,
    litres: view.getUint32(20),
    creditTotal,
    tid: (view.getUint8(32) << 16) | view.getUint16(33),
  };
  if (flags & MANAGED_FLAG) report.isManaged = true;
  if (flags & LOGGED_FLAGS.Midnight) report.logged = 'Midnight';
  if (flags & LOGGED_FLAGS.Settings) report.logged = 'Settings';
  return report;
}
