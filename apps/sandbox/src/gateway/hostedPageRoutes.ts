import formBody from '@fastify/formbody';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { SimulatedGateway } from './gateway';
import { GatewayError, internalFault } from './gatewayError';
import { bankPage, choicePage, faultPage, resultPage } from './hostedPage';
import { MERCHANT_ID, OUTCOMES, type GatewayPayment } from './records';
import { signatureOf } from './webhooks';

const LINK_PATH = `/payment_link/${MERCHANT_ID}/:id`;
const HTML = 'text/html; charset=utf-8';
const params = z.object({ id: z.string() });
const body = z.object({
  outcome: z.enum(OUTCOMES),
  atBank: z.stringbool().default(false),
});

const isAtBank = ({ status }: GatewayPayment) =>
  status === 'requires_customer_action';

/** Only a return from the bank is signed; upstream's other returns are not. */
function returnUrlOf(payment: GatewayPayment, signingKey?: string): string {
  const pairs: Record<string, string> = {
    payment_id: payment.id,
    status: payment.status,
  };
  if (signingKey) {
    pairs.amount = String(payment.amount);
    const sorted = Object.entries(pairs)
      .map(pair => pair.join('='))
      .sort();
    pairs.signature = signatureOf(signingKey, sorted.join('&'));
    pairs.signature_algorithm = 'HMAC-SHA512';
  }
  const url = new URL(payment.returnUrl);
  Object.entries(pairs).forEach(pair => url.searchParams.set(...pair));
  return url.href;
}

/** The page that the payer sees. Any site may frame it, as upstream allows. */
export const hostedPageRoutes =
  (gateway: SimulatedGateway): FastifyPluginAsyncZod =>
  async app => {
    await app.register(formBody);

    app.addHook('onRequest', async (_request, reply) => {
      reply.headers({
        'cache-control': 'no-store',
        'content-security-policy':
          "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
      });
      if (gateway.switches.down) throw internalFault();
    });

    app.setErrorHandler((error, _request, reply) => {
      const known = error instanceof GatewayError;
      return reply
        .code(known ? error.statusCode : 400)
        .type(HTML)
        .send(
          faultPage(known ? error.message : 'That request was not understood'),
        );
    });

    app.get(LINK_PATH, { schema: { params } }, async (request, reply) => {
      const payment = gateway.payment(request.params.id);
      reply.type(HTML);
      if (isAtBank(payment)) return bankPage(payment);
      return gateway.canBePaid(payment)
        ? choicePage(payment)
        : resultPage(payment, returnUrlOf(payment));
    });

    app.post(
      LINK_PATH,
      { schema: { params, body } },
      async (request, reply) => {
        const { outcome, atBank } = request.body;
        const found = gateway.payment(request.params.id);
        if (atBank && outcome === 'Success' && found.status === 'cancelled')
          await gateway.bankTakesMoney(found.id);
        if (!(atBank ? isAtBank(found) : gateway.canBePaid(found)))
          return reply.redirect(returnUrlOf(found), 303);
        const payment = await gateway.conclude(found.id, outcome);
        if (isAtBank(payment)) return reply.type(HTML).send(bankPage(payment));
        const key =
          outcome === 'Cancelled' ? undefined : gateway.options.webhookKey;
        return reply.redirect(returnUrlOf(payment, key), 303);
      },
    );
  };
