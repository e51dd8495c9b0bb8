import { addMeter } from '@smart-gas-meter/server/testing/testMeters';
import {
  figuresOf,
  usageOf,
} from '@smart-gas-meter/server/testing/testReadings';
import { withLuhnDigit } from '@smart-gas-meter/sts/meterNumber';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openBackOfficeDesk } from '../../../../testing/backOfficeDesk';

let desk;
beforeAll(async () => {
  desk = await openBackOfficeDesk();
});
afterAll(() => desk.close());

let metersMade = 100;

/** Imports a file for a new meter whose serial, which starts with 0, stands in it as "#". */
async function importFor(text, ...options) {
  const serial = withLuhnDigit(`0400000${++metersMade}`);
  const meter = await addMeter(desk, {
    serial,
    openedAt: '2026-12-01T00:00:00Z',
    openingScm: '2300',
  });
  const file = text.replaceAll('0#', serial).replaceAll('#', serial.slice(1));
  return {
    meter,
    file,
    ...(await desk.importText('readings', file, ...options)),
  };
}

const HEADER = 'serial,at,cumulativeScm\n';

test.each([
  [
    'clean',
    `${HEADER}0#,2026-12-13T09:00,2301.500\n0#,2026-12-14T12:30:00Z,2304.000\n`,
  ],
  [
    'semicolons, decimal commas, a mark, CRLF, a title and empty rows',
    '\ufeffReadings, December;;\r\n;;\r\nCUMULATIVESCM;Serial;At\r\n2301,5;0#;13.12.2026 09:00\r\n;;\r\n\r\n2.304,000;0#;14.12.2026 18:00\r\n',
  ],
  [
    'quotes, grouping and an American clock',
    '\ufeff"Serial", "At", "Cumulative SCM"\r"0#", "12/13/2026 9:00 AM", "2,301.5"\r"0#", "Dec 14, 2026 6:00 PM", "2,304.00"',
  ],
  [
    "a utility's own headings and clock",
    'Meter No.,Reading Date,Meter Reading\n0#,13-DEC-26 09.00.00.000000 AM,2301.5\n0#,14-12-2026 12.30 GMT,"2,304"\n',
  ],
  [
    'tabs, a lost leading zero and a note of two lines',
    'serial\tat\tcumulativeScm\tnote\n#\t13-Dec-26 09:00\t२३०१.५\t"gate\nlocked"\n="0#"\t2026/12/14 18:00\t2304\t\n',
  ],
])(
  '%s gives the same readings, and nothing more the second time',
  async (_, text) => {
    const { meter, file, ...first } = await importFor(text);
    expect(first).toEqual({
      status: 0,
      err: '',
      out: '2 rows: 2 stored, 0 repeated, 0 set aside, 0 blank, 0 rejected.\n',
    });
    expect((await desk.importText('readings', file)).out).toContain(
      '0 stored, 2 repeated',
    );
    expect(await usageOf(desk, meter, 'from=2026-12-13')).toMatchObject([
      { start: '2026-12-13', scm: '1.182' },
      { start: '2026-12-14', scm: '1.364' },
    ]);
    expect(await usageOf(desk, meter)).toMatchObject([{ scm: '4.000' }]);
    expect((await figuresOf(desk, meter)).lastReadingAt).toBe(
      '2026-12-14T12:30:00.000Z',
    );
  },
);

test('names the line and cause of each bad row, and takes the others', async () => {
  const bad = [
    ['0#,13/13/2026 10:00,2301', 'is not a time'],
    [
      '1.2E+11,2026-12-02,2301',
      'serial "1.2E+11" is a number that a spreadsheet has cut down',
    ],
    ['0#,2026-12-02,2.30E+03', 'scientific notation'],
    ['0#,46358.4,2301', 'day number'],
    ['0#,"2026-12-02,2301', 'quote is opened'],
    ['0#,2026-12-02,2301,5', 'more cells than the header'],
    ['0#,2026-12-02,"2,301"', 'as 2301 or 2.301'],
    ['0#,2026-12-02', 'ends before its cumulativeScm'],
    ['0#,2026-12-02,n/a\u001b[2J', '"n/a [2J" is not a number'],
    ['0#,2026-11-31,2301', 'is not a time'],
    ['99999999999,2026-12-02,2301', 'No meter has the serial'],
  ];
  const rows = bad.map(([row]) => row).join('\n');
  const { status, out, err } = await importFor(
    `Title\n${HEADER}\n${rows}\n0#,2026-12-03,2302\n0#,2026-12-04,\n`,
  );
  expect(err.trim().split('\n')).toEqual(
    bad.map(([, cause]) => expect.stringContaining(cause)),
  );
  expect(err.match(/^line \d+/gm)).toEqual(
    bad.map((_, index) => `line ${index + 4}`),
  );
  expect([status, out]).toEqual([
    1,
    '13 rows: 1 stored, 0 repeated, 0 set aside, 1 blank, 11 rejected.\n',
  ]);
});

