import { and, desc, eq, lt } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Api } from '../http/api';
import { meterParams, pageOf, toPage } from '../http/schemas';
import { meterLinks } from '../meters/tables';
import { payments } from '../payments/tables';
import { meters } from '../registry/tables';
import type { Services } from '../services';
import { isIssued } from './delivery';
import {
  creditTokenSchema,
  newestFirstQuery,
  waitingTokensSchema,
} from './schemas';
import { creditTokens } from './tables';
import { tokenView } from './tokenView';

const selectTokens = (db: Queryable) =>
  db
    .select({
      token: creditTokens,
      payment: {
        reference: payments.reference,
        amount: payments.amount,
        currency: payments.currency,
        status: payments.status,
      },
      serial: meters.serial,
    })
    .from(creditTokens)
    .innerJoin(payments, eq(payments.id, creditTokens.paymentId))
    .innerJoin(meters, eq(meters.id, creditTokens.meterId));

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
        .innerJoin(meterLinks, eq(meterLinks.meterId, creditTokens.meterId))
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
            eq(creditTokens.meterId, params.meterId),
            lt(creditTokens.tid, cursor),
          ),
        )
        .orderBy(desc(creditTokens.tid))
        .limit(limit + 1);
      return toPage(rows, limit, tokenView, row => String(row.token.tid));
    },
  );
}
