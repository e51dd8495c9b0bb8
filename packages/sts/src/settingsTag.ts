import { createHmac, timingSafeEqual } from 'node:crypto';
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

/** The settings message for one meter. */
export function signSettings(
  meter: ReportSigner,
  settings: MeterSettings,
): Buffer {
  const body = encodeSettings(settings);
  return Buffer.concat([body, tagOf(meter, body)]);
}

/** Null unless the message was signed for this meter. */
export function openSettings(
  meter: ReportSigner,
  message: Uint8Array,
): MeterSettings | null {
  const body = message.subarray(0, -TAG_BYTES);
  const settings = decodeSettings(body);
  const tag = message.subarray(-TAG_BYTES);
  return settings && timingSafeEqual(tagOf(meter, body), tag) ? settings : null;
}
