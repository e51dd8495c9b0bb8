import type { Decimal, Instant } from './common';

/** Why paying cannot help, the most final first. */
export const SUPPLIER_REASONS = [
  /** By a move. */
  'SupplyClosed',
  'MeterRemoved',
  /** It refused a token for a reason that would meet the next one too, such as an expired key. */
  'RefusesCredit',
  'Tamper',
] as const;
export type SupplierReason = (typeof SUPPLIER_REASONS)[number];

/** The server's word on one meter's money at one moment, as far as a guest may hear it. */
export interface GuestCreditView {
  serial: string;
  balance: Decimal;
  /** When the meter showed that balance. */
  balanceAt: Instant;
  /** The counter of the signed report behind `balance`; a higher one is newer. */
  reportCounter: number;
  /** Paid for, and not yet in `balance`. A guest's figure leaves out what the meter refused. */
  waitingCredit: Decimal;
  /** The tokens that the server has not seen arrive or fail. */
  issuedTokenIds: string[];
  /** The meter has not been heard on its own network for hours. */
  creditMayBeDelayed: boolean;
  /** Paying cannot bring gas until the supplier acts. */
  needsSupplier: boolean;
  /** When the server read this, so that an older reply never replaces a newer one. */
  asOf: Instant;
}

export interface CreditDetails {
  /** The meter's lifetime credit in the report behind `balance`. */
  creditTotal: Decimal;
  /** The part of `waitingCredit` that the meter refused. */
  refusedCredit: Decimal;
  supplierReason: SupplierReason | null;
}

/** Any view that a phone holds. Those that the first release stored have no token ids. */
export type CreditView = Omit<GuestCreditView, 'issuedTokenIds'> &
  Partial<GuestCreditView & CreditDetails>;
