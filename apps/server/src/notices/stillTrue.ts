import { sql } from 'drizzle-orm';
import { thresholdOfViewer } from '../meters/threshold';

/** A warning of low balance is withdrawn from a query's `notices` once a top-up has answered it. */
export const stillTrue = sql<boolean>`(
  notices.content->>'kind' <> 'LowBalance' or exists (
    select from meters, users
    where meters.id = notices.meter_id and users.id = notices.user_id
      and meters.balance < ${thresholdOfViewer}
  )
)`;
