import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  amountProblem,
  leastAmountToRestore,
  readAmount,
  readTypedDecimal,
} from './amount';
import { wholeMoney } from './money';

const seed = { seed: 1 };

test.each([
  ['100', 100],
  ['10000', 10_000],
  ['1,000', 1_000],
  ['1 000', 1_000],
  ['₹500', 500],
  ['Rs. 500/-', 500],
  ['INR 1,500.00', 1_500],
  ['500 rs', 500],
  ['500 Rupees', 500],
  ['५०० रुपये', 500],
  ['रु. ५००', 500],
  ['\u202a５００\u202c\n', 500],
])('P15: "%s" is read as %i', (typed, amount) => {
  expect(readAmount(typed)).toEqual({ ok: true, amount });
});

test.each([
  ['', 'Empty'],
  ['₹ ', 'Empty'],
  ['99', 'BelowMinimum'],
  ['10001', 'AboveMaximum'],
  ['1,00,000', 'AboveMaximum'],
  ['9'.repeat(400), 'AboveMaximum'],
  ['100.50', 'NotWhole'],
  ['100,50', 'NotWhole'],
  ['-500', 'NotANumber'],
  ['1e3', 'NotANumber'],
  ['1,0000', 'NotANumber'],
])('P15: "%s" is refused as %s', (typed, problem) => {
  expect(readAmount(typed)).toEqual({ ok: false, problem });
});

test('every allowed amount is read as Intl writes it, in any script', () => {
  const locales = fc.constantFrom(
    'en-IN',
    'en-US',
    'hi-u-nu-deva',
    'bn-IN',
    'ta-u-nu-tamldec',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 10_000 }),
      locales,
      (amount, locale) => {
        const typed = amount.toLocaleString(locale, {
          style: 'currency',
          currency: 'INR',
        });
        expect(readAmount(typed)).toEqual({ ok: true, amount });
      },
    ),
    seed,
  );
});

test('no text is read as an amount outside the limits', () => {
  const typed = fc.string({
    unit: fc.constantFrom(...'0123456789,. -₹e'),
    maxLength: 7,
  });
  fc.assert(
    fc.property(typed, text => {
      const reading = readAmount(text);
      return !reading.ok || amountProblem(reading.amount) === null;
    }),
    { ...seed, numRuns: 2_000 },
  );
});

test.each([
  [-180, 181],
  [-180.5, 181],
  [-99.99, 100],
  [0, 100],
])('P14: a balance of %d needs at least %i', (balance, least) => {
  expect(leastAmountToRestore(wholeMoney(balance))).toBe(least);
});

test.each([
  ['₹1,250.50', '1250.50'],
  ['−३४.६', '-34.6'],
  ['12,5', null],
  ['-', null],
])('the figure %s is read as %s', (typed, plain) =>
  expect(readTypedDecimal(typed)).toBe(plain),
);
