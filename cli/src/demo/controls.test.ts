import { request } from 'node:http';
import { TARIFF } from '@smart-gas-meter/sandbox/demoTerms';
import { dateIn, dayAfter } from '@smart-gas-meter/sandbox/meters/calendar';
import { factoryState } from '@smart-gas-meter/sandbox/meters/meterState';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld } from '../../../testing/world';

let world, sandbox;
beforeAll(async () => {
  world = await startWorld();
  ({ sandbox } = world);
});
afterAll(() => world.close());

const serverView = ({ serial }) =>
  world.backOffice('GET', `/backoffice/meters/${serial}`);

test('a top-up travels from the gateway to the meter, once for five webhooks', async () => {
  const meter = await sandbox.addMeter({ balance: '-20.50' });
  const payment = await world.startPayment(meter, 500);
  expect((await sandbox.settle(payment, 'Success', 5)).acknowledged).toBe(5);
  const { creditToken } = await world.paymentWhen(
    payment,
    paid => paid.creditedAt,
  );

  expect(await sandbox.keyIn(meter, creditToken.token)).toEqual({
    accepted: false,
    outcome: 'Used',
  });
  const figures = {
    balance: '479.52624',
    creditTotal: '500.02624',
    valveOpen: true,
  };
  expect(await sandbox.meter(meter)).toMatchObject(figures);
  expect(await serverView(meter)).toMatchObject(figures);
  expect((await sandbox.payments())[0]).toMatchObject({
    reference: payment.reference,
    taken: '500.00',
  });
});

test('a control call answers only once the server has the report', async () => {
  const meter = await sandbox.addMeter({ balance: 250 });
  await sandbox.burn(meter, 0.1 + 0.2);
  expect((await serverView(meter)).balance).toBe('235.15');
  await sandbox.setMeter(meter, { tamper: true });
  expect(await serverView(meter)).toMatchObject({
    tamper: true,
    valveOpen: false,
  });
  expect((await sandbox.burn(meter, 1)).flowed).toBe(false);
});

test('an offline meter is registered, takes a keyed token, and tells all on its return', async () => {
  const meter = await sandbox.addMeter({ balance: 10, online: false });
  const { creditToken } = await world.topUp(meter, 200);
  const grouped = creditToken.token.replace(/\d{4}/g, '$& ');
  expect((await sandbox.keyIn(meter, grouped)).accepted).toBe(true);
  expect((await serverView(meter)).balance).toBe('10.00');
  await sandbox.setMeter(meter, { online: true });
  expect((await serverView(meter)).balance).toBe('210.02624');
});

test('moving the clock makes meters report, and runs what has fallen due', async () => {
  const meter = await sandbox.addMeter();
  const other = await sandbox.addMeter({ online: false });
  const payment = await world.startPayment(other, 500);
  await sandbox.settle(payment, 'Success', 0);
  await sandbox.advanceClock(2 * 86_400);

  const { balance } = await sandbox.meter(meter);
  expect(Number(balance)).toBeCloseTo(246, 0);
  expect((await serverView(meter)).balance).toBe(balance);
  const stored = await world.db.$client.query(
    'select status from payments where reference = $1',
    [payment.reference],
  );
  expect(stored.rows).toEqual([{ status: 'Success' }]);
});

test.each(['+919876501234', 'Someone@Example.com'])(
  'a code for %s lands in the inbox',
  async identifier => {
    const { token } = await world.addCustomer(identifier);
    expect(token).toBeTruthy();
    const { messages } = await sandbox.control(
      'GET',
      `/inbox?to=${identifier}`,
    );
    expect(messages).toHaveLength(1);
  },
);

