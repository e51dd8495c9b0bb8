import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import type { MessageContent } from './kinds';

export const recipient = sql`coalesce(address, user_id::text, supply_id::text)`;

/**
 * Every SMS and e-mail but one-time codes. An account or supply is looked up
 * when its message is sent, so there is no foreign key to hold up a caller.
 */
export const outbox = pgTable(
  'outbox',
  {
    id: bigCount().primaryKey().generatedAlwaysAsIdentity(),
    key: text().notNull(),
    address: text(),
    userId: uuid(),
    supplyId: uuid(),
    channel: text({ enum: ['phone', 'email'] }).notNull(),
    /** Erased once the message has ended; the row stays a while to remember its key. */
    content: jsonb().$type<MessageContent>(),
    urgent: boolean().notNull(),
    repeatEveryMs: integer(),
    /** The next try; null once the message has ended. */
    dueAt: instant(),
    /** A try has begun and not ended, so it may have arrived. */
    isLeaving: boolean().notNull().default(false),
    failures: integer().notNull().default(0),
    /** Null for one that repeats. */
    giveUpAt: instant(),
    endedAt: instant(),
    outcome: text({ enum: ['Sent', 'Unwanted', 'GivenUp'] }),
  },
  table => [
    uniqueIndex('outbox_once_for_a_key').on(table.key, recipient),
    index('outbox_due')
      .on(
        table.channel,
        table.urgent.desc().nullsFirst(),
        table.dueAt,
        table.id,
      )
      .where(isNotNull(table.dueAt)),
    index('outbox_unsent_of_supply')
      .on(table.supplyId)
      .where(isNotNull(table.dueAt)),
    index('outbox_ended').on(table.endedAt).where(isNotNull(table.endedAt)),
  ],
);
