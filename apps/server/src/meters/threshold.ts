import { sql } from 'drizzle-orm';

/** The low-balance threshold of a query's `users` row for its `meters` row. */
export const thresholdOfViewer = sql<number>`coalesce(
  users.low_balance_threshold,
  (select low_balance_default from plans where plans.id = meters.plan_id)
)`;
