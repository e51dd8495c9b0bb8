import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Statement } from '@smart-gas-meter/domain/wire/statements';
import { download, eraseDownloads } from 'src/device/files';
import { CallFailure, http, sessionHeaders } from 'src/networking';
import { currentSession } from 'src/stores/session';
import type { Download } from 'src/types/files';
import { notSignedIn, requireSession } from './api';

const TIMEOUT_MS = 30 * SECOND_MS;

/** A Wi-Fi sign-in page, or a download that was cut short, can come with a 200 too. */
const isWholePdf = (content: string) =>
  content.startsWith('%PDF-') && content.trimEnd().endsWith('%%EOF');

const failureFor = (status: number) =>
  status === 429
    ? new CallFailure('refused', 'TooManyTries', status)
    : new CallFailure('fault', undefined, status);

/** Gives only a whole PDF, and only to the session that asked. Anything else is erased. */
export async function downloadInvoice(statement: Statement): Promise<Download> {
  const session = requireSession();
  const file = await download({
    url: http.getUri({ url: statement.pdfUrl }),
    headers: sessionHeaders(session),
    fileName: `gas-invoice-${statement.month}.pdf`,
    timeoutMs: TIMEOUT_MS,
  }).catch(() => null);
  const whole = file?.status === 200 && isWholePdf(await file.read());
  if (currentSession() !== session) {
    await eraseDownloads();
    throw notSignedIn();
  }
  if (!file) throw new CallFailure('offline');
  if (whole) return file;
  await file.erase();
  throw failureFor(file.status);
}
