import type {
  ReadingsResult,
  RejectedRow,
} from '@smart-gas-meter/domain/wire/supplierData';
import {
  METERS_FILE,
  MOVES_FILE,
  READINGS_FILE,
  REPLACEMENTS_FILE,
  STOCK_FILE,
} from '@smart-gas-meter/sheets/kinds';
import type { SheetOptions } from '@smart-gas-meter/sheets/problems';
import type { SheetTotals } from '@smart-gas-meter/sheets/sendSheet';
import type { SheetKind } from '@smart-gas-meter/sheets/sheetKind';
import type { Command } from 'commander';
import { callBackOffice } from '../client';
import { importFile, takingFile } from './importFile';

function report(
  { rows, refused }: SheetTotals,
  counts: Record<string, number>,
) {
  const parts = Object.entries({ ...counts, rejected: refused }).map(
    ([name, count]) => `${count} ${name}`,
  );
  console.log(`${rows} ${rows === 1 ? 'row' : 'rows'}: ${parts.join(', ')}.`);
  if (refused > 0) process.exitCode = 1;
}

/** An import whose every batch is answered with these counts. */
const sending =
  <Count extends string>(
    kind: SheetKind,
    path: string,
    field: string,
    counted: Count[],
  ) =>
  async (file: string, options: SheetOptions) => {
    const counts = Object.fromEntries(counted.map(name => [name, 0]));
    const totals = await importFile(file, kind, options, async rows => {
      const result = await callBackOffice<
        Record<Count, number> & { rejected: RejectedRow[] }
      >('POST', `/backoffice/${path}`, { [field]: rows });
      for (const name of counted)
        counts[name] = (counts[name] ?? 0) + result[name];
      return result.rejected;
    });
    report(totals, counts);
  };

const registering = (kind: SheetKind, path: string) =>
  sending(kind, path, 'meters', ['registered', 'updated', 'unchanged']);

const acting = (kind: SheetKind, path: string) =>
  sending(kind, path, 'rows', ['done', 'repeated']);

async function importReadings(file: string, options: SheetOptions) {
  const counts = { 'stored': 0, 'repeated': 0, 'set aside': 0, 'blank': 0 };
  const totals = await importFile(file, READINGS_FILE, options, async rows => {
    const result = await callBackOffice<ReadingsResult>(
      'POST',
      '/backoffice/readings',
      { readings: rows },
    );
    counts.stored += result.stored;
    counts.repeated += result.repeated;
    counts['set aside'] += result.setAside;
    counts.blank += result.blank;
    return result.rejected;
  });
  report(totals, counts);
  if (counts['set aside'] > 0)
    console.log('To see why: smart-gas-meter readings set-aside');
}

export function addImportCommands(program: Command): void {
  const imports = program
    .command('import')
    .description(
      'bring in meters, stock, readings, moves and replacements from CSV; safe to run twice',
    );
  const importing = (name: string, description: string, help: string) =>
    takingFile(imports.command(name))
      .description(description)
      .addHelpText(
        'after',
        `\n${help}\nColumns may be in any case or order. A time with no offset is in the supplier's zone.\nBad rows are named and the others taken; the exit status is then 1.`,
      );

  importing(
    'meters',
    "register meters, or update their customers' details",
    'Columns: consumerNumber, name, mobile, serial, plan\nOptional: address, language, change, decoderKey, receiptKey, openedAt, openingBalance, openingScm, openingCreditTotal',
  ).action(registering(METERS_FILE, 'meters'));

  importing(
    'stock',
    'add meters that have no customer yet',
    'Column: serial\nOptional: decoderKey, receiptKey, openedAt, openingBalance, openingScm, openingCreditTotal',
  ).action(registering(STOCK_FILE, 'stock'));

  importing(
    'moves',
    'move customers out and in; a row with no name leaves its home empty',
    'Columns: job, consumerNumber, name, mobile\nOptional: finalScm, address, language, plan, note',
  ).action(acting(MOVES_FILE, 'moves'));

  importing(
    'replacements',
    'replace meters with others from stock',
    'Columns: job, consumerNumber, serial\nOptional: finalScm, finalBalance, finalCreditTotal, note',
  ).action(acting(REPLACEMENTS_FILE, 'replacements'));

  importing(
    'readings',
    'add register readings, in any order',
    'Columns: serial, at, cumulativeScm',
  ).action(importReadings);
}
