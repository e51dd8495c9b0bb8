import { hash, timingSafeEqual } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { requireLink, requireUser } from '../sign-in/sessions';
import type { Access, Api } from './api';
import { bearerOf } from './caller';
import { Refusal } from './refusal';

type Guard = (request: FastifyRequest) => Promise<void>;

const digest = (text: string) => hash('sha256', text, 'buffer');

/** Admits the bearer of any of the keys that are set. */
export function keyGuard(...keys: (string | undefined)[]): Guard {
  const known = keys.filter(key => key !== undefined).map(digest);
  return async request => {
    const given = digest(bearerOf(request));
    if (!known.some(key => timingSafeEqual(given, key))) {
      throw new Refusal(
        401,
        'NotBackOffice',
        'The back-office key is missing or wrong.',
      );
    }
  };
}

function guardsFor(services: Services): Record<Access, Guard | undefined> {
  return {
    public: undefined,
    async signedIn(request) {
      request.userId = await requireUser(services, bearerOf(request));
    },
    async linkedMeter(request) {
      const { meterId } = request.params as { meterId: string };
      request.userId = await requireLink(services, bearerOf(request), meterId);
    },
    backOffice: keyGuard(services.settings.BACKOFFICE_KEY),
  };
}

/** Makes every route declare who may call it, and checks that before its body is read. */
export function guardRoutes(api: Api, services: Services): void {
  const guards = guardsFor(services);
  api.decorateRequest('userId', '');
  api.addHook('onRoute', route => {
    const { access, checkedByHandler } = route.config ?? {};
    if (!access) throw new Error(`${route.url} does not say who may call it`);
    api.declaredRoutes.push({
      method: String(route.method),
      url: route.url,
      access,
    });
    if (access !== 'public')
      route.schema = { security: [{ bearer: [] }], ...route.schema };
    const guard = checkedByHandler ? undefined : guards[access];
    if (guard) route.onRequest = [guard, route.onRequest ?? []].flat();
  });
}
