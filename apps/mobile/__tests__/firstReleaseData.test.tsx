// firstReleasePhone.json is all that the first release (5d4e16b) left on a phone
// after a run through its screens, with the stand-in server's rows at that
// moment. Never regenerate or edit it: every later release must open it.
import { screen } from '@testing-library/react-native';
import { goTo, launchApp, relaunchApp, setOnline, tap } from './fixtures/app';
import { digitsOf, SYNC, tokensWait } from './fixtures/bluetooth';
import { fakeMeter } from './fixtures/fakeMeterLink';
import released from './fixtures/firstReleasePhone.json';
import { filesOnPhone } from './fixtures/libraries/fileSystem';
import { keychainEntries } from './fixtures/libraries/keychain';
import { mmkvEntries } from './fixtures/libraries/mmkv';
import { forgetMemory } from './fixtures/libraries/zustand';
import {
  aComplaint,
  aToken,
  complaints,
  quickPay,
  settlePayment,
  standIn,
} from './fixtures/standIn';
import { hides, passTime, serverSettles, shows } from './fixtures/topUp';

jest.mock('../src/sync/phoneLink', () => require('./fixtures/fakeMeterLink'));

const UNSENT_WORDS = 'The fixed charge was taken twice in December.';
const UNHEARD_WORDS = 'No gas at the hob since this morning.';
const [unsentReport] = JSON.parse(
  released.keychain['smart-gas-meter.carried'].password,
).value.reports;

function fill(map, entries) {
  map.clear();
  for (const [key, value] of Object.entries(entries)) map.set(key, value);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(released.writtenAt) });
  const { keychain, mmkv, files, server } = JSON.parse(
    JSON.stringify(released),
  );
  fill(keychainEntries, keychain);
  fill(mmkvEntries, mmkv);
  fill(filesOnPhone, files);
  forgetMemory();
  fill(quickPay.payments, server.payments);
  complaints.list = server.complaints.map(fields => aComplaint(1, fields));
  tokensWait(2);
  const { counter, balance } = unsentReport.report;
  Object.assign(fakeMeter.register, { counter, balance });
});

async function launchOffline() {
  await setOnline(false);
  await launchApp();
}

async function restartAndWait() {
  await relaunchApp();
  await passTime(16_000);
}

test("every one of the account's figures reads the same with no connection", async () => {
  await launchOffline();
  ['Pending', 'REF-2', '₹500.00', '6 Jan 2027, 12:00 pm'].forEach(shows);
  await goTo('Meters');
  [
    'Example Gas',
    '₹1,140.53',
    '₹500.02 paid, not yet on your meter',
    '0.42 SCM',
  ].forEach(shows);
  await goTo('Usage', SYNC);
  ['0.60 SCM', '₹29.70', '0.10 SCM · ₹4.95'].forEach(shows);
  await goTo('MeterTokens', SYNC);
  shows(digitsOf(2));
  shows(/^The meter confirmed ₹500.03 by Bluetooth/);
  await goTo('Complaints');
  [UNSENT_WORDS, UNHEARD_WORDS].forEach(shows);
  hides('Not sent yet');
});

test("the guest's kept receipt has its digits, and follows its credit to the meter", async () => {
  await launchOffline();
  await goTo('Settings');
  await tap('Sign out');
  await tap('Sign out');
  await screen.findByRole('button', { name: 'Switch to dark theme' });
  await tap(/₹500 for M/);
  shows('0123 4567 8901 2345 6789');
  const [guestPayment] = quickPay.payments.values();
  settlePayment('Success', 'DeliveredRemote', guestPayment);
  await setOnline(true);
  shows('Credit is on your meter');
});

test('the Pending payment settles without being made again', async () => {
  await launchApp();
  await serverSettles('Success');
  ['Credit is on your meter', 'REF-2'].forEach(shows);
  await tap('Done');
  await restartAndWait();
  hides('REF-2');
  expect(standIn.calls('POST /payments')).toEqual([]);
});

test('the unsent report goes up once, byte for byte', async () => {
  await launchApp();
  await restartAndWait();
  expect(standIn.calls('POST /quickpay/sync')).toMatchObject([
    {
      body: { meterId: 'meter-1', exchanges: [unsentReport.exchange] },
    },
  ]);
});

test('the waiting tokens reach the meter with no connection, and only the new one adds credit', async () => {
  fakeMeter.outcomes = { 1: 'Used' };
  await launchOffline();
  await goTo('BluetoothSync', SYNC);
  await tap('Start sync');
  expect(fakeMeter.sent).toEqual([aToken(1).token, aToken(2).token]);
  shows('₹500.02 was added.');
  await relaunchApp();
  await goTo('Meters');
  shows('₹1,640.55');
  hides(/ paid, not yet on your meter/);
});

test('the draft is sent with its photo, and the one that had arrived is not sent again', async () => {
  await launchApp({ route: 'Complaints' });
  await screen.findByText('C-100001');
  await tap(/^Billing\. Not sent yet/);
  await screen.findByRole('button', { name: 'View photo 1' });
  const release = standIn.hold('POST /complaint-photos');
  await tap('Send complaint');
  expect(
    standIn
      .calls('POST /complaint-photos')
      .map(({ body }) => filesOnPhone.get(body.uri.replace('file://', ''))),
  ).toEqual(['the bill']);
  release();
  await restartAndWait();
  await goTo('Complaints');
  hides('Draft');
  expect(standIn.calls('POST /complaints')).toHaveLength(1);
  expect(complaints.list).toMatchObject([
    { description: UNSENT_WORDS, photoUrls: ['/complaint-photos/photo-1'] },
    { description: UNHEARD_WORDS },
  ]);
});

test.each([
  ['Open', 'Correction not sent yet', 'Send correction', [UNHEARD_WORDS]],
  [
    'Resolved',
    'Not sent yet',
    'Send complaint',
    [UNHEARD_WORDS, 'Earlier words.'],
  ],
])(
  'a draft that was changed after it arrived, as a complaint now %s, reads "%s"',
  async (status, line, action, descriptions) => {
    Object.assign(complaints.list[0], {
      status,
      description: 'Earlier words.',
    });
    await launchApp({ route: 'Complaints' });
    await tap(new RegExp(`^No gas\\. ${line}`));
    await tap(action);
    expect(complaints.list.map(({ description }) => description)).toEqual(
      descriptions,
    );
  },
);

test('of a draft and a comment that had arrived, only the missing photo is sent, and an unsent comment is kept', async () => {
  const key = 'account/user-1/unsentComplaints';
  const record = JSON.parse(mmkvEntries.get(key));
  const { openedWith, photos, ...arrived } = record.value.drafts[0];
  complaints.list.push(aComplaint(2, arrived));
  complaints.list[1].history.push({
    ...aComplaint().history[0],
    kind: 'Comment',
    note: 'Any news?',
  });
  const note = { text: 'Any news? ', requestId: 'note', entries: 1 };
  record.value.notes = { 'complaint-1': note, 'complaint-2': note };
  mmkvEntries.set(key, JSON.stringify(record));

  await launchApp({
    route: 'ComplaintDetail',
    params: { complaintId: 'complaint-2' },
  });
  shows('Add a comment');
  await goTo('ComplaintDetail', { complaintId: 'complaint-1' });
  shows('Finish your comment');
  expect(complaints.list).toMatchObject([
    { photoUrls: [] },
    { photoUrls: ['/complaint-photos/photo-1'] },
  ]);
});
