import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@smart-gas-meter/domain/time';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { timeLeftToReopen } from '../src/components/screens/SignedIn/ComplaintDetail/complaintModel';
import {
  currentRoute,
  goTo,
  launchApp,
  relaunchApp,
  setOnline,
  tap,
  typeInto,
} from './fixtures/app';
import { description, sheetsSettle } from './fixtures/complaintForm';
import {
  aComplaint,
  complaints,
  moveTo,
  refusal,
  standIn,
} from './fixtures/standIn';

const REOPEN = 'POST /complaints/:id/reopen';
const COMMENT = 'POST /complaints/:id/comments';
const params = { complaintId: 'complaint-1' };

async function open(complaint) {
  complaints.list = complaint ? [complaint] : [];
  await launchApp({ signedIn: true, route: 'ComplaintDetail', params });
}

const resolved = (hoursAgo = 72) =>
  moveTo(aComplaint(), 'Resolved', { hoursAgo, note: 'Supply restored.' });
const timeline = () =>
  screen
    .getAllByRole('listitem')
    .map(item => item.props['aria-label'].split('.')[0]);
const button = name => screen.queryByRole('button', { name });

async function writeComment(text) {
  await tap('Add a comment');
  await typeInto('Your comment', text);
}

test.each([
  [7 * DAY_MS, '7 days left'],
  [4 * DAY_MS - SECOND_MS, '3 days 23 hours left'],
  [DAY_MS + HOUR_MS, '1 day 1 hour left'],
  [HOUR_MS, '1 hour left'],
  [HOUR_MS - SECOND_MS, '59 minutes left'],
  [MINUTE_MS - SECOND_MS, 'Under a minute left'],
])('%i ms to reopen reads "%s"', (leftMs, words) => {
  expect(
    timeLeftToReopen(new Date(0).toISOString(), new Date(7 * DAY_MS - leftMs)),
  ).toBe(words);
});

test('a complaint that is not there says so, and leads to the list', async () => {
  await open();
  expect(await screen.findByText('Complaint not found')).toBeVisible();
  await tap('See your complaints');
  expect(currentRoute().name).toBe('Complaints');
});

test('an overdue complaint says so and gives the escalation contact', async () => {
  await open(
    aComplaint(1, { answerBy: new Date(Date.now() - MINUTE_MS).toISOString() }),
  );
  expect(screen.getByText('Overdue')).toBeVisible();
  await tap(/^Escalation contact/);
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:grievance@example.com');
});

test('a late complaint that staff have replied to shows the reply, and does not say that nobody has answered', async () => {
  const late = aComplaint(1, {
    answerBy: new Date(Date.now() - MINUTE_MS).toISOString(),
  });
  await open(
    moveTo(late, 'Open', { kind: 'Comment', note: 'A part is on order.' }),
  );
  expect(screen.getByText(/^We replied /)).toBeVisible();
  expect(screen.queryByText(/should have answered/)).toBeNull();
  expect(button(/^Escalation contact/)).toBeVisible();
});

test('a photo is fetched with the session, and again with a tap if that fails', async () => {
  standIn.fail('GET /complaint-photos/:id', 'timeout');
  await open(aComplaint(1, { photoUrls: ['/complaint-photos/photo-1'] }));
  await tap('Load photo 1');
  await tap('View photo 1');
  expect(screen.getByRole('heading', { name: 'Photo 1' })).toBeVisible();
  expect(standIn.calls('GET /complaint-photos/:id')).toMatchObject([
    { signedIn: true },
    { signedIn: true },
  ]);
});

