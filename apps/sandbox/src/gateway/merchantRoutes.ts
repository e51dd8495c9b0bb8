import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { SimulatedGateway } from './gateway';
import { GatewayError, internalFault } from './gatewayError';
import {
  paymentList,
  paymentListQuery,
  refundList,
  refundListBody,
} from './lists';
import { MERCHANT_ID, paymentResource } from './records';

const resourceId = z.string().regex(/^[\w-]{1,64}$/);
const minorUnits = z.int().positive();
const byId = z.object({ id: z.string() });

const newPayment = z
  .object({
    payment_id: resourceId.optional(),
    amount: minorUnits,
    currency: z.string().regex(/^[A-Z]{3}$/),
    payment_link: z.boolean().default(false),
    metadata: z.record(z.string().max(40), z.string().max(500)).optional(),
    authentication_type: z.enum(['three_ds', 'no_three_ds']).optional(),
    profile_id: z.string().min(1),
    confirm: z.literal(false).optional(),
    description: z.string().max(255).optional(),
    return_url: z.url({ protocol: /^https?$/ }).optional(),
    session_expiry: z.int().min(60).max(7_890_000).default(900),
  })
  .refine(
    body => !body.payment_link || body.return_url,
    'A link needs a return_url',
  );

const newRefund = z.object({
  payment_id: resourceId,
  refund_id: resourceId.optional(),
  amount: minorUnits.optional(),
});

function asGatewayError(error: unknown): GatewayError {
  if (error instanceof GatewayError) return error;
  const isBadInput =
    error instanceof Error &&
    'statusCode' in error &&
    Number(error.statusCode) < 500;
  return isBadInput
    ? new GatewayError(400, 'IR_06', error.message)
    : internalFault();
}

/** The calls that a merchant's server makes. Links start with `publicUrl`, or else the address called. */
export const merchantRoutes =
  (gateway: SimulatedGateway, publicUrl?: string): FastifyPluginAsyncZod =>
  async app => {
    app.setErrorHandler((error, _request, reply) => {
      const { statusCode, body } = asGatewayError(error);
      return reply.code(statusCode).send(body);
    });

    app.addHook('onRequest', async request => {
      if (gateway.switches.down) throw internalFault();
      if (request.headers['api-key'] !== gateway.options.apiKey) {
        const message = 'API key not provided or invalid API key used';
        throw new GatewayError(401, 'IR_01', message);
      }
    });

    app.addHook('onSend', async () => {
      const { delayMs } = gateway.switches;
      if (delayMs) await pause(delayMs, undefined, { ref: false });
    });

    app.post('/payments', { schema: { body: newPayment } }, async request => {
      const { body, protocol, host } = request;
      const payment = await gateway.create(
        {
          id: body.payment_id ?? `pay_${randomUUID()}`,
          description: body.description ?? null,
          amount: body.amount,
          currency: body.currency,
          returnUrl: (body.payment_link && body.return_url) || '',
          metadata: body.metadata,
          authenticationType: body.authentication_type,
        },
        body.session_expiry,
      );
      if (!body.payment_link) return paymentResource(payment);
      const base = `${publicUrl ?? `${protocol}://${host}`}${app.prefix}`;
      return {
        ...paymentResource(payment),
        payment_link: {
          link: `${base}/payment_link/${MERCHANT_ID}/${payment.id}?locale=en`,
          secure_link: null,
          payment_link_id: `plink_${payment.id}`,
        },
      };
    });

    app.get(
      '/payments/list',
      { schema: { querystring: paymentListQuery } },
      async ({ query }) => paymentList(gateway.records(), query),
    );

    app.post(
      '/refunds/list',
      { schema: { body: refundListBody } },
      async ({ body }) => refundList(gateway.records(), body),
    );

    app.get('/payments/:id', { schema: { params: byId } }, async ({ params }) =>
      paymentResource(gateway.payment(params.id)),
    );

    app.post(
      '/payments/:id/cancel',
      { schema: { params: byId } },
      async ({ params }) => paymentResource(await gateway.cancel(params.id)),
    );

    app.post('/refunds', { schema: { body: newRefund } }, ({ body }) =>
      gateway.refund(
        body.payment_id,
        body.refund_id ?? `ref_${randomUUID()}`,
        body.amount,
      ),
    );

    app.get(
      '/refunds/:id',
      {
        schema: {
          params: byId,
          querystring: z.object({ force_sync: z.stringbool().default(false) }),
        },
      },
      ({ params, query }) => gateway.readRefund(params.id, query.force_sync),
    );
  };
