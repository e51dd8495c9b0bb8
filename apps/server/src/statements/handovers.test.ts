import { randomUUID } from 'node:crypto';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { and, eq, isNull } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { devices } from '../devices/tables';
import { recordEntries } from '../ledger/recordEntries';
import { adjustMeter } from '../meter-settings/adjust';
import { lockAndRefresh } from '../meter-settings/refresh';
import { installations, planTerms, supplies } from '../supplies/tables';
import { addMeter, testPlan } from '../testing/testMeters';
import {
  burnAndReport,
  hearReports,
  postReadings,
  usageOf,
} from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
import {
  india,
  invoiceOf,
  linesOf,
  statementsOf,
  sweepAt,
  syncByPhone,
} from '../testing/testStatements';
import { addUser } from '../testing/testUsers';
import { consumptionOf } from './amounts';
import { issueClosingStatement, takeHandoverFigures } from './closing';
import { firstStatementDueAt } from './schedule';

// These write a handover's rows themselves, to hold statements to what they promise any caller.

let server;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => at('01-06T12:00'));
afterAll(() => server.close());

function at(time) {
  server.clock.set(india(`2027-${time}`));
}

const adjust = (tx, { id, deviceId }, cause, amount, otherPlace) =>
  adjustMeter(server.services, tx, {
    supplyId: id,
    deviceId,
    amount,
    otherPlace,
    cause,
    causeKey: randomUUID(),
    by: 'key',
  });

const takeOff = (meter, endedBy, register) =>
  server.db.transaction(async tx => {
    const { id, deviceId } = meter;
    const now = server.clock.now();
    const end = await takeHandoverFigures(server.services, tx, {
      deviceId,
      at: now,
      register,
    });
    await lockAndRefresh(server.services, tx, [deviceId]);
    await tx
      .update(installations)
      .set({
        endedAt: now,
        endedBy,
        endLitres: end.litres,
        endBalance: end.balance,
        endCreditTotal: end.creditTotal,
      })
      .where(
        and(eq(installations.supplyId, id), isNull(installations.endedAt)),
      );
    if (endedBy === 'Replacement') return end.balance;
    await adjust(tx, meter, 'MovedOut', -end.balance, 'Owed');
    await tx.update(supplies).set({ closedAt: now }).where(eq(supplies.id, id));
    return issueClosingStatement(server.services, tx, id);
  });

const putOn = (meter, cause, startBalance) =>
  server.db.transaction(async tx => {
    const { id: supplyId, deviceId } = meter;
    const startedAt = server.clock.now();
    const start = await takeHandoverFigures(server.services, tx, {
      deviceId,
      at: startedAt,
    });
    await tx.insert(installations).values({
      supplyId,
      deviceId,
      startedAt,
      startBalance,
      startLitres: start.litres,
      startCreditTotal: start.creditTotal,
    });
    await adjust(tx, meter, cause, startBalance - start.balance, 'Transfer');
    return meter;
  });

async function moveIn(meter) {
  const { consumerNumber, mobile } = meter;
  const [id, openedAt] = [randomUUID(), server.clock.now()];
  await server.db.insert(supplies).values({
    id,
    consumerNumber,
    mobile,
    customerName: 'Asha Rao',
    openedAt,
    statementDueAt: firstStatementDueAt(server.calendar, openedAt, openedAt),
  });
  await server.db
    .insert(planTerms)
    .values({ supplyId: id, validFrom: '2027-01-01', planId: 'home' });
  return putOn({ ...meter, id }, 'MovedIn', 0);
}

const burn = (meter, litres) =>
  hearReports(server, meter, [
    burnAndReport(meter, litres, server.clock.now()),
  ]);
const used = async meter =>
  (await usageOf(server, meter)).map(month => month.scm);

async function statementsAt(meter, day) {
  await sweepAt(server, india(`2027-${day}T00:00`));
  return statementsOf(server, meter);
}

