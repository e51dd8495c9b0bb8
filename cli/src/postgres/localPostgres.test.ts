import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chmod, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { temporaryFolder } from '../../../testing/temporaryPostgres';
import { canEnter, postgresAccount } from './account';
import { usualFolders } from './binaries';

/** Demo folders of the first release are of this version, so the embedded copy must stay at it. */
const EMBEDDED_MAJOR = 18;

const START_AND_COUNT = `
  import pg from 'pg';
  import { startLocalPostgres } from ${JSON.stringify(new URL('localPostgres.ts', import.meta.url))};
  const { user, folder, binaryFolders } = JSON.parse(process.argv[1]);
  if (user) process.setuid(user);
  const postgres = await startLocalPostgres(folder, { fsync: 'off' }, binaryFolders);
  const client = new pg.Client(postgres.url);
  try {
    await client.connect();
    await client.query('create sequence if not exists starts');
    const { rows } = await client.query(\`
      select nextval('starts')::int as starts, setting as binaries,
        current_setting('server_version_num')::int / 10000 as major
      from pg_config where name = 'BINDIR'\`);
    console.log(JSON.stringify(rows[0]));
  } finally {
    await client.end();
    await postgres.stop();
  }`;

/** Gives a way to start one new data folder again and again, in a process of that user's. */
async function newFolderFor(user) {
  const folder = await temporaryFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  if (user) await chmod(folder, 0o733);
  return async binaryFolders => {
    const { stdout } = await promisify(execFile)(process.execPath, [
      ...['--import', 'tsx', '--input-type=module', '-e', START_AND_COUNT],
      JSON.stringify({ user, folder, binaryFolders }),
    ]);
    return JSON.parse(stdout);
  };
}

const debians = usualFolders().filter(
  folder =>
    /^\/usr\/lib\/postgresql\/(1[5-9]|[2-9]\d)\//.test(folder) &&
    existsSync(`${folder}/postgres`),
);
const canBeNobody =
  process.getuid?.() === 0 && canEnter(postgresAccount(), process.cwd());

describe.each([
  { who: "the tests' own user", user: undefined, possible: true },
  { who: 'nobody', user: 'nobody', possible: canBeNobody },
])('as $who', ({ user, possible }) => {
  test.runIf(possible)(
    'a machine with no PostgreSQL uses the embedded copy, and its data still opens once it has one',
    async () => {
      const start = await newFolderFor(user);
      expect(await start([])).toMatchObject({
        major: EMBEDDED_MAJOR,
        starts: 1,
      });
      expect(await start()).toMatchObject({ major: EMBEDDED_MAJOR, starts: 2 });
    },
  );

  test.runIf(possible && debians.length)(
    "a machine with Debian's runs that",
    async () => {
      const start = await newFolderFor(user);
      expect(debians).toContain((await start(debians)).binaries);
    },
  );
});
