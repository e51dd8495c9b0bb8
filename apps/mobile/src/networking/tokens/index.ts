import type { Page } from '@smart-gas-meter/domain/wire/common';
import type {
  CreditToken,
  ReportUpload,
  ReportUploadResult,
  WaitingTokens,
} from '@smart-gas-meter/domain/wire/tokens';
import { accountApi, publicApi } from '../client';

const meterPath = (meterId: string) => `/meters/${encodeURIComponent(meterId)}`;

export const fetchWaitingTokens = () =>
  accountApi.get<WaitingTokens>('/waiting-tokens');

export const fetchMeterTokens = (cursor: string | undefined, meterId: string) =>
  accountApi.get<Page<CreditToken>>(`${meterPath(meterId)}/tokens`, {
    params: { cursor },
  });

export const sendMeterReports = (meterId: string, upload: ReportUpload) =>
  accountApi.post<ReportUploadResult>(`${meterPath(meterId)}/reports`, upload);

export const sendGuestReports = (paymentId: string, upload: ReportUpload) =>
  publicApi.post<ReportUploadResult>(
    `/payments/${encodeURIComponent(paymentId)}/reports`,
    upload,
  );
