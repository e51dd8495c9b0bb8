import type { Feature } from '../feature';
import { actionRoutes } from './actionRoutes';
import { memberRoutes } from './memberRoutes';
import { dropLapsedSessions } from './sessions';
import { signInRoutes } from './signInRoutes';

export const staffFeature: Feature = {
  name: 'staff',
  routes(api, services) {
    signInRoutes(api, services);
    memberRoutes(api, services);
    actionRoutes(api, services);
  },
  sweep: dropLapsedSessions,
};
