import {
  serializerCompiler,
  validatorCompiler,
  type FastifyPluginAsyncZod,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { AirFault, Airwaves, type RadioMeter } from './airwaves';

const LINKS = '/sandbox/radio/links';
const ofLink = z.object({ linkId: z.string() });
const ofCharacteristic = ofLink.extend({ characteristic: z.string() });

const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

/** Stands in for the air between the app's preview and the simulated meters. */
export const radioRoutes =
  (metersInRange: () => Iterable<RadioMeter>): FastifyPluginAsyncZod =>
  async app => {
    const air = new Airwaves(metersInRange);
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler((error, _request, reply) => {
      if (!(error instanceof AirFault)) throw error;
      return reply.code(409).send({ code: error.code, message: error.message });
    });

    app.get('/sandbox/radio/advertisements', async () => ({
      devices: air.advertisements().map(({ deviceId, serviceData }) => ({
        deviceId,
        serviceData: base64(serviceData),
      })),
    }));

    app.post(
      LINKS,
      { schema: { body: z.object({ deviceId: z.string() }) } },
      async ({ body }) => ({ linkId: air.connect(body.deviceId) }),
    );

    app.get(
      `${LINKS}/:linkId/:characteristic`,
      { schema: { params: ofCharacteristic } },
      async ({ params }) => ({
        value: base64(air.read(params.linkId, params.characteristic)),
      }),
    );

    app.put(
      `${LINKS}/:linkId/:characteristic`,
      {
        schema: {
          params: ofCharacteristic,
          body: z.object({ value: z.base64() }),
        },
      },
      async ({ params, body }, reply) => {
        const value = Buffer.from(body.value, 'base64');
        await air.write(params.linkId, params.characteristic, value);
        return reply.code(204).send();
      },
    );

    app.delete(
      `${LINKS}/:linkId`,
      { schema: { params: ofLink } },
      async ({ params }, reply) => {
        air.disconnect(params.linkId);
        return reply.code(204).send();
      },
    );
  };
