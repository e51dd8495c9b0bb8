import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { storableText } from '../http/schemas';
import type { Services } from '../services';
import { invoiceNumberText } from './amounts';
import { isUnexplained, statementFindings, statements } from './tables';

/** For the audit: kind, reference, supply, device, the amount and the invoice's number. */
export const statementFaults = sql`
  select 'UnexplainedOnStatement', null, supply_id, null, unexplained, number
  from statements where ${isUnexplained}
    and not exists (select from statement_findings where statement_id = statements.id)`;

export const describeUnexplained = (amount: Money, number: number) =>
  `The meter took ${moneyText(Math.abs(amount))} ${amount < 0 ? 'more' : 'less'} than invoice ${invoiceNumberText(number)} can explain.`;

export function findingRoutes(api: Api, { db, clock }: Services): void {
  api.post(
    '/backoffice/invoices/:number/explain',
    {
      config: { access: 'backOffice', role: 'Finance' },
      schema: {
        summary:
          "Record the cause of an invoice's unexplained line, which ends its audit fault",
        params: z.object({
          number: z
            .string()
            .regex(/^(INV-)?\d{1,15}$/i, 'must be like INV-00000042'),
        }),
        body: z.object({ note: storableText.trim().min(1).max(500) }),
        response: { 200: z.object({ invoice: z.string() }) },
      },
    },
    async ({ params, body, actor }) => {
      const number = Number(params.number.replace(/\D/g, ''));
      const invoice = invoiceNumberText(number);
      const [found] = await db
        .select({ statementId: statements.id })
        .from(statements)
        .where(and(eq(statements.number, number), isUnexplained));
      if (!found) {
        throw new Refusal(
          404,
          'StatementNotFound',
          `There is no invoice ${invoice} with an unexplained line of over a whole unit.`,
        );
      }
      await db
        .insert(statementFindings)
        .values({ ...found, ...body, at: clock.now(), by: actor })
        .onConflictDoNothing();
      return { invoice };
    },
  );
}
