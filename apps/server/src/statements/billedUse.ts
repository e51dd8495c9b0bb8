import type { Litres, Money } from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { givenRows } from '../adapters/givenRows';
import type { Calendar } from '../calendar';
import { hasEnded } from './handovers';
import type { Period } from './periods';

export interface BilledDay {
  date: CalendarDate;
  litres: Litres;
  cost: Money;
  estimated: boolean;
}

export type BilledUse = {
  /** Oldest first, and from before the period if its meter has broken a silence. */
  days: BilledDay[];
  /** What earlier months have gained since their statements. */
  lateLitres: Litres;
  lateCost: Money;
};

function firstDayWanted(calendar: Calendar, period: Period) {
  const { previous, first, firstDay } = period;
  if (!previous) return firstDay;
  const { signedAt } = previous.leftOff;
  const hasNewBalance =
    (first.device.reportedAt ?? 0) > signedAt || hasEnded(first, period);
  return hasNewBalance ? calendar.dateOf(new Date(signedAt)) : firstDay;
}

/**
 * Reads each period's days and takes away its supply's late use, in the order
 * asked. One statement does both, so a removed meter's reading that arrives
 * meanwhile is counted exactly once.
 */
export async function takeBilledUse(
  tx: Queryable,
  calendar: Calendar,
  periods: Period[],
): Promise<(Period & BilledUse)[]> {
  const { rows } = await tx.execute<BilledUse>(sql`
    with given as (select * from ${givenRows([...periods.entries()], {
      place: ['integer', ([place]) => place],
      id: ['uuid', ([, { supply }]) => supply.id],
      month: ['text', ([, { month }]) => month],
      first_day: ['date', ([, period]) => firstDayWanted(calendar, period)],
      last_day: ['date', ([, { lastDay }]) => lastDay],
    })}), taken as (
      delete from late_use using given
      where supply_id = given.id and late_use.month <= given.month
      returning place, litres, cost, late_use.month < given.month as is_late
    )
    select coalesce(late.litres, 0)::bigint as "lateLitres",
      coalesce(late.cost, 0)::bigint as "lateCost",
      (select coalesce(json_agg(json_build_object('date', date, 'litres', litres - history_litres,
          'cost', cost - history_cost, 'estimated', estimates > 0) order by date), '[]')
        from daily_usage where supply_id = given.id and date between first_day and last_day) as days
    from given left join (
      select place, sum(litres) as litres, sum(cost) as cost from taken where is_late group by place
    ) as late using (place)
    order by place`);
  return rows.flatMap((use, place) => {
    const period = periods[place];
    return period ? [{ ...period, ...use }] : [];
  });
}
