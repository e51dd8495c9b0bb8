import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { devices } from '../devices/tables';
import { addMeter, meterRow } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
let meter;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server);
});

const aDayAhead = () => tidAt(server.clock.now()) + DAY_MS / MINUTE_MS;

/** The last payments of a flood that has already reserved every TID up to `lastTid`. */
async function abandonPaymentsAfter(lastTid) {
  await server.db
    .update(devices)
    .set({ lastTid })
    .where(eq(devices.id, meter.deviceId));
  for (let count = 0; count < 10; count++) await server.startPayment(meter);
}

test("a stranger's abandoned payments push a meter's TIDs no more than a day ahead", async () => {
  await abandonPaymentsAfter(aDayAhead() - 3);
  expect((await meterRow(server, meter)).lastTid).toBeLessThanOrEqual(
    aDayAhead(),
  );
});

test('the household tops up in the midst of a flood, once for each payment', async () => {
  const user = await addUser(server, { meters: [meter] });
  await abandonPaymentsAfter(aDayAhead());
  const own = [
    await server.startPayment(meter, { user }),
    await server.startPayment(meter),
  ];

  await Promise.all(
    own.map(paid => server.gatewaySays(paid, 'Success', { webhooks: 4 })),
  );

  for (const payment of own) {
    const { creditToken } = await server.receipt(payment, user);
    expect(creditToken.tid).toBeLessThanOrEqual(aDayAhead() + 3);
    await server.enter(meter, creditToken.token);
  }
  expect(meter.device.state.creditTotal).toBe(2 * 500_02624);
  expect(await server.faults()).toEqual([]);
  const history = await server.call('GET', `/meters/${meter.id}/payments`, {
    token: user.token,
  });
  expect(history.body.items.map(item => item.status)).toEqual([
    'Success',
    'Success',
  ]);
});
