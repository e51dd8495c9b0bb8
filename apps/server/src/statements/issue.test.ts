import { moneyOf, wholeMoney } from '@smart-gas-meter/domain/money';
import { gasCreditToken } from '@smart-gas-meter/sts/creditToken';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  addMeter,
  meterRow,
  newRegistration,
  testPlan,
} from '../testing/testMeters';
import { hearReports, postReadings } from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
import {
  india,
  invoiceOf,
  statementsOf,
  sweepAt,
} from '../testing/testStatements';
import { addUser } from '../testing/testUsers';
import { supplies } from '../supplies/tables';
import { describeInvoice } from './invoice/invoice';
import { issueStatements } from './issue';
import { statements } from './tables';

const FEBRUARY = india('2027-02-01T00:00');
const MARCH = india('2027-03-01T00:00');

let server;
beforeEach(async () => {
  server = await startTestServer({ now: india('2027-01-06T12:00') });
});
afterEach(() => server.close());

/** The meter uses gas and takes credit at that time, and signs a report. */
function live({ device }, time, { litres = 0, credit = 0 }) {
  const at = india(time);
  const key = Buffer.from(device.state.decoderKey, 'hex');
  if (credit)
    device.keyIn(gasCreditToken(key, tidAt(at), wholeMoney(credit)), at);
  device.burn(litres, at);
  return device.reportUnasked(at);
}

async function heard(meter, time, what) {
  server.clock.set(india(time));
  await hearReports(server, meter, [live(meter, time, what)]);
}

async function listed(meter, query = '') {
  const { token } = await addUser(server, { meters: [meter] });
  return server.call('GET', `/meters/${meter.id}/statements${query}`, {
    token,
  });
}

test("a statement is issued at the supplier's midnight, and agrees with the meter", async () => {
  const meter = await addMeter(server);
  await heard(meter, '2027-01-10T09:00', { litres: 2_000 });
  await heard(meter, '2027-01-31T20:00', { litres: 1_505, credit: 500 });
  await sweepAt(server, india('2027-01-31T23:59:59'));
  expect(await statementsOf(server, meter)).toEqual([]);

  await sweepAt(server, FEBRUARY);
  const [january] = await statementsOf(server, meter);
  expect(january).toMatchObject({
    openingLitres: 0,
    closingLitres: 3_505,
    openingBalance: moneyOf('500'),
    credit: moneyOf('500.03'),
    gasCharge: moneyOf('175.25'),
    fixedCharge: moneyOf('50'),
    adjustment: 0,
    closingBalance: moneyOf('774.78'),
  });
  expect(meter.device.state.balance).toBe(moneyOf('774.77624'));
  expect(january.dailyLitres.slice(4, 7)).toEqual([null, 258, 516]);
  expect((await listed(meter)).body.items).toEqual([
    {
      id: january.id,
      meterId: meter.id,
      month: '2027-01',
      consumptionScm: '3.505',
      amount: '225.25',
      currency: 'INR',
      status: 'Paid',
      due: '0.00',
      pdfUrl: `/meters/${meter.id}/statements/2027-01/pdf`,
    },
  ]);
});

test('R3: readings either side of midnight go to their own months, and one on the stroke to the first', async () => {
  const meter = await addMeter(server);
  await heard(meter, '2027-01-31T23:59', { litres: 100 });
  await heard(meter, '2027-02-01T00:00', { litres: 20 });
  await heard(meter, '2027-02-01T00:01', { litres: 3 });
  await sweepAt(server, MARCH);
  expect(await statementsOf(server, meter)).toMatchObject([
    { closingLitres: 120, fixedCharge: moneyOf('50'), adjustment: 0 },
    {
      closingLitres: 123,
      fixedCharge: moneyOf('62'),
      adjustment: 0,
      lateLitres: 0,
    },
  ]);
});

test('what arrives late is a prior-period line, and the issued statement stands', async () => {
  const meter = await addMeter(server);
  const lateReport = live(meter, '2027-01-30T10:00', {
    litres: 4_000,
    credit: 500,
  });
  await sweepAt(server, FEBRUARY);
  const [january] = await statementsOf(server, meter);

  await hearReports(server, meter, [lateReport]);
  await heard(meter, '2027-02-10T10:00', { litres: 1_000 });
  await sweepAt(server, MARCH);
  const [same, february] = await statementsOf(server, meter);
  expect(same).toEqual(january);
  expect(february).toMatchObject({
    openingBalance: january.closingBalance,
    lateLitres: 4_144,
    lateGasCharge: moneyOf('207.20'),
    lateCredit: moneyOf('500.03'),
    credit: 0,
    gasCharge: moneyOf('42.80'),
    adjustment: 0,
  });
});

