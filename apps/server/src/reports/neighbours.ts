import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { givenRows, millisecondsOf } from '../readings/bulk';
import { isTrusted } from '../readings/tables';

/** What is stored at a report's counter and to each side of it. Times are Unix milliseconds. */
export interface Neighbours {
  /** Hex; null if the counter is free. */
  tag: string | null;
  previousAt: number | null;
  nextAt: number | null;
}

const ofMeter = sql`from readings where meter_id = given.meter_id and ${isTrusted}`;

/** In the order asked. */
export async function readNeighbours(
  tx: Queryable,
  reports: { meterId: string; counter: number }[],
): Promise<Neighbours[]> {
  if (reports.length === 0) return [];
  const { rows } = await tx.execute<Pick<Neighbours, keyof Neighbours>>(sql`
    select
      (select encode(tag, 'hex') ${ofMeter} and rank = counter) as tag,
      (select ${millisecondsOf('at')} ${ofMeter} and rank < counter
        order by rank desc limit 1) as "previousAt",
      (select ${millisecondsOf('at')} ${ofMeter} and rank > counter
        order by rank limit 1) as "nextAt"
    from ${givenRows([...reports.entries()], {
      place: ['integer', ([place]) => place],
      meter_id: ['uuid', ([, report]) => report.meterId],
      counter: ['bigint', ([, report]) => report.counter],
    })} order by place`);
  return rows;
}
