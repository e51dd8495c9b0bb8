// The fixture is what release 5d4e16b wrote, so it is never made again. That
// release's demo was driven through its HTTP API and sandbox controls, with each
// case played in January 2027, which has its statement, and again in February.
//   rows.json.gz     every table and sequence, the sandbox's too, once it had stopped
//   replies.json.gz  what that release then answered to each read, its clock standing still
//   cases.json       that moment, the folder's throwaway secrets, and a name for each case
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { createLog } from '@smart-gas-meter/server/log';
import { createTestDatabase } from '@smart-gas-meter/server/testing/testDatabase';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { vi } from 'vitest';
import { openFrontDoor } from '../../cli/src/demo/frontDoor';
import { joinSandbox } from '../../cli/src/demo/joinSandbox';
import { BEHIND_PROXY, demoClient } from '../demoClient';
import cases from './cases.json';

const unpack = (name, reviver) =>
  JSON.parse(gunzipSync(readFileSync(new URL(name, import.meta.url))), reviver);

/** As the changelog says: a complaint shows its latest words, and its history those that they replaced. */
function withCorrections(_key, value) {
  for (const entry of value?.history ?? []) {
    if (entry.kind !== 'Revision' || !entry.note) continue;
    entry.before = { description: value.description };
    value.description = entry.note;
  }
  return value;
}

export const savedReads = unpack('replies.json.gz', withCorrections);

const RELEASED_MIGRATIONS = 3;
const folder = {
  migrationsFolder: fileURLToPath(
    new URL('../../apps/server/migrations', import.meta.url),
  ),
};
export const migrations = readMigrationFiles(folder);
export const needsMigrating = migrations.length > RELEASED_MIGRATIONS;

/** What the release made outside its migrations. Its job queue held only prompts, which sweeps repeat. */
const OTHER_SCHEMAS = `
  create schema sandbox;
  create table sandbox.records (
    kind text,
    key text,
    position bigint generated always as identity,
    value json not null,
    primary key (kind, key)
  );
  create schema graphile_worker;
  create table graphile_worker.stand_in (id integer)`;

async function loadRows(client) {
  const { tables, sequences } = unpack('rows.json.gz');
  // Lets the tables load in any order.
  await client.query('set session_replication_role = replica');
  for (const [table, rows] of Object.entries(tables)) {
    const stored = await client.query(
      `select quote_ident(attname) as name from pg_attribute
       where attrelid = $1::regclass and attnum > 0 and attgenerated = ''`,
      [table],
    );
    const columns = stored.rows.map(({ name }) => name).join();
    await client.query(
      `insert into ${table} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  for (const nameAndValue of Object.entries(sequences))
    await client.query('select setval($1, $2)', nameAndValue);
  await client.query('reset session_replication_role');
}

/** A database as the release left it, with a connection to it. */
export async function releasedDatabase(cleanup) {
  const { url, drop } = await createTestDatabase({ template: 'template0' });
  cleanup.add(drop);
  const client = new pg.Client(url);
  await client.connect();
  cleanup.add(() => client.end());
  const { dialect, session } = drizzle({ client });
  await dialect.migrate(
    migrations.slice(0, RELEASED_MIGRATIONS),
    session,
    folder,
  );
  await client.query(OTHER_SCHEMAS);
  await loadRows(client);
  return { url, client };
}

/**
 * Starts today's demo on that database, at the moment when the release stopped.
 * Time stands still, no sweep runs and no meter reports until `whileStill` ends.
 */
export async function upgrade(database, cleanup, whileStill) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(cases.machineTime) });
  cleanup.add(async () => vi.useRealTimers());
  const door = await openFrontDoor(0, '127.0.0.1');
  cleanup.add(door.close);
  const demo = demoClient(door.url, cases.secrets.BACKOFFICE_KEY);
  await joinSandbox({
    door,
    cleanup,
    secrets: cases.secrets,
    databaseUrl: database.url,
    environment: { ...BEHIND_PROXY, DATABASE_CONNECTIONS: '8' },
    adapters: { log: createLog('error') },
    async prepare({ server }) {
      door.admitEveryone(server.app.routing);
      await whileStill?.(demo);
      vi.setTimerTickMode('interval');
    },
  });
  return demo;
}
