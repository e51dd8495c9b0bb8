import { PROTOCOL_VERSION, REPORT_BYTES } from './meterFrames';

const uuid = (short: string) => `a762${short}-8da9-4ea7-ba43-61f599bf78a5`;

/** The meter's Bluetooth service; docs/meter-protocol.md has the layout. */
export const GATT = {
  service: uuid('0001'),
  identity: uuid('0002'),
  command: uuid('0003'),
  reportPages: [uuid('0004'), uuid('0005'), uuid('0006')],
  settings: uuid('0007'),
  receipt: uuid('0008'),
} as const;

/** What one write or read holds when no larger MTU is negotiated. */
export const MOST_VALUE_BYTES = 20;

const IDENTITY_BYTES = 10;
const REPORT_BYTES_IN_PAGE = REPORT_BYTES / GATT.reportPages.length;

export interface Identity {
  version: number;
  /** 18 digits. */
  pan: string;
}

export function encodeIdentity(pan: string): Uint8Array {
  const digitPairs = pan.match(/../g) ?? [];
  return Uint8Array.of(
    PROTOCOL_VERSION,
    ...digitPairs.map(pair => parseInt(pair, 16)),
  );
}

/** Reads any version's identity, so that a newer meter is told apart from a stranger. */
export function decodeIdentity(bytes: Uint8Array): Identity | null {
  if (bytes.length !== IDENTITY_BYTES) return null;
  const [version = 0, ...packed] = bytes;
  const pan = packed.map(byte => byte.toString(16).padStart(2, '0')).join('');
  return /^\d+$/.test(pan) ? { version, pan } : null;
}

export interface ReportPage {
  /** The seq of the command that this answers; 0 while there is no answer. */
  seq: number;
  part: Uint8Array;
}

export function encodeReportPage(
  seq: number,
  report: Uint8Array,
  index: number,
): Uint8Array {
  const start = index * REPORT_BYTES_IN_PAGE;
  return Uint8Array.of(
    seq,
    ...report.subarray(start, start + REPORT_BYTES_IN_PAGE),
  );
}

export function decodeReportPage(bytes: Uint8Array): ReportPage | null {
  if (bytes.length !== 1 + REPORT_BYTES_IN_PAGE) return null;
  return { seq: bytes[0] ?? 0, part: bytes.subarray(1) };
}

const BYTES_IN_PART = MOST_VALUE_BYTES - 1;

/** A long value as numbered parts. The last is short, if need be empty, which marks the end. */
export const partsOf = (value: Uint8Array): Uint8Array[] =>
  Array.from(
    { length: Math.floor(value.length / BYTES_IN_PART) + 1 },
    (_, index) =>
      Uint8Array.of(
        index,
        ...value.subarray(index * BYTES_IN_PART, (index + 1) * BYTES_IN_PART),
      ),
  );
