import fc from 'fast-check';
import { expect, test } from 'vitest';
import { creditPosition } from './creditPosition';
import { moneyOf, roundCredit, roundMoney } from './money';

const NOON = '2027-01-06T06:30:00.000Z';
const LATER = '2027-01-06T07:30:00.000Z';
const CREDIT = '500.02624';

const view = fields => ({
  serial: 'present',
  balance: '-40',
  balanceAt: NOON,
  reportCounter: 5,
  creditTotal: '0',
  waitingCredit: '0',
  refusedCredit: '0',
  creditMayBeDelayed: false,
  needsSupplier: Boolean(fields?.supplierReason),
  asOf: NOON,
  ...fields,
});
const token = fields => ({
  id: 'a',
  serial: 'present',
  token: '1',
  state: 'Issued',
  credited: CREDIT,
  issuedAt: NOON,
  ...fields,
});
const heard = (report, fields) => ({
  serial: 'present',
  token: report.outcome ? '1' : null,
  at: NOON,
  confirmed: false,
  report: {
    outcome: 'Read',
    counter: 6,
    balance: moneyOf('-40'),
    creditTotal: 0,
    tamper: false,
    ...report,
  },
  ...fields,
});

test.each([
  [{}, 'Pay', 100],
  [{ waitingCredit: CREDIT }, 'DeliverCredit', null],
  [{ balance: '-680', waitingCredit: CREDIT }, 'Pay', 180],
  [{ waitingCredit: CREDIT, refusedCredit: CREDIT }, 'ClaimRefused', 100],
  [{ needsSupplier: true }, 'AskSupplier', null],
  [{ supplierReason: 'MeterRemoved' }, 'AskSupplier', null],
  [{ supplierReason: 'SupplyClosed' }, 'SupplyClosed', null],
  [{ balance: '99.99' }, 'PaySoon', null],
  [{ balance: '99.99', waitingCredit: CREDIT }, 'DeliverCredit', null],
  [{ balance: '100' }, 'Nothing', null],
])('a view of %j leads to %s', (fields, nextStep, leastToPay) => {
  expect(
    creditPosition({
      views: [view(fields)],
      lowBalanceThreshold: moneyOf('100'),
    }),
  ).toMatchObject({ nextStep, leastToPay });
});

test('a payment that is with the bank is not asked for again', () => {
  const payments = [{ status: 'Pending', amount: '500' }];
  expect(creditPosition({ views: [view()], payments }).nextStep).toBe(
    'AwaitPayment',
  );
});

test('a token issued since the view is waiting', () => {
  const tokens = [token({ issuedAt: LATER })];
  expect(creditPosition({ views: [view()], tokens })).toMatchObject({
    waiting: moneyOf(CREDIT),
    waitingRestoresGas: true,
  });
});

test.each([
  ['KeyExpired', 'AskSupplier', 'Refused'],
  ['Old', 'ClaimRefused', 'Refused'],
  ['LockedOut', 'DeliverCredit', 'Waiting'],
])(
  'the answer %s, heard with no connection, leads to %s',
  (outcome, nextStep, place) => {
    expect(
      creditPosition({
        views: [view({ waitingCredit: CREDIT })],
        tokens: [token()],
        reports: [heard({ outcome })],
      }),
    ).toMatchObject({ nextStep, places: { a: place } });
  },
);

test.each([
  ['has yet to hear of it', ['a', 'b'], '0'],
  ['heard of it, though its reply was lost', ['b'], CREDIT],
])('a refusal counts once if the server %s', (_when, ids, refusedCredit) => {
  const waitingCredit = '600.02624';
  expect(
    creditPosition({
      views: [
        view({
          reportCounter: 9,
          waitingCredit,
          refusedCredit,
          issuedTokenIds: ids,
        }),
      ],
      tokens: [token(), token({ id: 'b', token: '2', credited: '100' })],
      reports: [heard({ outcome: 'Old' })],
    }),
  ).toMatchObject({
    waiting: moneyOf('100'),
    refused: moneyOf(CREDIT),
    places: { a: 'Refused', b: 'Waiting' },
  });
});

test.each([
  ['a replacement', { serial: 'next' }, 'Void'],
  ['a move', { supplierReason: 'SupplyClosed' }, 'Void'],
  ['a counter that starts again', {}, 'OnMeter'],
])(
  'after %s, what the phone held from before counts for nothing',
  (_what, fields, place) => {
    const after = view({
      ...fields,
      balance: '7',
      reportCounter: 0,
      balanceAt: LATER,
      asOf: LATER,
    });
    expect(
      creditPosition({
        views: [view({ waitingCredit: CREDIT }), after],
        tokens: [token()],
        reports: [heard({}, { confirmed: true })],
      }),
    ).toMatchObject({
      balance: moneyOf('7'),
      waiting: 0,
      places: { a: place },
    });
  },
);

test('rounded credit adds up with the balances around it, and is within a hundredth', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(), (before, credit) => {
      const shown = roundCredit(credit, before + credit);
      expect(roundMoney(before) + shown).toBe(roundMoney(before + credit));
      expect(Math.abs(shown - credit)).toBeLessThanOrEqual(moneyOf('0.01'));
    }),
    { seed: 3 },
  );
});
