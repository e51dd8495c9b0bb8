import type { Litres, Money } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import { executePrepared, type Queryable } from '../adapters/database';
import { noteBalances } from '../notices/changes';
import {
  givenRows,
  instantOf,
  isAmong,
  millisecondsOf,
} from '../adapters/givenRows';
import type { Services } from '../services';
import type { Account } from './pricing';
import { readStays, type Stay } from './stays';

/** A device's row as this transaction changes it. Times are Unix milliseconds. */
export interface LockedDevice extends Account {
  id: string;
  serial: string;
  /** The supply that it is on now; null in stock or in an empty home. */
  supplyId: string | null;
  balanceWhenLocked: Money;
  balance: Money;
  creditTotal: Money;
  litres: Litres | null;
  lastReadingAt: number;
  settledRank: number | null;
  reportCounter: number;
  reportedAt: number | null;
  isChanged: boolean;
  /** What reports have told; the row keeps whatever is left out. */
  news: {
    valveOpen?: boolean;
    tamper?: boolean;
    heardAt?: number;
    syncAt?: number;
  };
}

type StoredFigures = Omit<
  LockedDevice,
  'balanceWhenLocked' | 'isChanged' | 'news' | 'stays' | 'supplyId'
>;

const presentSupply = (stays: Stay[]) =>
  stays.find(({ until }) => until === null)?.supplyId ?? null;

/** Field by field, because V8 is many times slower at changing the driver's own rows, or a spread of them. */
const lockedDeviceOf = (row: StoredFigures, stays: Stay[]): LockedDevice => ({
  id: row.id,
  serial: row.serial,
  supplyId: presentSupply(stays),
  stays,
  openedAt: row.openedAt,
  openingBalance: row.openingBalance,
  openingCreditTotal: row.openingCreditTotal,
  balance: row.balance,
  creditTotal: row.creditTotal,
  litres: row.litres,
  lastReadingAt: row.lastReadingAt,
  settledRank: row.settledRank,
  reportCounter: row.reportCounter,
  reportedAt: row.reportedAt,
  balanceWhenLocked: row.balance,
  isChanged: false,
  news: {},
});

/** The devices that exist, by serial. Whoever writes a device's readings holds this lock. */
export async function lockDevices(
  tx: Queryable,
  serials: string[],
): Promise<Map<string, LockedDevice>> {
  const { rows } = await executePrepared<StoredFigures>(
    tx,
    'lock_devices',
    sql`
    select id, serial,
      ${millisecondsOf('opened_at')} as "openedAt",
      opening_balance as "openingBalance", opening_credit_total as "openingCreditTotal",
      balance, credit_total as "creditTotal", litres,
      ${millisecondsOf('last_reading_at')} as "lastReadingAt",
      settled_rank as "settledRank",
      report_counter as "reportCounter", ${millisecondsOf('reported_at')} as "reportedAt"
    from devices where ${isAmong(sql`serial`, 'text', serials)}
    order by id for no key update`,
  );
  // Read once the locks are won, since their last holder may have moved a device.
  const stays = await readStays(
    tx,
    rows.map(row => row.id),
  );
  return new Map(
    rows.map((row, place) => [
      row.serial,
      lockedDeviceOf(row, stays[place] ?? []),
    ]),
  );
}

/** Writes back the devices that changed, and lists for review the supplies that may need a warning. */
export async function saveDevices(
  services: Services,
  tx: Queryable,
  locked: Map<string, LockedDevice>,
): Promise<void> {
  const changed = [...locked.values()].filter(device => device.isChanged);
  if (changed.length === 0) return;
  await executePrepared(
    tx,
    'save_devices',
    sql`
    update devices set
      balance = given.balance, credit_total = given.credit_total, litres = given.litres,
      last_reading_at = ${instantOf('given.last_reading_at')},
      settled_rank = given.settled_rank,
      report_counter = given.report_counter, reported_at = ${instantOf('given.reported_at')},
      valve_open = coalesce(given.valve_open, devices.valve_open),
      tamper = coalesce(given.tamper, devices.tamper),
      last_heard_at = greatest(last_heard_at, ${instantOf('given.heard_at')}),
      last_sync_at = greatest(last_sync_at, ${instantOf('given.sync_at')})
    from ${givenRows(changed, {
      id: ['uuid', device => device.id],
      balance: ['bigint', device => device.balance],
      credit_total: ['bigint', device => device.creditTotal],
      litres: ['bigint', device => device.litres],
      last_reading_at: ['bigint', device => device.lastReadingAt],
      settled_rank: ['bigint', device => device.settledRank],
      report_counter: ['bigint', device => device.reportCounter],
      reported_at: ['bigint', device => device.reportedAt],
      valve_open: ['boolean', device => device.news.valveOpen],
      tamper: ['boolean', device => device.news.tamper],
      heard_at: ['bigint', device => device.news.heardAt],
      sync_at: ['bigint', device => device.news.syncAt],
    })}
    where devices.id = given.id`,
  );
  await noteBalances(
    services,
    tx,
    changed.flatMap(
      ({ supplyId, balanceWhenLocked: before, balance: after }) =>
        supplyId ? { supplyId, before, after } : [],
    ),
  );
}
