import type { SQL } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { meterNotFound } from '../http/refusal';
import { meters } from '../registry/tables';

/** Holds off the meter's reports and new payments until the transaction ends. */
export async function lockMeter(tx: Queryable, thisMeter: SQL) {
  const [meter] = await tx
    .select()
    .from(meters)
    .where(thisMeter)
    .for('no key update');
  if (!meter) throw meterNotFound();
  return meter;
}