test('options settle what could be read two ways', async () => {
  const { meter } = await importFor(
    `${HEADER}0#,02/12/26 10:00,"2,301"\n`,
    '--date-order',
    'dmy',
    '--decimal-mark',
    '.',
  );
  expect(await usageOf(desk, meter, 'from=2026-01-01')).toMatchObject([
    { start: '2026-12-01', scm: '0.649' },
    { start: '2026-12-02', scm: '0.351' },
  ]);
});

test('does not take 2.301 for a decimal in a file that has decimal commas', async () => {
  const { err } = await importFor(
    'serial;at;cumulativeScm\n0#;2026-12-02;2.301\n0#;2026-12-03;2301,5\n',
  );
  expect(err).toMatch(/^line 2: .* two ways.*\n$/);
});

test('does not take a date for midnight when its time is in another column', async () => {
  const { err } = await importFor(
    'serial,Date,Time (IST),register\n0#,2026-12-02,18:00,2301\n',
  );
  expect(err).toMatch(/^line 2: .*"Time \(IST\)" is not read/);
});

test.each([
  ['', 'The file is empty.'],
  [HEADER, 'a header but no rows'],
  ['serial,at\n1,2\n', 'line 1: the header has no column cumulativeScm'],
  ['serial,at,at,cumulativeScm\n', 'two columns give at'],
  ['serial,Date,Time,register\n', '"Date" and "Time". Join them'],
  ['PK\u0003\u0004 a workbook', 'CSV UTF-8'],
  [`${HEADER}\n${'x'.repeat(300_000)}`, 'line 3: it is over 100000'],
])('refuses a file that is no table of readings: %#', async (text, cause) => {
  expect(await desk.importText('readings', text)).toEqual({
    status: 1,
    out: '',
    err: expect.stringContaining(cause),
  });
});

test('a long file goes in batches, with progress and true line numbers', async () => {
  const rows = Array.from({ length: 10_500 }, (_, minute) => {
    const at = new Date(Date.UTC(2026, 11, 2, 0, minute)).toISOString();
    return `${minute === 10_100 ? '99999999999' : '0#'},${at},${(2_300 + minute / 1_000).toFixed(3)}`;
  });
  const { meter, out, err } = await importFor(HEADER + rows.join('\r\n'));
  expect(out).toContain('10499 stored');
  expect(err).toMatch(/^5000 of 10500 rows done\n[^]*line 10102: No meter/m);
  expect(await usageOf(desk, meter)).toMatchObject([{ scm: '10.499' }]);
});

const MANY_GOOD_ROWS = '0#,2026-12-02,2301\n'.repeat(10_001);

test.each([
  [
    'mixes day-first and month-first dates',
    '0#,13/12/2026,2302\n0#,12/14/2026,2303',
    /"13.12.2026" on line 10003 is day first, and "12.14.2026" on line 10004 is month first/,
  ],
  [
    'has a date that could be either',
    '0#,03/12/2026,2302',
    /line 10003 .* Say which with --date-order dmy or mdy/,
  ],
  ['has a line too long', 'x'.repeat(300_000), /line 10003: it is over/],
])('nothing is stored from a file whose end %s', async (_, end, cause) => {
  const { meter, status, err } = await importFor(HEADER + MANY_GOOD_ROWS + end);
  expect([status, err]).toEqual([1, expect.stringMatching(cause)]);
  expect(err).toContain('Nothing was stored.');
  expect((await figuresOf(desk, meter)).cumulativeScm).toBe('2300.000');
});

test('a newest-first import that is cut off carries on when run again', async () => {
  const rows = Array.from({ length: 5_200 }, (_, minute) => {
    const at = new Date(Date.UTC(2026, 11, 2, 0, minute)).toISOString();
    return `0#,${at},${(2_300 + minute / 1_000).toFixed(3)}`;
  });
  const realFetch = fetch;
  const network = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce(realFetch)
    .mockRejectedValueOnce(new Error('cut off'));
  const { meter, file, err } = await importFor(
    HEADER + rows.reverse().join('\n'),
  );
  network.mockRestore();
  expect(err).toMatch(/No answer .* 5000 rows are done/);
  expect(await usageOf(desk, meter)).toMatchObject([{ scm: '4.999' }]);
  expect((await desk.importText('readings', file)).out).toContain(
    '200 stored, 5000 repeated, 0 set aside',
  );
  expect(await usageOf(desk, meter)).toMatchObject([{ scm: '5.199' }]);
});

test('what was set aside can be listed', async () => {
  const { meter, out } = await importFor(`${HEADER}0#,2026-12-02T00:00Z,0\n`);
  expect(out).toContain('readings set-aside');
  const list = await desk.run(
    'readings',
    'set-aside',
    '--serial',
    meter.serial,
  );
  expect(list.out).toContain(
    `${meter.serial}  2026-12-02T00:00:00.000Z  0.000          Fall`,
  );
});
