import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { useEffect } from 'react';
import { followWaitingTokens } from 'src/account/linkedMeters';
import { saveSyncData } from 'src/stores/syncDataStore';
import { uploadReports } from 'src/sync/outbox';
import { useRepeat } from './useRepeat';
import { useAccountId } from './useSession';

/** Keeps the phone ready to sync with no connection, and empties the outbox when there is one. */
export function useBackgroundSync() {
  useEffect(() => void saveSyncData(), []);
  useRepeat(uploadReports, 15 * SECOND_MS);
  useRepeat(followWaitingTokens, 5 * MINUTE_MS, useAccountId());
}
