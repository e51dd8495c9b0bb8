import { createServer } from '@smart-gas-meter/server/server';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startWorld } from './world';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());
afterEach(async () => {
  expect(await world.backOffice('GET', '/backoffice/audit')).toEqual({
    faults: [],
  });
});

const whenDelivered = payment =>
  world.paymentWhen(payment, ({ creditedAt }) => creditedAt);
const creditOn = async meter => (await world.sandbox.meter(meter)).creditTotal;

test('acceptance 5, P14: a top-up crosses gateway and broker, clears a debt and reopens the valve', async () => {
  const meter = await world.sandbox.addMeter({ balance: -180 });

  expect(await world.topUp(meter, 500)).toMatchObject({
    balanceAfterCredit: '320.02624',
    creditToken: { state: 'DeliveredRemote' },
  });

  expect((await world.lookUp(meter)).balance).toBe('320.02624');
  expect((await world.sandbox.meter(meter)).valveOpen).toBe(true);
});

test('P1: a payment that nobody reports reaches the meter at 15 minutes', async () => {
  const meter = await world.sandbox.addMeter();
  const payment = await world.startPayment(meter, 500);
  await world.sandbox.settle(payment, 'Success', 0);

  await world.sandbox.advanceClock(15 * 60);

  const path = `/backoffice/payments/${payment.reference}`;
  expect((await world.backOffice('GET', path)).status).toBe('Success');
  await whenDelivered(payment);
  expect(await creditOn(meter)).toBe('500.02624');
});

test('P5: five webhooks at once, and a newly started server hearing it again, give one credit', async () => {
  const meter = await world.sandbox.addMeter();
  const payment = await world.startPayment(meter, 500);
  await world.sandbox.settle(payment, 'Success', 5);
  const delivered = await whenDelivered(payment);

  const { settings, gateway } = world.server.services;
  const word = await gateway.read(payment.gatewayRef);
  const restarted = await createServer(
    { ...settings, LOG_LEVEL: 'silent' },
    { gateway: { readWebhook: () => ({ kind: 'Payment', payment: word }) } },
  );
  const reply = await restarted.app
    .inject({ method: 'POST', url: '/webhooks/gateway', payload: word })
    .finally(restarted.close);

  expect(reply.statusCode).toBe(200);
  expect(await whenDelivered(payment)).toEqual({
    ...delivered,
    meter: expect.objectContaining({ balance: delivered.meter.balance }),
  });
  expect(await creditOn(meter)).toBe('500.02624');
});

test('T1, T6, T10: tokens wait for an offline meter, one is keyed in from its text, and all are delivered when it comes back', async () => {
  const meter = await world.sandbox.addMeter({ online: false });
  const paid = [];
  for (const amount of [200, 500, 1000])
    paid.push(await world.topUp(meter, amount));
  await world.sandbox.advanceClock(2 * 60);
  const texts = (await world.sandbox.inbox(meter.mobile)).map(
    ({ text }) => text,
  );
  expect(texts).toHaveLength(3);
  const [, digits] = texts
    .find(text => text.includes(paid[1].reference))
    .match(/Key in ([\d ]+) or/);
  expect((await world.sandbox.keyIn(meter, digits)).accepted).toBe(true);

  await world.sandbox.setMeter(meter, { online: true });

  for (const payment of paid)
    expect((await whenDelivered(payment)).creditToken.state).toBe(
      'DeliveredRemote',
    );
  expect(await creditOn(meter)).toBe('1700.07872');
});
