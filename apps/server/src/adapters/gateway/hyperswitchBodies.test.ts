import { wholeMoney } from '@smart-gas-meter/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkBody, minorUnits, paymentBody } from './hyperswitchBodies';

const body = { payment_id: 'pay_1', amount: 50_000, currency: 'INR' };

test.each([
  ['INR', 100],
  ['JPY', 1],
  ['KWD', 1_000],
])(
  'whole amounts in %s go to the gateway and come back exactly',
  (currency, inWhole) => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 10_000 }), whole => {
        const amount = minorUnits(wholeMoney(whole), currency);
        expect(amount).toBe(whole * inWhole);
        expect(
          paymentBody.parse({ ...body, status: 'succeeded', amount, currency }),
        ).toHaveProperty('amount', wholeMoney(whole));
      }),
      { seed: 1 },
    );
  },
);

test.each([
  ['requires_confirmation', 'Unpaid'],
  ['requires_customer_action', 'InFlight'],
  ['processing', 'InFlight'],
  ['invented_next_year', 'InFlight'],
  ['conflicted', 'Held'],
  ['requires_capture', 'Held'],
  ['expired', 'Cancelled'],
])('%s is %s', (status, state) => {
  expect(paymentBody.parse({ ...body, status }).state).toBe(state);
});

test('a success that received nothing is not read as the amount asked', () => {
  const empty = { ...body, status: 'succeeded', amount_received: 0 };
  expect(paymentBody.parse(empty).amount).toBe(0);
});

test('a link that is not a web page never reaches a customer', () => {
  const link = 'file:///sdcard/page.html';
  expect(linkBody.safeParse({ payment_link: { link } }).success).toBe(false);
});
