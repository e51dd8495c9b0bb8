#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { addArchiveCommand } from './archive';
import { backOfficeCommands } from './backoffice';
import { CommandError } from './commandError';
import { addDemoCommand } from './demo/command';
import { addServeCommand } from './serve/command';
import { addSmsTemplatesCommand } from './smsTemplates';
import { addTokenCommands } from './token';

const program = new Command('smart-gas-meter')
  .description('A prepaid gas meter backend, its demo and its back office.')
  .version(version)
  .showHelpAfterError();

for (const addCommands of [
  addDemoCommand,
  addServeCommand,
  addTokenCommands,
  addSmsTemplatesCommand,
  addArchiveCommand,
  ...backOfficeCommands,
])
  addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof CommandError ? error.message : error);
  process.exit(1);
}
