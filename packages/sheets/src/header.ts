import { linesOf, type SheetSource } from './lines';
import { SheetError } from './problems';
import { cellsOf, type HeaderLine } from './records';
import type { Column, SheetKind } from './sheetKind';

type NamedColumn = Column & { name: string };

export interface Header extends HeaderLine {
  /** Each column that the file has, and where. */
  columns: (NamedColumn & { place: number })[];
  /** The headings of the others. */
  ignored: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_LINES_ABOVE = 50;

const plain = (heading: string) => heading.toLowerCase().replace(/\W|_/g, '');

const columnsOf = (kind: SheetKind): NamedColumn[] =>
  Object.entries(kind.columns).map(([name, column]) => ({ ...column, name }));

function placesOf(column: NamedColumn, headings: string[]): number[] {
  const headed = (names: string[]) =>
    headings.flatMap((heading, place) =>
      heading && names.includes(plain(heading)) ? place : [],
    );
  const exact = headed([plain(column.name)]);
  return exact.length > 0 ? exact : headed(column.otherNames?.map(plain) ?? []);
}

const missingFrom = (headings: string[], kind: SheetKind) =>
  columnsOf(kind)
    .filter(column => !column.isOptional)
    .filter(column => placesOf(column, headings).length === 0)
    .map(column => column.name);

function placeColumns(found: HeaderLine, kind: SheetKind): Header {
  const { line, headings } = found;
  const columns = columnsOf(kind).flatMap(column => {
    const [place, second] = placesOf(column, headings);
    if (place === undefined) return [];
    if (second === undefined) return { ...column, place };
    throw new SheetError(
      `line ${line}: two columns give ${column.name}, "${headings[place]}" and "${headings[second]}". Join them, or remove one.`,
    );
  });
  const ignored = headings.filter(
    (name, at) => name && !columns.some(({ place }) => place === at),
  );
  const slip = ignored.find(name => kind.neverIgnore?.test(name));
  if (slip) {
    throw new SheetError(
      `The column "${slip}" is not one of ${Object.keys(kind.columns).join(', ')}. Rename or remove it.`,
    );
  }
  return { ...found, columns, ignored };
}

async function topOf(source: SheetSource) {
  const top: string[] = [];
  for await (const lines of linesOf(source)) {
    top.push(...lines.slice(0, MOST_LINES_ABOVE - top.length));
    if (top.length === MOST_LINES_ABOVE) break;
  }
  return top;
}

/** Finds the header, passing over any title above it. */
export async function findHeader(
  source: SheetSource,
  kind: SheetKind,
): Promise<Header> {
  const top = await topOf(source);
  if (top.length === 0) throw new SheetError('The file is empty.');
  const required = missingFrom([], kind);
  let nearest = { line: 0, missing: required };
  for (const [index, text] of top.entries()) {
    const line = index + 1;
    for (const delimiter of DELIMITERS) {
      const headings = cellsOf(text, delimiter);
      const missing = missingFrom(headings, kind);
      if (missing.length === 0)
        return placeColumns({ line, delimiter, headings }, kind);
      if (missing.length < nearest.missing.length) nearest = { line, missing };
    }
  }
  throw new SheetError(
    nearest.line
      ? `line ${nearest.line}: the header has no column ${nearest.missing.join(' or ')}. It needs ${required.join(', ')}.`
      : `No header with ${required.join(', ')} was found. Add one, and save the file as "CSV UTF-8".`,
  );
}
