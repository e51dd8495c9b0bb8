import notifee, { AuthorizationStatus } from '@notifee/react-native';
import {
  act,
  cleanupAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { signOut, startSession } from '../src/account/signInAndOut';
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
import { phoneTray } from './fixtures/libraries/notifee';
import {
  account,
  aMeter,
  meters,
  refusal,
  SESSION_TOKEN,
  standIn,
  USER,
} from './fixtures/standIn';

const SAVE = 'PATCH /settings';

const openSettings = () => launchApp({ signedIn: true, route: 'Settings' });
const notificationsSwitch = () =>
  screen.getByRole('switch', { name: /^Notifications/ });

async function signOutByButton() {
  await tap('Sign out');
  await tap('Sign out');
  await screen.findByRole('button', { name: 'Quick Pay' });
}

afterEach(() => void (phoneTray.status = AuthorizationStatus.AUTHORIZED));

test("it shows whose account it is, and the app's version", async () => {
  await openSettings();
  expect(screen.getByText('Ravi Kumar')).toBeOnTheScreen();
  expect(screen.getByText('Version 1.2.3 (45)')).toBeOnTheScreen();
});

test('the switch says that it stops SMS too, and what still comes', async () => {
  await openSettings();
  expect(notificationsSwitch()).toHaveTextContent(/by SMS or e-mail/);
  await tap(/^Notifications/, 'switch');
  expect(
    screen.getByText(/here or by SMS.*registered mobile still hears/),
  ).toBeOnTheScreen();
});

test.each(['timeout', 'fault'])(
  'after a %s the switch goes back and says so',
  async how => {
    await openSettings();
    standIn.fail(SAVE, how);
    await tap(/^Notifications/, 'switch');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(notificationsSwitch()).toBeChecked();
    await tap(/^Notifications/, 'switch');
    expect(notificationsSwitch()).not.toBeChecked();
    expect(account.settings.notifyOn).toBe(false);
  },
);

test('a phone that blocks notifications is pointed out until it allows them', async () => {
  phoneTray.status = AuthorizationStatus.DENIED;
  await openSettings();
  expect(
    await screen.findByRole('button', { name: 'Open phone settings' }),
  ).toBeOnTheScreen();
  await setAppState('background');
  phoneTray.status = AuthorizationStatus.AUTHORIZED;
  await setAppState('active');
  expect(screen.queryByText(/blocking our notifications/)).toBeNull();
});

test('the threshold is read as typed, and can go back to the plan’s', async () => {
  await openSettings();
  await tap(/^Low-balance threshold/);
  for (const refused of ['150.50', '-5', '100001']) {
    await typeInto('Warn me below', refused);
    expect(
      screen.getByText('Enter a whole amount, up to ₹1,00,000.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  }
  await typeInto('Warn me below', '₹1,५००');
  await tap('Save');
  expect(await screen.findByText('Warn me below ₹1,500')).toBeOnTheScreen();
  await tap(/^Low-balance threshold/);
  await tap('Use the plan’s threshold');
  expect(
    standIn.calls(SAVE).map(({ body }) => body.lowBalanceThreshold),
  ).toEqual(['1500', null]);
});

test('the choice of appearance outlives a relaunch', async () => {
  await openSettings();
  await tap('Light', 'radio');
  await cleanupAsync();
  await relaunchApp();
  await goTo('Settings');
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('signing out ends the session on the server, and erases the phone and its tray', async () => {
  await openSettings();
  notifee.cancelAllNotifications.mockClear();
  await signOutByButton();
  expect(standIn.calls('POST /auth/sign-out')).toMatchObject([
    { signedIn: true },
  ]);
  await waitFor(() => expect(storedOnDevice()).toEqual([]));
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

test('signing out with no connection ends the session on reconnecting, even after a relaunch', async () => {
  await openSettings();
  await setOnline(false);
  await signOutByButton();
  await waitFor(() =>
    expect(storedOnDevice()).toEqual([expect.stringContaining('leftSessions')]),
  );
  await relaunchApp();
  await screen.findByRole('button', { name: 'Quick Pay' });
  await setOnline(true);
  expect(standIn.calls('POST /auth/sign-out')).toMatchObject([
    { signedIn: true },
  ]);
  await waitFor(() => expect(storedOnDevice()).toEqual([]));
});

test('deletion warns of waiting credit, and signs out only once the server has done it', async () => {
  meters.list = [aMeter({ waitingCredit: '500.02624' })];
  await openSettings();
  await tap('Delete account');
  expect(
    screen.getByText(/Paid credit has not reached a meter yet/),
  ).toBeOnTheScreen();
  standIn.fail('DELETE /account', 'fault');
  await tap('Delete my account');
  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  await tap('Delete my account');
  await screen.findByRole('button', { name: 'Quick Pay' });
  expect(storedOnDevice()).toEqual([]);
});

test('a deletion whose reply was lost ends as a deletion', async () => {
  await openSettings();
  await tap('Delete account');
  standIn.fail('DELETE /account', 'lostReply');
  standIn.fail('DELETE /account', refusal(401, 'NotSignedIn'));
  await tap('Delete my account');
  await tap('Delete my account');
  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  expect(screen.queryByText(/Sign in again/)).toBeNull();
});

test("a rename's reply that comes after a sign-out does not reach the next account", async () => {
  await launchApp({
    signedIn: true,
    route: 'MeterDetail',
    params: { meterId: 'meter-1' },
  });
  const release = standIn.hold('PATCH /meters/:id');
  await tap('Rename');
  await typeInto('Nickname (optional)', 'Private');
  await tap('Save');
  expect(meters.list[0].nickname).toBe('Private');
  await act(signOut);
  meters.list = [];
  await act(() =>
    startSession({ token: SESSION_TOKEN, user: { ...USER, id: 'user-2' } }),
  );
  await screen.findByText('Add your first meter');
  await act(async () => release());
  expect(screen.queryByText('Private')).toBeNull();
  expect(screen.getByText('Add your first meter')).toBeOnTheScreen();
});
