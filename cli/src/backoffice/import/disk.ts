import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, stat, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ReadableStream } from 'node:stream/web';
import type { SheetSource } from '@smart-gas-meter/sheets/lines';
import type { Shelve } from '@smart-gas-meter/sheets/ordering';
import { CommandError } from '../../commandError';

const CAUSES: Partial<Record<string, string>> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
  ENOSPC: 'the disk is full',
};

function causeOf(error: unknown) {
  const { code = '', message } = error as NodeJS.ErrnoException;
  return CAUSES[code] ?? message;
}

async function* chunksOf(file: string): AsyncGenerator<Uint8Array> {
  try {
    const found = await stat(file);
    if (!found.isFile() && !found.isDirectory())
      throw new Error('it can be read only once; save it as a file first');
    yield* createReadStream(file);
  } catch (error) {
    throw new CommandError(`Cannot read ${file}: ${causeOf(error)}.`);
  }
}

export const sourceAt = (file: string) =>
  (() => ReadableStream.from(chunksOf(file))) as SheetSource;

/** Unlinked at once, so that not even a killed command leaves it behind. */
async function openNamelessFile() {
  const path = join(tmpdir(), `smart-gas-meter-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  return file;
}

/** Where the rows of a long file wait while it is sorted. */
export function shelfOnDisk(): { shelve: Shelve; close(): Promise<void> } {
  let file: FileHandle | undefined;
  let size = 0;

  const pageAt = (position: number, length: number) => ({
    async text() {
      const bytes = Buffer.alloc(length);
      await file?.read(bytes, 0, length, position);
      return bytes.toString();
    },
  });

  return {
    async shelve(text) {
      try {
        file ??= await openNamelessFile();
        await file.appendFile(text);
      } catch (error) {
        throw new CommandError(
          `Cannot sort the rows in ${tmpdir()}: ${causeOf(error)}. Set TMPDIR to a folder with room.`,
        );
      }
      const length = Buffer.byteLength(text);
      size += length;
      return pageAt(size - length, length);
    },
    close: async () => file?.close(),
  };
}
