import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { serverNow } from 'src/stores/serverClock';
import { type SyncedMeter, syncedMeterOf } from 'src/sync/provisionalMeter';
import { useMeterCredit } from './useMeterCredit';

/** A meter as it stands after any sync or payment that the server's reply does not show yet. */
export function useSyncedMeter(meter: Meter): SyncedMeter;
export function useSyncedMeter(meter?: Meter | null): SyncedMeter | undefined;
export function useSyncedMeter(meter?: Meter | null) {
  const credit = useMeterCredit(meter?.id ?? '', meter);
  return meter && credit
    ? syncedMeterOf(meter, credit, serverNow())
    : undefined;
}
