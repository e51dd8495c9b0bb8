import { daysLeft } from '@smart-gas-meter/domain/daysLeft';
import { meterStatus } from '@smart-gas-meter/domain/meterStatus';
import { moneyText, rateText, scmText } from '@smart-gas-meter/domain/money';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { perDatabase, type Queryable } from '../adapters/database';
import { meterNotFound } from '../http/refusal';
import { creditColumns, creditView } from '../ledger/creditView';
import { owedToLeaver } from '../ledger/totals';
import type { Services } from '../services';
import {
  planInForce,
  rateInForce,
  thresholdOfViewer,
} from '../supplies/planTerms';
import { recentUse } from '../supplies/recentUse';
import { meterLinks, meters } from '../supplies/tables';
import { users } from '../users/tables';

const value = sql.placeholder;

const litresToday = sql<number | null>`(
  select litres from daily_usage
  where daily_usage.supply_id = meters.id and daily_usage.date = ${value('today')}
)`;

const register = sql<number | null>`(
  select litres from devices where devices.id = meters.device_id and meters.closed_at is null
)`;

const selectLinked = (db: Queryable, which?: SQL) =>
  db
    .select({
      userId: meterLinks.userId,
      nickname: meterLinks.nickname,
      id: meters.id,
      consumerNumber: meters.consumerNumber,
      closedAt: meters.closedAt,
      owed: owedToLeaver,
      valveOpen: meters.valveOpen,
      tamper: meters.tamper,
      lastSyncAt: meters.lastSyncAt,
      planId: planInForce(value('today')),
      rate: rateInForce(value('today')),
      threshold: thresholdOfViewer(value('today')),
      ...creditColumns,
      litresToday,
      recentUse: recentUse(value('today'), value('timeZone')),
      register,
    })
    .from(meterLinks)
    .innerJoin(users, eq(users.id, meterLinks.userId))
    .innerJoin(meters, eq(meters.id, meterLinks.supplyId))
    .where(and(eq(meterLinks.userId, value('userId')), which));

const allLinked = perDatabase(db =>
  selectLinked(db)
    .orderBy(meterLinks.linkedAt, meters.serial)
    .prepare('linked_meters'),
);

const oneLinked = perDatabase(db =>
  selectLinked(db, eq(meters.id, value('meterId'))).prepare('linked_meter'),
);

const meterOnWire = (
  meter: Awaited<ReturnType<typeof selectLinked>>[number],
  currency: string,
  now: Date,
): Meter => ({
  id: meter.id,
  ...creditView(meter, now),
  consumerNumber: meter.consumerNumber,
  nickname: meter.nickname,
  ...(meter.closedAt && {
    closed: {
      at: meter.closedAt.toISOString(),
      owed: moneyText(meter.owed ?? 0),
    },
  }),
  userId: meter.userId,
  planId: meter.planId,
  currency,
  status: meterStatus(meter, meter.threshold, now),
  valveOpen: meter.valveOpen,
  lastReadingAt: meter.lastReadingAt.toISOString(),
  lastSyncAt: meter.lastSyncAt?.toISOString() ?? null,
  bleId: panOf(meter.serial),
  daysLeft: daysLeft(meter, now),
  todayScm: scmText(meter.litresToday ?? 0),
  cumulativeScm: meter.register === null ? null : scmText(meter.register),
  ratePerScm: rateText(meter.rate),
  lowBalanceThreshold: moneyText(meter.threshold),
});

/** An account's meters in the order linked, or just the one named. */
export async function readLinkedMeters(
  { db, clock, calendar, settings }: Services,
  userId: string,
  meterId?: string,
): Promise<Meter[]> {
  const now = clock.now();
  const statement = meterId ? oneLinked(db) : allLinked(db);
  const rows = await statement.execute({
    userId,
    meterId,
    timeZone: settings.TIME_ZONE,
    today: calendar.dateOf(now),
  });
  return rows.map(row => meterOnWire(row, settings.CURRENCY, clock.now()));
}

export async function readLinkedMeter(
  services: Services,
  userId: string,
  meterId: string,
): Promise<Meter> {
  const [meter] = await readLinkedMeters(services, userId, meterId);
  if (!meter) throw meterNotFound();
  return meter;
}
