import { sql } from 'drizzle-orm';
import { takeTurn, type Queryable } from '../../adapters/database';
import { Refusal } from '../../http/refusal';
import { lockMeter } from '../../supplies/meterRecords';
import { meters } from '../../supplies/tables';

/** For a query on `meters`: a consumer number's open supply or, if its home is empty, the last. */
const isLatestAt = (consumerNumber: string) => sql`${meters.id} = (
  select id from supplies where consumer_number = ${consumerNumber}
  order by closed_at desc nulls first, opened_at desc limit 1)`;

/** Holds off other acts, payments and reports for a home's meter, and for the spare that is to replace it. */
export async function lockHome(
  tx: Queryable,
  consumerNumber: string,
  spareSerial?: string,
) {
  const latest = isLatestAt(consumerNumber);
  await takeTurn(tx, `home ${consumerNumber}`);
  // In order of id, as a batch of reports locks them.
  if (spareSerial)
    await tx.execute(sql`
      select from devices
      where serial = any(array[${spareSerial}, (select serial from meters where ${latest})])
      order by id for no key update`);
  return lockMeter(tx, latest);
}

export const homeIsEmpty = () =>
  new Refusal(
    409,
    'HomeEmpty',
    'Nobody has this consumer number now. Move someone in first.',
  );

export async function lockLivedInHome(...home: Parameters<typeof lockHome>) {
  const locked = await lockHome(...home);
  if (locked.meter.closedAt) throw homeIsEmpty();
  return locked;
}
