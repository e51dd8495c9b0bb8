import { isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bigCount, bytes, instant } from '../adapters/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    phone: text().unique(),
    email: text().unique(),
    name: text().notNull().default(''),
    createdAt: instant().notNull(),
    notifyOn: boolean().notNull().default(true),
    /** Null follows each meter's plan. */
    lowBalanceThreshold: bigCount(),
  },
  table => [
    index()
      .on(table.lowBalanceThreshold)
      .where(isNotNull(table.lowBalanceThreshold)),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: bytes().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull(),
  },
  table => [index().on(table.userId), index().on(table.lastUsedAt)],
);

/** Several can be alive for one subject, since a slow text may arrive after a second was asked for. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    /** A keyed hash of what the code proves and for whom. */
    subject: bytes().notNull(),
    codeHash: bytes().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.subject)],
);
