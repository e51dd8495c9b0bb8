import type {
  Discrepancy,
  SettledDifference,
} from '@smart-gas-meter/server/payments/backOfficeSchemas';
import type { Command } from 'commander';
import {
  callBackOffice,
  listFromBackOffice,
  printJson,
  printTable,
} from './client';

const pathOf = (name: string, act: string) =>
  `/backoffice/discrepancies/${encodeURIComponent(name)}/${act}`;

async function printDiscrepancies({ json }: { json?: boolean }) {
  const list = await listFromBackOffice<Discrepancy>(
    '/backoffice/discrepancies',
  );
  if (json) printJson(list);
  else printTable(list, 'There are no discrepancies.');
}

async function credit(
  name: string,
  note: string,
  { consumerNumber }: { consumerNumber?: string },
) {
  const { payment } = await callBackOffice<SettledDifference>(
    'POST',
    pathOf(name, 'credit'),
    {
      note,
      consumerNumber,
    },
  );
  console.log(
    payment?.token
      ? `Credited ${payment.amount} ${payment.currency} to ${payment.consumerNumber}, with token ${payment.token}.`
      : 'The customer has left, so it is owed to them.',
  );
}

async function giveBack(
  name: string,
  note: string,
  { byHand }: { byHand?: boolean },
) {
  const { outcome } = await callBackOffice<SettledDifference>(
    'POST',
    pathOf(name, 'refund'),
    { note, byHand },
  );
  console.log(outcome === 'Refunded' ? 'Refunded.' : 'The refund is started.');
}

async function resolve(gatewayRef: string, note: string) {
  await callBackOffice('POST', pathOf(gatewayRef, 'resolve'), { note });
  console.log('Resolved.');
}

export function addDiscrepancyCommands(payments: Command): void {
  payments
    .command('discrepancies')
    .description('list money at the gateway that our records do not explain')
    .option('--json', 'print every field as JSON')
    .action(printDiscrepancies);

  payments
    .command('credit')
    .description("give a token for a discrepancy's money")
    .argument('<reference>', "ours or the gateway's")
    .argument('<note>', 'why, for the record')
    .option(
      '--consumer-number <digits>',
      'whose it is, if we have no such payment',
    )
    .action(credit);

  payments
    .command('give-back')
    .description("refund a discrepancy's money")
    .argument('<reference>', "ours or the gateway's")
    .argument('<note>', 'why, for the record')
    .option(
      '--by-hand',
      'you have returned it at the processor; only record that',
    )
    .action(giveBack);

  payments
    .command('resolve')
    .description('record that a discrepancy has been put right at the gateway')
    .argument('<gatewayRef>')
    .argument('<note>', 'what was done')
    .action(resolve);
}
