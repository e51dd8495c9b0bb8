import { moneyOf } from '@smart-gas-meter/domain/money';
import { DAY_MS, HOUR_MS } from '@smart-gas-meter/domain/time';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';
import { startActServer } from '../../testing/testActs';
import { addMeter, addSpare, testPlan } from '../../testing/testMeters';
import { usageOf } from '../../testing/testReadings';
import {
  india,
  invoiceOf,
  linesOf,
  statementsOf,
  sweepAt,
} from '../../testing/testStatements';
import { addUser } from '../../testing/testUsers';

const server = await startActServer();
afterAll(() => server.close());

beforeEach(() => server.clock.set(india('2027-01-06T12:00')));
afterEach(async () => expect(await server.faults()).toEqual([]));

const now = () => server.clock.now();

async function januaryOf(meter) {
  await sweepAt(server, india('2027-02-01T00:00'));
  return (await statementsOf(server, meter))[0];
}

test('L4: number, link and history stay, use has no jump, and the new meter holds both sums once', async () => {
  const old = await addMeter(server, {
    balance: '195',
    firmware: { litres: 4_308_250 },
  });
  const user = await addUser(server, { meters: [old] });
  const spare = await addSpare(server, { firmware: { litres: 20 } });
  const paid = await server.pay(old);
  old.device.burn(2_000, now());
  const read = {
    finalScm: '4310.250',
    finalBalance: '95.00',
    finalCreditTotal: 0,
  };
  const moved = { balanceMoved: '95.00', waitingMoved: '500.02624' };
  expect(
    await server.act(old, '/meter/preview', { ...read, serial: spare.serial }),
  ).toMatchObject({ ...moved, token: null });

  const fitted = await server.replace(old, spare, read);
  expect(fitted.moved).toMatchObject(moved);
  expect(spare.device.keyIn(fitted.moved.token, now())).toBe('Applied');
  await server.bringOnline(fitted);

  expect(
    (await server.call('GET', `/meters/${old.id}`, user)).body,
  ).toMatchObject({
    consumerNumber: old.consumerNumber,
    serial: spare.serial,
    balance: '595.03248',
    waitingCredit: '0.00',
  });
  expect(spare.device.state.balance).toBe(moneyOf('595.03248'));
  expect(spare.device.keyIn(paid.creditToken.token, now())).not.toBe('Applied');
  expect(await usageOf(server, old)).toMatchObject([{ scm: '2.000' }]);
  expect(await server.heldIn(old, 'Waiting')).toBe(0);
  const january = await januaryOf(old);
  expect(january).toMatchObject({
    gasCharge: moneyOf('100'),
    unexplained: 0,
    closingBalance: moneyOf('545.03'),
  });
});

test("L5: a dead meter's last figures are used, and the statement says so", async () => {
  const old = await addMeter(server);
  old.device.burn(1_000, now());
  await server.bringOnline(old);
  server.clock.advance(5 * HOUR_MS);
  const { moved } = await server.replace(old, await addSpare(server));
  expect(moved.balanceMoved).toBe('450.00');
  expect(invoiceOf(server, await januaryOf(old)).notes.join()).toContain(
    `Meter ${old.serial} was not read at the end`,
  );
});

test('a token that was keyed into the old meter is not carried again', async () => {
  const old = await addMeter(server, { balance: '10' });
  const spare = await addSpare(server);
  old.device.keyIn((await server.pay(old)).creditToken.token, now());
  await server.pay(old, { amount: 200 });
  const refusals = [
    [{ finalBalance: '510.03' }, "Give the meter's lifetime credit"],
    [{ finalCreditTotal: '400' }, 'cannot make that 400.00'],
    [
      { finalBalance: '5100.30', finalCreditTotal: '500.03' },
      'at most 510.02624',
    ],
  ];
  for (const [read, cause] of refusals)
    expect(
      (await server.ask(old, '/meter', { serial: spare.serial, ...read })).body
        .message,
    ).toContain(cause);

  const fitted = await server.replace(old, spare, {
    finalBalance: '510.03',
    finalCreditTotal: '500.03',
  });
  await server.bringOnline(fitted);
  expect(spare.device.state.balance / 1e5).toBeCloseTo(710.1, 0);
});

test("a leaver's token that was keyed into the old meter stays owed to them, and is not carried", async () => {
  const leaver = await addMeter(server, { balance: '10' });
  const { creditToken } = await server.pay(leaver);
  const old = await server.moveIn(leaver);
  const own = (await server.pay(old, { amount: 200 })).creditToken;
  for (const { token } of [creditToken, own]) old.device.keyIn(token, now());

  const { moved } = await server.replace(old, await addSpare(server), {
    finalBalance: '710.05',
    finalCreditTotal: '700.05',
  });
  expect(moved).toMatchObject({
    balanceMoved: '200.02376',
    waitingMoved: '0.00',
  });
  expect(await server.heldIn(leaver, 'Owed')).toBe(moneyOf('510.02624'));
  const january = await januaryOf(old);
  expect([january.credit, january.unexplained]).toEqual([moneyOf('200.03'), 0]);
});

