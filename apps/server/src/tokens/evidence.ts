import type { Money } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';

// What a meter's lifetime total proves, for a query that joins `meters` and `credit_accounts`.

/** A meter that is heard again was not out of service after all. */
export const isRemoved = sql<boolean>`coalesce(
  credit_accounts.removed_at > coalesce(meters.last_heard_at, '-infinity'), false)`;

/** As the meter last signed it, or as it was read off the meter when that was removed. */
export const lifetimeTotal = sql<Money>`case when ${isRemoved}
  then greatest(meters.credit_total, credit_accounts.final_credit_total)
  else meters.credit_total end`;

/** What is left of the total once every credit known to be on the meter is counted. */
export const unexplainedCredit = sql<Money>`(
  ${lifetimeTotal} - meters.opening_credit_total - coalesce(credit_accounts.unrecorded, 0) - (
    select coalesce(sum(delivered.credited), 0) from credit_tokens as delivered
    where delivered.meter_id = meters.id and delivered.delivered_at is not null))::bigint`;

/**
 * With `credit_tokens` and `payments` joined too: whether the total has no room
 * for this undelivered token. Either it has gained too little since the payment
 * began, or too little of it is unexplained.
 */
export const shownNeverApplied = sql<boolean>`least(
  ${lifetimeTotal} - payments.credit_total_before, ${unexplainedCredit}
) < credit_tokens.credited`;

/** Undelivered, and no delivery will ever say more: the meter refused it, or is gone. */
export const isStranded = sql<boolean>`(credit_tokens.state = 'Failed'
  or (credit_tokens.state = 'Issued' and ${isRemoved}))`;
