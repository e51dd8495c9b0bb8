import { moneyText } from '@smart-gas-meter/domain/money';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { installations, planTerms } from '../supplies/tables';
import { takeBackup } from '../testing/testBackup';
import {
  adjust,
  connect,
  listedMeters,
  managementOf,
  setRate,
  takeManagement,
} from '../testing/testManagement';
import { addMeter, testPlan } from '../testing/testMeters';
import { figuresOf } from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
import { addUser } from '../testing/testUsers';
import { readHeldSettings } from './held';

let server, meter;
beforeEach(async () => {
  server = await startTestServer();
  meter = await addMeter(server);
});
afterEach(() => server.close());

const moveTo = date => server.clock.set(`${date}T06:30:00Z`);
const balance = () => moneyText(meter.device.state.balance);

function rateOn(date) {
  moveTo(date);
  meter.device.passTime(server.clock.now());
  return meter.device.price.rate;
}

test('L6: new rates are sent unasked, and only the signature marks them as arrived', async () => {
  await connect(server, meter);
  await setRate(server, testPlan, '2027-01-15', '60');
  await setRate(server, testPlan, '2027-01-20', '55');
  await server.runSweeps();
  for (const message of takeManagement(server, meter))
    meter.device.hear(message, server.clock.now());
  expect((await managementOf(server, meter)).settingsAwaited).toBe(true);
  expect(['2027-01-14', '2027-01-15', '2027-01-20'].map(rateOn)).toEqual([
    5000, 6000, 5500,
  ]);

  await connect(server, meter);
  expect((await managementOf(server, meter)).settingsAwaited).toBe(false);
  const held = await readHeldSettings(server.db, [meter.deviceId]);
  expect(held.get(meter.deviceId).at(-1).at).toBe(
    Date.parse('2027-01-06T06:30:00Z'),
  );
  await server.runSweeps();
  expect(takeManagement(server, meter)).toEqual([]);
});

test('a coming rate is on the plan, with one notice, which a corrected rate replaces', async () => {
  const { token } = await addUser(server, { meters: [meter] });
  const read = async path => (await server.call('GET', path, { token })).body;
  for (const ratePerScm of ['600.00', '60.00', '60.00']) {
    await setRate(server, testPlan, '2027-01-15', ratePerScm);
    await server.runSweeps();
    await connect(server, meter);
    const coming = [{ validFrom: '2027-01-15', ratePerScm }];
    expect((await read('/notices')).notices).toMatchObject(coming);
    expect(await read(`/meters/${meter.id}/plan`)).toMatchObject({
      ratePerScm: '50.00',
      comingPrices: coming,
    });
  }
});

test('the plan says so from the day that its meter lacks the price, until it signs for it', async () => {
  const { token } = await addUser(server, { meters: [meter] });
  const isLate = async () =>
    (await server.call('GET', `/meters/${meter.id}/plan`, { token })).body
      .lateOnMeter;
  await setRate(server, testPlan, '2027-01-08', '60');
  await server.runSweeps();
  expect(await isLate()).toBe(false);
  moveTo('2027-01-08');
  expect(await isLate()).toBe(true);
  await connect(server, meter);
  expect(await isLate()).toBe(false);
});

test("the price follows the supply's plan terms", async () => {
  await connect(server, meter);
  const rates = [{ ...testPlan.rates[0], ratePerScm: '41' }];
  await server.backOffice('POST', '/backoffice/plans', {
    ...testPlan,
    id: 'shop',
    rates,
  });
  await server.db
    .insert(planTerms)
    .values({ supplyId: meter.id, planId: 'shop', validFrom: '2027-01-10' });
  await connect(server, meter);
  expect(['2027-01-09', '2027-01-10'].map(rateOn)).toEqual([5000, 4100]);
});

test('L7: a meter that lacks the price is listed from its date until it signs for it', async () => {
  const tokensOnly = await addMeter(server, { firmware: { tokensOnly: true } });
  await setRate(server, testPlan, '2027-01-15', '60');
  await server.runSweeps();
  expect(await listedMeters(server, 'late-prices')).toEqual([]);

  expect(rateOn('2027-01-20')).toBe(5000);
  const page = query =>
    server.backOffice('GET', `/backoffice/late-prices?limit=1${query}`);
  const first = (await page('')).body;
  const second = (await page(`&cursor=${first.nextCursor}`)).body;
  expect([first, second].map(({ items }) => items[0].serial).sort()).toEqual([
    meter.serial,
    tokensOnly.serial,
  ]);
  expect(second.nextCursor).toBeNull();
  expect((await page('&cursor=2027-13-01_x')).status).toBe(400);

  await connect(server, meter);
  await connect(server, tokensOnly);
  expect(meter.device.price.rate).toBe(6000);
  expect(await listedMeters(server, 'late-prices')).toMatchObject([
    {
      serial: tokensOnly.serial,
      since: '2027-01-15',
      planRatePerScm: '60.00',
      meterRatePerScm: '50.00',
      hasTakenSettings: false,
    },
  ]);
  expect((await figuresOf(server, tokensOnly)).balance).toBe('472.00');
});

