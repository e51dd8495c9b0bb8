import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { figuresOf, postReadings, usageOf } from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
import { addUser } from '../testing/testUsers';

let server;
beforeAll(async () => {
  server = await startTestServer({
    environment: { TIME_ZONE: 'Europe/Amsterdam' },
  });
});
afterAll(() => server.close());

const opened = (openedAt = '2026-01-01T00:00:00Z') =>
  addMeter(server, { openedAt });
const post = readings =>
  server.backOffice('POST', '/backoffice/readings', { readings });

describe('a batch of readings', () => {
  test('names each bad row and takes the rest', async () => {
    const { serial } = await opened();
    const good = {
      serial,
      at: '2026-06-01T10:00:00+02:00',
      cumulativeScm: '1',
    };
    const bad = [
      [null, /is \{serial/],
      [
        { ...good, serial: '99999999999' },
        /No meter has the serial "99999999999"/,
      ],
      [{ ...good, serial: "1','2}" }, /11 or 13 digits/],
      [{ ...good, serial: Number(serial) }, /as text/],
      [{ ...good, at: '01/02/2026' }, /not a time/],
      [{ ...good, at: '2026-02-30T10:00' }, /not a time/],
      [{ ...good, at: '2026-03-29 02:30' }, /clocks skipped/],
      [{ ...good, at: '2026-10-25 02:30' }, /happened twice/],
      [{ ...good, cumulativeScm: -1 }, /not a register/],
      [{ ...good, cumulativeScm: '1,5' }, /not a register/],
      [{ ...good, cumulativeScm: 1e30 }, /not a register/],
      [{ serial, at: good.at }, /not a register/],
    ];
    const { body } = await post([
      ...bad.map(([row]) => row),
      good,
      { ...good, at: '2026-06-01 10:00', cumulativeScm: 1 },
      { ...good, cumulativeScm: '' },
      { ...good, cumulativeScm: null },
    ]);
    expect(body).toEqual({
      stored: 1,
      repeated: 1,
      setAside: 0,
      blank: 2,
      rejected: bad.map(([, cause], index) => ({
        index,
        message: expect.stringMatching(cause),
      })),
    });
  });

  test.each([
    ['2026-03-29 03:30', '2026-03-29T01:30:00.000Z'],
    ['2026-10-25T23:30', '2026-10-25T22:30:00.000Z'],
    ['2026-07-01', '2026-06-30T22:00:00.000Z'],
    ['2026-07-01T10:00:00.123456-0330', '2026-07-01T13:30:00.123Z'],
  ])('reads %s as %s', async (at, instant) => {
    const meter = await opened();
    await postReadings(server, meter, [[at, 0.1 + 0.2]]);
    expect(await figuresOf(server, meter)).toMatchObject({
      lastReadingAt: instant,
      cumulativeScm: '0.300',
    });
  });

  test('is refused above 5,000 rows', async () => {
    const { status, body } = await post(Array(5_001).fill({}));
    expect([status, body.message]).toEqual([
      400,
      expect.stringContaining('5000'),
    ]);
  });

  test('is counted once when copies arrive together', async () => {
    const meters = [];
    while (meters.length < 3) meters.push(await opened('2026-06-01T00:00:00Z'));
    const rows = meters.flatMap(({ serial }) =>
      [1, 2, 3].map(day => ({
        serial,
        at: `2026-06-0${day}T10:00`,
        cumulativeScm: day,
      })),
    );
    const replies = await Promise.all(
      [rows, rows.toReversed(), rows].map(post),
    );
    expect(replies.reduce((sum, { body }) => sum + body.stored, 0)).toBe(9);
    for (const meter of meters)
      expect(await usageOf(server, meter)).toEqual([
        { start: '2026-06-01', scm: '3.000', cost: '150.00', estimated: false },
      ]);
  });
});

describe('usage', () => {
  async function ask(query) {
    const meter = await opened('2026-12-27T00:00:00Z');
    await postReadings(server, meter, [
      ['2026-12-28 00:00', 1],
      ['2026-12-28 12:00', 3],
      ['2027-01-03 12:00', 7],
    ]);
    const { token } = await addUser(server, { meters: [meter] });
    return server.call('GET', `/meters/${meter.id}/usage${query}`, { token });
  }

  test.each([
    ['', '2026-12-08', 8],
    ['?period=weekly', '2026-10-19', 2],
    ['?period=monthly', '2026-02-01', 2],
  ])('with "%s" runs from %s to today', async (query, from, count) => {
    const { body } = await ask(query);
    expect(body).toMatchObject({ from, to: '2027-01-06', currency: 'INR' });
    expect(body.buckets).toHaveLength(count);
  });

  test('includes both ends, and starts weeks on Monday', async () => {
    const { body } = await ask('?period=weekly&from=2026-12-28&to=2027-01-03');
    expect(body.buckets).toEqual([
      { start: '2026-12-28', scm: '6.000', cost: '300.00', estimated: true },
    ]);
  });

  test.each([
    ['?from=2027-01-05&to=2027-01-04', /is after/],
    ['?from=2000-01-01', /10 years/],
    ['?from=2026-02-30', /from: must be a date/],
    ['?period=hourly', /period/],
  ])('refuses %s', async (query, cause) => {
    expect(await ask(query)).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(cause) },
    });
  });
});

test('the set-aside list comes in pages, newest first, with nothing missed or repeated', async () => {
  const meter = await opened();
  const times = [
    '2026-05-01',
    '2026-05-02',
    '2026-05-03',
    '2027-05-01',
    '2027-05-02',
  ];
  await postReadings(server, meter, [
    ['2026-04-01', 5],
    ...times.map(at => [`${at}T10:00Z`, 0]),
  ]);
  const path = `/backoffice/readings/set-aside?serial=${meter.serial}&limit=2`;
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await server.backOffice(
      'GET',
      cursor ? `${path}&cursor=${cursor}` : path,
    );
    seen.push(...body.items.map(item => item.at.slice(0, 10)));
    cursor = body.nextCursor;
  }
  expect(seen).toEqual(times.toReversed());
  expect((await server.backOffice('GET', `${path}&cursor=1_2_3`)).status).toBe(
    400,
  );
});
