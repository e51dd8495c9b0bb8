import type { Feature } from '../feature';
import { batchRoutes } from './acts/batches';
import { confirmFirstBalances } from './acts/firstBalances';
import { owedListRoute } from './acts/owedList';
import { actRoutes } from './acts/routes';
import { ledgerRoute } from './ledger';
import { linkRoutes } from './links';
import { managementRoutes } from './management/routes';
import { reviewRoutes } from './readingReview';
import { registrationRoutes } from './registration/routes';

export const backOfficeFeature: Feature = {
  name: 'back-office',
  routes(api, services) {
    registrationRoutes(api, services);
    actRoutes(api, services);
    batchRoutes(api, services);
    owedListRoute(api, services);
    linkRoutes(api, services);
    ledgerRoute(api, services);
    reviewRoutes(api, services);
    managementRoutes(api, services);
  },
  sweep: confirmFirstBalances,
};
