import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../adapters/database';
import { devices, type DeviceRow } from '../../devices/tables';
import { OPENING_RANK } from '../../readings/reading';
import type { MeterRecords } from '../../supplies/meterRecords';
import { installations, planTerms, supplies } from '../../supplies/tables';

/** One array a column: a parameter for every value would cost far more time and memory. */
async function insertAll<Table extends PgTable>(
  tx: Queryable,
  table: Table,
  rows: Table['$inferSelect'][],
) {
  const arrays = Object.entries(getTableColumns<PgTable>(table)).map(
    ([name, column]) =>
      sql`${sql.param(rows.map(row => row[name]))}::${sql.raw(column.getSQLType())}[]`,
  );
  await tx
    .insert(table)
    .select(sql`select * from unnest(${sql.join(arrays, sql`, `)})`);
}

/** Stores new devices, and starts the series of each that has an opening register. */
export async function insertDevices(tx: Queryable, added: DeviceRow[]) {
  await insertAll(tx, devices, added);
  await tx.execute(sql`
    insert into readings (device_id, at, rank, litres, balance, credit_total, verdict)
    select id, opened_at, ${OPENING_RANK}, litres, balance, credit_total, 'First'
    from devices
    where id = any(${sql.param(added.map(({ id }) => id))}::uuid[]) and litres is not null`);
}

export async function insertMeters(
  tx: Queryable,
  added: MeterRecords[],
): Promise<void> {
  if (added.length === 0) return;
  const newDevices = added.map(meter => meter.device);
  const newSupplies = added.map(meter => meter.supply);
  const newInstallations = added.map(meter => meter.installation);
  const newTerms = added.flatMap(({ supply, terms }) =>
    terms.map(term => ({ ...term, supplyId: supply.id, setAt: null })),
  );
  await insertDevices(tx, newDevices);
  await insertAll(tx, supplies, newSupplies);
  await insertAll(tx, installations, newInstallations);
  await insertAll(tx, planTerms, newTerms);
}
