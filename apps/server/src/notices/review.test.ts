import { wholeMoney } from '@smart-gas-meter/domain/money';
import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { openSession } from '../sign-in/sessions';
import { supplyChanges } from '../supplies/tables';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server, meter;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const open = async (balance, fields) => {
  meter = await addMeter(server, { balance, ...fields });
};
const link = fields =>
  addUser(server, {
    meters: [meter],
    lowBalanceThreshold: wholeMoney(150),
    ...fields,
  });
const change = ({ token }, body) =>
  server.call('PATCH', '/settings', { token, body });
const breakSms = () =>
  vi.spyOn(server.sms, 'send').mockRejectedValue(new Error('down'));

async function spend(rupees) {
  meter.device.burn(rupees * 20, server.clock.now());
  await server.enter(meter, null);
}

async function topUp(amount) {
  const { creditToken } = await server.pay(meter, { amount });
  await server.enter(meter, creditToken.token);
}

/** Sweeps, and holds all that an address has been sent against the patterns. */
async function expectTexts(to, ...patterns) {
  await server.runSweeps();
  expect(
    server.messages.filter(sent => sent.to === to).map(({ text }) => text),
  ).toEqual(patterns.map(pattern => expect.stringMatching(pattern)));
}

async function collect(phone) {
  const notices = await server.noticesOf(phone);
  await server.call('POST', '/notices/seen', {
    token: phone.token,
    body: { ids: notices.map(({ id }) => id) },
  });
  return notices.map(({ kind, balance = '' }) => `${kind} ${balance}`.trim());
}

test('with no account, the registered mobile hears of each change once, and nothing of an ordinary top-up', async () => {
  await open('100');
  for (const step of [
    () => topUp(100),
    () => spend(120),
    () => spend(10),
    () => spend(200),
    () => spend(0),
    () => topUp(500),
    () => topUp(100),
  ]) {
    await step();
    await server.runSweeps();
  }
  await expectTexts(
    meter.mobile,
    /low balance.*INR 80\.0/,
    /gas is off.*at least INR 130\.00/,
    /gas is back on at/,
  );
});

test('a meter that is already low when it is linked gives one warning, then gas off', async () => {
  await open('140');
  const user = await link();
  await expectTexts(user.phone, /low balance.*140\.00/);
  await spend(150);
  await expectTexts(user.phone, /low balance/, /gas is off/);
});

test('a meter that is registered low warns without a report', async () => {
  await open('40');
  await expectTexts(meter.mobile, /low balance.*40\.00/);
});

test('a registered mobile with an account gets one message, at its own threshold and in its own language', async () => {
  await open('200');
  await change(await link({ phone: meter.mobile }), { language: 'hi' });
  await spend(60);
  await server.runSweeps();
  await spend(60);
  await expectTexts(meter.mobile, /बैलेंस कम है.*INR 140\.00/);
});

test('with notifications off, the registered mobile hears only of the gas', async () => {
  await open('200');
  const user = await link({ phone: meter.mobile, notifyOn: false });
  await spend(150);
  await server.runSweeps();
  await spend(60);
  await expectTexts(meter.mobile, /gas is off/);
  expect(await collect(user)).toEqual([]);
});

test('a closed app and a delayed SMS both give the present state', async () => {
  await open('200');
  const user = await link();
  const outage = breakSms();
  await spend(80);
  await server.runSweeps();
  await spend(247.5);
  outage.mockRestore();
  expect(await collect(user)).toEqual(['GasOff -127.50']);
  await server.sweepAfter(5 * MINUTE_MS);
  await expectTexts(user.phone, /gas is off.*-127\.50.*at least INR 128\.00/);
});

test('a warning stays gone after a top-up, and a higher threshold brings only the present balance', async () => {
  await open('120');
  const user = await link();
  await server.runSweeps();
  await topUp(500);
  expect(await collect(user)).toEqual(['CreditArrived']);
  await change(user, { lowBalanceThreshold: '1000' });
  expect(await collect(user)).toEqual(['LowBalance 620.02624']);
});

