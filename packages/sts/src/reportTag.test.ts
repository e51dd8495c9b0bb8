import { encodeCommand } from '@smart-gas-meter/domain/meterFrames';
import { expect, test } from 'vitest';
import { isSignedBy, signReport } from './reportTag';

const signer = { pan: '600727000000000009', receiptKey: Buffer.alloc(32, 1) };
const command = encodeCommand({
  seq: 1,
  nonce: Buffer.alloc(8, 2),
  token: '1'.repeat(20),
});
const report = signReport(signer, command, {
  outcome: 'Applied',
  valveOpen: true,
  counter: 41,
  meterTime: 1_799_229_901,
  balance: 49_752_624,
  litres: 123_456,
  creditTotal: 250_045_248,
  tid: 6_844_924,
});

const withEachBitFlipped = bytes =>
  Array.from({ length: bytes.length * 8 }, (_, bit) =>
    bytes.map((byte, place) =>
      place === bit >> 3 ? byte ^ (1 << (bit & 7)) : byte,
    ),
  );

test('T7: the tag covers every bit of the command and the report', () => {
  expect(isSignedBy(signer, command, report)).toBe(true);
  expect(
    withEachBitFlipped(command).some(altered =>
      isSignedBy(signer, altered, report),
    ),
  ).toBe(false);
  expect(
    withEachBitFlipped(report).some(altered =>
      isSignedBy(signer, command, altered),
    ),
  ).toBe(false);
});

test("T7: a report is not another meter's, nor good when cut short", () => {
  expect(
    isSignedBy({ ...signer, pan: '000001000000000082' }, command, report),
  ).toBe(false);
  expect(
    isSignedBy({ ...signer, receiptKey: Buffer.alloc(32, 3) }, command, report),
  ).toBe(false);
  expect(isSignedBy(signer, command, report.subarray(0, 50))).toBe(false);
});
