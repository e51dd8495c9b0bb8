/** The statuses of Hyperswitch's that the simulated gateway reaches. */
export type GatewayStatus =
  | 'requires_payment_method'
  | 'processing'
  | 'succeeded'
  | 'failed'
  | 'cancelled';

export const OUTCOMES = ['Success', 'Failed', 'Cancelled', 'Pending'] as const;
export type PaymentOutcome = (typeof OUTCOMES)[number];

export const STATUS_OF_OUTCOME: Record<PaymentOutcome, GatewayStatus> = {
  Success: 'succeeded',
  Failed: 'failed',
  Cancelled: 'cancelled',
  Pending: 'processing',
};

export const REFUND_STATUSES = ['succeeded', 'pending', 'failed'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

export const MERCHANT_ID = 'merchant_sandbox';

export interface GatewayRefund {
  id: string;
  amount: number;
  status: RefundStatus;
}

/** Amounts are in minor units and times in ISO 8601, as on the wire. */
export interface GatewayPayment {
  id: string;
  description: string | null;
  amount: number;
  amountReceived: number | null;
  currency: string;
  status: GatewayStatus;
  returnUrl: string;
  created: string;
  updated: string;
  expiresOn: string;
  refunds: GatewayRefund[];
}

export const refundedOf = (payment: GatewayPayment, counts: RefundStatus[]) =>
  payment.refunds
    .filter(refund => counts.includes(refund.status))
    .reduce((sum, refund) => sum + refund.amount, 0);

/** What the gateway holds of the payer's money. */
export const moneyTaken = (payment: GatewayPayment) =>
  (payment.amountReceived ?? 0) - refundedOf(payment, ['succeeded']);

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
  return_url: payment.returnUrl,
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
