import { useState } from 'react';
import { erasePhotos, heldDraft, saveDraft } from 'src/complaints/drafts';
import { roomForPhotos } from 'src/complaints/unsentItems';
import { askForCamera } from 'src/device/camera';
import { reportCrash } from 'src/device/crashReports';
import { chooseFromGallery } from 'src/device/gallery';
import { keepPhotoFile } from 'src/device/photoFiles';
import { useUnsent } from 'src/hooks';
import { newRequestId } from 'src/utils/requestId';
import type { ComplaintForm } from './useComplaintForm';

type Trouble = 'cameraDenied' | 'galleryDenied' | 'cameraFailed' | 'notAdded';

/** Adding and removing a draft's photos. Nothing that goes wrong here stops the complaint. */
export function useDraftPhotos({ draft, edit }: ComplaintForm) {
  const [sheet, setSheet] = useState<'source' | 'camera' | null>(null);
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const [adding, setAdding] = useState(false);
  const room = roomForPhotos(useUnsent(), draft);

  function giveUp(reason: Trouble) {
    setSheet(null);
    setTrouble(reason);
  }

  /** A gallery may answer long after it has closed, and by then the draft may be sent or discarded. */
  async function add(uris: string[]) {
    setSheet(null);
    // Older Android galleries ignore the limit on how many may be chosen.
    for (const uri of uris.slice(0, room)) {
      const name = newRequestId();
      await keepPhotoFile(name, uri);
      const held = heldDraft(draft.id);
      if (held) edit({ photos: [...held.photos, name] });
      else erasePhotos([name]);
    }
  }

  async function orElse(reason: Trouble, work: () => Promise<void>) {
    if (!heldDraft(draft.id)) saveDraft(draft);
    setAdding(true);
    await work().catch(error => {
      reportCrash(error);
      giveUp(reason);
    });
    setAdding(false);
  }

  return {
    adding,
    room,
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
        const choice = await chooseFromGallery(room);
        return choice === 'denied' ? giveUp('galleryDenied') : add(choice.uris);
      }),
    remove(name: string) {
      edit({ photos: draft.photos.filter(other => other !== name) });
      erasePhotos([name]);
    },
  };
}

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;
