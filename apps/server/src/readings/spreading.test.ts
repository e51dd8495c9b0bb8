import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import {
  figuresOf,
  listed,
  postReadings,
  usageOf,
} from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const opened = (on = server) =>
  addMeter(on, { openedAt: '2026-10-01T00:00:00Z', openingScm: undefined });

const daysOf = async (meter, on = server) =>
  (await usageOf(on, meter, 'period=daily&from=2026-10-01')).map(
    ({ start, scm, estimated }) =>
      `${start.slice(5)} ${estimated ? '~' : ''}${scm}`,
  );

test("R6: 20 silent days across a month's end are spread and marked, until readings replace the estimates", async () => {
  const meter = await opened();
  await postReadings(server, meter, [
    ['2026-10-21', '100.500'],
    ['2026-11-10', '110.500'],
  ]);
  expect((await daysOf(meter)).map(day => day.slice(6))).toEqual(
    Array(20).fill('~0.500'),
  );
  expect(await usageOf(server, meter)).toEqual([
    { start: '2026-10-01', scm: '5.500', cost: '275.00', estimated: true },
    { start: '2026-11-01', scm: '4.500', cost: '225.00', estimated: true },
  ]);

  await postReadings(server, meter, [['2026-10-22', '108.600']]);
  expect((await daysOf(meter)).slice(0, 2)).toEqual([
    '10-21 8.100',
    '10-22 ~0.100',
  ]);
});

test('R7: a daily reading stamped seconds from midnight closes its day, to the litre', async () => {
  const meter = await opened();
  await postReadings(server, meter, [
    ['2026-10-30 00:00:07', '100'],
    ['2026-10-31 00:00:07', '190.001'],
    ['2026-10-31 23:59:55', '190.004'],
    ['2026-11-02 00:00:07', '260'],
  ]);
  expect(await daysOf(meter)).toEqual([
    '10-30 90.001',
    '10-31 0.003',
    '11-01 69.996',
  ]);
});

test.each([[[0, 1, 2, 3]], [[3, 2, 1, 0]], [[2, 0, 3, 1]]])(
  'R8: a register that passes 99999.999 loses no gas, in the order %j',
  async order => {
    const meter = await opened();
    const registers = ['99999.500', '99999.900', '0.100', '0.700'];
    for (const place of order)
      await postReadings(server, meter, [
        [`2026-10-05 1${place}:00`, registers[place]],
      ]);
    expect(await daysOf(meter)).toEqual(['10-05 1.200']);
    expect(await listed(server, 'readings/set-aside', meter)).toEqual([]);
    expect(await listed(server, 'alarms', meter)).toEqual([]);
  },
);

test('a 0 for "no value" near the top of the register is not a turn', async () => {
  const meter = await opened();
  await postReadings(server, meter, [
    ['2026-10-05 10:00', '99999.500'],
    ['2026-10-05 11:00', '0'],
  ]);
  expect(await daysOf(meter)).toEqual([]);
});

test('a day of 25 hours gets 25 hours of a gap', async () => {
  const dutch = await startTestServer({
    environment: { TIME_ZONE: 'Europe/Amsterdam' },
  });
  const meter = await opened(dutch);
  await postReadings(dutch, meter, [
    ['2026-10-24', '1'],
    ['2026-10-26', '5.9'],
  ]);
  const days = await daysOf(meter, dutch).finally(() => dutch.close());
  expect(days).toEqual(['10-24 ~2.400', '10-25 ~2.500']);
});

test("a late reading among the first release's splits only its own step", async () => {
  const meter = await opened();
  await postReadings(server, meter, [
    ['2026-10-02 12:00', '1'],
    ['2026-10-03 12:00', '2'],
    ['2026-10-05 12:00', '6'],
    ['2026-10-06 12:00', '9'],
  ]);
  const { balance } = await figuresOf(server, meter);
  // That release kept no span, and put each reading's gas whole on its own day.
  await server.db.execute(
    sql`delete from daily_usage where supply_id = ${meter.id}`,
  );
  await server.db.execute(sql`
    with whole as (update readings set span_ms = null where device_id = ${meter.deviceId} returning *)
    insert into daily_usage (supply_id, date, litres, cost)
    select ${meter.id}, (at at time zone 'Asia/Kolkata')::date, used_litres, cost from whole where used_litres is not null`);

  await postReadings(server, meter, [['2026-10-04 12:00', '5']]);
  expect(await daysOf(meter)).toEqual([
    '10-03 2.500',
    '10-04 2.000',
    '10-05 0.500',
    '10-06 3.000',
  ]);
  expect((await figuresOf(server, meter)).balance).toBe(balance);
});
