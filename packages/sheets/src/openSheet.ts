import type { Conventions } from './cells';
import { noteDate, settleDateOrder, type DatesSeen } from './dateOrder';
import { findHeader, type Header } from './header';
import type { SheetSource } from './lines';
import { noteDecimalMark, readDecimal } from './numbers';
import { SheetError, type SheetOptions } from './problems';
import { recordsOf } from './records';
import { alignedCells, readRow, type ReadRow } from './rows';
import type { RowOf, SheetKind } from './sheetKind';
import { readTime } from './times';

export interface Progress {
  stage: 'checked' | 'sorted' | 'done';
  rows: number;
  /** Unknown until the whole file is checked. */
  total?: number;
}

/** A file that has been checked to its end, and can be read in only one way. */
export interface Sheet<Row> {
  kind: SheetKind;
  rowCount: number;
  /** What its sender should know of how it is read. */
  notes: string[];
  /** Reads the file again, in its own order. */
  rows(): AsyncIterable<ReadRow<Row>>;
}

async function survey(
  source: SheetSource,
  header: Header,
  onProgress?: (progress: Progress) => void,
) {
  const dates: DatesSeen = {};
  const marksShown = new Set<string>();
  let rowCount = 0;
  for await (const records of recordsOf(source, header)) {
    for (const record of records) {
      const cells = alignedCells(record, header);
      if (typeof cells === 'string') continue;
      for (const { read, place } of header.columns) {
        const cell = cells[place] ?? '';
        if (read === readTime) noteDate(cell, record.line, dates);
        if (read === readDecimal) noteDecimalMark(cell, marksShown);
      }
    }
    rowCount += records.length;
    onProgress?.({ stage: 'checked', rows: rowCount });
  }
  return { dates, marksShown, rowCount };
}

/**
 * Reads a file through to settle how it writes dates and numbers. Whatever
 * refuses it whole throws a SheetError here, before any row can be stored.
 */
export async function openSheet<Kind extends SheetKind>(
  source: SheetSource,
  kind: Kind,
  options: SheetOptions & { onProgress?: (progress: Progress) => void } = {},
): Promise<Sheet<RowOf<Kind>>> {
  const header = await findHeader(source, kind);
  const { delimiter, ignored } = header;
  const { dates, marksShown, rowCount } = await survey(
    source,
    header,
    options.onProgress,
  );
  if (rowCount === 0)
    throw new SheetError('The file has a header but no rows.');
  const { order, note } = settleDateOrder(dates, options.dateOrder);
  const conventions: Conventions = {
    delimiter,
    dateOrder: order,
    decimalMark: options.decimalMark,
    marksShown,
    clockHeading: ignored.find(name => /time|hour/i.test(name)),
  };

  const notes = note ? [note] : [];
  // Only an optional column can go missing under a mistyped heading.
  const mayMissOne = Object.values(kind.columns).some(
    column => column.isOptional,
  );
  if (mayMissOne && ignored.length > 0)
    notes.push(`Ignoring columns: ${ignored.join(', ')}`);

  return {
    kind,
    rowCount,
    notes,
    async *rows() {
      for await (const records of recordsOf(source, header)) {
        const rows = records.map(record =>
          readRow(record, header, conventions),
        );
        yield* rows as ReadRow<RowOf<Kind>>[];
      }
    },
  };
}
