// What the server needs of a gateway. It runs on the sandbox, or on the
// Hyperswitch that CONTRACT_GATEWAY_URL names: see docs/production.md.
import { randomUUID } from 'node:crypto';
import { wholeMoney } from '@smart-gas-meter/domain/money';
import { later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { SimulatedGateway } from '@smart-gas-meter/sandbox/gateway/gateway';
import { gatewayRoutes } from '@smart-gas-meter/sandbox/gateway/gatewayRoutes';
import Fastify from 'fastify';
import { afterAll, expect, test, vi } from 'vitest';
import {
  gatewayRefOf,
  newReference,
  refundRefOf,
} from '../../payments/references';
import { createHyperswitchGateway } from './hyperswitch';
import { GatewayFault } from './paymentGateway';

const { env } = process;
const startedAt = new Date();

async function onSandbox() {
  const simulated = await SimulatedGateway.open({
    apiKey: 'key',
    webhookKey: 'key',
    // It stands still, so that payments share their milliseconds.
    clock: { now: () => startedAt },
  });
  await simulated.setSwitches({ loseWebhooks: true });
  const host = Fastify({ forceCloseConnections: true }).register(
    gatewayRoutes(simulated),
  );
  afterAll(() => host.close());
  return {
    settings: {
      GATEWAY_URL: await host.listen({ host: '127.0.0.1', port: 0 }),
      GATEWAY_API_KEY: 'key',
      GATEWAY_PROFILE_ID: 'profile',
    },
    payer: ({ gatewayRef }, outcome) =>
      simulated.setOutcome(gatewayRef, outcome),
  };
}

function onOwnGateway() {
  vi.setConfig({ testTimeout: 10 * MINUTE_MS });
  const steps = {
    Success: 'pay with a test card',
    AtBank: "go as far as the bank's page, and stop there",
  };
  return {
    settings: {
      GATEWAY_URL: env.CONTRACT_GATEWAY_URL,
      GATEWAY_API_KEY: env.CONTRACT_GATEWAY_API_KEY,
      GATEWAY_PROFILE_ID: env.CONTRACT_GATEWAY_PROFILE_ID,
    },
    payer: ({ link }, outcome) =>
      console.log(`Open ${link} and ${steps[outcome]}.`),
  };
}

const { settings, payer } = await (env.CONTRACT_GATEWAY_URL
  ? onOwnGateway()
  : onSandbox());
const connect = changes =>
  createHyperswitchGateway({
    ...settings,
    GATEWAY_TIMEOUT_MS: 20_000,
    ...changes,
  });
const gateway = connect();

const newRecord = () => ({
  gatewayRef: gatewayRefOf(randomUUID()),
  reference: newReference(),
  amount: wholeMoney(100),
  currency: env.CONTRACT_CURRENCY ?? 'INR',
  copy: { contract: randomUUID() },
});

async function open(record = newRecord()) {
  const link = await gateway.open({
    ...record,
    returnUrl: 'https://gas.example/checkout/return',
    lifeMs: 15 * MINUTE_MS,
  });
  return { ...record, link };
}

async function havePayer(payment, outcome, state) {
  await payer(payment, outcome);
  await expect
    .poll(async () => (await gateway.read(payment.gatewayRef)).state, {
      interval: 2_000,
      timeout: 5 * MINUTE_MS,
    })
    .toBe(state);
}

async function listed(list, since = later(startedAt, -MINUTE_MS)) {
  const found = new Map();
  for await (const page of list(since))
    for (const item of page) found.set(item.gatewayRef, item);
  return found;
}

test('a payment opened twice is one payment with one page, and reads back with our copy', async () => {
  const record = newRecord();
  const [first, second] = [await open(record), await open(record)];
  expect(new URL(second.link).pathname).toBe(new URL(first.link).pathname);
  expect((await fetch(second.link)).status).toBe(200);
  expect(await gateway.read(record.gatewayRef)).toMatchObject({
    ...record,
    state: 'Unpaid',
    createdAt: expect.any(Date),
  });
});

test('an unknown payment is null, and a wrong key is a fault', async () => {
  const { gatewayRef } = newRecord();
  expect(await gateway.read(gatewayRef)).toBeNull();
  expect(await gateway.cancel(gatewayRef)).toBeNull();
  await expect(
    connect({ GATEWAY_API_KEY: 'wrong' }).read(gatewayRef),
  ).rejects.toThrow(GatewayFault);
});

test('an unpaid payment can be cancelled, and again', async () => {
  const { gatewayRef } = await open();
  expect((await gateway.cancel(gatewayRef)).state).toBe('Cancelled');
  expect((await gateway.cancel(gatewayRef)).state).toBe('Cancelled');
});

test('of two records kept under one id, the first stands and is listed', async () => {
  const record = newRecord();
  expect(await gateway.keep(record)).toEqual(record.copy);
  expect(
    await gateway.keep({ ...record, copy: { contract: 'other' } }),
  ).toEqual(record.copy);
  expect(
    (await listed(gateway.listPayments)).get(record.gatewayRef),
  ).toMatchObject(record);
});

test('the list has every payment since a time, over more than one page, and none before it', async () => {
  const records = Array.from({ length: 120 }, newRecord);
  for (const record of records) await open(record);
  const found = await listed(gateway.listPayments);
  expect(records.map(({ gatewayRef }) => found.get(gatewayRef))).toMatchObject(
    records,
  );
  expect(
    (await listed(gateway.listPayments, later(new Date(), 10 * MINUTE_MS)))
      .size,
  ).toBe(0);
});

test("a payer at the bank's step can be told from one who has not tried", async () => {
  await havePayer(await open(), 'AtBank', 'InFlight');
});

test('a paid payment cannot be cancelled, and a refund asked for twice is made and listed once', async () => {
  const payment = await open();
  const { gatewayRef, reference, amount, currency } = payment;
  const order = {
    refundRef: refundRefOf(reference, 1),
    gatewayRef,
    amount,
    currency,
  };
  expect((await gateway.refund(order)).state).toBe('Failed');
  await havePayer(payment, 'Success', 'Paid');
  expect(await gateway.cancel(gatewayRef)).toMatchObject({
    state: 'Paid',
    amount,
  });

  const started = {
    ...order,
    state: expect.stringMatching(/Pending|Succeeded/),
  };
  expect([await gateway.refund(order), await gateway.refund(order)]).toEqual([
    started,
    started,
  ]);
  expect((await listed(gateway.listRefunds)).get(gatewayRef)).toEqual(started);
  expect(
    (await gateway.refund({ ...order, refundRef: refundRefOf(reference, 2) }))
      .state,
  ).toBe('Failed');
});
