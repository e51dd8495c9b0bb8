import { expect, test } from 'vitest';
import { readIdentifier, readText } from './cells';
import { noteDecimalMark, readDecimal } from './numbers';
import { readTime } from './times';

const refused = cause => ({ cause: expect.stringContaining(cause) });
const doubtful = cause => ({ ...refused(cause), settledBy: 'decimalMark' });

test.each([
  ['1.230', ';', ['998'], doubtful('as 1230 or 1.230')],
  ['1.230', ';', ['12.5'], '1.230'],
  ['1,230', ';', [], '1.230'],
  ['1,230', ';', ['12.5'], doubtful('two ways')],
  ['1.230', ',', [], '1.230'],
  ['1,230', ',', ['998'], doubtful('two ways')],
  ['1,230', ',', ['12.5'], '1230'],
  ['1,230', ',', ['12.5', '13,5'], doubtful('two ways')],
  ['(1,020.25)', ',', [], '-1020.25'],
  ['20.25-', ',', [], '-20.25'],
  ['-20.25-', ',', [], refused('not a number')],
  ['Rs. 1,25,000/-', ',', [], '125000'],
  ['1.25075E+03', ',', [], '1250.75'],
  ['1,25075E+03', ';', [], '1250.75'],
  ['-2.025e1', ',', [], '-20.25'],
  ['2.304E+03', ',', [], '2304'],
  ['0.00E+00', ',', [], '0.00'],
  ['5E-03', ',', [], '0.005'],
  ['1.25E+02', ',', [], refused('losing digits')],
  ['1.23457E+06', ',', [], refused('losing digits')],
  ['２３００．１５０', ',', [], '2300.150'],
  ['\u201320.25', ',', [], '-20.25'],
  ['12³', ',', [], refused('not a number')],
  ['-', ',', [], refused('not a number')],
])('the number %s, between %j and beside %j', (cell, delimiter, others, is) => {
  const conventions = { delimiter, marksShown: new Set() };
  for (const other of others) noteDecimalMark(other, conventions.marksShown);
  expect(readDecimal(cell, conventions)).toEqual(is);
});

test.each([
  ['2,00,00,00,000.00', '2000000000'],
  ['2.000.000.000', '2000000000'],
  ['＋９１ ９８７６５４３２１０', '+919876543210'],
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

test.each([
  ['13/12/2026 09:00 IST', '2026-12-13T09:00+05:30'],
  ['13-Dec-2026 6:30:15 PM (IST)', '2026-12-13T18:30:15+05:30'],
  ['2026-12-13 09:00 GMT+5:30', '2026-12-13T09:00+05:30'],
  ['2026-12-13 09:00:00 +0530', '2026-12-13T09:00:00+05:30'],
  ['2026-12-13 09:00:00-05', '2026-12-13T09:00:00-05:00'],
  ['Dec\u00a013,  2026 12:05\u202fAM', '2026-12-13T00:05'],
  ['１３／１２／２０２６ ０９：００', '2026-12-13T09:00'],
  ['2026\u201112\u201113', '2026-12-13'],
  ['2026-12-13 09:00 CST', refused('not a time')],
  ['2026-12-13 9:00-9:30', refused('not a time')],
])('the time %s', (cell, is) => {
  expect(readTime(cell, { dateOrder: 'dmy' })).toEqual(is);
});
