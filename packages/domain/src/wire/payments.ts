import type { Decimal, Instant } from './common';
import type { GuestCreditView } from './creditView';
import type { CreditToken, TokenRoute, TokenState } from './tokens';

export const PAYMENT_STATUSES = [
  'Created',
  'Pending',
  'Success',
  'Failed',
  'Cancelled',
  'Refunded',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_METHODS = ['Gateway', 'Cash', 'Goodwill'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The server's page that the gateway returns to. Reaching it is only a cue to ask. */
export const CHECKOUT_RETURN_PATH = '/checkout/return';

/** POST /quickpay/lookup: all that a guest learns, and all that Recharge Amount needs. */
export interface QuickPayMeter extends GuestCreditView {
  meterId: string;
  maskedName: string;
  /** As in `Meter`, so that a guest can find the meter to sync it. It follows from the serial. */
  bleId: string;
  currency: string;
  ratePerScm: Decimal;
}

/** POST /payments */
export interface PaymentRequest {
  requestId: string;
  meterId: string;
  amount: number;
  guest: boolean;
}

export interface Payment {
  /** Unguessable, and a guest's only key to the receipt: never log or share it. */
  id: string;
  /** What people quote. */
  reference: string;
  meterId: string;
  serial: string;
  userId: string | null;
  guest: boolean;
  amount: Decimal;
  currency: string;
  status: PaymentStatus;
  gatewayRef: string | null;
  /** The gateway's page, while the payment can still be paid there. */
  checkoutUrl: string | null;
  createdAt: Instant;
  paidAt: Instant | null;
  creditedAt: Instant | null;
  /** One that is proved dead is replaced by another, with a new id. */
  creditToken: CreditToken | null;
  /** The supply closed before the credit arrived, so the supplier owes it and there is no token. */
  owed: boolean;
  /** The meter's balance as it applied the token. Null if the meter only said "used". */
  balanceAfterCredit: Decimal | null;
  creditMayBeDelayed: boolean;
  /** The meter now, as a guest may know it; with its lifetime total while this payment's token waits. */
  meter: GuestCreditView & { creditTotal?: Decimal };
}

/** A row of GET /meters/{id}/payments: newest first, but abandoned ones after all others. It does not say who paid. */
export interface PaymentRecord {
  reference: string;
  amount: Decimal;
  currency: string;
  status: PaymentStatus;
  createdAt: Instant;
  creditedAt: Instant | null;
  credited: Decimal | null;
  tokenState: TokenState | null;
  route: TokenRoute | null;
  method: PaymentMethod;
  /** Nobody is known to have tried to pay it. */
  abandoned: boolean;
  owed: boolean;
}
