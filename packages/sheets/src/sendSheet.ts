import type { RejectedRow } from '@smart-gas-meter/domain/wire/supplierData';
import { chunkBySize } from 'external-merge-sort/sorting.js';
import type { Progress, Sheet } from './openSheet';
import { inOrder, type Shelve } from './ordering';
import type { RefusedRow } from './problems';
import type { ReadRow } from './rows';

export interface Sending<Row> {
  /** Stores a batch, and gives the rows that were not taken. If it throws, no more are sent. */
  send(rows: Row[]): Promise<RejectedRow[]>;
  /** Hears of a batch's bad rows, by line, whether they were refused here or by `send`. */
  onRefused(rows: RefusedRow[]): unknown;
  onProgress?(progress: Progress): void;
  shelve?: Shelve;
}

export interface SheetTotals {
  rows: number;
  refused: number;
}

async function sendBatch<Row>(batch: ReadRow<Row>[], sending: Sending<Row>) {
  const good = batch.filter(read => 'row' in read);
  const refused = batch.filter(read => 'cause' in read);
  const rejected =
    good.length > 0 ? await sending.send(good.map(({ row }) => row)) : [];
  for (const { index, message } of rejected)
    refused.push({ line: good[index]?.line ?? 0, cause: message });
  if (refused.length > 0)
    await sending.onRefused(refused.sort((a, b) => a.line - b.line));
  return refused.length;
}

/** Sends a file a batch at a time, reading the next while one is stored. */
export async function sendSheet<Row>(
  sheet: Sheet<Row>,
  sending: Sending<Row>,
): Promise<SheetTotals> {
  const { orderBy, batchSize } = sheet.kind;
  const tell = (stage: Progress['stage'], rows: number) =>
    sending.onProgress?.({ stage, rows, total: sheet.rowCount });
  const rows = orderBy
    ? inOrder(
        sheet.rows(),
        orderBy,
        count => tell('sorted', count),
        sending.shelve,
      )
    : sheet.rows();

  const totals = { rows: 0, refused: 0 };
  async function store(batch: ReadRow<Row>[]) {
    totals.refused += await sendBatch(batch, sending);
    totals.rows += batch.length;
    tell('done', totals.rows);
  }

  let storing = Promise.resolve();
  try {
    for await (const batch of chunkBySize(batchSize, rows)) {
      await storing;
      storing = store(batch);
      // Its failure is met at the next `await`, and is not unhandled until then.
      storing.catch(() => {});
    }
  } finally {
    await storing;
  }
  return totals;
}
