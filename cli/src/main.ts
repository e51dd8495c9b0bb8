import { Command } from 'commander';
import { version } from '../../package.json';
import { backOfficeCommands } from './backoffice';
import { CommandError } from './commandError';

const program = new Command('smart-gas-meter')
  .description('A prepaid gas meter backend, its demo and its back office.')
  .version(version)
  .showHelpAfterError();

for (const addCommands of [...backOfficeCommands]) addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof CommandError ? error.message : error);
  process.exit(1);
}
