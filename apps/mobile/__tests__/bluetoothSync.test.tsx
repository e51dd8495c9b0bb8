import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { keepCreditView } from '../src/account/meterData';
import { SYNC_PROBLEMS, SyncFailure } from '../src/device/syncFailure';
import { navigationHandle } from '../src/routes/navigationHandle';
import {
  currentRoute,
  goTo,
  launchApp,
  setAppState,
  setOnline,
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
import { aToken, meters, standIn, tokens } from './fixtures/standIn';
import { hides, passTime, shows } from './fixtures/topUp';

jest.mock('../src/sync/phoneLink', () => require('./fixtures/fakeMeterLink'));

beforeEach(() => void jest.useFakeTimers());

test('explains itself, and touches no meter until it is started', async () => {
  await openSyncWith(2);
  shows('Add ₹1,000.05 to your meter');
  shows('Turn all gas appliances off first');
  shows(digitsOf(1));
  expect(fakeMeter.sent).toEqual([]);

  await tap('Start sync');
  for (const text of [
    'Meter updated',
    '₹1,000.05 was added.',
    '₹1,640.55',
    'Valve open',
    'Your supplier has this update.',
  ])
    shows(text);
  hides(digitsOf(1));
  await tap('Done');
  expect(currentRoute().name).toBe('Meters');
});

test('with nothing known to wait, it still warns, and reads the register', async () => {
  await openSyncWith(0);
  shows('Read your meter');
  shows('Turn all gas appliances off first');
  await tap('Start sync');
  shows('Meter updated');
  shows('No credit was waiting on this phone.');
  expect(uploads()).toEqual([1]);
});

test('takes a token paid for a moment ago, but does not wait on a weak signal', async () => {
  await openSyncWith(0);
  tokens.list = [aToken(1)];
  await tap('Start sync');
  shows('₹500.03 was added.');
  await tap('Done');

  await act(async () => navigationHandle.navigate('BluetoothSync', SYNC));
  standIn.hold('POST /quickpay/challenge');
  await tap('Start sync');
  await passTime(3000);
  shows('Meter updated');
});

test('a repeated token is not shown as new credit', async () => {
  fakeMeter.outcomes = { 1: 'Used' };
  await openSyncWith(1);
  await tap('Start sync');
  shows('Your credit is on the meter. It had arrived already.');
  shows('Already on the meter');
});

test('T2: of used, invalid and accepted, the second offers a filled-in complaint', async () => {
  fakeMeter.outcomes = { 1: 'Used', 2: 'NotAuthentic' };
  await openSyncWith(3);
  await tap('Start sync');
  for (const text of [
    '₹500.03 was added. The meter refused 1 token.',
    'Already on the meter',
    'Refused as not valid for this meter',
    'Added to the meter',
  ])
    shows(text);
  hides(digitsOf(2));
  expect(uploads()).toEqual([1, 3]);

  await tap(/^Raise a complaint/);
  expect(currentRoute().params).toEqual({
    meterId: 'meter-1',
    category: 'RechargeNotCredited',
    paymentReference: 'REF-2',
  });
  await screen.findByDisplayValue(/I paid for recharge REF-2/);
});

test('does not say "Meter updated" when all its credit was refused', async () => {
  fakeMeter.outcomes = { 1: 'Old' };
  await openSyncWith(1);
  await tap('Start sync');
  shows('The meter refused the credit');
  shows('Refused as too old');
  hides('Meter updated');
});

test('a timeout keeps what arrived, and offers the digits of the rest', async () => {
  fakeMeter.outcomes = { 2: 'timeout' };
  await openSyncWith(3);
  await tap('Start sync');
  shows('The meter did not answer');
  shows('Added to the meter');
  hides(digitsOf(1));
  shows(digitsOf(2));
  shows(digitsOf(3));
  expect(uploads()).toEqual([1, 1]);
});

test('shows its steps, and Cancel or leaving ends it', async () => {
  fakeMeter.outcomes = { 1: 'hang', 2: 'hang' };
  await openSyncWith(2);
  await tap('Start sync');
  screen.getByRole('heading', { name: 'Sending token 1 of 2' });
  await passTime(1000);
  await tap('Cancel');
  shows('Sync cancelled');

  await tap('Try again');
  screen.getByRole('heading', { name: 'Sending token 2 of 2' });
  await tap('Back');
  expect(fakeMeter.outcomes).toEqual({ 1: 'Used', 2: 'Used' });
});

test('every problem has its own words, a next step and the digits', async () => {
  await openSyncWith(1);
  const titles = new Set();
  const problems = SYNC_PROBLEMS.filter(problem => problem !== 'NoBluetooth');
  for (const problem of [...problems, 'NoBluetooth']) {
    fakeMeter.failure = new SyncFailure(problem);
    await tap(/Start sync|Try again/);
    titles.add(screen.getAllByRole('heading')[1].props.children);
    shows(digitsOf(1));
  }
  expect(titles.size).toBe(SYNC_PROBLEMS.length);
  await tap('Done');
});

test('a refused permission shows at once, and clears on the way back from settings', async () => {
  fakeMeter.refusal = new SyncFailure('BluetoothDenied');
  Linking.openSettings.mockResolvedValue();
  await openSyncWith(1);
  shows('Bluetooth permission is needed');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await setAppState('background');
  fakeMeter.refusal = null;
  await setAppState('active');
  shows('Start sync');
});

test('a sync that opens on a refused permission warns before Try again', async () => {
  fakeMeter.refusal = new SyncFailure('BluetoothDenied');
  await openSyncWith(0);
  shows('Try again');
  shows('Turn all gas appliances off first');
});

test("with no signal at the meter, a guest collects someone else's credit by walking to one", async () => {
  tokensWait(1);
  await launchApp();
  await act(() => keepCreditView(SYNC.meterId, meters.list[0]));
  await setOnline(false);
  await goTo('BluetoothSync', SYNC);
  await tap('Start sync');
  hides('Meter updated');
  shows('Find a signal to collect the credit');

  await setOnline(true);
  shows('This phone now has the credit');
  await setOnline(false);
  await passTime(1000);
  await tap('Try again');
  shows('₹500.03 was added.');
});

test('Android links to the switch that is off', async () => {
  await openSyncWith(1);
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  Linking.sendIntent.mockResolvedValue();
  fakeMeter.failure = new SyncFailure('LocationOff');
  await tap('Start sync');
  await tap('Open settings');
  android.restore();
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

test('a throttled scan counts down to the next try', async () => {
  await openSyncWith(1);
  fakeMeter.failure = new SyncFailure('ScanThrottled', Date.now() + 20_000);
  await tap('Start sync');
  await passTime(5000);
  expect(
    screen.getByRole('button', { name: 'Try again in 15 s' }),
  ).toBeDisabled();
  fakeMeter.failure = null;
  await passTime(15_000);
  await tap('Try again');
  shows('Meter updated');
});

test.each([
  [{ tamper: true }, 'The meter reported tampering'],
  [{ balance: -900_00000 }, 'Pay at least ₹400 to turn it back on.'],
  [{ lowBattery: true }, /battery is low/],
])('says what else the meter reports: %j', async (register, words) => {
  Object.assign(fakeMeter.register, register);
  await openSyncWith(1);
  await tap('Start sync');
  shows(words);
});

test('T7: an answer that the server rejects is withdrawn, and the token is kept', async () => {
  tokens.verdicts = ['Rejected', 'Rejected'];
  await openSyncWith(1);
  await tap('Start sync');
  shows('We could not confirm this sync');
  shows(digitsOf(1));
  hides('Added to the meter');
  await tap('Back');
  shows('₹640.50');
});

describe('the list of tokens', () => {
  const openList = () =>
    launchApp({
      signedIn: true,
      route: 'MeterTokens',
      params: { meterId: 'meter-1' },
    });

  test('gives each its amount, state, channel and time', async () => {
    const deliveredAt = '2027-01-06T08:35:00.000Z';
    tokensWait(5);
    tokens.list = [
      aToken(1, { state: 'DeliveredRemote', route: 'Network', deliveredAt }),
      aToken(2, { state: 'DeliveredBle', route: 'Bluetooth', deliveredAt }),
      aToken(3, { state: 'Failed', refunded: true }),
      aToken(4, { state: 'Failed' }),
      aToken(5, { amount: '200.00' }),
    ];
    await openList();
    shows('₹500.03 added over the network on 6 Jan 2027, 2:05 pm.');
    shows('₹500.03 added by Bluetooth on 6 Jan 2027, 2:05 pm.');
    for (const text of ['Refunded', 'Refused', 'Waiting', '₹200', digitsOf(5)])
      shows(text);
    await tap('Raise a complaint');
    expect(currentRoute().params.paymentReference).toBe('REF-4');
  });

  test('offers a sync only while a token waits', async () => {
    await openList();
    shows('No tokens yet');
    hides('Sync to meter now');
    await passTime(1000);
    tokens.list = [aToken(1)];
    await passTime(10_000);
    await tap('Sync to meter now');
    shows('Add ₹500.03 to your meter');
  });
});
