import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Logger } from 'pino';
import { shippedFile } from '../shippedFiles';
import { openPool } from './database';

/** Instances that start together take turns: the lock goes with its connection, even after a kill. */
export async function migrateDatabase(
  connectionString: string,
  log: Logger,
): Promise<void> {
  const pgPool = openPool({ connectionString }, log);
  try {
    const client = await pgPool.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
      await migrate(drizzle({ client }), {
        migrationsFolder: shippedFile('migrations'),
      });
    } finally {
      client.release(true);
    }
  } finally {
    await pgPool.end();
  }
}
