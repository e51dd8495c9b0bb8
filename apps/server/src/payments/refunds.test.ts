import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { moneyTaken } from '@smart-gas-meter/sandbox/gateway/records';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
let meter;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.simulated.setSwitches({
    down: false,
    refundStatus: 'succeeded',
  });
  meter = await addMeter(server, { firmware: { tidMemorySize: 1 } });
});

const refund = async ({ reference }) =>
  (
    await server.backOffice(
      'POST',
      `/backoffice/payments/${reference}/refund`,
      {
        note: 'Token refused',
      },
    )
  ).body;
const atGateway = ({ gatewayRef }) => server.simulated.payment(gatewayRef);
const undelivered = async (query = '') =>
  (await server.backOffice('GET', `/backoffice/undelivered-credit?${query}`))
    .body;
const ofThisMeter = ({ items }) =>
  items.filter(item => item.serial === meter.serial);

/** A payment whose token the meter calls "old", since it remembers only a newer one. */
async function overtakenPayment({ keyedIn = false } = {}) {
  const older = await server.pay(meter);
  const newer = await server.pay(meter);
  if (keyedIn) meter.device.keyIn(older.creditToken.token, server.clock.now());
  await server.enter(meter, newer.creditToken.token);
  await server.enter(meter, older.creditToken.token);
  return older;
}

test('a failed token is listed and refunded once, however many ask', async () => {
  const user = await addUser(server, { meters: [meter] });
  const payment = await overtakenPayment();
  expect(ofThisMeter(await undelivered('state=Failed'))).toMatchObject([
    { reference: payment.reference, failure: 'Old', refundable: true },
  ]);
  expect(await server.waitingOn(meter, user)).toBe('500.02624');

  await Promise.all([refund(payment), refund(payment), refund(payment)]);

  expect(await refund(payment)).toMatchObject({
    status: 'Refunded',
    refund: { state: 'Succeeded', note: 'Token refused' },
  });
  expect(atGateway(payment).refunds).toHaveLength(1);
  expect(moneyTaken(atGateway(payment))).toBe(0);
  expect(ofThisMeter(await undelivered())).toEqual([]);
  expect(await server.waitingOn(meter, user)).toBe('0.00');

  await server.gatewaySays(payment, 'Success');
  expect(await server.receipt(payment)).toMatchObject({
    status: 'Refunded',
    creditToken: { state: 'Failed', refunded: true },
  });
  expect(await server.faults()).toEqual([]);
});

test('the registered mobile is told of a refund once', async () => {
  const payment = await overtakenPayment();
  await Promise.all([refund(payment), refund(payment)]);
  await server.runSweeps();
  const aboutIt = new RegExp(`INR 500.00 .* refunded .*${payment.reference}`);
  expect(
    server.messages.filter(({ text }) => aboutIt.test(text)),
  ).toMatchObject([{ to: meter.mobile }]);
});

test('"old" alone earns no refund: this token had been keyed in', async () => {
  const payment = await overtakenPayment({ keyedIn: true });
  expect(await refund(payment)).toMatchObject({
    code: 'NotRefundable',
    message: expect.stringContaining('lifetime total'),
  });
  expect(atGateway(payment).refunds).toEqual([]);
});

test('an unpaid, a waiting and a delivered payment are each refused with their reason', async () => {
  const payment = await server.startPayment(meter);
  expect((await refund(payment)).message).toContain('not been paid');
  await server.gatewaySays(payment, 'Success');
  expect((await refund(payment)).message).toContain('still works');
  await server.enter(meter, server.sentTo(meter)[0]);
  expect((await refund(payment)).message).toContain('on the meter');
  expect(atGateway(payment).refunds).toEqual([]);
});

test.each([{ down: true }, { refundStatus: 'pending' }])(
  'a refund that meets a gateway with %o is finished by the sweep',
  async switches => {
    const payment = await overtakenPayment();
    await server.simulated.setSwitches(switches);
    expect(await refund(payment)).toMatchObject({
      status: 'Success',
      refund: { state: 'Started' },
    });
    await server.sweepAfter(MINUTE_MS);

    await server.simulated.setSwitches({
      down: false,
      refundStatus: 'succeeded',
    });
    await server.sweepAfter(MINUTE_MS);

    expect((await server.receipt(payment)).status).toBe('Refunded');
    expect(atGateway(payment).refunds).toHaveLength(1);
  },
);

test('a refund that the bank declines can be tried again', async () => {
  const payment = await overtakenPayment();
  await server.simulated.setSwitches({ refundStatus: 'failed' });
  expect(await refund(payment)).toMatchObject({
    status: 'Success',
    refund: { state: 'Failed' },
  });
  await server.simulated.setSwitches({ refundStatus: 'succeeded' });
  expect((await refund(payment)).status).toBe('Refunded');
  expect(moneyTaken(atGateway(payment))).toBe(0);
});

test('a refund that the gateway called failed, and the bank paid, is not paid again', async () => {
  const payment = await overtakenPayment();
  await server.simulated.setSwitches({ refundStatus: 'failed' });
  await refund(payment);
  await server.simulated.bankPaysRefund(atGateway(payment).refunds[0].id);
  await server.simulated.setSwitches({ refundStatus: 'succeeded' });

  expect((await refund(payment)).status).toBe('Refunded');
  expect(moneyTaken(atGateway(payment))).toBe(0);
});

test('undelivered credit is listed oldest first, a page at a time', async () => {
  const failed = await overtakenPayment();
  server.clock.advance(MINUTE_MS);
  const waiting = await server.pay(meter);
  await server.startPayment(meter);
  const pages = [await undelivered('limit=1')];
  while (pages.at(-1).nextCursor)
    pages.push(await undelivered(`limit=1&cursor=${pages.at(-1).nextCursor}`));
  expect(pages.flatMap(ofThisMeter)).toMatchObject([
    { reference: failed.reference, tokenState: 'Failed' },
    { reference: waiting.reference, tokenState: 'Issued', refundable: false },
  ]);
});
