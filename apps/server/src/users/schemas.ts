import type { User } from '@smart-gas-meter/domain/wire/account';
import { z } from 'zod';
import { instantText } from '../http/schemas';

export const userSchema = z.object({
  id: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  name: z.string(),
  createdAt: instantText,
}) satisfies z.ZodType<User>;

export const typedIdentifier = z
  .string()
  .max(300)
  .meta({ description: 'A mobile number or an e-mail address' });
