import type { LinkList } from '@smart-gas-meter/server/back-office/links';
import type { Command } from 'commander';
import { callBackOffice, printTable } from './client';

const pathOf = (consumerNumber: string) =>
  `/backoffice/links/${encodeURIComponent(consumerNumber)}`;

export function addLinkCommands(program: Command): void {
  const links = program
    .command('links')
    .description('see and remove the accounts linked to a meter');

  links
    .command('list')
    .description("list the accounts linked to a consumer's meter")
    .argument('<consumerNumber>')
    .action(async (consumerNumber: string) => {
      const reply = await callBackOffice<LinkList>(
        'GET',
        pathOf(consumerNumber),
      );
      printTable(
        reply.links.map(({ user, linkedAt }) => ({
          account: user.phone ?? user.email,
          name: user.name,
          linked: linkedAt,
        })),
        'No account is linked to this meter.',
      );
    });

  links
    .command('remove')
    .description("remove one account's link; the meter and its credit stay")
    .argument('<consumerNumber>')
    .argument('<account>', "the account's mobile number or e-mail address")
    .action(async (consumerNumber: string, identifier: string) => {
      await callBackOffice('POST', `${pathOf(consumerNumber)}/remove`, {
        identifier,
      });
      console.log('Link removed.');
    });
}
