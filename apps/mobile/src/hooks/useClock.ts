import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { useEffect, useReducer } from 'react';
import { create } from 'zustand';
import { accountRecord } from './accountRecord';
import { useInFront } from './useConnection';

/** Smaller changes are the network's delay, not a clock that moved. */
const NOTICEABLE_MS = 2 * SECOND_MS;

const savedLead = accountRecord<number>('serverLeadMs', 1);
const useServerLead = create<{ leadMs: number | null }>(() => ({
  leadMs: null,
}));

const serverLeadMs = () =>
  useServerLead.getState().leadMs ?? savedLead.read() ?? 0;

/** The server's time, whatever the phone's clock says. */
export const serverNow = () => new Date(Date.now() + serverLeadMs());

export function noteServerTime(instant: string) {
  const leadMs = Date.parse(instant) - Date.now();
  const differsFrom = (known: number | null) =>
    Math.abs(leadMs - (known ?? 0)) > NOTICEABLE_MS;
  if (differsFrom(serverLeadMs())) useServerLead.setState({ leadMs });
  if (differsFrom(savedLead.read())) savedLead.write(leadMs);
}

/** The server's time, read again every `tickMs` while the app is in front. */
export function useClock(tickMs = 30 * SECOND_MS): Date {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const inFront = useInFront();
  useServerLead();
  useEffect(() => {
    if (!inFront) return;
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [inFront, tickMs]);
  return serverNow();
}
