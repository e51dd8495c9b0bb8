import type { RejectedRow } from '@smart-gas-meter/domain/wire/supplierData';
import { CommandError } from '../../commandError';
import { printable } from '../client';
import {
  CellProblem,
  noteDecimalMark,
  readDecimal,
  type Conventions,
} from './cells';
import { findHeader, type Column, type Header } from './header';
import { linesOf } from './lines';
import { recordsOf, type CsvRecord } from './records';

export type Row = Record<string, string>;
export type FileOptions = Pick<Conventions, 'dateOrder' | 'decimalMark'>;

export interface Import {
  columns: Column[];
  batchSize: number;
  /** Hears of the columns that will be passed over, and may refuse to. */
  ignore?(headings: string[]): void;
  send(rows: Row[]): Promise<RejectedRow[]>;
}

const LONGEST_CELL = 200;
/** Keeps memory flat when rows carry long notes, or thousands of empty cells. */
const MOST_CHARACTERS_IN_BATCH = 1_000_000;
const PROGRESS_EVERY_MS = 2_000;

/** A row in the API's form, or what is wrong with it. */
function readRow(
  { cells }: CsvRecord,
  { headings, places }: Header,
  conventions: Conventions,
): Row | string {
  if (!cells)
    return 'a quote is opened and never closed; within quotes, write one as ""';
  const width = headings.findLastIndex(Boolean) + 1;
  const endsInOurColumn = [...places.values()].includes(width - 1);
  if (
    cells.slice(width).some(Boolean) ||
    (!endsInOurColumn && cells.length > headings.length)
  )
    return `it has more cells than the header; put quotes round a value that holds "${conventions.delimiter}"`;

  const row: Row = {};
  for (const [{ name, read, isOptional }, place] of places) {
    const cell = cells[place];
    if (!cell && isOptional) continue;
    if (cell === undefined) return `it ends before its ${name}`;
    if (cell.length > LONGEST_CELL)
      return `${name} is over ${LONGEST_CELL} characters`;
    const value = cell && read(cell, conventions);
    if (value instanceof CellProblem) return `${name} "${cell}" ${value.cause}`;
    row[name] = value;
  }
  return row;
}

function readBatch(
  records: CsvRecord[],
  header: Header,
  conventions: Conventions,
) {
  for (const [column, place] of header.places) {
    if (column.read !== readDecimal) continue;
    for (const { cells } of records)
      noteDecimalMark(cells?.[place] ?? '', conventions);
  }
  return records.map(record => ({
    line: record.line,
    row: readRow(record, header, conventions),
  }));
}

/** Sends the good rows, and names each bad one. Gives how many were bad. */
async function sendBatch(job: Import, batch: ReturnType<typeof readBatch>) {
  const good = batch.flatMap(({ line, row }) =>
    typeof row === 'string' ? [] : { line, row },
  );
  const rejected = await job.send(good.map(({ row }) => row));
  const causes = new Map(
    rejected.map(({ index, message }) => [good[index]?.line, message]),
  );
  const complaints = batch.flatMap(({ line, row }) => {
    const cause = typeof row === 'string' ? row : causes.get(line);
    return cause ? `line ${line}: ${printable(cause)}\n` : [];
  });
  // Waiting for the write keeps memory flat when a slow reader holds the pipe.
  await new Promise(done => process.stderr.write(complaints.join(''), done));
  return complaints.length;
}

async function* batchesOf(
  records: AsyncIterable<CsvRecord>,
  { headings }: Header,
  size: number,
) {
  let batch: CsvRecord[] = [];
  let characters = 0;
  for await (const record of records) {
    // Joined exports repeat their header.
    const holdsNothing = record.cells?.every(
      (cell, place) => !cell || cell === headings[place],
    );
    if (holdsNothing) continue;
    batch.push(record);
    for (const cell of record.cells ?? []) characters += cell.length + 1;
    if (batch.length < size && characters < MOST_CHARACTERS_IN_BATCH) continue;
    yield batch;
    batch = [];
    characters = 0;
  }
  if (batch.length > 0) yield batch;
}

/** Streams a CSV file to the server a batch at a time, reading the next while one is stored. */
export async function importFile(
  file: string,
  options: FileOptions,
  job: Import,
): Promise<{ rows: number; bad: number }> {
  const lines = linesOf(file);
  const header = await findHeader(lines, job.columns);
  const { delimiter, headings, places } = header;
  const used = [...places.values()];
  const unused = headings.filter(
    (name, place) => name && !used.includes(place),
  );
  job.ignore?.(unused);
  const conventions: Conventions = {
    ...options,
    delimiter,
    marksShown: new Set(),
    clockHeading: unused.find(name => /time|hour/i.test(name)),
  };
  const records = recordsOf(lines, header.line + 1, delimiter);

  const totals = { rows: 0, bad: 0 };
  let shownAt = Date.now();
  let failure: unknown;
  const noteFailure = (error: unknown) => void (failure ??= error);
  let sending = Promise.resolve();
  async function send(batch: ReturnType<typeof readBatch>) {
    totals.bad += await sendBatch(job, batch);
    totals.rows += batch.length;
    const isFirstOfMany = totals.rows === job.batchSize;
    if (!isFirstOfMany && Date.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = Date.now();
    console.error(`${totals.rows} rows so far`);
  }

  async function sendAll() {
    for await (const read of batchesOf(records, header, job.batchSize)) {
      const batch = readBatch(read, header, conventions);
      await sending;
      if (failure) return;
      sending = send(batch).catch(noteFailure);
    }
  }

  await sendAll().catch(noteFailure);
  await sending;
  if (failure instanceof CommandError && totals.rows > 0)
    failure.message += ` The first ${totals.rows} rows are done; it is safe to run the whole file again.`;
  if (failure) throw failure;
  if (totals.rows === 0)
    throw new CommandError('The file has a header but no rows.');
  return totals;
}
