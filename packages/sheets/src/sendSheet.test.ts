import { expect, test, vi } from 'vitest';
import { readText } from './cells';
import { readDecimal } from './numbers';
import { openSheet } from './openSheet';
import { sendSheet } from './sendSheet';

const columns = { name: { read: readText }, amount: { read: readDecimal } };

const sheetOf = (lines, kind) =>
  openSheet(new Blob([`name,amount\n${lines.join('\n')}`]), {
    columns,
    ...kind,
  });

test('a file too long to sort at once is sent whole and in order, with true line numbers', async () => {
  const count = 52_000;
  const nameOf = number => `n${String(number).padStart(5, '0')}`;
  // A prime stride visits every number once, out of order.
  const names = Array.from({ length: count }, (_, row) =>
    nameOf((row * 7_919) % count),
  );
  const sheet = await sheetOf([...names.map(name => `${name},1`), 'z,much'], {
    batchSize: 20_000,
    orderBy: ['name'],
  });
  const [sent, refused, progress] = [[], [], []];
  const totals = await sendSheet(sheet, {
    async send(rows) {
      sent.push(...rows.map(row => row.name));
      const index = rows.findIndex(row => row.name === names[30_000]);
      return index < 0 ? [] : [{ index, message: 'unknown' }];
    },
    onRefused: rows => refused.push(...rows),
    onProgress: ({ stage, rows }) => progress.push(`${rows} ${stage}`),
  });
  expect(sent.join()).toBe(names.toSorted().join());
  expect(refused).toEqual([
    { line: 52_002, cause: 'amount "much" is not a number' },
    { line: 30_002, cause: 'unknown' },
  ]);
  expect(totals).toEqual({ rows: 52_001, refused: 2 });
  expect(progress.join()).toBe(
    '25000 sorted,50000 sorted,20000 done,40000 done,52001 done',
  );
});

test("rows go in the file's order unless its kind has one, and none after a failure", async () => {
  const sheet = await sheetOf(['c,1', 'a,2', 'b,3'], { batchSize: 1 });
  const send = vi
    .fn()
    .mockResolvedValueOnce([])
    .mockRejectedValue(new Error('down'));
  await expect(sendSheet(sheet, { send })).rejects.toThrow('down');
  expect(send.mock.calls.flat(2)).toEqual([
    { name: 'c', amount: '1' },
    { name: 'a', amount: '2' },
  ]);
});
