import { CHECKOUT_RETURN_PATH } from '@smart-gas-meter/domain/wire/payments';
import { z } from 'zod';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { awaitGatewayList } from './gatewayList';
import {
  askForCustomer,
  gatewayUnavailable,
  unlessGatewayFails,
} from './inquiry';
import { settleRefund } from './settleRefund';
import { returnPage } from './returnPage';
import { findByGatewayRef, settle, settleUsualSuccess } from './settle';

const MOST_WEBHOOK_BYTES = 512 * 1024;

const returnQuery = z.object({
  payment_id: z
    .string()
    .regex(/^\w{1,64}$/)
    .optional()
    .catch(undefined),
});

/** What the gateway calls, and where it sends the customer back to. */
export function gatewayRoutes(api: Api, services: Services): void {
  const { gateway } = services;
  // A webhook's signature covers its bytes, and a return's form is not read at all.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  api.post(
    '/webhooks/gateway',
    {
      // Every webhook comes from one address, and a city's would pass the limit meant for one customer.
      config: { access: 'public', rateLimit: false },
      bodyLimit: MOST_WEBHOOK_BYTES,
      schema: {
        summary: "The gateway's signed word on a payment or refund",
        response: { 200: z.object({}) },
      },
    },
    async ({ body, headers }) => {
      const event = Buffer.isBuffer(body) && gateway.readWebhook(body, headers);
      if (!event)
        throw new Refusal(401, 'BadSignature', 'The signature does not match.');
      if (
        event.kind === 'Payment' &&
        (await settleUsualSuccess(services, event.payment))
      )
        return {};
      await awaitGatewayList(services);
      const isTaken = await unlessGatewayFails(services, async () => {
        if (event.kind === 'Payment') await settle(services, event.payment);
        if (event.kind === 'Refund') await settleRefund(services, event.refund);
      });
      if (!isTaken) throw gatewayUnavailable('Send this again.');
      return {};
    },
  );

  api.route({
    method: ['GET', 'POST'],
    url: CHECKOUT_RETURN_PATH,
    config: { access: 'public' },
    schema: {
      summary: "Where the gateway's page returns to; only a cue to ask it",
      querystring: returnQuery,
    },
    async handler({ query: { payment_id: gatewayRef } }, reply) {
      const payment =
        gatewayRef && (await findByGatewayRef(services, gatewayRef));
      if (payment) await askForCustomer(services, payment, 'cue');
      return reply.type('text/html; charset=utf-8').send(returnPage);
    },
  });
}
