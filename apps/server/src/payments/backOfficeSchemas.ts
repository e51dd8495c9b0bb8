import { z } from 'zod';
import { decimal, instantText, storableText } from '../http/schemas';
import { TOKEN_FAILURES } from '../tokens/tables';
import { paymentRecordSchema } from './schemas';
import { DISCREPANCY_KINDS, REFUND_STATES } from './tables';

/** Which member of staff did something, and why. */
export interface Decision {
  by: string;
  note: string;
}

export const withNote = z.object({
  note: storableText.trim().min(1).max(1_000),
});

/** All that the back office sees of a payment. Its id stays the payer's. */
export const paymentFileSchema = paymentRecordSchema.extend({
  gatewayRef: z.string(),
  guest: z.boolean(),
  serial: z.string(),
  meterId: z.string(),
  consumerNumber: z.string(),
  customerName: z.string(),
  lastHeardAt: instantText.nullable(),
  meterCreditTotal: decimal,
  removalNote: z.string().nullable(),
  paidAt: instantText.nullable(),
  token: z.string().nullable(),
  failure: z.enum(TOKEN_FAILURES).nullable(),
  closingNote: z.string().nullable(),
  refundable: z.boolean(),
  closable: z
    .boolean()
    .describe('Its token cannot be delivered, and the meter may hold it'),
  refund: z
    .object({
      state: z.enum(REFUND_STATES),
      note: z.string(),
      startedAt: instantText,
    })
    .nullable(),
});
export type PaymentFile = z.output<typeof paymentFileSchema>;

export const discrepancySchema = z.object({
  gatewayRef: z.string(),
  kind: z.enum(DISCREPANCY_KINDS),
  reference: z.string().nullable(),
  serial: z.string().nullable(),
  gatewayStatus: z.string(),
  amount: decimal,
  currency: z.string(),
  noticedAt: instantText,
  canBeSettled: z.boolean(),
});
export type Discrepancy = z.output<typeof discrepancySchema>;

export const settledDifferenceSchema = z.object({
  outcome: z.enum(['Credited', 'Refunded', 'RefundStarted']),
  payment: paymentFileSchema.nullable(),
});
export type SettledDifference = z.output<typeof settledDifferenceSchema>;
