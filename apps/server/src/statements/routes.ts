import { moneyText, scmText, type Money } from '@smart-gas-meter/domain/money';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { meterParams, pageLimit, toPage } from '../http/schemas';
import { owedToLeaver } from '../ledger/totals';
import { countTry } from '../limits/tries';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { monthText, statementPageSchema } from './schemas';
import { amountOf, consumptionOf, statusOf, stillDue } from './amounts';
import { createPrinter } from './invoice/printer';
import { statements } from './tables';

/** Drawing a PDF costs far more than any other request does. */
const INVOICES_PER_MINUTE = 30;

const creditTotal = sql<Money>`${meters.creditTotal} + (
  select coalesce(sum(end_credit_total) filter (where ended_by = 'Replacement'), 0)
    - sum(start_credit_total) + (array_agg(start_credit_total order by started_at, ended_at))[1]
  from installations where installations.supply_id = ${meters.id})::bigint`;

export function statementRoutes(api: Api, services: Services): void {
  const { db, settings } = services;
  const printer = createPrinter();
  api.addHook('onClose', async () => printer.close());
  const newestFirst = (meterId: string, months: SQL | undefined) =>
    db
      .select({
        statement: statements,
        meter: {
          balance: meters.balance,
          creditTotal,
          owed: owedToLeaver,
          lastReadingAt: meters.lastReadingAt,
        },
      })
      .from(statements)
      .innerJoin(meters, eq(meters.id, statements.supplyId))
      .where(and(eq(statements.supplyId, meterId), months))
      .orderBy(desc(statements.month));

  api.get(
    '/meters/:meterId/statements',
    {
      config: { access: 'linkedMeter' },
      schema: {
        summary: "A meter's monthly statements, newest first",
        params: meterParams,
        querystring: z.object({
          cursor: monthText.optional(),
          limit: pageLimit,
        }),
        response: { 200: statementPageSchema },
      },
    },
    async ({ params, query: { cursor, limit } }) => {
      const older = cursor ? lt(statements.month, cursor) : undefined;
      return toPage(
        await newestFirst(params.meterId, older).limit(limit + 1),
        limit,
        ({ statement, meter }) => ({
          id: statement.id,
          meterId: statement.supplyId,
          month: statement.month,
          consumptionScm: scmText(consumptionOf(statement)),
          amount: moneyText(amountOf(statement)),
          currency: settings.CURRENCY,
          status: statusOf(stillDue(statement, meter)),
          due: moneyText(stillDue(statement, meter)),
          pdfUrl: `/meters/${statement.supplyId}/statements/${statement.month}/pdf`,
        }),
        ({ statement }) => statement.month,
      );
    },
  );

  api.get(
    '/meters/:meterId/statements/:month/pdf',
    {
      config: { access: 'linkedMeter' },
      schema: {
        summary: "A month's invoice, as a PDF",
        params: meterParams.extend({ month: monthText }),
        produces: ['application/pdf'],
      },
    },
    async ({ params: { meterId, month }, userId, actor }, reply) => {
      const [found] = await newestFirst(meterId, eq(statements.month, month));
      if (!found) {
        throw new Refusal(
          404,
          'StatementNotFound',
          `No statement has been issued for ${month}.`,
        );
      }
      await countTry(services, {
        key: `invoices:${userId || actor}`,
        most: INVOICES_PER_MINUTE,
        windowMs: MINUTE_MS,
      });
      const pdf = await printer.print(found.statement, found.meter, settings);
      return reply
        .type('application/pdf')
        .header(
          'content-disposition',
          `attachment; filename="gas-invoice-${month}.pdf"`,
        )
        .send(pdf);
    },
  );
}
