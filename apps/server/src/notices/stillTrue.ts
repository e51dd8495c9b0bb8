import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import { thresholdOfViewer } from '../supplies/planTerms';

/** A warning of low balance is withdrawn from a query's `notices` once a top-up has answered it. */
export const stillTrue = (today: CalendarDate) => sql<boolean>`(
  notices.content->>'kind' <> 'LowBalance' or exists (
    select from meters, users
    where meters.id = notices.supply_id and users.id = notices.user_id
      and meters.balance < ${thresholdOfViewer(today)}
  )
)`;
