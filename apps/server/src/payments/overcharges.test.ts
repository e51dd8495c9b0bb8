import { moneyOf, roundMoney } from '@smart-gas-meter/domain/money';
import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { takeBackup } from '../testing/testBackup';
import { setRate } from '../testing/testManagement';
import { addMeter, testPlan } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import {
  india,
  linesOf,
  statementsOf,
  sweepAt,
} from '../testing/testStatements';
import { sendOverchargesByToken } from './overcharges';

let server;
let meter;
/** A meter that knows only tokens takes 25.00 too much after a cut from 50 to 40. */
beforeEach(async () => {
  server = await startPaymentServer({ now: india('2027-01-06T12:00') });
  meter = await addMeter(server, { firmware: { tokensOnly: true } });
  await setRate(server, testPlan, '2027-01-15', '40');
  await reportAt('2027-01-17T09:00');
  meter.device.burn(2_500, india('2027-01-17T10:00'));
  await reportAt('2027-01-31T20:00');
});
afterEach(() => server.close());

async function reportAt(time) {
  server.clock.set(india(time));
  await server.deliverAll(meter);
}

async function expectGivenBackOnce() {
  await server.sweepAfter(HOUR_MS);
  await reportAt('2027-02-28T20:00');
  const { balance, creditTotal } = meter.device.state;
  // The token format rounds up.
  expect(roundMoney(creditTotal)).toBe(moneyOf('25.01'));
  await sweepAt(server, india('2027-03-01T00:00'));
  const statements = await statementsOf(server, meter);
  expect(statements.map(linesOf)).toEqual([
    { LatePrice: '-25.00' },
    { GivenBack: '25.01' },
  ]);
  expect(statements[1]).toMatchObject({
    credit: 0,
    closingBalance: roundMoney(balance),
    leftOff: { awaitsAdjustment: false },
  });
  expect(await server.faults()).toEqual([]);
}

test('an overcharge comes back by one token, though two instances send it', async () => {
  await sweepAt(server, india('2027-02-01T00:00'));
  await Promise.all([1, 2].map(() => sendOverchargesByToken(server.services)));
  await expectGivenBackOnce();
});

test('it is not given again after a restore that forgot its token', async () => {
  const restore = await takeBackup(server);
  await sweepAt(server, india('2027-02-01T00:00'));
  await server.sweepAfter(HOUR_MS);
  await reportAt('2027-02-01T08:00');
  await restore();
  await reportAt('2027-02-01T09:00');
  await server.sweepAfter(HOUR_MS);
  await server.sweepAfter(HOUR_MS);
  await reportAt('2027-02-02T08:00');
  await expectGivenBackOnce();
});
