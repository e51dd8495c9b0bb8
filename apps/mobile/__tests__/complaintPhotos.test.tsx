import { MOST_PHOTO_BYTES } from '@smart-gas-meter/domain/complaintInput';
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
const kept = () =>
  [...filesOnPhone.keys()].filter(path => path.endsWith('.jpg'));
const uploaded = () =>
  standIn
    .calls(UPLOAD)
    .map(({ body }) => filesOnPhone.get(body.uri.replace('file://', '')));
const send = () => tap('Send complaint');

beforeEach(async () => {
  resetCamera();
  filesOnPhone.clear();
  await fillForm();
});

describe('the camera', () => {
  test('asks once, takes a photo and uploads that file', async () => {
    await openSource('Take a photo');
    await tap('Capture');
    await screen.findByRole('button', { name: 'View photo 1' });
    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'auto' }, {});
    expect(uploaded()).toEqual(['captured']);
    expect(kept()).toEqual([expect.stringMatching(/^\/documents\//)]);
    await send();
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
    expect(uploaded()).toEqual(['first', 'second', 'third']);
    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
    await tap('Remove photo 2');
    await send();
    expect(standIn.calls('POST /complaints')[0].body.photoIds).toEqual([
      'photo-1',
      'photo-3',
    ]);
  });

  test("never removes the customer's original, and signing out leaves nothing else", async () => {
    await pickPhotos(['original'], '/storage/DCIM');
    await act(signOut);
    expect(kept()).toEqual(['/storage/DCIM/picked-0.jpg']);
    expect(storedOnDevice()).toEqual([]);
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

describe('an upload', () => {
  test('shows its progress, and sending waits for it', async () => {
    const adapter = jest.fn(http.defaults.adapter);
    http.defaults.adapter = adapter;
    const release = standIn.hold(UPLOAD);
    await pickPhotos(['slow']);
    const [request] = adapter.mock.calls.find(
      ([{ url }]) => url === '/complaint-photos',
    );
    await act(async () => request.onUploadProgress({ progress: 0.4 }));
    expect(
      screen.getByRole('button', { name: 'Uploading photo 1, 40%' }),
    ).toBeVisible();
    await act(
      async () =>
        void fireEvent.press(
          screen.getByRole('button', { name: 'Send complaint' }),
        ),
    );
    expect(complaints.list).toEqual([]);
    await act(async () => release());
    expect(complaints.list).toMatchObject([
      { photoUrls: ['/complaint-photos/photo-1'] },
    ]);
  });

  test('that fails is tried again with a tap', async () => {
    standIn.fail(UPLOAD, 'timeout');
    await pickPhotos(['photo']);
    expect(screen.getByText(/^Photo 1: It did not upload/)).toBeVisible();
    await tap('Upload photo 1 again');
    expect(screen.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  });

  test('C1: of a photo that cannot be read costs no text, and the photo is dropped only on request', async () => {
    standIn.fail(UPLOAD, refusal(422, 'PhotoUnreadable'));
    await pickPhotos(['damaged', 'whole']);
    await send();
    expect(screen.getByText(/^Photo 1: It is damaged/)).toBeVisible();
    expect(description()).toHaveDisplayValue(WORDS);
    expect(complaints.list).toEqual([]);
    await tap('Send without that photo');
    expect(complaints.list).toMatchObject([
      { description: WORDS, photoUrls: [expect.any(String)] },
    ]);
  });

  test('is not begun for a file over the limit', async () => {
    await pickPhotos([{ length: MOST_PHOTO_BYTES + 1 }]);
    expect(screen.getByText(/^Photo 1: It is over 15 MB/)).toBeVisible();
    expect(uploaded()).toEqual([]);
  });

  test('C5: waits through a kill for the signal, and is made again if the server has dropped it', async () => {
    await setOnline(false);
    await pickPhotos(['photo']);
    await relaunchApp();
    await goTo('NewComplaint');
    await setOnline(true);
    expect(uploaded()).toEqual(['photo']);
    standIn.fail('POST /complaints', refusal(404, 'PhotoNotFound'));
    await send();
    expect(complaints.list).toMatchObject([
      { photoUrls: ['/complaint-photos/photo-2'] },
    ]);
  });
});
