import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { withLatestReport, type SyncedMeter } from 'src/sync/provisionalMeter';
import { useCarried } from './useCarried';
import { serverNow } from './useClock';

/** A meter as it stands after any Bluetooth sync that the server's reply does not show yet. */
export function useSyncedMeter(meter: Meter): SyncedMeter;
export function useSyncedMeter(meter?: Meter | null): SyncedMeter | undefined;
export function useSyncedMeter(meter?: Meter | null) {
  const carried = useCarried();
  return meter ? withLatestReport(meter, carried, serverNow()) : undefined;
}
