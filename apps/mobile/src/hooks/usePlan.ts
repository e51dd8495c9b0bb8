import { fetchPlan } from 'src/networking/usage';
import { cachedResource } from './cachedResource';
import { useResource } from './useResource';

const planOf = cachedResource('plan', fetchPlan);

export const usePlan = (meterId: string) => useResource(planOf(meterId));
