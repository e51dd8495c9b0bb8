import {
  MOST_METERS_IN_BATCH,
  MOST_READINGS_IN_BATCH,
  type ReadingsResult,
  type RegistrationResult,
} from '@smart-gas-meter/domain/wire/supplierData';
import { Option, type Command } from 'commander';
import { CommandError } from '../../commandError';
import { callBackOffice, printable } from '../client';
import { METER_COLUMNS, READING_COLUMNS } from './columns';
import { importFile, type FileOptions } from './importFile';

function report(
  { rows, bad }: { rows: number; bad: number },
  counts: Record<string, number>,
) {
  const parts = Object.entries({ ...counts, rejected: bad }).map(
    ([name, count]) => `${count} ${name}`,
  );
  console.log(`${rows} ${rows === 1 ? 'row' : 'rows'}: ${parts.join(', ')}.`);
  if (bad > 0) process.exitCode = 1;
}

/** Opening figures cannot be changed later, so one under a mistyped heading must not be passed over. */
function ignoreForMeters(headings: string[]) {
  const doubtful = headings.find(name =>
    /^open|^initial|balance|key/i.test(name),
  );
  if (doubtful) {
    const known = METER_COLUMNS.map(column => column.name).join(', ');
    throw new CommandError(
      `The column "${printable(doubtful)}" is not one of ${known}. Rename or remove it.`,
    );
  }
  if (headings.length > 0)
    console.error(`Ignoring columns: ${printable(headings.join(', '))}`);
}

async function importMeters(file: string, options: FileOptions) {
  const counts = { registered: 0, updated: 0, unchanged: 0 };
  const totals = await importFile(file, options, {
    columns: METER_COLUMNS,
    batchSize: MOST_METERS_IN_BATCH,
    ignore: ignoreForMeters,
    async send(meters) {
      const result = await callBackOffice<RegistrationResult>(
        'POST',
        '/backoffice/meters',
        { meters },
      );
      counts.registered += result.registered;
      counts.updated += result.updated;
      counts.unchanged += result.unchanged;
      return result.rejected;
    },
  });
  report(totals, counts);
}

async function importReadings(file: string, options: FileOptions) {
  const counts = { 'stored': 0, 'repeated': 0, 'set aside': 0, 'blank': 0 };
  const totals = await importFile(file, options, {
    columns: READING_COLUMNS,
    batchSize: MOST_READINGS_IN_BATCH,
    async send(readings) {
      const result = await callBackOffice<ReadingsResult>(
        'POST',
        '/backoffice/readings',
        { readings },
      );
      counts.stored += result.stored;
      counts.repeated += result.repeated;
      counts['set aside'] += result.setAside;
      counts.blank += result.blank;
      return result.rejected;
    },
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
    imports
      .command(name)
      .description(description)
      .argument('<file>', 'a CSV file in UTF-8')
      .addOption(
        new Option(
          '--date-order <order>',
          'how to read a date such as 01/02/2027',
        ).choices(['dmy', 'mdy']),
      )
      .addOption(
        new Option(
          '--decimal-mark <mark>',
          'how to read a number such as 1,234',
        ).choices(['.', ',']),
      )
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
