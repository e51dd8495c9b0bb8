import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@smart-gas-meter/domain/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { meterLinks } from '../supplies/tables';
import { payments } from '../payments/tables';
import {
  addComplainant,
  refusalOf,
  setStatus,
} from '../testing/testComplaints';
import { startTestServer } from '../testing/testServer';

let server;
let asha;
beforeAll(async () => {
  server = await startTestServer({ environment: { COMPLAINTS_PER_DAY: '6' } });
});
beforeEach(async () => {
  asha = await addComplainant(server);
});
afterAll(() => server.close());

const listOf = async (customer, query = '') =>
  (await customer.call('GET', `/complaints${query}`)).body;

test('a new complaint is Open, with a reference and one entry', async () => {
  const at = server.clock.now().toISOString();
  const { body } = await asha.raise({ description: '  No gas at the hob.\n' });
  expect(body).toMatchObject({
    reference: expect.stringMatching(/^C-\d{6}$/),
    meterId: asha.meter.id,
    serial: asha.meter.serial,
    userId: asha.user.id,
    category: 'NoGas',
    description: 'No gas at the hob.',
    photoUrls: [],
    status: 'Open',
    createdAt: at,
    resolvedAt: null,
    unread: false,
    history: [
      { kind: 'Change', status: 'Open', at, note: null, by: 'Customer' },
    ],
  });
  expect(await asha.read(body)).toEqual(body);
});

test.each([
  ['Leak', 24],
  ['NoGas', 24],
  ['RechargeNotCredited', 24],
  ['MeterFault', 168],
  ['Billing', 168],
  ['Other', 168],
])('%s is to be answered in %i hours', async (category, hours) => {
  const { body } = await asha.raise({ category });
  expect(Date.parse(body.answerBy) - Date.parse(body.createdAt)).toBe(
    hours * HOUR_MS,
  );
});

test('C5: a request sent many times at once gives one complaint', async () => {
  const requestId = randomUUID();
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => asha.raise({ requestId })),
  );
  const { items } = await listOf(asha);
  expect(items).toHaveLength(1);
  expect(replies.map(reply => reply.body.id)).toEqual(
    Array(20).fill(items[0].id),
  );
});

test('C5: a request id with other details is refused, and finds the first complaint', async () => {
  const requestId = randomUUID();
  const first = await asha.raise({ requestId });
  await asha.raise();
  expect(refusalOf(await asha.raise({ requestId, category: 'Other' }))).toEqual(
    [409, 'RequestIdReused'],
  );
  expect((await listOf(asha, `?requestId=${requestId}`)).items).toEqual([
    first.body,
  ]);
});

test.each([
  'गैस नहीं आ रही है 🔥👨‍👩‍👧',
  '🔥'.repeat(1000),
  `<img src=x onerror=alert(1)> =SUM(A1:A9) '); drop table complaints; --`,
])('C6: text comes back just as it was written (%#)', async description => {
  expect((await asha.raise({ description })).body.description).toBe(
    description,
  );
});

test.each([
  [
    { description: '🔥'.repeat(9) },
    'description: must have at least 10 characters',
  ],
  [
    { description: 'क'.repeat(1001) },
    'description: must have at most 1000 characters',
  ],
  [{ description: 'No gas \0 at all today' }, 'cannot be stored'],
  [{ category: 'Noise' }, 'category'],
  [
    { photoIds: Array.from({ length: 4 }, () => randomUUID()) },
    'at most 3 photos',
  ],
  [{ photoIds: Array(2).fill(randomUUID()) }, 'names a photo twice'],
])('bad input is refused with its cause (%#)', async (fields, cause) => {
  const reply = await asha.raise(fields);
  expect(refusalOf(reply)).toEqual([400, 'InvalidInput']);
  expect(reply.body.message).toContain(cause);
});

test("a complaint needs a linked meter, and is hidden from the meter's other accounts", async () => {
  const stranger = await addComplainant(server);
  expect(refusalOf(await stranger.raise({ meterId: asha.meter.id }))).toEqual([
    404,
    'MeterNotFound',
  ]);

  const complaint = await asha.complaintThatIs('Resolved');
  const housemate = await addComplainant(server, asha.meter);
  const replies = [
    await housemate.call('GET', `/complaints/${complaint.id}`),
    await housemate.reopen(complaint),
    await housemate.comment(complaint, 'Hello'),
    await housemate.call('POST', `/complaints/${complaint.id}/seen`, {
      entries: 2,
    }),
  ];
  expect(replies.map(refusalOf)).toEqual(
    Array(4).fill([404, 'ComplaintNotFound']),
  );
  expect((await listOf(housemate)).items).toEqual([]);
  expect(await asha.read(complaint)).toEqual(complaint);
});

