import type {
  LinkRequest,
  Meter,
  MeterList,
  OwnershipCodeSent,
} from '@smart-gas-meter/domain/wire/meters';
import { accountApi } from '../client';

export const fetchMeters = async () =>
  (await accountApi.get<MeterList>('/meters')).meters;

export const requestOwnershipCode = (consumerNumber: string) =>
  accountApi.post<OwnershipCodeSent>('/meters/ownership-code', {
    consumerNumber,
  });

export const linkMeter = (request: LinkRequest) =>
  accountApi.post<Meter>('/meters', request);

export const renameMeter = (meterId: string, nickname: string | null) =>
  accountApi.patch<Meter>(`/meters/${meterId}`, { nickname });

export const unlinkMeter = (meterId: string) =>
  accountApi.delete(`/meters/${meterId}`);
