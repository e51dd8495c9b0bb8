import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';
import { findFile } from './paymentFiles';

let server;
let meter;
let payment;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.simulated.setSwitches({ down: false });
  meter = await addMeter(server);
  payment = await server.startPayment(meter);
});

const lost = { webhooks: 0 };
/** Read without polling, which would itself ask the gateway. */
const storedStatus = async () =>
  (await findFile(server.db, payment.reference)).payment.status;
const questionsAsked = () =>
  server.gatewayCalls.filter(call => call.includes(payment.gatewayRef)).length;
const statusAtGateway = () =>
  server.simulated.payment(payment.gatewayRef).status;

test('P1: with redirect and webhook lost, the server asks at 15 minutes and sends one token', async () => {
  await server.gatewaySays(payment, 'Success', lost);
  await server.sweepAfter(15 * MINUTE_MS - 1);
  expect(questionsAsked()).toBe(0);

  server.clock.advance(1);
  await Promise.all([server.runSweeps(), server.runSweeps()]);

  expect(await storedStatus()).toBe('Success');
  const { creditToken } = await server.receipt(payment);
  expect(server.sentTo(meter)).toEqual([creditToken.token]);
  await server.sweepAfter(DAY_MS);
  expect(questionsAsked()).toBe(1);
});

test('a payment that nobody attempted is cancelled at the gateway at 15 minutes', async () => {
  await server.sweepAfter(15 * MINUTE_MS);
  expect(await server.receipt(payment)).toMatchObject({
    status: 'Cancelled',
    checkoutUrl: null,
  });
  expect(statusAtGateway()).toBe('cancelled');
});

test.each([
  ['Failed', 1],
  ['Failed', 0],
  ['Cancelled', 0],
])(
  'P2: %s, then confirmed 48 hours later with %d webhooks, succeeds and linked users are told once',
  async (outcome, webhooks) => {
    const user = await addUser(server, { meters: [meter] });
    await server.gatewaySays(payment, outcome);
    expect(await storedStatus()).toBe(outcome);
    await server.sweepAfter(48 * HOUR_MS);

    await server.gatewaySays(payment, 'Success', { webhooks });
    await server.sweepAfter(6 * HOUR_MS);
    expect(await storedStatus()).toBe('Success');

    await server.gatewaySays(payment, 'Success');
    expect(await server.noticesOf(user)).toMatchObject([
      {
        kind: 'PaymentConfirmedLate',
        reference: payment.reference,
        amount: '500.00',
      },
    ]);
  },
);

test('a failed payment is asked about at least every 6 hours for 3 days, then left to its webhook', async () => {
  await server.gatewaySays(payment, 'Failed');
  for (let quarter = 1; quarter <= 12; quarter++) {
    await server.sweepAfter(6 * HOUR_MS);
    expect(questionsAsked()).toBe(quarter);
  }
  await server.sweepAfter(30 * DAY_MS);
  expect(questionsAsked()).toBe(12);

  await server.gatewaySays(payment, 'Success');
  expect(await storedStatus()).toBe('Success');
});

test("a success in a payment's first week is found with no webhook, though the next look comes after that week", async () => {
  await server.gatewaySays(payment, 'Failed');
  await server.sweepAfter(6 * DAY_MS);
  await server.startPayment(meter);
  await server.sweepAfter(MINUTE_MS);
  await server.gatewaySays(payment, 'Success', lost);
  await server.sweepAfter(2 * DAY_MS);
  expect(await storedStatus()).toBe('Success');
});

test('the watch for a late success does not end on a question that got no answer', async () => {
  await server.gatewaySays(payment, 'Failed');
  await server.gatewaySays(payment, 'Success', lost);
  await server.simulated.setSwitches({ down: true });
  await server.sweepAfter(4 * DAY_MS);
  await server.simulated.setSwitches({ down: false });
  await server.sweepAfter(6 * HOUR_MS);
  expect(await storedStatus()).toBe('Success');
});

test('acceptance 4, P10: a cancel ends the payment at the gateway too, and can be repeated', async () => {
  const cancelled = await server.cancel(payment);
  expect(cancelled).toMatchObject({ status: 'Cancelled', creditToken: null });
  expect(statusAtGateway()).toBe('cancelled');
  expect(await server.cancel(payment)).toEqual(cancelled);
});

test('P3: closing the sheet after paying gives Success', async () => {
  await server.gatewaySays(payment, 'Success', lost);
  expect(await server.cancel(payment)).toMatchObject({
    status: 'Success',
    creditToken: { state: 'Issued' },
  });
});

test('P3: a cancelled payment that the bank completes anyway turns to Success on the open receipt', async () => {
  await server.cancel(payment);
  await server.gatewaySays(payment, 'Success', lost);
  server.clock.advance(5 * SECOND_MS);
  expect((await server.receipt(payment)).status).toBe('Success');
});

test('a cancel that the gateway does not answer stays Pending, and the sweep carries it out', async () => {
  await server.simulated.setSwitches({ down: true });
  expect(await server.cancel(payment)).toMatchObject({
    status: 'Pending',
    checkoutUrl: null,
  });
  await server.simulated.setSwitches({ down: false });
  await server.sweepAfter(MINUTE_MS);
  expect(await storedStatus()).toBe('Cancelled');
});

