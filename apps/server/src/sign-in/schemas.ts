import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import {
  CODE_DIGITS,
  type SignedIn,
} from '@smart-gas-meter/domain/wire/account';
import { z } from 'zod';
import { userSchema } from '../users/schemas';

export const typedCode = z
  .string()
  .max(40)
  .overwrite(ungroupedDigits)
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `must be ${CODE_DIGITS} digits`);

export const signedInSchema = z.object({
  token: z.string(),
  user: userSchema,
}) satisfies z.ZodType<SignedIn>;
