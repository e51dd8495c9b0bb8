import { act } from '@testing-library/react-native';
import {
  currentRoute,
  launchApp,
  relaunchApp,
  setAppState,
  setOnline,
  storedOnDevice,
  tap,
} from './fixtures/app';
import { digitsOf, tokensWait } from './fixtures/bluetooth';
import {
  aMeter,
  lastPayment,
  meters,
  quickPay,
  settlePayment,
  standIn,
} from './fixtures/standIn';
import {
  hides,
  lookUp,
  passTime,
  pay500,
  reachAmount,
  reachGateway,
  reachGatewaySignedIn,
  serverSettles,
  shows,
  withMeter,
} from './fixtures/topUp';

jest.mock('../src/sync/phoneLink', () => require('./fixtures/fakeMeterLink'));

beforeEach(() => void jest.useFakeTimers());

test('Meter Detail knows of a payment made just before the connection went', async () => {
  const inDebt = { balance: '-40.00' };
  withMeter(inDebt);
  meters.list = [
    aMeter({ ...inDebt, status: 'ValveClosed', valveOpen: false }),
  ];
  await reachGatewaySignedIn();
  await serverSettles('Success', 'Issued');
  await setOnline(false);
  await tap('Close receipt');
  await relaunchApp();
  await tap(/^Home/);
  shows('₹500.03 paid, not yet on your meter');
  hides(/at least/);
  await tap('Sync now');
  shows('0123 4567 8901 2345 6789');
});

test("a guest with no payment carries others' credit, and keeps nothing", async () => {
  tokensWait(2);
  withMeter({ waitingCredit: '1000.05248' });
  await launchApp({ route: 'QuickPayLookup' });
  await lookUp();
  await tap('Sync now');
  shows('Turn all gas appliances off first');
  hides(digitsOf(1));
  await tap('Start sync');
  shows('₹1,000.05 was added.');
  shows('Your supplier has this update.');
  await tap('Done');
  shows('₹1,640.55');
  hides(/not yet on your meter/);
  expect(storedOnDevice()).toEqual([]);
});

test('Quick Pay when signed in pays as a guest, and its kept receipt stays in reach', async () => {
  jest.setSystemTime(Date.parse('2027-01-06T08:35:00Z'));
  await launchApp({ signedIn: true });
  await reachAmount('1000000002');
  await pay500();
  expect(standIn.calls('POST /payments')).toMatchObject([
    { signedIn: false, body: { guest: true } },
  ]);
  await serverSettles('Success', 'Failed');
  await tap('Close receipt');
  await tap('Keep for now');
  expect(currentRoute().name).toBe('Meters');
  await tap(/6 Jan 2027, 2:05 pm · REF-1/);
  shows('Paid, but the meter refused the token');
});

test('a token that was keyed in is "already on the meter", with the present balance', async () => {
  await reachGateway();
  settlePayment('Success');
  lastPayment().creditToken.route = 'Unknown';
  lastPayment().balanceAfterCredit = null;
  lastPayment().meter.balance = '-36.91';
  await passTime(2000);
  shows('Already on the meter');
  shows('−₹36.91');
  hides(/New balance|over the network/);
});

test('a sync with no connection stays "by Bluetooth" when the meter reconnects first', async () => {
  await reachGateway();
  await serverSettles('Success', 'Issued');
  await tap('Sync to meter now');
  await setOnline(false);
  await tap('Start sync');
  await tap('Done');
  settlePayment('Success');
  lastPayment().creditToken.route = 'Unknown';
  await setOnline(true);
  shows(/^Delivered by Bluetooth/);
});

test('the balances before and after, and the credit between them, add up', async () => {
  withMeter({ balance: '-34.604' });
  await launchApp();
  await reachAmount();
  shows('−₹34.60');
  await pay500();
  await serverSettles('Success');
  shows('₹500.02 was added.');
  shows('₹465.42');
});

describe('a payment that succeeds after "Try again"', () => {
  const WORD = 'Your earlier payment went through';
  async function retry(start = reachGateway) {
    await start();
    await serverSettles('Failed');
    await tap('Try again');
  }

  test.each([reachGateway, reachGatewaySignedIn])(
    'is announced, with a fresh balance (%p)',
    async start => {
      await retry(start);
      settlePayment('Success');
      await passTime(16_000);
      shows(WORD);
      shows('₹750.03');
      await tap('See that payment');
      shows('REF-1');
    },
  );

  test('is found by Pay, before a second is taken', async () => {
    await retry();
    settlePayment('Success');
    await tap('Pay ₹500');
    shows('Pay ₹500 anyway');
    expect(quickPay.payments.size).toBe(1);
  });

  test("is announced over the second one's page, whose cancel then leads to it", async () => {
    await retry();
    const first = lastPayment();
    await tap('Pay ₹500');
    settlePayment('Success', 'DeliveredRemote', first);
    await passTime(16_000);
    shows(WORD);
    await tap('Close');
    shows('Cancelled');
    hides('Try again');
    await tap('See that payment');
    shows('REF-1');
    await tap('Done');
    expect(storedOnDevice()).toEqual([]);
  });

  test('leaves nothing behind if it stays unpaid', async () => {
    await retry();
    await tap('Pay ₹500');
    await serverSettles('Failed');
    await tap('Try again');
    await tap('Back');
    expect(storedOnDevice()).toEqual([]);
  });
});

describe("a guest's receipt", () => {
  test('leaves nothing once it has ended and been seen, even if it is never closed', async () => {
    await reachGateway();
    await serverSettles('Success');
    shows('Credit is on your meter');
    expect(storedOnDevice()).toEqual([]);
    await relaunchApp();
    expect(currentRoute().name).toBe('Welcome');
  });

  test('stays if it ended while the app was hidden', async () => {
    await reachGateway();
    settlePayment('Success');
    const release = standIn.hold('GET /payments/:id');
    await passTime(1500);
    await setAppState('background');
    await act(async () => release());
    await relaunchApp();
    shows('Credit is on your meter');
  });

  test('keeps its currency and time zone after a restart with no connection', async () => {
    jest.setSystemTime(Date.parse('2099-01-06T08:35:00Z'));
    await reachGateway();
    await serverSettles('Success', 'Issued');
    await tap('Close receipt');
    await tap('Keep for now');
    settlePayment('Success');
    await passTime(16_000);
    await setOnline(false);
    await relaunchApp();
    await tap(/6 Jan 2099, 2:05 pm/);
    await tap('Sync to meter now');
    await tap('Start sync');
    shows('₹640.50');
  });
});
