import { writeFileSync } from 'node:fs';
import { features } from '@smart-gas-meter/server/features';
import { guardsFor } from '@smart-gas-meter/server/guards';
import { buildApp } from '@smart-gas-meter/server/http/app';
import { createLog } from '@smart-gas-meter/server/log';
import type { Services } from '@smart-gas-meter/server/services';
import { readSettings } from '@smart-gas-meter/server/settings';
import { testEnvironment } from '@smart-gas-meter/server/testing/testSettings';
import openapiTypes, { astToString, type OpenAPI3 } from 'openapi-typescript';

// Routes are only declared here, never called, so they need no database.
const services = {
  settings: readSettings({
    ...testEnvironment,
    DATABASE_URL: 'postgres://unused',
  }),
  log: createLog('silent'),
  metrics: { registerMetric() {} },
} as unknown as Services;

const app = buildApp(services, guardsFor(services), api => {
  for (const feature of features) feature.routes?.(api, services);
  api.addHook('onReady', async () => {
    const types = await openapiTypes(api.swagger() as OpenAPI3, {
      defaultNonNullable: false,
    });
    writeFileSync('apps/desk/src/networking/openapi.d.ts', astToString(types));
  });
});
await app.ready();
