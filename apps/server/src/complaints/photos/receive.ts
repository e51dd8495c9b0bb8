import { open } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { MOST_PHOTO_BYTES } from '@smart-gas-meter/domain/complaintInput';
import { refuse } from '../refusals';

/** How each kind of file begins, in hex. A file's name and declared type count for nothing. */
const SIGNATURES = [
  ['jpeg', /^ffd8ff/],
  ['png', /^89504e470d0a1a0a/],
  // "RIFF", a size, "WEBP"
  ['webp', /^52494646.{8}57454250/],
  // A size, "ftyp", then the brand: heic, heix, hevc, hevx, mif1 or msf1
  ['heic', /^.{8}66747970(6865(69|76)(63|78)|6d(69|73)6631)/],
] as const;
const SIGNATURE_BYTES = 12;

export type PhotoFormat = (typeof SIGNATURES)[number][0];

function formatOf(head: Buffer): PhotoFormat {
  const match = SIGNATURES.find(([, start]) =>
    start.test(head.toString('hex')),
  );
  if (!match) throw refuse('NotAPhoto');
  return match[0];
}

/**
 * Writes an upload to a file as it comes, so that memory does not grow with
 * the size or number of uploads, and refuses at the first byte that shows cause.
 */
export async function receivePhoto(
  upload: IncomingMessage,
  path: string,
): Promise<PhotoFormat> {
  if (Number(upload.headers['content-length']) > MOST_PHOTO_BYTES)
    throw refuse('PhotoTooLarge');
  const file = await open(path, 'wx');
  let head = Buffer.alloc(0);
  let size = 0;
  try {
    // The connection is kept, so that a sender who is refused midway hears why.
    const chunks: AsyncIterable<Buffer> = upload.iterator({
      destroyOnReturn: false,
    });
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > MOST_PHOTO_BYTES) throw refuse('PhotoTooLarge');
      if (head.length < SIGNATURE_BYTES) {
        head = Buffer.concat([head, chunk], Math.min(size, SIGNATURE_BYTES));
        if (head.length === SIGNATURE_BYTES) formatOf(head);
      }
      await file.appendFile(chunk);
    }
  } catch (error) {
    throw upload.errored ? refuse('PhotoUnreadable') : error;
  } finally {
    upload.resume();
    await file.close();
  }
  return formatOf(head);
}