test('a leaver is billed to their last day and a newcomer from their first, and nobody for the empty months', async () => {
  const leaver = await addMeter(server);
  at('02-10T10:00');
  await burn(leaver, 2_000);
  expect(await takeOff(leaver, 'Move')).toBe(moneyOf('327.85715'));
  at('03-15T10:00');
  expect(await burn(leaver, 1_000)).toEqual(['Accepted']);
  at('04-20T10:00');
  await syncByPhone(server, leaver);
  const newcomer = await moveIn(leaver);
  at('04-30T10:00');
  await syncByPhone(server, newcomer);

  const [april] = await statementsAt(newcomer, '05-01');
  expect(april).toMatchObject({
    firstDay: '2027-04-20',
    openingLitres: 3_000,
    openingBalance: 0,
    gasCharge: 0,
    lateGasCharge: 0,
    closingBalance: moneyOf('-20.67'),
    lines: [],
  });
  expect(await used(newcomer)).toEqual(['0.000']);
  const left = await statementsOf(server, leaver);
  expect(left).toMatchObject([
    { isFinal: false },
    {
      isFinal: true,
      lastDay: '2027-02-10',
      closingLitres: 2_000,
      closingBalance: moneyOf('327.86'),
      lines: [],
    },
  ]);
  expect(invoiceOf(server, left[1]).notes[0]).toContain('₹327.86 owed to you');
});

test("gas that a leaver used on a silent meter falls to the leaver's days, and is given back to the newcomer", async () => {
  const leaver = await addMeter(server);
  leaver.device.burn(2_000, india('2027-01-08T10:00'));
  at('01-16T12:00');
  await takeOff(leaver, 'Move');
  const closing = await statementsOf(server, leaver);
  const newcomer = await moveIn(leaver);
  at('01-31T10:00');
  await syncByPhone(server, newcomer);

  expect([await used(leaver), await used(newcomer)]).toEqual([
    ['2.000'],
    ['0.000'],
  ]);
  const [january] = await statementsAt(newcomer, '02-01');
  expect(linesOf(january)).toEqual({ FirstBalance: '-100.00' });
  expect(january.closingBalance).toBe(newcomer.device.state.balance);
  const [, february] = await statementsAt(newcomer, '03-01');
  expect(linesOf(february)).toEqual({ GivenBack: '100.00' });
  expect(february.closingBalance).toBe(moneyOf('-92'));
  expect(await statementsOf(server, leaver)).toEqual(closing);
});

test('gas used seconds to each side of a move stays with its user', async () => {
  const leaver = await addMeter(server);
  at('01-06T12:00:01');
  await burn(leaver, 1_000);
  at('01-06T12:00:05.500');
  await takeOff(leaver, 'Move');
  const newcomer = await moveIn(leaver);
  at('01-06T12:00:05.900');
  await burn(newcomer, 300);
  expect([await used(leaver), await used(newcomer)]).toEqual([
    ['1.000'],
    ['0.300'],
  ]);
  expect(await statementsAt(newcomer, '02-01')).toMatchObject([
    { openingLitres: 1_000, gasCharge: moneyOf('15'), lines: [] },
  ]);
});

async function replace(old, register) {
  const now = server.clock.now();
  const spare = await addMeter(server, {
    balance: '0',
    firmware: { litres: 20 },
  });
  await takeOff(spare, 'Move');
  server.clock.set(now.getTime() + 3_600_000);
  const balance = await takeOff(old, 'Replacement', register);
  return putOn({ ...spare, id: old.id }, 'MeterFitted', balance);
}

