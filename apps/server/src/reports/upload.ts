import {
  MOST_REPORTS_IN_UPLOAD,
  REPORT_VERDICTS,
  type ReportUpload,
  type ReportUploadResult,
  type SignedExchange,
} from '@smart-gas-meter/domain/wire/tokens';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { requireMeter } from '../supplies/meterRecords';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { takeReports } from './takeReports';

/** Any text passes here: one spoiled exchange is Rejected, and must not hold up a phone's others. */
export const reportUploadSchema = z.object({
  exchanges: z
    .array(z.object({ command: z.string(), report: z.string() }))
    .max(MOST_REPORTS_IN_UPLOAD),
}) satisfies z.ZodType<ReportUpload>;

export const reportUploadResultSchema = z.object({
  verdicts: z.array(z.enum(REPORT_VERDICTS)),
}) satisfies z.ZodType<ReportUploadResult>;

export const takeExchanges = (
  services: Services,
  serial: string,
  exchanges: SignedExchange[],
) =>
  takeReports(
    services,
    'bluetooth',
    exchanges.map(({ command, report }) => ({
      serial,
      message: Buffer.concat([
        Buffer.from(command, 'base64'),
        Buffer.from(report, 'base64'),
      ]),
    })),
  );

/** Takes what a phone carried from a meter. The caller has checked that the phone may speak for it. */
export async function takeUpload(
  services: Services,
  meterId: string,
  { exchanges }: ReportUpload,
): Promise<ReportUploadResult> {
  const { serial } = await requireMeter(services.db, eq(meters.id, meterId));
  return { verdicts: await takeExchanges(services, serial, exchanges) };
}
