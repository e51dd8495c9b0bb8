import type { Page } from '@smart-gas-meter/domain/wire/common';
import type {
  CreditToken,
  ReportUpload,
  ReportUploadResult,
  WaitingTokens,
} from '@smart-gas-meter/domain/wire/tokens';
import type { AccountApi, PublicApi } from '../client';

const meterPath = (meterId: string) => `/meters/${encodeURIComponent(meterId)}`;

export const fetchWaitingTokens = (api: AccountApi) =>
  api.get<WaitingTokens>('/waiting-tokens');

export const fetchMeterTokens = (
  api: AccountApi,
  cursor: string | undefined,
  meterId: string,
) =>
  api.get<Page<CreditToken>>(`${meterPath(meterId)}/tokens`, {
    params: { cursor },
  });

export const sendMeterReports = (
  api: AccountApi,
  meterId: string,
  upload: ReportUpload,
) => api.post<ReportUploadResult>(`${meterPath(meterId)}/reports`, upload);

export const sendGuestReports = (
  api: PublicApi,
  paymentId: string,
  upload: ReportUpload,
) =>
  api.post<ReportUploadResult>(
    `/payments/${encodeURIComponent(paymentId)}/reports`,
    upload,
  );
