import type { SupplierConfig } from '@smart-gas-meter/domain/wire/common';
import { createStore } from 'zustand';
import { buildSettings } from 'src/config/buildSettings';
import { storedRecord } from 'src/utils/records';
import { accountRecord } from './accountRecord';
import { heldReceipts } from './receiptStore';

const savedConfig = accountRecord<SupplierConfig>('supplier');
/** Kept for guests too, but only once the number built into the app is out of date. */
const newerHelpline = storedRecord<string>('helpline');

export const supplierStore = createStore<{ config: SupplierConfig | null }>(
  () => ({
    config: null,
  }),
);

export const restoreSupplier = () =>
  supplierStore.setState({ config: savedConfig.read() });

export const savedHelpline = () =>
  newerHelpline.read() ?? buildSettings.helpline;

/** The phone's own offset stands in until the supplier's is known. */
export const supplierOffsetMinutes = () =>
  supplierStore.getState().config?.utcOffsetMinutes ??
  heldReceipts()[0]?.utcOffsetMinutes ??
  -new Date().getTimezoneOffset();

export function keepSupplier(config: SupplierConfig) {
  savedConfig.write(config);
  if (config.helpline === buildSettings.helpline) newerHelpline.erase();
  else newerHelpline.write(config.helpline);
  supplierStore.setState({ config });
}
