import { api } from '../networking/api';
import { LIVE } from '../networking/cache';
import { usePages } from './usePages';

export const STAGES = ['Waiting', 'Resolved', 'Closed'] as const;
export type Stage = (typeof STAGES)[number];

export const useQueue = (status: Stage) =>
  usePages(
    ['complaints', status],
    query =>
      api.GET('/backoffice/complaints', {
        params: { query: { ...query, status } },
      }),
    LIVE,
  );
