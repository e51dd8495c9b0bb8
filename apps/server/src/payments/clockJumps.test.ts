import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { gatewayListFeature, paymentsFeature } from './feature';

let server;
let meter;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server);
});

async function whileClockIsOut(days, work) {
  server.clock.advance(days * DAY_MS);
  const result = await work();
  await gatewayListFeature.sweep(server.services);
  await paymentsFeature.sweep(server.services);
  server.clock.advance(-days * DAY_MS);
  return result;
}

test.each([200, -200])(
  'a payment begun with the clock %d days out is settled once it is right',
  async days => {
    const payment = await whileClockIsOut(days, () =>
      server.startPayment(meter),
    );
    await server.gatewaySays(payment, 'Success', { webhooks: 0 });
    await server.sweepAfter(MINUTE_MS);
    expect(server.sentTo(meter)).toHaveLength(1);
  },
);

test('one abandoned with the clock ahead is cancelled, and leaves no mark on later TIDs', async () => {
  const payment = await whileClockIsOut(200, () => server.startPayment(meter));
  await server.sweepAfter(MINUTE_MS);
  await server.sweepAfter(15 * MINUTE_MS);
  expect(server.simulated.payment(payment.gatewayRef).status).toBe('cancelled');
  expect((await server.pay(meter)).creditToken.tid).toBe(
    tidAt(server.clock.now()),
  );
});

test('a token issued with the clock ahead is still resent and texted', async () => {
  await whileClockIsOut(200, () => server.pay(meter));
  await server.sweepAfter(MINUTE_MS);
  expect(server.sentTo(meter)).toHaveLength(2);
  expect(server.messages).toContainEqual(
    expect.objectContaining({
      to: meter.mobile,
      text: expect.stringContaining('Key in'),
    }),
  );
});

test('a late success is found although a jump ended the watch for it', async () => {
  const payment = await server.startPayment(meter);
  await server.gatewaySays(payment, 'Failed');
  await whileClockIsOut(200, async () => {});
  await server.sweepAfter(MINUTE_MS);
  await server.gatewaySays(payment, 'Success', { webhooks: 0 });
  await server.sweepAfter(DAY_MS + MINUTE_MS);
  expect(server.sentTo(meter)).toHaveLength(1);
});
