import type { Money } from '@smart-gas-meter/domain/money';
import {
  DELIVERY_CAUSES,
  HANDOVER_CAUSES,
  type LedgerCause,
  type LedgerPlace,
} from '@smart-gas-meter/domain/wire/ledger';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { isAmong, millisecondsOf } from '../adapters/givenRows';
import { groupBy } from '../groupBy';
import { isUnusualEntry } from '../ledger/tables';
import { readHeldSettings, type HeldSettings } from '../meter-settings/held';
import type { Account } from '../readings/pricing';
import { STAMP_DOUBT_MS } from '../readings/spreading';
import { readStays, type Stay } from '../readings/stays';

/** A ledger entry that a statement names. Times here are Unix milliseconds. */
export type NamedEntry = {
  deviceId: string;
  supplyId: string;
  at: number;
  /** Negative if it was taken off the meter. */
  amount: Money;
  otherPlace: LedgerPlace;
  cause: LedgerCause;
  /** It goes by the settings message. The others are tokens that the gateway was not paid for. */
  isAdjustment: boolean;
  /** It squares the meter with an installation's first or last balance. */
  isHandover: boolean;
  deliveredAt: number | null;
};

type DeviceFacts = Omit<Account, 'stays'> & {
  id: string;
  serial: string;
  reportedAt: number | null;
  removedAt: number | null;
};

export interface DeviceBook extends DeviceFacts {
  stays: Stay[];
  held: HeldSettings[];
  entries: NamedEntry[];
}

const namedEntries = (deviceIds: string[]) => sql`
  select device_id as "deviceId", supply_id as "supplyId", ${millisecondsOf('at')} as at, cause,
    case from_place when 'Meter' then -amount else amount end as amount,
    case from_place when 'Meter' then to_place else from_place end as "otherPlace",
    'Meter' in (from_place, to_place) as "isAdjustment",
    cause in ${HANDOVER_CAUSES} as "isHandover",
    case to_place when 'Waiting' then (
      select ${millisecondsOf('at')} from ledger_entries
      where supply_id = entry.supply_id and at >= entry.at and device_id = entry.device_id
        and reference = entry.reference and cause in ${DELIVERY_CAUSES}
      order by at limit 1) end as "deliveredAt"
  from ledger_entries as entry
  where ${isAmong(sql`device_id`, 'uuid', deviceIds)} and ${isUnusualEntry}
    and (to_place in ('Waiting', 'Meter') or from_place = 'Meter')
    and cause not in ${DELIVERY_CAUSES}
  order by id`;

/** A handover's entries count as at it. They are written within moments, or later to put a first balance right. */
function atItsHandover(entry: NamedEntry, stays: Stay[]): NamedEntry {
  if (!entry.isHandover) return entry;
  if (entry.cause === 'MovedIn' || entry.cause === 'MeterFitted') {
    const stay = stays.findLast(({ supplyId }) => supplyId === entry.supplyId);
    return { ...entry, at: stay?.from ?? entry.at };
  }
  const at = stays
    .flatMap(({ from, until }) => [from, until ?? Infinity])
    .findLast(time => time <= entry.at && entry.at - time <= STAMP_DOUBT_MS);
  return { ...entry, at: at ?? entry.at, isHandover: at !== undefined };
}

/** What statements need to know of devices, besides their readings. Gives a look-up by id. */
export async function readDeviceBooks(
  db: Queryable,
  deviceIds: string[],
): Promise<(deviceId: string) => DeviceBook> {
  const { rows } = await db.execute<DeviceFacts>(sql`
    select id, serial, ${millisecondsOf('opened_at')} as "openedAt",
      opening_balance as "openingBalance", opening_credit_total as "openingCreditTotal",
      ${millisecondsOf('reported_at')} as "reportedAt", ${millisecondsOf('removed_at')} as "removedAt"
    from devices where ${isAmong(sql`id`, 'uuid', deviceIds)}`);
  const ids = rows.map(({ id }) => id);
  const allStays = await readStays(db, ids);
  const held = await readHeldSettings(db, ids);
  const named = await db.execute<NamedEntry>(namedEntries(ids));
  const entries = groupBy(named.rows, entry => entry.deviceId);
  const books = new Map<string, DeviceBook>();
  rows.forEach((device, place) => {
    const stays = allStays[place] ?? [];
    books.set(device.id, {
      ...device,
      stays,
      held: held.get(device.id) ?? [],
      entries: (entries.get(device.id) ?? []).map(entry =>
        atItsHandover(entry, stays),
      ),
    });
  });
  return id => {
    const book = books.get(id);
    if (!book) throw new Error(`There is no device ${id}`);
    return book;
  };
}
