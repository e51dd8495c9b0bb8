import { sql } from 'drizzle-orm';
import { isRemoved, lifetimeTotal } from '../devices/condition';
import { unexplainedCredit } from '../ledger/totals';

// What a device's lifetime total proves, for a query that joins `credit_tokens` and `devices`.

/**
 * Whether the total has no room for this undelivered token. Either it has gained
 * too little since the payment began, or too little of it is unexplained.
 */
export const shownNeverApplied = sql<boolean>`least(
  ${lifetimeTotal} - credit_tokens.credit_total_before, ${unexplainedCredit}
) < credit_tokens.credited`;

/** Undelivered, and no delivery will ever say more: the meter refused it, or is gone. */
export const isStranded = sql<boolean>`(credit_tokens.state = 'Failed'
  or (credit_tokens.state = 'Issued' and ${isRemoved}))`;
