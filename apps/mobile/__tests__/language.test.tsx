import { screen } from '@testing-library/react-native';
import {
  goTo,
  launchApp,
  relaunchApp,
  setAppState,
  setOnline,
  storedOnDevice,
  tap,
  typeInto,
} from './fixtures/app';
import { account, refusal, standIn } from './fixtures/standIn';
import { passTime, shows } from './fixtures/topUp';

const SAVE = 'PATCH /settings';
const localeOfPhone = jest.spyOn(
  Intl.DateTimeFormat.prototype,
  'resolvedOptions',
);
const phoneSpeaks = locale => localeOfPhone.mockReturnValue({ locale });

beforeEach(() => {
  jest.useFakeTimers();
  phoneSpeaks('en-IN');
});

test('the app follows the phone as it changes, and stores nothing for that', async () => {
  phoneSpeaks('hi-IN');
  await launchApp();
  shows('क्विक पे');
  phoneSpeaks('ta-IN');
  await setAppState('active');
  shows('Quick Pay');
  expect(storedOnDevice()).toEqual([]);
});

test("a choice on Welcome outlasts a restart, and becomes the code's and the account's language", async () => {
  await launchApp();
  await tap('हिन्दी');
  await relaunchApp();
  await tap('साइन इन करें');
  await typeInto('मोबाइल नंबर या ईमेल', '9876543210');
  await tap('कोड भेजें');
  expect(standIn.calls('POST /auth/otp/request')).toMatchObject([
    { body: { language: 'hi' } },
  ]);
  await typeInto('6 अंकों का कोड', '123456');
  await screen.findByText('आपके मीटर');
  expect(account.settings.language).toBe('hi');
});

test('a choice made offline shows at once, and reaches the account later, once', async () => {
  await launchApp({ signedIn: true, route: 'Settings' });
  await setOnline(false);
  await tap('हिन्दी', 'radio');
  await tap('वापस');
  shows('आख़िरी रीडिंग: अभी-अभी');
  await relaunchApp();
  standIn.fail(SAVE, 'fault', 1);
  await setOnline(true);
  await passTime(60_000);
  expect(account.settings.language).toBe('hi');

  // Another phone of the account chooses otherwise.
  account.settings.language = 'en';
  await relaunchApp();
  await passTime(60_000);
  expect(standIn.calls(SAVE)).toHaveLength(2);
});

test('a change of mind after a lost reply still reaches the account', async () => {
  await launchApp({ signedIn: true, route: 'Settings' });
  await tap('English', 'radio');
  standIn.fail(SAVE, 'lostReply', 1);
  await tap('हिन्दी', 'radio');
  await tap('English', 'radio');
  await passTime(60_000);
  expect(standIn.calls(SAVE).map(({ body }) => body.language)).toEqual([
    'en',
    'hi',
    'en',
  ]);
});

test.each([
  ['hi-IN', null, 'hi'],
  ['hi-IN', 'en', 'en'],
  ['hi-Latn-IN', null, null],
  ['en-IN', null, null],
  ['en-IN', 'hi', 'hi'],
])(
  "with no choice, a %s phone takes an account's language from %s to %s",
  async (locale, before, after) => {
    phoneSpeaks(locale);
    account.settings.language = before;
    await launchApp({ signedIn: true });
    await passTime(1000);
    expect(account.settings.language).toBe(after);
  },
);

test("a refusal that the app does not know is told in Hindi, not in the server's English", async () => {
  phoneSpeaks('hi-IN');
  await launchApp();
  await goTo('SignIn');
  standIn.fail('POST /auth/otp/request', refusal(409, 'OfALaterRelease'), 1);
  await typeInto('मोबाइल नंबर या ईमेल', '9876543210');
  await tap('कोड भेजें');
  shows('यह स्वीकार नहीं हुआ। जानकारी जाँचकर फिर कोशिश करें।');
});
