import type { MeterQuery } from '@smart-gas-meter/domain/consumerNumber';
import type {
  LinkRequest,
  Meter,
  MeterList,
  OwnershipCodeSent,
} from '@smart-gas-meter/domain/wire/meters';
import type { AccountApi } from '../client';

export const meterPath = (meterId: string) =>
  `/meters/${encodeURIComponent(meterId)}`;

export const fetchMeters = async (api: AccountApi) =>
  (await api.get<MeterList>('/meters')).meters;

export const fetchOfferedMeters = async (api: AccountApi) =>
  (await api.get<{ meters: Required<MeterQuery>[] }>('/offered-meters')).meters;

export const requestOwnershipCode = (api: AccountApi, query: MeterQuery) =>
  api.post<OwnershipCodeSent>('/meters/ownership-code', query);

export const linkMeter = (api: AccountApi, request: LinkRequest) =>
  api.post<Meter>('/meters', request);

export const renameMeter = (
  api: AccountApi,
  meterId: string,
  nickname: string | null,
) => api.patch<Meter>(meterPath(meterId), { nickname });

export const unlinkMeter = (api: AccountApi, meterId: string) =>
  api.delete(meterPath(meterId));
