import { readConsumerNumber } from '@smart-gas-meter/domain/consumerNumber';
import { MONEY_PLACES } from '@smart-gas-meter/domain/money';
import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import { isSerial } from '@smart-gas-meter/sts/meterNumber';
import { KEY_BYTES } from '@smart-gas-meter/sts/misty1';
import { z } from 'zod';
import { storableText } from '../../http/schemas';
import type { Services } from '../../services';
import { readMobile } from '../../users/identifier';
import { RECEIPT_KEY_BYTES } from '../../adapters/meterKeys';
import {
  decimalField,
  isFuture,
  quoted,
  readRegister,
  readTime,
  RowProblem,
} from '../../http/supplierFields';

const MOST_MONEY = 1_000_000_000;

const text = z.string({
  error: ({ input }) => (input === undefined ? 'is missing' : 'must be text'),
});

const readWith = <Value>(read: (given: string) => Value | RowProblem) =>
  text.max(100).transform((given, context) => {
    const value = read(given.trim());
    if (!(value instanceof RowProblem)) return value;
    context.addIssue({ code: 'custom', message: value.message });
    return z.NEVER;
  });

/** Its message never repeats the value, which is a secret. */
const keyField = (bytes: number) =>
  readWith(hex =>
    hex.length === bytes * 2 && /^[0-9a-f]+$/i.test(hex)
      ? Buffer.from(hex, 'hex')
      : new RowProblem(`must be ${bytes * 2} hex digits`),
  );

const LOST_ZERO = 'a spreadsheet may have dropped a leading zero';

function readSerial(given: string) {
  const serial = ungroupedDigits(given);
  if (isSerial(serial)) return serial;
  const hint = isSerial(`0${serial}`) ? `; ${LOST_ZERO}` : '';
  return new RowProblem(
    `${quoted(given)} is not 11 or 13 digits that end in their check digit${hint}`,
  );
}

function readConsumer(given: string) {
  const reading = readConsumerNumber(given);
  if (reading.ok) return reading.consumerNumber;
  const hint = reading.problem === 'TooShort' ? `; ${LOST_ZERO}` : '';
  return new RowProblem(`${quoted(given)} is not 10 to 12 digits${hint}`);
}

function readOpeningTime(services: Services, given: string) {
  const at = readTime(services, given);
  if (at instanceof RowProblem) return at;
  return isFuture(at, services.clock.now())
    ? new RowProblem(`${quoted(given)} is in the future`)
    : new Date(at);
}

export const registrationSchema = (services: Services) =>
  z.strictObject({
    serial: readWith(readSerial),
    consumerNumber: readWith(readConsumer),
    customerName: text
      .normalize()
      .overwrite(name => name.replace(/\s+/g, ' ').trim())
      .min(1, 'is empty')
      .max(120, 'is over 120 characters')
      .pipe(storableText),
    mobile: readWith(
      given =>
        readMobile(given, services.settings.PHONE_COUNTRY) ??
        new RowProblem(`${quoted(given)} is not a mobile number`),
    ),
    planId: text.trim(),
    decoderKey: keyField(KEY_BYTES).optional(),
    receiptKey: keyField(RECEIPT_KEY_BYTES).optional(),
    openedAt: readWith(given => readOpeningTime(services, given)).optional(),
    openingBalance: decimalField(
      MONEY_PLACES,
      -MOST_MONEY,
      MOST_MONEY,
    ).optional(),
    openingScm: z
      .union([z.string(), z.number().transform(String)])
      .pipe(readWith(readRegister))
      .optional(),
    openingCreditTotal: decimalField(MONEY_PLACES, 0, MOST_MONEY).optional(),
  });

export type Registration = z.output<ReturnType<typeof registrationSchema>>;
