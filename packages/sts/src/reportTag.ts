import { createHmac, timingSafeEqual } from 'node:crypto';
import {
  encodeReportBody,
  REPORT_BODY_BYTES,
  REPORT_BYTES,
  type Report,
} from '@smart-gas-meter/domain/meterFrames';

export interface ReportSigner {
  pan: string;
  receiptKey: Uint8Array;
}

function tagOf(signer: ReportSigner, command: Uint8Array, body: Uint8Array) {
  return createHmac('sha256', signer.receiptKey)
    .update(`GMS1${signer.pan}`)
    .update(command)
    .update(body)
    .digest()
    .subarray(0, REPORT_BYTES - REPORT_BODY_BYTES);
}

/** The 51 bytes with which a meter answers `command`. */
export function signReport(
  signer: ReportSigner,
  command: Uint8Array,
  report: Report,
): Buffer {
  const body = encodeReportBody(report);
  return Buffer.concat([body, tagOf(signer, command, body)]);
}

export function isSignedBy(
  signer: ReportSigner,
  command: Uint8Array,
  report: Uint8Array,
): boolean {
  return (
    report.length === REPORT_BYTES &&
    timingSafeEqual(
      tagOf(signer, command, report.subarray(0, REPORT_BODY_BYTES)),
      report.subarray(REPORT_BODY_BYTES),
    )
  );
}