test('a new meter that is silent at first has all its gas put after its fitting, and none on the shelf', async () => {
  const spare = await addSpare(server);
  server.clock.advance(10 * DAY_MS);
  const fitted = await server.replace(await addMeter(server), spare);
  spare.device.keyIn(fitted.moved.token, now());
  server.clock.advance(5 * DAY_MS);
  spare.device.burn(3_000, now());
  await server.enter(fitted, null, 'bluetooth');
  expect(await januaryOf(fitted)).toMatchObject({
    gasCharge: moneyOf('150'),
    unexplained: 0,
  });
});

test('a dead meter that wakes on a bench with a keyed-in token raises no fault, and the customer has it once', async () => {
  const old = await addMeter(server, { balance: '0' });
  old.device.keyIn((await server.pay(old)).creditToken.token, now());
  const fitted = await server.replace(old, await addSpare(server));
  await server.bringOnline(fitted);
  await server.bringOnline(old);
  expect(fitted.device.state.balance).toBe(moneyOf('500.02624'));
  expect(await server.heldIn(old, 'WrittenOff')).toBe(moneyOf('-500.02624'));
});

test('a debt passes to the new meter, and the fixed charges of its time on a shelf do not', async () => {
  const spare = await addSpare(server);
  server.clock.advance(10 * DAY_MS);
  const old = await addMeter(server, { balance: '-30' });
  const fitted = await server.replace(old, spare);
  expect([fitted.moved.token, (await server.lookUp(old)).balance]).toEqual([
    null,
    '-30.00',
  ]);
  await server.bringOnline(fitted);
  expect(spare.device.state.balance).toBe(moneyOf('-30'));
  expect(await server.heldIn(old, 'Transfer')).toBe(0);
  expect(linesOf(await januaryOf(old))).toEqual({
    MeterRemoved: '30.00',
    MeterFitted: '-30.00',
  });
});

test('a meter that was recorded as removed is replaced on those figures, with no charge for the days between', async () => {
  const old = await addMeter(server, { balance: '100' });
  old.device.keyIn((await server.pay(old)).creditToken.token, now());
  server.clock.advance(2 * DAY_MS);
  await server.backOffice('POST', `/backoffice/meters/${old.serial}/removal`, {
    creditTotal: '500.03',
    note: 'Dead',
  });
  server.clock.advance(5 * DAY_MS);
  const fitted = await server.replace(old, await addSpare(server), {
    finalScm: 1,
  });
  expect(fitted.moved).toMatchObject({
    balanceMoved: '546.02624',
    waitingMoved: '0.00',
  });
  expect((await server.pay(fitted)).creditToken.serial).toBe(fitted.serial);
  await server.bringOnline(fitted);
  expect(await januaryOf(old)).toMatchObject({
    fixedCharge: moneyOf('40'),
    unexplained: 0,
  });
});

test('L10: payments that race a replacement all reach the new meter, once', async () => {
  const old = await addMeter(server, { balance: '0' });
  const spare = await addSpare(server);
  const [late, ...racing] = await Promise.all(
    [1, 2, 3].map(() => server.startPayment(old)),
  );
  const succeed = payment =>
    server.gatewaySays(payment, 'Success', { webhooks: 2 });
  const [fitted] = await Promise.all([
    server.replace(old, spare),
    ...racing.map(succeed),
  ]);
  await succeed(late);
  await server.bringOnline(fitted);
  expect(spare.device.state.balance).toBe(3 * moneyOf('500.02624'));
});

test('one spare goes on one wall, and a replaced meter on none', async () => {
  const homes = [await addMeter(server), await addMeter(server)];
  const { serial } = await addSpare(server);
  const codes = await Promise.all(
    homes.map(home => server.refusalOf(home, '/meter', { serial })),
  );
  expect(codes.toSorted()).toEqual(['NotInStock', undefined]);
  const [served, other] = codes[0] ? homes.toReversed() : homes;
  expect(
    await server.refusalOf(other, '/meter', { serial: served.serial }),
  ).toBe('NotInStock');
  expect(
    (await server.backOffice('GET', '/backoffice/stock')).body.items,
  ).toEqual([]);
});

test('an overcharge goes to the new meter, if the old one left before the statement was issued', async () => {
  const cut = { validFrom: '2027-01-15', ratePerScm: '40', fixedMonthly: '62' };
  const old = await addMeter(server, {
    plan: { ...testPlan, id: 'cut', rates: [...testPlan.rates, cut] },
  });
  old.device.burn(2_500, india('2027-01-17T10:00'));
  server.clock.set(india('2027-01-31T20:00'));
  await server.bringOnline(old);
  server.clock.set(india('2027-02-01T00:05'));
  const fitted = await server.replace(old, await addSpare(server));
  await server.bringOnline(fitted);

  await sweepAt(server, india('2027-03-01T00:00'));
  await server.bringOnline(fitted);
  expect(fitted.device.state.settings.given).toBe(moneyOf('25'));
  await sweepAt(server, india('2027-04-01T00:00'));
  const [january, , march] = await statementsOf(server, old);
  expect([january, march].map(linesOf)).toEqual([
    { LatePrice: '-25.00' },
    { GivenBack: '25.00' },
  ]);
});
