import type { Api } from '../http/api';

const SHARED = ['payments', 'usage', 'statements', 'statements/:month/pdf'];

/**
 * Serves these reads of a customer's to staff as well, by the same handlers, so
 * that both ends of a call see one thing. It must come before their routes.
 */
export function shareCustomerViews(api: Api): void {
  api.addHook('onRoute', ({ method, url, schema, handler }) => {
    const view = SHARED.find(path => url === `/meters/:meterId/${path}`);
    if (!view || method !== 'GET') return;
    api.route({
      method,
      url: `/backoffice/supplies/:meterId/${view}`,
      config: { access: 'backOffice', role: 'Agent' },
      schema,
      handler,
    });
  });
}
