import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  divideRounded,
  litresOf,
  moneyOf,
  moneyText,
  parseDecimal,
  rateOf,
  rateText,
  roundMoney,
  scmText,
} from './money';

const seed = { seed: 1 };

test.each([
  [50_002_624, '500.02624'],
  [50_000_000, '500.00'],
  [12_345_000, '123.45'],
  [-1, '-0.00001'],
  [0, '0.00'],
])('money %i is written %s', (money, text) => {
  expect(moneyText(money)).toBe(text);
});

test('every money, volume and rate comes back from its text', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), count => {
      expect(moneyOf(moneyText(count))).toBe(count);
      expect(litresOf(scmText(count))).toBe(count);
      expect(rateOf(rateText(count))).toBe(count);
    }),
    seed,
  );
});

test.each([
  '',
  ' 1',
  '1.',
  '.5',
  '+1',
  '1e3',
  '1,000',
  '0x10',
  'NaN',
  '1.2345',
  '9'.repeat(16),
])('"%s" is not an exact decimal of three places', text => {
  expect(parseDecimal(text, 3)).toBeNull();
  expect(() => litresOf(text)).toThrow('at most 3 places');
});

test('spare zeros change nothing, and there is no negative zero', () => {
  expect(parseDecimal('007.250000000', 2)).toBe(725);
  expect(parseDecimal('-0.00', 2)).toBe(0);
  expect(roundMoney(-499)).toBe(0);
});

test('a half rounds away from zero', () => {
  expect([499, 500, -500, 1_500].map(roundMoney)).toEqual([
    0, 1_000, -1_000, 2_000,
  ]);
});

test('rounded division is never more than a half out, however large the dividend', () => {
  fc.assert(
    fc.property(
      fc.maxSafeInteger(),
      fc.integer({ min: 1 }),
      (dividend, divisor) => {
        const error =
          BigInt(divideRounded(dividend, divisor)) * BigInt(divisor) -
          BigInt(dividend);
        expect(Math.abs(Number(error)) * 2).toBeLessThanOrEqual(divisor);
      },
    ),
    seed,
  );
});
