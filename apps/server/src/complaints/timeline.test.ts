import { randomUUID } from 'node:crypto';
import { MOST_COMMENTS } from '@smart-gas-meter/domain/complaintInput';
import { DAY_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { COMPLAINT_STATUSES } from '@smart-gas-meter/domain/wire/complaints';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import {
  addComplainant,
  refusalOf,
  setStatus,
  SEVEN_DAYS_MS,
} from '../testing/testComplaints';
import { startTestServer } from '../testing/testServer';
import { closeDueComplaints } from './closing';

let server;
let asha;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  asha = await addComplainant(server);
});
afterAll(() => server.close());

const statusesOf = async complaint =>
  (await asha.read(complaint)).history.map(entry => entry.status);
const reply = ({ id }, note) =>
  server.backOffice('POST', `/backoffice/complaints/${id}/comments`, { note });

const allowed = [
  'Open>InProgress',
  'Open>Resolved',
  'InProgress>Resolved',
  'Reopened>InProgress',
  'Reopened>Resolved',
];

test.each(
  COMPLAINT_STATUSES.flatMap(from => COMPLAINT_STATUSES.map(to => [from, to])),
)('the back office asks for %s to become %s', async (from, to) => {
  const before = await asha.complaintThatIs(from);
  const answer = await setStatus(server, before, to, 'Our note');
  const after = await asha.read(before);
  if (allowed.includes(`${from}>${to}`)) {
    expect(after.status).toBe(to);
    expect(after.history).toMatchObject([
      ...before.history,
      { status: to, note: 'Our note', by: 'Supplier' },
    ]);
  } else {
    expect(refusalOf(answer)).toEqual([409, 'MoveNotAllowed']);
    expect(answer.body.message).toContain(
      `is ${from}, so it cannot be set to ${to}`,
    );
    expect(after).toEqual(before);
  }
});

test.each([
  ['Open', 'NotResolved'],
  ['InProgress', 'NotResolved'],
  ['Reopened', 'AlreadyReopened'],
  ['Closed', 'ReopenTimeOver'],
])(
  'reopening a complaint that is %s is refused as %s',
  async (status, code) => {
    expect(
      refusalOf(await asha.reopen(await asha.complaintThatIs(status))),
    ).toEqual([409, code]);
  },
);

test('acceptance 10: reopening after 3 days adds an entry and starts the answer time again', async () => {
  const complaint = await asha.complaintThatIs('Resolved');
  server.clock.advance(3 * DAY_MS);
  const now = server.clock.now();
  const { body } = await asha.reopen(complaint, ' Still no gas. ');
  expect(body).toMatchObject({
    status: 'Reopened',
    resolvedAt: null,
    reopenedAt: now.toISOString(),
  });
  expect(Date.parse(body.answerBy) - now).toBe(DAY_MS);
  expect(body.history).toMatchObject([
    ...complaint.history,
    { status: 'Reopened', note: 'Still no gas.', by: 'Customer' },
  ]);
});

describe('around 7 days', () => {
  test('a second before, the sweep leaves it and it reopens', async () => {
    const complaint = await asha.complaintThatIs('Resolved');
    server.clock.advance(SEVEN_DAYS_MS - SECOND_MS);
    await server.runSweeps();
    expect((await asha.reopen(complaint)).body.status).toBe('Reopened');
    server.clock.advance(2 * SECOND_MS);
    await server.runSweeps();
    expect((await asha.read(complaint)).status).toBe('Reopened');
  });

  test.each([0, SECOND_MS])(
    '%i ms after, it is too late even before the sweep closes it',
    async past => {
      const complaint = await asha.complaintThatIs('Resolved');
      server.clock.advance(SEVEN_DAYS_MS + past);
      expect(refusalOf(await asha.reopen(complaint))).toEqual([
        409,
        'ReopenTimeOver',
      ]);
      await server.runSweeps();
      expect(await asha.read(complaint)).toMatchObject({
        status: 'Closed',
        resolvedAt: complaint.resolvedAt,
      });
    },
  );
});

