import { decimalText } from '@smart-gas-meter/domain/money';
import { z } from 'zod';
import {
  isPaidOut,
  moneyCharged,
  paymentResource,
  refundResource,
  type GatewayPayment,
} from './records';

const instant = z.iso
  .datetime()
  .transform(text => new Date(text).toISOString());
const newestFirst = (a: { created: string }, b: { created: string }) =>
  Number(a.created < b.created) - Number(a.created > b.created);

export const paymentListQuery = z.strictObject({
  'limit': z.coerce.number().int().min(1).max(100).default(10),
  'created.gte': instant.optional(),
  'created.lt': instant.optional(),
});

export function paymentList(
  payments: GatewayPayment[],
  {
    limit,
    'created.gte': from = '',
    'created.lt': before,
  }: z.output<typeof paymentListQuery>,
) {
  const data = payments
    .filter(({ created }) => created >= from && (!before || created < before))
    .sort(newestFirst)
    .slice(0, limit)
    // Upstream's list does not say what was received.
    .map(payment => ({ ...paymentResource(payment), amount_received: null }));
  return { size: data.length, data };
}

export const refundListBody = z.object({
  limit: z.int().min(1).max(100).default(10),
  offset: z.int().min(0).default(0),
  start_time: instant.optional(),
});

export function refundList(
  payments: GatewayPayment[],
  { limit, offset, start_time: from = '' }: z.output<typeof refundListBody>,
) {
  const all = payments
    .flatMap(payment =>
      payment.refunds.map(refund => ({
        payment,
        refund,
        created: refund.created ?? payment.updated,
      })),
    )
    .filter(({ created }) => created >= from)
    .sort(newestFirst);
  const data = all
    .slice(offset, offset + limit)
    .map(({ payment, refund }) => refundResource(payment, refund));
  return { count: data.length, total_count: all.length, data };
}

/** The processor's own record of the money that moved, as CSV. */
export function settlementFile(payments: GatewayPayment[]): string {
  const lines = payments.flatMap(payment =>
    [
      moneyCharged(payment),
      ...payment.refunds.filter(isPaidOut).map(({ amount }) => -amount),
    ]
      .filter(Boolean)
      .map(amount => `${payment.id},${decimalText(amount, 2)}\n`),
  );
  return `reference,amount\n${lines.join('')}`;
}
