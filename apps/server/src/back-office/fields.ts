import { readConsumerNumber } from '@smart-gas-meter/domain/consumerNumber';
import { looksBlank, ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import { LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import { isSerial } from '@smart-gas-meter/sts/meterNumber';
import { z } from 'zod';
import { storableText } from '../http/schemas';
import { quoted, readRegister, RowProblem } from '../http/supplierFields';
import type { Services } from '../services';
import { readMobile } from '../users/identifier';

// What staff type, read alike in a call and in a file's row.

const LOST_ZERO = 'a spreadsheet may have dropped a leading zero';

const text = z.string({
  error: ({ input }) => (input === undefined ? 'is missing' : 'must be text'),
});

export const readWith = <Value>(read: (given: string) => Value | RowProblem) =>
  text.max(100).transform((given, context) => {
    const value = read(given.trim());
    if (!(value instanceof RowProblem)) return value;
    context.addIssue({ code: 'custom', message: value.message });
    return z.NEVER;
  });

export const serialField = readWith(given => {
  const serial = ungroupedDigits(given);
  if (isSerial(serial)) return serial;
  const hint = isSerial(`0${serial}`) ? `; ${LOST_ZERO}` : '';
  return new RowProblem(
    `${quoted(given)} is not 11 or 13 digits that end in their check digit${hint}`,
  );
});

export const consumerNumberField = readWith(given => {
  const reading = readConsumerNumber(given);
  if (reading.ok) return reading.consumerNumber;
  const hint = reading.problem === 'TooShort' ? `; ${LOST_ZERO}` : '';
  return new RowProblem(`${quoted(given)} is not 10 to 12 digits${hint}`);
});

export const lineField = (least: number, most: number) =>
  text
    .normalize()
    .overwrite(line =>
      looksBlank(line) ? '' : line.replace(/\s+/g, ' ').trim(),
    )
    .min(least, 'is empty')
    .max(most, `is over ${most} characters`)
    .pipe(storableText.regex(/^\P{Cc}*$/u, 'holds a control character'));

export const nameField = lineField(1, 120);
export const addressField = lineField(0, 200);
export const planField = lineField(1, 100);

export const mobileField = ({ settings }: Services) =>
  readWith(
    given =>
      readMobile(given, settings.PHONE_COUNTRY) ??
      new RowProblem(`${quoted(given)} is not a mobile number`),
  );

const inEnglish = new Intl.DisplayNames('en', { type: 'language' });

export const languageField = readWith(
  given =>
    LANGUAGES.find(code =>
      [code, inEnglish.of(code)?.toLowerCase()].includes(given.toLowerCase()),
    ) ?? new RowProblem(`${quoted(given)} is not ${LANGUAGES.join(' or ')}`),
);

export const registerField = z
  .union([z.string(), z.number().transform(String)])
  .pipe(readWith(readRegister));
