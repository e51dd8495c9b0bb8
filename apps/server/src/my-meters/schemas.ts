import {
  isNicknameTooLong,
  tidyNickname,
} from '@smart-gas-meter/domain/nickname';
import {
  LONGEST_NICKNAME,
  METER_STATUSES,
  type Meter,
  type MeterList,
  type OwnershipCodeSent,
} from '@smart-gas-meter/domain/wire/meters';
import { z } from 'zod';
import { decimal, instantText, storableText } from '../http/schemas';
import {
  creditDetailsSchema,
  guestCreditViewSchema,
} from '../ledger/creditView';

export const meterSchema = z.object({
  id: z.string(),
  ...guestCreditViewSchema.shape,
  ...creditDetailsSchema.partial().shape,
  consumerNumber: z.string(),
  nickname: z.string().nullable(),
  closed: z.object({ at: instantText, owed: decimal }).optional(),
  userId: z.string(),
  planId: z.string(),
  currency: z.string(),
  status: z.enum(METER_STATUSES),
  valveOpen: z.boolean(),
  lastReadingAt: instantText,
  lastSyncAt: instantText.nullable(),
  bleId: z.string(),
  daysLeft: z.number().nullable(),
  todayScm: decimal,
  cumulativeScm: decimal.nullable(),
  ratePerScm: decimal,
  lowBalanceThreshold: decimal,
}) satisfies z.ZodType<Meter>;

export const meterListSchema = z.object({
  meters: z.array(meterSchema),
}) satisfies z.ZodType<MeterList>;

export const ownershipCodeSentSchema = z.object({
  mobileEnding: z.string(),
}) satisfies z.ZodType<OwnershipCodeSent>;

export const typedNickname = storableText
  .refine(
    typed => !isNicknameTooLong(typed),
    `must have at most ${LONGEST_NICKNAME} characters`,
  )
  .transform(tidyNickname)
  .nullable();