test('a meter that lacks the present price gets it at once, on the day of a further change too', async () => {
  await setRate(server, testPlan, '2027-01-15', '60');
  await server.runSweeps();
  moveTo('2027-01-20');
  await setRate(server, testPlan, '2027-01-25', '70');
  await connect(server, meter);
  expect(['2027-01-20', '2027-01-25'].map(rateOn)).toEqual([6000, 7000]);
});

test('adjustments whose messages are lost arrive with the next report, once', async () => {
  await adjust(server, meter, 30);
  await adjust(server, meter, -212.4);
  await connect(server, meter);
  await connect(server, meter);
  expect(balance()).toBe('317.60');
  expect((await figuresOf(server, meter)).balance).toBe('317.60');
});

test('an adjustment still reaches a meter whose home has since been left empty', async () => {
  await adjust(server, meter, -500);
  await server.db.update(installations).set({
    endedAt: server.clock.now(),
    endedBy: 'Move',
    endBalance: 0,
    endCreditTotal: 0,
  });
  await connect(server, meter);
  expect(balance()).toBe('0.00');
});

describe('after a restore', () => {
  let unsent;
  beforeEach(async () => {
    await server.runSweeps();
    const restore = await takeBackup(server);
    await setRate(server, testPlan, '2027-01-15', '60');
    await adjust(server, meter, 30);
    await connect(server, meter);
    await setRate(server, testPlan, '2027-01-15', '61');
    await server.runSweeps();
    [unsent] = takeManagement(server, meter);
    await restore();
  });

  test('an adjustment that is made again applies once, and the price does not go back with it', async () => {
    await adjust(server, meter, 30);
    for (const message of takeManagement(server, meter))
      meter.device.hear(message, server.clock.now());
    await connect(server, meter);
    expect(balance()).toBe('530.00');
    expect(await listedMeters(server, 'unknown-settings')).toMatchObject([
      { hasOtherPrices: true, given: '0.00' },
    ]);
    expect(rateOn('2027-01-15')).toBe(6000);
  });

  test('a rate that is set afterwards beats every lost message', async () => {
    await setRate(server, testPlan, '2027-01-15', '65');
    await connect(server, meter);
    meter.device.hear(unsent, server.clock.now());
    expect(balance()).toBe('530.00');
    expect(rateOn('2027-01-15')).toBe(6500);
  });

  test.each(['before', 'after'])(
    'a lost rate that is in force, set again %s the meter is heard, never gives way to the old one',
    async when => {
      moveTo('2027-01-20');
      if (when === 'after') await connect(server, meter);
      for (const [from, rate] of [
        ['2027-01-21', '60'],
        ['2027-02-01', '70'],
      ]) {
        await setRate(server, testPlan, from, rate);
        await server.runSweeps();
      }
      await connect(server, meter);
      expect((await managementOf(server, meter)).settingsAwaited).toBe(false);
      expect(['2027-01-20', '2027-01-21', '2027-02-01'].map(rateOn)).toEqual([
        6000, 6000, 7000,
      ]);
      expect(await listedMeters(server, 'late-prices')).toEqual([]);
    },
  );

  test('staff enter what only the meter remembers, and later adjustments count in full', async () => {
    await connect(server, meter);
    expect(await listedMeters(server, 'unknown-settings')).toMatchObject([
      { given: '30.00' },
    ]);
    const accept = () =>
      server.backOffice(
        'POST',
        `/backoffice/meters/${meter.serial}/accept-settings`,
        { note: 'Restored' },
      );
    expect((await accept()).status).toBe(200);
    expect((await accept()).body.code).toBe('NothingToAccept');
    await adjust(server, meter, 5);
    await connect(server, meter);
    expect(balance()).toBe('535.00');
    const ledger = await server.backOffice(
      'GET',
      `/backoffice/consumers/${meter.consumerNumber}/ledger`,
    );
    expect(ledger.body.items.map(entry => entry.amount).sort()).toEqual([
      '30.00',
      '5.00',
    ]);
    expect(rateOn('2027-01-15')).toBe(5000);
  });
});
