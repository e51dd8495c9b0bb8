import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { useEffect, useSyncExternalStore } from 'react';
import { followWaitingTokens, linkedMeters } from 'src/account/linkedMeters';
import { receiptStore } from 'src/stores/receiptStore';
import { saveSyncData, syncDataStore } from 'src/stores/syncDataStore';
import { uploadReports } from 'src/sync/outbox';
import { prepareSyncs, reasonsToSync } from 'src/sync/preparation';
import { useRepeat } from './useRepeat';
import { useAccountId } from './useSession';

function followStores(onChange: () => void) {
  const stops = [linkedMeters().store, receiptStore, syncDataStore].map(store =>
    store.subscribe(onChange),
  );
  return () => stops.forEach(stop => stop());
}

const reasonIds = () =>
  [...new Set(reasonsToSync().map(({ id }) => id))].sort().join();

/** Keeps the phone ready to sync with no connection, and empties the outbox when there is one. */
export function useBackgroundSync() {
  useEffect(() => void saveSyncData(), []);
  useRepeat(uploadReports, 15 * SECOND_MS);
  useRepeat(followWaitingTokens, 5 * MINUTE_MS, useAccountId());
  useRepeat(
    prepareSyncs,
    5 * MINUTE_MS,
    useSyncExternalStore(followStores, reasonIds),
  );
}
