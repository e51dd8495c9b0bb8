import { addMeter } from '@smart-gas-meter/server/testing/testMeters';
import { startPaymentServer } from '@smart-gas-meter/server/testing/testPayments';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
  vi,
} from 'vitest';
import { openBackOfficeDesk } from '../../../testing/backOfficeDesk';

let desk;
beforeAll(async () => {
  desk = await openBackOfficeDesk();
});
afterAll(() => desk.close());

let server;
let meter;
beforeEach(async () => {
  server = await startPaymentServer();
  meter = await addMeter(server, { firmware: { keyExpiryNumber: 1 } });
  vi.stubEnv('SERVER_URL', server.url);
});
afterEach(() => server.close());

const payments = async (...words) => (await desk.run('payments', ...words)).out;

test('a payment is followed from waiting, through a failed token, to its refund', async () => {
  const { reference, creditToken } = await server.pay(meter);
  expect(await payments('show', reference)).toContain(creditToken.token);
  expect(await payments('undelivered')).toContain(reference);
  expect(await payments('failed')).toBe('No token has failed.\n');
  expect(
    await desk.run('payments', 'refund', reference, 'Asked'),
  ).toMatchObject({
    status: 1,
    err: expect.stringContaining('still works at the meter'),
  });

  await server.enter(meter, creditToken.token);
  expect(await payments('failed')).toMatch(/Failed \(KeyExpired\) +allowed/);

  expect(await payments('refund', reference, 'Key expired')).toBe(
    'Refunded 500.00 INR.\n',
  );
  expect(JSON.parse(await payments('check', reference, '--json')).status).toBe(
    'Refunded',
  );
});

test("a removed meter's tokens are closed or refunded by its lifetime total", async () => {
  const keyedIn = await server.pay(meter);
  const lost = await server.pay(meter, { amount: 1000 });
  expect(
    await payments('meter-removed', meter.serial, '500', 'Flooded'),
  ).toMatch(new RegExp(`${lost.reference}.*allowed`));
  expect(await payments('close', keyedIn.reference, 'Keyed in')).toContain(
    '500.02624',
  );
  expect(await payments('show', keyedIn.reference)).toMatch(
    /Flooded[^]*Keyed in/,
  );
  expect(await payments('refund', lost.reference, 'Meter dead')).toContain(
    'Refunded',
  );
  expect((await desk.run('audit')).status).toBe(0);
});

test('audit exits 1 while there is a fault, and 0 once it is resolved', async () => {
  const payment = await server.startPayment(meter);
  await server.gatewaySays(payment, 'Success', { amountReceived: 100 });
  expect(await desk.run('audit')).toMatchObject({
    status: 1,
    out: expect.stringContaining(payment.reference),
  });
  expect(await payments('discrepancies')).toContain(payment.gatewayRef);

  await payments('resolve', payment.gatewayRef, 'Refunded by hand');

  expect(await desk.run('audit')).toMatchObject({
    status: 0,
    out: 'Every payment, token and meter agrees.\n',
  });
});

test('an unknown reference or meter ends the command with the reason', async () => {
  expect((await desk.run('payments', 'show', 'NOPE')).err).toContain(
    'that payment',
  );
  expect((await desk.run('accept-credit', '1')).err).toContain('that meter');
});
