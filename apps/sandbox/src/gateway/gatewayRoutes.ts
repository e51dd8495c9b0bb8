import type { FastifyPluginAsync } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { SimulatedGateway } from './gateway';
import { hostedPageRoutes } from './hostedPageRoutes';
import { merchantRoutes } from './merchantRoutes';

/** All that a real gateway would serve. It runs on any Fastify, under any prefix. */
export const gatewayRoutes =
  (gateway: SimulatedGateway, publicUrl?: string): FastifyPluginAsync =>
  async app => {
    app.setValidatorCompiler(validatorCompiler);
    await app.register(merchantRoutes(gateway, publicUrl));
    await app.register(hostedPageRoutes(gateway));
  };
