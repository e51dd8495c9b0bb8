import { isNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  pgView,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import { pendingAdjustment } from '../devices/condition';
import { devices } from '../devices/tables';
import { plans } from '../plans/tables';
import { users } from '../users/tables';
import { NAME_KEYS } from './nameKeys';

/** One customer's time at one consumer number. Its id is the API's `meterId`. */
export const supplies = pgTable(
  'supplies',
  {
    id: uuid().primaryKey().defaultRandom(),
    consumerNumber: text().notNull(),
    customerName: text().notNull(),
    /** The registered mobile, in E.164 form. */
    mobile: text().notNull(),
    address: text().notNull().default(''),
    language: text().notNull().default('en'),
    openedAt: instant().notNull(),
    closedAt: instant(),
    /** Null once it has its closing statement. */
    statementDueAt: instant(),
  },
  table => [
    uniqueIndex('supplies_one_open_for_a_number')
      .on(table.consumerNumber)
      .where(isNull(table.closedAt)),
    index().on(table.statementDueAt),
    index('supplies_of_mobile').on(table.mobile),
    index('supplies_of_number').on(table.consumerNumber, table.id),
    ...Object.entries(NAME_KEYS).map(([way, key]) =>
      index(`supplies_by_${way}_name`).on(key),
    ),
    check('supplies_close_after_opening', sql`closed_at >= opened_at`),
  ],
);

export const supplyId = () =>
  uuid()
    .notNull()
    .references(() => supplies.id);

export const deviceId = () =>
  uuid()
    .notNull()
    .references(() => devices.id);

/** The installation that a supply has now, or that it closed with. */
export const isLastInstallation = sql`ended_by is distinct from 'Replacement'`;

/** A device on a supply, with its figures at both ends. */
export const installations = pgTable(
  'installations',
  {
    id: uuid().primaryKey().defaultRandom(),
    supplyId: supplyId(),
    deviceId: deviceId(),

    startedAt: instant().notNull(),
    /** Null if the supplier gave none; use then counts from the first reading. */
    startLitres: bigCount(),
    startBalance: bigCount().notNull(),
    startCreditTotal: bigCount().notNull(),
    /** It began at a handover, and the meter's own word on that moment is still to come. */
    isStartUnconfirmed: boolean().notNull().default(false),

    endedAt: instant(),
    endedBy: text({ enum: ['Move', 'Replacement'] }),
    endLitres: bigCount(),
    endBalance: bigCount(),
    endCreditTotal: bigCount(),
  },
  table => [
    uniqueIndex('installations_one_place_for_a_device')
      .on(table.deviceId)
      .where(isNull(table.endedAt)),
    uniqueIndex('installations_one_device_for_a_supply')
      .on(table.supplyId)
      .where(isLastInstallation),
    index('installations_of_device').on(table.deviceId),
    index('installations_of_supply').on(table.supplyId),
    index('installations_unconfirmed')
      .on(table.id)
      .where(sql`is_start_unconfirmed`),
    check(
      'installations_end_whole',
      sql`num_nulls(ended_at, ended_by, end_balance, end_credit_total) in (0, 4)`,
    ),
    check('installations_end_after_start', sql`ended_at >= started_at`),
  ],
);

/** A supply's plan, from one day until the next row's. */
export const planTerms = pgTable(
  'plan_terms',
  {
    supplyId: supplyId(),
    validFrom: date().notNull(),
    planId: text()
      .notNull()
      .references(() => plans.id),
    /** As `plan_rates.set_at`; null for the term that a meter is registered with. */
    setAt: instant().defaultNow(),
  },
  table => [primaryKey({ columns: [table.supplyId, table.validFrom] })],
);

export const meterLinks = pgTable(
  'meter_links',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    supplyId: supplyId(),
    nickname: text(),
    linkedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.supplyId] }),
    index().on(table.supplyId),
  ],
);

/**
 * Supplies whose notices may be out of date; their messages are held meanwhile.
 * `noteBalances` lists balances. The `note_*` triggers list all else, so that no
 * writer can forget: credit, refused tokens, tampering, removal, the end of an
 * installation, links and thresholds. Rows repeat, so writers never wait for each other.
 */
export const supplyChanges = pgTable(
  'supply_changes',
  {
    id: bigCount().primaryKey().generatedAlwaysAsIdentity(),
    supplyId: uuid().notNull(),
    /** The balance after a rise, which may have fallen again by its review. */
    roseTo: bigCount(),
  },
  table => [index().on(table.supplyId)],
);

const isHandedOver = sql`started_at > devices.opened_at`;

/** All that is known of the device is from before this customer had it. */
const isUnreadSinceHandover = sql`(${isHandedOver}
  and last_reading_at <= started_at and credit_total <= start_credit_total)`;

/**
 * The API's Meter: a supply with its present device. A closed supply keeps the
 * figures that it closed with, and shows nothing of what the device did later.
 * Nor does a newcomer see an earlier balance: a reset counts from when it is sent.
 */
export const meters = pgView('meters', {
  id: uuid().notNull(),
  consumerNumber: text().notNull(),
  customerName: text().notNull(),
  mobile: text().notNull(),
  address: text().notNull(),
  language: text().notNull(),
  openedAt: instant().notNull(),
  closedAt: instant(),
  deviceId: uuid().notNull(),
  serial: text().notNull(),
  balance: bigCount().notNull(),
  creditTotal: bigCount().notNull(),
  lastReadingAt: instant().notNull(),
  valveOpen: boolean().notNull(),
  tamper: boolean().notNull(),
  reportCounter: bigCount().notNull(),
  lastHeardAt: instant(),
  lastSyncAt: instant(),
}).as(sql`
  select supplies.id, consumer_number, customer_name, mobile, address, language,
    supplies.opened_at, closed_at, device_id, serial,
    case when ended_at is not null then end_balance
      when ${isUnreadSinceHandover} then start_balance
      when ${isHandedOver} then balance + ${pendingAdjustment}
      else balance end as balance,
    coalesce(end_credit_total, credit_total) as credit_total,
    coalesce(ended_at, greatest(last_reading_at, started_at)) as last_reading_at,
    ended_at is null and valve_open and not ${isUnreadSinceHandover} as valve_open,
    ended_at is null and tamper as tamper,
    case when ended_at is null then report_counter else 0 end as report_counter,
    case when ended_at is null then last_heard_at end as last_heard_at,
    case when ended_at is null and last_sync_at >= date_trunc('second', started_at)
      then last_sync_at end as last_sync_at
  from supplies
  join installations on supply_id = supplies.id and ${isLastInstallation}
  join devices on devices.id = device_id`);
