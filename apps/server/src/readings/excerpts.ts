import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { givenRows, instantOf, millisecondsOf } from '../adapters/givenRows';
import { isArchived } from './archived';
import {
  accepts,
  inSeriesOrder,
  type JudgedReading,
  type Place,
  type Reading,
} from './reading';
import { isAccepted } from './tables';

export interface ExcerptWanted {
  deviceId: string;
  from: Place;
  /** How many readings to take before `from`, and from it on. */
  before: number;
  after: number;
}

/** Consecutive stored readings of one meter. */
export interface Excerpt {
  /** The last accepted reading before the excerpt. */
  last: JudgedReading | null;
  readings: JudgedReading[];
}

type ExcerptRow = Pick<JudgedReading, keyof JudgedReading> & {
  deviceId: string;
  isSettled: boolean;
};

// The time is compared by itself too, which is what rules partitions out.
const time = instantOf('given.at');
const isBefore = sql`at <= ${time} and (at, rank) < (${time}, given.rank)`;
const isFromThere = sql`at >= ${time} and (at, rank) >= (${time}, given.rank)`;

/** One excerpt a meter, by its id; a meter with no readings has none. */
export async function readExcerpts(
  tx: Queryable,
  wanted: ExcerptWanted[],
): Promise<Map<string, Excerpt>> {
  const { rows } = await tx.execute<ExcerptRow>(sql`
    select given.device_id as "deviceId", is_last or ${isArchived(sql`found.at`)} as "isSettled",
      ${millisecondsOf('found.at')} as at, found.rank, litres, verdict,
      used_litres as "usedLitres", span_ms as "spanMs",
      cost, balance, credit_total as "creditTotal",
      adjustment, is_history as "isHistory"
    from ${givenRows(wanted, {
      device_id: ['uuid', excerpt => excerpt.deviceId],
      at: ['bigint', excerpt => excerpt.from.at],
      rank: ['bigint', excerpt => excerpt.from.rank],
      before: ['integer', excerpt => excerpt.before],
      after: ['integer', excerpt => excerpt.after],
    })}
    cross join lateral (
      (select true as is_last, * from (
        select * from readings where device_id = given.device_id and ${isBefore}
        order by at desc, rank desc offset given.before
      ) as earlier where ${isAccepted} limit 1)
      union all
      (select false, * from readings where device_id = given.device_id and ${isBefore}
        order by at desc, rank desc limit given.before)
      union all
      (select false, * from readings where device_id = given.device_id and ${isFromThere}
        order by at, rank limit given.after)
    ) as found`);
  const excerpts = new Map<string, Excerpt>();
  for (const row of rows.sort(inSeriesOrder)) {
    const excerpt = excerpts.get(row.deviceId) ?? { last: null, readings: [] };
    excerpts.set(row.deviceId, excerpt);
    if (!row.isSettled) excerpt.readings.push(row);
    else if (accepts(row.verdict)) excerpt.last = row;
  }
  return excerpts;
}

/** Drops what is stored already, so that a file run twice costs one probe a row and no excerpt. */
export async function withoutStored<Device extends { id: string }>(
  tx: Queryable,
  arrivals: Map<Device, Reading[]>,
): Promise<[Device, Reading[]][]> {
  const all = [...arrivals].flatMap(([{ id }, readings]) =>
    readings.map(reading => ({ id, reading })),
  );
  if (all.length === 0) return [];
  const { rows } = await tx.execute<{ place: number }>(sql`
    select place from ${givenRows([...all.entries()], {
      place: ['integer', ([place]) => place],
      device_id: ['uuid', ([, { id }]) => id],
      at: ['bigint', ([, { reading }]) => reading.at],
      rank: ['bigint', ([, { reading }]) => reading.rank],
    })}
    where not exists (
      select from readings where device_id = given.device_id
        and at = ${instantOf('given.at')} and rank = given.rank)`);
  const fresh = new Set(rows.map(({ place }) => all[place]?.reading));
  return [...arrivals].map(([device, readings]) => [
    device,
    readings.filter(reading => fresh.has(reading)),
  ]);
}
