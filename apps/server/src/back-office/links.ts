import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { typedIdentifier, userSchema } from '../users/schemas';
import { userOnWire } from '../users/views';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { instantText } from '../http/schemas';
import type { Services } from '../services';
import { requireContact } from '../users/identifier';
import { users } from '../users/tables';
import { isSupplyAt, requireMeter } from '../supplies/meterRecords';
import { consumerParams, whichSupply } from '../supplies/schemas';
import { meterLinks } from '../supplies/tables';

const config = { access: 'backOffice', role: 'Agent' } as const;

const linkListSchema = z.object({
  links: z.array(z.object({ user: userSchema, linkedAt: instantText })),
});
export type LinkList = z.output<typeof linkListSchema>;

/** For when a tenant leaves, or a code reached the wrong person. */
export function linkRoutes(api: Api, { db, settings }: Services): void {
  const meterIdOf = async (consumerNumber: string, meterId?: string) =>
    (await requireMeter(db, isSupplyAt(consumerNumber, meterId))).id;

  api.get(
    '/backoffice/links/:consumerNumber',
    {
      config,
      schema: {
        summary: "The accounts linked to a consumer's meter",
        params: consumerParams,
        querystring: z.object(whichSupply),
        response: { 200: linkListSchema },
      },
    },
    async ({ params, query }) => {
      const meterId = await meterIdOf(params.consumerNumber, query.meterId);
      const rows = await db
        .select({ user: users, linkedAt: meterLinks.linkedAt })
        .from(meterLinks)
        .innerJoin(users, eq(users.id, meterLinks.userId))
        .where(eq(meterLinks.supplyId, meterId))
        .orderBy(meterLinks.linkedAt);
      return {
        links: rows.map(({ user, linkedAt }) => ({
          user: userOnWire(user),
          linkedAt: linkedAt.toISOString(),
        })),
      };
    },
  );

  api.post(
    '/backoffice/links/:consumerNumber/remove',
    {
      config,
      schema: {
        summary: "Removes one account's link to a consumer's meter",
        params: consumerParams,
        body: z.object({ identifier: typedIdentifier, ...whichSupply }),
        response: { 200: z.object({}) },
      },
    },
    async ({ params, body }) => {
      const { kind, value } = requireContact(settings, body.identifier);
      const meterId = await meterIdOf(params.consumerNumber, body.meterId);
      const account = db
        .select({ id: users.id })
        .from(users)
        .where(eq(users[kind], value));
      const { rowCount } = await db
        .delete(meterLinks)
        .where(
          and(
            eq(meterLinks.supplyId, meterId),
            inArray(meterLinks.userId, account),
          ),
        );
      if (rowCount) return {};
      throw new Refusal(
        404,
        'LinkNotFound',
        'That account is not linked to this meter.',
      );
    },
  );
}
