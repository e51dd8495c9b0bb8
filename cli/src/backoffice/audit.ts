import type { Fault } from '@smart-gas-meter/server/audit/faults';
import type { Command } from 'commander';
import { callBackOffice, printJson, printTable } from './client';

async function audit({ json }: { json?: boolean }) {
  const reply = await callBackOffice<{ faults: Fault[] }>(
    'GET',
    '/backoffice/audit',
  );
  if (json) printJson(reply);
  else printTable(reply.faults, 'Every payment, token and meter agrees.');
  if (reply.faults.length > 0) process.exitCode = 1;
}

async function acceptCredit(serial: string, body: { amount?: string }) {
  const { accepted } = await callBackOffice<{ accepted: string }>(
    'POST',
    `/backoffice/meters/${encodeURIComponent(serial)}/accept-credit`,
    body,
  );
  console.log(`Accepted ${accepted} on meter ${serial}.`);
}

export function addAuditCommands(program: Command): void {
  program
    .command('audit')
    .description('check that payments, tokens and meters agree; exit 1 if not')
    .option('--json', 'print the faults as JSON')
    .action(audit);

  program
    .command('accept-credit')
    .description(
      'accept credit on a meter whose payment a restored backup has lost',
    )
    .argument('<serial>')
    .option(
      '--amount <credit>',
      'the credit lost, if a failed token might explain some of it',
    )
    .action(acceptCredit);
}
