import type { UsagePeriod } from '@smart-gas-meter/domain/wire/usage';
import { accountApi } from 'src/account/api';
import { fetchUsage } from 'src/networking';
import { cachedResource } from 'src/stores/cachedResource';
import { serverNow } from 'src/stores/serverClock';
import { usageWindow } from 'src/utils/usageWindow';
import { supplierMoment } from 'src/wording/dates';
import { useResource } from './useResource';

export const windowNow = (period: UsagePeriod, stepsBack: number) =>
  usageWindow(period, stepsBack, supplierMoment(serverNow()));

/** Kept by steps back and not by date, so that yesterday's copy is still found offline today. */
const usageOf = cachedResource(
  'usage',
  (meterId: string, period: UsagePeriod, stepsBack: string) =>
    fetchUsage(accountApi, meterId, {
      period,
      ...windowNow(period, Number(stepsBack)),
    }),
);

export const useUsage = (
  meterId: string,
  period: UsagePeriod,
  stepsBack: number,
) => useResource(usageOf(meterId, period, String(stepsBack)));
