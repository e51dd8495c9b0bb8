import { openSheet, type Progress } from '@smart-gas-meter/sheets/openSheet';
import {
  SheetError,
  type Doubt,
  type RefusedRow,
  type SheetOptions,
} from '@smart-gas-meter/sheets/problems';
import {
  sendSheet,
  type Sending,
  type SheetTotals,
} from '@smart-gas-meter/sheets/sendSheet';
import type { RowOf, SheetKind } from '@smart-gas-meter/sheets/sheetKind';
import { Option, type Command } from 'commander';
import { CommandError } from '../../commandError';
import { printable } from '../client';
import { shelfOnDisk, sourceAt } from './disk';

const PROGRESS_EVERY_MS = 2_000;

const FLAGS: Record<Doubt, string> = {
  dateOrder: '--date-order dmy or mdy',
  decimalMark: '--decimal-mark . or --decimal-mark ,',
};

/** Gives a command the argument and the options that `importFile` takes. */
export const takingFile = (command: Command) =>
  command
    .argument('<file>', 'a file saved as "CSV UTF-8" or "Unicode text"')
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
    );

function printRefused(rows: RefusedRow[]) {
  const lines = rows.map(({ line, cause, settledBy }) => {
    const hint = settledBy ? `; say which with ${FLAGS[settledBy]}` : '';
    return `line ${line}: ${printable(cause)}${hint}\n`;
  });
  // Waiting for the write keeps memory flat when a slow reader holds the pipe.
  return new Promise(done => process.stderr.write(lines.join(''), done));
}

function inCommandWords(error: unknown, rowsDone: number) {
  if (!(error instanceof SheetError || error instanceof CommandError))
    return error;
  const sentences = [printable(error.message)];
  if (error instanceof SheetError && error.settledBy)
    sentences.push(`Say which with ${FLAGS[error.settledBy]}.`);
  if (rowsDone > 0) {
    sentences.push(
      `${rowsDone} rows are done; run the whole file again to carry on.`,
    );
  } else if (error instanceof SheetError) sentences.push('Nothing was stored.');
  return new CommandError(sentences.join(' '));
}

/** Hands a file's rows to `send` in batches, and prints its progress and each bad row. */
export async function importFile<Kind extends SheetKind>(
  file: string,
  kind: Kind,
  options: SheetOptions,
  send: Sending<RowOf<Kind>>['send'],
): Promise<SheetTotals> {
  let rowsDone = 0;
  let shownAt = Date.now();
  function onProgress({ stage, rows, total }: Progress) {
    const isFirstOfMany = stage === 'done' && rowsDone === 0;
    if (stage === 'done') rowsDone = rows;
    const isDue = isFirstOfMany || Date.now() - shownAt >= PROGRESS_EVERY_MS;
    if (!isDue || rows === total || rows < kind.batchSize) return;
    shownAt = Date.now();
    console.error(`${rows}${total ? ` of ${total}` : ''} rows ${stage}`);
  }

  const { shelve, close } = shelfOnDisk();
  try {
    const sheet = await openSheet(sourceAt(file), kind, {
      ...options,
      onProgress,
    });
    for (const note of sheet.notes) console.error(printable(note));
    return await sendSheet(sheet, {
      send,
      shelve,
      onProgress,
      onRefused: printRefused,
    });
  } catch (error) {
    throw inCommandWords(error, rowsDone);
  } finally {
    await close();
  }
}
