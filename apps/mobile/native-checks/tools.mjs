import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP = fileURLToPath(new URL('..', import.meta.url));
export const ROOT = path.resolve(APP, '../..');
export const PLATFORMS = ['android', 'ios'];

export const run = promisify(execFile);

export const packageFolder = name =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

export const readText = (...parts) =>
  readFileSync(path.resolve(APP, ...parts), 'utf8');

export const readJson = (...parts) => JSON.parse(readText(...parts));

export const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);

export const sortedSet = items => [...new Set(items)].sort();

export const installed = (...parts) =>
  path.join(ROOT, 'node_modules', ...parts);

export const nativePackages = Object.keys(
  readJson('package.json').dependencies,
).filter(name => existsSync(installed(name, 'android')));

/** Runs React Native's command line in the app's folder and gives its output. */
export async function reactNative(args, settings = {}) {
  const cli = path.join(packageFolder('react-native'), 'cli.js');
  const { stdout } = await run(process.execPath, [cli, ...args], {
    cwd: APP,
    env: { ...process.env, ...settings },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

/** An empty folder that goes when the test ends. */
export async function scratchFolder(test) {
  const folder = await mkdtemp(path.join(tmpdir(), 'native-check-'));
  test.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
