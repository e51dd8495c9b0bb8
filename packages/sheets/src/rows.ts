import type { Conventions } from './cells';
import type { Header } from './header';
import { CellProblem, type RefusedRow } from './problems';
import type { CsvRecord } from './records';

export type ReadRow<Row> = { line: number; row: Row } | RefusedRow;

const LONGEST_CELL = 200;

/** A record's cells if they stand under their headings, or else why they do not. */
export function alignedCells(
  { cells }: CsvRecord,
  { headings, columns, delimiter }: Header,
): string[] | string {
  if (!cells)
    return 'a quote is opened and never closed; within quotes, write one as ""';
  const width = headings.findLastIndex(Boolean) + 1;
  const endsInOurColumn = columns.some(({ place }) => place === width - 1);
  if (
    cells.slice(width).some(Boolean) ||
    (!endsInOurColumn && cells.length > headings.length)
  )
    return `it has more cells than the header; put quotes round a value that holds "${delimiter}"`;
  for (const { name, place, isOptional } of columns) {
    const cell = cells[place];
    if (cell === undefined && !isOptional) return `it ends before its ${name}`;
    if (cell && cell.length > LONGEST_CELL)
      return `${name} is over ${LONGEST_CELL} characters`;
  }
  return cells;
}

/** A row in the API's form, or what is wrong with it. */
export function readRow(
  record: CsvRecord,
  header: Header,
  conventions: Conventions,
): ReadRow<Record<string, string>> {
  const { line } = record;
  const cells = alignedCells(record, header);
  if (typeof cells === 'string') return { line, cause: cells };
  const row: Record<string, string> = {};
  for (const { name, place, read, isOptional } of header.columns) {
    const cell = cells[place] ?? '';
    const value = cell && read(cell, conventions);
    if (value instanceof CellProblem)
      return { ...value, line, cause: `${name} "${cell}" ${value.cause}` };
    if (value || !isOptional) row[name] = value;
  }
  return { line, row };
}
