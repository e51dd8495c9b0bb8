import { moneyText } from '@smart-gas-meter/domain/money';
import type { OwedSupply } from '@smart-gas-meter/domain/wire/supplyActs';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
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
const hasLeft = sql`(select closed_at is not null from supplies where id = supply_id)`;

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
      // The page is cut from the index before the join, which would otherwise read every leaver.
      const page = db
        .select({ supplyId: ledgerTotals.supplyId, owed: owed.as('net_owed') })
        .from(ledgerTotals)
        .where(
          and(
            hasOwed,
            hasLeft,
            cursor ? gt(ledgerTotals.supplyId, cursor) : undefined,
          ),
        )
        .groupBy(ledgerTotals.supplyId)
        .having(ne(owed, 0))
        .orderBy(ledgerTotals.supplyId)
        .limit(limit + 1)
        .as('page');
      const rows = await db
        .select({ supply: supplies, owed: page.owed })
        .from(page)
        .innerJoin(supplies, eq(supplies.id, page.supplyId))
        .orderBy(page.supplyId);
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
