import {
  moneyOf,
  MONEY_PER_HUNDREDTH,
  scmText,
} from '@smart-gas-meter/domain/money';
import { DAY_MS, HOUR_MS } from '@smart-gas-meter/domain/time';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMeter, testPlan } from '../testing/testMeters';
import { postReadings, usageOf } from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
import { statementsOf, sweepAt } from '../testing/testStatements';
import { amountOf, consumptionOf } from './amounts';

const OPENED = Date.parse('2027-01-06T12:00:00+05:30');
const SPAN_HOURS = 83 * 24;
const MONTH_ENDS = ['02', '03', '04', '05'].map(month =>
  Date.parse(`2027-${month}-01T00:00:00+05:30`),
);
/** Six figures, each rounded by at most half a hundredth, and the line of a second rate. */
const MOST_ROUNDING = 3 * MONEY_PER_HUNDREDTH;

let server;
let plansMade = 0;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const price = (least, most) =>
  fc
    .integer({ min: least * 100, max: most * 100 })
    .map(hundredths => (hundredths / 100).toFixed(2));
const prices = fc.record({
  ratePerScm: price(20, 90),
  fixedMonthly: price(0, 150),
});

const stories = fc.record({
  before: prices,
  after: prices,
  changeDay: fc.integer({ min: 2, max: 80 }),
  readings: fc.uniqueArray(
    fc.record({
      hour: fc.integer({ min: 1, max: SPAN_HOURS }),
      litres: fc.nat(3_000),
      monthsLate: fc.constantFrom(0, 0, 1, 2),
    }),
    { selector: reading => reading.hour, maxLength: 25, size: 'max' },
  ),
});

async function liveThrough({ before, after, changeDay, readings }) {
  server.clock.set(OPENED);
  const validFrom = new Date(OPENED + changeDay * DAY_MS)
    .toISOString()
    .slice(0, 10);
  const rates = [
    { validFrom: '2020-01-01', ...before },
    { validFrom, ...after },
  ];
  const meter = await addMeter(server, {
    plan: { ...testPlan, id: `plan-${++plansMade}`, rates },
  });
  let register = 0;
  const series = readings
    .toSorted((a, b) => a.hour - b.hour)
    .map(({ hour, litres, monthsLate }) => {
      const at = OPENED + hour * HOUR_MS;
      const month = MONTH_ENDS.findIndex(end => at <= end);
      register += litres;
      return {
        pair: [new Date(at).toISOString(), scmText(register)],
        arrives: Math.min(month + monthsLate, 3),
      };
    });
  const asIssued = [];
  for (const [month, end] of MONTH_ENDS.entries()) {
    server.clock.set(end);
    const pairs = series
      .filter(one => one.arrives === month)
      .map(one => one.pair);
    if (pairs.length) await postReadings(server, meter, pairs);
    await sweepAt(server, end);
    asIssued.push((await statementsOf(server, meter)).at(-1));
  }
  return { meter, register, asIssued };
}

const sum = counts => counts.reduce((a, b) => a + b, 0);

test('across a rate change and late readings, each statement adds up, opens where the last closed and never changes', async () => {
  const seen = { late: 0, twoRates: 0 };
  await fc.assert(
    fc.asyncProperty(stories, async story => {
      const { meter, register, asIssued } = await liveThrough(story);
      const all = await statementsOf(server, meter);
      expect(all).toEqual(asIssued);

      let last = { closingBalance: moneyOf('500'), closingLitres: 0 };
      for (const statement of all) {
        const {
          openingBalance,
          openingLitres,
          closingBalance,
          closingLitres,
          adjustment,
          lateLitres,
        } = statement;
        expect([openingBalance, openingLitres]).toEqual([
          last.closingBalance,
          last.closingLitres,
        ]);
        expect(openingBalance - amountOf(statement) + adjustment).toBe(
          closingBalance,
        );
        expect(
          statement.lines.filter(line => line.cause !== 'Rounding'),
        ).toEqual([]);
        expect(Math.abs(adjustment)).toBeLessThanOrEqual(MOST_ROUNDING);
        expect(Math.abs(amountOf(statement) % MONEY_PER_HUNDREDTH)).toBe(0);
        expect(openingLitres + consumptionOf(statement)).toBe(closingLitres);
        expect(sum(statement.dailyLitres) + lateLitres).toBe(
          consumptionOf(statement),
        );
        for (const { litres, rate, charge } of statement.gasLines)
          expect(Math.abs(litres * rate - charge)).toBeLessThanOrEqual(
            MONEY_PER_HUNDREDTH / 2,
          );
        if (lateLitres) seen.late++;
        if (statement.gasLines.length > 1) seen.twoRates++;
        last = statement;
      }
      expect(last).toMatchObject({
        closingLitres: register,
      });
      const shown = sum(
        (await usageOf(server, meter)).map(({ cost }) => moneyOf(cost)),
      );
      const billed = sum(all.map(one => one.gasCharge + one.lateGasCharge));
      expect(Math.abs(billed - shown)).toBeLessThanOrEqual(
        all.length * MONEY_PER_HUNDREDTH,
      );
    }),
    { seed: 20270106, numRuns: 30 },
  );
  expect(Math.min(seen.late, seen.twoRates)).toBeGreaterThan(5);
});
