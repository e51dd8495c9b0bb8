import type { Command } from 'commander';
import { callBackOffice } from './client';

export function addInvoiceCommands(program: Command): void {
  program
    .command('explain-invoice')
    .description("record the cause of an invoice's unexplained line")
    .argument('<number>', 'as INV-00000042')
    .argument('<note>', 'what you found, and what you did about it')
    .action(async (number: string, note: string) => {
      const { invoice } = await callBackOffice<{ invoice: string }>(
        'POST',
        `/backoffice/invoices/${encodeURIComponent(number)}/explain`,
        { note },
      );
      console.log(`Invoice ${invoice} is no longer a fault in the audit.`);
    });
}
