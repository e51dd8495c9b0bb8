import type { Litres, Money } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { noteBalances } from '../notices/changes';
import { givenRows, instantOf, millisecondsOf } from '../adapters/givenRows';
import type { Services } from '../services';
import { planTermsOf } from '../supplies/planTerms';
import type { Account } from './pricing';

/** A device's row as this transaction changes it. Times are Unix milliseconds. */
export interface LockedDevice extends Account {
  id: string;
  serial: string;
  supplyId: string;
  balanceWhenLocked: Money;
  balance: Money;
  creditTotal: Money;
  litres: Litres | null;
  lastReadingAt: number;
  settledRank: number | null;
  gasLitresTotal: Litres;
  gasCostTotal: Money;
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
  'balanceWhenLocked' | 'isChanged' | 'news'
>;

/** Field by field, because V8 is many times slower at changing the driver's own rows, or a spread of them. */
const lockedMeterOf = (row: StoredFigures): LockedDevice => ({
  id: row.id,
  serial: row.serial,
  supplyId: row.supplyId,
  terms: row.terms,
  openedAt: row.openedAt,
  openingBalance: row.openingBalance,
  openingCreditTotal: row.openingCreditTotal,
  balance: row.balance,
  creditTotal: row.creditTotal,
  litres: row.litres,
  lastReadingAt: row.lastReadingAt,
  settledRank: row.settledRank,
  gasLitresTotal: row.gasLitresTotal,
  gasCostTotal: row.gasCostTotal,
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
  const { rows } = await tx.execute<StoredFigures>(sql`
    select devices.id, serial, supply_id as "supplyId",
      ${planTermsOf(sql`installations.supply_id`)} as terms,
      ${millisecondsOf('opened_at')} as "openedAt",
      opening_balance as "openingBalance", opening_credit_total as "openingCreditTotal",
      balance, credit_total as "creditTotal", litres,
      ${millisecondsOf('last_reading_at')} as "lastReadingAt",
      settled_rank as "settledRank",
      gas_litres_total as "gasLitresTotal", gas_cost_total as "gasCostTotal",
      report_counter as "reportCounter", ${millisecondsOf('reported_at')} as "reportedAt"
    from devices join installations on device_id = devices.id and ended_at is null
    where serial = any(${sql.param(serials)}::text[])
    order by devices.id for no key update of devices`);
  return new Map(rows.map(row => [row.serial, lockedMeterOf(row)]));
}

/** Writes back the devices that changed, and tells the users whose balance has run low. */
export async function saveDevices(
  services: Services,
  tx: Queryable,
  locked: Map<string, LockedDevice>,
): Promise<void> {
  const changed = [...locked.values()].filter(device => device.isChanged);
  if (changed.length === 0) return;
  await tx.execute(sql`
    update devices set
      balance = given.balance, credit_total = given.credit_total, litres = given.litres,
      last_reading_at = ${instantOf('given.last_reading_at')},
      settled_rank = given.settled_rank,
      gas_litres_total = given.gas_litres_total, gas_cost_total = given.gas_cost_total,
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
      gas_litres_total: ['bigint', device => device.gasLitresTotal],
      gas_cost_total: ['bigint', device => device.gasCostTotal],
      report_counter: ['bigint', device => device.reportCounter],
      reported_at: ['bigint', device => device.reportedAt],
      valve_open: ['boolean', device => device.news.valveOpen],
      tamper: ['boolean', device => device.news.tamper],
      heard_at: ['bigint', device => device.news.heardAt],
      sync_at: ['bigint', device => device.news.syncAt],
    })}
    where devices.id = given.id`);
  await noteBalances(
    services,
    tx,
    changed.map(({ supplyId, balanceWhenLocked, balance }) => ({
      supplyId,
      before: balanceWhenLocked,
      after: balance,
    })),
  );
}
