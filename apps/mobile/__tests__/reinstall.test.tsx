import { act, cleanupAsync } from '@testing-library/react-native';
import { resetGenericPassword } from 'react-native-keychain';
import {
  currentRoute,
  goTo,
  launchApp,
  relaunchApp,
  setOnline,
  signIn,
  tap,
} from './fixtures/app';
import { SYNC, tokensWait, uploads } from './fixtures/bluetooth';
import { fakeMeter } from './fixtures/fakeMeterLink';
import { keychainEntries } from './fixtures/libraries/keychain';
import { mmkvEntries } from './fixtures/libraries/mmkv';
import { aToken, SESSION_TOKEN, standIn } from './fixtures/standIn';
import { reachGateway, serverSettles, shows } from './fixtures/topUp';

jest.mock('../src/sync/phoneLink', () => require('./fixtures/fakeMeterLink'));

beforeEach(() => void jest.useFakeTimers());

/** As on an iPhone, where only the keychain outlives the app. */
async function reinstallOffline() {
  await setOnline(false);
  await cleanupAsync();
  mmkvEntries.clear();
  await relaunchApp();
}

async function syncOneOfTwoOffline() {
  tokensWait(2);
  fakeMeter.outcomes = { 2: 'hang' };
  await launchApp({ signedIn: true });
  await setOnline(false);
  await goTo('BluetoothSync', SYNC);
  await tap('Start sync');
}

test('R12: a new install starts signed out, ends the old session and sends its reports', async () => {
  await syncOneOfTwoOffline();
  await reinstallOffline();
  expect(currentRoute().name).toBe('Welcome');
  await relaunchApp();
  expect(currentRoute().name).toBe('Welcome');

  await setOnline(true);
  expect(uploads()).toEqual([2]);
  expect(standIn.calls('POST /auth/sign-out')).toHaveLength(1);
  expect(JSON.stringify([...keychainEntries])).not.toContain(SESSION_TOKEN);
});

test("R12: an account's waiting token is still on the phone when it signs back in", async () => {
  await syncOneOfTwoOffline();
  await reinstallOffline();
  await act(signIn);
  expect(JSON.stringify([...keychainEntries])).toContain(aToken(2).token);
});

test("R12: a guest's receipt opens with its waiting token", async () => {
  await reachGateway();
  await serverSettles('Success', 'Issued');
  await reinstallOffline();
  shows('0123 4567 8901 2345 6789');
});

test('an old session that the keychain fails to erase never opens', async () => {
  await launchApp({ signedIn: true });
  resetGenericPassword.mockRejectedValueOnce(new Error('Keychain is locked'));
  await reinstallOffline();
  expect(keychainEntries.has('smart-gas-meter.session')).toBe(true);
  await relaunchApp();
  expect(currentRoute().name).toBe('Welcome');
});

test('a kill just after signing in, with nothing cached yet, is no reinstall', async () => {
  await signIn();
  await relaunchApp();
  expect(currentRoute().name).toBe('Meters');
});
