import { migrateDatabase } from '@smart-gas-meter/server/adapters/migrations';
import { createLog } from '@smart-gas-meter/server/log';
import pg from 'pg';
import { startTemporaryPostgres } from './temporaryPostgres';

/** One PostgreSQL for the run, with a migrated template that each test file copies. */
export default async function setUp(project) {
  const postgres = await startTemporaryPostgres({
    fsync: 'off',
    max_connections: '300',
  });
  try {
    const client = new pg.Client(postgres.url);
    await client.connect();
    await client.query('create database migrated').finally(() => client.end());
    await migrateDatabase(
      new URL('migrated', postgres.url).href,
      createLog('error'),
    );
  } catch (error) {
    await postgres.discard();
    throw error;
  }
  project.provide('postgresUrl', postgres.url);
  return postgres.discard;
}
