import { CommandError } from '../../commandError';
import { printable } from '../client';
import type { CellReader } from './cells';
import { cellsOf } from './records';

export interface Column {
  /** The API's name for it, which is also its usual heading. */
  name: string;
  otherNames?: string[];
  read: CellReader;
  isOptional?: boolean;
}

export interface Header {
  line: number;
  delimiter: string;
  headings: string[];
  /** Each column that the file has, and where. */
  places: Map<Column, number>;
}

const DELIMITERS = [',', ';', '\t'];
const MOST_LINES_ABOVE = 50;

const plain = (heading: string) => heading.toLowerCase().replace(/\W|_/g, '');

function placesOf(column: Column, headings: string[]): number[] {
  const headed = (names: string[]) =>
    headings.flatMap((heading, place) =>
      names.map(plain).includes(plain(heading)) ? place : [],
    );
  const exact = headed([column.name]);
  return exact.length > 0 ? exact : headed(column.otherNames ?? []);
}

const missingFrom = (headings: string[], columns: Column[]) =>
  columns
    .filter(column => !column.isOptional)
    .filter(column => placesOf(column, headings).length === 0)
    .map(column => column.name);

function place(headings: string[], columns: Column[], line: number) {
  const places = new Map<Column, number>();
  for (const column of columns) {
    const [first, second] = placesOf(column, headings);
    if (first === undefined) continue;
    if (second !== undefined) {
      throw new CommandError(
        printable(
          `line ${line}: two columns give ${column.name}, "${headings[first]}" and "${headings[second]}". Join them, or remove one.`,
        ),
      );
    }
    places.set(column, first);
  }
  return places;
}

/** Takes lines up to and including the header, passing over any title above it. */
export async function findHeader(
  lines: AsyncIterator<string>,
  columns: Column[],
): Promise<Header> {
  const required = missingFrom([], columns);
  let nearest = { line: 0, missing: required };
  for (let line = 1; line <= MOST_LINES_ABOVE; line++) {
    const next = await lines.next();
    if (next.done && line === 1) throw new CommandError('The file is empty.');
    if (next.done) break;
    for (const delimiter of DELIMITERS) {
      const headings = cellsOf(next.value, delimiter);
      const missing = missingFrom(headings, columns);
      if (missing.length === 0) {
        const places = place(headings, columns, line);
        return { line, delimiter, headings, places };
      }
      if (missing.length < nearest.missing.length) nearest = { line, missing };
    }
  }
  throw new CommandError(
    nearest.line
      ? `line ${nearest.line}: the header has no column ${nearest.missing.join(' or ')}. It needs ${required.join(', ')}.`
      : `No header with ${required.join(', ')} was found. Add one, and save the file as "CSV UTF-8".`,
  );
}
