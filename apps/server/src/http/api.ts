import type { StaffRole } from '@smart-gas-meter/domain/wire/staff';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Who may call a route. `linkedMeter` needs a session linked to the `:meterId` in the path. */
export type Access =
  'public' | 'signedIn' | 'linkedMeter' | 'backOffice' | 'metrics';

export const isForCustomers = (access?: Access) =>
  access !== 'backOffice' && access !== 'metrics';

export interface DeclaredRoute {
  method: string;
  url: string;
  access: Access;
  role?: StaffRole;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The server refuses to start if an API route leaves this out. */
    access?: Access;
    /** The least role for a `backOffice` route. One that names none is for Admins. */
    role?: StaffRole;
    /** Keeps a `backOffice` POST, such as a preview, out of the action log. */
    changesNothing?: true;
  }
  interface FastifyRequest {
    /** Set on `signedIn` and `linkedMeter` routes. */
    userId: string;
    /** Set on `backOffice` routes: who is acting, as records name them. */
    actor: string;
    actorRole: StaffRole;
  }
  interface FastifyInstance {
    declaredRoutes: DeclaredRoute[];
  }
}
