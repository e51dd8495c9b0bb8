import {
  priceOn,
  type DatedPrice,
  type Price,
} from '@smart-gas-meter/domain/meterSettings';
import type { Money } from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import { perDatabase, type Queryable } from '../adapters/database';
import { groupBy } from '../groupBy';
import { heldSettings } from './tables';

/** What a meter held from one signed reading on. */
export interface HeldSettings {
  rank: number;
  /** Unix milliseconds. */
  at: number;
  prices: DatedPrice[];
  adjustmentTotal: Money;
  before: Price;
}

const ofDevices = perDatabase(db =>
  db
    .select()
    .from(heldSettings)
    .where(sql`${heldSettings.deviceId} = any(${sql.placeholder('deviceIds')})`)
    .orderBy(heldSettings.deviceId, heldSettings.rank)
    .prepare('held_settings'),
);

/** By device, oldest first. One that has never signed for settings is left out. */
export async function readHeldSettings(
  db: Queryable,
  deviceIds: string[],
): Promise<Map<string, HeldSettings[]>> {
  const rows = await ofDevices(db).execute({ deviceIds });
  return groupBy(
    rows.map(row => ({ ...row, at: row.at.getTime() })),
    row => row.deviceId,
  );
}

/** What the settings that a meter held at an instant charge on a date. `atOpening` is for one that has never told us. */
export function pricesHeld(
  history: HeldSettings[],
  at: number,
  date: CalendarDate,
  atOpening: Price,
): Price {
  const held = history.findLast(change => change.at <= at);
  return held
    ? priceOn(held.prices, date, held.before)
    : (history[0]?.before ?? atOpening);
}
