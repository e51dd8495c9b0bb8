import { MOST_PHOTO_BYTES } from '@smart-gas-meter/domain/complaintInput';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { signOut } from '../src/account/signInAndOut';
import { http } from '../src/networking/client';
import {
  goTo,
  relaunchApp,
  setAppState,
  setOnline,
  storedOnDevice,
  tap,
  typeInto,
} from './fixtures/app';
import {
  description,
  fillForm,
  openSource,
  pickPhotos,
  WORDS,
} from './fixtures/complaintForm';
import {
  camera,
  capturePhotoToFile,
  resetCamera,
  VisionCamera,
} from './fixtures/libraries/camera';
import { filesOnPhone } from './fixtures/libraries/fileSystem';
import { complaints, refusal, standIn } from './fixtures/standIn';

const UPLOAD = 'POST /complaint-photos';
let contents;
const kept = () =>
  [...filesOnPhone.keys()].filter(path => path.endsWith('.jpg'));
const uploaded = () => contents;
const send = () => tap('Send complaint');

beforeEach(async () => {
  resetCamera();
  filesOnPhone.clear();
  // The file is read as it leaves, since it is erased once it has arrived.
  contents = [];
  const { adapter } = http.defaults;
  http.defaults.adapter = request => {
    if (request.data?.uri)
      contents.push(filesOnPhone.get(request.data.uri.replace('file://', '')));
    return adapter(request);
  };
  await fillForm();
});

describe('the camera', () => {
  test('asks once, takes a photo and uploads that file', async () => {
    await openSource('Take a photo');
    await tap('Capture');
    await screen.findByRole('button', { name: 'View photo 1' });
    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'auto' }, {});
    expect(kept()).toEqual([expect.stringMatching(/^\/documents\//)]);
    await send();
    expect(uploaded()).toEqual(['captured']);
    expect(complaints.list[0].photoUrls).toEqual(['/complaint-photos/photo-1']);
    expect(kept()).toEqual([]);
  });

  test.each(['there is none', 'gas is leaking'])(
    'keeps the flash off when %s',
    async why => {
      if (why === 'there is none') camera.device.hasFlash = false;
      else {
        await tap('Leak', 'radio');
        await tap('Continue with the complaint');
      }
      await openSource('Take a photo');
      await tap('Capture');
      expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'off' }, {});
    },
  );

  test('stops in the background, and on a fault points to the gallery', async () => {
    await openSource('Take a photo');
    await setAppState('background');
    expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
    await setAppState('active');
    await act(async () =>
      fireEvent(screen.getByTestId('camera'), 'error', new Error('In use')),
    );
    expect(await screen.findByText(/^The camera did not work/)).toBeVisible();
  });

  test('cannot capture on a phone that has none', async () => {
    camera.device = undefined;
    await openSource('Take a photo');
    expect(screen.getByText(/choose from the gallery/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
  });
});

test.each(['Take a photo', 'Choose from gallery'])(
  'denied "%s" explains, links to settings and never blocks sending',
  async source => {
    camera.answer = 'denied';
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
    Linking.openSettings.mockResolvedValue();
    await openSource(source);
    expect(
      screen.getByText(/can still send the complaint without photos/),
    ).toBeVisible();
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await send();
    expect(complaints.list).toHaveLength(1);
  },
);

describe('the gallery', () => {
  test('is asked to shrink photos, and gives no more than there is room for', async () => {
    await pickPhotos(['first']);
    await pickPhotos(['second', 'third', 'fourth']);
    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({
        selectionLimit: 2,
        maxWidth: 1600,
        maxHeight: 1600,
      }),
    );
    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
    await tap('Remove photo 2');
    await send();
    expect(uploaded()).toEqual(['first', 'third']);
    expect(complaints.list[0].photoUrls).toHaveLength(2);
  });

  test("never removes the customer's original, and signing out leaves nothing else", async () => {
    await pickPhotos(['original'], '/storage/DCIM');
    await act(signOut);
    expect(kept()).toEqual(['/storage/DCIM/picked-0.jpg']);
    expect(storedOnDevice()).toEqual([]);
  });

  describe('still fetching a photo after it has closed', () => {
    let deliver;
    beforeEach(async () => {
      filesOnPhone.set('/cache/slow.jpg', 'slow');
      const assets = [{ uri: 'file:///cache/slow.jpg' }];
      launchImageLibrary.mockReturnValueOnce(
        new Promise(resolve => {
          deliver = () => act(async () => resolve({ assets }));
        }),
      );
      await openSource('Choose from gallery');
    });

    test('holds Send until the photo is there', async () => {
      expect(
        screen.getByRole('button', { name: 'Send complaint' }),
      ).toBeDisabled();
      await deliver();
      await send();
      expect(uploaded()).toEqual(['slow']);
    });

    test('does not bring back a draft that was sent without it', async () => {
      await tap('Back');
      await goTo('Complaints');
      await tap(/Not sent yet/);
      await send();
      await deliver();
      await goTo('Complaints');
      expect(screen.getByText('C-100001')).toBeVisible();
      expect(screen.queryByText('Not sent yet')).toBeNull();
    });
  });

  test('says nothing when cancelled, and says so when it fails', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
    await openSource('Choose from gallery');
    expect(screen.queryByText(/could not be added/)).toBeNull();
    launchImageLibrary.mockResolvedValueOnce({ errorCode: 'others' });
    await openSource('Choose from gallery');
    expect(screen.getByText(/could not be added/)).toBeVisible();
  });
});

