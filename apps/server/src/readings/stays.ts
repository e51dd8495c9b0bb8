import type { Litres } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import { executePrepared, type Queryable } from '../adapters/database';
import { listOf, millisecondsOf } from '../adapters/givenRows';
import type { PlanTerm } from '../plans/rateBook';

/** As much of an installation as pricing needs. Times are Unix milliseconds. */
export interface Stay {
  supplyId: string;
  from: number;
  until: number | null;
  startLitres: Litres | null;
  endLitres: Litres | null;
  terms: PlanTerm[];
}

type StayRow = Omit<Stay, 'terms'> &
  Pick<PlanTerm, keyof PlanTerm> & { place: number };

/** Each device's stays, oldest first, in the order asked. */
export async function readStays(
  db: Queryable,
  deviceIds: string[],
): Promise<Stay[][]> {
  const { rows } = await executePrepared<StayRow>(
    db,
    'stays',
    sql`
    select place::integer - 1 as place, supply_id as "supplyId",
      ${millisecondsOf('started_at')} as "from", ${millisecondsOf('ended_at')} as until,
      start_litres as "startLitres", end_litres as "endLitres",
      valid_from as "validFrom", plan_id as "planId"
    from unnest(${listOf('uuid', deviceIds)}) with ordinality as given (device_id, place)
    join installations using (device_id) join plan_terms using (supply_id)
    order by given.place, started_at, ended_at, installations.id, valid_from`,
  );
  const all = deviceIds.map((): Stay[] => []);
  for (const row of rows) {
    const { supplyId, from, until, startLitres, endLitres } = row;
    const terms = [{ validFrom: row.validFrom, planId: row.planId }];
    const stays = all[row.place] ?? [];
    const last = stays.at(-1);
    if (last?.supplyId === supplyId && last.until === until)
      last.terms.push(...terms);
    else stays.push({ supplyId, from, until, startLitres, endLitres, terms });
  }
  return all;
}

/** The last stay to begin before an instant. It may have ended since. */
export const stayBefore = (stays: Stay[], at: number) =>
  stays.findLast(({ from }) => from < at);
