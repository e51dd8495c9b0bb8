import type { RegisteredMeter } from '@smart-gas-meter/domain/wire/supplierData';
import type { Command } from 'commander';
import { callBackOffice, printJson } from './client';
import { addListCommand } from './listCommand';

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

export function addReadingCommands(program: Command): void {
  const readings = program
    .command('readings')
    .description('review set-aside readings, adjustments and alarms');

  for (const list of LISTS)
    addListCommand(readings, list).option(
      '--serial <serial>',
      'of one meter only',
    );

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
