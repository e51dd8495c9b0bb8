import { act, cleanupAsync } from '@testing-library/react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { signOut } from '../src/account/signInAndOut';
import { refreshWaitingTokens } from '../src/account/waitingTokens';
import {
  goTo,
  launchApp,
  relaunchApp,
  setOnline,
  storedOnDevice,
  tap,
} from './fixtures/app';
import {
  digitsOf,
  keepToken,
  openSyncWith,
  SYNC,
  tokensWait,
  uploads,
} from './fixtures/bluetooth';
import { fakeMeter } from './fixtures/fakeMeterLink';
import { keychainEntries } from './fixtures/libraries/keychain';
import { mmkvEntries } from './fixtures/libraries/mmkv';
import {
  aMeter,
  aToken,
  lastPayment,
  meters,
  refusal,
  standIn,
  tokens,
} from './fixtures/standIn';
import {
  hides,
  passTime,
  reachGateway,
  serverSettles,
  shows,
} from './fixtures/topUp';

jest.mock('../src/sync/phoneLink', () => require('./fixtures/fakeMeterLink'));

const UPLOAD = 'POST /quickpay/sync';
const inKeychain = () => JSON.stringify([...keychainEntries.values()]);

beforeEach(() => void jest.useFakeTimers());

async function syncOffline(tokenCount) {
  tokensWait(tokenCount);
  await launchApp({ signedIn: true });
  await setOnline(false);
  await cleanupAsync();
  await relaunchApp();
  await goTo('BluetoothSync', SYNC);
  await tap('Start sync');
}

test('syncs offline after a cold start, survives a kill, and uploads on reconnecting', async () => {
  await syncOffline(2);
  shows('₹1,000.05 was added.');
  shows(/^Saved on this phone/);

  await cleanupAsync();
  await relaunchApp();
  shows('₹1,640.55');
  shows('Active');
  hides(/not yet on your meter/);
  expect(uploads()).toEqual([]);

  await setOnline(true);
  await passTime(60_000);
  expect(uploads()).toEqual([3]);
  shows('₹1,640.55');
});

test('saves each answer before the next token, so a kill in mid-sync loses none', async () => {
  fakeMeter.outcomes = { 2: 'hang' };
  await syncOffline(2);
  await cleanupAsync();
  await relaunchApp();
  shows('₹1,140.53');
  shows('₹500.02 paid, not yet on your meter');
  await setOnline(true);
  expect(uploads()).toEqual([2]);
});

test("T8: the server's newer balance replaces the one that the phone heard", async () => {
  await syncOffline(1);
  await tap('Done');
  meters.list = [aMeter({ balance: '900.00', reportCounter: 9 })];
  await setOnline(true);
  shows('₹900.00');
  expect(uploads()).toEqual([2]);
});

test.each(['timeout', 'fault', 'lostReply', refusal(429, 'TooManyTries')])(
  'an upload that meets %j is sent again',
  async trouble => {
    standIn.fail(UPLOAD, trouble, 2);
    await openSyncWith(1);
    await tap('Start sync');
    shows(/^Saved on this phone/);
    await passTime(60_000);
    shows('Your supplier has this update.');
    expect(uploads()).toEqual([1, 2, 2]);
  },
);

test('reports for a meter that the server does not know are not sent for ever', async () => {
  await syncOffline(1);
  standIn.fail(UPLOAD, refusal(404, 'MeterNotFound'), Infinity);
  await setOnline(true);
  await passTime(60_000);
  expect(uploads()).toEqual([2]);
});

test('a long outbox goes in batches that the server takes', async () => {
  tokensWait(0);
  tokens.list = Array.from({ length: 120 }, (_, at) =>
    aToken(at + 1, { token: String(at).padStart(20, '0') }),
  );
  await launchApp({ signedIn: true, route: 'BluetoothSync', params: SYNC });
  await tap('Start sync');
  expect(uploads()).toEqual([1, 100, 20]);
});

