import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { signatureOf } from '@smart-gas-meter/sandbox/gateway/webhooks';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter, meterRow } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';
import { creditTokens } from '../tokens/tables';
import { payments } from './tables';

let server;
let meter;
beforeAll(async () => {
  server = await startPaymentServer({
    environment: { GATEWAY_TIMEOUT_MS: '2000' },
  });
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.simulated.setSwitches({ down: false, delayMs: 0 });
  meter = await addMeter(server);
});

const countOf = table => server.db.$count(table, eq(table.supplyId, meter.id));

test('acceptance 2: a guest pays 500 and gets a reference and a token that the meter takes', async () => {
  const payment = await server.startPayment(meter);
  expect(payment).toMatchObject({
    status: 'Pending',
    amount: '500.00',
    currency: 'INR',
    guest: true,
    userId: null,
    creditToken: null,
    reference: expect.stringMatching(/^[0-9A-Z]{10}$/),
  });
  expect((await fetch(payment.checkoutUrl)).status).toBe(200);

  await server.gatewaySays(payment, 'Success');

  const { status, checkoutUrl, creditToken } = await server.receipt(payment);
  expect([status, checkoutUrl]).toEqual(['Success', null]);
  expect(creditToken).toMatchObject({
    state: 'Issued',
    amount: '500.00',
    credited: '500.02624',
  });
  expect(meter.device.keyIn(creditToken.token, server.clock.now())).toBe(
    'Applied',
  );
});

test('the gateway learns what rebuilds the payment, and nothing of the customer or the key to the receipt', async () => {
  const payment = await server.startPayment(meter);
  const record = server.simulated.payment(payment.gatewayRef);
  expect(record).toMatchObject({
    description: payment.reference,
    amount: 50_000,
    currency: 'INR',
    authenticationType: 'three_ds',
    metadata: { supplyId: meter.id, serial: meter.serial },
  });
  for (const secret of [
    payment.id,
    meter.consumerNumber,
    meter.customerName,
    meter.mobile.slice(3),
  ])
    expect(JSON.stringify(record)).not.toContain(secret);
});

test.each([
  [99, 'from 100 to 10000'],
  [10_001, 'from 100 to 10000'],
  [-500, 'from 100 to 10000'],
  [1e300, 'from 100 to 10000'],
  [100.5, 'whole number'],
])('P15: the amount %d is refused with the reason', async (amount, reason) => {
  const { status, body } = await server.requestPayment(meter, { amount });
  expect([status, body.code]).toEqual([400, 'AmountOutOfRange']);
  expect(body.message).toContain(reason);
  expect(await countOf(payments)).toBe(0);
});

test.each([
  { amount: '500' },
  { requestId: 'mine' },
  { meterId: "' or 1=1" },
  { guest: 'true' },
])('%o is refused, naming the field', async fields => {
  const { status, body } = await server.requestPayment(meter, fields);
  expect(status).toBe(400);
  expect(body.message).toContain(Object.keys(fields)[0]);
});

test('a payment for a meter that does not exist is refused', async () => {
  const { status, body } = await server.requestPayment({ id: randomUUID() });
  expect([status, body.code]).toEqual([404, 'MeterNotFound']);
});

test('P6: one request id gives one payment, sent at once or again later; a new id gives another', async () => {
  const requestId = randomUUID();
  const twins = await Promise.all(
    Array.from({ length: 6 }, () => server.startPayment(meter, { requestId })),
  );
  const again = await server.startPayment(meter, {
    requestId: requestId.toUpperCase(),
    meterId: meter.id.toUpperCase(),
  });
  for (const twin of twins) expect(twin).toEqual(again);
  expect(await countOf(payments)).toBe(1);

  const deliberate = await server.startPayment(meter);
  expect(deliberate.id).not.toBe(again.id);
});

test('P6: a request id sent again after success gives the receipt', async () => {
  const requestId = randomUUID();
  const paid = await server.pay(meter, { requestId });
  expect(await server.startPayment(meter, { requestId })).toEqual(paid);
});

test('P6, P13: a request id with another amount, meter or payer is refused', async () => {
  const requestId = randomUUID();
  await server.startPayment(meter, { requestId });
  const other = await addMeter(server);
  const user = await addUser(server, { meters: [meter] });
  for (const fields of [{ amount: 200 }, { meterId: other.id }, { user }]) {
    const { status, body } = await server.requestPayment(meter, {
      requestId,
      ...fields,
    });
    expect([status, body.code]).toEqual([409, 'RequestIdReused']);
  }
});

test('P13: a token works only on the meter that the payment names', async () => {
  const other = await addMeter(server);
  const { creditToken, serial } = await server.pay(other);
  const now = server.clock.now();
  expect(serial).toBe(other.serial);
  expect(meter.device.keyIn(creditToken.token, now)).not.toBe('Applied');
  expect(other.device.keyIn(creditToken.token, now)).toBe('Applied');
});

test('a gateway that is down gives a clear refusal, and the same request works once it is back', async () => {
  const requestId = randomUUID();
  await server.simulated.setSwitches({ down: true });
  const { status, body } = await server.requestPayment(meter, { requestId });
  expect([status, body.code]).toEqual([503, 'GatewayUnavailable']);

  await server.simulated.setSwitches({ down: false });
  const payment = await server.startPayment(meter, { requestId });
  expect(payment.status).toBe('Pending');
  expect(await countOf(payments)).toBe(1);
});

