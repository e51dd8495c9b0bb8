import {
  STATEMENT_STATUSES,
  type Statement,
} from '@smart-gas-meter/domain/wire/statements';
import { z } from 'zod';
import { decimal, pageOf } from '../http/schemas';

export const monthText = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month such as 2027-01');

const statementSchema = z.object({
  id: z.string(),
  meterId: z.string(),
  month: monthText,
  consumptionScm: decimal,
  amount: decimal,
  currency: z.string(),
  status: z.enum(STATEMENT_STATUSES),
  due: decimal,
  pdfUrl: z.string(),
}) satisfies z.ZodType<Statement>;

export const statementPageSchema = pageOf(statementSchema);
