import { PAYMENT_STATUSES } from '@smart-gas-meter/domain/wire/payments';
import { inArray, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import { supplyId } from '../supplies/tables';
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
    amount: bigCount().notNull(),
    currency: text().notNull(),
    /** Reserved at the start, so that settling again always gives the same digits. In a flood, only once it is paid. */
    tid: integer(),
    /** The meter's lifetime credit as known at the start; none of it can be this payment's. */
    creditTotalBefore: bigCount().notNull(),
    status: paymentStatus().notNull(),
    checkoutUrl: text(),
    createdAt: instant().notNull(),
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
    unique('payments_one_for_each_tid').on(table.supplyId, table.tid),
    unique('payments_as_paid').on(table.id, table.paidAt),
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
      'payments_paid_has_tid',
      sql`${table.paidAt} is null or ${table.tid} is not null`,
    ),
    check(
      'payments_open_is_watched',
      sql`${table.status} not in ('Created', 'Pending') or ${table.askAt} is not null`,
    ),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

export const isStillOpen = inArray(payments.status, ['Created', 'Pending']);

export const DISCREPANCY_KINDS = [
  'WrongAmount',
  'Held',
  'UnknownPayment',
  'TakenBack',
] as const;
export type DiscrepancyKind = (typeof DISCREPANCY_KINDS)[number];

/** Money that the gateway holds, or has given back, in a way that our records do not explain. */
export const discrepancies = pgTable('discrepancies', {
  gatewayRef: text().primaryKey(),
  kind: text({ enum: DISCREPANCY_KINDS }).notNull(),
  /** Ours, or the gateway's copy of it for a payment that we do not know. */
  reference: text(),
  /** The next three are as the gateway gave them. */
  gatewayStatus: text().notNull(),
  amount: bigCount().notNull(),
  currency: text().notNull(),
  noticedAt: instant().notNull(),
  resolvedAt: instant(),
  resolution: text(),
});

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
