import { useApi } from '../networking/api';
import { LIVE } from '../networking/cache';

export const useSupply = (meterId: string) =>
  useApi(
    'get',
    '/backoffice/supplies/{meterId}',
    { params: { path: { meterId } } },
    LIVE,
  );
