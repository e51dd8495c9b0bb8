import { moneyOf } from '@smart-gas-meter/domain/money';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { takeBackup } from '../testing/testBackup';
import { adjust, connect, setRate } from '../testing/testManagement';
import { addMeter, testPlan } from '../testing/testMeters';
import { burnAndReport, hearReports, usageOf } from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
import {
  india,
  invoiceOf,
  linesOf,
  statementsOf,
  sweepAt,
  syncByPhone,
} from '../testing/testStatements';

let server;
beforeEach(async () => {
  server = await startTestServer({ now: india('2027-01-06T12:00') });
});
afterEach(() => server.close());

const fromThe15th = (ratePerScm, firmware) =>
  addMeter(server, {
    firmware,
    plan: {
      ...testPlan,
      rates: [
        ...testPlan.rates,
        { validFrom: '2027-01-15', ratePerScm, fixedMonthly: '62' },
      ],
    },
  });

async function syncAt(meter, time) {
  server.clock.set(india(time));
  await syncByPhone(server, meter);
}

async function statementAt(meter, date) {
  await sweepAt(server, india(`${date}T00:00`));
  return (await statementsOf(server, meter)).at(-1);
}

const faults = async () =>
  (await server.backOffice('GET', '/backoffice/audit')).body.faults;

test('L6: meter, app and invoice charge a new rate from its midnight, and the invoice gives the true dates', async () => {
  const meter = await fromThe15th('60');
  await syncAt(meter, '2027-01-07T10:00');
  meter.device.burn(1_000, india('2027-01-14T23:50'));
  meter.device.burn(1_000, india('2027-01-17T00:10'));
  await syncAt(meter, '2027-01-31T20:00');
  const january = await statementAt(meter, '2027-02-01');
  expect(await usageOf(server, meter)).toEqual([
    { start: '2027-01-01', scm: '2.000', cost: '110.00', estimated: false },
  ]);
  expect(meter.device.state.balance).toBe(moneyOf('340'));
  expect(january).toMatchObject({ closingBalance: moneyOf('340'), lines: [] });
  const invoice = invoiceOf(server, january);
  expect(invoice.invoiceFacts).toContainEqual([
    'Period',
    '6 to 31 January 2027',
  ]);
  expect(invoice.charges).toMatchObject([
    { label: 'Gas, from 6 January', rate: '₹50.00' },
    { label: 'Gas, from 15 January', rate: '₹60.00' },
    { label: 'Fixed charge' },
  ]);
});

async function learnLate(ratePerScm) {
  const meter = await fromThe15th(ratePerScm);
  meter.device.burn(2_000, india('2027-01-17T10:00'));
  meter.device.burn(500, india('2027-01-20T08:00'));
  await syncAt(meter, '2027-01-20T10:00');
  meter.device.burn(1_000, india('2027-01-20T19:00'));
  await syncAt(meter, '2027-01-31T20:00');
  return [meter, await statementAt(meter, '2027-02-01')];
}

test('L7: a rise that reached the meter late is a named line, and the customer keeps it', async () => {
  const [meter, january] = await learnLate('60');
  expect(january.gasCharge).toBe(moneyOf('210'));
  expect(linesOf(january)).toEqual({ LatePrice: '25.00' });
  expect(january.closingBalance).toBe(meter.device.state.balance);
  await syncAt(meter, '2027-02-28T20:00');
  expect(linesOf(await statementAt(meter, '2027-03-01'))).toEqual({});
  expect(await faults()).toEqual([]);
});

test('L7: what a meter took before it learnt of a cut is given back, once', async () => {
  const [meter, january] = await learnLate('40');
  expect(linesOf(january)).toEqual({ LatePrice: '-25.00' });
  const february = await statementAt(meter, '2027-03-01');
  expect(linesOf(february)).toEqual({ GivenBack: '25.00' });
  expect(invoiceOf(server, february).notes.join()).toContain('not reached');
  await syncAt(meter, '2027-03-31T20:00');
  const march = await statementAt(meter, '2027-04-01');
  expect(march).toMatchObject({ lines: [], closingBalance: moneyOf('186') });
  expect(meter.device.state.balance).toBe(moneyOf('186'));
  expect(invoiceOf(server, march).notes.join()).not.toContain('not reached');
  expect(await faults()).toEqual([]);
});

