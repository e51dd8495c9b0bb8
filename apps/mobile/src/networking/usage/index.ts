import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type {
  Plan,
  Usage,
  UsagePeriod,
} from '@smart-gas-meter/domain/wire/usage';
import type { AccountApi } from '../client';
import { meterPath } from '../meters';

export const fetchUsage = (
  api: AccountApi,
  meterId: string,
  params: { period: UsagePeriod; from: CalendarDate; to: CalendarDate },
) => api.get<Usage>(`${meterPath(meterId)}/usage`, { params });

export const fetchPlan = (api: AccountApi, meterId: string) =>
  api.get<Plan>(`${meterPath(meterId)}/plan`);
