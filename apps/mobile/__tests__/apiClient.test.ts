import NetInfo from '@react-native-community/netinfo';
import { getGenericPassword } from 'react-native-keychain';
import { accountApi, publicApi } from '../src/account/api';
import { signOut } from '../src/account/signInAndOut';
import { watchConnection } from '../src/device/connection';
import { notificationTray } from '../src/device/notifications';
import { serverNow } from '../src/stores/serverClock';
import {
  currentSession,
  restoreSession,
  sessionStore,
} from '../src/stores/session';
import { newRequestId } from '../src/utils/requestId';
import { signIn, storedOnDevice } from './fixtures/app';
import { refusal, standIn } from './fixtures/standIn';

const CONFIG = 'GET /config';
const SESSION_ENDED = refusal(401, 'NotSignedIn');
const erased = jest.spyOn(notificationTray, 'clear');

beforeEach(async () => {
  await signIn();
  erased.mockClear();
});

test('only account calls carry the session', async () => {
  await publicApi.get('/config');
  await accountApi.get('/config');
  expect(standIn.calls(CONFIG).map(call => call.signedIn)).toEqual([
    false,
    true,
  ]);
});

test('an address from a reply cannot take the session to another host', async () => {
  await expect(
    accountApi.get('https://elsewhere.example/config'),
  ).rejects.toMatchObject({ status: 404 });
  expect(standIn.calls(CONFIG)).toEqual([]);
});

test.each([
  ['timeout', 'timeout'],
  ['offline', 'offline'],
  ['fault', 'fault'],
  [refusal(404, 'MeterNotFound'), 'refused'],
  [refusal(401, 'CodeIncorrect'), 'refused'],
  [refusal(401, undefined), 'fault'],
])('%j signs nobody out', async (trouble, kind) => {
  standIn.fail(CONFIG, trouble);
  await expect(accountApi.get('/config')).rejects.toMatchObject({ kind });
  expect(currentSession()).not.toBeNull();
});

test('a refusal of a public call signs nobody out', async () => {
  standIn.fail(CONFIG, SESSION_ENDED);
  await expect(publicApi.get('/config')).rejects.toMatchObject({ status: 401 });
  expect(currentSession()).not.toBeNull();
});

test('an ended session signs out once, however many calls hear of it', async () => {
  standIn.fail(CONFIG, SESSION_ENDED, 3);
  await Promise.allSettled([1, 2, 3].map(() => accountApi.get('/config')));
  expect(currentSession()).toBeNull();
  expect(erased).toHaveBeenCalledTimes(1);
  expect(storedOnDevice()).toEqual([]);
});

test('one eraser that fails does not spare the rest', async () => {
  erased.mockRejectedValueOnce(new Error('Disk full'));
  await signOut();
  expect(storedOnDevice()).toEqual([]);
});

test('a keychain that cannot be read at launch loses no session', async () => {
  sessionStore.setState({ session: null });
  getGenericPassword.mockRejectedValueOnce(new Error('Locked'));
  await restoreSession();
  expect(currentSession()).toBeNull();
  await restoreSession();
  expect(currentSession()).not.toBeNull();
});

test("even a refusal sets the app's clock by the server's", async () => {
  standIn.moveClock(86_400_000);
  await publicApi.get('/nowhere').catch(() => {});
  expect(Math.abs(serverNow() - standIn.now())).toBeLessThan(60_000);
});

test('the connection is probed at our own server', () => {
  watchConnection(() => {})();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'http://localhost:3000/health',
      useNativeReachability: false,
    }),
  );
});

test('request ids are distinct UUIDs', () => {
  const ids = Array.from({ length: 1000 }, newRequestId);
  expect(new Set(ids).size).toBe(1000);
  expect(ids[0]).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});