test('an overcharge is not given back at a midnight when that would turn the gas on', async () => {
  const meter = await fromThe15th('40');
  meter.device.burn(9_500, india('2027-01-17T10:00'));
  await syncAt(meter, '2027-01-31T20:00');
  const january = await statementAt(meter, '2027-02-01');
  expect(january.closingBalance).toBe(moneyOf('-25'));
  expect(linesOf(january)).toEqual({ LatePrice: '-95.00' });
  await connect(server, meter);
  expect(meter.device.valveOpen).toBe(false);

  await adjust(server, meter, 100);
  await syncAt(meter, '2027-02-28T20:00');
  await statementAt(meter, '2027-03-01');
  await connect(server, meter);
  expect(meter.device.state.balance).toBe(moneyOf('106'));
});

test('a meter that had the price, but whose log is lost, is right about the gas around the change', async () => {
  const meter = await fromThe15th('60');
  await syncAt(meter, '2027-01-10T00:00');
  server.clock.set(india('2027-01-20T00:00'));
  await hearReports(server, meter, [
    burnAndReport(meter, 2_000, server.clock.now()),
  ]);
  expect(linesOf(await statementAt(meter, '2027-02-01'))).toEqual({
    PriceChange: '-10.00',
  });
  expect(linesOf(await statementAt(meter, '2027-03-01'))).toEqual({});
});

test('what a meter charged at a rate that a restore lost is given back', async () => {
  const meter = await addMeter(server);
  await connect(server, meter);
  const restore = await takeBackup(server);
  await setRate(server, testPlan, '2027-01-15', '60');
  await connect(server, meter);
  await restore();
  server.clock.set(india('2027-01-15T10:00'));
  await setRate(server, testPlan, '2027-01-16', '60');
  await connect(server, meter);
  meter.device.burn(1_000, india('2027-01-15T19:00'));
  await syncAt(meter, '2027-01-31T20:00');
  expect(linesOf(await statementAt(meter, '2027-02-01'))).toEqual({
    LatePrice: '-10.00',
  });
  expect(await faults()).toEqual([]);
});

test('what no price explains is its own line, and above a whole unit a fault until staff find its cause', async () => {
  const tariff = {
    rate: 5_200,
    fixedMonthly: moneyOf('62'),
    timeZone: 'Asia/Kolkata',
  };
  const meters = [
    await addMeter(server, { firmware: { tariff } }),
    await addMeter(server, { firmware: { tariff } }),
  ];
  server.clock.set(india('2027-01-31T20:00'));
  for (const [meter, litres] of [
    [meters[0], 500],
    [meters[1], 3_000],
  ])
    await hearReports(server, meter, [
      burnAndReport(meter, litres, server.clock.now()),
    ]);
  expect(linesOf(await statementAt(meters[0], '2027-02-01'))).toEqual({
    Unexplained: '-1.00',
  });
  const january = await statementAt(meters[1], '2027-02-01');
  const number = `INV-0000000${january.number}`;
  expect(await faults()).toMatchObject([
    {
      kind: 'UnexplainedOnStatement',
      serial: meters[1].serial,
      message: `The meter took 6.00 more than invoice ${number} can explain.`,
    },
  ]);

  const explain = invoice =>
    server.backOffice('POST', `/backoffice/invoices/${invoice}/explain`, {
      note: 'Wrong factory price.',
    });
  expect((await explain('INV-00000003')).status).toBe(404);
  expect((await explain(number)).status).toBe(200);
  expect(await faults()).toEqual([]);
});
