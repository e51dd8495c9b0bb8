import fc from 'fast-check';
import moment from 'moment';
import {
  spanLabel,
  usageChart,
  usageTotals,
} from '../src/components/screens/SignedIn/Usage/usageModel';
import { barSpans, usageWindow } from '../src/utils/usageWindow';

const inIndia = instant => moment(instant).utcOffset(330);
const dayAfter = date => moment.utc(date).add(1, 'day').format('YYYY-MM-DD');

const week = buckets => ({
  period: 'daily',
  from: '2026-12-31',
  to: '2027-01-06',
  currency: 'INR',
  buckets,
});

describe("the chart's dates", () => {
  test.each([
    ['daily', '2026-12-31', '2027-01-06', '31 Dec – 6 Jan 2027'],
    ['weekly', '2026-11-30', '2027-01-10', '30 Nov – 10 Jan 2027'],
    ['monthly', '2026-08-01', '2027-01-31', 'Aug 2026 – Jan 2027'],
  ])('%s bars end with the one that holds today', (period, from, to, label) => {
    const window = usageWindow(period, 0, inIndia('2027-01-06T06:30:00Z'));
    expect(window).toEqual({ from, to });
    expect(spanLabel(period, window)).toBe(label);
  });

  test("R3: a new month starts at the supplier's midnight", () => {
    const lastDayAt = at => usageWindow('monthly', 0, inIndia(at)).to;
    expect(lastDayAt('2027-01-31T18:29:00Z')).toBe('2027-01-31');
    expect(lastDayAt('2027-01-31T18:31:00Z')).toBe('2027-02-28');
  });

  test('bars fill their window, and stepping back skips and repeats no day', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('daily', 'weekly', 'monthly'),
        fc.nat(20),
        fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2032, 0) }),
        (period, stepsBack, ms) => {
          const window = usageWindow(period, stepsBack, inIndia(ms));
          const earlier = usageWindow(period, stepsBack + 1, inIndia(ms));
          const bars = barSpans(period, window.from);
          expect(bars.map(bar => bar.from)).toEqual(
            [earlier, ...bars.slice(0, -1)].map(span => dayAfter(span.to)),
          );
          expect(bars.at(-1).to).toBe(window.to);
        },
      ),
      { seed: 7 },
    );
  });
});

describe('the chart', () => {
  const usage = week([
    { start: '2026-12-31', scm: '0.455', cost: '22.5225' },
    { start: '2027-01-02', scm: '0.000', cost: '0.00' },
    { start: '2027-01-06', scm: '1.205', cost: '59.6475' },
  ]);

  test('keeps a place for every day, and tells no readings from no use', () => {
    const { bars } = usageChart(usage, 'scm');
    expect(bars.map(bar => bar.value)).toEqual([
      0.455,
      null,
      0,
      null,
      null,
      null,
      1.205,
    ]);
    expect(bars.slice(0, 3).map(bar => bar.figures)).toEqual([
      '0.46 SCM · ₹22.52',
      'No readings',
      '0.00 SCM · ₹0.00',
    ]);
  });

  test('scales to round figures in SCM or in money', () => {
    expect(usageChart(usage, 'scm')).toMatchObject({
      unit: 'SCM',
      ticks: [0, 0.5, 1, 1.5],
    });
    expect(usageChart(usage, 'cost')).toMatchObject({
      unit: '₹',
      ticks: [0, 20, 40, 60],
    });
  });

  test('has a grid that holds the tallest bar, even when nothing was used', () => {
    fc.assert(
      fc.property(fc.nat(5_000_000), litres => {
        const scm = (litres / 1000).toFixed(3);
        const { ticks } = usageChart(
          week([{ start: '2027-01-01', scm, cost: '0' }]),
          'scm',
        );
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(
          Math.max(Number(scm), 0.01),
        );
        expect(ticks.length).toBeLessThanOrEqual(5);
      }),
      { seed: 7, examples: [[0], [300], [600]] },
    );
  });

  test('totals exactly, and rounds only the sum', () => {
    expect(usageTotals(usage)).toEqual({ scm: '1.66', cost: '₹82.17' });
  });
});
