import { UNATTENDED_HEADER } from '@smart-gas-meter/domain/wire/staff';
import { keyCheck, notBackOffice, type Guards } from './http/access';
import { bearerOf } from './http/caller';
import type { Services } from './services';
import { requireLink, requireUser } from './sign-in/sessions';
import { findSignedInMember } from './staff/sessions';

const KEY_HOLDER = { email: 'key', role: 'Admin' } as const;

/** How each kind of access that a route can declare is checked. */
export function guardsFor(services: Services): Guards {
  const { BACKOFFICE_KEY, METRICS_KEY } = services.settings;
  const bearsKey = keyCheck(BACKOFFICE_KEY);
  const mayReadMetrics = keyCheck(BACKOFFICE_KEY, METRICS_KEY);
  return {
    async signedIn(request) {
      request.userId = await requireUser(services, bearerOf(request));
    },
    async linkedMeter(request) {
      const { meterId } = request.params as { meterId: string };
      request.userId = await requireLink(services, bearerOf(request), meterId);
    },
    async backOffice(request) {
      const member = bearsKey(request)
        ? KEY_HOLDER
        : await findSignedInMember(services, bearerOf(request), {
            isAttended: !request.headers[UNATTENDED_HEADER],
          });
      if (!member) throw notBackOffice();
      request.actor = member.email;
      request.actorRole = member.role;
    },
    async metrics(request) {
      if (!mayReadMetrics(request)) throw notBackOffice();
    },
  };
}
