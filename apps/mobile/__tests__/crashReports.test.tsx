import { captureException, init, setUser } from '@sentry/react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { accountApi } from '../src/account/api';
import { signOut } from '../src/account/signInAndOut';
import { CrashGuard } from '../src/components/common';
import { startCrashReports } from '../src/device/crashReports';
import { signIn, USER } from './fixtures/app';
import { SESSION_TOKEN, standIn } from './fixtures/standIn';

const SECRETS = {
  'a one-time code': '482913',
  'a session token': 'kQ3vX9bT_u2LmZr8Yw5NcA-p7HdJe4GsFi6Ro1VxBnE',
  'a credit token': '01234567890123456789',
  'a grouped credit token': '0123 4567 8901 2345 6789',
  'a payment id': '3f2b8c1e-9a4d-4e7b-b6c5-d1e0f9a8b7c6',
  'a phone number': '+91 98765-43210',
  'a consumer number': '100000000123',
  'a number in Devanagari': '१००००००००१',
  'an e-mail address': 'ravi.kumar@example.com',
};

function options() {
  startCrashReports('https://key@sentry.example/1');
  return init.mock.calls[0][0];
}

test('with no DSN, Sentry is never started', () => {
  startCrashReports('');
  expect(init).not.toHaveBeenCalled();
});

test('native crashes, which skip the scrubbing, have no breadcrumbs or pictures to send', () => {
  expect(options()).toMatchObject({
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
});

test.each(Object.entries(SECRETS))(
  '%s never reaches a crash report',
  (_name, secret) => {
    const frames = [{ function: 'startPayment', lineno: 1, colno: 48213 }];
    const sent = options().beforeSend({
      message: `Lost ${secret}`,
      transaction: secret,
      user: { id: USER.id, email: secret, ip_address: '10.1.2.3' },
      request: {
        url: `/payments/${secret}`,
        headers: { Authorization: secret },
      },
      breadcrumbs: [{ data: { url: secret } }],
      extra: { secret },
      tags: { secret },
      contexts: { device: { name: secret, model: 'Pixel' }, state: { secret } },
      exception: {
        values: [
          {
            type: 'TypeError',
            value: `Cannot read "${secret}" of undefined`,
            mechanism: { type: 'generic', data: { secret } },
            stacktrace: { frames },
          },
        ],
      },
    });
    expect(JSON.stringify(sent)).not.toContain(secret);
    expect(sent.user).toEqual({ id: USER.id });
    expect(sent.exception.values).toMatchObject([
      {
        type: 'TypeError',
        value: 'Cannot read "[hidden]" of undefined',
        stacktrace: { frames },
      },
    ]);
  },
);

test('a failed call keeps nothing of its request', async () => {
  await signIn();
  standIn.fail('GET /payments/:id', 'fault');
  const failure = await accountApi
    .get('/payments/secret-id')
    .catch(error => error);
  const everything = JSON.stringify(
    failure,
    Object.getOwnPropertyNames(failure),
  );
  expect(everything).toContain('ServerFault');
  expect(everything).not.toMatch(new RegExp(`secret-id|${SESSION_TOKEN}`));
});

test('reports name the account by its id alone, until sign-out', async () => {
  await signIn();
  await signOut();
  expect(setUser.mock.calls).toEqual([[{ id: USER.id }], [null]]);
});

test('a screen that crashes is reported, and can be reloaded', () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const Fragile = () => {
    if (broken) throw new Error('Technical detail');
    return <Text>Mended</Text>;
  };
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  expect(captureException).toHaveBeenCalledWith(new Error('Technical detail'));
  expect(screen.queryByText(/Technical/)).toBeNull();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  quiet.mockRestore();
});
