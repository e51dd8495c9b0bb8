import { createHmac } from 'node:crypto';
import { KEY_BYTES } from './misty1';
import { BASE_YEAR, type BaseYear } from './tid';

export const VENDING_KEY_BYTES = 20;

export interface KeyAttributes {
  pan: string;
  /** Six digits. */
  supplyGroupCode: string;
  baseYear?: BaseYear;
  /** Two digits. It is part of the key, so it must never follow the customer's plan. */
  tariffIndex?: string;
  keyRevision?: number;
}

const KEY_ALGORITHM = '04';
const ENCRYPTION_ALGORITHM = '11';
const KEY_UNIQUE_TO_METER = '2';

/** A count, then each field behind its length. */
const fieldList = (fields: string[]) =>
  Buffer.from([
    fields.length,
    ...fields.flatMap(field => [field.length, ...Buffer.from(field)]),
  ]);

/** One meter's key under a supplier's vending key, by DKGA04. */
export function deriveDecoderKey(
  vendingKey: Uint8Array,
  {
    pan,
    supplyGroupCode,
    baseYear = BASE_YEAR,
    tariffIndex = '01',
    keyRevision = 1,
  }: KeyAttributes,
): Buffer {
  if (vendingKey.length !== VENDING_KEY_BYTES) {
    throw new RangeError(`A vending key has ${VENDING_KEY_BYTES} bytes`);
  }
  const baseDate = String(baseYear).slice(2);
  const revision = String(keyRevision);
  return createHmac('sha256', vendingKey)
    .update(
      fieldList([KEY_ALGORITHM, baseDate, ENCRYPTION_ALGORITHM, tariffIndex]),
    )
    .update(Uint8Array.of(0))
    .update(fieldList([supplyGroupCode, KEY_UNIQUE_TO_METER, revision, pan]))
    .update(Uint8Array.of(0, 0, 0, KEY_BYTES * 8))
    .digest()
    .subarray(0, KEY_BYTES);
}
