import type { NoticeContent } from '@smart-gas-meter/domain/wire/notices';
import {
  foreignKey,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, bytes, instant } from '../adapters/columns';
import { meterLinks } from '../supplies/tables';
import { users } from '../users/tables';

type WithoutCurrency<Content> = Content extends unknown
  ? Omit<Content, 'currency'>
  : never;

/** The currency is a setting, and is added when a notice is read. */
export type RecordedContent = WithoutCurrency<NoticeContent>;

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
    /** The account's other sessions when it was first shown, less those that have shown it since. */
    unseenBy: bytes().array(),
  },
  table => [
    unique().on(table.userId, table.onceKey),
    foreignKey({
      name: 'notices_link_fk',
      columns: [table.userId, table.supplyId],
      foreignColumns: [meterLinks.userId, meterLinks.supplyId],
    }).onDelete('cascade'),
    index().on(table.at),
  ],
);

const LEVELS = ['Fine', 'Low', 'Off'] as const;
export type Level = (typeof LEVELS)[number];

/** What each listener was last told of a supply. One with no row knows it as Fine. */
export const warnings = pgTable(
  'warnings',
  {
    /** Its message's key in the outbox. */
    messageKey: text().primaryKey(),
    supplyId: uuid().notNull(),
    /** Null for the registered mobile. */
    userId: uuid(),
    level: text({ enum: LEVELS }).notNull(),
    /** What they knew before, by message and in the app. The two differ after a message that never left. */
    heardBefore: text({ enum: LEVELS }).notNull(),
    shownBefore: text({ enum: LEVELS }).notNull(),
    /** The meter's figures at the last warning of a low balance. */
    warnedOf: text(),
  },
  table => [
    unique().on(table.supplyId, table.userId),
    foreignKey({
      name: 'warnings_link_fk',
      columns: [table.userId, table.supplyId],
      foreignColumns: [meterLinks.userId, meterLinks.supplyId],
    }).onDelete('cascade'),
  ],
);

export type Warning = typeof warnings.$inferSelect;
