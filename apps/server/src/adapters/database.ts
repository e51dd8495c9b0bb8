import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { PgDialect, type PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

// Money, litres and counts are all safe integers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, date => date);

export function openPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    ...config,
  });
  // Unheard, the error of a dropped connection would end the process.
  const noteDrop = (err: Error) =>
    log.warn({ err }, 'A database connection dropped');
  pool.on('error', noteDrop);
  pool.on('connect', client => client.on('error', noteDrop));
  return pool;
}

const casing = 'snake_case';
const dialect = new PgDialect({ casing });

const drizzleOn = <Client extends pg.Pool | pg.PoolClient>(client: Client) =>
  drizzle({ client, casing });

type Connection = ReturnType<typeof drizzleOn<pg.PoolClient>>;

const connections = new WeakMap<pg.PoolClient, Connection>();
const sequels = new WeakMap<Queryable, (() => void)[]>();

export function openDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_CONNECTIONS'>,
  log: Logger,
) {
  const pool = openPool(
    {
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_CONNECTIONS,
      // A new connection must sign in and plan every statement again.
      idleTimeoutMillis: 10 * MINUTE_MS,
    },
    log,
  );
  const db = drizzleOn(pool);
  // Drizzle's own never returns a connection on which `begin` fails, so each
  // restart of the database would shrink the pool for good.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connection = connections.get(client) ?? drizzleOn(client);
    connections.set(client, connection);
    const steps: (() => void)[] = [];
    const result = await connection
      .transaction(tx => {
        sequels.set(tx, steps);
        return work(tx);
      }, config)
      .finally(() => client.release());
    for (const step of steps) step();
    return result;
  };
  return db;
}

export type Database = ReturnType<typeof openDatabase>;

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** Makes transactions about one subject run one after another. */
export const takeTurn = (tx: Queryable, subject: string) =>
  tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`,
  );

/** Does `step` once the transaction has committed, and never if it fails. Outside one, at once. */
export function afterCommit(tx: Queryable, step: () => void): void {
  const steps = sequels.get(tx);
  if (steps) steps.push(step);
  else step();
}

/**
 * Builds something, such as a prepared statement for a hot path, once for a
 * database and once for each connection that its transactions run on.
 */
export function perDatabase<Built extends object>(
  build: (db: Queryable) => Built,
): (db: Queryable) => Built {
  const built = new WeakMap<object, Built>();
  return db => {
    const value = built.get(db._.session) ?? build(db);
    built.set(db._.session, value);
    return value;
  };
}

/** Like `db.execute`, but parsed and planned once for each connection. Only the statement's values may vary. */
export const executePrepared = <Row extends pg.QueryResultRow>(
  db: Queryable,
  name: string,
  statement: SQL,
) =>
  db._.session
    .prepareQuery(dialect.sqlToQuery(statement), undefined, name, false)
    .execute() as Promise<pg.QueryResult<Row>>;
