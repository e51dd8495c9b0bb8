import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import {
  CODE_DIGITS,
  type CodeSent,
  type SignedIn,
} from '@smart-gas-meter/domain/wire/account';
import { z } from 'zod';
import { typedIdentifier, userSchema } from '../users/schemas';

export const typedCode = z
  .string()
  .max(40)
  .overwrite(ungroupedDigits)
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `must be ${CODE_DIGITS} digits`);

export const signedInSchema = z.object({
  token: z.string(),
  user: userSchema,
}) satisfies z.ZodType<SignedIn>;

export const codeRequestSchema = z.object({
  identifier: typedIdentifier,
  callerId: z.guid().optional().meta({
    description:
      'A random id, the same in both calls. It tells this caller from others at its address, and lets it repeat a sign-in whose reply was lost',
  }),
});

export const codeSentSchema = z.object({
  customersOnly: z.boolean().optional(),
}) satisfies z.ZodType<CodeSent>;
