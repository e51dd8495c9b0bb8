import { randomUUID } from 'node:crypto';
import type { SettlementResult } from '@smart-gas-meter/domain/wire/settlements';
import type { RejectedRow } from '@smart-gas-meter/domain/wire/supplierData';
import { SETTLEMENT_FILE } from '@smart-gas-meter/sheets/kinds';
import type { SheetOptions } from '@smart-gas-meter/sheets/problems';
import type { Command } from 'commander';
import { CommandError } from '../commandError';
import { callBackOffice, printJson, printTable } from './client';
import { importFile, takingFile } from './import/importFile';

interface Options extends SheetOptions {
  from?: string;
  to?: string;
  json?: boolean;
}

function printResult({
  from,
  to,
  differenceCount,
  differences,
}: SettlementResult) {
  if (from) console.log(`Held against our payments from ${from} to ${to}.`);
  printTable(
    differences.map(({ reference, kind, message }) => ({
      reference,
      kind,
      message,
    })),
    'The file and our payments agree.',
  );
  if (differenceCount > differences.length)
    console.log(`${differenceCount - differences.length} more are not shown.`);
}

async function reconcile(
  file: string,
  { from, to, json, ...options }: Options,
) {
  const path = `/backoffice/settlements/${randomUUID()}`;
  let first = 0;
  const { refused } = await importFile(
    file,
    SETTLEMENT_FILE,
    options,
    async rows => {
      const { rejected } = await callBackOffice<{ rejected: RejectedRow[] }>(
        'POST',
        `${path}/rows`,
        { first, rows },
      );
      first += rows.length;
      return rejected;
    },
  );
  // With a refund's row missing, money that has gone back would look creditable.
  if (refused > 0)
    throw new CommandError(
      'Nothing was compared. Correct those rows, and run this again.',
    );
  const result = await callBackOffice<SettlementResult>(
    'POST',
    `${path}/compare`,
    { from, to },
  );
  if (json) printJson(result);
  else printResult(result);
  if (result.differenceCount > 0) process.exitCode = 1;
}

export function addReconcileCommand(program: Command): void {
  takingFile(program.command('reconcile'))
    .description(
      "hold the processor's settlement file against our payments; exit 1 if they differ",
    )
    .option(
      '--from <date>',
      'the first day that the file covers, as 2027-01-31',
    )
    .option('--to <date>', 'the last day that it covers')
    .option('--json', 'print the result as JSON')
    .addHelpText(
      'after',
      '\nColumns: reference, amount. A refund is a negative amount.',
    )
    .action(reconcile);
}
