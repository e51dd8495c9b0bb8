import { MONEY_PLACES } from '@smart-gas-meter/domain/money';
import {
  DIFFERENCE_KINDS,
  MOST_SETTLEMENT_ROWS_IN_BATCH,
  type SettlementResult,
} from '@smart-gas-meter/domain/wire/settlements';
import type { RejectedRow } from '@smart-gas-meter/domain/wire/supplierData';
import { z } from 'zod';
import type { Api } from '../http/api';
import { decimal, storableText } from '../http/schemas';
import {
  decimalField,
  readRow,
  rejectedRowsSchema,
  RowProblem,
} from '../http/supplierFields';
import { calendarDate } from '../plans/schemas';
import type { Services } from '../services';
import { compareSettlement } from './reconcile';
import { readEitherReference } from './references';
import { settlementRows } from './tables';

const params = z.object({
  id: z.guid().meta({ description: 'A new UUID for each file' }),
});

const settlementRow = z.object({
  reference: storableText
    .trim()
    .min(1, 'is empty')
    .max(100, 'is too long')
    .overwrite(readEitherReference),
  amount: decimalField(MONEY_PLACES, -10_000_000, 10_000_000),
});

const totalRow = z.object({
  reference: z
    .string()
    .trim()
    .regex(/^(grand |sub[ -]?)?total:?$/i),
});

const batch = z.object({
  first: z
    .int()
    .min(0)
    .max(100_000_000)
    .default(0)
    .meta({ description: 'How many rows were sent before these' }),
  rows: z
    .array(
      z
        .unknown()
        .meta({ description: '{reference, amount}; a refund is negative' }),
    )
    .max(MOST_SETTLEMENT_ROWS_IN_BATCH),
});

const resultSchema = z.object({
  from: z.string().nullable(),
  to: z.string().nullable(),
  differenceCount: z.number(),
  differences: z.array(
    z.object({
      kind: z.enum(DIFFERENCE_KINDS),
      reference: z.string(),
      gatewayRef: z.string().nullable(),
      settled: decimal,
      paid: decimal,
      message: z.string(),
    }),
  ),
}) satisfies z.ZodType<SettlementResult>;

/** A row is known by its place in the file, so a batch that is sent again adds nothing. */
async function storeBatch(
  { db, clock }: Services,
  settlementId: string,
  { first, rows }: z.output<typeof batch>,
) {
  const rejected: RejectedRow[] = [];
  const receivedAt = clock.now();
  const good = rows.flatMap((given, index) => {
    if (totalRow.safeParse(given).success) return [];
    const row = readRow(settlementRow, given);
    if (!(row instanceof RowProblem))
      return { ...row, settlementId, position: first + index, receivedAt };
    rejected.push({ index, message: row.message });
    return [];
  });
  if (good.length > 0)
    await db.insert(settlementRows).values(good).onConflictDoNothing();
  return { rejected };
}

export function settlementRoutes(api: Api, services: Services): void {
  const config = { access: 'backOffice', role: 'Finance' } as const;

  api.post(
    '/backoffice/settlements/:id/rows',
    {
      config: { ...config, changesNothing: true },
      schema: {
        summary: "Send a batch of the processor's settlement file",
        params,
        body: batch,
        response: { 200: z.object({ rejected: rejectedRowsSchema }) },
      },
    },
    request => storeBatch(services, request.params.id, request.body),
  );

  api.post(
    '/backoffice/settlements/:id/compare',
    {
      config,
      schema: {
        summary: 'Hold a settlement file against our payments',
        params,
        body: z
          .object({ from: calendarDate, to: calendarDate })
          .partial()
          .nullish(),
        response: { 200: resultSchema },
      },
    },
    request =>
      compareSettlement(services, request.params.id, request.body ?? {}),
  );
}
