import { hash, timingSafeEqual } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Access, Api } from './api';
import { bearerOf } from './caller';
import { Refusal } from './refusal';

type Guard = (request: FastifyRequest) => Promise<void>;
export type Guards = Record<Exclude<Access, 'public'>, Guard>;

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

/** Makes every route declare who may call it, and checks that before its body is read. */
export function guardRoutes(api: Api, guards: Guards): void {
  api.decorateRequest('userId', '');
  api.decorateRequest('actor', '');
  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} does not say who may call it`);
    api.declaredRoutes.push({
      method: String(route.method),
      url: route.url,
      access,
    });
    if (access === 'public') return;
    route.schema = { security: [{ bearer: [] }], ...route.schema };
    route.onRequest = [guards[access], route.onRequest ?? []].flat();
  });
}
