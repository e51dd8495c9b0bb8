import { createHmac } from 'node:crypto';
import Fastify from 'fastify';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { keepNothing } from '../store';
import { openClock } from '../movableClock';
import { SimulatedGateway } from './gateway';
import { gatewayRoutes } from './gatewayRoutes';
import { moneyTaken } from './records';

const LINK = '/payment_link/merchant_sandbox/pay_1';
let app, gateway, clock, webhooks, webhookStatus;

beforeEach(async () => {
  [webhooks, webhookStatus] = [[], 200];
  clock = await openClock(keepNothing());
  app = Fastify({ forceCloseConnections: true });
  gateway = await SimulatedGateway.open({
    clock,
    apiKey: 'api-key',
    webhookKey: 'webhook-key',
    webhookUrl: () => `${app.listeningOrigin}/merchant`,
  });
  app.register(gatewayRoutes(gateway, 'https://pay.example'));
  app.post('/merchant', ({ body, headers }, reply) => {
    webhooks.push({ body, signature: headers['x-webhook-signature-512'] });
    reply.code(webhookStatus).send();
  });
  await app.listen({ port: 0, host: '127.0.0.1' });
});

afterEach(() => app.close());

async function call(url, payload, key = 'api-key') {
  const reply = await app.inject({
    method: payload ? 'POST' : 'GET',
    url,
    payload,
    headers: { 'api-key': key },
  });
  const body = reply.json();
  return body.error ? `${reply.statusCode} ${body.error.code}` : body;
}

const create = changes =>
  call('/payments', {
    payment_id: 'pay_1',
    amount: 50_000,
    currency: 'INR',
    payment_link: true,
    profile_id: 'profile',
    return_url: 'https://gas.example/return',
    ...changes,
  });

async function choose(outcome) {
  const reply = await app.inject({
    method: 'POST',
    url: LINK,
    payload: `outcome=${outcome}`,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });
  return new URL(reply.headers.location).searchParams;
}

const refund = details =>
  call('/refunds', { payment_id: 'pay_1', refund_id: 'ref_1', ...details });
const signed = text =>
  createHmac('sha512', 'webhook-key').update(text).digest('hex');

test("it refuses with Hyperswitch's codes", async () => {
  expect((await create()).payment_link.link).toBe(
    `https://pay.example${LINK}?locale=en`,
  );
  expect(await create()).toBe('400 HE_01');
  expect(await create({ payment_id: 'pay_2', amount: 1.5 })).toBe('400 IR_06');
  expect(await call('/payments/pay_2')).toBe('404 HE_02');
  expect(await call('/payments/pay_1', null, 'wrong')).toBe('401 IR_01');
  expect(await refund()).toBe('400 IR_14');
  await choose('Pending');
  expect(await call('/payments/pay_1/cancel', {})).toBe('400 IR_16');
});

test.each([
  ['Success', 'succeeded', 50_000],
  ['Failed', 'failed', null],
  ['Cancelled', 'cancelled', null],
  ['Pending', 'processing', null],
])(
  '%s on the page returns, records and announces %s',
  async (outcome, status, received) => {
    await create();
    expect((await choose(outcome)).get('status')).toBe(status);
    expect(await call('/payments/pay_1')).toMatchObject({
      status,
      amount_received: received,
    });
    await vi.waitFor(() => expect(webhooks).toHaveLength(1), 10_000);
    const [{ body, signature }] = webhooks;
    expect(body).toMatchObject({
      event_type: `payment_${status}`,
      content: { object: { status } },
    });
    expect(signature).toBe(signed(JSON.stringify(body)));
  },
);

test('a return from the bank is signed, and a second choice changes nothing', async () => {
  await create();
  expect((await choose('Failed')).get('signature')).toBe(
    signed('amount=50000&payment_id=pay_1&status=failed'),
  );
  expect((await choose('Success')).toString()).toBe(
    'payment_id=pay_1&status=failed',
  );
});

test("a cancel at the bank's step is accepted, and the bank takes the money all the same", async () => {
  await create();
  await gateway.setOutcome('pay_1', 'AtBank');
  expect((await app.inject(LINK)).body).toContain('Approve');
  expect((await call('/payments/pay_1/cancel', {})).status).toBe('cancelled');
  await choose('Success&atBank=true');
  expect((await call('/payments/pay_1?force_sync=true')).status).toBe(
    'cancelled',
  );
  expect(moneyTaken(gateway.payment('pay_1'))).toBe(50_000);
});

test('the list gives 10 unless told, at most 100, and refuses what it does not know', async () => {
  for (let count = 0; count < 12; count++)
    await create({ payment_id: `pay_${count}` });
  expect((await call('/payments/list')).size).toBe(10);
  expect(await call('/payments/list?limit=101')).toBe('400 IR_06');
  expect(await call('/payments/list?status=succeeded')).toBe('400 IR_06');
});

test('an expired link takes no money, and keeps its status until it is cancelled', async () => {
  await create();
  await clock.advance(900_000);
  expect((await app.inject(LINK)).body).toContain('This link has expired');
  expect((await choose('Success')).get('status')).toBe(
    'requires_payment_method',
  );
  expect((await call('/payments/pay_1/cancel', {})).status).toBe('cancelled');
});

test("the merchant's text stays text on the page", async () => {
  await create({ description: '<b>"A&B"' });
  expect((await app.inject(LINK)).body).toContain(
    '&#60;b&#62;&#34;A&#38;B&#34;',
  );
});

test('a refund is never replayed, and never exceeds what was taken', async () => {
  await create();
  await choose('Success');
  expect((await refund({ amount: 20_000 })).status).toBe('succeeded');
  expect(await refund({ amount: 20_000 })).toBe('400 HE_01');
  expect(await refund({ refund_id: 'ref_2' })).toBe('400 IR_13');
  expect(moneyTaken(gateway.payment('pay_1'))).toBe(30_000);
});

test('a pending refund returns money only when it ends', async () => {
  await create();
  await choose('Success');
  await gateway.setSwitches({ refundStatus: 'pending' });
  await refund();
  expect(moneyTaken(gateway.payment('pay_1'))).toBe(50_000);
  await gateway.setSwitches({ refundStatus: 'succeeded' });
  expect((await call('/refunds/ref_1')).status).toBe('succeeded');
  expect(moneyTaken(gateway.payment('pay_1'))).toBe(0);
});

test('while down it records nothing; while slow it records before it answers', async () => {
  await gateway.setSwitches({ down: true });
  expect(await create()).toBe('500 HE_00');
  expect(gateway.all()).toEqual([]);
  await gateway.setSwitches({ down: false, delayMs: 60_000 });
  const answered = vi.fn();
  create().then(answered);
  await vi.waitFor(() => expect(gateway.all()).toHaveLength(1), 10_000);
  expect(answered).not.toHaveBeenCalled();
});

test('a webhook that is not acknowledged is sent again after a minute, and a lost one never', async () => {
  await create();
  const payment = await gateway.setOutcome('pay_1', 'Success');
  webhookStatus = 503;
  await gateway.announce(payment, 0);
  expect(await gateway.announce(payment, 2)).toBe(0);
  webhookStatus = 200;
  await gateway.webhooks.retryDue();
  expect(webhooks).toHaveLength(2);
  for (const minutes of [1, 600]) {
    await clock.advance(minutes * 60_000);
    await gateway.webhooks.retryDue();
    expect(webhooks).toEqual(Array(3).fill(webhooks[0]));
  }
});
