import type { IncomingHttpHeaders } from 'node:http';
import type { Money } from '@smart-gas-meter/domain/money';

export type GatewayState =
  /** Nobody has tried to pay. */
  | 'Unpaid'
  /** An attempt is under way, or the gateway says something new to us. */
  | 'InFlight'
  /** Money is held, but not simply captured: a person must look. */
  | 'Held'
  | 'Paid'
  | 'Failed'
  | 'Cancelled'
  /** It was paid, and the gateway has since voided it. */
  | 'Voided';

export interface GatewayPayment {
  gatewayRef: string;
  state: GatewayState;
  /** The gateway's own word for the state, for the back office. */
  status: string;
  /** What it has received, or until then what it asks. */
  amount: Money;
  currency: string;
  reference: string | null;
  /** By the gateway's clock. */
  createdAt: Date | null;
  /** Our `Copy`, if the record is ours. */
  copy?: unknown;
}

export interface GatewayRefund {
  refundRef: string;
  gatewayRef: string;
  state: 'Pending' | 'Succeeded' | 'Failed';
  amount: Money;
  currency: string;
}

export type GatewayEvent =
  | { kind: 'Payment'; payment: GatewayPayment }
  | { kind: 'Refund'; refund: GatewayRefund }
  | { kind: 'Other' };

/** Facts of ours that the gateway stores and gives back. */
export type Copy = Record<string, string>;

export interface GatewayRecord {
  gatewayRef: string;
  reference: string;
  amount: Money;
  currency: string;
  copy: Copy;
}

export interface Checkout extends GatewayRecord {
  returnUrl: string;
  lifeMs: number;
}

export type RefundOrder = Omit<GatewayRefund, 'state'>;

/** The gateway gave no usable answer, so the call may or may not have taken effect. */
export class GatewayFault extends Error {
  override name = 'GatewayFault';
}

/** Every call is safe to repeat, and throws `GatewayFault` when its outcome is unknown. */
export interface PaymentGateway {
  /** Gives the address of the page on which the customer pays. */
  open(checkout: Checkout): Promise<string>;
  /** Stores a record that nobody can pay, unless its id is in use. Gives the copy that was stored first. */
  keep(record: GatewayRecord, timeoutMs?: number): Promise<unknown>;
  /** Null if the gateway has no such payment. */
  read(gatewayRef: string, timeoutMs?: number): Promise<GatewayPayment | null>;
  /** Pages of the payments and kept records made since then. Their states and amounts need not be exact. */
  listPayments(since: Date): AsyncIterable<GatewayPayment[]>;
  listRefunds(since: Date): AsyncIterable<GatewayRefund[]>;
  /** Only for an Unpaid one: the bank is not told. Gives the payment as it then stands, which is not Cancelled if it was too late. */
  cancel(
    gatewayRef: string,
    timeoutMs?: number,
  ): Promise<GatewayPayment | null>;
  /** Starts the refund unless `refundRef` has been used, and gives how it stands. */
  refund(order: RefundOrder): Promise<GatewayRefund>;
  /** Null unless the gateway signed exactly this body. */
  readWebhook(body: Buffer, headers: IncomingHttpHeaders): GatewayEvent | null;
}
