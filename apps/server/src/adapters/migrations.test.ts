import { SimulatedMeter } from '@smart-gas-meter/sandbox/meters/simulatedMeter';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { settle } from '../payments/settle';
import { shippedFile } from '../shippedFiles';
// Rows that the first format's server wrote, and its replies about them. Never regenerate it.
import stored from '../testing/firstFormat.json';
import { createTestDatabase } from '../testing/testDatabase';
import { startPaymentServer } from '../testing/testPayments';

async function databaseInFirstFormat() {
  const database = await createTestDatabase({ template: 'template0' });
  const client = new pg.Client(database.url);
  await client.connect();
  const folder = { migrationsFolder: shippedFile('migrations') };
  const { dialect, session } = drizzle({ client });
  await dialect.migrate(
    readMigrationFiles(folder).slice(0, 1),
    session,
    folder,
  );
  // Lets the tables load in any order.
  await client.query('set session_replication_role = replica');
  for (const [table, rows] of Object.entries(stored.tables)) {
    const columns = Object.keys(rows[0]).map(pg.escapeIdentifier).join();
    await client.query(
      `insert into ${table} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  await client.query(`select setval('notices_position_seq', 100)`);
  await client.end();
  return database;
}

let server;
beforeAll(async () => {
  const database = await databaseInFirstFormat();
  server = await startPaymentServer({ database, now: stored.now });
});
afterAll(() => server.close());

const read = async path =>
  (await server.call('GET', path, { token: stored.session })).body;

test('a database in the first format gives the same replies once migrated', async () => {
  for (const [path, reply] of Object.entries(stored.replies))
    expect(await read(path), path).toMatchObject(reply);
  const [photo] = stored.tables.complaint_photos;
  const jpeg = await read(`/complaint-photos/${photo.id}`);
  expect(`\\x${jpeg.toString('hex')}`).toBe(photo.jpeg);
  expect(await server.faults()).toEqual([]);
});

test('its waiting credit and its Pending payment still reach the meter', async () => {
  const { serial } = stored.meterState;
  const meter = { serial, device: new SimulatedMeter(stored.meterState) };
  const pending = stored.tables.payments.find(row => row.status === 'Pending');
  await settle(server.services, {
    gatewayRef: pending.gateway_ref,
    state: 'Paid',
    amount: pending.amount,
    currency: pending.currency,
  });

  const { tokens } = await read('/waiting-tokens');
  expect(tokens.map(({ amount }) => amount)).toEqual(['200.00', '1000.00']);
  for (const { token } of tokens) await server.enter(meter, token);
  expect(await read('/waiting-tokens')).toEqual({ tokens: [] });
  expect(await server.faults()).toEqual([]);
});
