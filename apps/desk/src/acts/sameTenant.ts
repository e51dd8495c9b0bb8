import { api, dataOf } from '../networking/api';
import type { Supply } from '../networking/records';

const tenantOf = ({ tenancies }: Supply) =>
  tenancies.find(({ closedAt }) => !closedAt)?.meterId;

/** Acts go by consumer number, which a colleague may just have given to a newcomer. */
export const sameTenant = (shown: Supply) => async () => {
  const latest = await dataOf(
    api.GET('/backoffice/supplies/{meterId}', { params: { path: shown } }),
  );
  if (tenantOf(latest) !== tenantOf(shown))
    throw new Error(
      'A move has just been recorded here. Search for the number again.',
    );
};
