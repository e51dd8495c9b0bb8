import { moneyText } from '@smart-gas-meter/domain/money';
import { z } from 'zod';
import type { Feature } from '../feature';
import { decimal, storableText } from '../http/schemas';
import { creditField } from '../http/supplierFields';
import { faultSchema, findFaults, MOST_FAULTS_LISTED } from './faults';
import { acceptUnrecordedCredit } from './unrecordedCredit';

export const auditFeature: Feature = {
  name: 'audit',
  routes(api, services) {
    api.get(
      '/backoffice/audit',
      {
        config: { access: 'backOffice', role: 'Agent' },
        schema: {
          summary: `Where payments, tokens and meters disagree; the first ${MOST_FAULTS_LISTED} faults`,
          response: { 200: z.object({ faults: z.array(faultSchema) }) },
        },
      },
      async () => ({ faults: await findFaults(services.db) }),
    );

    api.post(
      '/backoffice/meters/:serial/accept-credit',
      {
        config: { access: 'backOffice', role: 'Finance' },
        schema: {
          summary: 'Accept credit on a meter that has no token in our records',
          params: z.object({ serial: storableText }),
          body: z.object({ amount: creditField.optional() }).nullish(),
          response: { 200: z.object({ accepted: decimal }) },
        },
      },
      async ({ params, body, actor }) => ({
        accepted: moneyText(
          await acceptUnrecordedCredit(
            services,
            params.serial,
            actor,
            body?.amount,
          ),
        ),
      }),
    );
  },
};
