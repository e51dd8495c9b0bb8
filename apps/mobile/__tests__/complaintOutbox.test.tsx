import { DAY_MS } from '@smart-gas-meter/domain/time';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  currentRoute,
  goTo,
  launchApp,
  relaunchApp,
  setOnline,
  tap,
  typeInto,
} from './fixtures/app';
import {
  description,
  fillForm,
  openForm,
  pickPhotos,
  WORDS,
} from './fixtures/complaintForm';
import { filesOnPhone } from './fixtures/libraries/fileSystem';
import {
  complaints,
  meters,
  moveTo,
  refusal,
  standIn,
} from './fixtures/standIn';

const RAISE = 'POST /complaints';
const send = () => tap('Send complaint');
const helpline = () =>
  screen.getByRole('button', { name: /^Call the helpline/ });

beforeEach(() => {
  jest.useFakeTimers();
  filesOnPhone.clear();
});

describe('C5: a complaint whose reply is lost', () => {
  beforeEach(async () => {
    await fillForm();
    await typeInto('Description', 'No gas in flat 12.');
    standIn.fail(RAISE, 'lostReply');
    await send();
  });

  test('is tried again by itself, and then opens', async () => {
    expect(screen.getByText('Not confirmed yet')).toBeVisible();
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(currentRoute().name).toBe('ComplaintDetail');
    expect(complaints.list).toHaveLength(1);
  });

  test('is never called not sent, after a limit or a kill', async () => {
    standIn.fail(
      RAISE,
      refusal(429, 'TooManyTries', { retryAfterSeconds: 600 }),
    );
    await tap('Try again now');
    expect(screen.getByText(/try again within 10 minutes/)).toBeVisible();
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(standIn.calls(RAISE)).toHaveLength(2);
    await setOnline(false);
    await relaunchApp();
    await goTo('Complaints');
    expect(
      screen.getByRole('button', { name: /^No gas\. Not confirmed yet/ }),
    ).toBeVisible();
    expect(screen.queryByText(/not sent/i)).toBeNull();
  });

  test('is called received if it has gone to a new mobile number meanwhile', async () => {
    standIn.fail(RAISE, refusal(409, 'ComplaintPassedOn'));
    meters.list = [];
    await tap('Try again now');
    expect(screen.queryByText(/not accept/i)).toBeNull();
    await relaunchApp();
    await goTo('Complaints');
    await tap(/^No gas\..*Received/);
    expect(screen.getByText(/Sign in with that number/)).toBeVisible();
    expect(screen.queryByText(/not accept/i)).toBeNull();
  });

  test('is named once before a sign-out, in its corrected words', async () => {
    standIn.fail(RAISE, 'timeout', Infinity);
    await tap('Correct or add details');
    await typeInto('Description', 'No gas in flat 21.');
    await tap('Send correction');
    await goTo('Settings');
    await tap('Sign out');
    expect(screen.getByText('• No gas: “No gas in flat 21.”')).toBeVisible();
  });

  test('stays one complaint under another category', async () => {
    await tap('Correct or add details');
    expect(
      screen.getByRole('button', { name: 'Send correction' }),
    ).toBeDisabled();
    await tap('Billing', 'radio');
    await tap('Send correction');
    expect(complaints.list).toMatchObject([{ category: 'Billing' }]);
    expect(screen.getByText('Category before: No gas')).toBeVisible();
  });

  test('shows corrected words on its card, marked as corrected', async () => {
    await tap('Correct or add details');
    await typeInto('Description', 'No gas in flat 21.');
    await tap('Send correction');
    expect(screen.getByText(/Before: “No gas in flat 12.”/)).toBeVisible();
    await goTo('Complaints');
    expect(
      screen.getByRole('button', { name: /C-100001 · Corrected.*flat 21/ }),
    ).toBeVisible();
    expect(screen.queryByText(/flat 12/)).toBeNull();
  });

  test('gives back a correction that comes after the answer, to send as a new complaint', async () => {
    moveTo(complaints.list[0], 'Resolved');
    await tap('Correct or add details');
    await tap('Leak', 'radio');
    await tap('Continue with the complaint');
    await tap('Send correction');
    expect(
      screen.getByText(/was resolved before this reached it/),
    ).toBeVisible();
    expect(helpline()).toBeVisible();
    await tap('See what you wrote');
    await tap('Send as a new complaint');
    expect(complaints.list).toMatchObject([
      { status: 'Open', category: 'Leak' },
      { status: 'Resolved', category: 'NoGas' },
    ]);
  });
});

describe('a leak report', () => {
  async function smellGas() {
    await goTo('LeakNotice');
    await tap('Also raise a complaint');
  }
  beforeEach(() => launchApp({ signedIn: true }));

  test('is not swallowed by an earlier one whose reply was lost', async () => {
    await smellGas();
    standIn.fail(RAISE, 'lostReply');
    await send();
    await tap(/^Call the helpline/);
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^tel:/),
    );
    await tap('Back');
    moveTo(complaints.list[0], 'Resolved');
    standIn.moveClock(3 * DAY_MS);
    await smellGas();
    await send();
    expect(complaints.list).toMatchObject([
      { category: 'Leak', status: 'Open' },
      { category: 'Leak', status: 'Resolved' },
    ]);
    expect(currentRoute().params).toEqual({ complaintId: 'complaint-2' });
    expect(helpline()).toBeVisible();
  });

  test('whose photo failed has arrived, and the photo follows even after the answer', async () => {
    await smellGas();
    await pickPhotos(['photo']);
    standIn.fail('POST /complaint-photos', 'timeout');
    await send();
    moveTo(complaints.list[0], 'Resolved');
    await goTo('Complaints');
    expect(screen.queryByText(/not sent/i)).toBeNull();
    expect(complaints.list).toMatchObject([
      { photoUrls: ['/complaint-photos/photo-1'] },
    ]);
    await tap(/C-100001\. Resolved/);
    expect(helpline()).toBeVisible();
  });

  test('starts fresh, beside a draft that began as one and became about a bill', async () => {
    await smellGas();
    await tap('Billing', 'radio');
    await typeInto('Description', 'The bill is too high.');
    await tap('Back');
    await smellGas();
    await send();
    expect(complaints.list).toMatchObject([
      { category: 'Leak', description: 'I can smell gas.' },
    ]);
    await goTo('Complaints');
    expect(
      screen.getByRole('button', { name: /^Billing\. Not sent yet.*too high/ }),
    ).toBeVisible();
  });

  test.each([
    ['MeterNotFound', /no longer on your account/],
    ['SupplyClosed', /supply at this meter has ended/],
    ['SomethingNew', /quote “SomethingNew”/],
  ])(
    'refused as %s keeps its words through a kill, with the reason and the helpline',
    async (code, reason) => {
      await smellGas();
      await typeInto('Description', WORDS);
      standIn.fail(RAISE, refusal(409, code));
      await send();
      expect(screen.getByText(reason)).toBeVisible();
      await relaunchApp();
      await goTo('Complaints');
      await tap(/^Leak\..*Not accepted/);
      expect(screen.getByText(reason)).toBeVisible();
      expect(description()).toHaveDisplayValue(WORDS);
      expect(helpline()).toBeVisible();
      expect(standIn.calls(RAISE)).toHaveLength(1);
    },
  );
});

test('a leak report gives the helpline where there is no meter to complain about', async () => {
  meters.list = [];
  await openForm({ category: 'Leak', leakAdviceSeen: true });
  expect(helpline()).toBeVisible();
});
