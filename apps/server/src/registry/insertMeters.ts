import { getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { OPENING_RANK } from '../readings/reading';
import type { MeterRow } from './meterRows';
import { meters } from './tables';

/** One array a column: a parameter for every value would cost far more time and memory. */
function asTable(rows: Record<string, unknown>[]) {
  const arrays = Object.entries(getTableColumns(meters)).map(
    ([name, column]) =>
      sql`${sql.param(rows.map(row => row[name]))}::${sql.raw(column.getSQLType())}[]`,
  );
  return sql`select * from unnest(${sql.join(arrays, sql`, `)})`;
}

/** Stores new meters, and starts the series of each that has an opening register. */
export async function insertMeters(
  tx: Queryable,
  added: MeterRow[],
): Promise<void> {
  if (added.length === 0) return;
  await tx.insert(meters).select(asTable(added));
  await tx.execute(sql`
    insert into readings (meter_id, at, rank, litres, balance, credit_total, verdict)
    select id, opened_at, ${OPENING_RANK}, litres, balance, credit_total, 'First'
    from meters
    where id = any(${sql.param(added.map(meter => meter.id))}::uuid[]) and litres is not null`);
}
