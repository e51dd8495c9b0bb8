import { act, screen } from '@testing-library/react-native';
import {
  goTo,
  launchApp,
  relaunchApp,
  setOnline,
  tap,
  typeInto,
} from './fixtures/app';
import { lastPayment, refusal, standIn } from './fixtures/standIn';
import { hides, lookUp, pay500, shows } from './fixtures/topUp';

const LOOKUP = 'POST /quickpay/lookup';

beforeEach(async () => {
  jest.useFakeTimers();
  await launchApp({ route: 'QuickPayLookup' });
});

test('a lookup shows the masked name, the serial, and the balance with its age', async () => {
  standIn.moveClock(3 * 60 * 60 * 1000 + 5000);
  await lookUp();
  shows('R**** K****');
  shows('Meter 42000000016');
  shows('₹250.00');
  shows('Last updated 3 hours ago');
});

test.each([
  '1000 0000 01',
  '10-0000-0001',
  '१०००००००01',
  ' \u202a1000000001\u202c\n',
])('P15: %j is read as meant', async typed => {
  await lookUp(typed);
  shows('R**** K****');
  expect(standIn.calls(LOOKUP)[0].body).toEqual({
    consumerNumber: '1000000001',
  });
});

test.each([
  ['', 'Enter the consumer number.'],
  ['123456789', /Too short/],
  ['1234567890123', /Too long/],
  ['1000O00001', 'Use digits only.'],
])('%j is explained without spending a try', async (typed, problem) => {
  await lookUp(typed);
  shows(problem);
  expect(standIn.calls(LOOKUP)).toEqual([]);
});

test.each([
  [
    'an unknown number',
    refusal(404, 'MeterNotFound'),
    /No meter has this number/,
  ],
  [
    'too many tries',
    refusal(429, 'TooManyTries', { retryAfterSeconds: 541 }),
    'Too many tries. Wait 10 minutes, then try again.',
  ],
  ['an unreachable server', 'offline', /^No connection\./],
  ['a timeout', 'timeout', /taking too long/],
  ['a server fault', 'fault', /wrong on our side/],
])(
  '%s has its own message, and the number stays for another try',
  async (_name, trouble, message) => {
    standIn.fail(LOOKUP, trouble);
    await lookUp();
    shows(message);
    await tap('Find meter');
    shows('R**** K****');
    hides(message);
  },
);

test('offline, the lookup is disabled until the connection is back', async () => {
  await setOnline(false);
  shows('No connection');
  expect(screen.getByRole('button', { name: 'Find meter' })).toBeDisabled();
  await setOnline(true);
  await lookUp();
  shows('R**** K****');
});

test("P13: A's late reply does not replace B, and Pay names and credits B", async () => {
  const releaseA = standIn.hold(LOOKUP);
  await lookUp('1000000001');
  await lookUp('1000000002');
  await act(async () => releaseA());
  hides('R**** K****');
  await tap('Continue');
  shows('M**** I****');
  await pay500();
  shows('₹500 for M**** I****');
  expect(lastPayment().meterId).toBe('meter-2');
});

test('P13: editing the number withdraws the meter that was found', async () => {
  await lookUp();
  await typeInto('Consumer number', '100000000');
  hides('R**** K****');
  hides('Continue');
});

test('P12: Quick Pay needs neither sign-in nor the supplier settings', async () => {
  standIn.fail('POST /auth/otp/request', 'fault', Infinity);
  standIn.fail('GET /config', 'fault', Infinity);
  await relaunchApp();
  await goTo('QuickPayLookup');
  await lookUp();
  await tap('Continue');
  await pay500();
  expect(standIn.calls('POST /payments')).toMatchObject([
    { signedIn: false, body: { guest: true } },
  ]);
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});
