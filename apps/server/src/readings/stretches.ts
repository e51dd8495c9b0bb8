import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { givenRows, instantOf, millisecondsOf } from './bulk';
import {
  inSeriesOrder,
  type JudgedReading,
  type Place,
  type Reading,
} from './reading';
import { isAccepted } from './tables';

export interface StretchWanted {
  meterId: string;
  from: Place;
  /** How many readings to take before `from`, and from it on. */
  before: number;
  after: number;
}

/** Consecutive stored readings of one meter. */
export interface Stretch {
  /** The last accepted reading before the stretch. */
  last: JudgedReading | null;
  readings: JudgedReading[];
}

type StretchRow = Pick<JudgedReading, keyof JudgedReading> & {
  meterId: string;
  isLast: boolean;
};

const fromPlace = sql`(${instantOf('given.at')}, given.rank)`;

/** One stretch a meter, by its id; a meter with no readings has none. */
export async function readStretches(
  tx: Queryable,
  wanted: StretchWanted[],
): Promise<Map<string, Stretch>> {
  const { rows } = await tx.execute<StretchRow>(sql`
    select given.meter_id as "meterId", is_last as "isLast",
      ${millisecondsOf('found.at')} as at, found.rank, litres, verdict,
      used_litres as "usedLitres", cost, balance, credit_total as "creditTotal",
      adjustment, is_history as "isHistory"
    from ${givenRows(wanted, {
      meter_id: ['uuid', stretch => stretch.meterId],
      at: ['bigint', stretch => stretch.from.at],
      rank: ['bigint', stretch => stretch.from.rank],
      before: ['integer', stretch => stretch.before],
      after: ['integer', stretch => stretch.after],
    })}
    cross join lateral (
      (select true as is_last, * from (
        select * from readings where meter_id = given.meter_id and (at, rank) < ${fromPlace}
        order by at desc, rank desc offset given.before
      ) as earlier where ${isAccepted} limit 1)
      union all
      (select false, * from readings where meter_id = given.meter_id and (at, rank) < ${fromPlace}
        order by at desc, rank desc limit given.before)
      union all
      (select false, * from readings where meter_id = given.meter_id and (at, rank) >= ${fromPlace}
        order by at, rank limit given.after)
    ) as found`);
  const stretches = new Map<string, Stretch>();
  for (const row of rows) {
    const stretch = stretches.get(row.meterId) ?? { last: null, readings: [] };
    stretches.set(row.meterId, stretch);
    if (row.isLast) stretch.last = row;
    else stretch.readings.push(row);
  }
  for (const { readings } of stretches.values()) readings.sort(inSeriesOrder);
  return stretches;
}

/** Drops what is stored already, so that a file run twice costs one probe a row and no stretch. */
export async function withoutStored<Meter extends { id: string }>(
  tx: Queryable,
  arrivals: Map<Meter, Reading[]>,
): Promise<[Meter, Reading[]][]> {
  const all = [...arrivals].flatMap(([{ id }, readings]) =>
    readings.map(reading => ({ id, reading })),
  );
  if (all.length === 0) return [];
  const { rows } = await tx.execute<{ place: number }>(sql`
    select place from ${givenRows([...all.entries()], {
      place: ['integer', ([place]) => place],
      meter_id: ['uuid', ([, { id }]) => id],
      at: ['bigint', ([, { reading }]) => reading.at],
      rank: ['bigint', ([, { reading }]) => reading.rank],
    })}
    where not exists (
      select from readings where meter_id = given.meter_id
        and at = ${instantOf('given.at')} and rank = given.rank)`);
  const fresh = new Set(rows.map(({ place }) => all[place]?.reading));
  return [...arrivals].map(([meter, readings]) => [
    meter,
    readings.filter(reading => fresh.has(reading)),
  ]);
}
