import type { Litres, Money } from '@smart-gas-meter/domain/money';
import { DAY_MS } from '@smart-gas-meter/domain/time';

/** No reading is archived sooner, so a late one can correct what is this old. */
export const READINGS_KEPT_MS = 366 * DAY_MS;

/** Accepted readings come first, so that SQL can tell the two kinds by comparing. */
export const VERDICTS = [
  /** Its difference from the last accepted reading is use. */
  'Counted',
  /** The series starts here. */
  'First',
  /** The register moved to a new level and stayed there; the move itself is not use. */
  'Step',
  'Fall',
  'Jump',
  /** Possible by itself, but the readings after it say otherwise. */
  'Contradicted',
  /** Another register was given for the same instant. */
  'Conflict',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export const accepts = (verdict: Verdict) =>
  verdict === 'Counted' || verdict === 'First' || verdict === 'Step';

/** At one instant the opening comes first, then reports by counter, then unsigned readings by register. */
export const OPENING_RANK = 0;
export const UNSIGNED_RANK = 2 ** 32;

export interface Place {
  /** Unix milliseconds. */
  at: number;
  rank: number;
}

export interface Reading extends Place {
  litres: Litres;
  /** Given by a signed report; worked out for the others. */
  balance: Money | null;
  creditTotal: Money | null;
  /** Hex, on a signed report that is yet to be stored. */
  tag?: string;
  /** On one that is stored already. */
  usedLitres?: Litres | null;
  spanMs?: number | null;
}

export interface JudgedReading extends Reading {
  verdict: Verdict;
  usedLitres: Litres | null;
  spanMs: number | null;
  cost: Money | null;
  adjustment: Money | null;
  isHistory: boolean;
}

/** The gas that a reading gives, and the time that it took. */
export type Use = Pick<
  JudgedReading,
  'at' | 'litres' | 'usedLitres' | 'spanMs'
>;

export const isOpening = ({ rank }: Place) => rank === OPENING_RANK;
export const isUnsigned = ({ rank }: Place) => rank >= UNSIGNED_RANK;
export const isSigned = (place: Place) =>
  !isOpening(place) && !isUnsigned(place);

export const inSeriesOrder = (a: Place, b: Place) =>
  a.at - b.at || a.rank - b.rank;

export const unsignedReading = (at: number, litres: Litres): Reading => ({
  at,
  rank: UNSIGNED_RANK + litres,
  litres,
  balance: null,
  creditTotal: null,
});
