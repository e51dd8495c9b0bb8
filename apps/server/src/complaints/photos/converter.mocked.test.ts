import { execFile } from 'node:child_process';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createConverter } from './converter';

vi.mock('node:child_process', () => ({ execFile: vi.fn() }));

test('one decoder runs at a time, 32 photos stand in line, and a crash frees the turn', async () => {
  const convert = createConverter();
  const outcomeOf = name =>
    convert('heic', name, 'kept.jpg').then(
      () => 'kept',
      error => error.code ?? error.message,
    );
  const line = Array.from({ length: 32 }, (_, place) => outcomeOf(`${place}`));
  expect(await outcomeOf('one too many')).toBe('TooManyTries');

  for (const place of line.keys()) {
    await setImmediate();
    expect(execFile).toHaveBeenCalledTimes(place + 1);
    const exit = execFile.mock.lastCall.at(-1);
    exit(place === 0 ? { signal: 'SIGKILL' } : null);
  }
  expect(await Promise.all(line)).toEqual([
    'The photo converter stopped',
    ...Array(31).fill('kept'),
  ]);

  execFile.mockImplementation((...call) => call.at(-1)(null));
  expect(await outcomeOf('later')).toBe('kept');
});
