import type {
  ReadingsResult,
  RegistrationResult,
} from '@smart-gas-meter/domain/wire/supplierData';
import { METERS_FILE, READINGS_FILE } from '@smart-gas-meter/sheets/kinds';
import type { SheetOptions } from '@smart-gas-meter/sheets/problems';
import type { SheetTotals } from '@smart-gas-meter/sheets/sendSheet';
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

async function importMeters(file: string, options: SheetOptions) {
  const counts = { registered: 0, updated: 0, unchanged: 0 };
  const totals = await importFile(file, METERS_FILE, options, async meters => {
    const result = await callBackOffice<RegistrationResult>(
      'POST',
      '/backoffice/meters',
      { meters },
    );
    counts.registered += result.registered;
    counts.updated += result.updated;
    counts.unchanged += result.unchanged;
    return result.rejected;
  });
  report(totals, counts);
}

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
    .description('bring in meters and readings from CSV; safe to run twice');
  const importing = (name: string, description: string, help: string) =>
    takingFile(imports.command(name))
      .description(description)
      .addHelpText(
        'after',
        `\n${help}\nColumns may be in any case or order. A time with no offset is in the supplier's zone.\nBad rows are named and the others taken; the exit status is then 1.`,
      );

  importing(
    'meters',
    "register meters, or update their customers' names and mobiles",
    'Columns: consumerNumber, name, mobile, serial, plan\nOptional: decoderKey, receiptKey, openedAt, openingBalance, openingScm, openingCreditTotal',
  ).action(importMeters);

  importing(
    'readings',
    'add register readings, in any order',
    'Columns: serial, at, cumulativeScm',
  ).action(importReadings);
}
