import type { Litres, Money } from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Calendar } from '../calendar';
import { givenRows, instantOf, millisecondsOf } from '../adapters/givenRows';
import { explainedTotal, sumDelivered } from '../ledger/totals';
import type { DueMonth } from './dueMonths';
import { firstDayOf, lastDayOf } from './months';
import { endOf } from './schedule';

/** A meter's figures as at one reading. */
interface Figures {
  /** Unix milliseconds. */
  at: number;
  litres: Litres;
  balance: Money;
  creditTotal: Money;
}

export interface BilledDay {
  date: CalendarDate;
  litres: Litres;
  cost: Money;
}

/** What is known now about one meter's month. */
export interface MonthFacts {
  /** The last reading up to the month's start, and up to its end. Null if none since the opening. */
  atStart: Figures | null;
  atEnd: Figures | null;
  /** The lifetime credit that the ledger had put on the meter by those two times. */
  creditByStart: Money;
  creditByEnd: Money;
  /** Oldest first. */
  days: BilledDay[];
  /** The use of this month and of all days after it. */
  litresSince: Litres;
  costSince: Money;
}

// A reading at the stroke of midnight holds the use of the day before.
const lastReadingBy = (boundary: string) => sql`(
  select json_build_object(
    'at', ${millisecondsOf('at')}, 'litres', litres,
    'balance', balance, 'creditTotal', credit_total)
  from readings
  where device_id = given.device_id and balance is not null
    and at between ${instantOf('given.opened_at')} and ${instantOf(boundary)}
  order by at desc, rank desc limit 1
)`;

/** Counted back from the running total, so that it reads no more than the entries since. */
const creditBy = (boundary: string) => sql`${explainedTotal} - (
  select ${sumDelivered} from ledger_entries
  where supply_id = given.id and at > ${instantOf(boundary)}
)`;

/** One query for all the meters. From before each month it reads a single reading. */
export async function withMonthFacts(
  db: Queryable,
  calendar: Calendar,
  wanted: DueMonth[],
): Promise<(DueMonth & MonthFacts)[]> {
  const given = givenRows(wanted, {
    id: ['uuid', ({ supply }) => supply.id],
    device_id: ['uuid', ({ device }) => device.id],
    opened_at: [
      'bigint',
      ({ installation }) => installation.startedAt.getTime(),
    ],
    first_day: ['date', ({ month }) => firstDayOf(month)],
    last_day: ['date', ({ month }) => lastDayOf(month)],
    starts_at: [
      'bigint',
      ({ month }) => calendar.startOf(firstDayOf(month)).getTime(),
    ],
    ends_at: ['bigint', ({ month }) => endOf(calendar, month).getTime()],
  });
  const { rows } = await db.execute<
    Pick<MonthFacts, keyof MonthFacts> & { id: string }
  >(sql`
    select given.id, since.*,
      ${lastReadingBy('given.starts_at')} as "atStart",
      ${lastReadingBy('given.ends_at')} as "atEnd",
      ${creditBy('given.starts_at')} as "creditByStart",
      ${creditBy('given.ends_at')} as "creditByEnd"
    from ${given} join devices on devices.id = given.device_id, lateral (
      select coalesce(sum(litres - history_litres), 0)::bigint as "litresSince",
        coalesce(sum(cost - history_cost), 0)::bigint as "costSince",
        coalesce(json_agg(json_build_object(
          'date', date, 'litres', litres - history_litres, 'cost', cost - history_cost
        ) order by date) filter (where date <= last_day), '[]') as days
      from daily_usage where supply_id = given.id and date >= first_day
    ) as since`);
  const factsOf = new Map(rows.map(facts => [facts.id, facts]));
  return wanted.flatMap(due => {
    const facts = factsOf.get(due.supply.id);
    return facts ? { ...due, ...facts } : [];
  });
}
