import { moneyText } from '@smart-gas-meter/domain/money';
import {
  LEDGER_CAUSES,
  LEDGER_PLACES,
  type LedgerEntry,
} from '@smart-gas-meter/domain/wire/ledger';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { devices } from '../devices/tables';
import type { Api } from '../http/api';
import {
  decimal,
  instantText,
  meterParams,
  pageLimit,
  pageOf,
  toPage,
} from '../http/schemas';
import { ledgerEntries } from '../ledger/tables';
import type { Services } from '../services';
import { hasNumber, requireMeter } from '../supplies/meterRecords';
import { consumerParams } from '../supplies/schemas';

const entrySchema = z.object({
  at: instantText,
  amount: decimal,
  rounding: decimal,
  from: z.enum(LEDGER_PLACES),
  to: z.enum(LEDGER_PLACES),
  cause: z.enum(LEDGER_CAUSES),
  reference: z.string().nullable(),
  serial: z.string(),
  by: z.string(),
  note: z.string().nullable(),
}) satisfies z.ZodType<LedgerEntry>;

const olderThan = (entryId: number) =>
  sql`(${ledgerEntries.at}, ${ledgerEntries.id}) <
    (select at, id from ledger_entries where id = ${entryId})`;

const querystring = z.object({
  limit: pageLimit,
  cursor: z.coerce.number().int().positive().optional(),
});

export function ledgerRoute(api: Api, { db }: Services): void {
  const config = { access: 'backOffice', role: 'Agent' } as const;
  const paged = { querystring, response: { 200: pageOf(entrySchema) } };

  async function entriesOf(
    supplyId: string,
    { cursor, limit }: z.output<typeof querystring>,
  ) {
    const rows = await db
      .select({ entry: ledgerEntries, serial: devices.serial })
      .from(ledgerEntries)
      .innerJoin(devices, eq(devices.id, ledgerEntries.deviceId))
      .where(
        and(
          eq(ledgerEntries.supplyId, supplyId),
          cursor ? olderThan(cursor) : undefined,
        ),
      )
      .orderBy(desc(ledgerEntries.at), desc(ledgerEntries.id))
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      ({ entry, serial }) => ({
        ...entry,
        serial,
        at: entry.at.toISOString(),
        amount: moneyText(entry.amount),
        rounding: moneyText(entry.rounding),
      }),
      ({ entry }) => String(entry.id),
    );
  }

  api.get(
    '/backoffice/consumers/:consumerNumber/ledger',
    {
      config,
      schema: {
        summary:
          "Each movement of credit on a consumer number's open supply, newest first",
        params: consumerParams,
        ...paged,
      },
    },
    async ({ params, query }) => {
      const meter = await requireMeter(db, hasNumber(params.consumerNumber));
      return entriesOf(meter.id, query);
    },
  );

  api.get(
    '/backoffice/supplies/:meterId/ledger',
    {
      config,
      schema: {
        summary: 'Each movement of credit on a supply, open or closed',
        params: meterParams,
        ...paged,
      },
    },
    ({ params, query }) => entriesOf(params.meterId, query),
  );
}
