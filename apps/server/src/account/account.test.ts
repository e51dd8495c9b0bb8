import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addComplainant } from '../testing/testComplaints';
import { startPaymentServer } from '../testing/testPayments';
import { signIn } from '../testing/testSignIn';
import { addUser } from '../testing/testUsers';

let server;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());

const change = (user, body) =>
  server.call('PATCH', '/settings', { ...user, body });

test('each setting changes by itself', async () => {
  const user = await addUser(server);
  const read = async () => (await server.call('GET', '/settings', user)).body;
  expect(await read()).toEqual({
    userId: user.id,
    notifyOn: true,
    language: null,
    lowBalanceThreshold: null,
  });
  await change(user, { lowBalanceThreshold: 150 });
  await change(user, { notifyOn: false });
  expect(await read()).toMatchObject({
    notifyOn: false,
    lowBalanceThreshold: '150.00',
  });
  await change(user, { lowBalanceThreshold: null });
  expect(await read()).toMatchObject({
    notifyOn: false,
    lowBalanceThreshold: null,
  });
});

test.each([
  [{ lowBalanceThreshold: -1 }, /lowBalanceThreshold.*0 to 100000/],
  [{ lowBalanceThreshold: '100001' }, /lowBalanceThreshold.*0 to 100000/],
  [{ lowBalanceThreshold: '' }, /lowBalanceThreshold/],
  [{ notifyOn: 'no' }, /notifyOn/],
  [{ name: 'Someone' }, /must hold notifyOn, lowBalanceThreshold or language/],
])('%j is refused with its cause', async (body, cause) => {
  const reply = await change(await addUser(server), body);
  expect([reply.status, reply.body.message]).toEqual([
    400,
    expect.stringMatching(cause),
  ]);
});

test('deletion leaves no trace of the user, and keeps payments and complaints for the supplier', async () => {
  const { user, meter, complaintThatIs } = await addComplainant(server);
  const housemate = await addUser(server, { meters: [meter] });
  const payment = await server.pay(meter, { user });
  const complaint = await complaintThatIs('InProgress');
  await change(user, { notifyOn: false });
  expect((await server.call('DELETE', '/account', user)).status).toBe(200);

  const { rows } = await server.db.execute(
    sql`select schema_to_xml('public', true, false, '')::text as everything`,
  );
  expect(rows[0].everything).toContain(housemate.id);
  expect(
    [user.id, user.phone].filter(trace => rows[0].everything.includes(trace)),
  ).toEqual([]);

  const history = await server.call(
    'GET',
    `/meters/${meter.id}/payments`,
    housemate,
  );
  expect(history.body.items).toMatchObject([
    { reference: payment.reference, status: 'Success' },
  ]);
  expect(
    (await server.backOffice('GET', `/backoffice/complaints/${complaint.id}`))
      .status,
  ).toBe(200);

  const afresh = await signIn(server, user.phone);
  expect(afresh.user.id).not.toBe(user.id);
  expect((await server.call('GET', '/meters', afresh)).body.meters).toEqual([]);
  expect((await server.call('GET', '/settings', afresh)).body.notifyOn).toBe(
    true,
  );
  expect(
    (await server.call('GET', `/payments/${payment.id}`, afresh)).status,
  ).toBe(404);
});
