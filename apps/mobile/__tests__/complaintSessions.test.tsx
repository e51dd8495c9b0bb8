import { act, screen } from '@testing-library/react-native';
import { signOut, startSession } from '../src/account/signInAndOut';
import {
  currentRoute,
  goTo,
  relaunchApp,
  signIn,
  storedOnDevice,
  tap,
  typeInto,
  USER,
} from './fixtures/app';
import { openForm, pickPhotos } from './fixtures/complaintForm';
import { filesOnPhone } from './fixtures/libraries/fileSystem';
import {
  complaints,
  refusal,
  SESSION_TOKEN,
  standIn,
} from './fixtures/standIn';
import { hides, shows } from './fixtures/topUp';

const LEAK_WORDS = 'A strong smell under the stairs.';
const REMINDER = 'Sign in again to send your complaint';
const SENT_WHOLE = [
  { description: LEAK_WORDS, photoUrls: ['/complaint-photos/photo-1'] },
];

const signInAsAnother = () =>
  act(() =>
    startSession({ token: SESSION_TOKEN, user: { ...USER, id: 'user-2' } }),
  );
const photosOnPhone = () => [...filesOnPhone.values()].filter(Boolean);

describe('a leak report that finds its session ended', () => {
  beforeEach(async () => {
    filesOnPhone.clear();
    await openForm({ category: 'Leak', leakAdviceSeen: true });
    await typeInto('Description', LEAK_WORDS);
    await pickPhotos(['the pipe']);
    standIn.fail('POST /complaints', refusal(401, 'NotSignedIn'));
    await tap('Send complaint');
  });

  test('is sent, with its photo, when the account signs in again', async () => {
    expect(currentRoute().name).toBe('Welcome');
    await act(signIn);
    expect(complaints.list).toMatchObject(SENT_WHOLE);
    await act(signOut);
    hides(REMINDER);
    expect(storedOnDevice()).toEqual([]);
  });

  test('is pointed out on Welcome through a kill, with the helpline and without its words', async () => {
    await relaunchApp();
    shows(REMINDER);
    [LEAK_WORDS, 'Keep the flame on'].forEach(hides);
    expect(
      screen.getByRole('button', { name: /^Call the helpline/ }),
    ).toBeVisible();
  });

  test('is neither shown to another account, nor sent or erased by it', async () => {
    await signInAsAnother();
    await goTo('Complaints');
    shows('No complaints');
    await tap('New complaint');
    await pickPhotos(["the other's bill"]);
    await act(signOut);
    hides(REMINDER);
    expect(complaints.list).toEqual([]);
    expect(photosOnPhone()).toEqual(['the pipe']);
    expect(storedOnDevice()).toEqual(['account/user-1/unsentComplaints']);

    await relaunchApp();
    await act(signIn);
    expect(complaints.list).toMatchObject(SENT_WHOLE);
  });
});

test('a session that ends with all its complaints sent leaves nothing on the phone', async () => {
  await openForm({ category: 'Leak', leakAdviceSeen: true });
  await tap('Send complaint');
  standIn.fail('GET /complaints', refusal(401, 'NotSignedIn'));
  await goTo('Complaints');
  expect(currentRoute().name).toBe('Welcome');
  expect(storedOnDevice()).toEqual([]);
});
