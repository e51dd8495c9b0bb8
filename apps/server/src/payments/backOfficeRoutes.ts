import { z } from 'zod';
import type { Api } from '../http/api';
import { pageLimit, pageOf, storableText } from '../http/schemas';
import type { Services } from '../services';
import {
  creditFigure,
  discrepancySchema,
  paymentFileSchema,
} from './backOfficeSchemas';
import { listDiscrepancies, resolveDiscrepancy } from './discrepancies';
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

const config = { access: 'backOffice' } as const;
const byReference = z.object({
  reference: storableText.overwrite(readReference),
});
const withNote = z.object({ note: storableText.trim().min(1).max(1_000) });
const paging = z.object({ limit: pageLimit, cursor: storableText.optional() });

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
      config,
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
      config,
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
      const { payment } = await findFile(db, reference);
      await refundPayment(services, payment, { ...body, by: actor });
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
        body: withNote.extend({ creditTotal: creditFigure }),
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
      config,
      schema: {
        summary: 'Payments whose credit is not on the meter, oldest first',
        querystring: paging.extend({
          state: z.enum(['Issued', 'Failed']).optional(),
        }),
        response: { 200: pageOf(paymentFileSchema) },
      },
    },
    ({ query }) => listUndelivered(db, query),
  );

  api.get(
    '/backoffice/discrepancies',
    {
      config,
      schema: {
        summary: 'Money at the gateway that our records do not explain',
        querystring: paging,
        response: { 200: pageOf(discrepancySchema) },
      },
    },
    ({ query }) => listDiscrepancies(db, query),
  );

  api.post(
    '/backoffice/discrepancies/:gatewayRef/resolve',
    {
      config,
      schema: {
        summary: 'Record that a discrepancy has been put right at the gateway',
        params: z.object({ gatewayRef: storableText }),
        body: withNote,
        response: { 200: discrepancySchema },
      },
    },
    ({ params, body }) =>
      resolveDiscrepancy(services, params.gatewayRef, body.note),
  );
}
