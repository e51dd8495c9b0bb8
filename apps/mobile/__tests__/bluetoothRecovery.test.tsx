import { DAY_MS } from '@smart-gas-meter/domain/time';
import { act, cleanupAsync } from '@testing-library/react-native';
import { StackActions } from '@react-navigation/native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { refreshWaitingTokens } from '../src/account/waitingTokens';
import { navigationHandle } from '../src/routes/navigationHandle';
import {
  goTo,
  launchApp,
  relaunchApp,
  setAppState,
  setOnline,
  tap,
} from './fixtures/app';
import {
  digitsOf,
  keepToken,
  openSyncWith,
  SYNC,
  tokensWait,
} from './fixtures/bluetooth';
import { fakeMeter } from './fixtures/fakeMeterLink';
import { keychainEntries } from './fixtures/libraries/keychain';
import {
  aToken,
  lastPayment,
  meters,
  standIn,
  tokens,
} from './fixtures/standIn';
import {
  hides,
  passTime,
  reachGatewaySignedIn,
  serverSettles,
  shows,
} from './fixtures/topUp';

jest.mock('../src/sync/phoneLink', () => require('./fixtures/fakeMeterLink'));

beforeEach(() => void jest.useFakeTimers());

describe('a sync that is broken off', () => {
  test('ends when the app is left, and the next counts its token once', async () => {
    fakeMeter.outcomes = { 1: 'hang' };
    await openSyncWith(1);
    await tap('Start sync');
    await setAppState('background');
    await setAppState('active');
    shows('The sync stopped when you left');
    await tap('Try again');
    shows('Already on the meter');
  });

  test("goes on behind Android's permission prompt, which covers the app", async () => {
    let allow;
    fakeMeter.prompt = new Promise(resolve => (allow = resolve));
    await openSyncWith(1);
    await tap('Start sync');
    await setAppState('background');
    await setAppState('active');
    await act(async () => allow());
    shows('₹500.03 was added.');
  });

  test('counts a token that went in as the link broke, and not one that had been keyed in', async () => {
    fakeMeter.outcomes = { 1: 'resent', 2: 'Used' };
    await openSyncWith(3);
    await tap('Start sync');
    shows('₹1,000.05 was added.');
    shows('Already on the meter');
  });

  test('does not show a keyed-in token both in the balance and as waiting', async () => {
    fakeMeter.outcomes = { 2: 'timeout', 3: 'Used' };
    fakeMeter.register.balance += 500_02624;
    await openSyncWith(3);
    await setOnline(false);
    await tap('Start sync');
    await tap('Back');
    shows('₹1,640.55');
    shows('₹500.03 paid, not yet on your meter');
  });
});

describe("the server's verdict", () => {
  test('T7: one rejected answer is withdrawn, though the others are accepted', async () => {
    tokens.verdicts = ['Accepted', 'Accepted', 'Rejected'];
    await openSyncWith(2);
    await tap('Start sync');
    shows('We could not confirm this sync');
    shows('Added to the meter');
    hides(digitsOf(1));
    shows(digitsOf(2));
  });

  test('stands after a later sync', async () => {
    await openSyncWith(0);
    await tap('Start sync');
    await act(async () =>
      navigationHandle.dispatch(StackActions.push('BluetoothSync', SYNC)),
    );
    await tap('Start sync');
    await tap('Done');
    shows('Your supplier has this update.');
  });

  test('is had for a meter that was unlinked meanwhile', async () => {
    await openSyncWith(1);
    await setOnline(false);
    await tap('Start sync');
    meters.list = [];
    await setOnline(true);
    shows('Your supplier has this update.');
  });

  test('does not send a receipt that has yet to hear of it back to waiting', async () => {
    await reachGatewaySignedIn();
    await serverSettles('Success', 'Issued');
    tokens.list = [lastPayment().creditToken];
    await passTime(20_000);
    await tap('Sync to meter now');
    standIn.hold('GET /payments/:id');
    standIn.fail('POST /quickpay/challenge', 'timeout');
    const release = standIn.hold('POST /quickpay/sync');
    await tap('Start sync');
    tokens.list = [];
    await act(async () => release());
    await tap('Done');
    hides('Paid, not yet on your meter');
    shows(/^Delivered by Bluetooth/);
  });

  test('lets the phone forget a report a day later', async () => {
    await openSyncWith(0);
    await tap('Start sync');
    const savedReports = () =>
      JSON.parse(
        keychainEntries.get('smart-gas-meter.carried').password,
      ).value.flatMap(data => data.reports);
    expect(savedReports()).toHaveLength(1);
    standIn.moveClock(DAY_MS + 5000);
    await act(refreshWaitingTokens);
    expect(savedReports()).toEqual([]);
  });

  test('reaches a list that was cached before the sync', async () => {
    tokensWait(1);
    await launchApp({ signedIn: true, route: 'MeterTokens', params: SYNC });
    await tap('Back');
    await goTo('BluetoothSync', SYNC);
    standIn.fail('POST /quickpay/challenge', 'timeout');
    const release = standIn.hold('POST /quickpay/sync');
    await tap('Start sync');
    const deliveredAt = standIn.now().toISOString();
    tokens.list = [aToken(1, { state: 'DeliveredBle', deliveredAt })];
    await act(async () => release());
    await setOnline(false);
    await goTo('MeterTokens', SYNC);
    shows('Delivered');
  });
});

