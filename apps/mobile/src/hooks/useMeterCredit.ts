import type { CreditView } from '@smart-gas-meter/domain/wire/creditView';
import { useStore } from 'zustand';
import { linkedMeters } from 'src/account/linkedMeters';
import { type MeterCredit, meterCredit } from 'src/account/meterCredit';
import { receiptStore } from 'src/stores/receiptStore';
import { syncDataStore } from 'src/stores/syncDataStore';

/** Where a meter's money is, following every store that can move it. */
export function useMeterCredit(meterId: string, view: CreditView): MeterCredit;
export function useMeterCredit(
  meterId: string,
  view?: CreditView | null,
): MeterCredit | null;
export function useMeterCredit(meterId: string, view?: CreditView | null) {
  useStore(linkedMeters().store);
  useStore(receiptStore);
  useStore(syncDataStore);
  return meterCredit(meterId, view);
}
