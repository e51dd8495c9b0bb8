import { KEY_BYTES } from '@smart-gas-meter/sts/misty1';
import { z } from 'zod';
import { RECEIPT_KEY_BYTES } from '../../adapters/meterKeys';
import {
  balanceField,
  creditField,
  isFuture,
  quoted,
  readTime,
  RowProblem,
} from '../../http/supplierFields';
import type { Services } from '../../services';
import {
  addressField,
  consumerNumberField,
  languageField,
  mobileField,
  nameField,
  planField,
  readWith,
  registerField,
  serialField,
} from '../fields';

/** Its message never repeats the value, which is a secret. */
const keyField = (bytes: number) =>
  readWith(hex =>
    hex.length === bytes * 2 && /^[0-9a-f]+$/i.test(hex)
      ? Buffer.from(hex, 'hex')
      : new RowProblem(`must be ${bytes * 2} hex digits`),
  );

function readOpeningTime(services: Services, given: string) {
  const at = readTime(services, given);
  if (at instanceof RowProblem) return at;
  return isFuture(at, services.clock.now())
    ? new RowProblem(`${quoted(given)} is in the future`)
    : new Date(at);
}

const changeField = readWith(
  given =>
    (['move', 'correction'] as const).find(
      kind => kind === given.toLowerCase(),
    ) ?? new RowProblem(`${quoted(given)} is not move or correction`),
);

export const deviceSchema = (services: Services) =>
  z.strictObject({
    serial: serialField,
    decoderKey: keyField(KEY_BYTES).optional(),
    receiptKey: keyField(RECEIPT_KEY_BYTES).optional(),
    openedAt: readWith(given => readOpeningTime(services, given)).optional(),
    openingBalance: balanceField.optional(),
    openingScm: registerField.optional(),
    openingCreditTotal: creditField.optional(),
  });

export const registrationSchema = (services: Services) =>
  deviceSchema(services).extend({
    consumerNumber: consumerNumberField,
    customerName: nameField,
    mobile: mobileField(services),
    planId: planField,
    address: addressField.optional(),
    language: languageField.optional(),
    change: changeField.optional(),
  });

export type GivenDevice = z.output<ReturnType<typeof deviceSchema>>;
export type Registration = z.output<ReturnType<typeof registrationSchema>>;
