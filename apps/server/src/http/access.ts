import { hash, timingSafeEqual } from 'node:crypto';
import { roleCovers, type StaffRole } from '@smart-gas-meter/domain/wire/staff';
import type { FastifyRequest } from 'fastify';
import type { Access, Api } from './api';
import { bearerOf } from './caller';
import { Refusal } from './refusal';

type Guard = (request: FastifyRequest) => Promise<void>;
export type Guards = Record<Exclude<Access, 'public'>, Guard>;

const digest = (text: string) => hash('sha256', text, 'buffer');

export const notBackOffice = () =>
  new Refusal(
    401,
    'NotBackOffice',
    'The back-office key is missing or wrong, or the staff session has ended.',
  );

/** Tells whether a request bears any of the keys that are set. */
export function keyCheck(...keys: (string | undefined)[]) {
  const known = keys.filter(key => key !== undefined).map(digest);
  return (request: FastifyRequest) => {
    const given = digest(bearerOf(request));
    return known.some(key => timingSafeEqual(given, key));
  };
}

const roleGuard =
  (needed: StaffRole): Guard =>
  async ({ actorRole }) => {
    if (roleCovers(actorRole, needed)) return;
    throw new Refusal(
      403,
      'RoleNeeded',
      `This needs the ${needed} role, and yours is ${actorRole}.`,
    );
  };

/** Makes every route declare who may call it, and checks that before its body is read. */
export function guardRoutes(api: Api, guards: Guards): void {
  api.decorateRequest('userId', '');
  api.decorateRequest('actor', '');
  api.decorateRequest('actorRole', 'Agent');
  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} does not say who may call it`);
    const role =
      access === 'backOffice' ? (route.config?.role ?? 'Admin') : undefined;
    api.declaredRoutes.push({
      method: String(route.method),
      url: route.url,
      access,
      role,
    });
    if (access === 'public') return;
    route.schema = {
      security: [{ bearer: [] }],
      description: role && `Staff need at least the ${role} role.`,
      ...route.schema,
    };
    route.onRequest = [
      guards[access],
      role ? roleGuard(role) : [],
      route.onRequest ?? [],
    ].flat();
  });
}
