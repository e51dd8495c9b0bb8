import { wholeMoney } from '@smart-gas-meter/domain/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { users } from '../users/tables';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { postReadings } from '../testing/testReadings';
import { addUser } from '../testing/testUsers';

const LITRES_PER_RUPEE = 20;

let server;
let meter;
let user;
beforeAll(async () => {
  server = await startPaymentServer();
});
beforeEach(async () => {
  meter = await addMeter(server, { balance: '200' });
  user = await watcher();
});
afterAll(() => server.close());

const watcher = (fields = {}) =>
  addUser(server, {
    meters: [meter],
    lowBalanceThreshold: wholeMoney(150),
    ...fields,
  });

const noticesOf = async who =>
  (await server.call('GET', '/notices', who)).body.notices;
const warningsOf = async who =>
  (await noticesOf(who))
    .filter(({ kind }) => kind === 'LowBalance')
    .map(({ balance }) => balance);
const warningsSentTo = to =>
  server.messages.filter(
    message => message.to === to && message.text.includes('low balance'),
  );
const markSeen = (who, notices) =>
  server.call('POST', '/notices/seen', {
    ...who,
    body: { ids: notices.map(({ id }) => id) },
  });

async function spend(rupees) {
  meter.device.burn(rupees * LITRES_PER_RUPEE, server.clock.now());
  const exchange = server.exchangeWith(meter);
  await Promise.all([1, 2, 3].map(() => server.hear(meter, exchange)));
}

async function topUp(amount) {
  const { creditToken } = await server.pay(meter, { amount });
  await server.enter(meter, creditToken.token);
}

test('one crossing gives one notice and one text, however often it is reported or swept', async () => {
  await spend(50);
  expect(await noticesOf(user)).toEqual([]);
  await spend(30);
  await Promise.all([1, 2, 3].map(() => server.runSweeps()));
  await spend(10);
  await server.sweepAfter(10 * MINUTE_MS);
  expect(await noticesOf(user)).toMatchObject([
    {
      kind: 'LowBalance',
      meterId: meter.id,
      balance: '110.00',
      currency: 'INR',
    },
  ]);
  expect(warningsSentTo(user.phone).map(({ text }) => text)).toEqual([
    `Test Gas: low balance. Your meter ending ${meter.serial.slice(-4)} has INR 120.00 left. Recharge soon to keep your gas on.`,
  ]);
});

test("a supplier's imported reading can cross the threshold too", async () => {
  server.clock.advance(HOUR_MS);
  await postReadings(server, meter, [
    [server.clock.now().toISOString(), '1.600'],
  ]);
  expect(await warningsOf(user)).toEqual(['120.00']);
});

test('each linked account is told at its own threshold, by its own means, unless it has notifications off', async () => {
  const byPlan = await watcher({
    lowBalanceThreshold: null,
    phone: null,
    email: 'asha@example.com',
  });
  const muted = await watcher({ notifyOn: false });
  await spend(80);
  await spend(30);
  await server.runSweeps();
  expect([
    await warningsOf(user),
    await warningsOf(byPlan),
    await warningsOf(muted),
  ]).toEqual([['90.00'], ['90.00'], []]);
  expect(warningsSentTo(byPlan.email)).toMatchObject([
    { subject: 'Your gas balance is low' },
  ]);
  expect(warningsSentTo(muted.phone)).toEqual([]);
});

test('after a top-up, the next crossing is told again', async () => {
  await spend(80);
  await markSeen(user, await noticesOf(user));
  await topUp(100);
  await spend(100);
  expect(await warningsOf(user)).toHaveLength(1);
});

test('a warning that a top-up has answered is neither shown nor sent', async () => {
  await spend(80);
  await topUp(500);
  await server.runSweeps();
  expect((await noticesOf(user)).map(({ kind }) => kind)).toEqual([
    'CreditArrived',
  ]);
  expect(warningsSentTo(user.phone)).toEqual([]);
});

test('a text that could not be sent is tried again, for a day at most', async () => {
  const send = vi
    .spyOn(server.sms, 'send')
    .mockRejectedValue(new Error('down'));
  await spend(80);
  await server.runSweeps();
  const late = await watcher({ lowBalanceThreshold: wholeMoney(110) });
  await server.sweepAfter(DAY_MS - MINUTE_MS);
  await spend(20);
  await server.runSweeps();
  send.mockRestore();
  await server.sweepAfter(5 * MINUTE_MS);
  expect([
    warningsSentTo(user.phone).length,
    warningsSentTo(late.phone).length,
  ]).toEqual([0, 1]);
});

test('a notice is seen by its own account alone, and goes with the link', async () => {
  const housemate = await watcher();
  await spend(80);
  await markSeen(housemate, await noticesOf(user));
  expect(await noticesOf(user)).toHaveLength(1);
  await markSeen(user, await noticesOf(user));
  expect(await noticesOf(user)).toEqual([]);
  await server.call('DELETE', `/meters/${meter.id}`, housemate);
  expect(await noticesOf(housemate)).toEqual([]);
});

test('an account that is being deleted does not hold up a report or the others', async () => {
  const leaver = await watcher();
  await server.db.transaction(async tx => {
    await tx.delete(users).where(eq(users.id, leaver.id));
    await spend(80);
    expect(await warningsOf(user)).toEqual(['120.00']);
  });
});

test('P2: a payment confirmed two days after it failed is told once to every linked account', async () => {
  const housemate = await watcher();
  const payment = await server.startPayment(meter);
  await server.gatewaySays(payment, 'Failed');
  await server.sweepAfter(48 * HOUR_MS);
  await server.gatewaySays(payment, 'Success', { webhooks: 3 });
  for (const who of [user, housemate]) {
    expect(await noticesOf(who)).toMatchObject([
      {
        kind: 'PaymentConfirmedLate',
        meterId: meter.id,
        amount: '500.00',
        reference: payment.reference,
      },
    ]);
  }
});