describe('a photo', () => {
  test('never holds up its complaint, nor a comment', async () => {
    const release = standIn.hold(UPLOAD);
    await pickPhotos(['slow']);
    await send();
    expect(
      screen.getByRole('button', { name: 'Sending photo 1' }),
    ).toBeVisible();
    await tap('Add a comment');
    await typeInto('Your comment', 'I am at home.');
    await tap('Send comment');
    expect(complaints.list).toMatchObject([
      { photoUrls: [], history: [{}, { kind: 'Comment' }] },
    ]);
    await act(async () => release());
    await screen.findByRole('button', { name: 'View photo 1' });
  });

  test('that fails is tried again with a tap', async () => {
    standIn.fail(UPLOAD, 'timeout');
    await pickPhotos(['photo']);
    await send();
    expect(screen.getByText(/^We have your complaint/)).toBeVisible();
    await tap('Upload photo 1 again');
    expect(complaints.list[0].photoUrls).toHaveLength(1);
  });

  test('C1: that cannot be read costs no text and no other photo, and another can take its place', async () => {
    standIn.fail(UPLOAD, refusal(422, 'PhotoUnreadable'));
    await pickPhotos(['damaged', 'whole']);
    await send();
    expect(screen.getByText(/^It is damaged/)).toBeVisible();
    expect(complaints.list).toMatchObject([
      { description: WORDS, photoUrls: [expect.any(String)] },
    ]);
    await tap('Remove photo 2');
    await tap('Correct or add details');
    expect(description()).toHaveDisplayValue(WORDS);
    await pickPhotos(['second', 'third', 'fourth']);
    await tap('Send correction');
    expect(uploaded()).toEqual(['damaged', 'whole', 'second', 'third']);
    expect(complaints.list[0].photoUrls).toHaveLength(3);
    expect(screen.queryByText(/^It is damaged/)).toBeNull();
  });

  test('over the limit is not uploaded', async () => {
    await pickPhotos([{ length: MOST_PHOTO_BYTES + 1 }]);
    await send();
    expect(screen.getByText('It is over 15 MB.')).toBeVisible();
    expect(uploaded()).toEqual([]);
  });

  test('C5: outlives a kill and the system clearing its cache', async () => {
    await setOnline(false);
    await pickPhotos(['chosen']);
    await openSource('Take a photo');
    await tap('Capture');
    for (const path of filesOnPhone.keys())
      if (/^\/(cache|tmp)/.test(path)) filesOnPhone.delete(path);
    await relaunchApp();
    await goTo('Complaints');
    await tap(/Not sent yet/);
    await setOnline(true);
    await send();
    expect(uploaded()).toEqual(['chosen', 'captured']);
    expect(complaints.list[0].photoUrls).toHaveLength(2);
  });

  test('is uploaded again if the server has dropped it unused', async () => {
    standIn.fail('POST /complaints/:id/photos', 'timeout');
    await pickPhotos(['photo']);
    await send();
    standIn.moveClock(2 * DAY_MS);
    await relaunchApp();
    expect(complaints.list).toMatchObject([
      { photoUrls: ['/complaint-photos/photo-2'] },
    ]);
  });
});
