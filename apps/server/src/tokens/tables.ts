import { TOKEN_STATES } from '@smart-gas-meter/domain/wire/tokens';
import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import { payments } from '../payments/tables';

export const tokenState = pgEnum('token_state', TOKEN_STATES);

/**
 * Why a token will never be delivered. `TidTaken`: the meter says "used", but
 * its lifetime total has not risen. `MeterRemoved`: withdrawn for its refund.
 */
export const TOKEN_FAILURES = [
  'Old',
  'KeyExpired',
  'NotAuthentic',
  'Unsupported',
  'TidTaken',
  'MeterRemoved',
] as const;
export type TokenFailure = (typeof TOKEN_FAILURES)[number];

export const creditTokens = pgTable(
  'credit_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    paymentId: uuid().notNull(),
    meterId: uuid().notNull(),
    tid: integer().notNull(),
    token: text().notNull(),
    /** What the meter adds: the payment's amount, rounded up to fit the format. */
    credited: bigCount().notNull(),
    state: tokenState().notNull(),
    issuedAt: instant().notNull(),
    deliveredAt: instant(),
    /** The meter's balance in the report that proved delivery. */
    balanceAfter: bigCount(),
    failure: text({ enum: TOKEN_FAILURES }),
    /** When the sweep next sends it, while it is Issued. */
    sendAt: instant().notNull(),
    /** When its digits are texted, if it is still Issued; null once that is done. */
    textAt: instant(),
    /** Set if the back office counted it as delivered, by the meter's lifetime total. */
    closingNote: text(),
  },
  table => [
    unique('credit_tokens_one_for_each_payment').on(table.paymentId),
    // An unpaid payment has no `paid_at`, so it can have no token; nor can a payment with one be made unpaid.
    foreignKey({
      name: 'credit_tokens_only_for_paid',
      columns: [table.paymentId, table.meterId, table.tid, table.issuedAt],
      foreignColumns: [
        payments.id,
        payments.meterId,
        payments.tid,
        payments.paidAt,
      ],
    }),
    index('credit_tokens_by_meter').on(table.meterId, table.tid),
    index('credit_tokens_undelivered')
      .on(table.meterId, table.tid)
      .where(sql`${table.deliveredAt} is null`),
    check('credit_tokens_digits', sql`${table.token} ~ '^[0-9]{20}$'`),
    check(
      'credit_tokens_delivery',
      sql`(${table.deliveredAt} is null) = (${table.state} in ('Issued', 'Failed'))`,
    ),
  ],
);

export type TokenRow = typeof creditTokens.$inferSelect;

/** Running totals for each meter that has had credit, so that no read sums a history. */
export const creditAccounts = pgTable('credit_accounts', {
  meterId: uuid().primaryKey(),
  /** The credit of every token that has not been refunded. */
  issued: bigCount().notNull(),
  /** Credit on the meter that has no token here and that the back office has accepted, as after a restore. */
  unrecorded: bigCount().notNull().default(0),
  /** When the back office took the meter out of service, the lifetime credit read off it, and why. */
  removedAt: instant(),
  finalCreditTotal: bigCount(),
  removalNote: text(),
});
