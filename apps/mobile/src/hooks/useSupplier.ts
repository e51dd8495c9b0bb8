import { HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { SupplierConfig } from '@smart-gas-meter/domain/wire/common';
import { create } from 'zustand';
import { buildSettings } from 'src/config/buildSettings';
import { fetchSupplier } from 'src/networking/supplier';
import { storedRecord } from 'src/utils/records';
import { accountRecord } from './accountRecord';
import { useRepeat } from './useRepeat';
import { useAccountId } from './useSession';

const savedConfig = accountRecord<SupplierConfig>('supplier', 1);
/** Kept for guests too, but only once the number built into the app is out of date. */
const newerHelpline = storedRecord<string>('helpline', 1);

const useConfig = create<{ config: SupplierConfig | null }>(() => ({
  config: null,
}));

export const restoreSupplier = () =>
  useConfig.setState({ config: savedConfig.read() });

/** Null until the server has answered once. */
export const useSupplier = () => useConfig(state => state.config);

/** Always there: signed out, offline and on a fresh install. */
export const useHelpline = () =>
  useSupplier()?.helpline ?? newerHelpline.read() ?? buildSettings.helpline;

/** The phone's own offset stands in until the supplier's is known. */
export const supplierOffsetMinutes = () =>
  useConfig.getState().config?.utcOffsetMinutes ??
  -new Date().getTimezoneOffset();

async function refreshSupplier() {
  const config = await fetchSupplier().catch(() => null);
  if (!config) return;
  savedConfig.write(config);
  if (config.helpline === buildSettings.helpline) newerHelpline.erase();
  else newerHelpline.write(config.helpline);
  useConfig.setState({ config });
}

export function useSupplierRefresh() {
  const everyMs = useSupplier() ? HOUR_MS : MINUTE_MS;
  useRepeat(refreshSupplier, everyMs, useAccountId());
}
