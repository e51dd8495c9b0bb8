import type { CellReader } from './cells';

export interface Column {
  read: CellReader;
  otherNames?: string[];
  /** The file may lack it, and an empty cell is left out. In any other column, an empty cell gives ''. */
  isOptional?: boolean;
}

/** All that sets one kind of file apart from another. */
export interface SheetKind {
  /** Each under the API's name for it, which is also its usual heading. */
  columns: Record<string, Column>;
  /** The most rows that one call takes. */
  batchSize: number;
  /** Columns whose text sets the order of sending. Without it, rows go in the file's order. */
  orderBy?: string[];
  /** An unknown heading like this is taken for a slip, and the file is refused. */
  neverIgnore?: RegExp;
}

type ValueOf<Of> = Of extends { isOptional: true }
  ? string | undefined
  : string;

export type RowOf<Kind extends SheetKind> = {
  [Name in keyof Kind['columns']]: ValueOf<Kind['columns'][Name]>;
};
