import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { SheetError } from './problems';

/** A file is read more than once, so a stream comes as a way to open it. */
export type SheetSource = Blob | (() => ReadableStream<Uint8Array>);

const LONGEST_LINE = 100_000;
const LINE_END = /\r\n|\n|\r(?!$)/;

async function* textOf(source: SheetSource): AsyncGenerator<string> {
  const stream = typeof source === 'function' ? source() : source.stream();
  // Safari cannot iterate over a stream.
  const reader = stream.getReader();
  let chunk = await reader.read();
  if (chunk.done) return;
  const decoder = new TextDecoder(getBOMEncoding(chunk.value) ?? undefined);
  try {
    for (; !chunk.done; chunk = await reader.read())
      yield decoder.decode(chunk.value, { stream: true });
    yield decoder.decode();
  } finally {
    await reader.cancel();
  }
}

/** A file's lines, some hundreds at a time, read only as fast as they are taken. */
export async function* linesOf(source: SheetSource): AsyncGenerator<string[]> {
  let unfinished = '';
  let linesRead = 0;
  for await (const text of textOf(source)) {
    const lines = (unfinished + text).split(LINE_END);
    const tooLong = lines.findIndex(line => line.length > LONGEST_LINE);
    if (tooLong >= 0) {
      throw new SheetError(
        `line ${linesRead + tooLong + 1}: it is over ${LONGEST_LINE} characters long, so this is not a table.`,
      );
    }
    unfinished = lines.pop() ?? '';
    linesRead += lines.length;
    yield lines;
  }
  if (unfinished) yield [unfinished.replace(/\r$/, '')];
}
