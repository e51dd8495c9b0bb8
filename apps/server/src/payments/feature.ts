import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { backOfficeRoutes } from './backOfficeRoutes';
import { gatewayRoutes } from './gatewayRoutes';
import { historyRoute } from './history';
import { customerRoutes } from './routes';
import { askAboutDuePayments, completeDueRefunds } from './sweep';

export const paymentsFeature: Feature = {
  name: 'payments',
  routes(api, services) {
    customerRoutes(api, services);
    historyRoute(api, services);
    backOfficeRoutes(api, services);
    api.register(async (scope: Api) => gatewayRoutes(scope, services));
  },
  async sweep(services) {
    await askAboutDuePayments(services);
    await completeDueRefunds(services);
  },
};
