import { sql } from 'drizzle-orm';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { BulkWork, mapYielding } from './bulkWork';
import { goRoundMeters } from './meter-settings/round';
import { issueStatements } from './statements/issue';
import { addMeter, newRegistration } from './testing/testMeters';
import { postReadings } from './testing/testReadings';
import { startTestServer } from './testing/testServer';

/** When each of some steps of 10 ms begins. */
async function startTimes(count, { hasCustomer }) {
  vi.useFakeTimers();
  onTestFinished(vi.useRealTimers);
  const bulkWork = new BulkWork();
  if (hasCustomer) bulkWork.noteCustomer();
  const began = performance.now();
  const steps = Array.from({ length: count }, () =>
    bulkWork.step(
      () => new Promise(end => setTimeout(end, 10, performance.now() - began)),
    ),
  );
  await vi.runAllTimersAsync();
  return Promise.all(steps);
}

test('with no customer about, four steps run at once, with no rest', async () => {
  expect(await startTimes(7, { hasCustomer: false })).toEqual([
    0, 0, 0, 0, 10, 10, 10,
  ]);
});

test("for a second after a customer's call, one step runs at a time, and rests", async () => {
  const times = await startTimes(55, { hasCustomer: true });
  expect(times.slice(0, 3)).toEqual([0, 20, 40]);
  expect(times.slice(-6)).toEqual([980, 1_000, 1_000, 1_000, 1_000, 1_010]);
});

test('a step that fails gives up its turn', async () => {
  const bulkWork = new BulkWork();
  for (let step = 0; step < 5; step++)
    await expect(
      bulkWork.step(() => Promise.reject(new Error('No'))),
    ).rejects.toThrow('No');
});

test('a long job does not keep a later one waiting for its end', async () => {
  const bulkWork = new BulkWork();
  let done = '';
  const note = async letter => (done += letter);
  await Promise.all([
    bulkWork.steps([...'abcdefgh'], note),
    bulkWork.step(() => note('X')),
  ]);
  expect(done).toBe('abcdXefgh');
});

test('other work gets in while a long list is mapped', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(vi.useRealTimers);
  let hasRun = false;
  const seen = await mapYielding(Array(4).fill(), (_, index) => {
    if (index === 0) setImmediate(() => (hasRun = true));
    vi.advanceTimersByTime(1);
    return hasRun;
  });
  expect(seen).toEqual([false, false, true, true]);
});

describe('on a server', () => {
  let server, meter;
  beforeAll(async () => {
    server = await startTestServer();
    meter = await addMeter(server);
    server.clock.set('2027-02-01T06:00:00Z');
  });
  afterAll(() => server.close());

  function spyOn(method) {
    const spy = vi.spyOn(server.bulkWork, method);
    onTestFinished(() => spy.mockRestore());
    return spy;
  }
  const post = (path, body) =>
    server.backOffice('POST', `/backoffice/${path}`, body);

  test("a customer's call slows bulk work, and the back office's own does not", async () => {
    const noted = spyOn('noteCustomer');
    await server.backOffice('GET', '/backoffice/plans');
    expect(noted).not.toHaveBeenCalled();
    await server.call('POST', '/quickpay/lookup', {
      body: { consumerNumber: meter.consumerNumber },
    });
    expect(noted).toHaveBeenCalledOnce();
  });

  test.each([
    ['issuing statements', () => issueStatements(server.services)],
    ['the round of prices', () => goRoundMeters(server.services)],
    [
      'an export',
      () => server.backOffice('GET', '/backoffice/exports/balances'),
    ],
    [
      'an import of readings',
      () => postReadings(server, meter, [['2027-01-20', 1]]),
    ],
    [
      'an import of meters',
      () => post('meters', { meters: [newRegistration()] }),
    ],
    [
      'an import of stock',
      () => post('stock', { meters: [{ serial: newRegistration().serial }] }),
    ],
  ])('%s takes turns', async (_name, work) => {
    const step = spyOn('step');
    await work();
    expect(step).toHaveResolved();
  });

  test('an import that is killed between steps is finished by running it again, with no gas counted twice', async () => {
    const meters = Array.from({ length: 3 }, () =>
      newRegistration({ openedAt: '2027-01-01T00:00Z', openingScm: 0 }),
    );
    await post('meters', { meters });
    const readings = meters.flatMap(({ serial }, place) =>
      Array.from({ length: 400 }, (_, hour) => ({
        serial,
        at: new Date(Date.UTC(2027, 0, 1, hour + 1)),
        cumulativeScm: (hour + 1) * (place + 1),
      })),
    );
    await server.db.execute(sql`
      create function die() returns trigger language plpgsql as $$
        begin perform pg_terminate_backend(pg_backend_pid()); return new; end $$;
      create trigger die after update on devices for each row when (new.litres = 800000) execute function die();
      delete from daily_usage`);
    const scmUsed = async () =>
      (
        await server.db.execute(
          sql`select sum(litres)::bigint / 1000 as scm from daily_usage`,
        )
      ).rows[0].scm;

    expect(
      (await post('readings', { readings })).status,
    ).toBeGreaterThanOrEqual(500);
    await expect.poll(scmUsed, { timeout: 30_000 }).toBe(400 + 1_200);
    await server.db.execute(sql`drop function die cascade`);
    expect((await post('readings', { readings })).body).toMatchObject({
      stored: 400,
      repeated: 800,
    });
    expect(await scmUsed()).toBe(400 + 800 + 1_200);
  });
});
