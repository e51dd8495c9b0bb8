import { meterStatus } from '@smart-gas-meter/domain/meterStatus';
import { moneyText, rateText, scmText } from '@smart-gas-meter/domain/money';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { perDatabase, type Database } from '../adapters/database';
import { asOneColumn } from '../adapters/oneColumn';
import { meterNotFound } from '../http/refusal';
import { rateInForce } from '../plans/rateInForce';
import { creditMayBeDelayed } from '../registry/meterCondition';
import { meters } from '../registry/tables';
import type { Services } from '../services';
import { hashOfSession, idOrNull, keepSession } from '../sign-in/sessions';
import { sessions, users } from '../sign-in/tables';
import { waitingCredit } from '../tokens/waitingCredit';
import { meterLinks } from './tables';
import { thresholdOfViewer } from './threshold';

const today = sql.placeholder('today');

const litresToday = sql<number | null>`(
  select litres from daily_usage
  where daily_usage.meter_id = meters.id and daily_usage.date = ${today}
)`;

/** Every open app asks this twice a minute, so the session, the link and the meter are one round trip. */
const sessionWithMeters = (db: Database, whichLinks?: SQL) =>
  db
    .select({
      lastUsedAt: sessions.lastUsedAt,
      meter: asOneColumn(meters.id, {
        userId: sessions.userId,
        nickname: meterLinks.nickname,
        id: meters.id,
        serial: meters.serial,
        consumerNumber: meters.consumerNumber,
        planId: meters.planId,
        balance: meters.balance,
        valveOpen: meters.valveOpen,
        tamper: meters.tamper,
        reportCounter: meters.reportCounter,
        lastReadingAt: meters.lastReadingAt,
        lastHeardAt: meters.lastHeardAt,
        lastSyncAt: meters.lastSyncAt,
        threshold: thresholdOfViewer,
        rate: rateInForce(today),
        waitingCredit,
        litresToday,
      }),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(meterLinks, and(eq(meterLinks.userId, users.id), whichLinks))
    .leftJoin(meters, eq(meters.id, meterLinks.meterId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')));

const allMeters = perDatabase(db =>
  sessionWithMeters(db)
    .orderBy(meterLinks.linkedAt, meters.serial)
    .prepare('linked_meters'),
);

const oneMeter = perDatabase(db =>
  sessionWithMeters(
    db,
    eq(meterLinks.meterId, sql.placeholder('meterId')),
  ).prepare('linked_meter'),
);

async function readThrough(
  statement: ReturnType<typeof allMeters>,
  services: Services,
  token: string,
  meterId?: string | null,
): Promise<Meter[]> {
  const now = services.clock.now();
  const tokenHash = hashOfSession(token);
  const rows = await statement.execute({
    tokenHash,
    meterId,
    today: services.calendar.dateOf(now),
  });
  await keepSession(services, tokenHash, rows[0]);
  return rows.flatMap(({ meter }) =>
    meter
      ? {
          id: meter.id,
          serial: meter.serial,
          consumerNumber: meter.consumerNumber,
          nickname: meter.nickname,
          userId: meter.userId,
          planId: meter.planId,
          balance: moneyText(meter.balance),
          currency: services.settings.CURRENCY,
          status: meterStatus(meter, meter.threshold, now),
          valveOpen: meter.valveOpen,
          lastReadingAt: meter.lastReadingAt.toISOString(),
          lastSyncAt: meter.lastSyncAt?.toISOString() ?? null,
          bleId: panOf(meter.serial),
          waitingCredit: moneyText(meter.waitingCredit),
          creditMayBeDelayed: creditMayBeDelayed(meter, now),
          todayScm: scmText(meter.litresToday ?? 0),
          ratePerScm: rateText(meter.rate),
          lowBalanceThreshold: moneyText(meter.threshold),
          reportCounter: meter.reportCounter,
          asOf: now.toISOString(),
        }
      : [],
  );
}

/** The meters linked to the holder of a session token, which this also checks. */
export const readLinkedMeters = (services: Services, token: string) =>
  readThrough(allMeters(services.db), services, token);

export async function readLinkedMeter(
  services: Services,
  token: string,
  meterId: string,
): Promise<Meter> {
  const statement = oneMeter(services.db);
  const [meter] = await readThrough(
    statement,
    services,
    token,
    idOrNull(meterId),
  );
  if (!meter) throw meterNotFound();
  return meter;
}
