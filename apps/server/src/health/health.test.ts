import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../testing/testDatabase';
import { startTestServer } from '../testing/testServer';

const healthBecomes = (server, status) =>
  expect
    .poll(async () => (await server.call('GET', '/health')).status, {
      timeout: 20_000,
    })
    .toBe(status);

/** A way to the test's database that can go silent with its connections open. */
async function freezableDatabase() {
  const database = await createTestDatabase();
  const url = new URL(database.url);
  const { port, hostname } = url;
  const state = { isFrozen: false };
  const relay = createServer(near => {
    const far = connect(Number(port), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', bytes => state.isFrozen || to.write(bytes));
      from.on('error', () => to.destroy()).on('close', () => to.destroy());
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  url.port = relay.address().port;
  return Object.assign(state, database, { url: url.href });
}

test('health fails while the database is frozen, and recovers', async () => {
  const database = await freezableDatabase();
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  await healthBecomes(server, 200);
  database.isFrozen = true;
  await healthBecomes(server, 503);
  database.isFrozen = false;
  await healthBecomes(server, 200);
});

test('health fails while the database reads but cannot write, and recovers', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await server.db.execute(sql`
    create function no_space() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_space before insert on try_counts execute function no_space()`);
  await healthBecomes(server, 503);
  await server.db.execute(sql`drop function no_space cascade`);
  await healthBecomes(server, 200);
});
