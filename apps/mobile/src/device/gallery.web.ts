import type { GalleryChoice } from 'src/types/complaints';
import { phoneSwitches } from '../../web/phoneSwitches';

/** The browser's file chooser stands in for the gallery. */
export async function chooseFromGallery(most: number): Promise<GalleryChoice> {
  if (phoneSwitches().cameraPermission === 'denied') return 'denied';
  const chooser = document.createElement('input');
  chooser.type = 'file';
  chooser.accept = 'image/*,.heic';
  chooser.multiple = most > 1;
  await new Promise(answered => {
    chooser.onchange = answered;
    chooser.oncancel = answered;
    chooser.click();
  });
  return {
    uris: Array.from(chooser.files ?? [], file => URL.createObjectURL(file)),
  };
}
