import type { DatedPrice, Price } from '@smart-gas-meter/domain/meterSettings';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, instant } from '../adapters/columns';
import { deviceId } from '../supplies/tables';

/** We have set something that the meter has not signed for. */
export const isAwaited = sql<boolean>`(number > held_number or given > held_given or taken > held_taken)`;

/** The meter keeps prices that are not the plan's, under a number that ours does not beat. */
export const hasUnknownPrices = sql<boolean>`(held_number >= number and differs_from is not null)`;

/** The meter holds what we have no record of sending, as after a restore. */
export const hasUnknownSettings = sql<boolean>`(${hasUnknownPrices} or held_given > given or held_taken > taken)`;

/** Its balance is to rise, and it has never signed for a rise. */
export const awaitsFirstRise = sql<boolean>`(held_given = 0 and given > taken)`;

/** What we have set on a device, beside the most that it has signed for. Written with the device's row locked. */
export const deviceSettings = pgTable(
  'device_settings',
  {
    deviceId: deviceId().primaryKey(),
    number: bigCount().notNull(),
    prices: jsonb().$type<DatedPrice[]>().notNull(),
    /** The message leaves the meter's own price alone until this day. */
    sentFrom: date(),
    given: bigCount().notNull().default(0),
    taken: bigCount().notNull().default(0),

    heldNumber: bigCount().notNull().default(0),
    /** Until it signs for any, its plan's price on its opening day. */
    heldPrices: jsonb().$type<DatedPrice[]>().notNull(),
    heldGiven: bigCount().notNull().default(0),
    heldTaken: bigCount().notNull().default(0),
    /** The first day on which the prices sent and those held disagree. */
    differsFrom: date(),
  },
  table => [
    index('device_settings_late')
      .on(table.differsFrom, table.deviceId)
      .where(sql`differs_from is not null`),
    index('device_settings_unknown')
      .on(table.deviceId)
      .where(hasUnknownSettings),
    index('device_settings_first_rise')
      .on(table.deviceId)
      .where(awaitsFirstRise),
  ],
);

/** Each time that a device took settings, by its signed word. The reading of the same rank has its registers. */
export const heldSettings = pgTable(
  'held_settings',
  {
    deviceId: deviceId(),
    rank: bigCount().notNull(),
    at: instant().notNull(),
    prices: jsonb().$type<DatedPrice[]>().notNull(),
    /** All that adjustments have given, less all that they have taken. */
    adjustmentTotal: bigCount().notNull(),
    /** What it charged just before. */
    before: jsonb().$type<Price>().notNull(),
  },
  table => [primaryKey({ columns: [table.deviceId, table.rank] })],
);

/** One row: how far the sweep has come on its round of all meters. */
export const settingsRound = pgTable('settings_round', {
  only: boolean('is_only').primaryKey().default(true),
  /** The day and the rates that the round is for. */
  occasion: text().notNull(),
  /** Null once the round is done. */
  afterDeviceId: uuid(),
});
