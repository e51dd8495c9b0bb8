import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  creditedFor,
  decodeCreditToken,
  encodeCreditToken,
  GAS_CURRENCY,
  gasCreditToken,
} from './creditToken';
import { deriveDecoderKey } from './decoderKey';
import { decryptBlock, encryptBlock } from './misty1';
import { LARGEST_TID } from './tid';
import { tokenAmountFor, unitsOf } from './tokenAmount';

const seed = { seed: 1, numRuns: 500 };
const keys = fc.uint8Array({ minLength: 16, maxLength: 16 });
const tids = fc.nat(LARGEST_TID);
const key = Buffer.from('929bd3a415c9420a05ec5ee9f3ce91c3', 'hex');

test('a known key is derived, and makes known tokens', () => {
  const vendingKey = Buffer.from(
    'abababababababab949494949494949401234567',
    'hex',
  );
  const meter = { pan: '600727000000000009', supplyGroupCode: '201457' };
  expect(deriveDecoderKey(vendingKey, meter)).toEqual(key);
  expect(gasCreditToken(key, 6_844_920, 100e5)).toBe('69862567299466840955');
  expect(gasCreditToken(key, 6_844_921, 182e5)).toBe('07399516586891262843');
});

test('decryption undoes encryption', () => {
  fc.assert(
    fc.property(keys, fc.bigInt(0n, 2n ** 64n - 1n), (anyKey, block) => {
      expect(decryptBlock(anyKey, encryptBlock(anyKey, block))).toBe(block);
    }),
    seed,
  );
});

test('a top-up comes out of its token as the amount credited', () => {
  fc.assert(
    fc.property(
      keys,
      tids,
      fc.integer({ min: 100, max: 10_000 }),
      (anyKey, tid, amount) => {
        const paid = amount * 1e5;
        expect(
          decodeCreditToken(anyKey, gasCreditToken(anyKey, tid, paid)),
        ).toEqual({
          ok: true,
          subclass: GAS_CURRENCY,
          tid,
          units: BigInt(creditedFor(paid)),
        });
      },
    ),
    seed,
  );
});

test.each([
  [100, 100_00624],
  [500, 500_02624],
  [10_000, 10_000_42624],
])('paying %i credits %i', (amount, credited) => {
  expect(creditedFor(amount * 1e5)).toBe(credited);
});

test('rounding favours the customer, by less than one step, and leaves what fits alone', () => {
  const edges = [0n, 16_383n, 16_384n, 180_214n, 180_215n, 180_224n, -180_223n];
  fc.assert(
    fc.property(fc.bigInt(-(10n ** 12n), 10n ** 12n), wanted => {
      const amount = tokenAmountFor(wanted);
      const held = unitsOf(amount);
      expect(held).toBeGreaterThanOrEqual(wanted);
      expect(held - wanted).toBeLessThan(10n ** BigInt(amount.exponent));
      expect(amount.mantissa).toSatisfy(
        mantissa => mantissa >= 0 && mantissa < 16_384,
      );
      expect(unitsOf(tokenAmountFor(held))).toBe(held);
    }),
    { ...seed, examples: edges.map(edge => [edge]) },
  );
});

test('every slip of one digit is refused', () => {
  const token = gasCreditToken(key, 6_844_920, 500e5);
  const slips = [...token].flatMap((_right, place) =>
    [...'0123456789'].map(
      digit => token.slice(0, place) + digit + token.slice(place + 1),
    ),
  );
  const accepted = slips.filter(slip => decodeCreditToken(key, slip).ok);
  expect(new Set(accepted)).toEqual(new Set([token]));
});

test("random text, random digits and another key's tokens are refused", () => {
  const foreign = fc
    .tuple(keys, tids)
    .map(([other, tid]) => gasCreditToken(other, tid, 500e5));
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.stringMatching(/^\d{20}$/),
        foreign,
      ),
      text => !decodeCreditToken(key, text).ok,
    ),
    { ...seed, numRuns: 3_000 },
  );
});

test.each([
  ['1234', 'Malformed'],
  ['73786976294838206464', 'Malformed'],
  ['73786976294838206463', 'NotCredit'],
  ['00000000000000000000', 'NotAuthentic'],
])('%s is %s', (digits, problem) => {
  expect(decodeCreditToken(key, digits)).toEqual({ ok: false, problem });
});

test.each([
  { subclass: 2, tid: 1, units: 18_201_625n },
  { subclass: 2, tid: 1, units: -1n },
  { subclass: 8, tid: 1, units: 1n },
  { subclass: 6, tid: LARGEST_TID + 1, units: 1n },
])(
  'no token is made of subclass $subclass, TID $tid and $units units',
  credit => {
    expect(() => encodeCreditToken(key, credit)).toThrow(RangeError);
  },
);
