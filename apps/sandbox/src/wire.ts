import type { Decimal, Instant } from '@smart-gas-meter/domain/wire/common';
import type { MeterStatus } from '@smart-gas-meter/domain/wire/meters';
import type { GatewayStatus, RefundStatus } from './gateway/records';

/** A meter's own view, which the server may not have heard yet. */
export interface MeterView {
  serial: string;
  consumerNumber: string;
  customerName: string;
  mobile: string;
  status: MeterStatus;
  balance: Decimal;
  creditTotal: Decimal;
  cumulativeScm: Decimal;
  /** What it charges today. */
  ratePerScm: Decimal;
  valveOpen: boolean;
  online: boolean;
  inRange: boolean;
  tamper: boolean;
  keyExpired: boolean;
}

export interface MeterSwitches {
  online?: boolean;
  inRange?: boolean;
  tamper?: boolean;
  /** The meter refuses every token for good. */
  keyExpired?: boolean;
}

/** The gateway's own record of a payment. */
export interface GatewayPaymentView {
  gatewayRef: string;
  reference: string | null;
  status: GatewayStatus;
  amount: Decimal;
  /** Received, less what was refunded. */
  taken: Decimal;
  currency: string;
  createdAt: Instant;
}

export interface GatewaySwitches {
  /** Every call fails, and changes nothing. */
  down: boolean;
  /** Calls take effect at once and answer this much later. */
  delayMs: number;
  /** The gateway sends no webhooks of its own accord. */
  loseWebhooks: boolean;
  refundStatus: RefundStatus;
}

export interface InboxMessage {
  id: string;
  channel: 'sms' | 'email';
  to: string;
  subject: string | null;
  text: string;
  at: Instant;
}

export interface ClockView {
  now: Instant;
  aheadSeconds: number;
}

/** GET /sandbox/overview: what the demo page shows. Payments and messages are newest first. */
export interface Overview {
  clock: ClockView;
  meters: MeterView[];
  payments: GatewayPaymentView[];
  gateway: GatewaySwitches;
  messages: InboxMessage[];
}
