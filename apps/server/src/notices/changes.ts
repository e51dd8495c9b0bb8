import type { Money } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import {
  afterCommit,
  executePrepared,
  type Queryable,
} from '../adapters/database';
import { givenRows } from '../adapters/givenRows';
import type { Services } from '../services';

export interface BalanceChange {
  supplyId: string;
  before: Money;
  after: Money;
}

/**
 * Lists for review the supplies that may be low for someone, or have just
 * stopped being so. Call it in the transaction that sets the balances. Most
 * are above every threshold, and cost no look-up.
 */
export async function noteBalances(
  { wakeUps }: Services,
  tx: Queryable,
  changes: BalanceChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const { rowCount } = await executePrepared(
    tx,
    'note_balances',
    sql`
    insert into supply_changes (supply_id, rose_to)
    select supply_id, rose_to from ${givenRows(changes, {
      supply_id: ['uuid', ({ supplyId }) => supplyId],
      rose_to: [
        'bigint',
        ({ before, after }) => (after > before ? after : null),
      ],
      lowest: ['bigint', ({ before, after }) => Math.min(before, after)],
    })}
    where lowest <= (select max(low_balance_default) from plans)
      or ((lowest < (select max(low_balance_threshold) from users)) is true and lowest < (
        select max(low_balance_threshold) from meter_links join users on users.id = user_id
        where meter_links.supply_id = given.supply_id))`,
  );
  if (rowCount) afterCommit(tx, () => wakeUps.emit('notices'));
}
