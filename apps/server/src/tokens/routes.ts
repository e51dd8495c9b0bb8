import { and, desc, eq, lt } from 'drizzle-orm';
import type { Api } from '../http/api';
import { meterParams, pageOf, toPage } from '../http/schemas';
import { meterLinks, meters } from '../supplies/tables';
import type { Services } from '../services';
import { isIssued } from './delivery';
import {
  creditTokenSchema,
  newestFirstQuery,
  waitingTokensSchema,
} from './schemas';
import { creditTokens } from './tables';
import { isShown, selectTokens, tokenView } from './tokenView';

export function tokenRoutes(api: Api, { db }: Services): void {
  api.get(
    '/waiting-tokens',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "Every Issued token of the account's meters, oldest first",
        response: { 200: waitingTokensSchema },
      },
    },
    async ({ userId }) => {
      const rows = await selectTokens(db)
        .innerJoin(
          meters,
          and(
            eq(meters.id, creditTokens.supplyId),
            eq(meters.deviceId, creditTokens.deviceId),
          ),
        )
        .innerJoin(meterLinks, eq(meterLinks.supplyId, meters.id))
        .where(and(eq(meterLinks.userId, userId), isIssued))
        .orderBy(creditTokens.tid);
      return { tokens: rows.map(tokenView) };
    },
  );

  api.get(
    '/meters/:meterId/tokens',
    {
      config: { access: 'linkedMeter' },
      schema: {
        summary: "A meter's credit tokens, newest first",
        params: meterParams,
        querystring: newestFirstQuery,
        response: { 200: pageOf(creditTokenSchema) },
      },
    },
    async ({ params, query: { cursor, limit } }) => {
      const rows = await selectTokens(db)
        .where(
          and(
            eq(creditTokens.supplyId, params.meterId),
            lt(creditTokens.tid, cursor),
            isShown,
          ),
        )
        .orderBy(desc(creditTokens.tid))
        .limit(limit + 1);
      return toPage(rows, limit, tokenView, row => String(row.token.tid));
    },
  );
}
