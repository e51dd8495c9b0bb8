import { MONEY_PER_WHOLE, type Money } from '@smart-gas-meter/domain/money';
import { z } from 'zod';
import type {
  GatewayEvent,
  GatewayPayment,
  GatewayRefund,
  GatewayState,
} from './paymentGateway';

const WITHOUT_MINOR_UNIT =
  /BIF|CLP|DJF|GNF|JPY|KMF|KRW|MGA|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF/;
const IN_THOUSANDTHS = /BHD|IQD|JOD|KWD|LYD|OMR|TND/;

function moneyPerMinorUnit(currency: string): Money {
  if (WITHOUT_MINOR_UNIT.test(currency)) return MONEY_PER_WHOLE;
  return MONEY_PER_WHOLE / (IN_THOUSANDTHS.test(currency) ? 1000 : 100);
}

export const minorUnits = (amount: Money, currency: string) =>
  amount / moneyPerMinorUnit(currency);

const STATE_OF_STATUS = new Map<string, GatewayState>([
  ['requires_payment_method', 'Unpaid'],
  ['requires_confirmation', 'Unpaid'],
  ['requires_merchant_action', 'Held'],
  ['conflicted', 'Held'],
  ['review', 'Held'],
  ['requires_capture', 'Held'],
  ['partially_captured', 'Held'],
  ['partially_captured_and_capturable', 'Held'],
  ['partially_captured_and_processing', 'Held'],
  ['partially_authorized_and_requires_capture', 'Held'],
  ['succeeded', 'Paid'],
  ['failed', 'Failed'],
  ['cancelled', 'Cancelled'],
  ['expired', 'Cancelled'],
  ['cancelled_post_capture', 'Voided'],
]);

const moneyFields = { amount: z.int(), currency: z.string() };

export const paymentBody = z
  .object({
    ...moneyFields,
    payment_id: z.string(),
    status: z.string(),
    amount_received: z.int().nullish(),
    description: z.string().nullish(),
    created: z.coerce.date().nullish().catch(null),
    metadata: z.unknown().optional(),
  })
  .transform((body): GatewayPayment => {
    const state = STATE_OF_STATUS.get(body.status) ?? 'InFlight';
    const received = state === 'Paid' ? body.amount_received : null;
    return {
      gatewayRef: body.payment_id,
      state,
      status: body.status,
      amount: (received ?? body.amount) * moneyPerMinorUnit(body.currency),
      currency: body.currency,
      reference: body.description ?? null,
      createdAt: body.created ?? null,
      copy: body.metadata,
    };
  });

const STATE_OF_REFUND = new Map<string, GatewayRefund['state']>([
  ['succeeded', 'Succeeded'],
  ['failed', 'Failed'],
]);

export const refundBody = z
  .object({
    ...moneyFields,
    refund_id: z.string(),
    payment_id: z.string(),
    status: z.string(),
  })
  .transform((body): GatewayRefund => ({
    refundRef: body.refund_id,
    gatewayRef: body.payment_id,
    state: STATE_OF_REFUND.get(body.status) ?? 'Pending',
    amount: body.amount * moneyPerMinorUnit(body.currency),
    currency: body.currency,
  }));

export const paymentListBody = z.object({
  data: z.array(
    z.looseObject({
      created: z.coerce.date(),
      profile_id: z.string().nullish(),
    }),
  ),
});

export const refundListBody = z.object({ data: z.array(refundBody) });

/** The customer's web view loads this, so it must be a web page. */
export const linkBody = z
  .object({
    payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }),
  })
  .transform(body => body.payment_link.link);

export const merchantBody = z
  .object({ merchant_id: z.string() })
  .transform(body => body.merchant_id);

export const errorBody = z
  .object({ error: z.object({ code: z.string() }) })
  .transform(body => body.error.code);

export const webhookBody = z
  .object({ content: z.object({ type: z.string(), object: z.unknown() }) })
  .transform(({ content }): GatewayEvent => {
    if (content.type === 'payment_details')
      return { kind: 'Payment', payment: paymentBody.parse(content.object) };
    if (content.type === 'refund_details')
      return { kind: 'Refund', refund: refundBody.parse(content.object) };
    return { kind: 'Other' };
  });
