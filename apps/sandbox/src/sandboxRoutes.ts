import type { FastifyPluginAsync } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { backOfficeWindow } from './controls/backOfficeWindow';
import { gatewayControls } from './controls/gatewayControls';
import { homeControls } from './controls/homeControls';
import { meterControls } from './controls/meterControls';
import { worldControls } from './controls/worldControls';
import { gatewayRoutes } from './gateway/gatewayRoutes';
import { kannelRoutes } from './inbox/kannelRoutes';
import { radioRoutes } from './radio/radioRoutes';
import { SandboxRefusal } from './refusal';
import type { Sandbox } from './sandbox';

const prefix = '/sandbox';
export const GATEWAY_PATH = `${prefix}/gateway`;
export const KANNEL_PATH = `${prefix}/sms`;

interface Host {
  /** The address at which browsers reach these routes. */
  publicUrl: string;
  /** Has the server do all that has fallen due. */
  runSweeps(): Promise<void>;
}

/** Everything under /sandbox. Errors that are not its own go to the host's handler. */
export const sandboxRoutes =
  (sandbox: Sandbox, { runSweeps, publicUrl }: Host): FastifyPluginAsync =>
  async app => {
    const { fleet, gateway, inbox, backOffice, smsPassword } = sandbox;
    app.setValidatorCompiler(validatorCompiler);
    app.setErrorHandler((error, _request, reply) => {
      if (!(error instanceof SandboxRefusal)) throw error;
      const { statusCode, code, message } = error;
      return reply.code(statusCode).send({ code, message });
    });

    await app.register(meterControls(sandbox), { prefix });
    await app.register(homeControls(sandbox), { prefix });
    await app.register(gatewayControls(gateway), { prefix });
    await app.register(worldControls(sandbox, runSweeps), { prefix });
    await app.register(backOfficeWindow(backOffice), { prefix });
    await app.register(gatewayRoutes(gateway, publicUrl), {
      prefix: GATEWAY_PATH,
    });
    await app.register(kannelRoutes(inbox, smsPassword), {
      prefix: KANNEL_PATH,
    });
    await app.register(
      radioRoutes(() => fleet.all().filter(meter => meter.premises.inRange)),
    );
  };
