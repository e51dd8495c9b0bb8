import { readFileSync } from 'node:fs';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { expect, test, vi } from 'vitest';
import { createHyperswitchGateway } from './hyperswitch';
import { GatewayFault } from './paymentGateway';

const { examples } = JSON.parse(
  readFileSync(
    new URL(
      '../../../../../../shared/data/gateway-examples.json',
      import.meta.url,
    ),
    'utf8',
  ),
);
const example = name => examples.find(each => each.name === name).body;
const request = example('create_payment_link_request');

const gateway = createHyperswitchGateway({
  GATEWAY_URL: 'http://unused.invalid',
  GATEWAY_PROFILE_ID: request.profile_id,
  GATEWAY_API_KEY: 'key',
  GATEWAY_TIMEOUT_MS: 1_000,
});
const checkout = {
  gatewayRef: 'pay_1',
  reference: 'REF',
  amount: moneyOf('1.00'),
  currency: 'USD',
  returnUrl: 'https://gas.example/checkout/return',
  lifeMs: 900_000,
};

const send = vi.hoisted(() => vi.fn());
vi.mock('undici', () => ({ request: send }));

const answerWith = (...replies) =>
  send.mockReset().mockImplementation(async () => {
    const [statusCode, name] = replies.shift();
    return { statusCode, body: Response.json(example(name)) };
  });

test("our request holds upstream's example, and its reply gives the link that a web view may load", async () => {
  answerWith([200, 'create_response_payment_link_part']);
  expect(await gateway.open(checkout)).toBe(
    example('create_response_payment_link_part').payment_link.link,
  );
  expect(JSON.parse(send.mock.calls[0][1].body)).toMatchObject(request);
});

test.each([
  ['payment_unpaid_response', 'Unpaid'],
  ['payment_succeeded_response', 'Paid'],
])('%s is %s', async (name, state) => {
  answerWith([200, name]);
  expect(await gateway.read('pay_1')).toMatchObject({
    gatewayRef: example(name).payment_id,
    state,
    amount: moneyOf('65.40'),
    currency: 'USD',
  });
});

test('a cancel refused for the state of the payment gives that state', async () => {
  answerWith([400, 'error_response'], [200, 'payment_succeeded_response']);
  expect((await gateway.cancel('pay_1')).state).toBe('Paid');
});

test('any other error is a fault that names its code', async () => {
  answerWith([400, 'error_response']);
  await expect(gateway.open(checkout)).rejects.toEqual(
    new GatewayFault('The gateway answered 400 with IR_16'),
  );
});
