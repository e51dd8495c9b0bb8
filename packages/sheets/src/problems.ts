/** What a person may say of a file that could be read two ways. */
export interface SheetOptions {
  dateOrder?: 'dmy' | 'mdy';
  decimalMark?: '.' | ',';
}

/** The option that would end a doubt. A command names its flag, and a page asks. */
export type Doubt = keyof SheetOptions;

/** Why a whole file is refused. */
export class SheetError extends Error {
  constructor(
    message: string,
    readonly settledBy?: Doubt,
  ) {
    super(message);
  }
}

/** Why a cell cannot be read, in words that follow the cell itself. */
export class CellProblem {
  constructor(
    readonly cause: string,
    readonly settledBy?: Doubt,
  ) {}
}

export interface RefusedRow {
  line: number;
  /** May quote the file, so show it only as text. */
  cause: string;
  settledBy?: Doubt;
}
