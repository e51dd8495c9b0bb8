import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import {
  burnAndReport,
  hearReports,
  postReadings,
  usageOf,
} from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
import { linesOf, statementsOf, sweepAt } from '../testing/testStatements';
import { archiveReadings } from './archive';
import { readPartitions } from './partitions';
import { readings } from './tables';

// The tests follow one meter in order. The first partition ends by the database's own clock.

const START = Math.ceil(Date.now() / DAY_MS) * DAY_MS;
const onDay = day => new Date(START + day * DAY_MS);
const folder = mkdtempSync(join(tmpdir(), 'readings-'));
const reports = [];
let server;
let meter;

beforeAll(async () => {
  server = await startTestServer({ now: START });
  meter = await addMeter(server, {
    balance: '5000',
    firmware: { tokensOnly: true },
  });
  // The sweeps between days 100 and 230 are missed.
  for (const day of [1, 2, 70, 71, 100, 230]) {
    server.clock.set(onDay(day));
    reports.push(burnAndReport(meter, 1_000, onDay(day)));
    await hearReports(server, meter, reports.slice(-1));
    await server.runSweeps();
  }
  await sweepAt(server, onDay(700));
});
afterAll(async () => {
  rmSync(folder, { recursive: true });
  await server.close();
});

async function archive(order) {
  const rows = [];
  const files = archiveReadings(server.db, server.clock.now(), {
    folder,
    before: onDay(330),
    ...order,
  });
  for await (const { file } of files)
    rows.push(
      ...String(gunzipSync(readFileSync(file)))
        .trim()
        .split('\n')
        .slice(1),
    );
  return rows;
}

const months = () =>
  usageOf(
    server,
    meter,
    `period=monthly&from=${onDay(0).toJSON().slice(0, 10)}`,
  );
const allRepeated = Array(6).fill('Repeated');

test('partitions follow one another with no gap, and a report in any is known again', async () => {
  const partitions = await readPartitions(server.db);
  expect(partitions.length).toBeGreaterThan(5);
  expect(partitions.map(({ from }) => from)).toEqual([
    null,
    ...partitions.slice(0, -1).map(({ until }) => until),
  ]);
  expect(partitions.at(-1).until).toBeNull();
  expect(await hearReports(server, meter, reports)).toEqual(allRepeated);
});

test('by default every old reading is copied and none is deleted', async () => {
  const rows = await archive();
  expect(rows).toHaveLength(7);
  expect(rows).toContainEqual(
    expect.stringMatching(
      `^${meter.serial},${onDay(2).toJSON()},2,2000,1000,${DAY_MS},5000000,\\d+,0,0,Counted,false,\\w+$`,
    ),
  );
  expect(await server.db.$count(readings)).toBe(7);
  await expect(archive({ before: onDay(400) })).rejects.toThrow(/last year/);
});

test('after removal totals stand, replays and late readings are refused, and use counts on', async () => {
  const before = await months();
  expect(await archive({ remove: true })).toHaveLength(7);
  expect(await archive({ remove: true })).toEqual([]);
  expect(await hearReports(server, meter, reports)).toEqual(allRepeated);
  expect(await postReadings(server, meter, [[onDay(50), '2.5']])).toMatchObject(
    {
      stored: 0,
      repeated: 0,
      rejected: [{ message: expect.stringContaining('archived') }],
    },
  );
  expect(await server.db.$count(readings)).toBe(1);
  expect(await months()).toEqual(before);

  await hearReports(server, meter, [burnAndReport(meter, 4_000, onDay(700))]);
  await postReadings(server, meter, [[onDay(600), '8']]);
  const used = (await months()).reduce((sum, { scm }) => sum + Number(scm), 0);
  expect(used).toBeCloseTo(10, 6);
  await sweepAt(server, onDay(735));
  const all = await statementsOf(server, meter);
  expect(all.at(-1).closingLitres).toBe(10_000);
  expect(all.filter(one => linesOf(one).Unexplained)).toEqual([]);
});
