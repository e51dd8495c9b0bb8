import { z } from 'zod';
import type { Api } from '../http/api';
import { addressOf, bearerOf } from '../http/caller';
import { meterQuerySchema } from '../supplies/schemas';
import {
  reportUploadResultSchema,
  reportUploadSchema,
  takeUpload,
} from '../reports/upload';
import type { Services } from '../services';
import { requireLink } from '../sign-in/sessions';
import { awaitGatewayList, noteLastPayment } from './gatewayList';
import { askForCustomer, cancelPayment } from './inquiry';
import { lookUpMeter } from './lookup';
import { openReceipt, paymentView, readReceipt } from './receipt';
import {
  paymentRequestSchema,
  paymentSchema,
  quickPayMeterSchema,
} from './schemas';
import { startPayment } from './start';

const paymentParams = z.object({ id: z.string() });

/** Public, because a guest has no session. Each handler checks the one that a signed-in payment needs. */
export function customerRoutes(api: Api, services: Services): void {
  const { clock } = services;
  const config = { access: 'public' } as const;
  const viewAfresh = async (id: string) =>
    paymentView(await readReceipt(services, id), clock.now());

  api.post(
    '/quickpay/lookup',
    {
      config,
      schema: {
        summary: 'What a guest may know of a meter, by its consumer number',
        body: meterQuerySchema,
        response: { 200: quickPayMeterSchema },
      },
    },
    request => lookUpMeter(services, addressOf(request), request.body),
  );

  api.post(
    '/payments',
    {
      config,
      schema: {
        summary: 'Start a payment; the same request id gives the same payment',
        body: paymentRequestSchema,
        response: { 200: paymentSchema },
      },
    },
    async request => {
      const { body } = request;
      const userId = body.guest
        ? null
        : await requireLink(services, bearerOf(request), body.meterId);
      const address = addressOf(request);
      await awaitGatewayList(services);
      const id = await startPayment(services, { ...body, userId, address });
      noteLastPayment(services, id);
      const receipt = await openReceipt(services, id, bearerOf(request));
      return paymentView(receipt, clock.now());
    },
  );

  api.get(
    '/payments/:id',
    {
      config,
      schema: {
        summary: 'A payment and its token, as they stand',
        params: paymentParams,
        querystring: z.object({
          returned: z.stringbool().default(false).meta({
            description: "The customer is just back from the gateway's page",
          }),
        }),
        response: { 200: paymentSchema },
      },
    },
    async request => {
      const { id } = request.params;
      const receipt = await openReceipt(services, id, bearerOf(request));
      const prompt = request.query.returned ? 'cue' : 'poll';
      return (await askForCustomer(services, receipt.payment, prompt))
        ? viewAfresh(id)
        : paymentView(receipt, clock.now());
    },
  );

  api.post(
    '/payments/:id/cancel',
    {
      config,
      schema: {
        summary: 'Cancel a payment, unless the gateway says it is too late',
        params: paymentParams,
        response: { 200: paymentSchema },
      },
    },
    async request => {
      const { id } = request.params;
      const { payment } = await openReceipt(services, id, bearerOf(request));
      await cancelPayment(services, payment);
      return viewAfresh(id);
    },
  );

  api.post(
    '/payments/:id/reports',
    {
      config,
      schema: {
        summary: "Hand in signed reports from this payment's meter, as a guest",
        params: paymentParams,
        body: reportUploadSchema,
        response: { 200: reportUploadResultSchema },
      },
    },
    async request => {
      const { id } = request.params;
      const { payment } = await openReceipt(services, id, bearerOf(request));
      return takeUpload(services, payment.supplyId, request.body);
    },
  );
}