test("where the meter's price differs from ours, the difference is the adjustment", async () => {
  const tariff = {
    rate: 5_200,
    fixedMonthly: moneyOf('62'),
    timeZone: 'Asia/Kolkata',
  };
  const meter = await addMeter(server, { firmware: { tariff } });
  await heard(meter, '2027-01-31T20:00', { litres: 3_000 });
  await sweepAt(server, FEBRUARY);
  expect(await statementsOf(server, meter)).toMatchObject([
    {
      gasCharge: moneyOf('150'),
      adjustment: moneyOf('-6'),
      closingBalance: meter.device.state.balance,
    },
  ]);
});

test('a debt is Due until credit clears it, the oldest month first', async () => {
  const meter = await addMeter(server, { balance: '10' });
  const statuses = async () =>
    (await listed(meter)).body.items.map(item => item.status);
  await heard(meter, '2027-01-07T10:00', { litres: 1_000 });
  await sweepAt(server, MARCH);
  expect(await statementsOf(server, meter)).toMatchObject([
    { closingBalance: moneyOf('-90') },
    { closingBalance: moneyOf('-152') },
  ]);
  expect(await statuses()).toEqual(['Due', 'Due']);

  await heard(meter, '2027-03-02T10:00', { credit: 100 });
  expect(await statuses()).toEqual(['Due', 'Paid']);
  await heard(meter, '2027-03-03T10:00', { credit: 100, litres: 3_000 });
  expect(meter.device.valveOpen).toBe(false);
  expect(await statuses()).toEqual(['Paid', 'Paid']);
});

test('after a part payment, the list and the invoice say what is left', async () => {
  const meter = await addMeter(server, { balance: '102.90' });
  await heard(meter, '2027-01-31T10:00', { litres: 6_140 });
  await sweepAt(server, FEBRUARY);
  await heard(meter, '2027-02-01T10:00', { credit: 200 });
  expect((await listed(meter)).body.items).toMatchObject([
    { amount: '357.00', status: 'Due', due: '54.07' },
  ]);
  const [january] = await statementsOf(server, meter);
  const now = { ...(await meterRow(server, meter)), owed: null };
  const { due, notes } = describeInvoice(january, now, server.settings);
  expect([due, notes[0]]).toEqual([
    '₹54.07',
    expect.stringMatching(/^₹54.07 is due/),
  ]);
});

test('an invoice keeps the names, addresses and tax that it was issued with', async () => {
  const meter = await addMeter(server, {
    plan: { ...testPlan, taxPercent: '14.5' },
  });
  await server.db.update(supplies).set({ address: '12 Lake Road' });
  Object.assign(server.settings, {
    SUPPLIER_ADDRESS: '1 Works Lane',
    SUPPLIER_TAX_ID: 'TAX-1',
  });
  await heard(meter, '2027-01-31T10:00', { litres: 3_580 });
  await sweepAt(server, FEBRUARY);

  await server.db
    .update(supplies)
    .set({ address: 'Elsewhere', customerName: 'Asha Rao' });
  await server.backOffice('POST', '/backoffice/plans', {
    id: 'home',
    taxPercent: '18',
  });
  Object.assign(server.settings, {
    SUPPLIER_NAME: 'New Gas',
    SUPPLIER_TAX_ID: 'TAX-2',
  });
  const [january] = await statementsOf(server, meter);
  expect(invoiceOf(server, january)).toMatchObject({
    supplierName: 'Test Gas',
    supplierDetails: ['1 Works Lane', 'Tax id TAX-1'],
    customerName: 'Ravi Kumar',
    address: '12 Lake Road',
    invoiceFacts: expect.arrayContaining([['Invoice number', 'INV-00000001']]),
    amount: '₹229.00',
    taxes: [{ label: 'Includes tax at 14.5% on ₹200.00', amount: '₹29.00' }],
  });
  await expect(
    server.db.update(statements).set({ address: '' }),
  ).rejects.toMatchObject({
    cause: { message: 'A statement is never changed or deleted' },
  });
});

