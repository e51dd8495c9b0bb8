import { MOST_SETTLEMENT_ROWS_IN_BATCH } from '@smart-gas-meter/domain/wire/settlements';
import {
  MOST_METERS_IN_BATCH,
  MOST_READINGS_IN_BATCH,
} from '@smart-gas-meter/domain/wire/supplierData';
import { readIdentifier, readKey, readKnownSerial, readText } from './cells';
import { readDecimal } from './numbers';
import type { SheetKind } from './sheetKind';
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

export const METERS_FILE = {
  columns: {
    consumerNumber: { read: readIdentifier, otherNames: ['consumer no'] },
    customerName: { read: readText, otherNames: ['name', 'consumer name'] },
    mobile: {
      read: readIdentifier,
      otherNames: ['mobile number', 'mobile no', 'phone'],
    },
    serial: { read: readIdentifier, otherNames: SERIAL_NAMES },
    planId: { read: readText, otherNames: ['plan'] },
    decoderKey: { read: readKey, isOptional: true },
    receiptKey: { read: readKey, isOptional: true },
    openedAt: {
      read: readTime,
      otherNames: ['opening time', 'opening date'],
      isOptional: true,
    },
    openingBalance: {
      read: readDecimal,
      otherNames: ['balance'],
      isOptional: true,
    },
    openingScm: {
      read: readDecimal,
      otherNames: ['opening register', 'opening reading', 'register'],
      isOptional: true,
    },
    openingCreditTotal: {
      read: readDecimal,
      otherNames: ['credit total'],
      isOptional: true,
    },
  },
  batchSize: MOST_METERS_IN_BATCH,
  // Opening figures cannot be given later.
  neverIgnore: /^open|^initial|balance|key/i,
} satisfies SheetKind;
