import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readConsumerNumber } from './consumerNumber';

test.each([
  '0012345678',
  ' 0012 345 678\n',
  '0012-345–678',
  '००१२३४५६७८',
  '\u200e0012\u00a0345678',
])('P15: "%s" is read as meant, with its leading zeros', typed => {
  expect(readConsumerNumber(typed)).toEqual({
    ok: true,
    consumerNumber: '0012345678',
  });
});

test.each([
  [' - ', 'Empty'],
  ['123456789', 'TooShort'],
  ['1234567890123', 'TooLong'],
  ['12345O7890', 'NotDigits'],
  ['1.23457E+11', 'NotDigits'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(readConsumerNumber(typed)).toEqual({ ok: false, problem });
});

test('no grouping changes a number', () => {
  const groupedDigit = fc.tuple(
    fc.nat(9),
    fc.constantFrom('', ' ', '-', '\u2011', '\t'),
  );
  fc.assert(
    fc.property(
      fc.array(groupedDigit, { minLength: 10, maxLength: 12 }),
      pairs => {
        expect(readConsumerNumber(pairs.flat().join('')).consumerNumber).toBe(
          pairs.map(([digit]) => digit).join(''),
        );
      },
    ),
    { seed: 1 },
  );
});
