import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { burnAndReport, figuresOf, messageOf } from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
import { startNetworkIntake } from './networkIntake';

let server, meter, stop;
beforeEach(async () => {
  server = await startTestServer();
  meter = await addMeter(server);
  stop = await startNetworkIntake(server.services);
});
afterEach(async () => {
  await stop();
  await server.close();
});

const nextMessage = () =>
  messageOf(meter, burnAndReport(meter, 1, server.clock.now())).message;
const hear = (message, serial = meter.serial) =>
  server.meterNetwork.hear(serial, message);
const untilCounter = counter =>
  vi.waitFor(
    async () =>
      expect((await figuresOf(server, meter)).reportCounter).toBe(counter),
    30_000,
  );

test('bad messages are counted and dropped, and a stop stores what was heard', async () => {
  const message = nextMessage();
  hear(message.subarray(1));
  hear(Buffer.alloc(100_000));
  hear(Buffer.alloc(70));
  hear(message, "x'); --");
  hear(message, '99999999999');
  hear(Buffer.concat([message.subarray(0, 54), Buffer.alloc(16)]));
  hear(message);
  hear(message);
  await stop();
  const { values } = await server.metrics
    .getSingleMetric('gas_meter_reports_total')
    .get();
  expect(
    Object.fromEntries(
      values.map(({ labels, value }) => [labels.result, value]),
    ),
  ).toEqual({
    Malformed: 4,
    UnknownMeter: 1,
    BadTag: 1,
    Accepted: 1,
    Repeated: 1,
  });
});

test('a flood is held back, not heaped up or dropped', async () => {
  let waits = 0;
  for (let sent = 0; sent < 4_500; sent++) {
    const room = hear(nextMessage());
    if (room) waits++;
    await room;
  }
  expect(waits).toBe(2);
  await untilCounter(4_500);
  const { rows } = await server.db.execute(
    sql`select litres, readings from daily_usage`,
  );
  expect(rows).toEqual([{ litres: 4_500, readings: 4_500 }]);
});

test('a batch that the database fails is tried again', async () => {
  await server.db.execute(sql`alter table daily_usage rename to away`);
  hear(nextMessage());
  await vi.waitFor(
    () =>
      expect(server.logLines.join()).toContain('Reports could not be stored'),
    30_000,
  );
  await server.db.execute(sql`alter table away rename to daily_usage`);
  await untilCounter(1);
  expect((await figuresOf(server, meter)).balance).toBe('499.95');
});
