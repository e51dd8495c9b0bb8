import { PHOTO_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import { launchImageLibrary } from 'react-native-image-picker';
import type { GalleryChoice } from 'src/types/complaints';

/** The picker shrinks each photo, so little has to cross a weak signal. */
export async function chooseFromGallery(most: number): Promise<GalleryChoice> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
    maxWidth: PHOTO_LIMITS.keptSide,
    maxHeight: PHOTO_LIMITS.keptSide,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode === 'permission') return 'denied';
  if (errorCode) throw new Error(`The gallery failed: ${errorCode}`);
  return { uris: assets.flatMap(({ uri }) => uri ?? []) };
}
