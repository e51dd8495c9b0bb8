import { act, screen } from '@testing-library/react-native';
import { currentRoute, goTo, relaunchApp, tap, typeInto } from './fixtures/app';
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
const REVISE = 'POST /complaints/:id/revisions';
const UPLOAD = 'POST /complaint-photos';
const LATER_WORDS = 'No gas, and the meter beeps.';
const send = () => tap('Send complaint');
const photoUrl = number => `/complaint-photos/photo-${number}`;
const draftCard = () => screen.queryByRole('button', { name: /\. Draft\./ });

beforeEach(() => filesOnPhone.clear());

describe('C5: a draft whose send arrived unheard', () => {
  beforeEach(async () => {
    await fillForm();
    await pickPhotos(['first']);
    standIn.fail(RAISE, 'lostReply');
    await send();
  });
  const sendChanged = () => {
    standIn.fail(RAISE, refusal(409, 'RequestIdReused'));
    return send();
  };

  test('brings its later words and photos to the same complaint', async () => {
    await typeInto('Description', LATER_WORDS);
    await tap('Remove photo 1');
    await pickPhotos(['second']);
    await sendChanged();
    expect(complaints.list).toMatchObject([{ photoUrls: [photoUrl(2)] }]);
    expect(screen.getByText('You changed the details')).toBeVisible();
    expect(screen.getByText(LATER_WORDS)).toBeVisible();
    await goTo('Complaints');
    expect(draftCard()).toBeNull();
  });

  test('keeps a later photo through a kill, and the list says that it is unsent', async () => {
    await pickPhotos(['second']);
    await relaunchApp();
    await goTo('Complaints');
    await tap(/Changes not sent yet/);
    expect(screen.getByText(/^C-100001 has reached us/)).toBeVisible();
    await sendChanged();
    expect(complaints.list).toMatchObject([
      { photoUrls: [photoUrl(1), photoUrl(2)] },
    ]);
  });

  test('is cleared once its changes have arrived unheard too', async () => {
    await typeInto('Description', LATER_WORDS);
    standIn.fail(REVISE, 'lostReply');
    await sendChanged();
    await goTo('Complaints');
    await screen.findByText('C-100001');
    expect(draftCard()).toBeNull();
  });

  test('is cleared when a notification opens its complaint', async () => {
    await relaunchApp();
    await goTo('ComplaintDetail', { complaintId: 'complaint-1' });
    await screen.findByText('Complaint received');
    await goTo('NewComplaint');
    expect(description()).toHaveDisplayValue('');
  });

  test('is raised in its own right when turned to another matter', async () => {
    await tap('Billing', 'radio');
    await sendChanged();
    expect(complaints.list.map(({ category }) => category)).toEqual([
      'Billing',
      'NoGas',
    ]);
  });

  test('is raised in its own right when reworded after the answer', async () => {
    moveTo(complaints.list[0], 'Resolved');
    await typeInto('Description', LATER_WORDS);
    await sendChanged();
    expect(complaints.list).toMatchObject([
      { status: 'Open', description: LATER_WORDS },
      { status: 'Resolved', description: WORDS },
    ]);
  });

  test('is not called newly sent when it has been answered', async () => {
    moveTo(complaints.list[0], 'Resolved');
    await send();
    expect(screen.getByText(/had already reached us/)).toBeOnTheScreen();
    expect(complaints.list).toHaveLength(1);
  });
});

describe('a leak report', () => {
  const openLeakForm = () =>
    openForm({ category: 'Leak', leakAdviceSeen: true });

  test('needs no typing', async () => {
    await openLeakForm();
    await send();
    expect(complaints.list).toMatchObject([{ category: 'Leak' }]);
  });

  test('stays a leak when its last draft was turned to another matter', async () => {
    await openLeakForm();
    await tap('Billing', 'radio');
    await tap('Back');
    await goTo('LeakNotice');
    await tap('Also raise a complaint');
    await send();
    expect(complaints.list).toMatchObject([{ category: 'Leak' }]);
  });

  test('gives the helpline where there is no meter to complain about', async () => {
    meters.list = [];
    await openLeakForm();
    expect(
      screen.getByRole('button', { name: /^Call the helpline/ }),
    ).toBeVisible();
  });

  describe('with a photo', () => {
    beforeEach(async () => {
      await openLeakForm();
      await typeInto('Description', 'A smell of gas by the hob.');
    });

    test('does not wait for the upload, and the photo follows', async () => {
      const release = standIn.hold(UPLOAD);
      await pickPhotos(['slow']);
      void send();
      await screen.findByText('Complaint received');
      expect(complaints.list).toMatchObject([{ photoUrls: [] }]);
      await act(async () => release());
      await screen.findByRole('button', { name: 'View photo 1' });
      await goTo('Complaints');
      expect(draftCard()).toBeNull();
    });

    test('that fails to upload is sent, and the photo waits in the draft', async () => {
      standIn.fail(UPLOAD, 'timeout', 2);
      await pickPhotos(['photo']);
      await send();
      expect(currentRoute().name).toBe('ComplaintDetail');
      await tap('Finish sending');
      await screen.findByRole('button', { name: 'View photo 1' });
      standIn.fail(RAISE, refusal(409, 'RequestIdReused'));
      await send();
      expect(complaints.list).toMatchObject([{ photoUrls: [photoUrl(1)] }]);
    });

    test('that cannot be read is sent without it', async () => {
      standIn.fail(UPLOAD, refusal(422, 'PhotoUnreadable'));
      await pickPhotos(['damaged']);
      await send();
      expect(complaints.list).toMatchObject([{ photoUrls: [] }]);
      expect(screen.queryByText('Finish sending')).toBeNull();
    });
  });
});
