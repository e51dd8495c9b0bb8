import {
  MOST_READINGS_IN_BATCH,
  type ReadingsResult,
} from '@smart-gas-meter/domain/wire/supplierData';
import { USAGE_PERIODS, type Usage } from '@smart-gas-meter/domain/wire/usage';
import { z } from 'zod';
import { decimal } from '../http/schemas';
import { calendarDate } from '../plans/schemas';
import { rejectedRowsSchema } from '../http/supplierFields';

/** Rows are checked one by one, so that a bad one is named and the rest are taken. */
export const readingsBatchSchema = z.object({
  readings: z
    .array(z.unknown().meta({ description: '{serial, at, cumulativeScm}' }))
    .max(MOST_READINGS_IN_BATCH),
});

export const readingsResultSchema = z.object({
  stored: z.number(),
  repeated: z.number(),
  setAside: z.number(),
  blank: z.number(),
  rejected: rejectedRowsSchema,
}) satisfies z.ZodType<ReadingsResult>;

export const usageQuerySchema = z.object({
  period: z.enum(USAGE_PERIODS).default('daily'),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});

export const usageSchema = z.object({
  period: z.enum(USAGE_PERIODS),
  from: z.string(),
  to: z.string(),
  currency: z.string(),
  buckets: z.array(
    z.object({
      start: z.string(),
      scm: decimal,
      cost: decimal,
      estimated: z.boolean(),
    }),
  ),
}) satisfies z.ZodType<Usage>;
