import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { tooManyTries } from '../../http/refusal';
import { refuse } from '../refusals';
import type { PhotoFormat } from './receive';
import { CONVERTER_EXIT } from './verdicts';

const MOST_AT_ONCE = 2;
const MOST_WAITING = 32;
const BUSY_WAIT_MS = 10 * SECOND_MS;
const TIME_LIMIT_MS = 60 * SECOND_MS;

/** The worker stands beside this file in the source, and beside the bundle once built. */
function workerArguments(): string[] {
  const ending = extname(import.meta.url);
  const worker = fileURLToPath(
    new URL(`convert.worker${ending}`, import.meta.url),
  );
  if (ending !== '.ts') return [worker];
  const loader = createRequire(import.meta.url).resolve('tsx');
  return ['--import', pathToFileURL(loader).href, worker];
}

/**
 * Each photo is decoded in a process of its own, which has none of the
 * server's secrets, can crash alone and gives all its memory back.
 */
const runWorker = (format: PhotoFormat, from: string, to: string) =>
  new Promise<void>((resolve, reject) => {
    execFile(
      process.execPath,
      [...workerArguments(), format, from, to],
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

/** Gives a function that writes a photo as an upright, resized JPEG, a few at a time. */
export function createConverter(): typeof runWorker {
  let running = 0;
  const waiting: (() => void)[] = [];
  return async (format, from, to) => {
    if (waiting.length >= MOST_WAITING) throw tooManyTries(BUSY_WAIT_MS);
    if (running < MOST_AT_ONCE) running += 1;
    else await new Promise<void>(start => waiting.push(start));
    try {
      await runWorker(format, from, to);
    } finally {
      const next = waiting.shift();
      if (next) next();
      else running -= 1;
    }
  };
}
