import { HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { useStore } from 'zustand';
import { publicApi } from 'src/account/api';
import { fetchSupplier } from 'src/networking';
import {
  keepSupplier,
  savedHelpline,
  supplierStore,
} from 'src/stores/supplier';
import { useRepeat } from './useRepeat';
import { useAccountId } from './useSession';

/** Null until the server has answered once. */
export const useSupplier = () => useStore(supplierStore, state => state.config);

/** Always there: signed out, offline and on a fresh install. */
export const useHelpline = () => useSupplier()?.helpline ?? savedHelpline();

async function refreshSupplier() {
  const config = await fetchSupplier(publicApi).catch(() => null);
  if (config) keepSupplier(config);
}

export function useSupplierRefresh() {
  const everyMs = useSupplier() ? HOUR_MS : MINUTE_MS;
  useRepeat(refreshSupplier, everyMs, useAccountId());
}
