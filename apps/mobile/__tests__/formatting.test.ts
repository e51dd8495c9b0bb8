import { moneyText } from '@smart-gas-meter/domain/money';
import fc from 'fast-check';
import { accountRecord } from '../src/stores/accountRecord';
import { restoreSupplier } from '../src/stores/supplier';
import { amountLabel, moneyLabel, scmLabel } from '../src/utils/format';
import { ageLabel, calendarLabel, dateTimeLabel } from '../src/wording/dates';
import { signIn } from './fixtures/app';
import { supplier } from './fixtures/standIn';

beforeEach(async () => {
  await signIn();
  accountRecord('supplier').write(supplier);
  restoreSupplier();
});

test.each([
  ['500.02624', 'INR', '₹500.03'],
  ['1.005', 'INR', '₹1.01'],
  ['-180.00', 'INR', '−₹180.00'],
  ['-0.004', 'INR', '₹0.00'],
  ['123456.5', 'INR', '₹1,23,456.50'],
  ['123456.5', 'GBP', '£123,456.50'],
])('%s %s shows as %s', (money, currency, label) => {
  expect(moneyLabel(money, currency)).toBe(label);
});

test('shown money is never more than half a hundredth out', () => {
  const isClose = money => {
    const shown = moneyLabel(moneyText(money), 'INR')
      .replace('−', '-')
      .replace(/[₹,.]/g, '');
    return Math.abs(Number(shown) * 1000 - money) <= 500;
  };
  fc.assert(fc.property(fc.integer({ min: -1e12, max: 1e12 }), isClose), {
    seed: 1,
    numRuns: 2000,
  });
});

test('amounts are whole, and gas has two places', () => {
  expect(amountLabel('10000.00', 'INR')).toBe('₹10,000');
  expect(scmLabel('1.245')).toBe('1.25 SCM');
});

test("times are the supplier's, whatever the phone's zone", () => {
  expect(dateTimeLabel('2027-01-31T18:29:00Z')).toBe('31 Jan 2027, 11:59 pm');
  expect(dateTimeLabel('2027-01-31T18:31:00Z')).toBe('1 Feb 2027, 12:01 am');
  expect(calendarLabel('2027-02-01')).toBe('1 Feb 2027');
});

test.each([
  [-301, '6 Jan 2027, 5:30 pm'],
  [-300, 'just now'],
  [59, 'just now'],
  [60, '1 minute ago'],
  [3599, '59 minutes ago'],
  [3600, '1 hour ago'],
  [86_399, '23 hours ago'],
  [86_400, '6 Jan 2027, 5:30 pm'],
])('an age of %d seconds reads "%s"', (seconds, label) => {
  const at = '2027-01-06T12:00:00Z';
  expect(ageLabel(at, new Date(Date.parse(at) + seconds * 1000))).toBe(label);
});
