import type { Decimal, Instant } from './common';
import type { CreditView, GuestCreditView } from './creditView';
import type { CreditToken, TokenState } from './tokens';

export const PAYMENT_STATUSES = [
  'Created',
  'Pending',
  'Success',
  'Failed',
  'Cancelled',
  'Refunded',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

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
  creditToken: CreditToken | null;
  /** The meter's balance in the report that proved delivery. */
  balanceAfterCredit: Decimal | null;
  creditMayBeDelayed: boolean;
  /** The meter now, as a guest may know it; with its lifetime total while this payment's token waits. */
  meter: CreditView;
}

/** A row of GET /meters/{id}/payments, newest first. It does not say who paid. */
export interface PaymentRecord {
  reference: string;
  amount: Decimal;
  currency: string;
  status: PaymentStatus;
  createdAt: Instant;
  creditedAt: Instant | null;
  credited: Decimal | null;
  tokenState: TokenState | null;
}
