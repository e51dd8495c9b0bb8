import type { NoticeContent } from '@smart-gas-meter/domain/wire/notices';
import { sql } from 'drizzle-orm';
import { executePrepared, type Queryable } from '../adapters/database';
import { givenRows } from '../adapters/givenRows';

/**
 * Passes over an account or link that is being deleted at this moment, which
 * would otherwise block or fail the payment or reading that brought the news.
 */
const unlessBeingRemoved = sql`for key share of users, meter_links skip locked`;

/** Records a notice once for each `onceKey`, unless the user has notifications off. */
export async function notifyUser(
  tx: Queryable,
  now: Date,
  userId: string,
  content: NoticeContent,
  onceKey: string,
): Promise<void> {
  await tx.execute(sql`
    insert into notices (user_id, once_key, content, at)
    select id, ${onceKey}, ${JSON.stringify(content)}::jsonb, ${now}::timestamptz
    from users where id = ${userId} and notify_on
    for key share skip locked
    on conflict do nothing`);
}

export interface MeterNews {
  meterId: string;
  content: NoticeContent;
  onceKey: string;
}

const newsRows = (news: MeterNews[]) =>
  givenRows(news, {
    supply_id: ['uuid', item => item.meterId],
    once_key: ['text', item => item.onceKey],
    content: ['jsonb', item => JSON.stringify(item.content)],
  });

/** The same, for every account linked to each meter. */
export async function notifyLinkedUsers(
  tx: Queryable,
  now: Date,
  news: MeterNews[],
): Promise<void> {
  if (news.length === 0) return;
  await executePrepared(
    tx,
    'notify_linked_users',
    sql`
    insert into notices (user_id, supply_id, once_key, content, at)
    select users.id, supply_id, once_key, content, ${now}::timestamptz
    from ${newsRows(news)}
    join meter_links using (supply_id)
    join users on users.id = meter_links.user_id and users.notify_on
    ${unlessBeingRemoved}
    on conflict do nothing`,
  );
}

/** Takes back news that is no longer true. */
export async function withdrawNews(
  tx: Queryable,
  news: MeterNews[],
): Promise<void> {
  if (news.length === 0) return;
  await tx.execute(sql`
    delete from notices using meter_links join ${newsRows(news)} using (supply_id)
    where notices.user_id = meter_links.user_id and notices.once_key = given.once_key`);
}
