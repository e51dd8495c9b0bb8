import { MONEY_PLACES } from '@smart-gas-meter/domain/money';
import {
  HIGHEST_THRESHOLD,
  LANGUAGES,
  type AccountSettings,
} from '@smart-gas-meter/domain/wire/account';
import { z } from 'zod';
import { decimal } from '../http/schemas';
import { decimalField } from '../http/supplierFields';

const language = z.enum(LANGUAGES).nullable();

export const accountSettingsSchema = z.object({
  userId: z.string(),
  notifyOn: z.boolean(),
  lowBalanceThreshold: decimal.nullable(),
  language,
}) satisfies z.ZodType<AccountSettings>;

const threshold = decimalField(MONEY_PLACES, 0, HIGHEST_THRESHOLD);

export const settingsChangeSchema = z
  .object({
    notifyOn: z.boolean(),
    lowBalanceThreshold: threshold.nullable(),
    language,
  })
  .partial()
  .refine(
    change => Object.keys(change).length > 0,
    'must hold notifyOn, lowBalanceThreshold or language',
  );
