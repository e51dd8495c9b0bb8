import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { shelfOnDisk, sourceAt } from './disk';

let folder;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'shelf-'));
  vi.stubEnv('TMPDIR', folder);
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(folder, { recursive: true });
});

test('shelved text comes back in any order, and no file is ever left to see', async () => {
  const { shelve, close } = shelfOnDisk();
  const [first, second] = [await shelve('आशा\nDevi'), await shelve('Ravi')];
  expect(await readdir(folder)).toEqual([]);
  expect([await second.text(), await first.text()]).toEqual([
    'Ravi',
    'आशा\nDevi',
  ]);
  await close();
});

test('says what to do when there is nowhere to sort', async () => {
  vi.stubEnv('TMPDIR', join(folder, 'missing'));
  await expect(shelfOnDisk().shelve('a')).rejects.toThrow('Set TMPDIR');
});

test.each([
  ['missing.csv', 'there is no such file'],
  ['.', 'it is a folder'],
])('says why %s cannot be read', async (name, cause) => {
  const reader = sourceAt(join(folder, name))().getReader();
  await expect(reader.read()).rejects.toThrow(cause);
});
