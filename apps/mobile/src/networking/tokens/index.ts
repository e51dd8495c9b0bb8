import type { SettingsAndLog } from '@smart-gas-meter/domain/wire/management';
import type { Page } from '@smart-gas-meter/domain/wire/common';
import type {
  CreditToken,
  SyncChallenge,
  SyncReply,
  SyncRequest,
  WaitingTokens,
} from '@smart-gas-meter/domain/wire/tokens';
import type { AccountApi, PublicApi } from '../client';
import { meterPath } from '../meters';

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

/** A report that answers this nonce shows the server that the phone is beside the meter now. */
export const fetchChallenge = (api: PublicApi, meterId: string) =>
  api.post<SyncChallenge>('/quickpay/challenge', { meterId });

export const sendReports = (api: PublicApi, request: SyncRequest) =>
  api.post<SyncReply>('/quickpay/sync', request);

export const fetchSettingsAndLog = (api: PublicApi, meterId: string) =>
  api.post<SettingsAndLog>('/quickpay/settings', { meterId });
