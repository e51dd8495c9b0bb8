import { moneyText } from '@smart-gas-meter/domain/money';
import type { OwedSupply } from '@smart-gas-meter/domain/wire/supplyActs';
import { and, eq, gt, isNotNull, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../../http/api';
import {
  decimal,
  instantText,
  pageLimit,
  pageOf,
  toPage,
} from '../../http/schemas';
import { hasOwed, ledgerTotals } from '../../ledger/tables';
import type { Services } from '../../services';
import { supplies } from '../../supplies/tables';

const owedSchema = z.object({
  meterId: z.string(),
  consumerNumber: z.string(),
  customerName: z.string(),
  mobile: z.string(),
  closedAt: instantText,
  owed: decimal,
}) satisfies z.ZodType<OwedSupply>;

const owed = sql<number>`sum(${ledgerTotals.owed})::bigint`;

export function owedListRoute(api: Api, { db }: Services): void {
  api.get(
    '/backoffice/owed',
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary: 'Customers who have left, and are owed money or owe it',
        querystring: z.object({
          limit: pageLimit,
          cursor: z.guid().optional(),
        }),
        response: { 200: pageOf(owedSchema) },
      },
    },
    async ({ query: { limit, cursor } }) => {
      const rows = await db
        .select({ supply: supplies, owed })
        .from(ledgerTotals)
        .innerJoin(supplies, eq(supplies.id, ledgerTotals.supplyId))
        .where(
          and(
            hasOwed,
            isNotNull(supplies.closedAt),
            cursor ? gt(ledgerTotals.supplyId, cursor) : undefined,
          ),
        )
        .groupBy(supplies.id)
        .having(ne(owed, 0))
        .orderBy(supplies.id)
        .limit(limit + 1);
      return toPage(
        rows,
        limit,
        row => ({
          ...row.supply,
          meterId: row.supply.id,
          closedAt: row.supply.closedAt?.toISOString() ?? '',
          owed: moneyText(row.owed),
        }),
        row => row.supply.id,
      );
    },
  );
}
