import { expect, test } from 'vitest';
import {
  noteDecimalMark,
  readDecimal,
  readIdentifier,
  readText,
} from './cells';
import { readTime } from './times';

const refused = cause => ({ cause: expect.stringContaining(cause) });

test.each([
  ['1.230', ';', ['998'], refused('as 1230 or 1.230')],
  ['1.230', ';', ['12.5'], '1.230'],
  ['1,230', ';', [], '1.230'],
  ['1,230', ';', ['12.5'], refused('two ways')],
  ['1.230', ',', [], '1.230'],
  ['1,230', ',', ['998'], refused('two ways')],
  ['1,230', ',', ['12.5'], '1230'],
  ['1,230', ',', ['12.5', '13,5'], refused('two ways')],
  ['(1,020.25)', ',', [], '-1020.25'],
  ['20.25-', ',', [], '-20.25'],
  ['-20.25-', ',', [], refused('not a number')],
  ['Rs. 1,25,000/-', ',', [], '125000'],
  ['-', ',', [], refused('not a number')],
])('the number %s, between %j and beside %j', (cell, delimiter, others, is) => {
  const conventions = { delimiter, marksShown: new Set() };
  for (const other of others) noteDecimalMark(other, conventions);
  expect(readDecimal(cell, conventions)).toEqual(is);
});

test.each([
  ['2,00,00,00,000.00', '2000000000'],
  ['2.000.000.000', '2000000000'],
  ['2000000000.0', '2000000000'],
  ['5.4710000040E+10', '54710000040'],
  ['5.471000004E+10', refused('losing digits')],
])('the consumer number or serial %s', (cell, is) => {
  expect(readIdentifier(cell)).toEqual(is);
});

test.each([
  ['??? ?????', refused('CSV UTF-8')],
  ['#N/A', refused('formula')],
  ['#REF!', refused('formula')],
  ['#1 Bakery', '#1 Bakery'],
])('the name %s', (cell, is) => {
  expect(readText(cell)).toEqual(is);
});

test('a date that belies --date-order says so', () => {
  expect(readTime('12/25/2026 10:00', { dateOrder: 'dmy' })).toEqual(
    refused('month 25 if read as dmy'),
  );
});
