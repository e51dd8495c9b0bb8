import {
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  type Payment,
  type PaymentRecord,
  type PaymentRequest,
  type QuickPayMeter,
} from '@smart-gas-meter/domain/wire/payments';
import {
  TOKEN_ROUTES,
  TOKEN_STATES,
} from '@smart-gas-meter/domain/wire/tokens';
import { z } from 'zod';
import { decimal, instantText } from '../http/schemas';
import { guestCreditViewSchema } from '../ledger/creditView';
import { creditTokenSchema } from '../tokens/schemas';

export const quickPayMeterSchema = z.object({
  meterId: z.string(),
  maskedName: z.string(),
  bleId: z.string(),
  currency: z.string(),
  ratePerScm: decimal,
  ...guestCreditViewSchema.shape,
}) satisfies z.ZodType<QuickPayMeter>;

export const paymentRequestSchema = z.object({
  requestId: z.guid(),
  meterId: z.guid(),
  amount: z.number().meta({ description: 'Whole units, from 100 to 10,000' }),
  guest: z.boolean(),
}) satisfies z.ZodType<PaymentRequest>;

const sharedPaymentFields = {
  reference: z.string(),
  amount: decimal,
  currency: z.string(),
  status: z.enum(PAYMENT_STATUSES),
  createdAt: instantText,
  creditedAt: instantText.nullable(),
  owed: z.boolean(),
};

export const paymentSchema = z.object({
  id: z.string(),
  ...sharedPaymentFields,
  meterId: z.string(),
  serial: z.string(),
  userId: z.string().nullable(),
  guest: z.boolean(),
  gatewayRef: z.string().nullable(),
  checkoutUrl: z.string().nullable(),
  paidAt: instantText.nullable(),
  creditToken: creditTokenSchema.nullable(),
  balanceAfterCredit: decimal.nullable(),
  creditMayBeDelayed: z.boolean(),
  meter: guestCreditViewSchema.extend({ creditTotal: decimal.optional() }),
}) satisfies z.ZodType<Payment>;

export const paymentRecordSchema = z.object({
  ...sharedPaymentFields,
  credited: decimal.nullable(),
  tokenState: z.enum(TOKEN_STATES).nullable(),
  route: z.enum(TOKEN_ROUTES).nullable(),
  method: z.enum(PAYMENT_METHODS),
  abandoned: z.boolean(),
}) satisfies z.ZodType<PaymentRecord>;
