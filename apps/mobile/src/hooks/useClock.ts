import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { serverLeadStore, serverNow } from 'src/stores/serverClock';
import { useInFront } from './useConnection';

/** The server's time, read again every `tickMs` while the app is in front. */
export function useClock(tickMs = 30 * SECOND_MS): Date {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const inFront = useInFront();
  useStore(serverLeadStore);
  useEffect(() => {
    if (!inFront) return;
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [inFront, tickMs]);
  return serverNow();
}
