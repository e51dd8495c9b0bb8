import {
  DAY_MS,
  later,
  MINUTE_MS,
  SECOND_MS,
} from '@smart-gas-meter/domain/time';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Services } from '../services';
import type { Contact } from '../users/identifier';
import type { MessageContent } from './kinds';
import { sendNow } from './send';
import { outbox } from './tables';

const AT_ONCE = 20;
/** Longer than a send can take. A message whose instance died is tried again after it. */
const CLAIM_MS = MINUTE_MS;
const FIRST_RETRY_MS = 15 * SECOND_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;
const KEYS_KEPT_MS = 30 * DAY_MS;

type Channel = Contact['kind'];
type Row = typeof outbox.$inferSelect;
type Claimed = Pick<Row, 'id' | 'urgent' | 'failures' | 'repeatEveryMs'> & {
  content: MessageContent;
  /** Null if there is no longer anyone to tell. */
  address: string | null;
  language: string | null;
  isTooLate: boolean | null;
};

/**
 * Putting the next try off is the claim, so two instances never send one message
 * together. Word of a supply that has changed waits for its review.
 */
async function claimDue({ db, clock }: Services, channel: Channel) {
  const now = clock.now();
  const { rows } = await db.execute<Claimed>(sql`
    with due as materialized (
      select id, due_at from outbox where channel = ${channel} and due_at <= ${now}
        and not exists (select from supply_changes where supply_id = outbox.supply_id)
      order by urgent desc, due_at, id limit ${AT_ONCE} for update skip locked
    ), claimed as (
      update outbox set due_at = ${later(now, CLAIM_MS)}, is_leaving = true
      from due where outbox.id = due.id returning outbox.*, due.due_at as fell_due_at
    )
    select claimed.id, content, urgent, failures, repeat_every_ms as "repeatEveryMs",
      give_up_at <= ${now} as "isTooLate",
      coalesce(users.language, holder.language, supplies.language) as language,
      case
        when supplies.closed_at is not null then null
        when user_id is null then coalesce(claimed.address, supplies.mobile)
        when users.notify_on and (supply_id is null or meter_links.linked_at is not null)
          then coalesce(users.phone, users.email)
      end as address
    from claimed
    left join meter_links using (user_id, supply_id)
    left join users on users.id = user_id
    left join supplies on supplies.id = supply_id
    left join users as holder on user_id is null and holder.phone = supplies.mobile
    order by urgent desc, fell_due_at, claimed.id`);
  return rows;
}

/** Gives the change to the message's row. */
async function attempt(
  services: Services,
  channel: Channel,
  message: Claimed,
): Promise<Partial<Row>> {
  const { address, content, language, repeatEveryMs, failures } = message;
  const now = services.clock.now();
  const ended = { dueAt: null, content: null, endedAt: now };
  if (!address) return { ...ended, outcome: 'Unwanted' };
  if (message.isTooLate && failures > 0) {
    services.log.error({ kind: content.kind }, 'A message was given up');
    return { ...ended, outcome: 'GivenUp' };
  }
  try {
    await sendNow(
      services,
      { kind: channel, value: address },
      content,
      language,
    );
  } catch (err) {
    services.log.warn(
      { err, kind: content.kind },
      'A message will be tried again',
    );
    const wait = FIRST_RETRY_MS * (message.urgent ? 1 : 2 ** failures);
    return {
      failures: failures + 1,
      dueAt: later(now, Math.min(wait, LONGEST_RETRY_MS)),
    };
  }
  return repeatEveryMs
    ? { failures: 0, dueAt: later(now, repeatEveryMs) }
    : { ...ended, outcome: 'Sent' };
}

export async function sendDueMessages(
  services: Services,
  channel: Channel,
  stopping?: AbortSignal,
): Promise<void> {
  const { db, clock } = services;
  let due: Claimed[];
  do {
    due = await claimDue(services, channel);
    await Promise.all(
      due.map(async message => {
        const change = await attempt(services, channel, message);
        await db
          .update(outbox)
          .set({ ...change, isLeaving: false })
          .where(eq(outbox.id, message.id));
      }),
    );
  } while (due.length === AT_ONCE && !stopping?.aborted);
  const isOld = lt(outbox.endedAt, later(clock.now(), -KEYS_KEPT_MS));
  await db.delete(outbox).where(and(eq(outbox.channel, channel), isOld));
}
