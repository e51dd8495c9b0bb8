import { sql } from 'drizzle-orm';
import { executePrepared, type Queryable } from '../adapters/database';
import { givenRows, instantOf } from '../adapters/givenRows';
import { DayChanges } from './dayChanges';
import type { LockedDevice } from './lockedDevices';
import { accepts, type JudgedReading } from './reading';
import type { Prices } from './spreading';

/** Bounds memory, since one reading after a long silence changes many days. */
const MOST_DAYS_HELD = 20_000;

interface Row {
  deviceId: string;
  reading: JudgedReading;
}

const readingRows = (rows: Row[]) =>
  givenRows(rows, {
    device_id: ['uuid', row => row.deviceId],
    at: ['bigint', row => row.reading.at],
    rank: ['bigint', row => row.reading.rank],
    litres: ['bigint', row => row.reading.litres],
    used_litres: ['bigint', row => row.reading.usedLitres],
    span_ms: ['bigint', row => row.reading.spanMs],
    cost: ['bigint', row => row.reading.cost],
    balance: ['bigint', row => row.reading.balance],
    credit_total: ['bigint', row => row.reading.creditTotal],
    adjustment: ['bigint', row => row.reading.adjustment],
    is_history: ['boolean', row => row.reading.isHistory],
    verdict: ['text', row => row.reading.verdict],
    tag: ['text', row => row.reading.tag],
  });

const insertReadings = (rows: Row[]) => sql`
  insert into readings (device_id, at, rank, litres, used_litres, span_ms, cost,
    balance, credit_total, adjustment, is_history, verdict, tag)
  select device_id, ${instantOf('at')}, rank, litres, used_litres, span_ms, cost,
    balance, credit_total, adjustment, is_history, verdict::reading_verdict, decode(tag, 'hex')
  from ${readingRows(rows)}`;

const updateReadings = (rows: Row[]) => sql`
  update readings set used_litres = given.used_litres, span_ms = given.span_ms, cost = given.cost,
    balance = given.balance, credit_total = given.credit_total, adjustment = given.adjustment,
    is_history = given.is_history, verdict = given.verdict::reading_verdict
  from ${readingRows(rows)}
  where (readings.device_id, readings.at, readings.rank)
    = (given.device_id, ${instantOf('given.at')}, given.rank)`;

const isSameJudgement = (a: JudgedReading, b: JudgedReading) =>
  a.verdict === b.verdict &&
  a.usedLitres === b.usedLitres &&
  a.spanMs === b.spanMs &&
  a.balance === b.balance &&
  a.creditTotal === b.creditTotal &&
  a.adjustment === b.adjustment &&
  a.isHistory === b.isHistory;

/** Gathers judged readings and their effect on daily totals, to write them in a few statements. */
export class SeriesChanges {
  /** Of the new readings so far. */
  readonly tally = { stored: 0, setAside: 0 };
  readonly #days: DayChanges;
  #added: Row[] = [];
  #revised: Row[] = [];

  constructor(prices: Prices, now: Date) {
    this.#days = new DayChanges(prices, now);
  }

  get isFull() {
    return this.#days.size > MOST_DAYS_HELD;
  }

  record(device: LockedDevice, reading: JudgedReading, was?: JudgedReading) {
    if (was && isSameJudgement(was, reading)) return;
    (was ? this.#revised : this.#added).push({ deviceId: device.id, reading });
    if (was) this.#days.count(device, was, -1);
    else this.tally[accepts(reading.verdict) ? 'stored' : 'setAside']++;
    this.#days.count(device, reading, 1);
    device.isChanged = true;
  }

  async write(tx: Queryable): Promise<void> {
    if (this.#added.length > 0)
      await executePrepared(tx, 'insert_readings', insertReadings(this.#added));
    if (this.#revised.length > 0)
      await tx.execute(updateReadings(this.#revised));
    await this.#days.write(tx);
    this.#added = [];
    this.#revised = [];
  }
}
