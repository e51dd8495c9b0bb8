import { hash, randomBytes } from 'node:crypto';
import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';

/** Crockford's base 32, which has no letters that are misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const textOf = (bytes: Uint8Array) =>
  Array.from(bytes, byte => ALPHABET[byte % 32]).join('');

const digestOf = (text: string) =>
  textOf(hash('sha256', text, 'buffer').subarray(0, 26));

/** Short enough to read out to a helpline. It opens nothing by itself. */
export const newReference = () => textOf(randomBytes(10));

/** One-way, so the gateway never learns a receipt's key, yet that key finds a payment that was rebuilt. */
export const gatewayRefOf = (paymentId: string) =>
  `pay_${digestOf(paymentId.toLowerCase())}`;

/** From the request, so that cash sent again after a restore is known for the same. */
export const counterRefOf = (requestId: string) =>
  gatewayRefOf(`counter ${requestId}`);

export const tidRecordRefOf = (purpose: string) => `tid_${digestOf(purpose)}`;

/** The same for each try of one attempt, even after a restore, so the gateway cannot pay twice. */
export const refundRefOf = (reference: string, attempt: number) =>
  `ref_${reference}_${attempt}`;

/** Stands in for a reference in the refund of money that has no payment here. */
export const shortRefOf = (gatewayRef: string) =>
  digestOf(gatewayRef).slice(0, 16);

/** Which of our attempts a refund is; undefined for one that somebody made at the gateway. */
export function attemptIn(refundRef: string, reference: string) {
  const attempt = Number(/_(\d{1,6})$/.exec(refundRef)?.[1]);
  return attempt && refundRef === refundRefOf(reference, attempt)
    ? attempt
    : undefined;
}

/** A reference as it was heard or typed. */
export const readReference = (typed: string) =>
  ungroupedDigits(typed)
    .toUpperCase()
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');

/** A processor's file names a payment by our reference or by the gateway's. */
export function readEitherReference(typed: string): string {
  const ours = readReference(typed);
  return /^[0-9A-Z]{10}$/.test(ours) ? ours : typed;
}
