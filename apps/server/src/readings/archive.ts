import { createWriteStream } from 'node:fs';
import { mkdir, open, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Database, Queryable } from '../adapters/database';
import {
  boundAt,
  isLockRefused,
  lockAllReadings,
  readPartitions,
} from './partitions';
import { READINGS_KEPT_MS } from './reading';
import { isAccepted, isTrusted, readingArchives } from './tables';

export class ArchiveError extends Error {}

interface ArchiveOrder {
  folder: string;
  before: Date;
  remove: boolean;
}

/** Holds what is left of removed partitions. */
const REMAINS = 'readings_last_before_';
const COLUMNS =
  'serial,at,rank,litres,used_litres,span_ms,cost,balance,credit_total,adjustment,verdict,is_history,tag';

const dayOf = (ms: number) => new Date(ms).toISOString().slice(0, 10);

async function syncToDisk(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** No field can hold a comma or a quote. The file has its name only once it is whole. */
async function writeFile(tx: Queryable, table: string, file: string) {
  await tx.execute(sql`
    declare archive no scroll cursor for
    select array_to_string(array[serial, to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      rank, old.litres, used_litres, span_ms, cost, old.balance, old.credit_total, adjustment,
      verdict, is_history, encode(tag, 'hex')]::text[], ',', '') as line
    from ${sql.identifier(table)} as old left join devices on devices.id = device_id`);
  let count = 0;
  async function* text() {
    yield `${COLUMNS}\n`;
    for (;;) {
      const { rows } = await tx.execute<{ line: string }>(
        sql`fetch 10000 from archive`,
      );
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }
  const partial = `${file}.partial`;
  await pipeline(
    text,
    createGzip(),
    createWriteStream(partial, { mode: 0o600 }),
  );
  await syncToDisk(partial);
  await rename(partial, file);
  return count;
}

/**
 * Each device's last accepted reading stays, for the next to count from, and
 * its last signed one, by which a replayed report is known.
 */
async function removeUntil(tx: Queryable, until: number) {
  const old = (await readPartitions(tx))
    .filter(partition => (partition.until ?? Infinity) <= until)
    .map(({ name }) => sql.identifier(name));
  const remains = sql.identifier(REMAINS + dayOf(until).replaceAll('-', '_'));
  const lastOfEach = (which: typeof isTrusted) => sql`(
    select distinct on (device_id) * from readings where at < ${boundAt(until)} and ${which}
    order by device_id desc, at desc, rank desc)`;
  await tx.execute(sql`
    create table ${remains} (like ${old[0]} including all excluding constraints, check (at < ${boundAt(until)}));
    insert into ${remains} ${lastOfEach(isAccepted)} union ${lastOfEach(isTrusted)}`);
  await lockAllReadings(tx).catch((error: unknown) => {
    if (!isLockRefused(error)) throw error;
    throw new ArchiveError(
      'The readings are in use, as by a backup. Run this again when it has ended.',
    );
  });
  await tx.execute(sql`
    drop table ${sql.join(old, sql`, `)};
    alter table readings attach partition ${remains} for values from (minvalue) to (${boundAt(until)})`);
}

/** Writes each partition that ends by `before` to a file, oldest first. Safe to run again after a kill. */
export async function* archiveReadings(
  db: Database,
  now: Date,
  { folder, before, remove }: ArchiveOrder,
) {
  const latest = now.getTime() - READINGS_KEPT_MS;
  if (before.getTime() > latest)
    throw new ArchiveError(
      `Statements need the last year's readings. Give a date no later than ${dayOf(latest)}.`,
    );
  await mkdir(folder, { recursive: true });
  for (const { name, until } of await readPartitions(db)) {
    if (until === null || until > before.getTime()) return;
    if (name.startsWith(REMAINS)) continue;
    if (remove)
      await db.transaction(async tx => {
        // Waits for whoever is storing old readings, so that the file misses none.
        await tx.execute(sql`lock table reading_archives`);
        await tx
          .insert(readingArchives)
          .values({ until: new Date(until) })
          .onConflictDoNothing();
      });
    const file = join(folder, `readings-until-${dayOf(until)}.csv.gz`);
    const readings = await db.transaction(tx => writeFile(tx, name, file));
    await syncToDisk(folder);
    if (remove) await db.transaction(tx => removeUntil(tx, until));
    yield { file, readings };
  }
}
