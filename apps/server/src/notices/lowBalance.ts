import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import { afterCommit, type Queryable } from '../adapters/database';
import { thresholdOfViewer } from '../supplies/planTerms';
import { givenRows } from '../adapters/givenRows';
import type { Services } from '../services';
import { unlessBeingRemoved } from './record';

export interface BalanceChange {
  supplyId: string;
  before: Money;
  after: Money;
}

/**
 * Records a notice for each linked user whose threshold a balance has just
 * fallen through. Call it in the transaction that changes the balances, with
 * the meters locked: that is what makes one crossing one notice.
 */
export async function noteBalances(
  { clock, calendar, wakeUps }: Services,
  tx: Queryable,
  changes: BalanceChange[],
): Promise<void> {
  const falls = changes.filter(({ before, after }) => after < before);
  if (falls.length === 0) return;
  const now = clock.now();
  // Few falls pass anyone's threshold, and only those are worth finding the users of.
  const { rowCount } = await tx.execute(sql`
    with fall as materialized (
      select * from ${givenRows(falls, {
        supply_id: ['uuid', fall => fall.supplyId],
        before: ['bigint', fall => fall.before],
        after: ['bigint', fall => fall.after],
        shown: ['text', fall => moneyText(fall.after)],
      })}
      where exists (select from plans where low_balance_default between after + 1 and before)
        or exists (select from users where low_balance_threshold between after + 1 and before))
    insert into notices (user_id, supply_id, once_key, content, at, message_due_at)
    select users.id, meters.id, gen_random_uuid(),
      jsonb_build_object('kind', 'LowBalance', 'meterId', meters.id, 'balance', fall.shown),
      ${now}::timestamptz, ${now}::timestamptz
    from fall
    join meter_links using (supply_id)
    join users on users.id = meter_links.user_id and users.notify_on
    join meters on meters.id = fall.supply_id
    where ${thresholdOfViewer(calendar.dateOf(now))} between fall.after + 1 and fall.before
    ${unlessBeingRemoved}`);
  if (rowCount) afterCommit(tx, () => wakeUps.emit('notices'));
}
