import { DAY_MS, later, SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, inArray, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Feature } from '../feature';
import { bearerOf } from '../http/caller';
import { hashOfSession } from '../sign-in/sessions';
import { reviewChanges } from './review';
import { noticeListSchema } from './schemas';
import { notices } from './tables';

const MOST_AT_ONCE = 100;
const KEPT_FOR_MS = 30 * DAY_MS;

const sessionOf = (request: FastifyRequest) =>
  sql`${hashOfSession(bearerOf(request))}::bytea`;

/** Each phone shows a notice once, but one that signs in later is spared what another has shown. */
const unseenBy = (request: FastifyRequest) => sql`user_id = ${request.userId}
  and (seen_at is null or ${sessionOf(request)} = any(unseen_by))`;

export const noticesFeature: Feature = {
  name: 'notices',
  routes(api, services) {
    const { db, clock, settings } = services;
    api.get(
      '/notices',
      {
        config: { access: 'signedIn' },
        schema: {
          summary: 'Notices that this session has not yet shown, oldest first',
          response: { 200: noticeListSchema },
        },
      },
      async request => {
        await reviewChanges(services, {
          which: sql`supply_id = any(array(select supply_id from meter_links where user_id = ${request.userId}))`,
        });
        const rows = await db
          .select()
          .from(notices)
          .where(unseenBy(request))
          .orderBy(notices.position)
          .limit(MOST_AT_ONCE);
        return {
          notices: rows.map(({ id, at, content }) => ({
            ...content,
            id,
            at: at.toISOString(),
            currency: settings.CURRENCY,
          })),
        };
      },
    );

    api.post(
      '/notices/seen',
      {
        config: { access: 'signedIn' },
        schema: {
          summary: 'Marks notices as shown',
          body: z.object({ ids: z.array(z.guid()).max(MOST_AT_ONCE) }),
          response: { 200: z.object({}) },
        },
      },
      async request => {
        await db
          .update(notices)
          .set({
            seenAt: clock.now(),
            unseenBy: sql`array_remove(coalesce(unseen_by, array(
              select token_hash from sessions where user_id = ${request.userId})), ${sessionOf(request)})`,
          })
          .where(and(unseenBy(request), inArray(notices.id, request.body.ids)));
        return {};
      },
    );
  },
  // A trigger that lists a change cannot wake the sweep.
  sweepEveryMs: 2 * SECOND_MS,
  async sweep(services, stopping) {
    await reviewChanges(services, { stopping });
    await services.db
      .delete(notices)
      .where(lt(notices.at, later(services.clock.now(), -KEPT_FOR_MS)));
  },
};
