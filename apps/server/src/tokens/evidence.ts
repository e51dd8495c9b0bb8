import { sql } from 'drizzle-orm';

/**
 * For a query that joins `credit_tokens`, `payments` and `meters`: whether the
 * meter's lifetime total has no room for this undelivered token. Either the
 * total has gained too little since the payment began, or too little of it is
 * left once delivered tokens are counted.
 */
export const shownNeverApplied = sql<boolean>`least(
  meters.credit_total - payments.credit_total_before,
  meters.credit_total - meters.opening_credit_total - (
    select coalesce(sum(delivered.credited), 0) from credit_tokens as delivered
    where delivered.meter_id = meters.id and delivered.delivered_at is not null)
) < credit_tokens.credited`;
