import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { inject } from 'vitest';

async function administer(statement) {
  const client = new pg.Client(inject('postgresUrl'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A migrated, empty database of its own on the test run's PostgreSQL. */
export async function createTestDatabase({ template = 'migrated' } = {}) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${template}`);
  const url = new URL(inject('postgresUrl'));
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
