import { templatesToRegister } from '@smart-gas-meter/server/messages/registration';
import { Option, type Command } from 'commander';

export function addSmsTemplatesCommand(program: Command): void {
  program
    .command('sms-templates')
    .description(
      'print the name and text of each SMS template, for DLT registration',
    )
    .addOption(
      new Option('--supplier <name>', "the supplier's name, as in messages")
        .env('SUPPLIER_NAME')
        .makeOptionMandatory(),
    )
    .action(({ supplier }: { supplier: string }) => {
      for (const { name, textFrom } of templatesToRegister())
        console.log(`${name}\t${textFrom(supplier.trim())}`);
    });
}
