import { createReadStream } from 'node:fs';
import { CommandError } from '../../commandError';

const LONGEST_LINE = 100_000;
const LINE_END = /\r\n|\n|\r(?!$)/;

const WHY_UNREADABLE: Partial<Record<string, string>> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

async function* chunksOf(file: string): AsyncGenerator<string> {
  try {
    yield* createReadStream(file, 'utf8');
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new CommandError(
      `Cannot read ${file}: ${WHY_UNREADABLE[code] ?? message}.`,
    );
  }
}

/** A file's lines, read only as fast as they are taken. */
export async function* linesOf(file: string): AsyncGenerator<string> {
  let unfinished = '';
  let linesRead = 0;
  for await (const chunk of chunksOf(file)) {
    const lines = (unfinished + chunk).split(LINE_END);
    unfinished = lines.pop() ?? '';
    yield* lines;
    linesRead += lines.length;
    if (unfinished.length > LONGEST_LINE) {
      throw new CommandError(
        `line ${linesRead + 1}: it is over ${LONGEST_LINE} characters long, so this is not a table.`,
      );
    }
  }
  if (unfinished) yield unfinished.replace(/\r$/, '');
}
