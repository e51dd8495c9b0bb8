import { screen } from '@testing-library/react-native';
import { currentRoute, launchApp, tap, typeInto } from './fixtures/app';
import { aMeter, meters, refusal, standIn } from './fixtures/standIn';

const SEND = 'POST /meters/ownership-code';
const LINK = 'POST /meters';

async function askToAdd(number = '1000-0000 ०२', nickname = ' Shop ') {
  await launchApp({ signedIn: true, route: 'AddMeter' });
  await typeInto('Consumer number', number);
  await typeInto('Nickname (optional)', nickname);
  await tap('Send code');
}

test('a meter is linked with its code, and is in the list even if the next refresh fails', async () => {
  await askToAdd();
  expect(screen.getByText(/ends in 10/)).toBeOnTheScreen();
  standIn.fail('GET /meters', 'fault', Infinity);
  await typeInto('6-digit code', '123456');
  expect(standIn.calls(LINK)[0].body).toEqual({
    consumerNumber: '1000000002',
    code: '123456',
    nickname: 'Shop',
  });
  expect(currentRoute().name).toBe('Meters');
  expect(screen.getByRole('button', { name: /^Shop, / })).toBeOnTheScreen();
});

test('someone who moves back can add the number of their closed supply', async () => {
  meters.list[0].closed = { at: '2026-12-20T08:35:00.000Z', owed: '0.00' };
  await askToAdd('1000000001');
  expect(standIn.calls(SEND)).toHaveLength(1);
});

test.each([
  ['12345', '', /Too short/],
  ['1000000001', '', 'Already linked'],
  ['1000000002', 'x'.repeat(31), 'Keep it to 30 characters.'],
])(
  '%s with nickname %j is refused before any code is sent',
  async (number, nickname, words) => {
    await askToAdd(number, nickname);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(standIn.calls(SEND)).toEqual([]);
  },
);

test('a full account is told at once', async () => {
  meters.list = Array.from({ length: 10 }, (_, n) =>
    aMeter({ id: `meter-${n}` }),
  );
  await launchApp({ signedIn: true, route: 'AddMeter' });
  expect(screen.getByText('Limit of 10 meters reached')).toBeOnTheScreen();
});

test.each([
  [refusal(404, 'MeterNotFound'), /No meter has this number/],
  [refusal(429, 'TooManyTries', { retryAfterSeconds: 600 }), /Wait 10 minutes/],
  ['timeout', /taking too long/],
  ['fault', /went wrong on our side/],
])('a code that is not sent (%j) says why', async (how, words) => {
  standIn.fail(SEND, how);
  await askToAdd();
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test.each([
  [refusal(400, 'CodeIncorrect'), 'Code incorrect'],
  [refusal(409, 'AlreadyLinked'), 'Already linked'],
  [refusal(409, 'MeterLimitReached'), 'Limit of 10 meters reached'],
  ['fault', /went wrong on our side/],
])(
  'a refused link (%j) says why, and going back loses nothing',
  async (how, words) => {
    standIn.fail(LINK, how);
    await askToAdd();
    await typeInto('6-digit code', '123456');
    expect(screen.getByText(words)).toBeOnTheScreen();
    await tap('Back');
    expect(screen.getByLabelText('Nickname (optional)')).toHaveDisplayValue(
      ' Shop ',
    );
  },
);

test('a code can be typed although the reply to Send code was lost', async () => {
  standIn.fail(SEND, 'lostReply');
  await askToAdd();
  await tap('I have a code');
  await typeInto('6-digit code', '123456');
  expect(screen.getByRole('button', { name: /^Shop, / })).toBeOnTheScreen();
});

test("P18: the serial's end is asked for when the server wants it", async () => {
  standIn.fail(SEND, refusal(429, 'SerialNeeded'));
  await askToAdd();
  await tap('Send code');
  expect(screen.getByText('Enter the last 4 digits.')).toBeOnTheScreen();
  await typeInto(/^Last 4 digits/, '००१६');
  await tap('Send code');
  expect(standIn.calls(SEND).map(({ body }) => body.serialEnd)).toEqual([
    undefined,
    '0016',
  ]);
  expect(screen.getByText(/ends in 10/)).toBeOnTheScreen();
});
