import type { CalendarDate, Decimal } from './common';

export const MOST_SETTLEMENT_ROWS_IN_BATCH = 2_000;

export const DIFFERENCE_KINDS = [
  /** The processor took the money, and we have made no token. Staff credit or refund it. */
  'NotCredited',
  /** The processor took another sum than we credited, or took it twice. */
  'WrongAmount',
  /** The processor returned money that we have not refunded. */
  'TakenBack',
  /** The file names a payment that we do not have. */
  'UnknownPayment',
  /** We credited a payment of those days that the file lacks. */
  'NotSettled',
] as const;
export type DifferenceKind = (typeof DIFFERENCE_KINDS)[number];

export interface SettlementDifference {
  kind: DifferenceKind;
  reference: string;
  gatewayRef: string | null;
  /** What the file says was taken, less what it says was returned. */
  settled: Decimal;
  /** What we count as paid. */
  paid: Decimal;
  message: string;
}

/** POST /backoffice/settlements/{id}/compare */
export interface SettlementResult {
  /** The days whose payments were looked for in the file; null if it names none of ours. */
  from: CalendarDate | null;
  to: CalendarDate | null;
  differenceCount: number;
  /** The first 1,000, those that need staff first. */
  differences: SettlementDifference[];
}
