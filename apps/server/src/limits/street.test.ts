import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { addMeter, newRegistration } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { tally } from '../testing/testSignIn';

const NEIGHBOURS = 200;
const POLLS_IN_A_MINUTE = 60;

test('with default settings, 200 neighbours at one address pay in a minute, beside a flood on one meter', async () => {
  const server = await startPaymentServer({
    environment: { PAYMENTS_PER_MINUTE: '' },
  });
  onTestFinished(server.close);
  const flooded = await addMeter(server);
  const { receiptKey } = flooded.device.state;
  const meters = Array.from({ length: NEIGHBOURS }, () =>
    newRegistration({ receiptKey }),
  );
  await server.backOffice('POST', '/backoffice/meters', { meters });
  const flood = await Promise.all(
    Array.from({ length: 140 }, (_, n) =>
      server.requestPayment(n % 2 ? flooded : { id: randomUUID() }),
    ),
  );
  expect(tally(flood)).toEqual({ ok: 60, TooManyTries: 10, MeterNotFound: 70 });

  const payments = await Promise.all(
    meters.map(async ({ consumerNumber }) => {
      const found = await server.call('POST', '/quickpay/lookup', {
        body: { consumerNumber },
      });
      return server.startPayment({ id: found.body.meterId });
    }),
  );
  // The flood guard counts all routes together, so a cheap one stands for the receipts' polls.
  for (let poll = 0; poll < NEIGHBOURS * POLLS_IN_A_MINUTE; poll++)
    expect((await server.call('GET', '/config')).status).toBe(200);
  for (const payment of payments) {
    await server.gatewaySays(payment, 'Success');
    expect((await server.receipt(payment)).status).toBe('Success');
  }
}, 120_000);
