import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { inject } from 'vitest';

async function administer(statement) {
  const client = new pg.Client(inject('postgresUrl'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const newName = () => `test_${randomUUID().replaceAll('-', '')}`;

function reach(name, login = {}) {
  const url = new URL(inject('postgresUrl'));
  Object.assign(url, { pathname: name, ...login });
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** A migrated, empty database of its own on the test run's PostgreSQL. */
export async function createTestDatabase({ template = 'migrated' } = {}) {
  const name = newName();
  await administer(`create database ${name} template ${template}`);
  return reach(name);
}

/** A database with no tables yet, reached as an owner who has no other privilege. */
export async function createOwnedDatabase(encoding) {
  const name = newName();
  await administer(`create role ${name} login password '${name}'`);
  await administer(
    `create database ${name} owner ${name} encoding '${encoding}' locale 'C' template template0`,
  );
  return reach(name, { username: name, password: name });
}
