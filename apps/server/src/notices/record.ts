import type { NoticeContent } from '@smart-gas-meter/domain/wire/notices';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';

/**
 * Passes over an account or link that is being deleted at this moment, which
 * would otherwise block or fail the payment or reading that brought the news.
 */
export const unlessBeingRemoved = sql`for key share of users, meter_links skip locked`;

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

/** The same, for every account linked to each meter. */
export async function notifyLinkedUsers(
  tx: Queryable,
  now: Date,
  news: MeterNews[],
): Promise<void> {
  if (news.length === 0) return;
  await tx.execute(sql`
    insert into notices (user_id, supply_id, once_key, content, at)
    select users.id, news.supply_id, news.once_key, news.content, ${now}::timestamptz
    from unnest(
      ${sql.param(news.map(item => item.meterId))}::uuid[],
      ${sql.param(news.map(item => item.onceKey))}::text[],
      ${sql.param(news.map(item => JSON.stringify(item.content)))}::jsonb[]
    ) as news (supply_id, once_key, content)
    join meter_links using (supply_id)
    join users on users.id = meter_links.user_id and users.notify_on
    ${unlessBeingRemoved}
    on conflict do nothing`);
}

/** Takes back news that is no longer true. */
export async function withdrawNews(
  tx: Queryable,
  news: MeterNews[],
): Promise<void> {
  if (news.length === 0) return;
  await tx.execute(sql`
    delete from notices using meter_links join unnest(
      ${sql.param(news.map(item => item.meterId))}::uuid[],
      ${sql.param(news.map(item => item.onceKey))}::text[]
    ) as news (supply_id, once_key) using (supply_id)
    where notices.user_id = meter_links.user_id and notices.once_key = news.once_key`);
}