describe('reopening', () => {
  test('acceptance 10: takes one tap, and the timeline gains an entry', async () => {
    await open(resolved());
    await tap('Reopen');
    expect(screen.getByText('Reopened')).toBeVisible();
    expect(timeline()).toEqual([
      'Complaint received',
      'Marked as resolved',
      'You reopened it',
    ]);
  });

  test('is disabled offline, and a failure keeps the note', async () => {
    await open(resolved());
    await typeInto('Note (optional)', 'It went off again.');
    await setOnline(false);
    expect(button('Reopen')).toBeDisabled();
    await setOnline(true);
    standIn.fail(REOPEN, 'fault');
    await tap('Reopen');
    expect(screen.getByText(/could not confirm that it arrived/)).toBeVisible();
    await tap('Try again now');
    expect(complaints.list[0].history.at(-1).note).toBe('It went off again.');
  });

  test('with too long a note says so beside the button', async () => {
    await open(resolved());
    await typeInto('Note (optional)', 'x'.repeat(1001));
    await tap('Reopen');
    expect(screen.getByText('Shorten your note, then reopen.')).toBeVisible();
    expect(standIn.calls(REOPEN)).toEqual([]);
  });

  test('whose reply was lost ends as reopened, with its note sent once', async () => {
    await open(resolved());
    await typeInto('Note (optional)', 'It went off again.');
    standIn.fail(REOPEN, 'lostReply');
    await tap('Reopen');
    await tap('Try again now');
    expect(timeline()).toHaveLength(3);
    expect(screen.getByText('Reopened')).toBeVisible();
    expect(button('Add a comment')).toBeVisible();
  });

  test("ends at 7 days by the server's clock, even before the close", async () => {
    const complaint = resolved(0);
    standIn.moveClock(7 * DAY_MS + 5 * SECOND_MS);
    await open(complaint);
    expect(
      screen.getByText(/^The 7 days for reopening this complaint have passed/),
    ).toBeVisible();
    expect(button('Reopen')).toBeNull();
  });

  test('that loses to the close says why, and carries the note into a follow-up', async () => {
    await open(resolved(167));
    await typeInto('Note (optional)', 'There is still no gas.');
    moveTo(complaints.list[0], 'Closed', { by: 'System' });
    standIn.fail(REOPEN, refusal(409, 'ReopenTimeOver'));
    await tap('Reopen');
    expect(screen.getByText(/have passed/)).toBeVisible();
    await tap('Raise a follow-up');
    expect(description()).toHaveDisplayValue('There is still no gas.');
  });

  test('C3: is offered once; then a linked follow-up and the escalation contact are', async () => {
    await open(moveTo(moveTo(resolved(), 'Reopened'), 'Resolved'));
    expect(
      screen.getByText(/^A complaint can be reopened only once/),
    ).toBeVisible();
    expect(button(/grievance@example.com/)).toBeVisible();
    await tap('Raise a follow-up');
    expect(screen.getByText(/^This follows C-100001/)).toBeVisible();
    await typeInto('Description', 'There is still no gas.');
    await tap('Send complaint');
    expect(standIn.calls('POST /complaints')[0].body).toMatchObject({
      followUpOf: 'complaint-1',
      meterId: 'meter-1',
      category: 'NoGas',
    });
    expect(currentRoute().params).toEqual({ complaintId: 'complaint-2' });
  });
});

describe('a comment', () => {
  test('needs words, and then joins the timeline', async () => {
    await open(aComplaint());
    await writeComment('  ');
    await tap('Send comment');
    expect(screen.getByText('Write a few words first.')).toBeVisible();
    await typeInto('Your comment', 'I am home after five.');
    await tap('Send comment');
    await sheetsSettle();
    expect(timeline()).toEqual(['Complaint received', 'Your comment']);
  });

  test('C5: survives a failure and a kill, and keeps its request id', async () => {
    await open(aComplaint());
    await writeComment('I am home after five.');
    standIn.fail(COMMENT, 'timeout');
    await tap('Send comment');
    await sheetsSettle();
    expect(timeline()).toEqual(['Complaint received', 'Sending your comment']);
    await relaunchApp();
    const [first, second] = standIn.calls(COMMENT);
    expect(second.body).toEqual(first.body);
  });

  test('that arrived unheard shows once, and its words cannot be edited into a second', async () => {
    await open(aComplaint());
    await writeComment('I am home after five.');
    standIn.fail(COMMENT, 'lostReply', Infinity);
    await tap('Send comment');
    await setOnline(false);
    await setOnline(true);
    await sheetsSettle();
    expect(button('Send comment')).toBeNull();
    expect(timeline()).toEqual(['Complaint received', 'Your comment']);
    await tap('Add a comment');
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('');
    await tap('Close');
    await goTo('NewComplaint', { followUpOf: 'complaint-1' });
    expect(description()).toHaveDisplayValue('');
  });

  test('on a leak that has left the account stays readable, with the reason and the helpline', async () => {
    await open(aComplaint(1, { category: 'Leak' }));
    await writeComment('The smell is stronger.');
    complaints.list = [];
    await tap('Send comment');
    await relaunchApp();
    await goTo('Complaints');
    await tap(/^Leak\..*Not accepted/);
    expect(
      screen.getByText(/no longer on your account.*The smell is stronger/),
    ).toBeVisible();
    expect(button(/^Call the helpline/)).toBeVisible();
  });

  test('overtaken by Resolved becomes the note for reopening', async () => {
    await open(aComplaint());
    await writeComment('It is still off.');
    moveTo(complaints.list[0], 'Resolved');
    standIn.fail(COMMENT, refusal(409, 'ComplaintNotOpen'));
    await tap('Send comment');
    await sheetsSettle();
    expect(
      screen.getByText(/was resolved before this reached it/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'It is still off.',
    );
  });
});
