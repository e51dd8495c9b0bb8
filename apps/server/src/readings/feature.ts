import { MOST_READINGS_IN_BATCH } from '@smart-gas-meter/domain/wire/supplierData';
import type { Feature } from '../feature';
import { meterParams } from '../http/schemas';
import { keepPartitionsAhead } from './partitions';
import {
  readingsBatchSchema,
  readingsResultSchema,
  usageQuerySchema,
  usageSchema,
} from './schemas';
import { takeReadings } from './takeReadings';
import { readUsage } from './usage';

export const readingsFeature: Feature = {
  name: 'readings',
  sweep: keepPartitionsAhead,
  routes(api, services) {
    api.get(
      '/meters/:meterId/usage',
      {
        config: { access: 'linkedMeter' },
        schema: {
          summary: 'Gas used and its price, by day, week or month',
          params: meterParams,
          querystring: usageQuerySchema,
          response: { 200: usageSchema },
        },
      },
      ({ params, query }) => readUsage(services, params.meterId, query),
    );

    api.post(
      '/backoffice/readings',
      {
        config: { access: 'backOffice' },
        bodyLimit: MOST_READINGS_IN_BATCH * 400,
        schema: {
          summary: "Take readings from the supplier's own meter system",
          body: readingsBatchSchema,
          response: { 200: readingsResultSchema },
        },
      },
      ({ body }) => takeReadings(services, body.readings),
    );
  },
};
