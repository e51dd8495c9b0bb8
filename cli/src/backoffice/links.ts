import type { LinkList } from '@smart-gas-meter/server/back-office/links';
import type { Command } from 'commander';
import { callBackOffice, printTable } from './client';
import { earlierCustomer } from './earlierCustomer';

interface Options {
  meterId?: string;
}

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
    .addOption(earlierCustomer())
    .action(async (consumerNumber: string, { meterId }: Options) => {
      const query =
        meterId === undefined ? '' : `?${new URLSearchParams({ meterId })}`;
      const reply = await callBackOffice<LinkList>(
        'GET',
        pathOf(consumerNumber) + query,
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
    .addOption(earlierCustomer())
    .action(
      async (
        consumerNumber: string,
        identifier: string,
        { meterId }: Options,
      ) => {
        await callBackOffice('POST', `${pathOf(consumerNumber)}/remove`, {
          identifier,
          meterId,
        });
        console.log('Link removed.');
      },
    );
}
