import { moneyText, scmText } from '@smart-gas-meter/domain/money';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { meterParams, pageLimit, toPage } from '../http/schemas';
import { countTry } from '../limits/tries';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { monthText, statementPageSchema } from './schemas';
import { amountOf, consumptionOf, statusOf, stillDue } from './amounts';
import { statements } from './tables';

/** Drawing a PDF holds the process for far longer than any other request does. */
const INVOICES_PER_MINUTE = 30;

export function statementRoutes(api: Api, services: Services): void {
  const { db, settings } = services;
  const newestFirst = (meterId: string, months: SQL | undefined) =>
    db
      .select({
        statement: statements,
        meter: {
          serial: meters.serial,
          consumerNumber: meters.consumerNumber,
          balance: meters.balance,
          creditTotal: meters.creditTotal,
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
    async ({ params: { meterId, month }, userId }, reply) => {
      const [found] = await newestFirst(meterId, eq(statements.month, month));
      if (!found) {
        throw new Refusal(
          404,
          'StatementNotFound',
          `No statement has been issued for ${month}.`,
        );
      }
      await countTry(services, {
        key: `invoices:${userId}`,
        most: INVOICES_PER_MINUTE,
        windowMs: MINUTE_MS,
      });
      // Loaded on first use, so that pdfkit adds nothing to the start of every command.
      const { invoicePdf } = await import('./invoice/invoicePdf');
      const pdf = await invoicePdf(found.statement, found.meter, settings);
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
