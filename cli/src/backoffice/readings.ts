import type { RegisteredMeter } from '@smart-gas-meter/domain/wire/supplierData';
import { InvalidArgumentError, type Command } from 'commander';
import {
  callBackOffice,
  listFromBackOffice,
  printJson,
  printTable,
} from './client';

interface ListOptions {
  serial?: string;
  limit: number;
  json?: boolean;
}

const LISTS = [
  {
    name: 'set-aside',
    description: 'list readings that count for nothing, and why',
    path: '/backoffice/readings/set-aside',
    whenEmpty: 'No reading is set aside.',
  },
  {
    name: 'adjustments',
    description: 'list signed balances that differ from our pricing by over 1',
    path: '/backoffice/adjustments',
    whenEmpty: 'Every meter agrees with our pricing.',
  },
  {
    name: 'alarms',
    description: 'list reused counters, and registers that changed level',
    path: '/backoffice/alarms',
    whenEmpty: 'There are no alarms.',
  },
];

function wholeNumber(text: string) {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number above 0.');
}

export function addReadingCommands(program: Command): void {
  const readings = program
    .command('readings')
    .description('review set-aside readings, adjustments and alarms');

  for (const { name, description, path, whenEmpty } of LISTS) {
    readings
      .command(name)
      .description(description)
      .option('--serial <serial>', 'of one meter only')
      .option('--limit <count>', 'how many of the newest', wholeNumber, 200)
      .option('--json', 'print as JSON')
      .action(async ({ serial, limit, json }: ListOptions) => {
        const found = await listFromBackOffice<Record<string, string>>(
          path,
          { serial },
          limit + 1,
        );
        if (json) printJson(found.slice(0, limit));
        else printTable(found.slice(0, limit), whenEmpty);
        if (found.length > limit)
          console.error('There are more. Raise --limit to see them.');
      });
  }

  readings
    .command('latest')
    .description("show a meter's register, balance and last contact as JSON")
    .argument('<serial>')
    .action(async (serial: string) =>
      printJson(
        await callBackOffice<RegisteredMeter>(
          'GET',
          `/backoffice/meters/${encodeURIComponent(serial)}`,
        ),
      ),
    );
}
