import { createCipheriv, createHmac, timingSafeEqual } from 'node:crypto';
import {
  decodeSettings,
  encodeSettings,
  type MeterSettings,
} from '@smart-gas-meter/domain/meterSettings';
import type { ReportSigner } from './reportTag';

const TAG_BYTES = 16;

/** Its label differs from a report's, so nothing that a meter signs can pass as settings. */
const tagOf = (meter: ReportSigner, body: Uint8Array) =>
  createHmac('sha256', meter.receiptKey)
    .update(`GMC1${meter.pan}`)
    .update(body)
    .digest()
    .subarray(0, TAG_BYTES);

/** Its own inverse. Any phone may carry settings, and their totals tell of earlier customers. */
function encipher(meter: ReportSigner, tag: Uint8Array, bytes: Uint8Array) {
  const key = createHmac('sha256', meter.receiptKey).update('GME1').digest();
  return createCipheriv('aes-256-ctr', key, tag).update(bytes);
}

/** The settings message for one meter. */
export function signSettings(
  meter: ReportSigner,
  settings: MeterSettings,
): Buffer {
  const body = encodeSettings(settings);
  const tag = tagOf(meter, body);
  return Buffer.concat([encipher(meter, tag, body), tag]);
}

/** Null unless the message was signed for this meter. */
export function openSettings(
  meter: ReportSigner,
  message: Uint8Array,
): MeterSettings | null {
  if (message.length <= TAG_BYTES) return null;
  const tag = message.subarray(-TAG_BYTES);
  const body = encipher(meter, tag, message.subarray(0, -TAG_BYTES));
  return timingSafeEqual(tagOf(meter, body), tag) ? decodeSettings(body) : null;
}
