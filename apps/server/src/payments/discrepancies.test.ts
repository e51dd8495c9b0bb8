import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { settleRefund } from './settleRefund';

let server;
let meter;
let payment;
beforeEach(async () => {
  server = await startPaymentServer();
  meter = await addMeter(server);
  payment = await server.startPayment(meter);
});
afterEach(() => server.close());

const listed = async () =>
  (await server.backOffice('GET', '/backoffice/discrepancies')).body.items;
const resolve = ({ gatewayRef }) =>
  server.backOffice('POST', `/backoffice/discrepancies/${gatewayRef}/resolve`, {
    note: 'Refunded at the gateway',
  });

test.each([
  ['WrongAmount', 'Success', { amountReceived: 40_000 }, '400.00'],
  ['WrongAmount', 'Success', { currency: 'USD' }, '500.00'],
  ['Held', 'Pending', { status: 'partially_captured' }, '500.00'],
  ['Held', 'Pending', { status: 'requires_merchant_action' }, '500.00'],
])(
  '%s: %s with %o credits nothing, stays Pending, and is listed until resolved',
  async (kind, outcome, fields, amount) => {
    await server.gatewaySays(payment, outcome, { webhooks: 2, ...fields });
    await server.sweepAfter(15 * MINUTE_MS);

    const { reference } = payment;
    expect(await server.receipt(payment)).toMatchObject({
      status: 'Pending',
      creditToken: null,
    });
    expect(await listed()).toMatchObject([{ kind, reference, amount }]);
    expect(await server.faults()).toMatchObject([
      { kind: 'Discrepancy', reference, serial: meter.serial },
    ]);

    expect((await resolve(payment)).status).toBe(200);
    await server.sweepAfter(6 * HOUR_MS);
    expect((await server.receipt(payment)).status).toBe('Failed');
    expect([await listed(), await server.faults()]).toEqual([[], []]);
  },
);

test.each(['Success', 'Cancelled'])(
  'held money that ends as %s needs nobody',
  async outcome => {
    await server.gatewaySays(payment, 'Pending', {
      status: 'requires_capture',
    });
    await server.gatewaySays(payment, outcome);
    expect((await server.receipt(payment)).status).toBe(outcome);
    expect(await server.faults()).toEqual([]);
    const { body } = await server.backOffice('GET', '/metrics');
    expect(String(body)).toContain('gas_discrepancies_open 0');
  },
);

test('a failed payment goes back to Pending if the gateway turns out to hold money for it', async () => {
  await server.gatewaySays(payment, 'Failed');
  await server.gatewaySays(payment, 'Success', { amountReceived: 1 });
  expect((await server.receipt(payment)).status).toBe('Pending');
});

test('a stale word of held money does not trouble a payment that has succeeded', async () => {
  await server.gatewaySays(payment, 'Success');
  await server.gatewaySays(payment, 'Pending', { status: 'requires_capture' });
  expect(await server.faults()).toEqual([]);
});

test('money for a payment that we do not know is listed, and a failure of one is not', async () => {
  const elsewhere = { amount: 20_000, currency: 'INR', description: 'LOST1' };
  for (const outcome of ['Success', 'Failed']) {
    await server.simulated.create({ id: `pay_${outcome}`, ...elsewhere }, 900);
    await server.gatewaySays({ gatewayRef: `pay_${outcome}` }, outcome);
  }
  expect(await listed()).toMatchObject([
    { kind: 'UnknownPayment', reference: 'LOST1', amount: '200.00' },
  ]);
  expect(await server.faults()).toMatchObject([{ reference: 'pay_Success' }]);
});

test('a success that the gateway voids stays a Success, and is listed', async () => {
  await server.gatewaySays(payment, 'Success');
  await server.gatewaySays(payment, 'Cancelled', {
    status: 'cancelled_post_capture',
  });
  expect((await server.receipt(payment)).status).toBe('Success');
  expect(await listed()).toMatchObject([{ kind: 'TakenBack' }]);
});

test('a void that overtakes its own success is listed once the token is issued', async () => {
  await server.gatewaySays(payment, 'Cancelled', {
    status: 'cancelled_post_capture',
  });
  expect(await server.faults()).toEqual([]);
  await server.gatewaySays(payment, 'Success');
  expect(await listed()).toMatchObject([{ kind: 'TakenBack' }]);
});

test('a refund made at the gateway behind our back is listed', async () => {
  await server.gatewaySays(payment, 'Success');
  await server.simulated.setSwitches({ loseWebhooks: false });
  await server.simulated.refund(payment.gatewayRef, 'ref_by_hand');
  await expect
    .poll(listed, { timeout: 20_000 })
    .toMatchObject([{ kind: 'TakenBack', reference: payment.reference }]);
});

test('a refund that we hear of before the success is listed once the token is issued', async () => {
  await server.gatewaySays(payment, 'Success', { webhooks: 0 });
  await settleRefund(server.services, {
    refundRef: 'ref_by_the_bank',
    gatewayRef: payment.gatewayRef,
    state: 'Succeeded',
    amount: 500_00000,
    currency: 'INR',
  });
  expect(await server.faults()).toEqual([]);
  await server.sweepAfter(15 * MINUTE_MS);
  expect(await listed()).toMatchObject([
    { kind: 'TakenBack', reference: payment.reference },
  ]);
});

test('resolving what is not a discrepancy is refused, and leaves the payment alone', async () => {
  expect((await resolve(payment)).status).toBe(404);
  expect((await server.receipt(payment)).status).toBe('Pending');
});

test('the back office finds a payment by its reference as spoken, and can ask the gateway long after the watch has ended', async () => {
  await server.gatewaySays(payment, 'Failed');
  await server.sweepAfter(30 * DAY_MS);
  await server.gatewaySays(payment, 'Success', { webhooks: 0 });
  const spoken = payment.reference
    .toLowerCase()
    .replaceAll('0', 'o')
    .replaceAll('1', 'l')
    .replace(/.{5}/, '$& - ');
  const path = `/backoffice/payments/${encodeURIComponent(spoken)}`;

  expect((await server.backOffice('GET', path)).body.status).toBe('Failed');
  const { body } = await server.backOffice('POST', `${path}/check`);

  expect(body).toMatchObject({
    status: 'Success',
    consumerNumber: meter.consumerNumber,
    token: server.sentTo(meter)[0],
  });
  expect(JSON.stringify(body)).not.toContain(payment.id);
  expect((await server.backOffice('GET', `${path}X`)).status).toBe(404);
});
