import { MONEY_PLACES } from '@smart-gas-meter/domain/money';
import {
  HIGHEST_THRESHOLD,
  type AccountSettings,
  type User,
} from '@smart-gas-meter/domain/wire/account';
import { z } from 'zod';
import { decimal, instantText } from '../http/schemas';
import { decimalField } from '../registry/supplierFields';

export const userSchema = z.object({
  id: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  name: z.string(),
  createdAt: instantText,
}) satisfies z.ZodType<User>;

export const accountSettingsSchema = z.object({
  userId: z.string(),
  notifyOn: z.boolean(),
  lowBalanceThreshold: decimal.nullable(),
}) satisfies z.ZodType<AccountSettings>;

const threshold = decimalField(MONEY_PLACES, 0, HIGHEST_THRESHOLD);

export const settingsChangeSchema = z
  .object({ notifyOn: z.boolean(), lowBalanceThreshold: threshold.nullable() })
  .partial()
  .refine(
    change => Object.keys(change).length > 0,
    'must hold notifyOn or lowBalanceThreshold',
  );
