import type { DatedPrice } from '@smart-gas-meter/domain/meterSettings';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import { executePrepared, type Queryable } from '../adapters/database';
import { givenRows, isAmong, millisecondsOf } from '../adapters/givenRows';
import { addDays } from '../calendar';
import { rateOn, readRateBook, type PlanTerm } from '../plans/rateBook';
import type { Services } from '../services';
import { planTermsOf } from '../supplies/planTerms';
import { announcePrices } from './announce';
import {
  firstDifference,
  firstDisagreement,
  pricesFrom,
  type PricesToSend,
} from './prices';
import { isAwaited } from './tables';

/** A device, with the plan terms of the supply that it is on. */
export type Placement = {
  id: string;
  /** Unix milliseconds. */
  openedAt: number;
  /** Null in stock or in an empty home, where it keeps its prices but may still be owed an adjustment. */
  supplyId: string | null;
  terms: PlanTerm[] | null;
};

type StoredSettings = {
  id: string;
  prices: DatedPrice[];
  heldPrices: DatedPrice[];
  /** From this day it lacks a price that is on its way. */
  lateFrom: CalendarDate | null;
  isAwaited: boolean;
};

interface NewPrices extends PricesToSend {
  id: string;
  supplyId: string;
  was: DatedPrice[];
  heldPrices: DatedPrice[];
}

export async function readPlacements(db: Queryable, deviceIds: string[]) {
  const { rows } = await db.execute<Placement>(sql`
    select devices.id, supply_id as "supplyId", ${millisecondsOf('opened_at')} as "openedAt",
      ${planTermsOf(sql`installations.supply_id`)} as terms
    from devices
    left join installations on installations.device_id = devices.id and ended_at is null
    where ${isAmong(sql`devices.id`, 'uuid', deviceIds)}`);
  return rows;
}

async function readStoredSettings(db: Queryable, deviceIds: string[]) {
  const { rows } = await executePrepared<StoredSettings>(
    db,
    'stored_settings',
    sql`
    select device_id as id, prices, held_prices as "heldPrices", ${isAwaited} as "isAwaited",
      case when number > held_number then differs_from::text end as "lateFrom"
    from device_settings where ${isAmong(sql`device_id`, 'uuid', deviceIds)}`,
  );
  return new Map(rows.map(row => [row.id, row]));
}

/**
 * Which devices' settings no longer say what their plans do, and which others
 * are still to arrive.
 */
export async function reviewPrices(
  { calendar, clock }: Services,
  db: Queryable,
  placements: Placement[],
) {
  const settings = await readStoredSettings(
    db,
    placements.map(({ id }) => id),
  );
  const book = await readRateBook(db);
  const today = calendar.dateOf(clock.now());
  function pricesAtOpening(terms: PlanTerm[], openedAt: number) {
    const validFrom = calendar.dateOf(new Date(openedAt));
    const { rate, fixedMonthly } = rateOn(book, terms, validFrom);
    return [{ validFrom, rate, fixedMonthly }];
  }

  const outdated: NewPrices[] = [];
  const awaited: string[] = [];
  for (const { id, openedAt, supplyId, terms } of placements) {
    const stored = settings.get(id);
    if (!supplyId || !terms) {
      if (stored?.isAwaited) awaited.push(id);
      continue;
    }
    const prices = pricesFrom(book, terms, today);
    const changedFrom = stored
      ? firstDifference(stored.prices, prices, today)
      : today;
    if (changedFrom) {
      // Today's price goes only to a meter that lacks it: after a restore, another may hold a newer one.
      const lacksTodays = [changedFrom, stored?.lateFrom].some(
        day => day && day <= today,
      );
      outdated.push({
        id,
        supplyId,
        was: stored?.prices ?? [],
        prices,
        sentFrom: lacksTodays ? null : addDays(today, 1),
        heldPrices: stored?.heldPrices ?? pricesAtOpening(terms, openedAt),
      });
    } else if (stored?.isAwaited) awaited.push(id);
  }
  return { outdated, awaited };
}

/**
 * A number is the time when the supplier last decided anything about the
 * prices. So what a restored backup remembers never beats what it has
 * forgotten, and what is decided afterwards beats both.
 */
const decidedAt = sql`(
  select ${millisecondsOf('max(greatest(plan_terms.set_at, plan_rates.set_at))')}
  from plan_terms join plan_rates using (plan_id) where supply_id = given.supply_id)`;

/** Brings locked devices' settings up to their plans. Gives the ids of those that have yet to sign for theirs. */
export async function refreshPrices(
  services: Services,
  tx: Queryable,
  placements: Placement[],
): Promise<string[]> {
  const { outdated, awaited } = await reviewPrices(services, tx, placements);
  if (outdated.length === 0) return awaited;
  await tx.execute(sql`
    insert into device_settings as stored (device_id, number, prices, sent_from, held_prices, differs_from)
    select device_id, ${decidedAt}, prices, sent_from, held_prices, differs_from
    from ${givenRows(outdated, {
      device_id: ['uuid', row => row.id],
      supply_id: ['uuid', row => row.supplyId],
      prices: ['jsonb', row => JSON.stringify(row.prices)],
      sent_from: ['date', row => row.sentFrom],
      held_prices: ['jsonb', row => JSON.stringify(row.heldPrices)],
      differs_from: ['date', row => firstDisagreement(row, row.heldPrices)],
    })}
    on conflict (device_id) do update set
      number = greatest(excluded.number, stored.number + 1, stored.held_number + 1),
      prices = excluded.prices, sent_from = excluded.sent_from, differs_from = excluded.differs_from`);
  await announcePrices(
    services,
    tx,
    outdated.map(({ supplyId, was, prices }) => ({
      supplyId,
      was,
      now: prices,
    })),
  );
  return [...awaited, ...outdated.map(row => row.id)];
}

/** The same for devices that the caller may not have locked. */
export async function lockAndRefresh(
  services: Services,
  tx: Queryable,
  deviceIds: string[],
): Promise<string[]> {
  await tx.execute(
    sql`select from devices where ${isAmong(sql`id`, 'uuid', deviceIds)} order by id for no key update`,
  );
  return refreshPrices(services, tx, await readPlacements(tx, deviceIds));
}
