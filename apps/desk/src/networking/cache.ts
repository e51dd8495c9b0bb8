import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { QueryClient } from '@tanstack/react-query';
import { session } from '../utils/kept';
import { CallFailed } from './api';

/** For what a clerk watches during a call. */
export const LIVE = { refetchInterval: 5 * SECOND_MS };

export const cache: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) =>
        failures < 1 && !(error instanceof CallFailed && error.isRefusal),
    },
    // A change must fail in front of the clerk, and never wait to be sent later.
    mutations: {
      networkMode: 'always',
      onSettled: () => cache.invalidateQueries(),
    },
  },
});

session.watch(() =>
  cache.removeQueries({ predicate: ({ meta }) => !meta?.isPublic }),
);

window.addEventListener('beforeunload', event => {
  if (cache.isMutating()) event.preventDefault();
});
