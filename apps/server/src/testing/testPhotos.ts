import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

/** Red on the left and blue on the right, so that a turn can be seen. */
export async function twoColours(width = 160, height = 80) {
  const left = await plain(width / 2, height, 'red')
    .png()
    .toBuffer();
  const whole = plain(width, height, 'blue').composite([
    { input: left, gravity: 'west' },
  ]);
  return sharp(await whole.png().toBuffer());
}

export const jpegPhoto = async () => (await twoColours()).jpeg().toBuffer();

/** As a phone held upright saves it: on its side, with a tag that says so, and where it was taken. */
export const portraitWithLocation = async () =>
  (await twoColours())
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '28/1 36/1 50/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '77/1 12/1 32/1',
      },
    })
    .jpeg()
    .toBuffer();

/** `portraitWithLocation`, converted by libheif's `heif-enc` and given the turn (`irot`) that an iPhone writes. */
export const heicPortrait = () =>
  readFileSync(new URL('photos/portrait.heic', import.meta.url));

/** A small JPEG whose header claims this size. */
export async function jpegClaiming(width, height) {
  const jpeg = await jpegPhoto();
  const frameHeader = jpeg.indexOf(Buffer.from('ffc00011', 'hex'));
  jpeg.writeUInt16BE(height, frameHeader + 5);
  jpeg.writeUInt16BE(width, frameHeader + 7);
  return jpeg;
}

export function heicClaiming(width, height) {
  const heic = heicPortrait();
  const sizeBox = heic.indexOf('ispe');
  heic.writeUInt32BE(width, sizeBox + 8);
  heic.writeUInt32BE(height, sizeBox + 12);
  return heic;
}
