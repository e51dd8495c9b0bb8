import { moneyText, scmText } from '@smart-gas-meter/domain/money';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type { Usage, UsagePeriod } from '@smart-gas-meter/domain/wire/usage';
import { and, between, eq, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import { invalidInput } from '../http/refusal';
import type { Services } from '../services';
import type { usageQuerySchema } from './schemas';
import { dailyUsage } from './tables';

const LONGEST_RANGE_DAYS = 3_660;

const PERIODS = {
  daily: { unit: 'day', shownByDefault: 30 },
  weekly: { unit: 'week', shownByDefault: 12 },
  monthly: { unit: 'month', shownByDefault: 12 },
} as const;

function defaultStart(period: UsagePeriod, to: CalendarDate): CalendarDate {
  const { unit, shownByDefault } = PERIODS[period];
  return DateTime.fromISO(to, { zone: 'utc' })
    .startOf(unit)
    .minus({ [unit]: shownByDefault - 1 })
    .toFormat('yyyy-MM-dd');
}

/** Sums only the days in the range, so every period gives the same total for it. */
export async function readUsage(
  { db, calendar, clock, settings }: Services,
  meterId: string,
  query: z.output<typeof usageQuerySchema>,
): Promise<Usage> {
  const { period, to = calendar.dateOf(clock.now()) } = query;
  const from = query.from ?? defaultStart(period, to);
  if (from > to) throw invalidInput(`from: ${from} is after ${to}`);
  if (Date.parse(to) - Date.parse(from) > LONGEST_RANGE_DAYS * DAY_MS)
    throw invalidInput('Ask for at most 10 years at a time.');
  const rows = await db
    .select({
      start: sql<CalendarDate>`date_trunc(${PERIODS[period].unit}, ${dailyUsage.date}::timestamp)::date`,
      litres: sql<number>`sum(${dailyUsage.litres})::bigint`,
      cost: sql<number>`sum(${dailyUsage.cost})::bigint`,
      estimated: sql<boolean>`bool_or(${dailyUsage.estimates} > 0)`,
    })
    .from(dailyUsage)
    .where(
      and(eq(dailyUsage.supplyId, meterId), between(dailyUsage.date, from, to)),
    )
    .groupBy(sql`1`)
    .orderBy(sql`1`);
  const buckets = rows.map(({ start, litres, cost, estimated }) => ({
    start,
    scm: scmText(litres),
    cost: moneyText(cost),
    estimated,
  }));
  return { period, from, to, currency: settings.CURRENCY, buckets };
}
