import { isSerial } from '@smart-gas-meter/sts/meterNumber';
import {
  readDecimal,
  readIdentifier,
  readText,
  type CellReader,
} from './cells';
import type { Column } from './header';
import { readTime } from './times';

const SERIAL_NAMES = [
  'serial number',
  'meter serial',
  'meter number',
  'meter no',
];

/** A spreadsheet drops a leading zero. The length and check digit show when, and the meter must exist. */
const readKnownSerial: CellReader = (cell, conventions) => {
  const serial = readIdentifier(cell, conventions);
  return typeof serial === 'string' && isSerial(`0${serial}`)
    ? `0${serial}`
    : serial;
};

/** A key is a secret, so it is left to the server, whose refusal does not repeat it. */
const readKey: CellReader = cell => cell.replace(/\s/g, '');

const optional = (name: string, read: CellReader, ...otherNames: string[]) => ({
  name,
  read,
  otherNames,
  isOptional: true,
});

export const READING_COLUMNS: Column[] = [
  { name: 'serial', otherNames: SERIAL_NAMES, read: readKnownSerial },
  {
    name: 'at',
    otherNames: ['time', 'timestamp', 'date time', 'date', 'reading date'],
    read: readTime,
  },
  {
    name: 'cumulativeScm',
    otherNames: ['register', 'reading', 'meter reading'],
    read: readDecimal,
  },
];

export const METER_COLUMNS: Column[] = [
  { name: 'consumerNumber', otherNames: ['consumer no'], read: readIdentifier },
  {
    name: 'customerName',
    otherNames: ['name', 'consumer name'],
    read: readText,
  },
  {
    name: 'mobile',
    otherNames: ['mobile number', 'mobile no', 'phone'],
    read: readIdentifier,
  },
  { name: 'serial', otherNames: SERIAL_NAMES, read: readIdentifier },
  { name: 'planId', otherNames: ['plan'], read: readText },
  optional('decoderKey', readKey),
  optional('receiptKey', readKey),
  optional('openedAt', readTime, 'opening time', 'opening date'),
  optional('openingBalance', readDecimal, 'balance'),
  optional(
    'openingScm',
    readDecimal,
    'opening register',
    'opening reading',
    'register',
  ),
  optional('openingCreditTotal', readDecimal, 'credit total'),
];
