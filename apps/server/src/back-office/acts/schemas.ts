import {
  WAYS_TO_SETTLE,
  type MoveResult,
  type ReplacementResult,
} from '@smart-gas-meter/domain/wire/supplyActs';
import { z } from 'zod';
import { decimal, storableText } from '../../http/schemas';
import { balanceField, creditField } from '../../http/supplierFields';
import { calendarDate } from '../../plans/schemas';
import type { Services } from '../../services';
import { whichSupply } from '../../supplies/schemas';
import {
  addressField,
  languageField,
  mobileField,
  nameField,
  planField,
  registerField,
  serialField,
} from '../fields';

// Strict, since a misspelt `name` would otherwise leave a home empty.

const note = storableText.trim().max(1_000);
const noted = z.strictObject({ note: note.optional() });

const customer = (services: Services) =>
  noted.extend({
    name: nameField.optional(),
    mobile: mobileField(services).optional(),
    address: addressField.optional(),
    language: languageField.optional(),
  });

export const moveFields = (services: Services) =>
  customer(services)
    .extend({ plan: planField.optional(), finalScm: registerField.optional() })
    .refine(
      ({ name, mobile }) => !name === !mobile,
      "Give the newcomer's name and mobile, or neither to leave the home empty",
    );

export const detailsFields = (services: Services) =>
  customer(services)
    .extend(whichSupply)
    .refine(
      ({ name, mobile, address, language }) =>
        (name ?? mobile ?? address ?? language) !== undefined,
      'Give a name, mobile, address or language',
    );

export const replacementFields = noted.extend({
  serial: serialField,
  finalScm: registerField.optional(),
  finalBalance: balanceField.optional(),
  finalCreditTotal: creditField.optional(),
});

export const planFields = noted.extend({
  plan: planField,
  from: calendarDate,
});

export const settleFields = z.strictObject({
  how: z.enum(WAYS_TO_SETTLE),
  amount: balanceField.optional(),
  note: note.min(1),
});

export const moveResultSchema = z.object({
  closingBalance: decimal,
  waitingCredit: decimal,
  owed: decimal,
  closedMeterId: z.string().nullable(),
  meterId: z.string().nullable(),
}) satisfies z.ZodType<MoveResult>;

export const replacementResultSchema = z.object({
  oldSerial: z.string(),
  serial: z.string(),
  balanceMoved: decimal,
  waitingMoved: decimal,
  token: z.string().nullable(),
}) satisfies z.ZodType<ReplacementResult>;