describe('races', () => {
  test('of many reopens at once, one wins', async () => {
    const complaint = await asha.complaintThatIs('Resolved');
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => asha.reopen(complaint)),
    );
    expect(
      replies.filter(({ status }) => status !== 200).map(refusalOf),
    ).toEqual(Array(9).fill([409, 'AlreadyReopened']));
    expect(await statusesOf(complaint)).toEqual([
      'Open',
      'Resolved',
      'Reopened',
    ]);
  });

  /** Holds the complaint's lock until each racer in turn is queued behind it. */
  async function raceInOrder({ id }, racers) {
    const holder = await server.db.$client.connect();
    await holder.query('begin');
    await holder.query('select from complaints where id = $1 for update', [id]);
    const running = [];
    for (const start of racers) {
      running.push(start());
      await vi.waitFor(async () => {
        const { rowCount } = await server.db.$client.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        expect(rowCount).toBe(running.length);
      }, 20_000);
    }
    await holder.query('commit');
    holder.release();
    await Promise.all(running);
  }

  test.each([
    [['reopen', 'close'], 'Reopened'],
    [['close', 'reopen'], 'Closed'],
    [['close', 'close'], 'Closed'],
  ])('%j on instances a second apart ends %s, once', async (order, outcome) => {
    const complaint = await asha.complaintThatIs('Resolved');
    server.clock.advance(SEVEN_DAYS_MS - SECOND_MS);
    const ahead = {
      now: () => new Date(server.clock.now().getTime() + SECOND_MS),
    };
    const racers = {
      reopen: () => asha.reopen(complaint),
      close: () => closeDueComplaints({ ...server.services, clock: ahead }),
    };
    await raceInOrder(
      complaint,
      order.map(name => racers[name]),
    );
    expect(await statusesOf(complaint)).toEqual(['Open', 'Resolved', outcome]);
  });
});

test('each change that the author did not make is one notice', async () => {
  const complaint = await asha.complaintThatIs('InProgress');
  await asha.comment(complaint, 'Any news?');
  await reply(complaint, 'Tomorrow.');
  await setStatus(server, complaint, 'Resolved');
  await asha.reopen(complaint);
  await setStatus(server, complaint, 'Resolved');
  server.clock.advance(SEVEN_DAYS_MS);
  await server.runSweeps();
  await server.runSweeps();
  const { body } = await asha.call('GET', '/notices');
  expect(body.notices).toMatchObject(
    ['InProgress', 'InProgress', 'Resolved', 'Resolved', 'Closed'].map(
      status => ({
        kind: 'ComplaintChanged',
        complaintId: complaint.id,
        reference: complaint.reference,
        status,
      }),
    ),
  );
});

test('a change stays unread until the entry that holds it has been shown', async () => {
  const complaint = await asha.complaintThatIs('InProgress');
  const unreadAfterSeeing = async entries =>
    (await asha.call('POST', `/complaints/${complaint.id}/seen`, { entries }))
      .body.unread;
  await reply(complaint, 'An engineer is on the way.');
  expect(await unreadAfterSeeing(2)).toBe(true);
  expect(await unreadAfterSeeing(99)).toBe(false);
  expect(await unreadAfterSeeing(1)).toBe(false);
  expect((await asha.comment(complaint, 'Thanks')).body.unread).toBe(false);
  expect((await setStatus(server, complaint, 'Resolved')).body.unread).toBe(
    true,
  );
});

describe('comments', () => {
  test('a repeat adds nothing, and only an open complaint takes a new one', async () => {
    const complaint = await asha.complaintThatIs('InProgress');
    const requestId = randomUUID();
    const send = () => asha.comment(complaint, 'I am home after 5.', requestId);
    await Promise.all([send(), send()]);
    expect(
      refusalOf(await asha.comment(complaint, 'Other words', requestId)),
    ).toEqual([409, 'RequestIdReused']);
    expect(refusalOf(await asha.comment(complaint, '  '))).toEqual([
      400,
      'InvalidInput',
    ]);
    await setStatus(server, complaint, 'Resolved');
    expect(refusalOf(await asha.comment(complaint, 'Too late'))).toEqual([
      409,
      'ComplaintNotOpen',
    ]);
    expect(
      (await send()).body.history.filter(entry => entry.kind === 'Comment'),
    ).toMatchObject([
      { status: 'InProgress', by: 'Customer', note: 'I am home after 5.' },
    ]);
  });

  test("the author's limit does not silence the supplier", async () => {
    const complaint = await asha.complaintThatIs('Open');
    for (let n = 0; n < MOST_COMMENTS; n++)
      await asha.comment(complaint, `Note ${n}`);
    expect(refusalOf(await asha.comment(complaint, 'One more'))).toEqual([
      409,
      'TooManyComments',
    ]);
    expect((await reply(complaint, 'We hear you.')).status).toBe(200);
  });
});
