import {
  COMPLAINT_ACTORS,
  COMPLAINT_CATEGORIES,
  COMPLAINT_STATUSES,
  ENTRY_KINDS,
  type ReplacedDetails,
} from '@smart-gas-meter/domain/wire/complaints';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { bytes, instant } from '../adapters/columns';
import { supplyId } from '../supplies/tables';
import { users } from '../users/tables';

/** Lists run in this order. */
export const STAGES = { open: 0, resolved: 1, closed: 2 } as const;

export const UNTAKEN = { takenBy: null, takenAt: null };

export const complaints = pgTable(
  'complaints',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The digits of the reference. */
    number: integer()
      .generatedAlwaysAsIdentity({ startWith: 100_001 })
      .unique(),
    /** A complaint outlives its author's account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    requestId: uuid().notNull(),
    supplyId: supplyId(),
    category: text({ enum: COMPLAINT_CATEGORIES }).notNull(),
    /** As last corrected. */
    description: text().notNull(),
    correctedAt: instant(),
    /** The ids of the latest corrections that changed nothing, and so have no entry. */
    emptyCorrections: uuid().array().notNull().default([]),
    paymentReference: text(),
    followUpOf: uuid()
      .unique()
      .references((): AnyPgColumn => complaints.id),
    status: text({ enum: COMPLAINT_STATUSES }).notNull(),
    createdAt: instant().notNull(),
    answerBy: instant().notNull(),
    resolvedAt: instant(),
    reopenedAt: instant(),

    takenBy: text(),
    takenAt: instant(),

    entryCount: integer().notNull().default(1),
    /** The position of the last entry that the author did not make. */
    lastNewsEntry: integer().notNull().default(0),
    lastSeenEntry: integer().notNull().default(0),

    stage: smallint()
      .notNull()
      .generatedAlwaysAs(
        sql.raw(
          `case status when 'Closed' then ${STAGES.closed} when 'Resolved' then ${STAGES.resolved} else ${STAGES.open} end`,
        ),
      ),
    /** False sorts first, which puts leaks at the head of the queue. */
    canWait: boolean()
      .notNull()
      .generatedAlwaysAs(sql`category <> 'Leak'`),
  },
  table => [
    unique('complaints_one_for_a_request').on(table.userId, table.requestId),
    index('complaints_of_author').on(table.userId, table.stage, sql`(-number)`),
    index('complaints_queue').on(
      table.stage,
      table.canWait,
      table.answerBy,
      table.number,
    ),
    index('complaints_of_supply').on(table.supplyId),
    index('complaints_by_time').on(table.createdAt, table.number),
    index('complaints_to_close')
      .on(table.resolvedAt)
      .where(sql`status = 'Resolved'`),
    check(
      'complaints_resolved_when_answered',
      sql`(status in ('Resolved', 'Closed')) = (resolved_at is not null)`,
    ),
  ],
);

export const complaintEntries = pgTable(
  'complaint_entries',
  {
    complaintId: uuid()
      .notNull()
      .references(() => complaints.id),
    /** From 1. */
    position: integer().notNull(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    status: text({ enum: COMPLAINT_STATUSES }).notNull(),
    by: text({ enum: COMPLAINT_ACTORS }).notNull(),
    at: instant().notNull(),
    note: text(),
    requestId: uuid(),
    staff: text(),
    before: jsonb().$type<ReplacedDetails>(),
  },
  table => [
    primaryKey({ columns: [table.complaintId, table.position] }),
    uniqueIndex('complaint_entries_one_reopening')
      .on(table.complaintId)
      .where(sql`kind = 'Change' and status = 'Reopened'`),
  ],
);

/** A photo is its uploader's until a complaint takes it, and the complaint's from then on. */
export const complaintPhotos = pgTable(
  'complaint_photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    uploadedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant(),
    complaintId: uuid().references(() => complaints.id),
    position: smallint(),
    jpeg: bytes().notNull(),
  },
  table => [
    unique('complaint_photos_in_order').on(table.complaintId, table.position),
    index('complaint_photos_of_uploader').on(table.uploadedBy),
    index('complaint_photos_to_expire').on(table.expiresAt),
    check(
      'complaint_photos_one_owner',
      sql`(uploaded_by is null) <> (complaint_id is null)`,
    ),
  ],
);
