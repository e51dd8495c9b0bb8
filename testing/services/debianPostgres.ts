import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../../cli/src/freePort';
import { startLocalPostgres } from '../../cli/src/postgres/localPostgres';
import { eventually } from '../demoClient';

const run = promisify(execFile);
const VERSIONS = '/usr/lib/postgresql';

/** The distribution's own PostgreSQL, with fsync on, in `folder`. */
export async function startDebianPostgres(folder) {
  const binaries = join(VERSIONS, readdirSync(VERSIONS).sort().at(-1), 'bin');
  const settings = { port: String(await freePort()) };
  const start = () => startLocalPostgres(folder, settings, [binaries]);
  const postgres = await start();
  const administer = statement =>
    run(join(binaries, 'psql'), [postgres.url, '-c', statement]);
  const url = new URL('gas', postgres.url).href;
  const dumpFile = join(folder, 'backup.dump');
  await administer('create database gas');

  return {
    url,
    discard: postgres.discard,
    /** Stops with no checkpoint, so the next start has to recover from its log. */
    async crashAndRestart() {
      const pidFile = join(folder, 'postgres/cluster/postmaster.pid');
      process.kill(parseInt(readFileSync(pidFile, 'utf8')), 'SIGQUIT');
      await eventually(() => !existsSync(pidFile), 'PostgreSQL to stop');
      await start();
    },
    backUp: () =>
      run(join(binaries, 'pg_dump'), [
        '--format=custom',
        '--file',
        dumpFile,
        url,
      ]),
    async restore() {
      await administer('drop database gas with (force)');
      await administer('create database gas');
      await run(join(binaries, 'pg_restore'), [
        '--exit-on-error',
        '--dbname',
        url,
        dumpFile,
      ]);
    },
  };
}
