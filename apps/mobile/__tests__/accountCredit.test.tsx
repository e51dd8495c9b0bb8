import notifee from '@notifee/react-native';
import {
  currentRoute,
  goTo,
  launchApp,
  setOnline,
  storedOnDevice,
  tap,
} from './fixtures/app';
import {
  digitsOf,
  openSyncWith,
  SYNC,
  tokensWait,
  uploads,
} from './fixtures/bluetooth';
import { fakeMeter } from './fixtures/fakeMeterLink';
import {
  account,
  aMeter,
  billing,
  historyRecord,
  meters,
  NOTICES,
  refusal,
  standIn,
  tokens,
} from './fixtures/standIn';
import { hides, passTime, shows } from './fixtures/topUp';

jest.mock('../src/sync/phoneLink', () => require('./fixtures/fakeMeterLink'));

beforeEach(() => void jest.useFakeTimers());

test('proof is still sent after the session has ended', async () => {
  await openSyncWith(1);
  await setOnline(false);
  await tap('Start sync');
  standIn.fail('POST /quickpay/sync', 'timeout');
  standIn.fail('GET /waiting-tokens', refusal(401, 'NotSignedIn'));
  await setOnline(true);
  expect(currentRoute().name).toBe('Welcome');
  await passTime(16_000);
  expect(uploads()).toEqual([2, 2]);
  expect(storedOnDevice()).toEqual([]);
});

describe('after a sync that the server has yet to hear of', () => {
  beforeEach(async () => {
    await openSyncWith(1);
    standIn.fail('POST /quickpay/sync', 'timeout', Infinity);
    await tap('Start sync');
    await tap('Done');
  });

  test('signing out does not say that the credit has not arrived', async () => {
    await goTo('Settings');
    await tap('Sign out');
    shows(/^Your meters stay in your account/);
    hides(/has not reached a meter/);
  });

  test("the server's notice that the gas is off is not shown", async () => {
    account.notices = [NOTICES.GasOff, NOTICES.PriceChange];
    await passTime(30_000);
    expect(
      notifee.displayNotification.mock.calls.map(([{ title }]) => title),
    ).toEqual(['Your gas price is changing']);
  });
});

test('"Used today" follows a sync with no connection', async () => {
  jest.setSystemTime(Date.parse('2027-01-06T08:35:00Z'));
  await openSyncWith(0);
  await setOnline(false);
  fakeMeter.register.litres = 1000;
  await tap('Start sync');
  await tap('Done');
  shows('1.42 SCM');
});

test('an old list does not call a delivered token waiting', async () => {
  tokensWait(2);
  await launchApp({ signedIn: true, route: 'MeterTokens', params: SYNC });
  tokens.list.shift();
  meters.list = [aMeter({ waitingCredit: '500.02624', reportCounter: 2 })];
  await tap('Back');
  await setOnline(false);
  await goTo('MeterTokens', SYNC);
  shows('Delivered');
  shows('Waiting');
});

test("a replaced meter's token is neither offered nor sent", async () => {
  tokensWait(1);
  await launchApp({ signedIn: true });
  standIn.fail('GET /waiting-tokens', 'timeout', Infinity);
  const serial = '42000000024';
  await passTime(1000);
  meters.list = [aMeter({ serial })];
  await passTime(30_000);
  await goTo('MeterTokens', SYNC);
  shows('No longer works');
  hides(digitsOf(1));
  await goTo('BluetoothSync', { ...SYNC, serial });
  await tap('Start sync');
  expect(fakeMeter.sent).toEqual([]);
});

test('the open history sees a Pending payment succeed within seconds', async () => {
  const unpaid = {
    status: 'Pending',
    tokenState: null,
    credited: null,
    creditedAt: null,
    route: null,
  };
  billing.payments = [historyRecord('REF-1', unpaid)];
  await launchApp({ signedIn: true, route: 'Statements', params: SYNC });
  await tap('Payment history', 'tab');
  shows('Pending');
  billing.payments = [historyRecord('REF-1')];
  await passTime(5000);
  shows('Success');
});

test("the history does not call a payment delivered for being newer than the meter's figures", async () => {
  await launchApp({ signedIn: true, route: 'Statements', params: SYNC });
  await passTime(1000);
  tokensWait(1);
  billing.payments = [
    historyRecord('REF-1', {
      tokenState: 'Issued',
      creditedAt: null,
      route: null,
    }),
  ];
  await tap('Payment history', 'tab');
  shows('Paid, not yet on your meter');
});
