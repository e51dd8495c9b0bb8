// The package's index would bring in Node's file system.
import { chunkBySize, compareOn, merge } from 'external-merge-sort/sorting.js';
import type { ReadRow } from './rows';

type Page = Pick<Blob, 'text'>;

/** Keeps text out of memory until it is asked for. */
export type Shelve = (text: string) => Page | Promise<Page>;

/** Memory holds one run while it is sorted, then a page of each while they are merged. */
const ROWS_IN_RUN = 25_000;
const ROWS_IN_PAGE = 200;

/** A browser moves Blobs to disk when they grow many. */
const inBlob: Shelve = text => new Blob([text]);

/** Text that sorts as its row should. Refused rows come first, to be seen early. */
function sortable<Row>(read: ReadRow<Row>, orderBy: string[]) {
  const key =
    'row' in read ? orderBy.map(name => read.row[name as keyof Row]) : [''];
  const line = String(read.line).padStart(10);
  return [JSON.stringify(key), line, JSON.stringify(read)].join('\t');
}

async function* linesOn(pages: Page[]) {
  for (const page of pages) yield* (await page.text()).split('\n');
}

/** Sorts any number of rows by the text of some columns, and then by line. */
export async function* inOrder<Row>(
  rows: AsyncIterable<ReadRow<Row>>,
  orderBy: string[],
  onSorted: (rows: number) => void,
  shelve = inBlob,
): AsyncGenerator<ReadRow<Row>> {
  const runs: AsyncIterable<string>[] = [];
  let run: string[] = [];
  for await (const read of rows) {
    if (run.push(sortable(read, orderBy)) < ROWS_IN_RUN) continue;
    const pages = [];
    for await (const page of chunkBySize(ROWS_IN_PAGE, run.sort()))
      pages.push(await shelve(page.join('\n')));
    run = [];
    runs.push(linesOn(pages));
    onSorted(runs.length * ROWS_IN_RUN);
  }
  for await (const text of merge([...runs, run.sort()], compareOn(String)))
    yield JSON.parse(text.slice(text.lastIndexOf('\t')));
}
