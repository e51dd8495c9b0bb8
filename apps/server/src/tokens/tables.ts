import { LEDGER_PLACES } from '@smart-gas-meter/domain/wire/ledger';
import { TOKEN_STATES } from '@smart-gas-meter/domain/wire/tokens';
import { isNull, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';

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

/** Twenty digits for one device, bought for one supply. Its ledger entries vouch for both ids. */
export const creditTokens = pgTable(
  'credit_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    supplyId: uuid().notNull(),
    deviceId: uuid().notNull(),
    /**
     * With `paidAt`, the foreign key `credit_tokens_only_for_paid`, which only the
     * migrations declare, since payments are a floor above. An unpaid payment has
     * no `paid_at`, so it can have no token; nor can one with a token be made unpaid.
     */
    paymentId: uuid().notNull(),
    paidAt: instant().notNull(),
    reference: text().notNull(),
    amount: bigCount().notNull(),
    currency: text().notNull(),
    /** The device's lifetime credit as known when the payment began; none of it can be this token's. */
    creditTotalBefore: bigCount().notNull(),

    tid: integer().notNull(),
    token: text().notNull(),
    /** What the meter adds: the amount, rounded up to fit the format. */
    credited: bigCount().notNull(),
    state: text({ enum: [...TOKEN_STATES, 'ClosedByStaff'] }).notNull(),
    issuedAt: instant().notNull(),
    deliveredAt: instant(),
    /** The meter's balance in the report that proved delivery. */
    balanceAfter: bigCount(),
    failure: text({ enum: TOKEN_FAILURES }),
    /** Where its credit went, if not to the meter. */
    withdrawnTo: text({ enum: LEDGER_PLACES }),
    /** When the sweep next sends it, while it is Issued. */
    sendAt: instant().notNull(),
    /** When its digits are texted, if it is still Issued; null once that is done. */
    textAt: instant(),
    /** Why staff closed it. */
    closingNote: text(),
  },
  table => [
    uniqueIndex('credit_tokens_one_for_each_payment').on(table.paymentId),
    index('credit_tokens_of_supply').on(table.supplyId, table.tid),
    index('credit_tokens_undelivered')
      .on(table.deviceId, table.tid)
      .where(isNull(table.deliveredAt)),
    check('credit_tokens_digits', sql`${table.token} ~ '^[0-9]{20}$'`),
    check(
      'credit_tokens_delivery',
      sql`(${table.deliveredAt} is null) = (${table.state} in ('Issued', 'Failed'))`,
    ),
  ],
);

export type TokenRow = typeof creditTokens.$inferSelect;
