import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { writePackageNotices } from './notices/package.js';

const everyBuildReads = [
  'package.json',
  'package-lock.json',
  'scripts',
  'packages',
];
const look = ['apps/mobile/web/look.css', 'apps/mobile/src/assets/fonts'];
const vite = config => [
  'node_modules/vite/bin/vite.js',
  'build',
  '--config',
  config,
  '--emptyOutDir',
];

const builds = {
  program: {
    reads: ['cli', 'apps/server', 'apps/sandbox/src'],
    runs: ['scripts/bundleProgram.js'],
  },
  app: { reads: ['apps/mobile'], runs: vite('apps/mobile/web/vite.config.ts') },
  desk: {
    reads: ['apps/desk', ...look],
    runs: vite('apps/desk/vite.config.ts'),
  },
  page: {
    reads: ['apps/sandbox', ...look],
    runs: vite('apps/sandbox/page/vite.config.ts'),
  },
};

const NOT_BUILT_FROM =
  /^(node_modules|android|ios|__tests__|testing)$|\.(test|d)\./;

function* filesUnder(path) {
  if (statSync(path).isFile()) return yield path;
  for (const name of readdirSync(path).sort()) {
    if (!NOT_BUILT_FROM.test(name)) yield* filesUnder(join(path, name));
  }
}

function fingerprintOf(paths) {
  const hash = createHash('sha256');
  for (const path of paths) {
    for (const file of filesUnder(path))
      hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildIfStale([name, { reads, runs }]) {
  const stamp = `dist/.built/${name}`;
  const fingerprint = fingerprintOf([...everyBuildReads, ...reads]);
  const isFresh =
    existsSync(`dist/${name}`) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === fingerprint;
  if (isFresh) return;
  // Progress goes to stderr, since `npm pack` prints its file's name on stdout.
  console.error(`Building the ${name}…`);
  await promisify(execFile)(process.execPath, runs, {
    env: { ...process.env, NODE_ENV: 'production' },
  });
  mkdirSync('dist/.built', { recursive: true });
  writeFileSync(stamp, fingerprint);
}

await Promise.all(Object.entries(builds).map(buildIfStale));
writePackageNotices(Object.keys(builds));
