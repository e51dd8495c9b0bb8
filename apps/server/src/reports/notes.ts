import { sql } from 'drizzle-orm';
import { perDatabase, type Queryable } from '../adapters/database';
import { givenRows, isAmong } from '../adapters/givenRows';
import { reportNotes } from './tables';

export type Notes = typeof reportNotes.$inferSelect;

const ofDevices = perDatabase(db =>
  db
    .select()
    .from(reportNotes)
    .where(isAmong(reportNotes.deviceId, 'uuid', sql.placeholder('deviceIds')))
    .prepare('report_notes'),
);

/** Gives the way to get a copy of each device's stored notes. */
export async function readNotes(db: Queryable, deviceIds: string[]) {
  const rows = await ofDevices(db).execute({ deviceIds });
  const stored = new Map(rows.map(row => [row.deviceId, row]));
  return (deviceId: string): Notes => ({
    deviceId,
    logAfter: null,
    clockSlowBy: 0,
    lastLag: null,
    knowsOnlyTokens: false,
    restarts: [],
    ...stored.get(deviceId),
  });
}

export const notesOf = async (db: Queryable, deviceId: string) =>
  (await readNotes(db, [deviceId]))(deviceId);

export const haveChanged = (now: Notes, was: Notes) =>
  now.logAfter !== was.logAfter ||
  now.clockSlowBy !== was.clockSlowBy ||
  now.knowsOnlyTokens !== was.knowsOnlyTokens ||
  now.lastLag !== was.lastLag;

export async function saveNotes(tx: Queryable, notes: Notes[]): Promise<void> {
  if (notes.length === 0) return;
  await tx.execute(sql`
    insert into report_notes (device_id, log_after, clock_slow_by, last_lag, restarts, knows_only_tokens)
    select * from ${givenRows(notes, {
      device_id: ['uuid', row => row.deviceId],
      log_after: ['bigint', row => row.logAfter],
      clock_slow_by: ['bigint', row => row.clockSlowBy],
      last_lag: ['jsonb', row => row.lastLag && JSON.stringify(row.lastLag)],
      restarts: ['jsonb', row => JSON.stringify(row.restarts)],
      knows_only_tokens: ['boolean', row => row.knowsOnlyTokens],
    })}
    on conflict (device_id) do update set log_after = excluded.log_after,
      clock_slow_by = excluded.clock_slow_by, last_lag = excluded.last_lag, restarts = excluded.restarts,
      knows_only_tokens = excluded.knows_only_tokens`);
}
