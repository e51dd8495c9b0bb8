import Papa from 'papaparse';
import { linesOf, type SheetSource } from './lines';

/** A quoted cell may hold line breaks. Past this many lines, its quote is taken to be a stray one. */
const MOST_LINES_IN_RECORD = 20;

export interface CsvRecord {
  line: number;
  /** Null if its quotes do not pair up. */
  cells: string[] | null;
}

export interface HeaderLine {
  line: number;
  delimiter: string;
  headings: string[];
}

/** Spreadsheet users write '0123 or ="0123" to keep a number as text. */
const bare = (cell: string) =>
  cell.trim().replace(/^'(?=[\d+])|^="(.*)"$/, '$1');

/** A record's cells or, if its quotes do not pair up, whether more lines could yet close them. */
function parse(text: string, delimiter: string): string[] | 'open' | 'broken' {
  if (!text.includes('"')) return text.split(delimiter).map(bare);
  const spaceBeforeQuote = new RegExp(`(^|[${delimiter}]) +"`, 'g');
  const { data, errors } = Papa.parse<string[]>(
    text.trimEnd().replace(spaceBeforeQuote, '$1"'),
    { delimiter, newline: '\n' },
  );
  const [cells, second] = data;
  if (!cells || second) return 'broken';
  if (errors.length === 0) return cells.map(bare);
  return errors[0]?.code === 'MissingQuotes' ? 'open' : 'broken';
}

export function cellsOf(line: string, delimiter: string): string[] {
  const parsed = parse(line, delimiter);
  return Array.isArray(parsed) ? parsed : [];
}

/** Joins the lines below a header into records, so that a stray quote spoils its own line and no other. */
export async function* recordsOf(
  source: SheetSource,
  { line: headerLine, delimiter, headings }: HeaderLine,
): AsyncGenerator<CsvRecord[]> {
  const held: string[] = [];
  let line = headerLine + 1;
  // Joined exports repeat their header.
  const holdsNothing = (cells: string[]) =>
    cells.every((cell, place) => !cell || cell === headings[place]);

  function* release(isLast: boolean): Generator<CsvRecord> {
    while (held.length > 0) {
      let parsed: ReturnType<typeof parse> = 'open';
      let length = 0;
      while (parsed === 'open' && length < held.length)
        parsed = parse(held.slice(0, ++length).join('\n'), delimiter);
      if (parsed === 'open' && !isLast && length < MOST_LINES_IN_RECORD) return;
      const cells = Array.isArray(parsed) ? parsed : null;
      if (!cells || !holdsNothing(cells)) yield { line, cells };
      line += held.splice(0, cells ? length : 1).length;
    }
  }

  let linesRead = 0;
  for await (const lines of linesOf(source)) {
    const records = [];
    for (const text of lines) {
      if (++linesRead <= headerLine) continue;
      held.push(text);
      records.push(...release(false));
    }
    yield records;
  }
  yield [...release(true)];
}
