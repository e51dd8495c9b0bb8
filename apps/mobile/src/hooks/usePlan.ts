import { accountApi } from 'src/account/api';
import { fetchPlan } from 'src/networking';
import { cachedResource } from 'src/stores/cachedResource';
import { useResource } from './useResource';

const planOf = cachedResource('plan', (meterId: string) =>
  fetchPlan(accountApi, meterId),
);

export const usePlan = (meterId: string) => useResource(planOf(meterId));
