import {
  WAYS_TO_SETTLE,
  type DetailsResult,
  type MoveResult,
  type PlanChangeResult,
  type ReplacementResult,
  type SettleResult,
} from '@smart-gas-meter/domain/wire/supplyActs';
import { Option, type Command } from 'commander';
import { CommandError } from '../commandError';
import { callBackOffice, printJson } from './client';
import { earlierCustomer } from './earlierCustomer';
import { addListCommand } from './listCommand';
import { requestIdFor, takingRequestId } from './requestId';

interface Options {
  requestId?: string;
  preview?: boolean;
  json?: boolean;
  empty?: boolean;
}

interface Call<Reply> {
  method?: 'POST' | 'PATCH';
  path(subject: string): string;
  told(reply: Reply): (string | false | null)[];
}

const ofConsumer = (ending: string) => (consumerNumber: string) =>
  `/backoffice/consumers/${consumerNumber}${ending}`;

/** The command's own options are named as the call's fields. */
function calling<Reply>(command: Command, call: Call<Reply>) {
  takingRequestId(command)
    .option('--note <text>', 'why, for the record')
    .option('--preview', 'say what it would do, and change nothing')
    .option('--json', 'print the reply as JSON')
    .action(async (subject: string, options: Options) => {
      const { requestId, preview, json, empty, ...fields } = options;
      const path = call.path(encodeURIComponent(subject));
      const reply = await (preview
        ? callBackOffice<Reply>('POST', `${path}/preview`, fields)
        : callBackOffice<Reply>(call.method ?? 'POST', path, {
            ...fields,
            requestId: requestIdFor('answer', requestId),
          }));
      if (json) return printJson(reply);
      if (preview) console.log('A preview: nothing has changed.');
      console.log(call.told(reply).filter(Boolean).join('\n'));
    });
}

const takingDetails = (command: Command) =>
  command
    .option('--name <text>')
    .option('--mobile <number>')
    .option('--address <text>')
    .option('--language <code>', 'en or hi');

function requireNewcomerOrEmpty(command: Command) {
  const { name, empty } = command.opts();
  if (!name === !empty)
    throw new CommandError(
      "Give the newcomer's --name and --mobile, or else --empty.",
    );
}

export function addConsumerCommands(program: Command): void {
  const consumers = program
    .command('consumers')
    .description('move customers, replace meters, change plans and details');
  const about = (name: string, description: string) =>
    consumers
      .command(name)
      .description(description)
      .argument('<consumerNumber>');

  calling<MoveResult>(
    takingDetails(about('move', 'move a customer out, a newcomer in, or both'))
      .option('--empty', 'nobody moves in')
      .option('--plan <id>', "the newcomer's, if not the home's last")
      .option('--final-scm <register>', 'as read off the meter at the move')
      .hook('preAction', requireNewcomerOrEmpty),
    {
      path: ofConsumer('/move'),
      told: ({ closedMeterId, closingBalance, waitingCredit, ...move }) => [
        closedMeterId &&
          `Supply ${closedMeterId} closes with a balance of ${closingBalance}, and ${waitingCredit} waiting.`,
        closedMeterId &&
          (move.owed.startsWith('-')
            ? `The leaver owes ${move.owed.slice(1)}.`
            : `The leaver is owed ${move.owed}.`),
        move.meterId ? 'The newcomer starts at 0.00.' : 'The home is empty.',
      ],
    },
  );

  calling<ReplacementResult>(
    about('replace-meter', 'replace a meter with one from stock')
      .requiredOption('--serial <serial>', "the new meter's")
      .option('--final-scm <register>', 'as read off the old meter')
      .option('--final-balance <amount>', 'as read off the old meter')
      .option('--final-credit-total <amount>', 'its lifetime credit'),
    {
      path: ofConsumer('/meter'),
      told: ({ serial, oldSerial, balanceMoved, waitingMoved, token }) => [
        `Meter ${serial} replaces ${oldSerial}, with its balance of ${balanceMoved} and ${waitingMoved} waiting.`,
        token && `If it has no network, key in ${token} for the balance.`,
      ],
    },
  );

  calling<PlanChangeResult>(
    about('plan', "change a supply's plan from a date")
      .requiredOption('--plan <id>')
      .requiredOption('--from <date>', 'after today, such as 2027-03-01'),
    {
      path: ofConsumer('/plan'),
      told: ({ plan, from }) => [`Plan ${plan} starts on ${from}.`],
    },
  );

  calling<DetailsResult>(
    takingDetails(about('set', "change a customer's details")).addOption(
      earlierCustomer(),
    ),
    {
      method: 'PATCH',
      path: ofConsumer(''),
      told: ({ linksEnded }) => [
        `The details change. Links that end with the old mobile: ${linksEnded}.`,
      ],
    },
  );

  addListCommand(consumers, {
    name: 'owed',
    description: 'list leavers who are owed money or, below zero, owe it',
    path: '/backoffice/owed',
    whenEmpty: 'Every leaver is settled.',
  });

  calling<SettleResult>(
    consumers
      .command('settle')
      .description("record that a leaver's balance was paid or written off")
      .argument('<meterId>', 'as "consumers owed" lists it')
      .addOption(
        new Option('--how <way>').choices(WAYS_TO_SETTLE).makeOptionMandatory(),
      )
      .requiredOption('--amount <owed>', 'as listed, with its sign'),
    {
      path: meterId => `/backoffice/supplies/${meterId}/settle`,
      told: ({ settled }) => [`${settled} is settled.`],
    },
  );
}
