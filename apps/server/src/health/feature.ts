import { z } from 'zod';
import type { Feature } from '../feature';
import { Refusal } from '../http/refusal';

export const healthFeature: Feature = {
  name: 'health',
  routes(api, { db, meterNetwork }) {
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
        await db.$client.query('select 1').catch(() => {
          throw new Refusal(
            503,
            'ServerFault',
            'The database is out of reach.',
          );
        });
        // Without the broker, payments still work and credit goes by Bluetooth or keypad.
        return {
          status: 'ok' as const,
          meterNetwork: meterNetwork.isConnected(),
        };
      },
    });
  },
};
