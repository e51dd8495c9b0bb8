import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../adapters/columns';
import { users } from '../users/tables';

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
    /** Who asked for it or, once it is used, who used it. */
    callerHash: bytes(),
    used: boolean().notNull().default(false),
    /** The keys of the limits that sending it counted against. */
    turns: text().array().notNull().default([]),
  },
  table => [index().on(table.subject)],
);

/** Where each account last signed in from, as a keyed hash. Some codes are kept for that address. */
export const lastAddresses = pgTable('last_addresses', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  addressHash: bytes().notNull(),
});
