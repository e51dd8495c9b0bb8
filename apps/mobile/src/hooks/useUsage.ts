import type { UsagePeriod } from '@smart-gas-meter/domain/wire/usage';
import { useEffect } from 'react';
import { accountApi } from 'src/account/api';
import { fetchUsage } from 'src/networking';
import { cachedResource } from 'src/stores/cachedResource';
import { serverNow } from 'src/stores/serverClock';
import { dataOf } from 'src/stores/syncData';
import { syncDataStore } from 'src/stores/syncDataStore';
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

export function useUsage(
  meterId: string,
  period: UsagePeriod,
  stepsBack: number,
) {
  const usage = usageOf(meterId, period, String(stepsBack));
  // Once the meter's log has gone, the server has true days in place of estimates.
  useEffect(
    () =>
      syncDataStore.subscribe((now, before) => {
        const unsent = ({ syncData }: typeof now) =>
          dataOf(syncData, meterId).log?.length;
        if (unsent(before) && !unsent(now)) void usage.refresh();
      }),
    [meterId, usage],
  );
  return useResource(usage);
}