test("a complaint can name one of its meter's payments, and no other's", async () => {
  const now = server.clock.now();
  await server.db.insert(payments).values({
    requestId: randomUUID(),
    reference: 'GAS-7K2M9Q',
    gatewayRef: 'pay_1',
    supplyId: asha.meter.id,
    guest: true,
    amount: 500_00000,
    currency: 'INR',
    tid: 1,
    creditTotalBefore: 0,
    status: 'Failed',
    createdAt: now,
    expiresAt: now,
  });
  const about = {
    category: 'RechargeNotCredited',
    paymentReference: 'GAS-7K2M9Q',
  };
  const { body } = await asha.raise(about);
  expect(body.paymentReference).toBe('GAS-7K2M9Q');
  expect(
    (await server.backOffice('GET', `/backoffice/complaints/${body.id}`)).body
      .payment,
  ).toMatchObject({ amount: '500.00', status: 'Failed' });
  const stranger = await addComplainant(server);
  expect(refusalOf(await stranger.raise(about))).toEqual([
    404,
    'PaymentNotFound',
  ]);
});

test('C3: resolved twice without a fix, a complaint takes one linked follow-up', async () => {
  const first = await asha.complaintThatIs('Resolved');
  const followUp = fields => asha.raise({ followUpOf: first.id, ...fields });
  expect(refusalOf(await followUp())).toEqual([409, 'FollowUpNotAllowed']);
  await asha.reopen(first);
  expect(refusalOf(await followUp())).toEqual([409, 'FollowUpNotAllowed']);
  await setStatus(server, first, 'Resolved');
  expect(refusalOf(await asha.reopen(first))).toEqual([409, 'AlreadyReopened']);

  const stranger = await addComplainant(server);
  expect(refusalOf(await followUp({ meterId: stranger.meter.id }))).toEqual([
    409,
    'FollowUpNotAllowed',
  ]);
  expect(refusalOf(await stranger.raise({ followUpOf: first.id }))).toEqual([
    404,
    'ComplaintNotFound',
  ]);

  await server.db.delete(meterLinks).where(eq(meterLinks.userId, asha.user.id));
  const { body: second } = await followUp();
  expect(second.followUpOf).toEqual({
    id: first.id,
    reference: first.reference,
  });
  expect((await asha.read(first)).followUp).toEqual({
    id: second.id,
    reference: second.reference,
  });
  expect(refusalOf(await followUp())).toEqual([409, 'FollowUpNotAllowed']);
});

test("the day's limit refuses one more complaint, but not a leak or a repeat", async () => {
  const requestId = randomUUID();
  await asha.raise({ requestId });
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => asha.raise()),
  );
  expect(
    replies.filter(reply => reply.status !== 200).map(reply => reply.body),
  ).toMatchObject([{ code: 'TooManyTries', retryAfterSeconds: 86_400 }]);
  expect((await asha.raise({ category: 'Leak' })).status).toBe(200);
  expect((await asha.raise({ requestId })).status).toBe(200);
  server.clock.advance(DAY_MS);
  expect((await asha.raise()).status).toBe(200);
});

test('the list pages through open, resolved and closed complaints, newest first in each', async () => {
  const made = [];
  for (const status of ['Open', 'Closed', 'Reopened', 'Resolved', 'InProgress'])
    made.push(await asha.complaintThatIs(status));
  const pages = [await listOf(asha, '?limit=2')];
  while (pages.at(-1).nextCursor)
    pages.push(
      await listOf(asha, `?limit=2&cursor=${pages.at(-1).nextCursor}`),
    );
  expect(pages.map(page => page.items.map(item => item.status))).toEqual([
    ['InProgress', 'Reopened'],
    ['Open', 'Resolved'],
    ['Closed'],
  ]);
  expect(pages[0].items[0]).toEqual(made.at(-1));
  expect((await listOf(asha, '?cursor=nonsense')).message).toContain('cursor');
});