test('digits stay out of the plain cache, and the list shows them offline', async () => {
  tokensWait(1);
  await launchApp({ signedIn: true, route: 'MeterTokens', params: SYNC });
  tokens.list.push(aToken(2));
  await act(refreshWaitingTokens);
  await setOnline(false);
  await cleanupAsync();
  await relaunchApp();
  await goTo('MeterTokens', SYNC);
  shows(digitsOf(1));
  shows(digitsOf(2));
  expect(JSON.stringify([...mmkvEntries])).not.toContain(aToken(1).token);
});

test('sign-out erases all but the proof, which still goes to the supplier', async () => {
  await syncOffline(1);
  expect(inKeychain()).toContain(aToken(1).token);
  await act(signOut);
  expect(storedOnDevice()).toEqual(['smart-gas-meter.carried']);
  expect(inKeychain()).not.toContain('REF-1');
  await relaunchApp();
  await setOnline(true);
  expect(standIn.calls(UPLOAD)).toMatchObject([{ signedIn: false }]);
  expect(uploads()).toEqual([2]);
  expect(storedOnDevice()).toEqual([]);
});

test('a late reply neither drops a newer token nor outlives a sign-out', async () => {
  tokensWait(1);
  await launchApp({ signedIn: true });
  async function whileAsking(meanwhile) {
    const release = standIn.hold('GET /waiting-tokens');
    const asking = refreshWaitingTokens();
    await passTime(0);
    await act(meanwhile);
    release();
    await act(() => asking);
  }
  await whileAsking(() => keepToken(aToken(2)));
  expect(inKeychain()).toContain(aToken(2).token);
  await whileAsking(signOut);
  expect(storedOnDevice()).toEqual([]);
});

test('a keychain that cannot be written does not stop the credit', async () => {
  await openSyncWith(1);
  setGenericPassword.mockRejectedValueOnce(new Error('Keystore is busy'));
  await tap('Start sync');
  shows('₹500.03 was added.');
  expect(uploads()).toEqual([1, 1]);
});

test('a keychain that cannot be read is not overwritten', async () => {
  await syncOffline(1);
  const read = getGenericPassword.getMockImplementation();
  getGenericPassword.mockImplementation(entry =>
    entry.service.endsWith('carried')
      ? Promise.reject(new Error('Locked'))
      : read(entry),
  );
  await cleanupAsync();
  await relaunchApp();
  await setOnline(true);
  getGenericPassword.mockImplementation(read);
  await passTime(15_000);
  expect(uploads()).toEqual([2]);
});

describe('a guest', () => {
  async function syncReceipt(tokenState) {
    await reachGateway();
    await serverSettles('Success', tokenState);
    await passTime(20_000);
    await tap('Sync to meter now');
  }

  test('syncs their one token offline, and uploads with no session', async () => {
    await syncReceipt('Issued');
    await setOnline(false);
    await tap('Start sync');
    expect(fakeMeter.sent).toEqual([lastPayment().creditToken.token]);
    await tap('Done');
    shows('₹1,140.53');

    await cleanupAsync();
    await relaunchApp();
    await setOnline(true);
    expect(standIn.calls('POST /quickpay/sync')).toMatchObject([
      { body: { meterId: 'meter-1' }, signedIn: false },
    ]);
  });

  test('whose token is delivered gets a reading, and leaves nothing behind', async () => {
    await syncReceipt('DeliveredRemote');
    await tap('Start sync');
    shows('Meter updated');
    shows('Your supplier has this update.');
    expect(fakeMeter.sent).toEqual([]);
    await tap('Done');
    await tap('Close receipt');
    expect(storedOnDevice()).toEqual([]);
  });

  test('whose token is refused gets the helpline', async () => {
    fakeMeter.outcomes = { 1: 'KeyExpired' };
    await syncReceipt('Issued');
    await tap('Start sync');
    shows('Call 0000 000 000');
    hides('Raise a complaint');
  });
});
