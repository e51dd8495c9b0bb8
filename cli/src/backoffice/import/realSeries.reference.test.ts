import { readFileSync } from 'node:fs';
import { litresOf } from '@smart-gas-meter/domain/money';
import { addMeter } from '@smart-gas-meter/server/testing/testMeters';
import { listed, usageOf } from '@smart-gas-meter/server/testing/testReadings';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openBackOfficeDesk } from '../../../../testing/backOfficeDesk';

/** A Dutch home's register every 15 minutes, in local time, with blanks at each end. */
const SERIES = new URL(
  '../../../../../shared/data/gas/home-15min-register.csv',
  import.meta.url,
);
const [, ...rows] = readFileSync(SERIES, 'utf8').trim().split(/\r?\n/);
const [shuffled] = fc.sample(
  fc.shuffledSubarray(rows, { minLength: rows.length }),
  { seed: 1, numRuns: 1 },
);

let desk;
beforeAll(async () => {
  desk = await openBackOfficeDesk({
    environment: { TIME_ZONE: 'Europe/Amsterdam' },
  });
});
afterAll(() => desk.close());

describe.each([
  [
    'opened before it with no register',
    { openedAt: '2025-02-01T00:00:00Z', openingScm: undefined },
  ],
  ['opened after it at 0', {}],
])('the real series, on a meter %s', (_, opening) => {
  test.each([
    ['in order', [rows]],
    ['shuffled', [shuffled]],
    ['twice over', [[...rows, ...rows], shuffled]],
  ])('gives its check values %s', async (_order, files) => {
    const meter = await addMeter(desk, opening);
    for (const lines of files) {
      const text = [
        'serial,at,cumulativeScm',
        ...lines.map(line => `${meter.serial},${line}`),
      ].join('\n');
      expect((await desk.importText('readings', text)).status).toBe(0);
    }
    const buckets = await usageOf(desk, meter);
    const months = Object.fromEntries(
      buckets.map(({ start, scm }) => [start, scm]),
    );
    expect(buckets.reduce((sum, { scm }) => sum + litresOf(scm), 0)).toBe(
      96_993,
    );
    expect(months).toMatchObject({
      '2025-05-01': '12.389',
      '2025-06-01': '11.089',
    });
    expect(await listed(desk, 'readings/set-aside', meter)).toEqual([]);
  });
});