test.each([
  { before: '5', on: '02-01', rates: [500] },
  { before: '0', on: '02-01', rates: [] },
  { before: '5', on: '01-20', rates: [500, 1_800] },
  { before: undefined, on: '01-20', rates: [1_800] },
])(
  'a tax of $before that becomes 18 on $on leaves January at $rates',
  async ({ before, on, rates }) => {
    const meter = await addMeter(server, {
      plan: { ...testPlan, taxPercent: before },
    });
    server.clock.set(india(`2027-${on}T00:00`));
    await server.backOffice('POST', '/backoffice/plans', {
      id: 'home',
      taxPercent: '18',
    });
    await heard(meter, '2027-02-01T00:10', { litres: 3_580 });
    await sweepAt(server, india('2027-02-01T01:00'));

    const [january] = await statementsOf(server, meter);
    expect(january.taxLines.map(({ rate }) => rate)).toEqual(rates);
  },
);

test('a debt that a silent meter turns out not to have is not Due', async () => {
  const tariff = { rate: 5_000, fixedMonthly: 0, timeZone: 'Asia/Kolkata' };
  const meter = await addMeter(server, { balance: '10', firmware: { tariff } });
  await sweepAt(server, FEBRUARY);
  expect((await listed(meter)).body.items[0].status).toBe('Due');
  await heard(meter, '2027-02-02T10:00', {});
  expect((await listed(meter)).body.items[0].status).toBe('Paid');
});

test('a meter registered late gets a day for its readings, then every month, in pages', async () => {
  const meter = await addMeter(server, { openedAt: india('2026-10-15T10:00') });
  await server.runSweeps();
  await postReadings(server, meter, [['2026-11-20T10:00:00+05:30', '2.000']]);
  await sweepAt(server, india('2027-01-07T12:00'));

  const first = (await listed(meter, '?limit=2')).body;
  expect(first.items).toMatchObject([
    { month: '2026-12', amount: '62.00' },
    { month: '2026-11', amount: '115.95' },
  ]);
  expect(
    (await listed(meter, `?cursor=${first.nextCursor}`)).body,
  ).toMatchObject({
    items: [{ month: '2026-10', amount: '78.05' }],
    nextCursor: null,
  });
  expect((await listed(meter, '?cursor=soon')).status).toBe(400);
});

test('use from before the opening is never billed, and an unknown register stays unknown', async () => {
  const meter = await addMeter(server, { openingScm: undefined });
  await postReadings(server, meter, [
    ['2027-01-01T10:00:00+05:30', '100.000'],
    ['2027-01-03T10:00:00+05:30', '101.000'],
  ]);
  await sweepAt(server, india('2027-02-20T10:00'));
  await postReadings(server, meter, [
    ['2027-02-10T10:00:00+05:30', '110.000'],
    ['2027-02-11T10:00:00+05:30', '110.500'],
  ]);
  await sweepAt(server, MARCH);
  expect(await statementsOf(server, meter)).toMatchObject([
    {
      openingLitres: null,
      closingLitres: null,
      gasCharge: 0,
      lateGasCharge: 0,
    },
    {
      openingLitres: 110_000,
      closingLitres: 110_500,
      gasCharge: moneyOf('25'),
    },
  ]);
});

test('after a kill in mid-run, instances that sweep at once issue each statement once, with no gap in the numbers', async () => {
  await server.backOffice('POST', '/backoffice/plans', testPlan);
  const meters = Array.from({ length: 450 }, () => newRegistration());
  await server.backOffice('POST', '/backoffice/meters', { meters });
  server.clock.set(MARCH);
  await server.db.execute(sql`
    create function die() returns trigger language plpgsql as $$
      begin perform pg_terminate_backend(pg_backend_pid()); return new; end $$;
    create trigger die after insert on statements for each row when (new.number = 120) execute function die()`);
  await expect(issueStatements(server.services)).rejects.toThrow();
  expect(await server.db.$count(statements)).toBe(100);
  await server.db.execute(sql`drop function die cascade`);

  const countsOnFinishing = await Promise.all(
    [1, 2, 3].map(async () => {
      await issueStatements(server.services);
      return server.db.$count(statements);
    }),
  );
  expect(countsOnFinishing).toEqual([900, 900, 900]);
  expect(
    await server.db.$count(statements, sql`number between 1 and 900`),
  ).toBe(900);
});

test('an instance that is stopping leaves due statements for the next sweep', async () => {
  const meter = await addMeter(server);
  server.clock.set(FEBRUARY);
  await issueStatements(server.services, AbortSignal.abort());
  expect(await statementsOf(server, meter)).toEqual([]);
  await issueStatements(server.services);
  expect(await statementsOf(server, meter)).toHaveLength(1);
});
