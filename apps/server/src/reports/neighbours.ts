import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { givenRows, millisecondsOf } from '../adapters/givenRows';
import { isArchived } from '../readings/archived';
import { isTrusted } from '../readings/tables';

/** What is stored at a report's counter and to each side of it. Times are Unix milliseconds. */
export interface Neighbours {
  /** Hex; null if the counter is free. */
  tag: string | null;
  previousAt: number | null;
  nextAt: number | null;
  /** A later report is archived, so this one's place is too. */
  isArchived: boolean | null;
}

const ofDevice = sql`from readings where device_id = given.device_id and ${isTrusted}`;

/** In the order asked. */
export async function readNeighbours(
  tx: Queryable,
  reports: { deviceId: string; rank: number }[],
): Promise<Neighbours[]> {
  if (reports.length === 0) return [];
  const { rows } = await tx.execute<Pick<Neighbours, keyof Neighbours>>(sql`
    select
      (select encode(tag, 'hex') ${ofDevice} and rank = given.rank) as tag,
      (select ${millisecondsOf('at')} ${ofDevice} and rank < given.rank
        order by rank desc limit 1) as "previousAt",
      (select ${millisecondsOf('at')} ${ofDevice} and rank > given.rank
        order by rank limit 1) as "nextAt",
      (select ${isArchived(sql`at`)} ${ofDevice} and rank > given.rank
        order by rank limit 1) as "isArchived"
    from ${givenRows([...reports.entries()], {
      place: ['integer', ([place]) => place],
      device_id: ['uuid', ([, report]) => report.deviceId],
      rank: ['bigint', ([, report]) => report.rank],
    })} order by place`);
  return rows;
}
