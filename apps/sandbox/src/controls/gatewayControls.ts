import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { SimulatedGateway } from '../gateway/gateway';
import { settlementFile } from '../gateway/lists';
import { OUTCOMES, REFUND_STATUSES } from '../gateway/records';
import { SandboxRefusal } from '../refusal';
import { decimalInput } from './decimalInput';
import { MINOR_UNIT_PLACES, paymentView } from './views';

const verdict = {
  params: z.object({ reference: z.string() }),
  body: z.object({
    outcome: z.enum(OUTCOMES),
    webhooks: z.int().min(0).max(100).default(1),
    /** To play a gateway that took another sum than it was asked for. */
    amountReceived: decimalInput(MINOR_UNIT_PLACES, 0, 9_999_999).optional(),
  }),
};

const switches = z
  .strictObject({
    down: z.boolean(),
    delayMs: z.int().min(0).max(60_000),
    loseWebhooks: z.boolean(),
    refundStatus: z.enum(REFUND_STATUSES),
  })
  .partial();

export const gatewayControls =
  (gateway: SimulatedGateway): FastifyPluginAsyncZod =>
  async app => {
    function idOf(reference: string): string {
      const found = gateway
        .all()
        .findLast(({ description }) => description === reference);
      if (found) return found.id;
      const message = 'The gateway has no payment with that reference.';
      throw new SandboxRefusal(404, 'PaymentNotFound', message);
    }

    app.get('/payments', async () => ({
      payments: gateway.all().map(paymentView).reverse(),
    }));

    app.post(
      '/payments/:reference',
      { schema: verdict },
      async ({ params, body }) => {
        const payment = await gateway.setOutcome(
          idOf(params.reference),
          body.outcome,
          body.amountReceived,
        );
        const acknowledged = await gateway.announce(payment, body.webhooks);
        return { ...paymentView(payment), acknowledged };
      },
    );

    app.post(
      '/payments/:reference/bank-takes-money',
      { schema: { params: verdict.params } },
      async ({ params }) =>
        paymentView(await gateway.bankTakesMoney(idOf(params.reference))),
    );

    app.get('/settlement.csv', (_request, reply) =>
      reply.type('text/csv').send(settlementFile(gateway.all())),
    );

    app.patch('/gateway', { schema: { body: switches } }, async ({ body }) => {
      await gateway.setSwitches(body);
      return gateway.switches;
    });
  };
