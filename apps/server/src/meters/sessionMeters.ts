import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { and, eq, sql } from 'drizzle-orm';
import { perDatabase, type Database } from '../adapters/database';
import { asOneColumn } from '../adapters/oneColumn';
import { sharedQuery } from '../adapters/sharedQuery';
import { rateInForce } from '../plans/rateInForce';
import { groupBy } from '../readings/grouping';
import { meters } from '../registry/tables';
import { sessions, users } from '../sign-in/tables';
import { waitingCredit } from '../tokens/waitingCredit';
import { meterLinks } from './tables';
import { thresholdOfViewer } from './threshold';

interface Question {
  tokenHash: Buffer;
  /** Null asks for all the account's meters. */
  meterId: string | null;
  today: CalendarDate;
}

const value = sql.placeholder;

const asked = sql`unnest(
  (select ${value('tokenHashes')}::bytea[]),
  (select ${value('meterIds')}::uuid[]),
  (select ${value('days')}::date[])
) with ordinality as asked (token_hash, meter_id, today, place)`;

const litresToday = sql<number | null>`(
  select litres from daily_usage
  where daily_usage.meter_id = meters.id and daily_usage.date = asked.today
)`;

const sessionsWithMeters = (db: Database) =>
  db
    .select({
      place: sql<number>`asked.place`,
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
        rate: rateInForce(sql`asked.today`),
        waitingCredit,
        litresToday,
      }),
    })
    .from(sessions)
    .innerJoin(asked, sql`asked.token_hash = ${sessions.tokenHash}`)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      meterLinks,
      and(
        eq(meterLinks.userId, users.id),
        sql`(asked.meter_id is null or asked.meter_id = ${meterLinks.meterId})`,
      ),
    )
    .leftJoin(meters, eq(meters.id, meterLinks.meterId))
    .orderBy(meterLinks.linkedAt, meters.serial)
    .prepare('sessions_with_meters');

/**
 * Gives a session's rows: none if it is unknown, and one with no meter if no
 * link matches. Every open app asks twice a minute.
 */
export const sessionMeters = perDatabase(db => {
  const statement = sessionsWithMeters(db);
  return sharedQuery(async (questions: readonly Question[]) => {
    const rows = await statement.execute({
      tokenHashes: questions.map(({ tokenHash }) => tokenHash),
      meterIds: questions.map(({ meterId }) => meterId),
      days: questions.map(({ today }) => today),
    });
    const byPlace = groupBy(rows, row => row.place);
    return questions.map((_, index) => byPlace.get(index + 1) ?? []);
  });
});
