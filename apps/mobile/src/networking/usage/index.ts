import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type {
  Plan,
  Usage,
  UsagePeriod,
} from '@smart-gas-meter/domain/wire/usage';
import { accountApi } from '../client';

export const fetchUsage = (
  meterId: string,
  params: { period: UsagePeriod; from: CalendarDate; to: CalendarDate },
) =>
  accountApi.get<Usage>(`/meters/${encodeURIComponent(meterId)}/usage`, {
    params,
  });

export const fetchPlan = (meterId: string) =>
  accountApi.get<Plan>(`/meters/${encodeURIComponent(meterId)}/plan`);
