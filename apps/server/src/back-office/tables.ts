import { index, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../adapters/columns';
import { deviceId } from '../supplies/tables';

/** Kept by a sweep, since an index on the devices' own times would slow every report. */
export const silentDevices = pgTable(
  'silent_devices',
  { deviceId: deviceId().primaryKey(), since: instant().notNull() },
  table => [index('silent_devices_in_order').on(table.since, table.deviceId)],
);
