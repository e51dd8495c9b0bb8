import { cleanupAsync, screen } from '@testing-library/react-native';
import {
  currentRoute,
  launchApp,
  relaunchApp,
  setOnline,
  tap,
  typeInto,
} from './fixtures/app';
import { keychainEntries } from './fixtures/libraries/keychain';
import { mmkvEntries } from './fixtures/libraries/mmkv';
import { meters, refusal, SESSION_TOKEN, standIn } from './fixtures/standIn';
import { passTime } from './fixtures/topUp';

const REQUEST = 'POST /auth/otp/request';
const VERIFY = 'POST /auth/otp/verify';
const CODE = '6-digit code';

async function askForCode(identifier = ' 98765 43210 ') {
  await launchApp({ route: 'SignIn' });
  await typeInto('Mobile number or e-mail', identifier);
  await tap('Send code');
}

beforeEach(() => void jest.useFakeTimers());

test('a whole code signs in by itself, and the session goes to the keychain alone', async () => {
  await askForCode();
  await typeInto(CODE, '१२३ 456');
  expect(await screen.findByText('₹640.50')).toBeOnTheScreen();
  expect(standIn.calls(VERIFY)).toMatchObject([
    { body: { identifier: '98765 43210', code: '123456' }, signedIn: false },
  ]);
  expect(JSON.stringify([...keychainEntries.values()])).toContain(
    SESSION_TOKEN,
  );
  expect(JSON.stringify([...mmkvEntries.values()])).not.toContain(
    SESSION_TOKEN,
  );
});

test('an account with no meters opens on Add Meter at sign-in, but not at every launch', async () => {
  meters.list = [];
  await askForCode();
  await typeInto(CODE, '123456');
  await screen.findByText('Find your meter');
  await cleanupAsync();
  await relaunchApp();
  expect(await screen.findByText('Add your first meter')).toBeOnTheScreen();
  expect(currentRoute().name).toBe('Meters');
});

test.each([
  [refusal(400, 'IdentifierInvalid'), /not a mobile number or an e-mail/],
  [refusal(429, 'TooManyTries', { retryAfterSeconds: 400 }), /Wait 7 minutes/],
  [
    refusal(429, 'CodeLockedOut', { retryAfterSeconds: 400 }),
    /Too many wrong codes. Wait 7 minutes/,
  ],
  [refusal(503, 'CodeNotSent'), /could not send the code/],
  ['timeout', /taking too long/],
  ['fault', /went wrong on our side/],
])(
  'a failed request (%j) says why, and keeps what was typed',
  async (how, words) => {
    standIn.fail(REQUEST, how);
    await askForCode('asha@example.com');
    expect(screen.getByText(words)).toBeOnTheScreen();
    await tap('Send code');
    expect(
      screen.getByText('We sent it to asha@example.com.'),
    ).toBeOnTheScreen();
  },
);

test('a wrong code shows "Code incorrect" and empties the boxes', async () => {
  standIn.fail(VERIFY, refusal(400, 'CodeIncorrect'));
  await askForCode();
  await typeInto(CODE, '000000');
  expect(screen.getByText('Code incorrect')).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE)).toHaveDisplayValue('');
  await typeInto(CODE, '1');
  expect(screen.queryByText('Code incorrect')).toBeNull();
});

test.each(['timeout', 'fault', 'offline'])(
  'after a %s the code stays typed, to be sent again',
  async how => {
    standIn.fail(VERIFY, how);
    await askForCode();
    await typeInto(CODE, '123456');
    expect(screen.queryByText('Code incorrect')).toBeNull();
    await tap('Sign in');
    expect(await screen.findByText('₹640.50')).toBeOnTheScreen();
  },
);

test('a new code can be asked for after 30 seconds, and none is tried during a lockout', async () => {
  await askForCode();
  expect(
    screen.getByRole('button', { name: /^Send a new code in 0:/ }),
  ).toBeDisabled();
  await passTime(30_000);
  await tap('Send a new code');
  expect(standIn.calls(REQUEST)).toHaveLength(2);

  standIn.fail(
    VERIFY,
    refusal(429, 'CodeLockedOut', { retryAfterSeconds: 61 }),
  );
  await typeInto(CODE, '000000');
  expect(screen.getByText(/^Wait 2 minutes/)).toBeOnTheScreen();
  await typeInto(CODE, '123456');
  expect(standIn.calls(VERIFY)).toHaveLength(1);
  await passTime(62_000);
  await typeInto(CODE, '123456');
  expect(standIn.calls(VERIFY)).toHaveLength(2);
});

test('P12: with sign-in down, the failure offers Quick Pay', async () => {
  standIn.fail(REQUEST, 'fault');
  await askForCode();
  await tap(/^Use Quick Pay/);
  expect(currentRoute().name).toBe('QuickPayLookup');
});

test('a bad network never signs anyone out, and the server’s own word does', async () => {
  await launchApp({ signedIn: true });
  for (const how of ['timeout', 'fault', refusal(403, 'Forbidden')]) {
    standIn.fail('GET /meters', how);
    await setOnline(false);
    await setOnline(true);
    expect(screen.getByText('₹640.50')).toBeOnTheScreen();
  }
  standIn.fail('GET /meters', refusal(401, 'NotSignedIn'));
  await tap('Try again');
  expect(
    await screen.findByRole('button', { name: 'Quick Pay' }),
  ).toBeOnTheScreen();
});

test('with both replies lost, the code that came still signs in, as the same caller', async () => {
  standIn.fail(REQUEST, 'lostReply');
  standIn.fail(VERIFY, 'lostReply');
  await askForCode();
  await tap('I have a code');
  await typeInto(CODE, '123456');
  await tap('Sign in');
  expect(await screen.findByText('₹640.50')).toBeOnTheScreen();
  const { callerId } = standIn.calls(REQUEST)[0].body;
  expect(callerId).toHaveLength(36);
  expect(standIn.calls(VERIFY)).toMatchObject(
    Array(2).fill({ body: { callerId } }),
  );
  expect(JSON.stringify([...mmkvEntries.values()])).not.toContain(callerId);
});

test('an expired code is called expired', async () => {
  standIn.fail(VERIFY, refusal(400, 'CodeExpired'));
  await askForCode();
  await typeInto(CODE, '123456');
  expect(screen.getByText(/^This code has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE)).toHaveDisplayValue('');
});
