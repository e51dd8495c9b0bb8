import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { SERVER_TIME_HEADER } from '@smart-gas-meter/domain/wire/common';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Services } from '../services';
import { guardRoutes, type Guards } from './access';
import { isForCustomers, type Api } from './api';
import { readBodies } from './bodies';
import { answerError, answerUnknownPath } from './errors';
import { guardAgainstFloods } from './floodGuard';
import { watchForProxies } from './proxyWatch';
import { replySerializer } from './replies';

type Surroundings = Pick<
  Services,
  'bulkWork' | 'clock' | 'log' | 'metrics' | 'settings'
>;

const BODY_LIMIT_BYTES = 64 * 1024;

/** No reply of the API is a page to run, frame or keep. */
const SAFE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'self'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

function acceptOnlyJson(api: Api): void {
  api.removeContentTypeParser('text/plain');
  api.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}

async function prepareApi(
  api: Api,
  services: Surroundings,
  guards: Guards,
): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(replySerializer);
  acceptOnlyJson(api);
  watchForProxies(api, services);
  api.addHook('onRequest', (request, reply, done) => {
    if (isForCustomers(request.routeOptions.config.access))
      services.bulkWork.noteCustomer();
    reply
      .headers(SAFE_HEADERS)
      .header(SERVER_TIME_HEADER, services.clock.now().toISOString());
    done();
  });
  await api.register(swagger, {
    openapi: {
      info: { title: 'Smart Gas Meter', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  await guardAgainstFloods(api, services.settings.REQUESTS_PER_MINUTE);
  guardRoutes(api, guards);
  api.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { hide: true } },
    () => api.swagger(),
  );
}

/** A connection that was busy when the stop began would otherwise stay open until its client let go. */
function dropConnectionsOnceIdle(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    if (!app.server.listening) return;
    const timer = setInterval(() => app.server.closeIdleConnections(), 100);
    app.server.once('close', () => clearInterval(timer));
  });
}

export function buildApp(
  services: Surroundings,
  guards: Guards,
  addRoutes: (api: Api) => void,
): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    exposeHeadRoutes: false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: services.settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: answerError,
  });
  app.decorate('declaredRoutes', []);
  dropConnectionsOnceIdle(app);
  readBodies(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownPath);
  app.register(async (api: Api) => {
    await prepareApi(api, services, guards);
    addRoutes(api);
  });
  return app;
}
