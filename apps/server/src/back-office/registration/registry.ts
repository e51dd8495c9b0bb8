import type { RegistrationResult } from '@smart-gas-meter/domain/wire/supplierData';
import { eq, inArray, sql } from 'drizzle-orm';
import { takeTurn, type Queryable } from '../../adapters/database';
import { devices } from '../../devices/tables';
import { RowProblem } from '../../http/supplierFields';
import { stock } from '../tables';

export type Outcome = 'registered' | 'updated' | 'unchanged' | RowProblem;

/** Imports take turns, so that two cannot give one serial or consumer number to two meters. */
export const takeRegistryTurn = (tx: Queryable) => takeTurn(tx, 'registry');

/** The consumer number at which a device hangs, lived in or empty. */
const hangsAt = sql<string | null>`(
  select case when ended_by is distinct from 'Replacement' then consumer_number end
  from installations join supplies on supplies.id = supply_id
  where installations.device_id = devices.id
  order by ended_at desc nulls first, started_at desc limit 1)`;

/** Locks the devices that have these serials, and says where each is. */
export async function lockKnownDevices(tx: Queryable, serials: string[]) {
  const isGiven = inArray(devices.serial, serials);
  await tx.execute(
    sql`select from devices where ${isGiven} order by id for no key update`,
  );
  const known = await tx
    .select({
      device: devices,
      hangsAt,
      isInStock: sql<boolean>`${stock.serial} is not null`,
    })
    .from(devices)
    .leftJoin(stock, eq(stock.serial, devices.serial))
    .where(isGiven);
  return new Map(known.map(row => [row.device.serial, row]));
}

export const wasReplaced = (serial: string) =>
  new RowProblem(
    `Meter ${serial} has been replaced, and cannot be used again, since its old tokens would still work`,
  );

export function tally(outcomes: Outcome[]): RegistrationResult {
  const result: RegistrationResult = {
    registered: 0,
    updated: 0,
    unchanged: 0,
    rejected: [],
  };
  outcomes.forEach((outcome, index) => {
    if (outcome instanceof RowProblem)
      result.rejected.push({ index, message: outcome.message });
    else result[outcome]++;
  });
  return result;
}