test.each([
  [
    'POST',
    '/meters',
    { customerName: 'A', mobile: 'none', balance: 1 },
    400,
    'mobile',
  ],
  [
    'POST',
    '/meters',
    { customerName: 'A', mobile: '9876543210', balance: 'lots' },
    400,
    'balance',
  ],
  ['PATCH', '/meters/1', { onlin: true }, 400, 'onlin'],
  ['POST', '/meters/1/burn', { scm: -1 }, 400, 'scm'],
  ['POST', '/meters/1/burn', { scm: 1 }, 404, 'serial'],
  ['POST', '/meters/1/keypad', { token: '123' }, 400, '20 digits'],
  ['POST', '/payments/NONE', { outcome: 'Success' }, 404, 'reference'],
  ['POST', '/clock', { advanceSeconds: -1 }, 400, 'advanceSeconds'],
  ['POST', '/clock', { advanceSeconds: 1e300 }, 400, '2045'],
])(
  '%s %s with %j is refused with its cause',
  async (method, path, body, status, cause) => {
    expect(await world.call(method, `/sandbox${path}`, { body })).toMatchObject(
      {
        status,
        body: {
          code: expect.any(String),
          message: expect.stringContaining(cause),
        },
      },
    );
  },
);

test.each([
  ['/complaints', {}, 200],
  ['/complaints', { 'sec-fetch-site': 'same-origin' }, 200],
  ['/complaints', { 'sec-fetch-site': 'cross-site' }, 403],
  ['/complaints', { host: 'other.example' }, 403],
  ['/plans', {}, 403],
  ['/complaints/../plans', {}, 403],
  ['/complaints/%2e%2e/plans', {}, 403],
])(
  'the page asking the back office for %s with %j gets %i',
  async (path, headers, status) => {
    // Unlike fetch, this sends the path and headers as they are given.
    const reply = await new Promise(resolve =>
      request(
        world.url,
        { path: `/sandbox/backoffice${path}`, headers },
        resolve,
      ).end(),
    );
    expect(reply.resume().statusCode).toBe(status);
  },
);

test('L6: a rate set through the API is on an online meter before the clock passes its date', async () => {
  const meters = [
    await sandbox.addMeter({ balance: '500' }),
    await sandbox.addMeter({ balance: '500', online: false }),
    await sandbox.addMeter({ balance: '500', tokensOnly: true }),
  ];
  const [online, offline] = meters;
  const { lastReadingAt } = await serverView(online);
  const validFrom = dayAfter(dateIn('Asia/Kolkata', new Date(lastReadingAt)));
  await world.backOffice('POST', '/backoffice/plans', {
    id: 'home-prepaid',
    rates: [{ validFrom, ratePerScm: '60', fixedMonthly: '0' }],
  });
  await sandbox.advanceClock(86_400);

  const views = await Promise.all(
    meters.map(meter => sandbox.burn(meter, '1')),
  );
  expect(views.map(view => view.ratePerScm)).toEqual([
    '60.00',
    '49.50',
    '49.50',
  ]);
  expect((await serverView(online)).balance).toBe('440.00');
  expect((await sandbox.setMeter(offline, { online: true })).ratePerScm).toBe(
    '60.00',
  );
});

test("the demo's own rate starts tomorrow, and a bad one is refused by name", async () => {
  const meter = await sandbox.addMeter();
  await expect(
    sandbox.control('POST', '/rate', { ratePerScm: '0' }),
  ).rejects.toThrow(/400.*ratePerScm/);
  await sandbox.control('POST', '/rate', { ratePerScm: '42' });
  expect((await sandbox.meter(meter)).ratePerScm).not.toBe('42.00');
  await sandbox.advanceClock(86_400);
  expect((await sandbox.meter(meter)).ratePerScm).toBe('42.00');
});

test('a meter that the server does not know, as after a restore, does not stop the clock', async () => {
  const forgotten = { serial: '54710000024', balance: 0, tariff: TARIFF };
  await world.fleet.add({
    state: factoryState(forgotten, world.clock.now()),
    premises: { online: true, burnsDownTo: null },
  });
  const payment = await world.startPayment(await sandbox.addMeter(), 500);
  await sandbox.settle(payment, 'Success', 0);
  await sandbox.advanceClock(3_600);
  const credited = await world.paymentWhen(payment, paid => paid.creditedAt);
  expect(credited.status).toBe('Success');
});
