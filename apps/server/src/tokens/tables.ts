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
 * Why a token is no longer sent. The first four are the meter's own refusals.
 */
export const TOKEN_FAILURES = [
  'Old',
  'KeyExpired',
  'NotAuthentic',
  'Unsupported',
  /** The meter says "used", and its lifetime total has no room for this token. */
  'TidTaken',
  /** The meter says "used", and no set of our tokens makes its lifetime total. */
  'Unexplained',
  'MeterRemoved',
  /** Its money is refunded, or owed to a customer who has left. */
  'Withdrawn',
] as const;
export type TokenFailure = (typeof TOKEN_FAILURES)[number];

export const hasNoSuccessor = sql`withdrawn_to is distinct from 'Transfer'`;
export const isRouteUnknown = sql`delivered_at is not null and route is null`;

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
     * Both are null for a token that brings a balance from another device, or an overcharge back.
     */
    paymentId: uuid(),
    paidAt: instant(),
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
    /** The next two are from the report in which the meter applied it, if we have seen that. */
    route: text({ enum: ['Network', 'Bluetooth'] }),
    balanceAfter: bigCount(),
    failure: text({ enum: TOKEN_FAILURES }),
    /** Where its credit went, if not to the meter. `Transfer` is to its successor. */
    withdrawnTo: text({ enum: LEDGER_PLACES }),
    /** When the sweep next sends it, while it is Issued. */
    sendAt: instant().notNull(),
    /** When its digits are texted, if it is still Issued; null once that is done. */
    textAt: instant(),
    /** Why staff closed it. */
    closingNote: text(),
  },
  table => [
    uniqueIndex('credit_tokens_one_for_each_payment')
      .on(table.paymentId)
      .where(hasNoSuccessor),
    index('credit_tokens_of_supply').on(table.supplyId, table.tid),
    index('credit_tokens_undelivered')
      .on(table.deviceId, table.tid)
      .where(isNull(table.deliveredAt)),
    index('credit_tokens_longest_waiting')
      .on(table.state, table.paidAt, table.reference)
      .where(sql`delivered_at is null and withdrawn_to is null`),
    index('credit_tokens_route_unknown').on(table.token).where(isRouteUnknown),
    check('credit_tokens_digits', sql`${table.token} ~ '^[0-9]{20}$'`),
    check(
      'credit_tokens_delivery',
      sql`(${table.deliveredAt} is null) = (${table.state} in ('Issued', 'Failed'))`,
    ),
  ],
);

export type TokenRow = typeof creditTokens.$inferSelect;