describe('a token refused with no connection', () => {
  beforeEach(async () => {
    fakeMeter.outcomes = { 1: 'KeyExpired' };
    await openSyncWith(2);
    await setOnline(false);
    await tap('Start sync');
  });

  test('is named in the headline', () => {
    shows('₹500.03 was added. The meter refused 1 token.');
  });

  test('is not offered again', async () => {
    await tap('Done');
    await goTo('MeterTokens', SYNC);
    shows('Refused');
    hides(digitsOf(1));
    hides('Sync to meter now');
    await goTo('BluetoothSync', SYNC);
    shows('Read your meter');
  });

  test('waits again if the server rejects the refusal', async () => {
    tokens.verdicts = ['Accepted', 'Rejected'];
    await setOnline(true);
    shows(digitsOf(1));
  });
});

test('someone whose credit was refused gets its reference, and is not told to pay again', async () => {
  fakeMeter.register.balance = -100_00000;
  fakeMeter.outcomes = { 1: 'Old' };
  await openSyncWith(1);
  await tap('Start sync');
  shows('Reference REF-1');
  shows(/before you pay again/);
});

test('credit that the phone saw arrive is not announced again', async () => {
  await openSyncWith(1);
  await setOnline(false);
  await tap('Start sync');
  await tap('Done');
  fakeMeter.outcomes = { 1: 'Used' };
  await goTo('BluetoothSync', SYNC);
  await tap('Start sync');
  shows('Your credit is on the meter. It had arrived already.');
});

test('the list warns before the keypad, and says when it is only what the phone holds', async () => {
  tokensWait(1);
  await launchApp({ signedIn: true });
  await setOnline(false);
  await goTo('MeterTokens', SYNC);
  shows('Turn all gas appliances off first');
  shows('No connection');
  shows('Only the tokens that this phone carries are shown.');
});

describe('a keychain that fails for a moment', () => {
  async function coldStartOffline() {
    await setOnline(false);
    await cleanupAsync();
    await relaunchApp();
  }

  test('gets a waiting token at the next refresh', async () => {
    await openSyncWith(0);
    tokens.list = [aToken(1)];
    setGenericPassword.mockRejectedValueOnce(new Error('Keystore is busy'));
    await act(refreshWaitingTokens);
    await act(refreshWaitingTokens);
    await coldStartOffline();
    await goTo('BluetoothSync', SYNC);
    shows(digitsOf(1));
  });

  test('keeps both what it held and what arrived while it was locked', async () => {
    await openSyncWith(1);
    const read = getGenericPassword.getMockImplementation();
    getGenericPassword.mockImplementation(entry =>
      entry.service.endsWith('carried')
        ? Promise.reject(new Error('Locked'))
        : read(entry),
    );
    await coldStartOffline();
    await act(() => keepToken(aToken(2)));
    getGenericPassword.mockImplementation(read);
    await goTo('BluetoothSync', SYNC);
    await tap('Start sync');
    expect(fakeMeter.sent).toEqual([aToken(1).token, aToken(2).token]);
  });
});