test('a request that gets through after a long outage has its whole time in which to pay', async () => {
  const requestId = randomUUID();
  await server.simulated.setSwitches({ down: true });
  await server.requestPayment(meter, { requestId });
  await server.sweepAfter(14 * MINUTE_MS);
  await server.simulated.setSwitches({ down: false });
  const payment = await server.startPayment(meter, { requestId });

  await server.sweepAfter(14 * MINUTE_MS);
  expect((await server.receipt(payment)).checkoutUrl).not.toBeNull();
  await server.sweepAfter(MINUTE_MS);
  expect((await server.receipt(payment)).status).toBe('Cancelled');
});

test('a gateway that opens the payment but answers too late is not asked to open a second', async () => {
  const requestId = randomUUID();
  const before = server.simulated.all().length;
  await server.simulated.setSwitches({ delayMs: 2_500 });
  expect((await server.requestPayment(meter, { requestId })).status).toBe(503);

  await server.simulated.setSwitches({ delayMs: 0 });
  const payment = await server.startPayment(meter, { requestId });
  expect(server.simulated.all()).toHaveLength(before + 1);
  expect((await fetch(payment.checkoutUrl)).status).toBe(200);
});

test.each([{ down: true }, { delayMs: 2_500 }])(
  'a payment that met a gateway with %o and was never retried leaves no orphan',
  async switches => {
    const user = await addUser(server, { meters: [meter] });
    await server.simulated.setSwitches(switches);
    await server.requestPayment(meter);
    await server.simulated.setSwitches({ down: false, delayMs: 0 });

    await server.sweepAfter(15 * MINUTE_MS);

    const [row] = await server.db
      .select()
      .from(payments)
      .where(eq(payments.supplyId, meter.id));
    expect(row.status).toBe('Cancelled');
    expect(server.simulated.all().map(one => one.status)).not.toContain(
      'requires_payment_method',
    );
    const history = await server.call('GET', `/meters/${meter.id}/payments`, {
      token: user.token,
    });
    expect(history.body.items).toEqual([]);
  },
);

test('P5: one webhook five times, some at once, gives one token and leaves the balance to the meter', async () => {
  const payment = await server.startPayment(meter);
  expect(await server.gatewaySays(payment, 'Success', { webhooks: 4 })).toBe(4);
  const first = await server.receipt(payment);
  expect(await server.gatewaySays(payment, 'Success')).toBe(1);

  expect(await server.receipt(payment)).toEqual(first);
  expect(await countOf(creditTokens)).toBe(1);
  expect((await meterRow(server, meter)).balance).toBe(meter.balance);
});

function postWebhook(content, sign) {
  const body = JSON.stringify({ content });
  const signature = sign(body);
  return server.call('POST', '/webhooks/gateway', {
    body,
    headers: {
      'content-type': 'application/json',
      ...(signature && { 'x-webhook-signature-512': signature }),
    },
  });
}
const signedWell = body =>
  signatureOf(server.settings.GATEWAY_WEBHOOK_KEY, body);

test.each([
  ['no signature', () => undefined],
  ['another key', body => signatureOf('guess', body)],
  ['the signature of another body', body => signedWell(`${body} `)],
  ['half a signature', body => signedWell(body).slice(0, 64)],
])('a webhook with %s credits nothing', async (_name, sign) => {
  const payment = await server.startPayment(meter);
  const object = {
    payment_id: payment.gatewayRef,
    status: 'succeeded',
    amount: 50_000,
    currency: 'INR',
  };
  const reply = await postWebhook({ type: 'payment_details', object }, sign);
  expect([reply.status, reply.body.code]).toEqual([401, 'BadSignature']);
  expect((await server.receipt(payment)).status).toBe('Pending');
});

test('a signed event of a kind that we do not use is acknowledged, and an empty post is refused', async () => {
  const event = { type: 'dispute_details', object: {} };
  expect((await postWebhook(event, signedWell)).status).toBe(200);
  expect((await server.call('POST', '/webhooks/gateway')).status).toBe(401);
});

test('T10: payments for one meter in one minute get tokens that are all accepted', async () => {
  const receipts = await Promise.all(
    Array.from({ length: 5 }, () => server.pay(meter)),
  );
  const outcomes = receipts.map(({ creditToken }) =>
    meter.device.keyIn(creditToken.token, server.clock.now()),
  );
  expect(outcomes).toEqual(Array(5).fill('Applied'));
});

test('new payments from one address are limited, but asking again about one is not', async () => {
  const limited = await startPaymentServer({
    environment: { PAYMENTS_PER_MINUTE: '3' },
  });
  try {
    const own = await addMeter(limited);
    const requestId = randomUUID();
    await limited.startPayment(own, { requestId });
    const burst = await Promise.all(
      Array.from({ length: 6 }, () => limited.requestPayment(own)),
    );
    expect(burst.map(reply => reply.status).sort()).toEqual([
      200, 200, 429, 429, 429, 429,
    ]);
    expect((await limited.requestPayment(own, { requestId })).status).toBe(200);
    const address = '203.0.113.9';
    expect((await limited.requestPayment(own, { address })).status).toBe(200);
  } finally {
    await limited.close();
  }
});
