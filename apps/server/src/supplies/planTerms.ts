import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PlanTerm } from '../plans/rateBook';

type Day = CalendarDate | SQLWrapper;

/** A supply's plan terms, oldest first, as a column. */
export const planTermsOf = (supplyId: SQL) => sql<PlanTerm[]>`(
  select json_agg(json_build_object('validFrom', valid_from, 'planId', plan_id) order by valid_from)
  from plan_terms where plan_terms.supply_id = ${supplyId}
)`;

/** The plan of a query's `meters` row on a date. Before its first term, that term's. */
export const planInForce = (date: Day) => sql<string>`(
  select plan_id from plan_terms where plan_terms.supply_id = meters.id
  order by greatest(plan_terms.valid_from, ${date}), plan_terms.valid_from desc limit 1
)`;

export const rateInForce = (date: Day) => sql<number>`(
  select rate from plan_rates
  where plan_rates.plan_id = ${planInForce(date)} and valid_from <= ${date}
  order by valid_from desc limit 1
)`;

export const planThreshold = (date: Day) => sql<number>`(
  select low_balance_default from plans where plans.id = ${planInForce(date)}
)`;

/** The low-balance threshold of a query's `users` row for its `meters` row. */
export const thresholdOfViewer = (date: Day) =>
  sql<number>`coalesce(users.low_balance_threshold, ${planThreshold(date)})`;
