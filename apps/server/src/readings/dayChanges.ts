import { HOUR_MS, later } from '@smart-gas-meter/domain/time';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import { executePrepared, type Queryable } from '../adapters/database';
import { givenRows } from '../adapters/givenRows';
import type { JudgedReading } from './reading';
import {
  isEstimate,
  sharesOf,
  type Prices,
  type Whereabouts,
} from './spreading';

interface DayChange {
  supplyId: string;
  date: CalendarDate;
  litres: number;
  cost: number;
  historyLitres: number;
  historyCost: number;
  readings: number;
  estimates: number;
}

/** Another instance, whose clock is ahead of ours, may have ended the month already. */
const CLOCK_DOUBT_MS = HOUR_MS;

const dayRows = (days: DayChange[]) =>
  givenRows(days, {
    supply_id: ['uuid', day => day.supplyId],
    date: ['date', day => day.date],
    litres: ['bigint', day => day.litres],
    cost: ['bigint', day => day.cost],
    history_litres: ['bigint', day => day.historyLitres],
    history_cost: ['bigint', day => day.historyCost],
    readings: ['integer', day => day.readings],
    estimates: ['integer', day => day.estimates],
  });

const addToDays = (days: DayChange[]) => sql`
  insert into daily_usage as day (supply_id, date, litres, cost,
    history_litres, history_cost, readings, estimates)
  select * from ${dayRows(days)}
  on conflict (supply_id, date) do update set
    litres = day.litres + excluded.litres, cost = day.cost + excluded.cost,
    history_litres = day.history_litres + excluded.history_litres,
    history_cost = day.history_cost + excluded.history_cost,
    readings = day.readings + excluded.readings,
    estimates = day.estimates + excluded.estimates`;

const dropEmptyDays = (days: DayChange[]) => sql`
  delete from daily_usage as day using ${dayRows(days)}
  where (day.supply_id, day.date) = (given.supply_id, given.date) and day.readings = 0`;

const noteLateUse = (days: DayChange[]) => sql`
  insert into late_use (supply_id, month, litres, cost)
  select supply_id, left(date::text, 7), sum(litres - history_litres), sum(cost - history_cost)
  from ${dayRows(days)} group by 1, 2`;

const altersBill = (day: DayChange) =>
  day.litres !== day.historyLitres || day.cost !== day.historyCost;

/** Gathers what readings add to daily totals, or take back from them. */
export class DayChanges {
  readonly #prices: Prices;
  /** No statement can cover this day or a later one. */
  readonly #firstOpenDay: CalendarDate;
  #days = new Map<string, DayChange>();

  constructor(prices: Prices, now: Date) {
    const today = prices.calendar.dateOf(later(now, CLOCK_DOUBT_MS));
    this.#prices = prices;
    this.#firstOpenDay = `${today.slice(0, 7)}-01`;
  }

  get size() {
    return this.#days.size;
  }

  count(device: Whereabouts, reading: JudgedReading, sign: 1 | -1) {
    for (const share of sharesOf(this.#prices, device, reading)) {
      if (share.supplyId === null) continue;
      const day = this.#dayOf(share.supplyId, share.date);
      day.litres += sign * share.litres;
      day.cost += sign * share.cost;
      day.readings += sign;
      if (isEstimate(reading)) day.estimates += sign;
      if (reading.isHistory) {
        day.historyLitres += sign * share.litres;
        day.historyCost += sign * share.cost;
      }
    }
  }

  #dayOf(supplyId: string, date: CalendarDate): DayChange {
    const key = supplyId + date;
    const day = this.#days.get(key) ?? {
      supplyId,
      date,
      litres: 0,
      cost: 0,
      historyLitres: 0,
      historyCost: 0,
      readings: 0,
      estimates: 0,
    };
    this.#days.set(key, day);
    return day;
  }

  async write(tx: Queryable): Promise<void> {
    const days = [...this.#days.values()];
    const thinned = days.filter(day => day.readings <= 0);
    const late = days.filter(
      day => day.date < this.#firstOpenDay && altersBill(day),
    );
    if (days.length > 0)
      await executePrepared(tx, 'add_to_days', addToDays(days));
    if (thinned.length > 0) await tx.execute(dropEmptyDays(thinned));
    if (late.length > 0) await tx.execute(noteLateUse(late));
    this.#days = new Map();
  }
}
