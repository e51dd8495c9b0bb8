import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Instant } from '@smart-gas-meter/domain/wire/common';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { CallFailure } from 'src/networking';
import type { Resource } from 'src/stores/cachedResource';
import { useOnline } from './useConnection';
import { useRepeat } from './useRepeat';

const RETRY_MS = 15 * SECOND_MS;
const OFFLINE = new CallFailure('offline');

export interface ResourceStatus {
  updatedAt: Instant | null;
  /** Why what is held may be old, or why nothing is. Set whenever the phone is offline. */
  failure: CallFailure | null;
  /** True only during a refresh that the customer asked for. */
  refreshing: boolean;
  refresh(): Promise<void>;
}

export interface ShownResource<Data> extends ResourceStatus {
  data: Data | null;
}

/**
 * Gives the stored copy in the first render, and refreshes it when the screen
 * comes into view, on reconnecting, on coming back to the app and every `everyMs`.
 */
export function useResource<Data>(
  resource: Resource<Data>,
  everyMs = 5 * MINUTE_MS,
): ShownResource<Data> {
  const state = useStore(resource.store);
  const held = useMemo(
    () => state.held ?? resource.peek(),
    [state.held, resource],
  );
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const mayPass = state.failure !== null && state.failure.kind !== 'refused';
  const pauseMs = mayPass ? Math.min(everyMs, RETRY_MS) : everyMs;
  useRepeat(resource.refresh, useIsFocused() ? pauseMs : null, resource);

  return {
    data: held?.data ?? null,
    updatedAt: held?.updatedAt ?? null,
    failure: online ? state.failure : OFFLINE,
    refreshing: refreshing && online,
    async refresh() {
      setRefreshing(true);
      await resource.refresh();
      setRefreshing(false);
    },
  };
}
