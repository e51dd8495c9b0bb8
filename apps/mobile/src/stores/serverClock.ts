import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { createStore } from 'zustand';
import { accountRecord } from './accountRecord';

/** Smaller changes are the network's delay, not a clock that moved. */
const NOTICEABLE_MS = 2 * SECOND_MS;

const savedLead = accountRecord<number>('serverLeadMs');
export const serverLeadStore = createStore<{ leadMs: number | null }>(() => ({
  leadMs: null,
}));

const serverLeadMs = () =>
  serverLeadStore.getState().leadMs ?? savedLead.read() ?? 0;

/** The server's time, whatever the phone's clock says. */
export const serverNow = () => new Date(Date.now() + serverLeadMs());

export function noteServerTime(instant: string) {
  const leadMs = Date.parse(instant) - Date.now();
  const differsFrom = (known: number | null) =>
    Math.abs(leadMs - (known ?? 0)) > NOTICEABLE_MS;
  if (differsFrom(serverLeadMs())) serverLeadStore.setState({ leadMs });
  if (differsFrom(savedLead.read())) savedLead.write(leadMs);
}
