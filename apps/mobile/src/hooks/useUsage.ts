import type { UsagePeriod } from '@smart-gas-meter/domain/wire/usage';
import { fetchUsage } from 'src/networking/usage';
import { supplierMoment } from 'src/utils/format';
import { usageWindow } from 'src/utils/usageWindow';
import { cachedResource } from './cachedResource';
import { serverNow } from './useClock';
import { useResource } from './useResource';

export const windowNow = (period: UsagePeriod, stepsBack: number) =>
  usageWindow(period, stepsBack, supplierMoment(serverNow()));

/** Kept by steps back and not by date, so that yesterday's copy is still found offline today. */
const usageOf = cachedResource(
  'usage',
  (meterId: string, period: UsagePeriod, stepsBack: string) =>
    fetchUsage(meterId, { period, ...windowNow(period, Number(stepsBack)) }),
);

export const useUsage = (
  meterId: string,
  period: UsagePeriod,
  stepsBack: number,
) => useResource(usageOf(meterId, period, String(stepsBack)));
