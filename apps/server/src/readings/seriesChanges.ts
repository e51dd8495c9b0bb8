import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Calendar } from '../calendar';
import { givenRows, instantOf } from '../adapters/givenRows';
import type { LockedDevice } from './lockedDevices';
import { usageDateOf } from './pricing';
import { accepts, type JudgedReading } from './reading';

interface Row {
  deviceId: string;
  reading: JudgedReading;
}

interface DayChange {
  supplyId: string;
  date: CalendarDate;
  litres: number;
  cost: number;
  historyLitres: number;
  historyCost: number;
  readings: number;
}

const readingRows = (rows: Row[]) =>
  givenRows(rows, {
    device_id: ['uuid', row => row.deviceId],
    at: ['bigint', row => row.reading.at],
    rank: ['bigint', row => row.reading.rank],
    litres: ['bigint', row => row.reading.litres],
    used_litres: ['bigint', row => row.reading.usedLitres],
    cost: ['bigint', row => row.reading.cost],
    balance: ['bigint', row => row.reading.balance],
    credit_total: ['bigint', row => row.reading.creditTotal],
    adjustment: ['bigint', row => row.reading.adjustment],
    is_history: ['boolean', row => row.reading.isHistory],
    verdict: ['text', row => row.reading.verdict],
    tag: ['text', row => row.reading.tag],
  });

const insertReadings = (rows: Row[]) => sql`
  insert into readings (device_id, at, rank, litres, used_litres, cost,
    balance, credit_total, adjustment, is_history, verdict, tag)
  select device_id, ${instantOf('at')}, rank, litres, used_litres, cost,
    balance, credit_total, adjustment, is_history, verdict::reading_verdict, decode(tag, 'hex')
  from ${readingRows(rows)}`;

const updateReadings = (rows: Row[]) => sql`
  update readings set used_litres = given.used_litres, cost = given.cost,
    balance = given.balance, credit_total = given.credit_total, adjustment = given.adjustment,
    is_history = given.is_history, verdict = given.verdict::reading_verdict
  from ${readingRows(rows)}
  where (readings.device_id, readings.at, readings.rank)
    = (given.device_id, ${instantOf('given.at')}, given.rank)`;

const dayRows = (days: DayChange[]) =>
  givenRows(days, {
    supply_id: ['uuid', day => day.supplyId],
    date: ['date', day => day.date],
    litres: ['bigint', day => day.litres],
    cost: ['bigint', day => day.cost],
    history_litres: ['bigint', day => day.historyLitres],
    history_cost: ['bigint', day => day.historyCost],
    readings: ['integer', day => day.readings],
  });

const addToDays = (days: DayChange[]) => sql`
  insert into daily_usage as day (supply_id, date, litres, cost, history_litres, history_cost, readings)
  select * from ${dayRows(days)}
  on conflict (supply_id, date) do update set
    litres = day.litres + excluded.litres, cost = day.cost + excluded.cost,
    history_litres = day.history_litres + excluded.history_litres,
    history_cost = day.history_cost + excluded.history_cost,
    readings = day.readings + excluded.readings`;

const dropEmptyDays = (days: DayChange[]) => sql`
  delete from daily_usage as day using ${dayRows(days)}
  where (day.supply_id, day.date) = (given.supply_id, given.date) and day.readings = 0`;

const isSameJudgement = (a: JudgedReading, b: JudgedReading) =>
  a.verdict === b.verdict &&
  a.usedLitres === b.usedLitres &&
  a.balance === b.balance &&
  a.creditTotal === b.creditTotal &&
  a.adjustment === b.adjustment &&
  a.isHistory === b.isHistory;

/** Gathers judged readings and their effect on daily totals, to write them in a few statements. */
export class SeriesChanges {
  /** Of the new readings so far. */
  readonly tally = { stored: 0, setAside: 0 };
  readonly #calendar: Calendar;
  #added: Row[] = [];
  #revised: Row[] = [];
  #days = new Map<string, DayChange>();

  constructor(calendar: Calendar) {
    this.#calendar = calendar;
  }

  record(device: LockedDevice, reading: JudgedReading, was?: JudgedReading) {
    if (was && isSameJudgement(was, reading)) return;
    (was ? this.#revised : this.#added).push({ deviceId: device.id, reading });
    if (was) this.#count(device, was, -1);
    else this.tally[accepts(reading.verdict) ? 'stored' : 'setAside']++;
    this.#count(device, reading, 1);
    device.isChanged = true;
  }

  #count(device: LockedDevice, reading: JudgedReading, sign: 1 | -1) {
    const { usedLitres, cost, isHistory } = reading;
    if (usedLitres === null || cost === null) return;
    const date = usageDateOf(this.#calendar, reading.at);
    const key = device.supplyId + date;
    const day = this.#days.get(key) ?? {
      supplyId: device.supplyId,
      date,
      litres: 0,
      cost: 0,
      historyLitres: 0,
      historyCost: 0,
      readings: 0,
    };
    this.#days.set(key, day);
    day.litres += sign * usedLitres;
    day.cost += sign * cost;
    day.readings += sign;
    if (isHistory) {
      day.historyLitres += sign * usedLitres;
      day.historyCost += sign * cost;
    } else {
      device.gasLitresTotal += sign * usedLitres;
      device.gasCostTotal += sign * cost;
    }
  }

  async write(tx: Queryable): Promise<void> {
    const days = [...this.#days.values()];
    const thinned = days.filter(day => day.readings < 0);
    if (this.#added.length > 0) await tx.execute(insertReadings(this.#added));
    if (this.#revised.length > 0)
      await tx.execute(updateReadings(this.#revised));
    if (days.length > 0) await tx.execute(addToDays(days));
    if (thinned.length > 0) await tx.execute(dropEmptyDays(thinned));
    this.#added = [];
    this.#revised = [];
    this.#days = new Map();
  }
}
