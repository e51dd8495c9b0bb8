import type { Feature } from '../feature';
import { findingRoutes } from './findings';
import { issueStatements } from './issue';
import { statementRoutes } from './routes';

export const statementsFeature: Feature = {
  name: 'statements',
  routes(api, services) {
    statementRoutes(api, services);
    findingRoutes(api, services);
  },
  sweep: issueStatements,
};
