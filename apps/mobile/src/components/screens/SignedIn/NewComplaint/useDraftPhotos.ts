import { PHOTO_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import { useEffect, useState } from 'react';
import { askForCamera } from 'src/device/camera';
import { reportCrash } from 'src/device/crashReports';
import { chooseFromGallery } from 'src/device/gallery';
import { keepPhotoFile } from 'src/device/photoFiles';
import { useOnline } from 'src/hooks';
import { draftAbout } from 'src/stores/complaintDrafts';
import { newRequestId } from 'src/utils/requestId';
import { removePhoto, startUpload, uploadMissing } from './photoUploads';
import type { ComplaintForm } from './useComplaintForm';

type Trouble = 'cameraDenied' | 'galleryDenied' | 'cameraFailed' | 'notAdded';

/** Adding and removing a draft's photos. Nothing that goes wrong here stops the complaint. */
export function useDraftPhotos({ subject, edit, sending }: ComplaintForm) {
  const online = useOnline();
  const [sheet, setSheet] = useState<'source' | 'camera' | null>(null);
  const [trouble, setTrouble] = useState<Trouble | null>(null);

  useEffect(() => {
    if (online) void uploadMissing(subject);
  }, [online, subject]);

  const held = () => draftAbout(subject)?.photos ?? [];
  const room = () => PHOTO_LIMITS.count - held().length;

  function giveUp(reason: Trouble) {
    setSheet(null);
    setTrouble(reason);
  }

  async function add(uris: string[]) {
    setSheet(null);
    // Older Android galleries ignore the limit on how many may be chosen.
    for (const uri of uris.slice(0, room())) {
      const name = newRequestId();
      await keepPhotoFile(name, uri);
      edit({ photos: [...held(), { name, id: null }] });
      if (online) void startUpload(subject, name);
    }
  }

  const orElse = (reason: Trouble, work: () => Promise<void>) =>
    work().catch(error => {
      reportCrash(error);
      giveUp(reason);
    });

  return {
    sheet,
    trouble,
    closeSheet: () => setSheet(null),
    cameraFailed: () => giveUp('cameraFailed'),
    askForSource() {
      setTrouble(null);
      setSheet('source');
    },
    openCamera: () =>
      orElse('cameraFailed', async () =>
        (await askForCamera()) ? setSheet('camera') : giveUp('cameraDenied'),
      ),
    capture: (take: () => Promise<string>) =>
      orElse('cameraFailed', async () => add([await take()])),
    openGallery: () =>
      orElse('notAdded', async () => {
        setSheet(null);
        const choice = await chooseFromGallery(room());
        return choice === 'denied' ? giveUp('galleryDenied') : add(choice.uris);
      }),
    remove(name: string) {
      sending.clearFailure();
      removePhoto(subject, name);
    },
  };
}

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;
