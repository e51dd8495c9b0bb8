import { MOST_SETTLEMENT_ROWS_IN_BATCH } from '@smart-gas-meter/domain/wire/settlements';
import {
  MOST_METERS_IN_BATCH,
  MOST_READINGS_IN_BATCH,
} from '@smart-gas-meter/domain/wire/supplierData';
import { MOST_ACTS_IN_BATCH } from '@smart-gas-meter/domain/wire/supplyActs';
import { readIdentifier, readKey, readKnownSerial, readText } from './cells';
import { readDecimal } from './numbers';
import type { Column, SheetKind } from './sheetKind';
import { readTime } from './times';

const SERIAL_NAMES = [
  'serial number',
  'meter serial',
  'meter number',
  'meter no',
];

export const READINGS_FILE = {
  columns: {
    serial: { read: readKnownSerial, otherNames: SERIAL_NAMES },
    at: {
      read: readTime,
      otherNames: ['time', 'timestamp', 'date time', 'date', 'reading date'],
    },
    cumulativeScm: {
      read: readDecimal,
      otherNames: ['register', 'reading', 'meter reading'],
    },
  },
  batchSize: MOST_READINGS_IN_BATCH,
  // A late reading has its neighbours judged again, and a batch locks each meter in it.
  orderBy: ['serial', 'at'],
} satisfies SheetKind;

export const SETTLEMENT_FILE = {
  columns: {
    reference: {
      read: readText,
      otherNames: ['merchant reference', 'order id', 'order receipt'],
    },
    amount: {
      read: readDecimal,
      otherNames: ['gross amount', 'transaction amount'],
    },
  },
  batchSize: MOST_SETTLEMENT_ROWS_IN_BATCH,
} satisfies SheetKind;

const consumerNumber = { read: readIdentifier, otherNames: ['consumer no'] };
const serial = { read: readIdentifier, otherNames: SERIAL_NAMES };
const MOBILE_NAMES = ['mobile number', 'mobile no', 'phone'];

const optional = (read: Column['read'], ...otherNames: string[]) =>
  ({ read, otherNames, isOptional: true }) satisfies Column;

const address = optional(readText, 'supply address');
const language = optional(readText);

const DEVICE_COLUMNS = {
  decoderKey: optional(readKey),
  receiptKey: optional(readKey),
  openedAt: optional(readTime, 'opening time', 'opening date'),
  openingBalance: optional(readDecimal, 'balance'),
  openingScm: optional(
    readDecimal,
    'opening register',
    'opening reading',
    'register',
  ),
  openingCreditTotal: optional(readDecimal, 'credit total'),
};

export const STOCK_FILE = {
  columns: { serial, ...DEVICE_COLUMNS },
  batchSize: MOST_METERS_IN_BATCH,
  // Opening figures cannot be given later.
  neverIgnore: /^open|^initial|balance|key/i,
} satisfies SheetKind;

export const METERS_FILE = {
  ...STOCK_FILE,
  columns: {
    consumerNumber,
    customerName: { read: readText, otherNames: ['name', 'consumer name'] },
    mobile: { read: readIdentifier, otherNames: MOBILE_NAMES },
    serial,
    planId: { read: readText, otherNames: ['plan'] },
    ...DEVICE_COLUMNS,
    address,
    language,
    change: optional(readText),
  },
} satisfies SheetKind;

const JOB_COLUMNS = {
  job: {
    read: readIdentifier,
    otherNames: ['job number', 'job no', 'work order'],
  },
  consumerNumber,
  finalScm: optional(readDecimal, 'final register', 'final reading'),
  note: optional(readText, 'remarks'),
};

/** A job is done once, so a figure that was passed over cannot be given later. */
const FINAL_FIGURES = /final|closing|reading|register\b|balance|credit/i;

export const MOVES_FILE = {
  columns: {
    ...JOB_COLUMNS,
    // Both must be in the header, or a slip there would leave every home empty.
    name: { read: readText, otherNames: ['new name', 'newcomer'] },
    mobile: {
      read: readIdentifier,
      otherNames: ['new mobile', ...MOBILE_NAMES],
    },
    address,
    language,
    plan: optional(readText, 'plan id'),
  },
  batchSize: MOST_ACTS_IN_BATCH,
  neverIgnore: FINAL_FIGURES,
} satisfies SheetKind;

export const REPLACEMENTS_FILE = {
  columns: {
    ...JOB_COLUMNS,
    serial: {
      read: readKnownSerial,
      otherNames: ['new serial', 'new meter', ...SERIAL_NAMES],
    },
    finalBalance: optional(readDecimal),
    finalCreditTotal: optional(readDecimal),
  },
  batchSize: MOST_ACTS_IN_BATCH,
  neverIgnore: FINAL_FIGURES,
} satisfies SheetKind;
