import { LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';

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
    /** Null follows each supply's. */
    language: text({ enum: LANGUAGES }),
  },
  table => [
    index()
      .on(table.lowBalanceThreshold)
      .where(isNotNull(table.lowBalanceThreshold)),
  ],
);
