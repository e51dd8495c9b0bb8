import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { refreshWaitingTokens } from 'src/account/waitingTokens';
import { restoreSyncData, syncDataStore } from 'src/stores/syncDataStore';
import { uploadReports } from 'src/sync/outbox';
import { useRepeat } from './useRepeat';
import { useAccountId } from './useSession';

export const useSyncData = () => useStore(syncDataStore);

/** Keeps the phone ready to sync with no connection, and empties the outbox when there is one. */
export function useBackgroundSync() {
  useEffect(() => void restoreSyncData(), []);
  useRepeat(uploadReports, 15 * SECOND_MS);
  useRepeat(refreshWaitingTokens, 5 * MINUTE_MS, useAccountId());
}
