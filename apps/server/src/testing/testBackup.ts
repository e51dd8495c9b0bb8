import { sql } from 'drizzle-orm';

/** Copies every table, and gives the way to put the copies back. The gateway and the meter go on regardless. */
export async function takeBackup(server) {
  const run = text => server.db.execute(sql.raw(text));
  const { rows } = await run(`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' and is_updatable = 'YES'
      and table_name not in (select relname from pg_class where relispartition)
    group by table_name`);
  const forEach = statement => rows.map(statement).join(';');
  await run(`drop schema if exists backup cascade; create schema backup;
    ${forEach(({ name, columns }) => `create table backup.${name} as select ${columns} from ${name}`)}`);
  return () =>
    run(`set local session_replication_role = replica;
      ${forEach(({ name }) => `delete from ${name}`)};
      ${forEach(({ name, columns }) => `insert into ${name} (${columns}) overriding system value table backup.${name}`)}`);
}
