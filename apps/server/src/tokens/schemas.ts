import {
  TOKEN_ROUTES,
  TOKEN_STATES,
  type CreditToken,
  type WaitingTokens,
} from '@smart-gas-meter/domain/wire/tokens';
import { LARGEST_TID } from '@smart-gas-meter/sts/tid';
import { z } from 'zod';
import { decimal, instantText, pageLimit } from '../http/schemas';

export const creditTokenSchema = z.object({
  id: z.string(),
  paymentReference: z.string(),
  meterId: z.string(),
  serial: z.string(),
  bleId: z.string(),
  token: z.string(),
  tid: z.number(),
  state: z.enum(TOKEN_STATES),
  route: z.enum(TOKEN_ROUTES).nullable(),
  refunded: z.boolean().optional(),
  amount: decimal,
  credited: decimal,
  currency: z.string(),
  issuedAt: instantText,
  deliveredAt: instantText.nullable(),
}) satisfies z.ZodType<CreditToken>;

export const waitingTokensSchema = z.object({
  tokens: z.array(creditTokenSchema),
}) satisfies z.ZodType<WaitingTokens>;

const PAST_EVERY_TID = LARGEST_TID + 1;

/** A supply's TIDs rise with each token, across a change of device too. */
export const newestFirstQuery = z.object({
  limit: pageLimit,
  cursor: z.coerce
    .number()
    .int()
    .min(0)
    .max(PAST_EVERY_TID)
    .default(PAST_EVERY_TID),
});
