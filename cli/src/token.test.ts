import { Command } from 'commander';
import { afterEach, expect, test, vi } from 'vitest';
import { CommandError } from './commandError';
import { addTokenCommands } from './token';

const KEY = '929bd3a415c9420a05ec5ee9f3ce91c3';

afterEach(() => vi.restoreAllMocks());

function decode(key, ...digits) {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command();
  addTokenCommands(program);
  program.parse(['token', 'decode', '--decoder-key', key, ...digits], {
    from: 'user',
  });
  return JSON.parse(printed.mock.lastCall[0]);
}

test.each([
  [KEY, ['07399516586891262843']],
  [KEY.toUpperCase(), ['0739-9516-5868-9126-2843']],
  [KEY, ['0739', '9516', '5868', '9126', '2843']],
])('a token is decoded however it is grouped', (key, digits) => {
  expect(decode(key, ...digits)).toEqual({
    subclass: 6,
    tid: 6_844_921,
    units: '18200624',
  });
});

test.each([
  [KEY, '07399516586891262844', 'fails its check'],
  [KEY, '7399516586891262843', '20 digits'],
  [KEY.slice(1), '07399516586891262843', '32 hex digits'],
])('key %s with %s is refused: %s', (key, digits, cause) => {
  expect(() => decode(key, digits)).toThrow(CommandError);
  expect(() => decode(key, digits)).toThrow(cause);
});
