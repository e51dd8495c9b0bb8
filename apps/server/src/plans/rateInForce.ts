import { sql, type SQLWrapper } from 'drizzle-orm';

/** The rate of a query's `meters` row on a date, as a column for that query to select. */
export const rateInForce = (date: string | SQLWrapper) => sql<number>`(
  select rate from plan_rates
  where plan_rates.plan_id = meters.plan_id and valid_from <= ${date}
  order by valid_from desc limit 1
)`;
