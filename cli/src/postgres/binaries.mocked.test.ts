import { chmod, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { temporaryFolder } from '../../../testing/temporaryPostgres';
import { postgresAccount } from './account';
import { postgresBinaries } from './binaries';
import { findEmbeddedCopy } from './embeddedCopy';

vi.mock('./embeddedCopy', () => ({
  findEmbeddedCopy: vi.fn(async () => ({ version: '18.7.0-beta.19' })),
  embeddedBinaries: async () => 'embedded',
}));

const account = postgresAccount();
let root;
beforeEach(async () => {
  root = await temporaryFolder();
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(root, { recursive: true });
});

/** A folder of programs that only say their version. */
async function installed(version, programs = ['postgres', 'initdb', 'pg_ctl']) {
  const folder = await mkdtemp(join(root, 'bin '));
  await chmod(folder, 0o755);
  for (const program of programs) {
    const file = join(folder, program);
    await writeFile(
      file,
      `#!/bin/sh\necho '${program} (PostgreSQL) ${version}'`,
    );
    await chmod(file, 0o755);
  }
  return folder;
}

async function choose(folders, madeBy) {
  const cluster = join(root, 'cluster');
  if (madeBy) {
    await mkdir(cluster, { recursive: true });
    await writeFile(join(cluster, 'PG_VERSION'), `${madeBy}\n`);
  }
  return postgresBinaries(account, cluster, folders);
}

test("a new cluster takes the machine's newest, even if the embedded copy is newer", async () => {
  const debian = await installed('15.14 (Debian 15.14-0+deb12u1)');
  const homebrew = await installed('17.2 (Homebrew)');
  expect(await choose([debian, homebrew])).toBe(homebrew);
  expect(await choose([debian])).toBe(debian);
});

test('one on the PATH is found', async () => {
  const onPath = await installed('99beta1');
  vi.stubEnv('PATH', [process.env.PATH, '', onPath].join(delimiter));
  expect(await choose()).toBe(onPath);
});

test('one that is too old, lacks a program or cannot be run is passed over', async () => {
  const shut = await installed('17.2');
  await chmod(join(shut, 'postgres'), account.uid ? 0o700 : 0o600);
  const folders = [
    await installed('14.9'),
    await installed('9.6.24'),
    await installed('17.2', ['initdb', 'pg_ctl']),
    shut,
    join(root, 'missing'),
  ];
  expect(await choose(folders)).toBe('embedded');
});

test('an existing cluster keeps its major version, or the version is named', async () => {
  const folders = [await installed('17.2'), await installed('15.14')];
  expect(await choose(folders, 15)).toBe(folders[1]);
  expect(await choose(folders, 18)).toBe('embedded');
  const own18 = await installed('18.1');
  expect(await choose([...folders, own18], 18)).toBe(own18);
  await expect(choose(folders, 16)).rejects.toThrow(
    `The data in ${root}/cluster needs PostgreSQL 16.`,
  );
});

test('with no PostgreSQL at all, the message says what to install', async () => {
  vi.mocked(findEmbeddedCopy).mockResolvedValueOnce(undefined);
  await expect(choose([])).rejects.toThrow('Neither PostgreSQL 15 or later');
});
