import {
  MONEY_PLACES,
  parseDecimal,
  wholeMoney,
} from '@smart-gas-meter/domain/money';
import {
  HIGHEST_THRESHOLD,
  type AccountSettings,
  type User,
} from '@smart-gas-meter/domain/wire/account';
import { z } from 'zod';
import { decimal, instantText } from '../http/schemas';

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

const threshold = z
  .union([z.string().max(20), z.number()])
  .transform(given => parseDecimal(String(given).trim(), MONEY_PLACES) ?? -1)
  .refine(
    money => money >= 0 && money <= wholeMoney(HIGHEST_THRESHOLD),
    `must be an amount from 0 to ${HIGHEST_THRESHOLD}`,
  );

export const settingsChangeSchema = z
  .object({ notifyOn: z.boolean(), lowBalanceThreshold: threshold.nullable() })
  .partial()
  .refine(
    change => Object.keys(change).length > 0,
    'must hold notifyOn or lowBalanceThreshold',
  );
