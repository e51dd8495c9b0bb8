import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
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

const drizzleOn = <Client extends pg.Pool | pg.PoolClient>(client: Client) =>
  drizzle({ client, casing: 'snake_case' });

export function openDatabase(settings: Settings, log: Logger) {
  const pool = openPool(
    {
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_CONNECTIONS,
    },
    log,
  );
  const db = drizzleOn(pool);
  // Drizzle's own never returns a connection on which `begin` fails, so each
  // restart of the database would shrink the pool for good.
  db.transaction = async (work, config) => {
    const connection = await pool.connect();
    try {
      return await drizzleOn(connection).transaction(work, config);
    } finally {
      connection.release();
    }
  };
  return db;
}

export type Database = ReturnType<typeof openDatabase>;

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** Builds something, such as a prepared statement for a hot path, once for each database. */
export function perDatabase<Built extends object>(
  build: (db: Database) => Built,
): (db: Database) => Built {
  const built = new WeakMap<Database, Built>();
  return db => {
    const value = built.get(db) ?? build(db);
    built.set(db, value);
    return value;
  };
}
