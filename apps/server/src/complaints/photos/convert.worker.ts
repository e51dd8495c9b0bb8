import { readFile } from 'node:fs/promises';
import { PHOTO_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import sharp, { type Sharp } from 'sharp';
import { CONVERTER_EXIT } from './verdicts';

const JPEG_QUALITY = 80;

/** Rounded as camera makers do: a "64 megapixel" sensor gives 64.2 million. */
function checkSize({ width, height }: { width: number; height: number }) {
  if (Math.round((width * height) / 1e6) > PHOTO_LIMITS.megapixels)
    process.exit(CONVERTER_EXIT.tooManyPixels);
}

/** sharp's own build cannot decode HEIC. This decoder also turns the picture upright. */
async function openHeic(path: string): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const [picture] = await decode.all({ buffer: await readFile(path) });
  if (!picture || !('width' in picture && 'height' in picture))
    process.exit(CONVERTER_EXIT.unreadable);
  checkSize({ width: Number(picture.width), height: Number(picture.height) });
  const { data, width, height } = await picture.decode();
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function openOther(path: string): Promise<Sharp> {
  // Many phones' JPEGs raise harmless warnings, so only errors count.
  const photo = sharp(path, { failOn: 'error', limitInputPixels: false });
  checkSize(await photo.metadata());
  return photo.autoOrient();
}

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
  ],
});
sharp.concurrency(1);

const [format, from = '', to = ''] = process.argv.slice(2);
try {
  const photo = await (format === 'heic' ? openHeic(from) : openOther(from));
  // sharp writes no metadata unless it is asked to, so the location goes here.
  await photo
    .resize(PHOTO_LIMITS.keptSide, PHOTO_LIMITS.keptSide, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toFile(to);
} catch {
  process.exit(CONVERTER_EXIT.unreadable);
}
