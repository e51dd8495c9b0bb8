import type { Money } from '@smart-gas-meter/domain/money';
import {
  DELIVERY_CAUSES,
  type LedgerPlace,
} from '@smart-gas-meter/domain/wire/ledger';
import { sql } from 'drizzle-orm';
import { lifetimeTotal } from '../devices/condition';
import { hasOwed } from './tables';

/** What a group of entries leaves in a place. */
const sumIn = (
  place: LedgerPlace,
) => sql<Money>`coalesce(sum(case '${sql.raw(place)}'
  when to_place then amount when from_place then -amount end), 0)::bigint`;

export const sumWaiting = sumIn('Waiting');
export const sumOwed = sumIn('Owed');

/** What a group of entries explains of a device's lifetime total. */
export const sumDelivered = sql<Money>`coalesce(
  sum(amount) filter (where cause in ${DELIVERY_CAUSES}), 0)::bigint`;

/** The lifetime total that the ledger explains, of a query's `devices` row. */
export const explainedTotal = sql<Money>`(devices.opening_credit_total + (
  select coalesce(sum(delivered), 0)::bigint from ledger_totals as of_device
  where of_device.device_id = devices.id))`;

/** Credit on that device that no entry explains yet, as when digits were keyed in. */
export const unexplainedCredit = sql<Money>`(${lifetimeTotal} - ${explainedTotal})`;

/**
 * Credit that is paid for but not yet on a query's `meters` row. What the
 * device is known to hold is left out, so a token that was keyed in never shows twice.
 */
export const waitingCredit = sql<Money>`greatest(0, (
  select waiting - ${unexplainedCredit}
  from ledger_totals join devices on devices.id = ledger_totals.device_id
  where ledger_totals.device_id = meters.device_id
    and ledger_totals.supply_id = meters.id and waiting > 0
))`;

/** Of a query's `meters` row; below zero it is the leaver's debt, and null while the supply is open. */
export const owedToLeaver = sql<Money | null>`case when meters.closed_at is not null then (
  select coalesce(sum(owed), 0)::bigint from ledger_totals
  where ledger_totals.supply_id = meters.id and ${hasOwed}) end`;