test('L4: a statement runs over two meters and two plans, with no jump in use', async () => {
  const old = await addMeter(server, { firmware: { litres: 4_308_250 } });
  const rates = [
    { validFrom: '2020-01-01', ratePerScm: '40', fixedMonthly: '31' },
  ];
  await server.backOffice('POST', '/backoffice/plans', {
    ...testPlan,
    id: 'saver',
    name: 'Saver',
    taxPercent: '5',
    rates,
  });
  await server.db
    .insert(planTerms)
    .values({ supplyId: old.id, validFrom: '2027-01-21', planId: 'saver' });
  at('01-16T11:00');
  const fitted = await replace(old, 4_310_250);
  await syncByPhone(server, fitted);
  fitted.device.burn(1_000, india('2027-01-25T10:00'));
  at('01-31T10:00');
  await syncByPhone(server, fitted);

  const [january] = await statementsAt(old, '02-01');
  expect(await used(old)).toEqual(['3.000']);
  expect(january).toMatchObject({
    planName: 'Home, then Saver',
    gasCharge: moneyOf('140'),
    fixedCharge: moneyOf('39'),
    taxLines: [{ rate: 500, charge: moneyOf('51'), tax: moneyOf('2.43') }],
    closingBalance: fitted.device.state.balance,
  });
  expect(linesOf(january)).toEqual({
    MeterRemoved: '-380.00',
    MeterFitted: '380.00',
  });
  const invoice = invoiceOf(server, january);
  expect(invoice.meterFacts).toContainEqual([
    'Meter serial',
    `${old.serial}, then ${fitted.serial}`,
  ]);
  expect(invoice.register.lines.map(([, figure]) => figure)).toEqual([
    '4308.250',
    '+3.000',
    '−4310.250',
    '+0.020',
  ]);
  expect(invoice.notes.join()).not.toContain('was not read');
});

test("L5: a dead meter's last figures are used and the invoice says so; its late gas is shown and not taken", async () => {
  const old = await addMeter(server);
  at('01-08T09:00');
  await burn(old, 1_000);
  at('01-16T11:00');
  const fitted = await replace(old);
  const [january] = await statementsAt(old, '02-01');
  expect(january.closingBalance).toBe(moneyOf('400'));
  expect(invoiceOf(server, january).notes).toContain(
    `Meter ${old.serial} was not read at the end, so its last known figures are used, from 8 January 2027, 09:00.`,
  );

  await postReadings(server, old, [['2027-01-12 10:00', '1.5']]);
  const [, february] = await statementsAt(old, '03-01');
  expect(february).toMatchObject({
    meters: [{ serial: fitted.serial }],
    closingBalance: moneyOf('338'),
  });
  expect(consumptionOf(february)).toBe(500);
  expect(linesOf(february)).toEqual({ LastBalance: '25.00' });
});

test('a removed meter takes no fixed charge, unless it turns out to be in service', async () => {
  const meter = await addMeter(server);
  await server.db
    .update(devices)
    .set({ removedAt: india('2027-01-16T12:00') })
    .where(eq(devices.id, meter.deviceId));
  await statementsAt(meter, '03-01');
  at('03-31T10:00');
  await burn(meter, 0);
  expect(await statementsAt(meter, '04-01')).toMatchObject([
    { fixedCharge: moneyOf('20'), lines: [] },
    { fixedCharge: 0, lines: [] },
    {
      fixedCharge: moneyOf('154'),
      lines: [],
      closingBalance: meter.device.state.balance,
    },
  ]);
});

