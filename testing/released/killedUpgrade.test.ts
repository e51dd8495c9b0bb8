import { expect, onTestFinished, test } from 'vitest';
import { Cleanup } from '../../cli/src/demo/cleanup';
import {
  migrations,
  needsMigrating,
  releasedDatabase,
  savedReads,
  upgrade,
} from './releasedDemo';
import { replyTo } from './replyTo';

const OURS = `!~ '^(pg_|information_schema)'`;

/** Every column, constraint, index, enum value and function, and a hash of each table's rows. */
async function contentsOf(client) {
  const list = async query =>
    (await client.query({ text: query, rowMode: 'array' })).rows.flat();
  const contents = await list(`
    select concat_ws(' ', table_schema, table_name, column_name, udt_name, is_nullable)
      from information_schema.columns where table_schema ${OURS}
    union all select conname || pg_get_constraintdef(oid)
      from pg_constraint where connamespace::regnamespace::text ${OURS}
    union all select indexdef from pg_indexes where schemaname ${OURS}
    union all select enumlabel from pg_enum
    union all select proname from pg_proc where pronamespace::regnamespace::text ${OURS}
    order by 1`);
  const tables = await list(`
    select format('%I.%I', schemaname, tablename) from pg_tables
    where schemaname ${OURS} order by 1`);
  for (const table of tables) {
    const [hash] = await list(
      `select md5(string_agg(stored::text, '' order by stored::text)) from ${table} as stored`,
    );
    contents.push(`${table} ${hash}`);
  }
  return contents;
}

test.runIf(needsMigrating)(
  'a migration that is killed before it ends changes nothing, and runs again',
  async () => {
    const cleanup = new Cleanup();
    onTestFinished(() => cleanup.run());
    const database = await releasedDatabase(cleanup);
    const { client } = database;
    const before = await contentsOf(client);

    // Holding the last migration's row number stops the upgrade when it has the most to undo.
    await client.query('begin');
    await client.query(
      `insert into drizzle.__drizzle_migrations (id, hash) values ($1, '')`,
      [migrations.length],
    );
    const killWhoeverWaits = async () => {
      const { rowCount } = await client.query(`
        select pg_terminate_backend(pid) from pg_locks
        where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`);
      return rowCount;
    };
    const firstStart = new Cleanup();
    await Promise.all([
      expect(upgrade(database, firstStart)).rejects.toThrow(),
      expect.poll(killWhoeverWaits, { timeout: 30_000 }).toBe(1),
    ]).finally(() => firstStart.run());
    await client.query('rollback');
    expect(await contentsOf(client)).toEqual(before);

    const totals = savedReads.filter(({ request }) =>
      /^\/(meters|backoffice\/(audit|undelivered-credit))$/.test(request.path),
    );
    await upgrade(database, cleanup, async demo => {
      for (const { request, reply } of totals)
        expect(await replyTo(demo, request), request.path).toMatchObject(reply);
    });
    const applied = await client.query('table drizzle.__drizzle_migrations');
    expect(applied.rowCount).toBe(migrations.length);
  },
);
