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

export function ledgerRoute(api: Api, { db }: Services): void {
  api.get(
    '/backoffice/consumers/:consumerNumber/ledger',
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary:
          "Each movement of credit on a consumer number's open supply, newest first",
        params: consumerParams,
        querystring: z.object({
          limit: pageLimit,
          cursor: z.coerce.number().int().positive().optional(),
        }),
        response: { 200: pageOf(entrySchema) },
      },
    },
    async ({ params, query: { cursor, limit } }) => {
      const meter = await requireMeter(db, hasNumber(params.consumerNumber));
      const rows = await db
        .select({ entry: ledgerEntries, serial: devices.serial })
        .from(ledgerEntries)
        .innerJoin(devices, eq(devices.id, ledgerEntries.deviceId))
        .where(
          and(
            eq(ledgerEntries.supplyId, meter.id),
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
    },
  );
}
