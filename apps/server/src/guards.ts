import { keyGuard, type Guards } from './http/access';
import { bearerOf } from './http/caller';
import type { Services } from './services';
import { requireLink, requireUser } from './sign-in/sessions';

/** How each kind of access that a route can declare is checked. */
export function guardsFor(services: Services): Guards {
  const { BACKOFFICE_KEY, METRICS_KEY } = services.settings;
  const requireKey = keyGuard(BACKOFFICE_KEY);
  return {
    async signedIn(request) {
      request.userId = await requireUser(services, bearerOf(request));
    },
    async linkedMeter(request) {
      const { meterId } = request.params as { meterId: string };
      request.userId = await requireLink(services, bearerOf(request), meterId);
    },
    async backOffice(request) {
      await requireKey(request);
      request.actor = 'key';
    },
    metrics: keyGuard(BACKOFFICE_KEY, METRICS_KEY),
  };
}