test.each([
  ['Success', 'Cancelled', 'Failed'],
  ['Success', 'Failed', 'Cancelled'],
  ['Cancelled', 'Success', 'Failed'],
  ['Cancelled', 'Failed', 'Success'],
  ['Failed', 'Success', 'Cancelled'],
  ['Failed', 'Cancelled', 'Success'],
])('P4: %s, %s, %s leaves Success', async (...outcomes) => {
  for (const outcome of outcomes) await server.gatewaySays(payment, outcome);
  expect((await server.cancel(payment)).status).toBe('Success');
  expect(server.sentTo(meter)).toHaveLength(1);
  expect(await server.faults()).toEqual([]);
});

const returnFromGateway = (method, query, options) =>
  server.call(method, `/checkout/return?${query}`, options);

test('P4: a success URL with no success at the gateway credits nothing, and echoes nothing', async () => {
  for (const id of [payment.gatewayRef, 'pay_unknown', '<script>%00']) {
    const page = await returnFromGateway(
      'GET',
      `status=succeeded&payment_id=${id}`,
    );
    expect(page.status).toBe(200);
    expect(page.body.toString()).not.toMatch(/succe|pay_|<script/);
  }
  expect(await storedStatus()).toBe('Pending');
});

test('P11: a return by POST settles the payment although its webhook was lost', async () => {
  await server.gatewaySays(payment, 'Success', lost);
  const page = await returnFromGateway(
    'POST',
    `payment_id=${payment.gatewayRef}`,
    {
      body: 'status=succeeded',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
    },
  );
  expect(page.headers['content-type']).toContain('text/html');
  expect(await storedStatus()).toBe('Success');
});

test('P9: a poll that says the customer has returned asks the gateway at once', async () => {
  await server.gatewaySays(payment, 'Success', lost);
  expect((await server.receipt(payment)).status).toBe('Pending');
  const { body } = await server.call(
    'GET',
    `/payments/${payment.id}?returned=true`,
  );
  expect(body.status).toBe('Success');
});

test('P11: polls alone settle a payment, asking the gateway once in 5 seconds however many there are', async () => {
  for (let second = 0; second < 12; second++) {
    server.clock.advance(SECOND_MS);
    await Promise.all([1, 2, 3].map(() => server.receipt(payment)));
  }
  expect(questionsAsked()).toBe(2);

  await server.gatewaySays(payment, 'Success', lost);
  server.clock.advance(5 * SECOND_MS);
  expect((await server.receipt(payment)).status).toBe('Success');
});

test('twenty cancels and returns in a flood cost the gateway two calls', async () => {
  await server.gatewaySays(payment, 'Pending', lost);
  for (let round = 0; round < 10; round++) {
    await server.cancel(payment);
    await returnFromGateway('GET', `payment_id=${payment.gatewayRef}`);
  }
  expect(questionsAsked()).toBe(2);
});

test('P7: a payment that the gateway is still working on stays Pending through a cancel, an outage and days of sweeps', async () => {
  await server.gatewaySays(payment, 'Pending');
  expect((await server.cancel(payment)).status).toBe('Pending');
  await server.simulated.setSwitches({ down: true });
  await server.sweepAfter(15 * MINUTE_MS);
  expect(await server.receipt(payment)).toMatchObject({
    status: 'Pending',
    reference: payment.reference,
  });
  await server.simulated.setSwitches({ down: false });
  await server.sweepAfter(5 * DAY_MS);
  expect(await storedStatus()).toBe('Pending');

  await server.gatewaySays(payment, 'Success', lost);
  await server.sweepAfter(6 * HOUR_MS);
  expect(await storedStatus()).toBe('Success');
});

test('P7: a status that is new to us is Pending', async () => {
  await server.gatewaySays(payment, 'Pending', { status: 'constructor' });
  await server.sweepAfter(15 * MINUTE_MS);
  expect(await storedStatus()).toBe('Pending');
});

test('one sweep works through more payments than it asks about at once', async () => {
  const many = await Promise.all(
    Array.from({ length: 40 }, () => server.startPayment(meter)),
  );
  await server.sweepAfter(15 * MINUTE_MS);
  for (const { gatewayRef } of many)
    expect(server.simulated.payment(gatewayRef).status).toBe('cancelled');
});

test("P16: closing the sheet at the bank's step cancels nothing, however long the bank takes", async () => {
  await server.gatewaySays(payment, 'AtBank', lost);
  expect(await server.cancel(payment)).toMatchObject({
    status: 'Pending',
    checkoutUrl: null,
  });
  await server.sweepAfter(4 * DAY_MS);
  expect(server.gatewayCalls).not.toContain(
    `POST /payments/${payment.gatewayRef}/cancel`,
  );

  await server.simulated.bankTakesMoney(payment.gatewayRef);
  await server.sweepAfter(6 * HOUR_MS);

  expect(await storedStatus()).toBe('Success');
  expect(server.sentTo(meter)).toHaveLength(1);
});
