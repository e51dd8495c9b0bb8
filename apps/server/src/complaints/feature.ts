import type { Feature } from '../feature';
import { backOfficeRoutes } from './backOfficeRoutes';
import { closeDueComplaints } from './closing';
import { customerRoutes } from './customerRoutes';
import { photoRoutes } from './photos/routes';
import { dropUnusedPhotos } from './photos/store';

export const complaintsFeature: Feature = {
  name: 'complaints',
  routes(api, services) {
    customerRoutes(api, services);
    backOfficeRoutes(api, services);
    photoRoutes(api, services);
  },
  async sweep(services) {
    await closeDueComplaints(services);
    await dropUnusedPhotos(services);
  },
};
