/** The statuses of Hyperswitch's that the simulated gateway reaches. */
export type GatewayStatus =
  | 'requires_payment_method'
  | 'requires_customer_action'
  | 'processing'
  | 'succeeded'
  | 'failed'
  | 'cancelled';

export const OUTCOMES = [
  'Success',
  'Failed',
  'Cancelled',
  'Pending',
  'AtBank',
] as const;
export type PaymentOutcome = (typeof OUTCOMES)[number];

export const STATUS_OF_OUTCOME: Record<PaymentOutcome, GatewayStatus> = {
  Success: 'succeeded',
  Failed: 'failed',
  Cancelled: 'cancelled',
  Pending: 'processing',
  AtBank: 'requires_customer_action',
};

export const REFUND_STATUSES = ['succeeded', 'pending', 'failed'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

export const MERCHANT_ID = 'merchant_sandbox';

export interface GatewayRefund {
  id: string;
  amount: number;
  status: RefundStatus;
  created?: string;
  /** The bank has paid it, which the gateway learns only if it is made to ask. */
  isPaidUnseen?: boolean;
}

/** Amounts are in minor units and times in ISO 8601, as on the wire. */
export interface GatewayPayment {
  id: string;
  description: string | null;
  amount: number;
  amountReceived: number | null;
  currency: string;
  status: GatewayStatus;
  /** Empty for a payment with no link, which nobody can pay. */
  returnUrl: string;
  metadata?: Record<string, unknown>;
  authenticationType?: string;
  /** The bank took the money after the gateway had stopped asking it. */
  isTakenUnseen?: boolean;
  created: string;
  updated: string;
  expiresOn: string;
  refunds: GatewayRefund[];
}

export const refundedOf = (
  payment: GatewayPayment,
  counts: (refund: GatewayRefund) => unknown,
) =>
  payment.refunds
    .filter(counts)
    .reduce((sum, refund) => sum + refund.amount, 0);

export const isPaidOut = (refund: GatewayRefund) =>
  refund.status === 'succeeded' || refund.isPaidUnseen;

export const moneyCharged = (payment: GatewayPayment) =>
  payment.amountReceived ?? (payment.isTakenUnseen ? payment.amount : 0);

/** What the payer is out of pocket, whatever the gateway's status says. */
export const moneyTaken = (payment: GatewayPayment) =>
  moneyCharged(payment) - refundedOf(payment, isPaidOut);

const errorFields = (status: GatewayStatus | RefundStatus) =>
  status === 'failed'
    ? { error_code: 'declined', error_message: 'The bank declined it' }
    : { error_code: null, error_message: null };

export const paymentResource = (payment: GatewayPayment) => ({
  payment_id: payment.id,
  merchant_id: MERCHANT_ID,
  status: payment.status,
  amount: payment.amount,
  amount_received: payment.amountReceived,
  currency: payment.currency,
  description: payment.description,
  return_url: payment.returnUrl || null,
  metadata: payment.metadata ?? null,
  authentication_type: payment.authenticationType ?? 'no_three_ds',
  created: payment.created,
  updated: payment.updated,
  expires_on: payment.expiresOn,
  connector_transaction_id:
    payment.status === 'succeeded' ? `txn_${payment.id}` : null,
  ...errorFields(payment.status),
});

export const refundResource = (
  payment: GatewayPayment,
  refund: GatewayRefund,
) => ({
  refund_id: refund.id,
  payment_id: payment.id,
  amount: refund.amount,
  currency: payment.currency,
  status: refund.status,
  ...errorFields(refund.status),
});
