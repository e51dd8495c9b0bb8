import { RECENT_DAYS, type RecentUse } from '@smart-gas-meter/domain/daysLeft';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { planInForce } from './planTerms';

/**
 * Of a query's `meters` row. It leaves out the first day that it finds and the
 * day of the last reading, since either may be only part of a day.
 */
export const recentUse = (
  today: string | SQLWrapper,
  timeZone: string | SQLWrapper,
) => sql<RecentUse | null>`(
  select json_build_object('litres', litres, 'days', days, 'rate', rate, 'fixedMonthly', fixed_monthly)
  from (
    select sum(litres) - (array_agg(litres order by date))[1] as litres, max(date) - min(date) as days
    from daily_usage where daily_usage.supply_id = meters.id
      and date >= ${today}::date - ${sql.raw(String(RECENT_DAYS + 1))}
      and date < (meters.last_reading_at at time zone ${timeZone})::date
  ) as used, plan_rates
  where days > 0 and meters.closed_at is null
    and plan_rates.plan_id = ${planInForce(today)} and valid_from <= ${today}
  order by valid_from desc limit 1
)`;
