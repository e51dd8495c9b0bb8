import type { PaymentFile } from '@smart-gas-meter/server/payments/backOfficeSchemas';
import type { Command } from 'commander';
import { CommandError } from '../commandError';
import {
  callBackOffice,
  listFromBackOffice,
  printable,
  printJson,
  printTable,
} from './client';
import { addDiscrepancyCommands } from './discrepancies';

interface Output {
  json?: boolean;
}

const pathOf = (reference: string) =>
  `/backoffice/payments/${encodeURIComponent(reference)}`;

const tokenText = ({ tokenState, failure }: PaymentFile) =>
  failure ? `${tokenState} (${failure})` : tokenState;

export function printPayment(payment: PaymentFile, { json }: Output) {
  if (json) return printJson(payment);
  const { reference, status, amount, currency, refund } = payment;
  console.log(`${reference}  ${status}  ${amount} ${currency}`);
  const facts = {
    'Consumer': payment.consumerNumber,
    'Meter': `${payment.serial}, last heard ${payment.lastHeardAt ?? 'never'}`,
    'Lifetime': `${payment.meterCreditTotal} credited to the meter`,
    'Removed': payment.removalNote,
    ...(payment.method === 'Gateway'
      ? {
          Payer: payment.guest ? 'a guest' : 'an account',
          Gateway: payment.gatewayRef,
        }
      : { Kind: payment.method }),
    'Started': payment.createdAt,
    'Paid': payment.paidAt,
    'Owed': payment.owed && 'to the customer, and on no meter',
    'Token': tokenText(payment),
    'Digits': payment.token,
    'Credit': payment.credited,
    'On meter': payment.creditedAt,
    'Closed': payment.closingNote,
    'Refund': refund
      ? `${refund.state}: ${refund.note}`
      : payment.refundable && 'allowed',
  };
  for (const [name, value] of Object.entries(facts))
    if (value) console.log(name.padEnd(10) + printable(value));
}

const undeliveredRow = (payment: PaymentFile) => ({
  'reference': payment.reference,
  'amount': payment.amount,
  'paid': payment.paidAt,
  'meter': payment.serial,
  'last heard': payment.lastHeardAt ?? 'never',
  'token': tokenText(payment),
  'refund': payment.refund?.state ?? (payment.refundable ? 'allowed' : ''),
});

async function printUndelivered({ json }: Output, state?: 'Failed') {
  const list = await listFromBackOffice<PaymentFile>(
    '/backoffice/undelivered-credit',
    { state },
  );
  if (json) return printJson(list);
  printTable(
    list.map(undeliveredRow),
    state ? 'No token has failed.' : 'All paid credit is on its meter.',
  );
}

async function refundPayment(reference: string, note: string) {
  const { refund, amount, currency } = await callBackOffice<PaymentFile>(
    'POST',
    `${pathOf(reference)}/refund`,
    { note },
  );
  if (refund?.state === 'Failed') {
    throw new CommandError(
      'The gateway refused the refund. Look at the payment there, then run this again.',
    );
  }
  console.log(
    refund?.state === 'Succeeded'
      ? `Refunded ${amount} ${currency}.`
      : 'The refund is started. The server follows it up with the gateway.',
  );
}

async function closePayment(reference: string, note: string) {
  const { credited } = await callBackOffice<PaymentFile>(
    'POST',
    `${pathOf(reference)}/close`,
    { note },
  );
  console.log(`Closed: ${credited} is counted as on the meter.`);
}

async function recordRemoval(
  serial: string,
  creditTotal: string,
  note: string,
) {
  const { undelivered } = await callBackOffice<{ undelivered: PaymentFile[] }>(
    'POST',
    `/backoffice/meters/${encodeURIComponent(serial)}/removal`,
    { creditTotal, note },
  );
  console.log(`Meter ${serial} is out of service, and takes no new payments.`);
  printTable(undelivered.map(undeliveredRow), 'It has no undelivered credit.');
}

export function addPaymentCommands(program: Command): void {
  const payments = program
    .command('payments')
    .description('find payments, undelivered credit and discrepancies; refund');
  const printing = (name: string, description: string) =>
    payments
      .command(name)
      .description(description)
      .option('--json', 'print every field as JSON');

  printing('show', 'show a payment and its token')
    .argument('<reference>', 'as the customer quotes it')
    .action(async (reference: string, output: Output) =>
      printPayment(await callBackOffice('GET', pathOf(reference)), output),
    );

  printing('check', 'ask the gateway about a payment now, then show it')
    .argument('<reference>')
    .action(async (reference: string, output: Output) =>
      printPayment(
        await callBackOffice('POST', `${pathOf(reference)}/check`),
        output,
      ),
    );

  printing(
    'undelivered',
    'list credit that is paid and not on its meter',
  ).action((output: Output) => printUndelivered(output));

  printing('failed', 'list tokens that their meters refused for good').action(
    (output: Output) => printUndelivered(output, 'Failed'),
  );

  payments
    .command('refund')
    .description(
      'refund a payment whose token cannot be delivered and was never applied',
    )
    .argument('<reference>')
    .argument('<note>', 'why, for the record')
    .action(refundPayment);

  payments
    .command('close')
    .description(
      "count a token as delivered, since its meter's lifetime total holds it",
    )
    .argument('<reference>')
    .argument('<note>', 'why, for the record')
    .action(closePayment);

  payments
    .command('meter-removed')
    .description(
      'record that a dead meter is in your hands, so that its waiting credit can be refunded or closed',
    )
    .argument('<serial>')
    .argument('<creditTotal>', 'the lifetime credit read off the meter')
    .argument('<note>', 'who removed it and when')
    .action(recordRemoval);

  addDiscrepancyCommands(payments);
}
