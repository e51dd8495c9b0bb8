import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Feature } from '../feature';
import { addressOf } from '../http/caller';
import { meterParams } from '../http/schemas';
import { typedCode } from '../sign-in/schemas';
import { meterQuerySchema, typedConsumerNumber } from '../supplies/schemas';
import { offeredRoute } from './offered';
import { planRoute } from './plan';
import { readLinkedMeter, readLinkedMeters } from './linkedMeters';
import { isLink, linkMeter, sendOwnershipCode, type Claimant } from './links';
import {
  meterListSchema,
  meterSchema,
  ownershipCodeSentSchema,
  typedNickname,
} from './schemas';
import { meterLinks } from '../supplies/tables';

const claimantOf = (request: FastifyRequest): Claimant => ({
  userId: request.userId,
  address: addressOf(request),
});

export const myMetersFeature: Feature = {
  name: 'my-meters',
  routes(api, services) {
    api.get(
      '/meters',
      {
        config: { access: 'signedIn' },
        schema: {
          summary: "The account's meters, in the order linked",
          response: { 200: meterListSchema },
        },
      },
      async request => ({
        meters: await readLinkedMeters(services, request.userId),
      }),
    );

    api.get(
      '/meters/:meterId',
      {
        config: { access: 'linkedMeter' },
        schema: {
          summary: "A meter's balance, status and use today",
          params: meterParams,
          response: { 200: meterSchema },
        },
      },
      request =>
        readLinkedMeter(services, request.userId, request.params.meterId),
    );

    api.post(
      '/meters/ownership-code',
      {
        config: { access: 'signedIn' },
        schema: {
          summary: "Sends a code to a meter's registered mobile",
          body: meterQuerySchema,
          response: { 200: ownershipCodeSentSchema },
        },
      },
      request => sendOwnershipCode(services, claimantOf(request), request.body),
    );

    api.post(
      '/meters',
      {
        config: { access: 'signedIn' },
        schema: {
          summary: 'Links a meter with its ownership code',
          body: z.object({
            consumerNumber: typedConsumerNumber,
            code: typedCode,
            nickname: typedNickname.optional(),
          }),
          response: { 200: meterSchema },
        },
      },
      async request => {
        const id = await linkMeter(services, claimantOf(request), request.body);
        return readLinkedMeter(services, request.userId, id);
      },
    );

    api.patch(
      '/meters/:meterId',
      {
        config: { access: 'linkedMeter' },
        schema: {
          summary: 'Renames a meter for this account alone',
          params: meterParams,
          body: z.object({ nickname: typedNickname }),
          response: { 200: meterSchema },
        },
      },
      async request => {
        const { meterId } = request.params;
        await services.db
          .update(meterLinks)
          .set(request.body)
          .where(isLink(request.userId, meterId));
        return readLinkedMeter(services, request.userId, meterId);
      },
    );

    api.delete(
      '/meters/:meterId',
      {
        config: { access: 'linkedMeter' },
        schema: {
          summary: "Removes this account's link, and nothing else",
          params: meterParams,
          response: { 200: z.object({}) },
        },
      },
      async ({ userId, params }) => {
        await services.db
          .delete(meterLinks)
          .where(isLink(userId, params.meterId));
        return {};
      },
    );

    offeredRoute(api, services);
    planRoute(api, services);
  },
};
