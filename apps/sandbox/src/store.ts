import pg from 'pg';

/** One kind of record. Writes to a key land in the order in which they were asked for. */
export interface Shelf<Value> {
  load(): Promise<Value[]>;
  save(key: string, value: Value): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface SandboxStore {
  shelf<Value>(kind: string): Shelf<Value>;
  close(): Promise<void>;
}

/** For a shelf whose owner need not outlive the process. */
export const keepNothing = <Value>(): Shelf<Value> => ({
  load: async () => [],
  save: async () => {},
  remove: async () => {},
});

/** Keeps the sandbox in a schema of its own, apart from the server's tables. */
export async function openStore(databaseUrl: string): Promise<SandboxStore> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 4 });
  // The pool replaces a broken idle connection; a query reports its own failure.
  pool.on('error', () => {});
  await pool.query(`
    create schema if not exists sandbox;
    create table if not exists sandbox.records (
      kind text,
      key text,
      position bigint generated always as identity,
      value json not null,
      primary key (kind, key)
    )`);
  const lastWrites = new Map<string, Promise<unknown>>();

  async function write(
    text: string,
    kind: string,
    key: string,
    value?: string,
  ) {
    const id = `${kind}/${key}`;
    const run = () =>
      pool.query(text, value ? [kind, key, value] : [kind, key]);
    const written = lastWrites.get(id)?.then(run, run) ?? run();
    lastWrites.set(id, written);
    try {
      await written;
    } finally {
      if (lastWrites.get(id) === written) lastWrites.delete(id);
    }
  }

  return {
    shelf: <Value>(kind: string): Shelf<Value> => ({
      async load() {
        const { rows } = await pool.query<{ value: Value }>(
          'select value from sandbox.records where kind = $1 order by position',
          [kind],
        );
        return rows.map(row => row.value);
      },
      save: (key, value) =>
        write(
          `insert into sandbox.records (kind, key, value) values ($1, $2, $3)
           on conflict (kind, key) do update set value = excluded.value`,
          kind,
          key,
          JSON.stringify(value),
        ),
      remove: key =>
        write(
          'delete from sandbox.records where kind = $1 and key = $2',
          kind,
          key,
        ),
    }),
    async close() {
      await Promise.allSettled(lastWrites.values());
      await pool.end();
    },
  };
}
