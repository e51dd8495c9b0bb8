import type { Feature } from '../feature';
import { meterParams } from '../http/schemas';
import { startNetworkIntake } from './networkIntake';
import { settingsAndLogRoute } from './settingsAndLog';
import { syncRoutes } from './sync';
import {
  reportUploadResultSchema,
  reportUploadSchema,
  takeUpload,
} from './upload';

export const reportsFeature: Feature = {
  name: 'reports',
  start: startNetworkIntake,
  routes(api, services) {
    syncRoutes(api, services);
    settingsAndLogRoute(api, services);
    api.post(
      '/meters/:meterId/reports',
      {
        config: { access: 'linkedMeter' },
        schema: {
          summary: 'Hand in the signed reports of a Bluetooth sync',
          params: meterParams,
          body: reportUploadSchema,
          response: { 200: reportUploadResultSchema },
        },
      },
      ({ params, body }) => takeUpload(services, params.meterId, body),
    );
  },
};
