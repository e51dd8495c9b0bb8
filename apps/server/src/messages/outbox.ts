import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import {
  and,
  inArray,
  isNotNull,
  notInArray,
  eq,
  sql,
  type SQL,
} from 'drizzle-orm';
import { afterCommit, type Queryable } from '../adapters/database';
import { givenRows } from '../adapters/givenRows';
import type { Services } from '../services';
import type { Contact } from '../users/identifier';
import type { MessageContent } from './kinds';
import { outbox, recipient } from './tables';

const GIVE_UP_AFTER_MS = DAY_MS;

/** Each is looked up at the moment of sending, with its language. */
export type Recipient =
  /** The registered mobile, unless the supply has closed. */
  | { supplyId: string }
  /** An account with notifications on; with `supplyId`, only while linked to that open supply. */
  | { userId: string; supplyId?: string }
  | Contact;

export interface NewMessage {
  /** Names the event, such as `refund:` and a payment's id. Each recipient hears of it once. */
  key: string;
  to: Recipient;
  content: MessageContent;
  /** Now, if left out. */
  dueAt?: Date;
  /** Goes ahead of all that is not. */
  urgent?: boolean;
  /** Is sent again after each such wait, until it is withdrawn. */
  repeatEveryMs?: number;
}

export const senderOf = (channel: Contact['kind']) => `${channel}-messages`;

export function wakeSenders({ wakeUps }: Services): void {
  wakeUps.emit(senderOf('phone'));
  wakeUps.emit(senderOf('email'));
}

/**
 * Call it in the transaction of the event. Under a key that is already there,
 * it rewrites the content of what is still to be sent, and adds nothing.
 */
export async function queueMessages(
  services: Services,
  tx: Queryable,
  messages: NewMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const now = services.clock.now();
  const given = givenRows(messages, {
    key: ['text', ({ key }) => key],
    address: ['text', ({ to }) => ('value' in to ? to.value : null)],
    channel: ['text', ({ to }) => ('kind' in to ? to.kind : null)],
    user_id: ['uuid', ({ to }) => ('userId' in to ? to.userId : null)],
    supply_id: ['uuid', ({ to }) => ('supplyId' in to ? to.supplyId : null)],
    content: ['jsonb', ({ content }) => JSON.stringify(content)],
    urgent: ['boolean', ({ urgent = false }) => urgent],
    repeat_every_ms: ['integer', ({ repeatEveryMs }) => repeatEveryMs],
    due_at: ['timestamptz', ({ dueAt = now }) => dueAt],
    give_up_at: [
      'timestamptz',
      ({ dueAt = now, repeatEveryMs }) =>
        repeatEveryMs ? null : later(dueAt, GIVE_UP_AFTER_MS),
    ],
  });
  await tx.execute(sql`
    insert into outbox (key, address, user_id, supply_id, content, urgent,
      repeat_every_ms, due_at, give_up_at, channel)
    select distinct on (key, ${recipient}) key, address, user_id, supply_id, content, urgent,
      repeat_every_ms, due_at, give_up_at, coalesce(
        channel, (select 'email' from users where id = user_id and phone is null), 'phone')
    from ${given}
    on conflict (key, ${recipient}) do update set content = excluded.content
      where outbox.due_at is not null`);
  afterCommit(tx, () => wakeSenders(services));
}

const selectUnsent = (tx: Queryable, which: SQL) =>
  tx
    .select()
    .from(outbox)
    .where(and(which, isNotNull(outbox.dueAt)))
    .orderBy(outbox.id)
    .for('update');

export type Unsent = typeof outbox.$inferSelect;

/** What is still to be sent about these supplies. No new try begins until the transaction ends. */
export const lockUnsent = (
  tx: Queryable,
  supplyIds: string[],
): Promise<Unsent[]> => selectUnsent(tx, inArray(outbox.supplyId, supplyIds));

async function dropUnsent(tx: Queryable, which: SQL): Promise<void> {
  const unsent = selectUnsent(tx, which).as('unsent');
  await tx
    .delete(outbox)
    .where(inArray(outbox.id, tx.select({ id: unsent.id }).from(unsent)));
}

/** Drops what is still to be sent under these keys. Call it in the transaction that makes it untrue. */
export async function withdrawMessages(
  tx: Queryable,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  await dropUnsent(tx, inArray(outbox.key, keys));
}

/** Drops what is still to be sent under a key to any address but these. */
export function withdrawFromOthers(
  tx: Queryable,
  key: string,
  kept: Contact[],
) {
  const addresses = kept.map(({ value }) => value);
  return dropUnsent(
    tx,
    sql`${eq(outbox.key, key)} and ${notInArray(outbox.address, addresses)}`,
  );
}
