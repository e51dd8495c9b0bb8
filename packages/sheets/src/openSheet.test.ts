import fc from 'fast-check';
import { expect, test } from 'vitest';
import { METERS_FILE, READINGS_FILE } from './kinds';
import { openSheet } from './openSheet';

async function read(source, kind, options) {
  const sheet = await openSheet(source, kind, options);
  const rows = [];
  for await (const found of sheet.rows()) rows.push(found.row ?? found);
  return { rows, notes: sheet.notes };
}

const fileOf = (...lines) => new Blob([lines.join('\n')]);

const readDates = (dates, dateOrder) =>
  read(
    fileOf(
      'serial,at,register',
      ...dates.split(' ').map(date => `54710000024,${date},1`),
    ),
    READINGS_FILE,
    { dateOrder },
  );

test.each([
  ['02/12/2026 13/12/2026', undefined, '2026-12-02 2026-12-13'],
  ['02/12/2026 12/13/2026', undefined, '2026-02-12 2026-12-13'],
  ['02.12.2026 03.12.2026', undefined, '2026-12-02 2026-12-03'],
  ['12/12/2026 2026-12-13', undefined, '2026-12-12 2026-12-13'],
  ['02/12/26 13/12/26', 'dmy', '2026-12-02 2026-12-13'],
  ['02.12.2026 12.13.2026', 'mdy', '2026-02-12 2026-12-13'],
])('the dates %s, said to be %s, are %s', async (dates, order, meant) => {
  const { rows } = await readDates(dates, order);
  expect(rows.map(row => row.at).join(' ')).toBe(meant);
});

test.each([
  ['13/12/2026 12/14/2026', undefined, 'mixes', undefined],
  ['13/12/26 12/14/26', 'dmy', 'mixes', undefined],
  ['02/12/2026 12/25/2026', 'dmy', 'line 3 is month first', undefined],
  ['2026-12-13 02/12/2026', undefined, 'line 3 is ambiguous', 'dateOrder'],
  ['02/12/2026 45/12/2026', undefined, 'line 2 is ambiguous', 'dateOrder'],
  ['02.12.2026 12/13/2026', undefined, 'line 2 is ambiguous', 'dateOrder'],
  ['13/01/27', undefined, 'line 2 is ambiguous', 'dateOrder'],
])(
  'the dates %s, said to be %s, are refused',
  async (dates, order, cause, settledBy) => {
    await expect(readDates(dates, order)).rejects.toMatchObject({
      message: expect.stringContaining(cause),
      settledBy,
    });
  },
);

test('says which date settled the others', async () => {
  expect((await readDates('02/12/2026 12/13/2026')).notes).toEqual([
    'Dates are read month first, as "12/13/2026" on line 3 shows.',
  ]);
});

test("a file's last number settles the decimal mark of its first", async () => {
  const registers = ['"1,230"', ...Array(6_000).fill('1231'), '1231.5'];
  const lines = registers.map(register => `54710000024,2026-12-02,${register}`);
  const { rows } = await read(
    fileOf('serial,at,register', ...lines),
    READINGS_FILE,
  );
  expect(rows[0].cumulativeScm).toBe('1230');
});

const UNICODE_TEXT =
  '\ufeffconsumerNumber\tname\tmobile\tserial\tplan\r\n2000000001\t"आशा\r\nDevi 🙂"\t9876543210\t54710000024\thome\r\n1.2E+11\tRavi\t9876543210\t54710000032\thome\r\n';

test.each([
  ['UTF-8', Buffer.from(UNICODE_TEXT)],
  ['UTF-16', Buffer.from(UNICODE_TEXT, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(UNICODE_TEXT, 'utf16le').swap16()],
])('%s gives the same rows however its stream is cut', async (_, bytes) => {
  const inPiecesOf = size => () =>
    ReadableStream.from(
      Array.from({ length: Math.ceil(bytes.length / size) }, (_piece, index) =>
        bytes.subarray(index * size, (index + 1) * size),
      ),
    );
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 2, max: 60 }), async size => {
      expect((await read(inPiecesOf(size), METERS_FILE)).rows).toMatchObject([
        { consumerNumber: '2000000001', customerName: 'आशा\nDevi 🙂' },
        { line: 4, cause: expect.stringContaining('scientific notation') },
      ]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
