import { randomUUID } from 'node:crypto';
import { moneyText } from '@smart-gas-meter/domain/money';
import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';
import { startActServer } from '../testing/testActs';
import { takeBackup } from '../testing/testBackup';
import { addMeter, addSpare } from '../testing/testMeters';

const server = await startActServer({ now: '2027-01-05T19:00:00Z' });
afterAll(() => server.close());

let home;
beforeEach(async () => {
  home = await addMeter(server, { balance: '500' });
  await server.bringOnline(home);
});
afterEach(async () => expect(await server.faults()).toEqual([]));

const keyIn = ({ device }, digits) => device.keyIn(digits, server.clock.now());
const balanceOn = ({ device }) => moneyText(device.state.balance);
const post = async (path, fields) =>
  (
    await server.backOffice('POST', `/backoffice/${path}`, {
      note: 'After the restore',
      ...fields,
    })
  ).body;
const takeCash = ({ consumerNumber }, amount) =>
  post(`consumers/${consumerNumber}/credits`, {
    requestId: randomUUID(),
    kind: 'Cash',
    amount,
  });

async function backUp() {
  const restore = await takeBackup(server);
  return async ({ beforeSweep } = {}) => {
    await restore();
    await beforeSweep?.();
    await server.sweepAfter(HOUR_MS);
  };
}

/** A rebuilt payment, a "used" and a successor each take a round. */
async function stayOnline(meter) {
  for (let round = 0; round < 3; round++) await server.bringOnline(meter);
}

test.each(['online', 'offline'])(
  'a forgotten move at an %s meter, entered again, leaves each customer their own money',
  async network => {
    const restore = await backUp();
    const newcomer = await server.moveIn(home);
    const paid = await server.pay(newcomer, { amount: 300 });
    keyIn(home, paid.creditToken.token);
    if (network === 'online') await server.bringOnline(home);
    await restore();
    if (network === 'online') await server.bringOnline(home);

    const again = await server.moveIn(home);
    await stayOnline(again);

    expect([again.left.owed, balanceOn(home)]).toEqual(['500.00', '300.02624']);
    expect(await server.receipt(paid)).toMatchObject({
      meterId: again.id,
      creditToken: { state: 'DeliveredRemote' },
    });
  },
);

test("forgotten cash from each side of a forgotten move goes to its own payer, and no newcomer's money is refunded or given to the leaver", async () => {
  const restore = await backUp();
  const leavers = await takeCash(home, 200);
  await server.bringOnline(home);
  const newcomer = await server.moveIn(home);
  const newcomers = await takeCash(newcomer, 400);
  const paid = await server.pay(newcomer, { amount: 300 });
  await server.bringOnline(home);
  await restore();
  await server.bringOnline(home);
  const settle = ({ reference }, how) =>
    post(`discrepancies/${reference}/${how}`);

  expect((await settle(paid, 'refund')).code).toBe('CannotSettle');
  expect((await settle(newcomers, 'credit')).code).toBe('CannotSettle');
  await settle(leavers, 'credit');
  await server.bringOnline(home);
  const again = await server.moveIn(home);
  await settle(newcomers, 'credit');
  await stayOnline(again);

  expect(await server.heldIn(home, 'Owed')).toBe(700_02624);
  expect(balanceOn(home)).toBe('700.05248');
});

test.each(['online', 'offline'])(
  'a forgotten replacement by an %s meter, entered again, carries the balance, the waiting credit and later payments once',
  async network => {
    const spare = await addSpare(server);
    const waiting = await server.pay(home, { amount: 200 });
    const restore = await backUp();
    const jobSheet = { finalBalance: '500', finalCreditTotal: 0 };
    const fitted = await server.replace(home, spare, jobSheet);
    keyIn(fitted, fitted.moved.token);
    keyIn(fitted, (await server.receipt(waiting)).creditToken.token);
    keyIn(fitted, (await server.pay(fitted)).creditToken.token);
    const before = balanceOn(fitted);
    await restore();
    if (network === 'online') await server.bringOnline(fitted);

    await server.replace(home, spare, jobSheet);
    await stayOnline(fitted);

    expect([before, balanceOn(fitted)]).toEqual(['1200.07872', before]);
    expect(await server.heldIn(home, 'Waiting')).toBe(0);
  },
);

test.each(['300', '-180'])(
  'a forgotten replacement takes its first balance of %s again, though the old meter has been brought to zero',
  async finalBalance => {
    const old = await addMeter(server, { balance: finalBalance });
    const spare = await addSpare(server);
    await server.bringOnline(old);
    const restore = await backUp();
    const fitted = await server.replace(old, spare, { finalBalance });
    for (const meter of [old, fitted]) await stayOnline(meter);
    const before = balanceOn(fitted);
    await restore();
    for (const meter of [old, fitted]) await stayOnline(meter);

    const again = await server.replace(old, spare, { finalBalance });
    for (const meter of [old, fitted]) await stayOnline(meter);

    expect(again.moved).toEqual(fitted.moved);
    expect([balanceOn(old), balanceOn(fitted)]).toEqual(['0.00', before]);
  },
);

test('a replacement needs no gateway', async () => {
  await server.simulated.setSwitches({ down: true });
  const fitted = await server.replace(home, await addSpare(server));
  await server.simulated.setSwitches({ down: false });
  expect(keyIn(fitted, fitted.moved.token)).toBe('Applied');
});

test("a forgotten payment that was mistaken for a leaver's token of the same sum still reaches its payer", async () => {
  await server.pay(home);
  const newcomer = await server.moveIn(home);
  const restore = await backUp();
  await server.pay(newcomer);
  await server.bringOnline(newcomer);
  await restore({ beforeSweep: () => server.enter(newcomer, null) });
  await stayOnline(newcomer);

  expect(balanceOn(home)).toBe('500.02624');
});

test("the month's statements explain all of that", async () => {
  server.clock.set('2027-02-02T06:30:00Z');
  await server.runSweeps();
  const { rows } = await server.db.$client.query(
    'select distinct unexplained from statements',
  );
  expect(rows).toEqual([{ unexplained: 0 }]);
});
