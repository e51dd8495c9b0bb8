import { sql } from 'drizzle-orm';
import { lifetimeTotal } from './evidence';

/**
 * Credit that is paid for but not yet on a query's `meters` row, as a column
 * for that query to select. It goes by the meter's lifetime total and not by
 * tokens' states, so a token that was keyed in by hand never shows twice.
 */
export const waitingCredit = sql<number>`greatest(0, (
  select issued + unrecorded - (${lifetimeTotal} - meters.opening_credit_total)
  from credit_accounts where credit_accounts.meter_id = meters.id
))`;
