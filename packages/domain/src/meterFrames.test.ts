import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  COMMAND_BYTES,
  decodeCommand,
  decodeReport,
  encodeCommand,
  encodeReportBody,
  nextSeq,
  REPORT_BYTES,
} from './meterFrames';

const seed = { seed: 1, numRuns: 1_000 };
const bytesOf = length =>
  fc.uint8Array({ minLength: length, maxLength: length });
const uint32 = fc.nat(2 ** 32 - 1);

const commands = fc.record({
  seq: fc.integer({ min: 1, max: 255 }),
  nonce: bytesOf(8),
  token: fc.option(fc.stringMatching(/^\d{20}$/)),
});

const reports = fc.record({
  outcome: fc.constantFrom(
    ...'Read Applied Used Old KeyExpired NotAuthentic Unsupported Overflow LockedOut'.split(
      ' ',
    ),
  ),
  valveOpen: fc.boolean(),
  tamper: fc.boolean(),
  lowBattery: fc.boolean(),
  counter: uint32,
  meterTime: uint32,
  balance: fc.maxSafeInteger(),
  litres: uint32,
  creditTotal: fc.maxSafeNat(),
  tid: fc.nat(0xffffff),
});

function withBlankTag(report) {
  const bytes = new Uint8Array(REPORT_BYTES);
  bytes.set(encodeReportBody(report));
  return bytes;
}

test('T3: any command fits one 20-byte write and arrives whole, leading zeros too', () => {
  const smallest = { seq: 1, nonce: new Uint8Array(8), token: '0'.repeat(20) };
  fc.assert(
    fc.property(commands, command => {
      const bytes = encodeCommand(command);
      expect(bytes.length).toBeLessThanOrEqual(20);
      expect(decodeCommand(bytes)).toEqual(command);
    }),
    { ...seed, examples: [[smallest]] },
  );
});

test('any report comes back whole, also from the middle of a larger buffer', () => {
  fc.assert(
    fc.property(reports, report => {
      const message = Uint8Array.of(9, 9, 9, ...withBlankTag(report));
      expect(decodeReport(message.subarray(3))).toEqual(report);
    }),
    seed,
  );
});

test('seq runs from 1 to 255 and round again', () => {
  expect([0, 1, 254, 255].map(nextSeq)).toEqual([1, 2, 255, 1]);
});

test('random bytes are a command only with the right length, op and seq', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.uint8Array({ maxLength: 60, size: 'max' }),
        bytesOf(COMMAND_BYTES),
      ),
      bytes => {
        const wellFormed =
          bytes.length === COMMAND_BYTES &&
          [1, 2, 3, 4].includes(bytes[0]) &&
          bytes[1] > 0;
        expect(decodeCommand(bytes) !== null).toBe(wellFormed);
      },
    ),
    seed,
  );
});

test('a damaged report is refused, or read as exactly what its bytes say', () => {
  fc.assert(
    fc.property(reports, fc.nat(34), fc.nat(255), (report, place, byte) => {
      const bytes = withBlankTag(report);
      // The flags' spare bits are ignored, so that a later meter may use them.
      bytes[place] = place === 3 ? byte & 7 : byte;
      const read = decodeReport(bytes);
      if (read) expect(withBlankTag(read)).toEqual(bytes);
      expect(decodeReport(bytes.subarray(0, place))).toBeNull();
    }),
    seed,
  );
});
