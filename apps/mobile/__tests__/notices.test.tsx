import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import {
  act,
  cleanupAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { currentRoute, launchApp, relaunchApp, signIn } from './fixtures/app';
import { phoneTray } from './fixtures/libraries/notifee';
import { account, aMeter, meters, NOTICES, standIn } from './fixtures/standIn';

const shown = () =>
  notifee.displayNotification.mock.calls.map(([notification]) => notification);
const press = notification => ({
  type: EventType.PRESS,
  detail: { notification },
});
const HOME = { name: 'MeterDetail', params: { meterId: 'meter-1' } };

async function arrive(...notices) {
  account.notices = notices;
  await launchApp({ signedIn: true });
  await waitFor(() =>
    expect(standIn.calls('POST /notices/seen')).not.toEqual([]),
  );
}

afterEach(() => {
  phoneTray.status = AuthorizationStatus.AUTHORIZED;
  Platform.OS = 'ios';
});

test.each([
  ['LowBalance', /^Home is down to ₹120.00/, HOME],
  [
    'GasOff',
    /^Home is at .₹127.51. Recharge at least ₹128 to restore it.$/,
    HOME,
  ],
  ['GasOn', /^Home has gas again. Check that no burner was left open.$/, HOME],
  ['CreditArrived', /^Home has received a recharge of ₹500\.$/, HOME],
  [
    'PriceChange',
    /^Home will be charged ₹60.00 per SCM and ₹62.00 a month from 15 Feb 2027.$/,
    HOME,
  ],
  ['PaymentConfirmedLate', /₹500. There is no need to pay again/, HOME],
  [
    'ComplaintChanged',
    /^Status: In progress$/,
    { name: 'ComplaintDetail', params: { complaintId: 'complaint-1' } },
  ],
])(
  '%s is shown, marked seen, and opens its screen on a tap',
  async (kind, body, route) => {
    await arrive(NOTICES[kind]);
    expect(shown()).toMatchObject([
      {
        body: expect.stringMatching(body),
        android: { smallIcon: 'ic_notification' },
      },
    ]);
    expect(account.notices).toEqual([]);
    await act(async () =>
      phoneTray.foreground({ ...press(shown()[0]), type: EventType.DISMISSED }),
    );
    expect(currentRoute().name).toBe('Meters');
    await act(async () => phoneTray.foreground(press(shown()[0])));
    expect(currentRoute()).toMatchObject(route);
  },
);

test.each([
  [
    'LowBalance',
    { daysLeft: 1 },
    'About 1 day left. Recharge to keep your gas on.',
  ],
  [
    'LowBalance',
    { nextStep: 'AskSupplier' },
    'Paying will not help. Contact your supplier.',
  ],
  [
    'GasOff',
    { nextStep: 'DeliverCredit', leastToPay: null },
    'Your recharge is waiting. Sync by Bluetooth or key in its token.',
  ],
])('%s with %j goes on to say what to do', async (kind, facts, advice) => {
  await arrive({ ...NOTICES[kind], ...facts });
  expect(shown()[0].body.replace(/^.*?\. /, '')).toBe(advice);
});

test('Meter Detail shows the days left and the consumer number', async () => {
  meters.list = [aMeter({ daysLeft: 12 })];
  await arrive(NOTICES.CreditArrived);
  await act(async () => phoneTray.foreground(press(shown()[0])));
  expect(await screen.findByText('About 12 days left')).toBeOnTheScreen();
  expect(screen.getByText(meters.list[0].consumerNumber)).toBeOnTheScreen();
});

test('the tap that starts the app opens its screen once the app is ready', async () => {
  await signIn();
  await phoneTray.background(
    press({ data: { opens: 'meter', id: 'meter-1' } }),
  );
  await launchApp();
  expect(currentRoute()).toMatchObject(HOME);
});

test('a notice shows once, even if the server never hears that it was seen', async () => {
  standIn.fail('POST /notices/seen', 'timeout', Infinity);
  await arrive(NOTICES.LowBalance);
  standIn.mend();
  await cleanupAsync();
  await relaunchApp();
  await waitFor(() => expect(account.notices).toEqual([]));
  expect(shown()).toHaveLength(1);
});

test('a kind from a later release is passed over', async () => {
  await arrive({ id: 'notice-9', kind: 'PlanChanged' }, NOTICES.LowBalance);
  expect(shown().map(({ title }) => title)).toEqual([
    'Your gas balance is low',
  ]);
});

test('where permission to notify is denied, the app itself says it', async () => {
  phoneTray.status = AuthorizationStatus.DENIED;
  await arrive(NOTICES.LowBalance);
  await waitFor(() =>
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1),
  );
  expect(await screen.findByText(/^Your gas balance is low/)).toBeOnTheScreen();
  expect(shown()).toEqual([]);
});

test('a nickname stays text on Android, which reads notifications as HTML', async () => {
  Platform.OS = 'android';
  meters.list = [aMeter({ nickname: '<b>R&D</b>' })];
  await arrive(NOTICES.LowBalance);
  expect(shown()[0].body).toMatch(/^&lt;b>R&amp;D&lt;\/b> is down/);
});

test('permission is asked for only once there is a meter, and a guest collects nothing', async () => {
  await launchApp();
  expect(standIn.calls('GET /notices')).toEqual([]);
  meters.list = [];
  await act(signIn);
  await screen.findByText('Add your first meter');
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  meters.list = [aMeter()];
  await cleanupAsync();
  await relaunchApp();
  await waitFor(() =>
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1),
  );
});

test('a reply to a complaint is announced as one', async () => {
  await arrive({ ...NOTICES.ComplaintChanged, status: 'Open', replied: true });
  expect(shown()).toMatchObject([{ body: 'We have replied. Tap to read it.' }]);
});
