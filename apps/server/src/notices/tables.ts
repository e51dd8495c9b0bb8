import type { NoticeContent } from '@smart-gas-meter/domain/wire/notices';
import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import { meterLinks } from '../supplies/tables';
import { users } from '../users/tables';

type WithoutCurrency<Content> = Content extends unknown
  ? Omit<Content, 'currency'>
  : never;

/** The currency is a setting, and is added when a notice is read. */
type RecordedContent = WithoutCurrency<NoticeContent>;

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders notices that share an instant. */
    position: bigCount().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Set on news of a meter, which goes when the link does. */
    supplyId: uuid(),
    /** Names the event, so that recording it again adds nothing. */
    onceKey: text().notNull(),
    content: jsonb().$type<RecordedContent>().notNull(),
    at: instant().notNull(),
    seenAt: instant(),
    /** When to try its SMS or e-mail next; null if it has none, or once that is sent. */
    messageDueAt: instant(),
  },
  table => [
    unique().on(table.userId, table.onceKey),
    foreignKey({
      name: 'notices_link_fk',
      columns: [table.userId, table.supplyId],
      foreignColumns: [meterLinks.userId, meterLinks.supplyId],
    }).onDelete('cascade'),
    index().on(table.at),
    index()
      .on(table.messageDueAt)
      .where(sql`${table.messageDueAt} is not null`),
  ],
);
