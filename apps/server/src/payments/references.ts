import { randomBytes } from 'node:crypto';
import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';

/** Crockford's base 32, which has no letters that are misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const randomText = (length: number) =>
  Array.from(randomBytes(length), byte => ALPHABET[byte % 32]).join('');

/** Short enough to read out to a helpline. It opens nothing by itself. */
export const newReference = () => randomText(10);

/** Part of the checkout page's address, so it must not be guessable. */
export const newGatewayRef = () => `pay_${randomText(26)}`;

/** The same for each try of one attempt, even after a restore, so the gateway cannot pay twice. */
export const refundRefOf = (reference: string, attempt: number) =>
  `ref_${reference}_${attempt}`;

/** A reference as it was heard or typed. */
export const readReference = (typed: string) =>
  ungroupedDigits(typed)
    .toUpperCase()
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
