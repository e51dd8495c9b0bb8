import type { Decimal, Instant } from './common';

/** Where credit comes from, waits and ends. */
export const LEDGER_PLACES = [
  'Gateway',
  'Cash',
  'Goodwill',
  /** Another supply or device. What leaves one for here comes from here to the other. */
  'Transfer',
  'Waiting',
  'Meter',
  'Refunded',
  /** To a customer who has left; credit that comes from here is their debt. */
  'Owed',
  /** Credit that comes from here is the supplier's loss. */
  'WrittenOff',
] as const;
export type LedgerPlace = (typeof LEDGER_PLACES)[number];

/** Causes that put a token's credit on a meter, and so raise its lifetime total. */
export const DELIVERY_CAUSES = [
  /** The meter signed for the token. */
  'Delivered',
  /** Staff found the token in the meter's lifetime total. */
  'ClosedByStaff',
  /** Staff accepted credit on the meter that has no token here. */
  'AcceptedByStaff',
] as const;

/** Causes that square a meter with the first or last balance of an installation. */
export const HANDOVER_CAUSES = [
  'MovedOut',
  'MovedIn',
  'MeterRemoved',
  'MeterFitted',
] as const;

export const LEDGER_CAUSES = [
  'Paid',
  ...DELIVERY_CAUSES,
  /** Credit left a dead token, or came to its successor. */
  'Reissued',
  /** A replaced device's balance went to the new one. */
  'BalanceMoved',
  /** A leaver's token reached the meter after all, and was taken off again. */
  'KeyedInAfterMove',
  /** Staff paid, collected or wrote off what a leaver was owed or owed. */
  'Settled',
  'Refunded',
  /** Staff entered an adjustment that a meter holds and a restore had lost. */
  'AdjustmentFound',
  ...HANDOVER_CAUSES,
  /** A statement found that the meter had taken too much. */
  'GivenBack',
] as const;
export type LedgerCause = (typeof LEDGER_CAUSES)[number];

/** One movement of credit. */
export interface LedgerEntry {
  at: Instant;
  amount: Decimal;
  /** The part of the amount that nobody paid: the token format rounds up. */
  rounding: Decimal;
  from: LedgerPlace;
  to: LedgerPlace;
  cause: LedgerCause;
  /** The payment's, if it concerns one. */
  reference: string | null;
  serial: string;
  /** `gateway`, `meter`, `key`, or a member of staff's e-mail address. */
  by: string;
  note: string | null;
}
