import type { Feature } from '../feature';
import { issueStatements } from './issue';
import { statementRoutes } from './routes';

export const statementsFeature: Feature = {
  name: 'statements',
  routes: statementRoutes,
  sweep: issueStatements,
};
