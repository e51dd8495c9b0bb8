import { readWholeAmount } from '@smart-gas-meter/domain/amount';
import type { PaymentFile } from '@smart-gas-meter/server/payments/backOfficeSchemas';
import type { Command } from 'commander';
import { CommandError } from '../commandError';
import { callBackOffice } from './client';
import { printPayment } from './payments';
import { requestIdFor, takingRequestId } from './requestId';

interface Options {
  requestId?: string;
  json?: boolean;
}

const giving =
  (kind: 'Cash' | 'Goodwill') =>
  async (
    consumerNumber: string,
    typed: string,
    note: string | undefined,
    options: Options,
  ) => {
    const reading = readWholeAmount(typed);
    if (!reading.ok)
      throw new CommandError('Give the amount as a whole number, such as 300.');
    const requestId = requestIdFor('receipt', options.requestId);
    const receipt = await callBackOffice<PaymentFile>(
      'POST',
      `/backoffice/consumers/${encodeURIComponent(consumerNumber)}/credits`,
      { requestId, kind, amount: reading.amount, note },
    );
    printPayment(receipt, options);
  };

export function addCreditCommands(program: Command): void {
  const credit = program
    .command('credit')
    .description('give a token and a receipt for cash, or as goodwill');
  const command = (name: string, description: string) =>
    takingRequestId(credit.command(name))
      .description(description)
      .argument('<consumerNumber>')
      .argument('<amount>')
      .option('--json', 'print every field as JSON');

  command('cash', 'credit cash taken at the counter')
    .argument('[note]', 'such as the number in the cash book')
    .action(giving('Cash'));
  command('goodwill', "give credit at the supplier's cost")
    .argument('<note>', 'why, for the record')
    .action(giving('Goodwill'));
}
