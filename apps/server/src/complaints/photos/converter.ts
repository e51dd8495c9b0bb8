import { execFile } from 'node:child_process';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { workerArguments } from '../../adapters/workers';
import { waitingLine } from '../../http/waitingLine';
import { refuse } from '../refusals';
import type { PhotoFormat } from './receive';
import { CONVERTER_EXIT } from './verdicts';

const MOST_IN_LINE = 32;
const TIME_LIMIT_MS = 30 * SECOND_MS;

/**
 * Each photo is decoded in a process of its own, which has none of the
 * server's secrets, can crash alone and gives all its memory back.
 */
const runWorker = (format: PhotoFormat, from: string, to: string) =>
  new Promise<void>((resolve, reject) => {
    execFile(
      process.execPath,
      [...workerArguments('convert', import.meta.url), format, from, to],
      { env: {}, timeout: TIME_LIMIT_MS, killSignal: 'SIGKILL' },
      error => {
        if (!error) resolve();
        else if (error.code === CONVERTER_EXIT.tooManyPixels)
          reject(refuse('PhotoTooManyPixels'));
        else if (error.code === CONVERTER_EXIT.unreadable)
          reject(refuse('PhotoUnreadable'));
        else reject(new Error('The photo converter stopped', { cause: error }));
      },
    );
  });

/**
 * Gives a function that writes a photo as an upright, resized JPEG. Photos take
 * turns, since one 64-megapixel HEIC needs about 800 MB while it is decoded.
 */
export function createConverter(): typeof runWorker {
  const inTurn = waitingLine(MOST_IN_LINE);
  return (format, from, to) => inTurn(() => runWorker(format, from, to));
}
