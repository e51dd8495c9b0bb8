import { DAY_MS, MINUTE_MS, type Clock } from '@smart-gas-meter/domain/time';
import { lt, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from '../adapters/database';
import { SettingsError } from '../settings';
import { recordedTime } from './tables';

const TOLERANCE_MS = 2 * MINUTE_MS;
/** A longer stop cannot be told from a jump of both clocks, so a person must say which it was. */
const LONGEST_STOP_MS = 3 * DAY_MS;

/** Times in milliseconds. */
interface Witnesses {
  machine: number;
  database: number;
  recorded: number | null;
}

const apart = (one: number, other: number) => Math.abs(one - other);
const text = (ms: number) => new Date(ms).toISOString();

const describe = ({ machine, database, recorded }: Witnesses) =>
  `This machine's clock says ${text(machine)} and the database's says ${text(database)}` +
  (recorded === null ? '.' : `; an instance last ran at ${text(recorded)}.`) +
  " Put the wrong clock right. If this machine's is right, start once with TIME_CONFIRMED set to the present date and time.";

/**
 * What is done at a wrong time lasts: statements are issued, sessions end, TIDs
 * run ahead. So time here runs on the monotonic timer, and follows the
 * machine's clock only as far as the witnesses bear it out.
 */
export class SteadyClock implements Clock {
  readonly #db: Database;
  readonly #log: Logger;
  readonly #confirmed: Date | undefined;
  /** The time at which the monotonic timer read zero. */
  #origin = 0;
  isInDoubt = false;

  constructor(db: Database, log: Logger, confirmed: Date | undefined) {
    this.#db = db;
    this.#log = log;
    this.#confirmed = confirmed;
  }

  now = (): Date => {
    const machine = Date.now();
    const steady = this.#origin + performance.now();
    return new Date(apart(machine, steady) <= TOLERANCE_MS ? machine : steady);
  };

  /** Of two clocks that differ, takes the nearer to the record. Refuses if neither fits it. */
  async start(): Promise<this> {
    const witnesses = await this.#hear();
    const { machine, database, recorded } = witnesses;
    if (this.#bearOutMachine(witnesses)) this.#set(machine);
    else {
      const gap = (ms: number) => apart(ms, recorded ?? Infinity);
      const nearer = gap(machine) < gap(database) ? machine : database;
      if (gap(nearer) > LONGEST_STOP_MS)
        throw new SettingsError(describe(witnesses));
      this.#set(nearer);
    }
    await this.check();
    return this;
  }

  async check(): Promise<void> {
    const witnesses = await this.#hear();
    this.isInDoubt = !this.#bearOutMachine(witnesses);
    if (this.isInDoubt)
      this.#log.error({ timeInUse: this.now() }, describe(witnesses));
    else this.#set(witnesses.machine);
    const at = this.now();
    await this.#db
      .insert(recordedTime)
      .values({ at })
      .onConflictDoUpdate({
        target: recordedTime.single,
        set: { at },
        setWhere: this.isInDoubt ? lt(recordedTime.at, at) : undefined,
      });
  }

  #set(ms: number) {
    this.#origin = ms - performance.now();
  }

  #bearOutMachine({ machine, database, recorded }: Witnesses) {
    // It names a time, so one that is left in the settings vouches for no later jump.
    if (this.#confirmed && apart(machine, this.#confirmed.getTime()) <= DAY_MS)
      return true;
    return (
      apart(machine, database) <= TOLERANCE_MS &&
      apart(machine, recorded ?? machine) <= LONGEST_STOP_MS
    );
  }

  async #hear(): Promise<Witnesses> {
    const { rows } = await this.#db.execute<Omit<Witnesses, 'machine'>>(sql`
      select extract(epoch from clock_timestamp())::float8 * 1000 as database,
        (select extract(epoch from at)::float8 * 1000 from recorded_time) as recorded`);
    if (!rows[0]) throw new Error('The database gave no time');
    return { ...rows[0], machine: Date.now() };
  }
}
