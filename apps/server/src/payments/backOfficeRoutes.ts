import { z } from 'zod';
import type { Api } from '../http/api';
import { pageOf, paging, storableText } from '../http/schemas';
import { creditField } from '../http/supplierFields';
import type { Services } from '../services';
import { paymentFileSchema, withNote } from './backOfficeSchemas';
import { askGateway, gatewayUnavailable } from './inquiry';
import {
  fileView,
  findFile,
  listUndelivered,
  undeliveredFiles,
} from './paymentFiles';
import { readReference } from './references';
import { refundPayment } from './refunds';
import { closeAsApplied, recordRemoval } from './stranded';

const config = { access: 'backOffice', role: 'Finance' } as const;
const forAgents = { ...config, role: 'Agent' } as const;
const byReference = z.object({
  reference: storableText.overwrite(readReference),
});

export function backOfficeRoutes(api: Api, services: Services): void {
  const { db } = services;
  const fileOf = async (reference: string) =>
    fileView(await findFile(db, reference));
  const aboutOnePayment = {
    params: byReference,
    response: { 200: paymentFileSchema },
  };

  api.get(
    '/backoffice/payments/:reference',
    {
      config: forAgents,
      schema: {
        summary: 'A payment, by the reference that the customer quotes',
        ...aboutOnePayment,
      },
    },
    ({ params }) => fileOf(params.reference),
  );

  api.post(
    '/backoffice/payments/:reference/check',
    {
      config: forAgents,
      schema: {
        summary: 'Ask the gateway about a payment now, however old it is',
        ...aboutOnePayment,
      },
    },
    async ({ params: { reference } }) => {
      const { payment } = await findFile(db, reference);
      if (!(await askGateway(services, payment)))
        throw gatewayUnavailable('Try again shortly.');
      return fileOf(reference);
    },
  );

  api.post(
    '/backoffice/payments/:reference/refund',
    {
      config,
      schema: {
        summary:
          'Refund a payment whose token cannot be delivered and was never applied',
        body: withNote,
        ...aboutOnePayment,
      },
    },
    async ({ params: { reference }, body, actor }) => {
      const file = await findFile(db, reference);
      await refundPayment(services, file, { ...body, by: actor });
      return fileOf(reference);
    },
  );

  api.post(
    '/backoffice/payments/:reference/close',
    {
      config,
      schema: {
        summary:
          "Count a token as delivered, since its meter's lifetime total holds it",
        body: withNote,
        ...aboutOnePayment,
      },
    },
    async ({ params: { reference }, body, actor }) => {
      const { payment } = await findFile(db, reference);
      await closeAsApplied(services, payment, { ...body, by: actor });
      return fileOf(reference);
    },
  );

  api.post(
    '/backoffice/meters/:serial/removal',
    {
      config,
      schema: {
        summary:
          'Record that a dead meter is out of service; gives its undelivered credit',
        params: z.object({ serial: storableText }),
        body: withNote.extend({ creditTotal: creditField }),
        response: {
          200: z.object({ undelivered: z.array(paymentFileSchema) }),
        },
      },
    },
    async ({ params, body }) => {
      const deviceId = await recordRemoval(services, params.serial, body);
      const files = await undeliveredFiles(db, deviceId);
      return { undelivered: files.map(fileView) };
    },
  );

  api.get(
    '/backoffice/undelivered-credit',
    {
      config: forAgents,
      schema: {
        summary: 'Payments whose credit is not on the meter, oldest first',
        querystring: paging.extend({
          state: z.enum(['Issued', 'Failed']).optional(),
          waitingHours: z.coerce.number().min(0).max(100_000).optional(),
        }),
        response: { 200: pageOf(paymentFileSchema) },
      },
    },
    ({ query }) => listUndelivered(services, query),
  );
}
