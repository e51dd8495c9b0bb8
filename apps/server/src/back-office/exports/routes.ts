import { Readable } from 'node:stream';
import { moneyText } from '@smart-gas-meter/domain/money';
import { later } from '@smart-gas-meter/domain/time';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { addDays } from '../../calendar';
import type { Api } from '../../http/api';
import { invalidInput } from '../../http/refusal';
import { calendarDate } from '../../plans/schemas';
import type { Services } from '../../services';
import { asText, BYTE_ORDER_MARK, csvLines } from './csv';
import {
  EXPORT_KINDS,
  type CellType,
  type ExportKind,
  type Period,
} from './kinds';

const ROWS_IN_BATCH = 250;

type Row = Record<string, string | number | null> & { position: string[] };

function batchQuery(
  kind: ExportKind,
  period: Period,
  zone: string,
  after?: string[],
): SQL {
  const table = sql.raw(kind.table);
  const keys = kind.order.map(column => `${kind.table}.${column}`);
  const order = sql.raw(keys.join());
  const cells = Object.entries(kind.columns).map(
    ([heading, [type, value]]) =>
      sql`${type === 'time' ? sql`to_char(${value} at time zone ${zone}, 'YYYY-MM-DD HH24:MI:SS')` : value} as ${sql.identifier(heading)}`,
  );
  return sql`
    select ${sql.join(cells, sql`, `)}, array[${sql.raw(keys.map(key => `${key}::text`).join())}] as position
    from (
      select * from ${table}
      where ${kind.within(period)} and ${after ? sql`(${order}) > ${after}` : sql`true`}
      order by ${order} limit ${ROWS_IN_BATCH}
    ) as ${table} ${kind.joins(period)} order by ${order}`;
}

function cellOf(type: CellType, value?: string | number | null): string {
  return type === 'money'
    ? moneyText(Number(value))
    : asText(String(value ?? ''));
}

/** Each batch is a query of its own, so a slow reader holds no connection. */
async function* csvOf(
  { db, settings, bulkWork }: Services,
  kind: ExportKind,
  period: Period,
) {
  const columns = Object.entries(kind.columns);
  const batchAfter = async (last?: Row) => {
    const query = batchQuery(kind, period, settings.TIME_ZONE, last?.position);
    return (await bulkWork.step(() => db.execute<Row>(query))).rows;
  };

  let rows = await batchAfter();
  yield BYTE_ORDER_MARK + csvLines([Object.keys(kind.columns)]);
  for (; rows.length > 0; rows = await batchAfter(rows.at(-1)))
    yield csvLines(
      rows.map(row => columns.map(([name, [type]]) => cellOf(type, row[name]))),
    );
}

export function exportRoutes(api: Api, services: Services): void {
  const { calendar, clock } = services;
  for (const [name, kind] of Object.entries(EXPORT_KINDS)) {
    api.get(
      `/backoffice/exports/${name}`,
      {
        config: { access: 'backOffice', role: 'Finance' },
        schema: {
          summary: `The ${name} of a period, both days included, as CSV`,
          querystring: z.object({
            from: calendarDate.optional(),
            to: calendarDate.optional(),
          }),
          produces: ['text/csv'],
        },
      },
      ({ query }, reply) => {
        const now = clock.now();
        const { from = '1970-01-01', to = calendar.dateOf(now) } = query;
        if (from > to)
          throw invalidInput(
            `The first day, ${from}, is after the last, ${to}.`,
          );
        const nextDay = calendar.startOf(addDays(to, 1));
        // What happens while the file is written is in none of its rows.
        const end = nextDay > now ? later(now, 1) : nextDay;
        const csv = csvOf(services, kind, {
          start: calendar.startOf(from),
          end,
        });
        return reply
          .type('text/csv; charset=utf-8')
          .header(
            'content-disposition',
            `attachment; filename="${name}-${from}-to-${to}.csv"`,
          )
          .send(Readable.from(csv, { objectMode: false }));
      },
    );
  }
}
