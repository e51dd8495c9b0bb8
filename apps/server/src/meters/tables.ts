import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../adapters/columns';
import { meters } from '../registry/tables';
import { users } from '../sign-in/tables';

export const meterLinks = pgTable(
  'meter_links',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    meterId: uuid()
      .notNull()
      .references(() => meters.id),
    nickname: text(),
    linkedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.meterId] }),
    index().on(table.meterId),
  ],
);
