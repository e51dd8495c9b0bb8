import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { serverNow } from 'src/stores/serverClock';
import { type SyncedMeter, withLatestReport } from 'src/sync/provisionalMeter';
import { useSyncData } from './useSyncData';

/** A meter as it stands after any Bluetooth sync that the server's reply does not show yet. */
export function useSyncedMeter(meter: Meter): SyncedMeter;
export function useSyncedMeter(meter?: Meter | null): SyncedMeter | undefined;
export function useSyncedMeter(meter?: Meter | null) {
  const syncData = useSyncData();
  return meter ? withLatestReport(meter, syncData, serverNow()) : undefined;
}
