import type { CalendarDate, Decimal, Instant } from './common';
import type { RejectedRow } from './supplierData';

/** Each row is a transaction of its own, so a batch is short. */
export const MOST_ACTS_IN_BATCH = 100;

/** POST /backoffice/consumers/{number}/move. The sums are zero if the home was empty. */
export interface MoveResult {
  closingBalance: Decimal;
  /** The leaver's credit that had not reached the meter. */
  waitingCredit: Decimal;
  /** Both together. Below zero, it is the leaver's debt. */
  owed: Decimal;
  closedMeterId: string | null;
  /** The newcomer's supply. */
  meterId: string | null;
}

/** POST /backoffice/consumers/{number}/meter */
export interface ReplacementResult {
  oldSerial: string;
  serial: string;
  balanceMoved: Decimal;
  waitingMoved: Decimal;
  /** The digits that bring a balance above zero to the new meter. A preview has none. */
  token: string | null;
}

/** POST /backoffice/consumers/{number}/plan */
export interface PlanChangeResult {
  plan: string;
  from: CalendarDate;
}

/** PATCH /backoffice/consumers/{number} */
export interface DetailsResult {
  linksEnded: number;
}

export const WAYS_TO_SETTLE = ['Paid', 'WrittenOff'] as const;

/** POST /backoffice/supplies/{meterId}/settle */
export interface SettleResult {
  /** Below zero, it was a debt. */
  settled: Decimal;
}

/** GET /backoffice/owed */
export interface OwedSupply {
  meterId: string;
  consumerNumber: string;
  customerName: string;
  mobile: string;
  closedAt: Instant;
  /** Below zero, it is the leaver's debt. */
  owed: Decimal;
}

/** GET /backoffice/stock */
export interface StockMeter {
  serial: string;
  lastHeardAt: Instant | null;
}

/** POST /backoffice/moves and /backoffice/replacements */
export interface ActsResult {
  done: number;
  /** Rows that an earlier run had done. */
  repeated: number;
  rejected: RejectedRow[];
}
