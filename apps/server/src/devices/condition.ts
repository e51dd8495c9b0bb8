import { isSilent } from '@smart-gas-meter/domain/meterStatus';
import type { Money } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';

/** Imports and Bluetooth bring readings too, but only a meter heard on its own network can be sent credit. */
export const creditMayBeDelayed = (
  { lastHeardAt }: { lastHeardAt: Date | null },
  now: Date,
) => lastHeardAt === null || isSilent(lastHeardAt, now);

/** Of a query's `devices` row. One that is heard again was not out of service after all. */
export const isRemoved = sql<boolean>`coalesce(
  devices.removed_at > coalesce(devices.last_heard_at, '-infinity'), false)`;

/** Its lifetime credit as it last signed it, or as it was read off it when it was removed. */
export const lifetimeTotal = sql<Money>`case when ${isRemoved}
  then greatest(devices.credit_total, devices.final_credit_total)
  else devices.credit_total end`;

/** Of a query's `devices` row: what the ledger has adjusted, less what the device has signed for. */
export const pendingAdjustment = sql<Money>`coalesce((
  select given - taken - (held_given - held_taken)
  from device_settings where device_settings.device_id = devices.id), 0)`;

/** Of a query's `devices` row: what it has signed for and the ledger lacks, as after a restore. */
export const forgottenAdjustment = sql<Money>`coalesce((
  select greatest(held_given - given, 0) - greatest(held_taken - taken, 0)
  from device_settings where device_settings.device_id = devices.id), 0)`;
