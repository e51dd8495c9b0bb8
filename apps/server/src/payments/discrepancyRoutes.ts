import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { pageOf, paging, storableText } from '../http/schemas';
import type { Services } from '../services';
import { typedConsumerNumber } from '../supplies/schemas';
import {
  discrepancySchema,
  settledDifferenceSchema,
  withNote,
  type SettledDifference,
} from './backOfficeSchemas';
import {
  creditDiscrepancy,
  findDiscrepancy,
  refundDiscrepancy,
} from './creditOrRefund';
import { listDiscrepancies, resolveDiscrepancy } from './discrepancies';
import { fileView, findFile } from './paymentFiles';
import { findByGatewayRef } from './settle';
import { discrepancies } from './tables';

const params = z.object({ gatewayRef: storableText });

const refundRefused = (advice: string) =>
  new Refusal(
    409,
    'RefundFailed',
    `The gateway refused the refund. Look at it there, then ${advice}.`,
  );

async function outcomeOf(
  services: Services,
  gatewayRef: string,
): Promise<SettledDifference> {
  const { db } = services;
  const ours = await findByGatewayRef(services, gatewayRef);
  if (ours) {
    const payment = fileView(await findFile(db, ours.reference));
    if (payment.status === 'Refunded') return { outcome: 'Refunded', payment };
    if (payment.token || !payment.refund)
      return { outcome: 'Credited', payment };
    if (payment.refund.state === 'Failed')
      throw refundRefused(`refund payment ${payment.reference}`);
    return { outcome: 'RefundStarted', payment };
  }
  const [entry] = await db
    .select()
    .from(discrepancies)
    .where(eq(discrepancies.gatewayRef, gatewayRef));
  if (entry?.resolvedAt) return { outcome: 'Refunded', payment: null };
  if (!entry?.refundingBy) throw refundRefused('try again');
  return { outcome: 'RefundStarted', payment: null };
}

export function discrepancyRoutes(api: Api, services: Services): void {
  const { db } = services;
  const config = { access: 'backOffice', role: 'Finance' } as const;

  api.get(
    '/backoffice/discrepancies',
    {
      config: { ...config, role: 'Agent' },
      schema: {
        summary: 'Money at the gateway that our records do not explain',
        querystring: paging,
        response: { 200: pageOf(discrepancySchema) },
      },
    },
    ({ query }) => listDiscrepancies(db, query),
  );

  api.post(
    '/backoffice/discrepancies/:gatewayRef/credit',
    {
      config,
      schema: {
        summary: 'Credit money that came and made no token',
        params,
        body: withNote.extend({
          consumerNumber: typedConsumerNumber.optional(),
        }),
        response: { 200: settledDifferenceSchema },
      },
    },
    async ({ params, body: { note, consumerNumber }, actor }) => {
      const discrepancy = await findDiscrepancy(db, params.gatewayRef);
      await creditDiscrepancy(
        services,
        discrepancy,
        { by: actor, note },
        consumerNumber,
      );
      return outcomeOf(services, discrepancy.gatewayRef);
    },
  );

  api.post(
    '/backoffice/discrepancies/:gatewayRef/refund',
    {
      config,
      schema: {
        summary: 'Refund money that came and made no token',
        params,
        body: withNote.extend({
          byHand: z.boolean().default(false).meta({
            description:
              'It has been returned at the processor; only record that',
          }),
        }),
        response: { 200: settledDifferenceSchema },
      },
    },
    async ({ params, body: { note, byHand }, actor }) => {
      const discrepancy = await findDiscrepancy(db, params.gatewayRef);
      await refundDiscrepancy(
        services,
        discrepancy,
        { by: actor, note },
        byHand,
      );
      return outcomeOf(services, discrepancy.gatewayRef);
    },
  );

  api.post(
    '/backoffice/discrepancies/:gatewayRef/resolve',
    {
      config,
      schema: {
        summary: 'Record that a discrepancy has been put right at the gateway',
        params,
        body: withNote,
        response: { 200: discrepancySchema },
      },
    },
    ({ params, body }) =>
      resolveDiscrepancy(services, params.gatewayRef, body.note),
  );
}
