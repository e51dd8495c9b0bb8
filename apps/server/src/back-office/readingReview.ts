import { moneyText, scmText } from '@smart-gas-meter/domain/money';
import type {
  Adjustment,
  MeterAlarm,
  SetAsideReading,
} from '@smart-gas-meter/domain/wire/supplierData';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import {
  cursorLike,
  decimal,
  instantText,
  pageLimit,
  pageOf,
  toPage,
} from '../http/schemas';
import type { Services } from '../services';
import { millisecondsOf } from '../adapters/givenRows';
import { looksLikeSerial } from '../readings/serials';
import { isLargeAdjustment, isSetAside, isStep } from '../readings/tables';

const reviewQuery = z.object({
  serial: z
    .string()
    .refine(looksLikeSerial, 'must be 11 or 13 digits')
    .optional(),
  limit: pageLimit,
  cursor: cursorLike(
    /^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}_\d{1,14}$/,
  ),
});

type Found<Extra> = Extra & {
  serial: string;
  ms: number;
  device_id: string;
  rank: number;
};

interface Review<Extra, Item> {
  path: string;
  summary: string;
  item: z.ZodType<Item>;
  /** Each has at, device_id, rank and the extra columns, and an index in that order. */
  sources: SQL[];
  describe(row: Found<Extra>): Omit<Item, 'serial' | 'at'>;
}

const finding = { serial: z.string(), at: instantText };

const setAside: Review<
  { litres: number; reason: SetAsideReading['reason'] },
  SetAsideReading
> = {
  path: '/backoffice/readings/set-aside',
  summary: 'Readings that count for nothing, and why',
  item: z.object({
    ...finding,
    cumulativeScm: decimal,
    reason: z.enum(['Future', 'Fall', 'Jump', 'Contradicted', 'Conflict']),
  }),
  sources: [
    sql`select at, device_id, rank, litres, verdict::text as reason from readings where ${isSetAside}`,
    sql`select at, device_id, rank, litres, 'Future' from future_readings as early where not exists (
      select from readings where (device_id, at, rank) = (early.device_id, early.at, early.rank))`,
  ],
  describe: ({ litres, reason }) => ({
    cumulativeScm: scmText(litres),
    reason,
  }),
};

const adjustments: Review<{ balance: number; adjustment: number }, Adjustment> =
  {
    path: '/backoffice/adjustments',
    summary:
      'Signed balances that differ from our pricing by over a whole unit',
    item: z.object({
      ...finding,
      counter: z.number(),
      balance: decimal,
      amount: decimal,
    }),
    sources: [
      sql`select at, device_id, rank, balance, adjustment from readings where ${isLargeAdjustment}`,
    ],
    describe: ({ rank, balance, adjustment }) => ({
      counter: rank,
      balance: moneyText(balance),
      amount: moneyText(adjustment),
    }),
  };

const alarms: Review<{ litres: number | null }, MeterAlarm> = {
  path: '/backoffice/alarms',
  summary: 'Meters that reused a counter, or whose register changed level',
  item: z.object({
    ...finding,
    kind: z.enum(['CounterClash', 'RegisterStep']),
    detail: z.string(),
  }),
  sources: [
    sql`select at, device_id, rank, litres from readings where ${isStep}`,
    sql`select at, device_id, counter as rank, null::bigint from counter_clashes`,
  ],
  describe: ({ rank, litres }) =>
    litres === null
      ? {
          kind: 'CounterClash',
          detail: `A second, different report was signed under counter ${rank} and refused. The meter was reset or copied, or its key has leaked.`,
        }
      : {
          kind: 'RegisterStep',
          detail: `The register moved to ${scmText(litres)}, which gas use cannot explain. The move is not charged, and use is counted from there.`,
        },
};

function pageQuery(
  sources: SQL[],
  { serial, cursor, limit }: z.output<typeof reviewQuery>,
) {
  const conditions = [sql`true`];
  if (serial)
    conditions.push(
      sql`device_id = (select id from devices where serial = ${serial})`,
    );
  if (cursor) {
    const [ms, deviceId, rank] = cursor.split('_');
    conditions.push(
      sql`(at, device_id, rank) < (${new Date(Number(ms))}, ${deviceId}, ${rank})`,
    );
  }
  const newest = sql`order by at desc, device_id desc, rank desc limit ${limit + 1}`;
  const pages = sources.map(
    source =>
      sql`(select * from (${source}) as source where ${sql.join(conditions, sql` and `)} ${newest})`,
  );
  return sql`
    select found.*, ${millisecondsOf('at')} as ms,
      (select serial from devices where id = device_id)
    from (${sql.join(pages, sql` union all `)}) as found ${newest}`;
}

function serve<Extra extends Record<string, unknown>, Item>(
  api: Api,
  { db }: Services,
  review: Review<Extra, Item>,
) {
  api.get(
    review.path,
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary: review.summary,
        querystring: reviewQuery,
        response: { 200: pageOf<z.ZodType>(review.item) },
      },
    },
    async ({ query }) => {
      const { rows } = await db.execute(pageQuery(review.sources, query));
      return toPage(
        rows as Found<Extra>[],
        query.limit,
        row => ({
          serial: row.serial,
          at: new Date(row.ms).toISOString(),
          ...review.describe(row),
        }),
        row => `${row.ms}_${row.device_id}_${row.rank}`,
      );
    },
  );
}

/** What the back office should look into. */
export function reviewRoutes(api: Api, services: Services): void {
  serve(api, services, setAside);
  serve(api, services, adjustments);
  serve(api, services, alarms);
}