test('cash, goodwill and adjustments are lines by name, in the month when they reach the account', async () => {
  const meter = await addMeter(server);
  const entry = (day, reference, amount, from, to) => ({
    supplyId: meter.id,
    deviceId: meter.deviceId,
    at: india(`2027-${day}T10:00`),
    amount: moneyOf(amount),
    from,
    to,
    reference,
    cause: to === 'Meter' ? 'Delivered' : 'Paid',
    causeKey: randomUUID(),
    by: 'key',
  });
  await recordEntries(server.db, [
    entry('01-07', 'A', '500', 'Gateway', 'Waiting'),
    entry('01-07', 'A', '500', 'Waiting', 'Meter'),
    entry('01-08', 'B', '300', 'Cash', 'Waiting'),
    entry('01-09', 'B', '300', 'Waiting', 'Meter'),
    entry('01-30', 'C', '50', 'Goodwill', 'Waiting'),
    entry('02-02', 'C', '50', 'Waiting', 'Meter'),
  ]);
  at('02-03T10:00');
  await server.db.transaction(tx =>
    adjust(tx, meter, 'AdjustmentFound', moneyOf('-7'), 'WrittenOff'),
  );
  const [january, february] = await statementsAt(meter, '03-01');
  expect([january.credit, february.credit]).toEqual([moneyOf('500'), 0]);
  expect(linesOf(january)).toEqual({ Cash: '300.00' });
  expect(linesOf(february)).toEqual({ Goodwill: '50.00', Adjusted: '-7.00' });
});

async function dueOn(meter) {
  const { token } = await addUser(server, { meters: [meter] });
  const { body } = await server.call('GET', `/meters/${meter.id}/statements`, {
    token,
  });
  return body.items.map(({ due }) => due);
}

const enter = ({ id, deviceId }, amount, fields) =>
  recordEntries(server.db, [
    {
      supplyId: id,
      deviceId,
      at: server.clock.now(),
      amount: moneyOf(amount),
      causeKey: randomUUID(),
      by: 'key',
      ...fields,
    },
  ]);

test("a leaver's debt is due until the ledger shows it settled", async () => {
  const leaver = await addMeter(server, { balance: '20' });
  await burn(leaver, 4_000);
  at('01-06T13:00');
  await takeOff(leaver, 'Move');
  expect(await dueOn(leaver)).toEqual(['180.00']);
  await enter(leaver, '180', { from: 'Cash', to: 'Owed', cause: 'Paid' });
  expect(await dueOn(leaver)).toEqual(['0.00']);
});

test("a debt outlives its meter, whatever the new one's lifetime credit", async () => {
  const old = await addMeter(server, { balance: '10' });
  await statementsAt(old, '02-01');
  at('02-03T10:00');
  const fitted = await replace(old);
  const creditTotal = moneyOf('900');
  await server.db
    .update(installations)
    .set({ startCreditTotal: creditTotal })
    .where(
      and(eq(installations.supplyId, old.id), isNull(installations.endedAt)),
    );
  await server.db
    .update(devices)
    .set({ creditTotal: creditTotal + moneyOf('15'), balance: -1 })
    .where(eq(devices.id, fitted.deviceId));
  expect(await dueOn(old)).toEqual(['25.00']);
});

test("a leaver's overcharge is added to the closing balance", async () => {
  const cut = { validFrom: '2027-01-07', ratePerScm: '40', fixedMonthly: '62' };
  const leaver = await addMeter(server, {
    plan: { ...testPlan, id: 'cut', rates: [...testPlan.rates, cut] },
  });
  at('01-07T12:00');
  await burn(leaver, 2_000);
  at('02-01T10:00');
  expect(await takeOff(leaver, 'Move')).toBe(moneyOf('357.78572'));
  expect((await statementsOf(server, leaver)).map(linesOf)).toEqual([
    { LatePrice: '-10.00' },
    { GivenBack: '10.00' },
  ]);
});

test("a leaver's token that is keyed in and taken off again is not on the newcomer's statement", async () => {
  const leaver = await addMeter(server);
  at('01-16T12:00');
  await takeOff(leaver, 'Move');
  const newcomer = await moveIn(leaver);
  at('01-20T12:00');
  await enter(leaver, '500', {
    from: 'WrittenOff',
    to: 'Meter',
    cause: 'Delivered',
  });
  await server.db.transaction(tx =>
    adjust(tx, leaver, 'KeyedInAfterMove', moneyOf('-500'), 'WrittenOff'),
  );
  expect(await statementsAt(newcomer, '02-01')).toMatchObject([
    { credit: 0, lines: [], closingBalance: moneyOf('-30') },
  ]);
});
