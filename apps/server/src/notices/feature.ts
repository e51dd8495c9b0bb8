import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../feature';
import { sendDueMessages } from './messages';
import { noticeListSchema } from './schemas';
import { stillTrue } from './stillTrue';
import { notices } from './tables';

const MOST_AT_ONCE = 100;
const KEPT_FOR_MS = 30 * DAY_MS;

const unseenBy = (userId: string) =>
  and(eq(notices.userId, userId), isNull(notices.seenAt));

export const noticesFeature: Feature = {
  name: 'notices',
  routes(api, { db, clock, calendar, settings }) {
    api.get(
      '/notices',
      {
        config: { access: 'signedIn' },
        schema: {
          summary: 'Notices not yet seen, oldest first',
          response: { 200: noticeListSchema },
        },
      },
      async ({ userId }) => {
        const rows = await db
          .select()
          .from(notices)
          .where(and(unseenBy(userId), stillTrue(calendar.dateOf(clock.now()))))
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
      async ({ userId, body }) => {
        await db
          .update(notices)
          .set({ seenAt: clock.now() })
          .where(and(unseenBy(userId), inArray(notices.id, body.ids)));
        return {};
      },
    );
  },
  async sweep(services) {
    await services.db
      .delete(notices)
      .where(lt(notices.at, later(services.clock.now(), -KEPT_FOR_MS)));
    await sendDueMessages(services);
  },
};