test('moving the threshold to and fro sends no more texts', async () => {
  await open('120');
  const user = await link();
  for (const lowBalanceThreshold of ['150', '50', '150', '50', '150']) {
    await change(user, { lowBalanceThreshold });
    await expectTexts(user.phone, /low balance/);
  }
});

test('someone who has paid for an offline meter is not asked to pay when it reconnects', async () => {
  await open('200');
  const user = await link({ phone: meter.mobile });
  await server.pay(meter, { amount: 1000 });
  await spend(150);
  await expectTexts(meter.mobile);
  expect(await collect(user)).toEqual([]);
  await spend(60);
  await expectTexts(meter.mobile, /gas is off, but INR 1000\.\d\d is waiting/);
});

test('nobody is asked to pay into a meter that refuses credit', async () => {
  await open('200', { firmware: { keyExpiryNumber: 1 } });
  await topUp(500);
  await spend(150);
  await server.runSweeps();
  await spend(60);
  await expectTexts(
    meter.mobile,
    /low balance.*before you pay/,
    /paying will not restore it/,
  );
});

test('digits that are keyed in during an outage are not texted after it', async () => {
  await open('200');
  const { creditToken } = await server.pay(meter);
  const outage = breakSms();
  await server.sweepAfter(2 * MINUTE_MS);
  expect(outage.mock.calls.map(([to]) => to)).toContain(meter.mobile);
  meter.device.keyIn(creditToken.token, server.clock.now());
  await server.enter(meter, null);
  outage.mockRestore();
  server.clock.advance(5 * MINUTE_MS);
  await expectTexts(meter.mobile);
});

test('each of two phones shows a notice once, and one that signs in later does not', async () => {
  await open('120');
  const first = await link();
  const signIn = async () => ({
    token: await openSession(server.db, first.id, server.clock.now()),
  });
  const second = await signIn();
  expect(await collect(first)).toEqual(['LowBalance 120.00']);
  expect(await collect(await signIn())).toEqual([]);
  expect(await collect(second)).toEqual(['LowBalance 120.00']);
  expect([await collect(first), await collect(second)]).toEqual([[], []]);
});

test('a closed supply hears nothing, not even what was waiting to be sent', async () => {
  const outage = breakSms();
  await open('50');
  const user = await link();
  await server.runSweeps();
  await server.db.execute(sql`
    with closed as (update supplies set closed_at = opened_at where id = ${meter.id})
    update installations set ended_at = started_at, ended_by = 'Move', end_balance = 0, end_credit_total = 0
    where supply_id = ${meter.id}`);
  outage.mockRestore();
  server.clock.advance(5 * MINUTE_MS);
  await expectTexts(meter.mobile);
  await expectTexts(user.phone);
  expect(await collect(user)).toEqual([]);
});

test("a report of a healthy balance asks for no review, whatever another meter's threshold", async () => {
  await open('500');
  await link({ lowBalanceThreshold: wholeMoney(100_000) });
  await open('500');
  await server.runSweeps();
  await spend(10);
  expect(await server.db.$count(supplyChanges)).toBe(0);
});

test('days left need three whole days of history, and count the fixed charge', async () => {
  await open('185');
  const user = await link();
  const seen = [];
  for (let day = 1; day <= 6; day++) {
    server.clock.advance(DAY_MS);
    await spend(4);
    await server.runSweeps();
    seen.push(
      (await server.call('GET', `/meters/${meter.id}`, user)).body.daysLeft,
    );
  }
  // Each day costs 4 in gas and 2 in fixed charge.
  expect([seen[0], seen[2], seen[4], seen[5]]).toEqual([null, null, 25, 24]);
  await expectTexts(user.phone, /INR 149\.00 left, enough for about 24 days/);
});
