import { InvalidArgumentError, type Command } from 'commander';
import { CommandError } from './commandError';

function dayFrom(text: string): Date {
  const day = new Date(`${text}T00:00:00Z`);
  if (day.toJSON()?.startsWith(`${text}T`)) return day;
  throw new InvalidArgumentError('Give a date such as 2027-01-01.');
}

async function archive(
  folder: string,
  {
    before,
    remove = false,
    why,
  }: { before: Date; remove?: boolean; why?: string },
) {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL)
    throw new CommandError("Set DATABASE_URL to the server's database.");
  const { openDatabase } =
    await import('@smart-gas-meter/server/adapters/database');
  const { createLog } = await import('@smart-gas-meter/server/log');
  const { ArchiveError, archiveReadings } =
    await import('@smart-gas-meter/server/readings/archive');
  const { logCommand } =
    await import('@smart-gas-meter/server/staff/commandLog');
  const db = openDatabase(
    { DATABASE_URL, DATABASE_CONNECTIONS: 1 },
    createLog('warn'),
  );
  const order = { folder, before, remove };
  let files = 0;
  async function writeFiles() {
    for await (const { file, readings } of archiveReadings(
      db,
      new Date(),
      order,
    )) {
      console.log(
        `${remove ? 'Moved' : 'Copied'} ${readings} readings to ${file}`,
      );
      files++;
    }
  }
  const what = 'Archive old readings';
  try {
    await logCommand(
      db,
      { call: 'archive-readings', what, why, details: order },
      writeFiles,
    );
  } catch (error) {
    throw error instanceof ArchiveError
      ? new CommandError(error.message)
      : error;
  } finally {
    await db.$client.end();
  }
  if (files === 0) console.log('No partition of readings ends by that date.');
}

export function addArchiveCommand(program: Command): void {
  program
    .command('archive-readings')
    .description('copy old raw readings from DATABASE_URL to files')
    .argument('<folder>')
    .requiredOption('--before <date>', 'at least a year ago', dayFrom)
    .option('--remove', 'then delete them from the database')
    .action((folder: string, _options, command: Command) =>
      archive(folder, command.optsWithGlobals()),
    );
}
