import { STAFF_ROLES } from '@smart-gas-meter/domain/wire/staff';
import {
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, bytes, instant } from '../adapters/columns';

export const staff = pgTable('staff', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  role: text({ enum: STAFF_ROLES }).notNull(),
  addedAt: instant().notNull(),
});

export const staffSessions = pgTable('staff_sessions', {
  tokenHash: bytes().primaryKey(),
  staffId: uuid()
    .notNull()
    .references(() => staff.id, { onDelete: 'cascade' }),
  openedAt: instant().notNull(),
  lastUsedAt: instant().notNull(),
});

/** Written before the change is tried. A trigger refuses to change or delete a row, here and in the outcomes. */
export const actions = pgTable(
  'actions',
  {
    id: bigCount().primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    by: text('actor').notNull(),
    what: text().notNull(),
    call: text().notNull(),
    subject: text(),
    why: text(),
    details: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  table => [
    index('actions_by_actor').on(table.by, table.id),
    index('actions_on_subject').on(table.subject, table.id),
  ],
);

export const actionOutcomes = pgTable('action_outcomes', {
  actionId: bigCount()
    .primaryKey()
    .references(() => actions.id),
  status: smallint().notNull(),
  refusal: text(),
  record: text(),
});
