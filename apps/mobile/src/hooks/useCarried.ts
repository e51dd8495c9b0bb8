import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { carriedStore, restoreCarried } from 'src/sync/carriedStore';
import { onReportsUploaded, uploadReports } from 'src/sync/outbox';
import { refreshWaitingTokens } from 'src/sync/waitingTokens';
import { refreshCachedTokens } from './useMeterTokens';
import { useRepeat } from './useRepeat';
import { useAccountId } from './useSession';

export const useCarried = () => useStore(carriedStore);

/** Keeps the phone ready to sync with no connection, and empties the outbox when there is one. */
export function useSyncUpkeep() {
  useEffect(() => void restoreCarried(), []);
  useEffect(() => onReportsUploaded(refreshCachedTokens), []);
  useRepeat(uploadReports, 15 * SECOND_MS);
  useRepeat(refreshWaitingTokens, 5 * MINUTE_MS, useAccountId());
}
