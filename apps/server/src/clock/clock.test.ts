import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { statements } from '../statements/tables';
import { shareDatabase } from '../testing/sharedDatabase';
import { addComplainant } from '../testing/testComplaints';
import { meterRow } from '../testing/testMeters';
import { recordedTime } from './tables';

afterEach(() => void vi.useRealTimers());

const trueNow = () => vi.getRealSystemTime();
const daysAhead = ({ clock }) =>
  Math.round((clock.now() - trueNow() + MINUTE_MS) / DAY_MS);

function setMachineAhead(days) {
  vi.useRealTimers();
  if (days) vi.setSystemTime(trueNow() + days * DAY_MS);
}

/** Instances with production's clock, on a database whose own clock can be moved. */
async function newSite() {
  const start = await shareDatabase();
  const { db, settings } = await start();
  const setDatabaseAhead = days =>
    db.execute(
      sql.raw(`create or replace function public.clock_timestamp() returns timestamptz
      return pg_catalog.clock_timestamp() + interval '${days * 24} hours'`),
    );
  await setDatabaseAhead(0);
  const name = new URL(settings.DATABASE_URL).pathname.slice(1);
  await db.execute(
    sql.raw(`alter database ${name} set search_path = public, pg_catalog`),
  );
  return {
    db,
    setDatabaseAhead,
    start: (environment?) =>
      start({ environment, adapters: { clock: undefined } }),
  };
}

test.each([
  ["the machine's clock jumps ahead", 200, 0],
  ['both clocks jump ahead', 200, 200],
  ['both clocks jump back', -200, -200],
  ["the database's clock jumps ahead", 0, 200],
])(
  'when %s, customers are served and nothing lasts',
  async (_, machine, database) => {
    const site = await newSite();
    const server = await site.start();
    const { meter, user, complaintThatIs } = await addComplainant(server);
    const complaint = await complaintThatIs('Resolved');
    const paid = await server.pay(meter);
    const open = await server.startPayment(meter);
    const { lastTid } = await meterRow(server, meter);
    const metrics = async () =>
      String((await server.backOffice('GET', '/metrics')).body);

    setMachineAhead(machine);
    await site.setDatabaseAhead(database);
    expect(daysAhead(server)).toBe(0);
    await server.runSweeps();
    expect((await server.pay(meter)).status).toBe('Success');
    expect(await metrics()).toContain('gas_clock_in_doubt 1');

    setMachineAhead(0);
    await site.setDatabaseAhead(0);
    await server.runSweeps();
    expect(await metrics()).toContain('gas_clock_in_doubt 0');
    expect(await server.db.$count(statements)).toBe(0);
    expect((await server.receipt(paid)).status).toBe('Success');
    expect((await server.receipt(open)).status).toBe('Pending');
    expect(
      (await server.call('GET', `/complaints/${complaint.id}`, user)).body
        .status,
    ).toBe('Resolved');
    expect((await meterRow(server, meter)).lastTid - lastTid).toBeLessThan(5);
  },
);

test("an instance that starts with a wrong clock takes the database's time, and refuses if that is as wrong", async () => {
  const site = await newSite();
  setMachineAhead(200);
  await expect(site.start()).rejects.toThrow("This machine's clock says");
  setMachineAhead(0);
  await site.start();
  setMachineAhead(200);
  expect(daysAhead(await site.start())).toBe(0);
  await site.setDatabaseAhead(200);
  const leftBehind = { TIME_CONFIRMED: new Date(trueNow()).toISOString() };
  await expect(site.start(leftBehind)).rejects.toThrow('TIME_CONFIRMED');
});

test("a weekend's stop needs no help, and a longer one needs the time confirmed once", async () => {
  const site = await newSite();
  const stopFor = days =>
    site.db
      .update(recordedTime)
      .set({ at: new Date(trueNow() - days * DAY_MS) });
  await site.start();
  await stopFor(2.9);
  expect(daysAhead(await site.start())).toBe(0);
  await stopFor(40);
  await expect(site.start()).rejects.toThrow('TIME_CONFIRMED');
  await site.start({ TIME_CONFIRMED: new Date().toISOString() });
  expect(daysAhead(await site.start())).toBe(0);
});
