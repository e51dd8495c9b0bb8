import { expect, test } from 'vitest';
import { meterStatus } from './meterStatus';
import { HOUR_MS, later } from './time';

const now = new Date('2027-01-06T12:00:00Z');
const THRESHOLD = 150;
const healthy = {
  balance: 500,
  valveOpen: true,
  tamper: false,
  lastReadingAt: now,
};
const silent = { lastReadingAt: later(now, -6 * HOUR_MS) };

test.each([
  ['a balance equal to the threshold', { balance: 150 }, 'Active'],
  ['a balance just under it', { balance: 149 }, 'LowBalance'],
  ['a balance of zero', { balance: 0 }, 'ValveClosed'],
  ['a shut valve with credit behind it', { valveOpen: false }, 'ValveClosed'],
  [
    'just under six hours of silence',
    { lastReadingAt: later(silent.lastReadingAt, 1) },
    'Active',
  ],
  ['six hours of silence', silent, 'Offline'],
  ['silence and a low balance', { ...silent, balance: 1 }, 'Offline'],
  ['silence and no balance', { ...silent, balance: -1 }, 'ValveClosed'],
  [
    'tamper and all the rest',
    { ...silent, balance: -1, tamper: true },
    'Tamper',
  ],
])('the status for %s', (_case, changes, status) => {
  expect(meterStatus({ ...healthy, ...changes }, THRESHOLD, now)).toBe(status);
});
