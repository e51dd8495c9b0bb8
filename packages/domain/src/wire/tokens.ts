import type { Decimal, Instant } from './common';
import type { GuestCreditView } from './creditView';

export const TOKEN_STATES = [
  'Issued',
  'DeliveredRemote',
  'DeliveredBle',
  'Failed',
] as const;
export type TokenState = (typeof TOKEN_STATES)[number];

/** How a token reached its meter. A meter that answers "used" does not say. */
export const TOKEN_ROUTES = ['Network', 'Bluetooth', 'Unknown'] as const;
export type TokenRoute = (typeof TOKEN_ROUTES)[number];

export const MOST_REPORTS_IN_UPLOAD = 100;

/**
 * Listed by GET /meters/{id}/tokens as a page, newest first. It names its
 * payment by reference, since the payment's id is the payer's private key.
 */
export interface CreditToken {
  id: string;
  paymentReference: string;
  meterId: string;
  serial: string;
  /** The meter's PAN, as in `Meter.bleId`, so that a token alone is enough to sync. */
  bleId: string;
  /** 20 digits; may start with 0. */
  token: string;
  /** Tokens go to a meter in rising order of this. */
  tid: number;
  state: TokenState;
  /** Null until it is delivered. */
  route: TokenRoute | null;
  /** True for a Failed token whose money has gone back to the payer. */
  refunded?: boolean;
  /** What was paid. */
  amount: Decimal;
  /** What the meter adds; the token format rounds up. */
  credited: Decimal;
  currency: string;
  issuedAt: Instant;
  deliveredAt: Instant | null;
}

/** GET /waiting-tokens: every Issued token of the account's meters, oldest first. */
export interface WaitingTokens {
  tokens: CreditToken[];
}

/** One command and the meter's signed answer, each in base64. */
export interface SignedExchange {
  command: string;
  report: string;
}

/** POST /meters/{id}/reports, or for a guest POST /payments/{id}/reports. */
export interface ReportUpload {
  exchanges: SignedExchange[];
}

export const REPORT_VERDICTS = ['Accepted', 'Repeated', 'Rejected'] as const;
export type ReportVerdict = (typeof REPORT_VERDICTS)[number];

export interface ReportUploadResult {
  /** In the order sent. Each is final, so the phone can drop the exchange. */
  verdicts: ReportVerdict[];
}

/** POST /quickpay/challenge */
export interface SyncChallenge {
  /** 8 bytes in base64, to be the nonce of a command to that meter within 30 minutes. */
  nonce: string;
}

/** POST /quickpay/sync, which needs no session. */
export interface SyncRequest extends ReportUpload {
  meterId: string;
}

/** A waiting token, with nothing of its payment. */
export type TokenToDeliver = Omit<
  CreditToken,
  'paymentReference' | 'route' | 'refunded' | 'deliveredAt'
>;

export interface SyncReply extends ReportUploadResult {
  /** All that wait, oldest first. Null unless a report not seen before answers a challenge. */
  tokens: TokenToDeliver[] | null;
  /** With these reports stored. Null unless the present device signed one of them. */
  meter: (GuestCreditView & { creditTotal: Decimal }) | null;
}
