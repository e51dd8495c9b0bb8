import { sql } from 'drizzle-orm';
import { perDatabase, type Queryable } from '../adapters/database';
import type { ledgerEntries } from './tables';
import { sumDelivered, sumOwed, sumWaiting } from './totals';

export type NewEntry = typeof ledgerEntries.$inferInsert;

/**
 * The steps that write the `entries` placeholder, a JSON list, if `when` holds.
 * A hot path puts them in the statement of their cause, and so needs no transaction.
 */
export function entrySteps(db: Queryable, when = sql`true`) {
  const entries = db.$with('entries', {}).as(sql`
    insert into ledger_entries (supply_id, device_id, at, amount, rounding,
      from_place, to_place, cause, cause_key, reference, actor, note)
    select "supplyId", "deviceId", at, amount, coalesce(rounding, 0),
      "from", "to", cause, "causeKey", reference, "by", note
    from json_to_recordset(${sql.placeholder('entries')}) as given (
      "supplyId" uuid, "deviceId" uuid, at timestamptz, amount bigint, rounding bigint,
      "from" text, "to" text, cause text, "causeKey" text, reference text, "by" text, note text)
    where ${when}
    returning *`);
  const totals = db.$with('totals', {}).as(sql`
    insert into ledger_totals as total (device_id, supply_id, waiting, delivered, owed)
    select device_id, supply_id, ${sumWaiting}, ${sumDelivered}, ${sumOwed}
    from entries group by device_id, supply_id order by device_id, supply_id
    on conflict (device_id, supply_id) do update set
      waiting = total.waiting + excluded.waiting,
      delivered = total.delivered + excluded.delivered,
      owed = total.owed + excluded.owed`);
  return [entries, totals];
}

const statement = perDatabase(db =>
  db
    .with(...entrySteps(db))
    .select({ count: sql`count(*)` })
    .from(sql`entries`)
    .prepare('record_entries'),
);

/**
 * The one writer of the ledger. Call it in the transaction of the entries'
 * cause, which fails whole if that cause has an entry already.
 */
export async function recordEntries(
  tx: Queryable,
  entries: NewEntry[],
): Promise<void> {
  if (entries.length > 0)
    await statement(tx).execute({ entries: JSON.stringify(entries) });
}
