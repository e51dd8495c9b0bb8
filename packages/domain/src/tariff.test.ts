import fc from 'fast-check';
import { expect, test } from 'vitest';
import { litresOf, moneyText, rateOf } from './money';
import { estimatedScm, fixedChargeForDay, gasCost } from './tariff';
import { DAY_MS } from './time';

test('gas is priced with no rounding', () => {
  expect(moneyText(gasCost(litresOf('1.001'), rateOf('49.57')))).toBe(
    '49.61957',
  );
});

test.each([
  [500, '49.50', '10.10'],
  [100, '30.00', '3.33'],
  [200, '30.00', '6.67'],
  [101, '200.00', '0.51'],
])('%i at a rate of %s buys about %s SCM', (amount, rate, scm) => {
  expect(estimatedScm(amount, rateOf(rate))).toBe(scm);
});

function datesOfMonth(year, month) {
  const dates = [];
  for (
    let ms = Date.UTC(year, month);
    ms < Date.UTC(year, month + 1);
    ms += DAY_MS
  ) {
    dates.push(new Date(ms).toISOString().slice(0, 10));
  }
  return dates;
}

test("a month's daily shares are even, and sum to its fixed charge", () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 2020, max: 2045 }),
      fc.nat(11),
      (fixedMonthly, year, month) => {
        const shares = datesOfMonth(year, month).map(date =>
          fixedChargeForDay(fixedMonthly, date),
        );
        expect(shares.reduce((sum, share) => sum + share)).toBe(fixedMonthly);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(
          1,
        );
      },
    ),
    { seed: 1, examples: [[6_000_000, 2028, 1]] },
  );
});
