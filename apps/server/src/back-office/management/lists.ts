import {
  priceOn,
  type DatedPrice,
} from '@smart-gas-meter/domain/meterSettings';
import { moneyText, rateText } from '@smart-gas-meter/domain/money';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type {
  ClockDrift,
  LatePrice,
  UnknownSettings,
} from '@smart-gas-meter/domain/wire/management';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { decimal, pageLimit, pageOf, toPage } from '../../http/schemas';
import {
  hasUnknownPrices,
  hasUnknownSettings,
} from '../../meter-settings/tables';
import { calendarDate } from '../../plans/schemas';
import type { Services } from '../../services';

type Named = { serial: string; consumerNumber: string };

interface MeterList<Row, Item> {
  path: string;
  summary: string;
  item: z.ZodType<Item>;
  /** The columns of its index, which end with `device_id`, and what each holds. */
  order: Record<string, z.ZodType>;
  rows(today: CalendarDate): SQL;
  describe(row: Row): Omit<Item, keyof Named>;
}

const named = { serial: z.string(), consumerNumber: z.string() };
const byDevice = { device_id: z.guid() };

const latePrices: MeterList<
  {
    differs_from: CalendarDate;
    prices: DatedPrice[];
    held_prices: DatedPrice[];
    held_number: number;
  },
  LatePrice
> = {
  path: '/backoffice/late-prices',
  summary: "Meters that are not charging their plan's price, longest first",
  item: z.object({
    ...named,
    since: z.string(),
    planRatePerScm: decimal,
    meterRatePerScm: decimal,
    planFixedMonthly: decimal,
    meterFixedMonthly: decimal,
    hasTakenSettings: z.boolean(),
  }),
  order: { differs_from: calendarDate, ...byDevice },
  rows: today =>
    sql`select * from device_settings where differs_from <= ${today}`,
  describe({ differs_from: since, ...row }) {
    const plan = priceOn(row.prices, since);
    const meter = priceOn(row.held_prices, since);
    return {
      since,
      planRatePerScm: rateText(plan.rate),
      meterRatePerScm: rateText(meter.rate),
      planFixedMonthly: moneyText(plan.fixedMonthly),
      meterFixedMonthly: moneyText(meter.fixedMonthly),
      hasTakenSettings: row.held_number > 0,
    };
  },
};

const clockDrifts: MeterList<{ clock_slow_by: number }, ClockDrift> = {
  path: '/backoffice/clock-drifts',
  summary: 'Meters whose clock is out by 10 minutes or more',
  item: z.object({ ...named, slowBySeconds: z.number() }),
  order: byDevice,
  rows: () => sql`select * from report_notes where clock_slow_by <> 0`,
  describe: row => ({
    slowBySeconds: Math.round(row.clock_slow_by / SECOND_MS),
  }),
};

const unknownSettings: MeterList<
  { other_prices: boolean; given: number; taken: number },
  UnknownSettings
> = {
  path: '/backoffice/unknown-settings',
  summary: 'Meters that hold prices or adjustments which a restore has lost',
  item: z.object({
    ...named,
    hasOtherPrices: z.boolean(),
    given: decimal,
    taken: decimal,
  }),
  order: byDevice,
  rows: () => sql`
    select device_id, ${hasUnknownPrices} as other_prices,
      greatest(held_given - given, 0) as given, greatest(held_taken - taken, 0) as taken
    from device_settings where ${hasUnknownSettings}`,
  describe: row => ({
    hasOtherPrices: row.other_prices,
    given: moneyText(row.given),
    taken: moneyText(row.taken),
  }),
};

function serve<Row, Item>(
  api: Api,
  { db, calendar, clock }: Services,
  list: MeterList<Row, Item>,
) {
  const order = sql.raw(
    Object.keys(list.order)
      .map(column => `found.${column}`)
      .join(', '),
  );
  const kinds = Object.values(list.order);
  const isCursor = (parts: string[]) =>
    parts.length === kinds.length &&
    kinds.every((kind, index) => kind.safeParse(parts[index]).success);
  const cursor = z
    .string()
    .refine(
      text => isCursor(text.split('_')),
      'must be the nextCursor of a page',
    )
    .optional();
  api.get(
    list.path,
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary: list.summary,
        querystring: z.object({ limit: pageLimit, cursor }),
        response: { 200: pageOf<z.ZodType>(list.item) },
      },
    },
    async ({ query }) => {
      const { rows } = await db.execute(sql`
        select found.*, serial, consumer_number as "consumerNumber", concat_ws('_', ${order}) as cursor
        from (${list.rows(calendar.dateOf(clock.now()))}) as found
        cross join lateral (
          select serial, consumer_number from installations
          join devices on devices.id = device_id join supplies on supplies.id = supply_id
          where device_id = found.device_id and ended_at is null limit 1
        ) as fitted
        where ${query.cursor ? sql`(${order}) > ${query.cursor.split('_')}` : sql`true`}
        order by ${order} limit ${query.limit + 1}`);
      return toPage(
        rows as (Row & Named & { cursor: string })[],
        query.limit,
        row => ({
          serial: row.serial,
          consumerNumber: row.consumerNumber,
          ...list.describe(row),
        }),
        row => row.cursor,
      );
    },
  );
}

export function managementLists(api: Api, services: Services): void {
  serve(api, services, latePrices);
  serve(api, services, clockDrifts);
  serve(api, services, unknownSettings);
}
