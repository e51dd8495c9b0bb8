import type { Feature } from '../feature';
import { deskPages } from '../staff/deskPages';
import { shareCustomerViews } from './customerViews';
import { exportRoutes } from './exports/routes';
import { metersToVisitRoutes, noteSilentDevices } from './metersToVisit';
import { searchRoute } from './search';
import { supplyFileRoute } from './supplyFile';

export const deskFeature: Feature = {
  name: 'desk',
  routes(api, services) {
    deskPages(api);
    shareCustomerViews(api);
    searchRoute(api, services);
    supplyFileRoute(api, services);
    metersToVisitRoutes(api, services);
    exportRoutes(api, services);
  },
  sweep: noteSilentDevices,
};
