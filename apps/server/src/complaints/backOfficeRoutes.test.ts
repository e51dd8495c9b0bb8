import { DAY_MS, HOUR_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  addComplainant,
  refusalOf,
  setStatus,
} from '../testing/testComplaints';
import { jpegPhoto } from '../testing/testPhotos';
import { startTestServer } from '../testing/testServer';

let server;
let asha;
let ravi;
const made = {};

beforeAll(async () => {
  server = await startTestServer();
  [asha, ravi] = [await addComplainant(server), await addComplainant(server)];
  made.closed = await asha.complaintThatIs('Closed');
  made.billing = await asha.complaintThatIs('InProgress', {
    category: 'Billing',
  });
  made.noGas = await ravi.complaintThatIs('Open');
  made.resolved = await asha.complaintThatIs('Resolved');
  server.clock.advance(DAY_MS + HOUR_MS);
  made.reopened = await ravi.complaintThatIs('Reopened');
  made.leak = await asha.complaintThatIs('Open', { category: 'Leak' });
});
afterAll(() => server.close());

const get = path => server.backOffice('GET', `/backoffice/complaints${path}`);
const namesIn = ({ items }) =>
  items.map(({ id }) => Object.keys(made).find(name => made[name].id === id));

test.each([
  ['', ['leak', 'noGas', 'reopened', 'billing']],
  [
    'status=All',
    ['leak', 'noGas', 'reopened', 'billing', 'resolved', 'closed'],
  ],
  ['status=Open', ['leak', 'noGas']],
  ['status=Resolved', ['resolved']],
  ['status=Closed', ['closed']],
  ['category=Billing', ['billing']],
  ['overdue=true&status=All', ['noGas']],
])(
  'the queue with "%s" is the same whole and page by page',
  async (filter, names) => {
    expect(namesIn((await get(`?${filter}`)).body)).toEqual(names);
    const pages = [(await get(`?${filter}&limit=1`)).body];
    while (pages.at(-1).nextCursor)
      pages.push(
        (await get(`?${filter}&limit=1&cursor=${pages.at(-1).nextCursor}`))
          .body,
      );
    expect(pages.flatMap(namesIn)).toEqual(names);
  },
);

test('the queue can be kept to one consumer number', async () => {
  expect(
    namesIn((await get(`?consumerNumber=${ravi.meter.consumerNumber}`)).body),
  ).toEqual(['noGas', 'reopened']);
  expect((await get('?consumerNumber=12')).body.message).toContain(
    '10 to 12 digits',
  );
});

test('a complaint is found by its reference, however that is quoted', async () => {
  const { id, reference } = made.noGas;
  for (const quoted of [
    id,
    reference,
    reference.replace('C-', 'c '),
    reference.slice(2),
  ]) {
    expect((await get(`/${encodeURIComponent(quoted)}`)).body).toMatchObject({
      id,
      overdue: true,
      contact: ravi.user.phone,
      consumerNumber: ravi.meter.consumerNumber,
    });
  }
  expect(refusalOf(await get('/C-1'))).toEqual([404, 'ComplaintNotFound']);
  expect(refusalOf(await get('/nonsense'))).toEqual([404, 'ComplaintNotFound']);
});

test("a customer's session cannot change a status", async () => {
  const reply = await ravi.call(
    'POST',
    `/backoffice/complaints/${made.noGas.id}/status`,
    { status: 'Resolved' },
  );
  expect(reply.status).toBe(401);
});

test("a deleted account's complaint stays with the supplier, detached, and can still be answered", async () => {
  const leaver = await addComplainant(server);
  const [used, unused] = [
    await leaver.upload(await jpegPhoto()),
    await leaver.upload(await jpegPhoto()),
  ];
  const { body: complaint } = await leaver.raise({ photoIds: [used.body.id] });
  expect((await leaver.call('DELETE', '/account')).status).toBeLessThan(300);

  const { body } = await setStatus(server, complaint, 'Resolved');
  expect(body).toMatchObject({
    userId: null,
    contact: null,
    status: 'Resolved',
    description: complaint.description,
  });
  expect((await server.backOffice('GET', body.photoUrls[0])).status).toBe(200);
  const kept = await server.db.$client.query(
    'select from complaint_photos where id = $1',
    [unused.body.id],
  );
  expect(kept.rowCount).toBe(0);
});
