import {
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
} from '@smart-gas-meter/domain/wire/payments';
import { inArray, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import { supplyId } from '../supplies/tables';
import { creditTokens, hasNoSuccessor } from '../tokens/tables';
import { users } from '../users/tables';

export const paymentStatus = pgEnum('payment_status', PAYMENT_STATUSES);

export const payments = pgTable(
  'payments',
  {
    /** A guest's only key to the receipt. */
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid().notNull().unique(),
    reference: text().notNull().unique(),
    /** The gateway's name for the payment. We choose it, so a lost reply leaves no orphan. */
    gatewayRef: text().notNull().unique(),
    supplyId: supplyId(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    guest: boolean().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull().default('Gateway'),
    amount: bigCount().notNull(),
    currency: text().notNull(),
    /** The TID reserved for it, and on which device: see tids.ts. */
    tid: integer(),
    deviceId: uuid(),
    /** The TID was reserved after the gateway got its copy of the payment. */
    isTidLate: boolean().notNull().default(false),
    /** The meter's lifetime credit as known at the start; none of it can be this payment's. */
    creditTotalBefore: bigCount().notNull(),
    status: paymentStatus().notNull(),
    /** The gateway has said that somebody tried to pay. */
    attempted: boolean().notNull().default(false),
    checkoutUrl: text(),
    createdAt: instant().notNull(),
    /** Orders payments that began in one millisecond. */
    sequence: bigCount().generatedAlwaysAsIdentity(),
    /** From then on it is cancelled if found unattempted. A customer's cancel brings this forward. */
    expiresAt: instant().notNull(),
    paidAt: instant(),
    /** When it became Failed, Cancelled or Refunded. */
    endedAt: instant(),
    /** When the sweep next asks the gateway; null once there is nothing more to learn. */
    askAt: instant(),
    /** When a customer last made us ask the gateway. */
    promptedAt: instant(),
  },
  table => [
    index('payments_history').on(
      table.supplyId,
      table.attempted,
      table.createdAt,
      table.sequence,
    ),
    index('payments_reserved_tids')
      .on(table.deviceId, table.tid)
      .where(sql`${table.deviceId} is not null`),
    unique('payments_as_paid').on(table.id, table.paidAt),
    index('payments_by_time_paid')
      .on(table.paidAt)
      .where(sql`${table.paidAt} is not null`),
    index()
      .on(table.askAt)
      .where(sql`${table.askAt} is not null`),
    index()
      .on(table.userId)
      .where(sql`${table.userId} is not null`),
    check('payments_amount', sql`${table.amount} > 0`),
    check(
      'payments_guest_has_no_user',
      sql`not ${table.guest} or ${table.userId} is null`,
    ),
    check(
      'payments_paid_stays_paid',
      sql`(${table.paidAt} is not null) = (${table.status} in ('Success', 'Refunded'))`,
    ),
    check(
      'payments_open_is_watched',
      sql`${table.status} not in ('Created', 'Pending') or ${table.askAt} is not null`,
    ),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

export const isStillOpen = inArray(payments.status, ['Created', 'Pending']);

/** Joins a payment to its present token. */
export const isTokenOfPayment = sql`${creditTokens.paymentId} = ${payments.id} and ${hasNoSuccessor}`;

/** Only a settlement file shows these, and only the processor can put them right. */
export const FILE_KINDS = [
  'WrongAmountInFile',
  'TakenBackInFile',
  'UnknownPaymentInFile',
] as const;

export const DISCREPANCY_KINDS = [
  'WrongAmount',
  'Held',
  'UnknownPayment',
  'TakenBack',
  /** Paid for a meter that is on no supply here, as when a restore forgot its registration. */
  'UnknownMeter',
  /** A settlement file shows it paid, and the gateway does not. */
  'NotCredited',
  /** Cash or goodwill that a restore forgot. */
  'LostCredit',
  ...FILE_KINDS,
] as const;
export type DiscrepancyKind = (typeof DISCREPANCY_KINDS)[number];

/** Money that the gateway is holding, or that must be put right at the processor, is not ours to credit or refund. */
export const canBeSettled = (kind: DiscrepancyKind) =>
  !['Held', 'TakenBack', ...FILE_KINDS].includes(kind);

/** Money that the gateway holds, or has given back, in a way that our records do not explain. */
export const discrepancies = pgTable(
  'discrepancies',
  {
    /** One of `FILE_KINDS` has a name of its own here, since its payment may have other entries. */
    gatewayRef: text().primaryKey(),
    kind: text({ enum: DISCREPANCY_KINDS }).notNull(),
    /** Ours, or the gateway's copy of it for a payment that we do not know. */
    reference: text(),
    /** Of a payment that we do not know, from the gateway's copy. */
    serial: text(),
    /** The next three are as the gateway gave them. */
    gatewayStatus: text().notNull(),
    amount: bigCount().notNull(),
    currency: text().notNull(),
    noticedAt: instant().notNull(),
    resolvedAt: instant(),
    resolution: text(),
    /** Who is refunding it. While that is under way nobody can credit it. */
    refundingBy: text(),
    failedRefunds: integer().notNull().default(0),
  },
  table => [
    index('discrepancies_open')
      .on(table.gatewayRef)
      .where(sql`resolved_at is null`),
  ],
);

export const REFUND_STATES = ['Started', 'Succeeded', 'Failed'] as const;

/** The intent to refund, written before the gateway is asked. */
export const refunds = pgTable('refunds', {
  paymentId: uuid()
    .primaryKey()
    .references(() => payments.id),
  /** The gateway never reuses a refund's id, so one that failed is tried again under the next number. */
  attempt: integer().notNull(),
  state: text({ enum: REFUND_STATES }).notNull(),
  by: text('actor').notNull(),
  note: text().notNull(),
  startedAt: instant().notNull(),
  askAt: instant(),
});

/** How far the gateway's list has been read. Its one row goes back with a restore, which is how we notice. */
export const gatewayList = pgTable('gateway_list', {
  isTheRow: boolean().primaryKey().default(true),
  /** By the gateway's clock. We hold every payment that began before it. */
  readTo: instant().notNull(),
  /** When the past week was last read again. */
  reviewedAt: instant().notNull(),
});

/** A processor's settlement file, kept while it is sent in batches and compared. */
export const settlementRows = pgTable(
  'settlement_rows',
  {
    settlementId: uuid().notNull(),
    position: integer().notNull(),
    reference: text().notNull(),
    /** Negative for a refund. */
    amount: bigCount().notNull(),
    receivedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.settlementId, table.position] })],
);
