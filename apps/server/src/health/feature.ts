import { z } from 'zod';
import type { Feature } from '../feature';
import { Refusal } from '../http/refusal';
import { openProbe } from './probe';

export const healthFeature: Feature = {
  name: 'health',
  routes(api, services) {
    const probe = openProbe(services);
    api.addHook('onClose', probe.close);
    api.route({
      method: ['GET', 'HEAD'],
      url: '/health',
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Whether this instance can serve customers',
        response: {
          200: z.object({ status: z.literal('ok'), meterNetwork: z.boolean() }),
        },
      },
      async handler() {
        if (!(await probe.canWrite())) {
          throw new Refusal(
            503,
            'ServerFault',
            'The database is out of reach, or cannot be written to.',
          );
        }
        // Without the broker, payments still work and credit goes by Bluetooth or keypad.
        return {
          status: 'ok' as const,
          meterNetwork: services.meterNetwork.isConnected(),
        };
      },
    });
  },
};
