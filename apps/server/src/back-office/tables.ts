import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../adapters/columns';
import { deviceId } from '../supplies/tables';

/** Kept by a sweep, since an index on the devices' own times would slow every report. */
export const silentDevices = pgTable(
  'silent_devices',
  { deviceId: deviceId().primaryKey(), since: instant().notNull() },
  table => [index('silent_devices_in_order').on(table.since, table.deviceId)],
);

/** Devices that have never been fitted. */
export const stock = pgTable('stock', {
  serial: text().primaryKey(),
  deviceId: deviceId(),
});

/** Moves, replacements and the like, kept so that a repeated request gets its first reply. */
export const doneActs = pgTable('done_acts', {
  requestId: uuid().primaryKey(),
  /** Of what was asked. */
  digest: text().notNull(),
  reply: jsonb().notNull(),
});
