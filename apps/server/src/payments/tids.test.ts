import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';

let server;
let meter;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server);
});

async function abandonPayments(count) {
  for (let made = 0; made < count; made++) await server.startPayment(meter);
}

test("a stranger's abandoned payments push no TID ahead of the clock", async () => {
  for (let minute = 0; minute < 3; minute++) {
    server.clock.advance(MINUTE_MS);
    await abandonPayments(10);
  }
  server.clock.advance(MINUTE_MS);
  expect((await server.pay(meter)).creditToken.tid).toBe(
    tidAt(server.clock.now()),
  );
});

test('the household tops up in the midst of a flood, once for each payment', async () => {
  server.clock.advance(MINUTE_MS);
  await abandonPayments(10);
  const own = [
    await server.startPayment(meter),
    await server.startPayment(meter),
  ];

  await Promise.all(
    own.map(paid => server.gatewaySays(paid, 'Success', { webhooks: 4 })),
  );

  for (const payment of own) {
    const { creditToken } = await server.receipt(payment);
    expect(creditToken.tid).toBeLessThanOrEqual(tidAt(server.clock.now()) + 2);
    await server.enter(meter, creditToken.token);
  }
  expect(meter.device.state.creditTotal).toBe(2 * 500_02624);
  expect(await server.faults()).toEqual([]);
});

test('no digits are made until the gateway holds their TID, and the next sweep tries again', async () => {
  await abandonPayments(1);
  const payment = await server.startPayment(meter);
  await server.simulated.setSwitches({ down: true });
  expect(await server.gatewaySays(payment, 'Success')).toBe(0);
  expect(server.sentTo(meter)).toEqual([]);

  await server.simulated.setSwitches({ down: false });
  await server.sweepAfter(MINUTE_MS);
  expect(server.sentTo(meter)).toHaveLength(1);
});
