import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());

const detail = async (user, { id }) =>
  (await server.call('GET', `/meters/${id}`, user)).body;

async function report(meter, litres = 0) {
  meter.device.burn(litres, server.clock.now());
  await server.enter(meter);
}

test("today's use starts again at the supplier's midnight", async () => {
  server.clock.set('2027-01-06T18:00:00Z');
  const meter = await addMeter(server);
  const user = await addUser(server, { meters: [meter] });
  server.clock.set('2027-01-06T18:29:00Z');
  await report(meter, 1250);
  expect(await detail(user, meter)).toMatchObject({
    balance: '437.50',
    todayScm: '1.250',
    ratePerScm: '50.00',
    status: 'Active',
    lastReadingAt: '2027-01-06T18:29:00.000Z',
    creditMayBeDelayed: false,
  });
  server.clock.set('2027-01-06T18:31:00Z');
  expect((await detail(user, meter)).todayScm).toBe('0.000');
});

test("status goes by each viewer's threshold, and equal is not low", async () => {
  const meter = await addMeter(server, { balance: '150' });
  const statusFor = async lowBalanceThreshold => {
    const user = await addUser(server, { meters: [meter] });
    await server.call('PATCH', '/settings', {
      ...user,
      body: { lowBalanceThreshold },
    });
    const { status, lowBalanceThreshold: inForce } = await detail(user, meter);
    return [inForce, status];
  };
  expect(await statusFor(null)).toEqual(['100.00', 'Active']);
  expect(await statusFor(150)).toEqual(['150.00', 'Active']);
  expect(await statusFor('150.01')).toEqual(['150.01', 'LowBalance']);
});

test('a meter that is silent for six hours is Offline', async () => {
  const meter = await addMeter(server);
  const user = await addUser(server, { meters: [meter] });
  server.clock.advance(6 * HOUR_MS - 1);
  expect((await detail(user, meter)).status).toBe('Active');
  server.clock.advance(1);
  expect((await detail(user, meter)).status).toBe('Offline');
});

test('paid credit waits apart from the balance until the meter has it', async () => {
  const meter = await addMeter(server, { balance: '40' });
  const user = await addUser(server, { meters: [meter] });
  const { creditToken } = await server.pay(meter);
  expect(await detail(user, meter)).toMatchObject({
    balance: '40.00',
    waitingCredit: '500.02624',
  });
  await server.enter(meter, creditToken.token);
  expect(await detail(user, meter)).toMatchObject({
    balance: '540.02624',
    waitingCredit: '0.00',
  });
});

test('the detail costs one query, and its guard another', async () => {
  const meter = await addMeter(server);
  const user = await addUser(server, { meters: [meter] });
  const query = vi.spyOn(server.db.$client, 'query');
  expect((await detail(user, meter)).id).toBe(meter.id);
  expect(query).toHaveBeenCalledTimes(2);
  query.mockRestore();
});

test('what is not an id is not found, and signing in is asked for first', async () => {
  const notAnId = { id: "1'or'1" };
  expect((await detail(await addUser(server), notAnId)).code).toBe(
    'MeterNotFound',
  );
  expect((await detail({}, notAnId)).code).toBe('NotSignedIn');
});

test('requests that arrive together each get only their own answer', async () => {
  const [shared, own] = [await addMeter(server), await addMeter(server)];
  const owner = await addUser(server, { meters: [shared, own] });
  const relative = await addUser(server, { meters: [shared] });
  const newcomer = await addUser(server);
  const stranger = { token: 'no-such-session' };
  const serialsOf = ({ meters }) => meters.map(({ serial }) => serial);
  const list = async user => (await server.call('GET', '/meters', user)).body;
  const cases = [
    [() => list(owner).then(serialsOf), [shared.serial, own.serial]],
    [() => list(relative).then(serialsOf), [shared.serial]],
    [() => list(newcomer).then(serialsOf), []],
    [() => list(stranger), { code: 'NotSignedIn' }],
    [() => detail(owner, own), { id: own.id, userId: owner.id }],
    [() => detail(relative, shared), { id: shared.id, userId: relative.id }],
    [() => detail(relative, own), { code: 'MeterNotFound' }],
    [() => detail(owner, { id: 'mistyped' }), { code: 'MeterNotFound' }],
    [() => detail(stranger, own), { code: 'NotSignedIn' }],
  ];
  // More than one query's worth.
  const crowd = Array(15).fill(cases).flat();
  const replies = await Promise.all(crowd.map(([ask]) => ask()));
  expect(replies).toMatchObject(crowd.map(([, expected]) => expected));
});
