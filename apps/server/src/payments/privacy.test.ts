import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
let meter;
let user;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server);
  user = await addUser(server, { meters: [meter] });
});

const listFor = async ({ token }, path) =>
  (await server.call('GET', `/meters/${meter.id}/${path}`, { token })).body;

test("a guest's payment has no user, even when the request carries a session", async () => {
  const payment = await server.startPayment(meter, { user, guest: true });
  expect(payment).toMatchObject({ guest: true, userId: null });
});

test('P8, P12: a guest needs only the id to pay and to find the result again, whatever has become of their session', async () => {
  const lapsed = { token: 'no-longer-valid' };
  const requestId = randomUUID();
  const paid = await server.pay(meter, {
    user: lapsed,
    guest: true,
    requestId,
  });
  server.clock.advance(DAY_MS);
  expect((await server.receipt(paid, lapsed)).status).toBe('Success');
});

test('a signed-in payment needs a session that is linked to the meter', async () => {
  const stranger = await addUser(server);
  const refusals = [
    await server.requestPayment(meter, { guest: false }),
    await server.requestPayment(meter, { user: stranger }),
  ];
  expect(refusals.map(({ body }) => body.code)).toEqual([
    'NotSignedIn',
    'MeterNotFound',
  ]);
});

test('only its payer can read or cancel a signed-in payment', async () => {
  const housemate = await addUser(server, { meters: [meter] });
  const payment = await server.startPayment(meter, { user });
  expect(payment).toMatchObject({ guest: false, userId: user.id });

  for (const act of [server.receipt, server.cancel]) {
    expect((await act(payment)).code).toBe('NotSignedIn');
    expect((await act(payment, housemate)).code).toBe('PaymentNotFound');
  }
  expect((await server.receipt(payment, user)).status).toBe('Pending');
});

test('the reference and the gateway id open no receipt', async () => {
  const { reference, gatewayRef } = await server.pay(meter);
  for (const id of [reference, gatewayRef, randomUUID()])
    expect((await server.receipt({ id })).code).toBe('PaymentNotFound');
});

test("a guest's receipt lasts while its credit waits, and for 7 days after delivery", async () => {
  const requestId = randomUUID();
  const paid = await server.pay(meter, { requestId });
  server.clock.advance(60 * DAY_MS);
  await server.enter(meter, paid.creditToken.token);
  server.clock.advance(7 * DAY_MS - MINUTE_MS);
  expect((await server.receipt(paid)).status).toBe('Success');

  server.clock.advance(MINUTE_MS);
  expect((await server.receipt(paid)).code).toBe('PaymentNotFound');
  expect((await server.requestPayment(meter, { requestId })).status).toBe(404);
});

test('linked users see payments and tokens newest first, a page at a time, and never who paid', async () => {
  const housemate = await addUser(server, { meters: [meter] });
  const made = [
    await server.pay(meter, { user, amount: 100 }),
    await server.cancel(await server.startPayment(meter, { amount: 200 })),
    await server.pay(meter, { amount: 300 }),
  ];
  const first = await listFor(housemate, 'payments?limit=2');
  const rest = await listFor(housemate, `payments?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items]).toMatchObject([
    { amount: '300.00', status: 'Success', tokenState: 'Issued' },
    { amount: '100.00', credited: '100.00624' },
    { amount: '200.00', status: 'Cancelled', tokenState: null },
  ]);
  expect(rest.nextCursor).toBeNull();

  const newest = await listFor(housemate, 'tokens?limit=1');
  const older = await listFor(housemate, `tokens?cursor=${newest.nextCursor}`);
  expect([...newest.items, ...older.items]).toEqual([
    made[2].creditToken,
    made[0].creditToken,
  ]);

  const shown = JSON.stringify([first, rest, newest, older]);
  for (const secret of [user.id, 'guest', ...made.map(({ id }) => id)])
    expect(shown).not.toContain(secret);
});

test('45 abandoned payments do not bury a paid one, or one that is at the bank', async () => {
  const paid = await server.pay(meter);
  const atBank = await server.startPayment(meter);
  await server.gatewaySays(atBank, 'Pending');
  for (let count = 0; count < 45; count++) await server.startPayment(meter);

  const first = await listFor(user, 'payments');
  const rest = await listFor(user, `payments?cursor=${first.nextCursor}`);

  expect(first.items.slice(0, 3)).toMatchObject([
    { reference: atBank.reference, abandoned: false },
    { reference: paid.reference, abandoned: false },
    { abandoned: true },
  ]);
  const references = [...first.items, ...rest.items].map(
    item => item.reference,
  );
  expect([references.length, new Set(references).size]).toEqual([47, 47]);
  expect((await listFor(user, 'payments?cursor=7')).code).toBe('InvalidInput');
});

test("a stranger sees none of a meter's payments or tokens", async () => {
  await server.pay(meter);
  const stranger = await addUser(server);
  for (const path of ['payments', 'tokens'])
    expect((await listFor(stranger, path)).code).toBe('MeterNotFound');
  const waiting = await server.call('GET', '/waiting-tokens', stranger);
  expect(waiting.body.tokens).toEqual([]);
});

test("a payment outlives its payer's account, is still credited, and does not become a guest's", async () => {
  const payment = await server.startPayment(meter, { user });
  const deleted = await server.call('DELETE', '/account', {
    token: user.token,
  });
  expect(deleted.status).toBeLessThan(300);

  await server.gatewaySays(payment, 'Success');

  expect(server.sentTo(meter)).toHaveLength(1);
  const next = await addUser(server, { meters: [meter] });
  expect((await listFor(next, 'payments')).items).toMatchObject([
    { reference: payment.reference, status: 'Success' },
  ]);
  expect((await server.receipt(payment)).code).toBe('NotSignedIn');
  expect((await server.receipt(payment, next)).code).toBe('PaymentNotFound');
});

test('no token, payment id, phone or consumer number reaches the log, even when everything fails', async () => {
  const paid = await server.pay(meter, { user });
  const open = await server.startPayment(meter);
  const { token } = paid.creditToken;
  server.sms.send = async (to, text) => {
    throw new Error(`Cannot send to ${to}: ${text}`);
  };
  await server.simulated.setSwitches({ down: true });
  await server.requestPayment(meter);
  await server.cancel(open);
  await server.sweepAfter(15 * MINUTE_MS);
  await server.db.execute(sql`
    alter table credit_tokens add check (credited < 0) not valid;
    alter table try_counts add check (tries < 0) not valid`);
  expect(await server.gatewaySays(open, 'Success')).toBe(0);
  await server.call('POST', '/quickpay/lookup', {
    body: { consumerNumber: meter.consumerNumber },
  });

  const log = server.logLines.join('');
  for (const heard of ['gateway gave no', 'be tried again', 'request failed'])
    expect(log).toContain(heard);
  for (const secret of [
    token,
    `${token.slice(0, 4)} ${token.slice(4, 8)}`,
    paid.id,
    open.id,
    open.gatewayRef,
    meter.mobile.slice(3),
    user.phone.slice(3),
    meter.consumerNumber,
  ]) {
    expect(log).not.toContain(secret);
  }
});
