import { act, cleanupAsync, screen } from '@testing-library/react-native';
import {
  currentRoute,
  launchApp,
  relaunchApp,
  setAppState,
  setOnline,
  tap,
  typeInto,
} from './fixtures/app';
import { aMeter, meters, refusal, standIn } from './fixtures/standIn';
import { passTime } from './fixtures/topUp';

const LIST = 'GET /meters';

async function openDetail(fields = {}) {
  meters.list = [aMeter(fields)];
  await launchApp({ signedIn: true });
  await tap(/^Home, /);
}

beforeEach(() => void jest.useFakeTimers());

describe('Meters', () => {
  test('a card is one stop that says name, status, balance, waiting credit, reading and serial', async () => {
    meters.list = [
      aMeter({
        nickname: null,
        status: 'LowBalance',
        balance: '40.00',
        waitingCredit: '500.02624',
      }),
    ];
    await launchApp({ signedIn: true });
    const name =
      'Meter 0016, Low balance, balance ₹40.00, ₹500.03 paid, not yet on your meter, Last reading just now, serial 42000000016';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test.each([
    ['timeout', 'This is taking too long'],
    ['fault', 'Something went wrong on our side'],
    [refusal(429, 'TooManyTries'), 'Too many tries'],
  ])(
    'a first load that fails (%j) is not shown as an empty account',
    async (how, title) => {
      standIn.fail(LIST, how);
      await launchApp({ signedIn: true });
      expect(await screen.findByText(title)).toBeOnTheScreen();
      expect(screen.queryByText('Add your first meter')).toBeNull();
      await tap('Try again');
      expect(screen.getByText('₹640.50')).toBeOnTheScreen();
    },
  );

  test('the last balance is painted before the server answers', async () => {
    await launchApp({ signedIn: true });
    await screen.findByText('₹640.50');
    meters.list = [aMeter({ balance: '600.00' })];
    const release = standIn.hold(LIST);
    await cleanupAsync();
    await relaunchApp();
    expect(screen.getByText('₹640.50')).toBeOnTheScreen();
    await act(async () => release());
    expect(screen.getByText('₹600.00')).toBeOnTheScreen();
  });

  test.each([
    ['Settings', 'Settings'],
    ['Complaints', 'Complaints'],
    ['Smell gas?', 'LeakNotice'],
  ])('%s opens with no connection', async (label, route) => {
    await launchApp({ signedIn: true });
    await setOnline(false);
    await tap(label);
    expect(currentRoute().name).toBe(route);
  });
});

describe('Meter Detail', () => {
  test.each([
    [/^Sync via Bluetooth/, 'BluetoothSync'],
    [/^Credit tokens/, 'MeterTokens'],
    [/^Usage/, 'Usage'],
    [/^Plan/, 'Plan'],
    [/^Statements/, 'Statements'],
  ])('%s opens for this meter', async (label, name) => {
    await openDetail();
    await tap(label);
    expect(currentRoute()).toMatchObject({
      name,
      params: { meterId: 'meter-1' },
    });
  });

  test('Recharge pays as the account', async () => {
    await openDetail();
    await tap('Recharge');
    expect(currentRoute().params).toMatchObject({
      guest: false,
      meter: { meterId: 'meter-1', name: 'Home' },
    });
  });

  test.each([
    ['Tamper', 'The meter reported tampering'],
    ['RefusesCredit', 'The meter is refusing credit'],
    ['MeterRemoved', 'This meter is out of service'],
    ['SupplyClosed', 'This supply has closed'],
  ])(
    '%s leads to the supplier, not to a payment',
    async (supplierReason, title) => {
      await openDetail({
        balance: '-40.00',
        valveOpen: false,
        needsSupplier: true,
        supplierReason,
      });
      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.queryByText(/at least|^Recharge$/)).toBeNull();
    },
  );

  test('it refreshes every 30 seconds while in front, with the waiting tokens', async () => {
    await openDetail();
    const asked = () =>
      [LIST, 'GET /waiting-tokens'].map(route => standIn.calls(route).length);
    const before = asked();
    meters.list = [aMeter({ balance: '600.00' })];
    await passTime(29_000);
    expect(asked()).toEqual(before);
    await passTime(1_000);
    expect(screen.getByText('₹600.00')).toBeOnTheScreen();
    await setAppState('background');
    await passTime(120_000);
    expect(asked()).toEqual(before.map(count => count + 1));
  });

  test('a reply that was read earlier never replaces a newer one', async () => {
    await openDetail({ reportCounter: 8 });
    meters.list = [
      aMeter({
        balance: '140.00',
        reportCounter: 7,
        asOf: new Date(Date.now() - 60_000).toISOString(),
      }),
    ];
    await tap('Refresh');
    expect(screen.getByText('₹640.50')).toBeOnTheScreen();
  });

  test('offline, the balance stays with its age and Recharge is disabled', async () => {
    await openDetail();
    await setOnline(false);
    expect(screen.getByText(/Last updated just now/)).toBeOnTheScreen();
    expect(screen.getByText('Last known')).toBeOnTheScreen();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Recharge' })).toBeDisabled();
  });

  test('a meter with no reading today does not claim that no gas was used', async () => {
    await openDetail({
      status: 'Offline',
      todayScm: '0.000',
      lastReadingAt: new Date(Date.now() - 30 * 3_600_000).toISOString(),
    });
    expect(screen.getByText('No reading')).toBeOnTheScreen();
    expect(screen.getByText('The meter is not reporting')).toBeOnTheScreen();
  });

  test.each([
    [{ balance: '-180.00' }, /Pay at least ₹181/],
    [{ balance: '-380.00', waitingCredit: '200.00' }, /Pay at least ₹181/],
    [
      { balance: '-180.00', waitingCredit: '500.02624' },
      /no need to pay again/,
    ],
    [{ balance: '90.00' }, /a recharge may not reopen/],
  ])(
    'a closed valve with %j says what will open it',
    async (fields, advice) => {
      await openDetail({ status: 'ValveClosed', valveOpen: false, ...fields });
      expect(screen.getByText(advice)).toBeOnTheScreen();
    },
  );

  test('credit that waits leads to a sync, even before the phone has its token', async () => {
    await openDetail({
      status: 'LowBalance',
      balance: '40.00',
      waitingCredit: '500.02624',
    });
    expect(screen.queryByText(/Recharge soon/)).toBeNull();
    await tap('Sync now');
    expect(currentRoute().name).toBe('BluetoothSync');
  });

  test('a link that was removed elsewhere is said to be gone', async () => {
    await openDetail();
    meters.list = [];
    await tap('Refresh');
    expect(screen.getByText('We could not find that')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Recharge' })).toBeNull();
  });

  test('a failed rename keeps the text, and a saved one shows in the list', async () => {
    await openDetail();
    await tap('Rename');
    await typeInto('Nickname (optional)', '🔥'.repeat(31));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await typeInto('Nickname (optional)', ' Shop ');
    standIn.fail('PATCH /meters/:id', 'timeout');
    await tap('Save');
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    await tap('Save');
    standIn.fail(LIST, 'fault');
    await tap('Back');
    expect(screen.getByRole('button', { name: /^Shop, / })).toBeOnTheScreen();
  });

  test('a removal whose reply was lost finishes on the second try', async () => {
    await openDetail();
    await tap('Remove');
    standIn.fail('DELETE /meters/:id', 'lostReply');
    await tap('Remove meter');
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    await tap('Remove meter');
    expect(await screen.findByText('Add your first meter')).toBeOnTheScreen();
  });
});
