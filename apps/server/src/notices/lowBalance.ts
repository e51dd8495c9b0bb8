import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { enqueue } from '../adapters/jobs';
import { thresholdOfViewer } from '../meters/threshold';
import { givenRows } from '../readings/bulk';
import { sendMessagesJob } from './messages';
import { unlessBeingRemoved } from './record';

export interface BalanceChange {
  meterId: string;
  before: Money;
  after: Money;
}

/**
 * Records a notice for each linked user whose threshold a balance has just
 * fallen through. Call it in the transaction that changes the balances, with
 * the meters locked: that is what makes one crossing one notice.
 */
export async function noteBalances(
  tx: Queryable,
  now: Date,
  changes: BalanceChange[],
): Promise<void> {
  const falls = changes.filter(({ before, after }) => after < before);
  if (falls.length === 0) return;
  // Few falls pass anyone's threshold, and only those are worth finding the users of.
  const { rowCount } = await tx.execute(sql`
    with fall as materialized (
      select * from ${givenRows(falls, {
        meter_id: ['uuid', fall => fall.meterId],
        before: ['bigint', fall => fall.before],
        after: ['bigint', fall => fall.after],
        shown: ['text', fall => moneyText(fall.after)],
      })}
      where exists (select from plans where low_balance_default between after + 1 and before)
        or exists (select from users where low_balance_threshold between after + 1 and before))
    insert into notices (user_id, meter_id, once_key, content, at, message_due_at)
    select users.id, meters.id, gen_random_uuid(),
      jsonb_build_object('kind', 'LowBalance', 'meterId', meters.id, 'balance', fall.shown),
      ${now}::timestamptz, ${now}::timestamptz
    from fall
    join meter_links using (meter_id)
    join users on users.id = meter_links.user_id and users.notify_on
    join meters on meters.id = fall.meter_id
    where ${thresholdOfViewer} between fall.after + 1 and fall.before
    ${unlessBeingRemoved}`);
  if (rowCount) await enqueue(tx, sendMessagesJob, null);
}
