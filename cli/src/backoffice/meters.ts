import type { Command } from 'commander';
import { callBackOffice, printJson } from './client';
import { addListCommand } from './listCommand';

const LISTS = [
  {
    name: 'stock',
    description: 'list meters that have no customer yet',
    whenEmpty: 'No meter is in stock.',
  },
  {
    name: 'late-prices',
    description: "list meters that are not charging their plan's price",
    whenEmpty: "Every meter has its plan's price.",
  },
  {
    name: 'clock-drifts',
    description: 'list meters whose clock is out by 10 minutes or more',
    whenEmpty: 'No clock is known to be out.',
  },
  {
    name: 'unknown-settings',
    description: 'list meters with prices or adjustments that a restore lost',
    whenEmpty: 'No meter holds settings that we lack.',
  },
];

const ACTS = [
  {
    name: 'accept-counter',
    description: "accept that a meter's report counter has started again",
    done: "The meter's reports count again.",
  },
  {
    name: 'accept-settings',
    description:
      "enter a meter's lost adjustments, and send it its plan's prices",
    done: "The ledger has the meter's adjustments, and its plan's prices are on their way.",
  },
];

const pathOf = (serial: string) =>
  `/backoffice/meters/${encodeURIComponent(serial)}`;

export function addMeterCommands(program: Command): void {
  const meters = program
    .command('meters')
    .description("look after meters' stock, prices, clocks and counters");

  for (const list of LISTS)
    addListCommand(meters, { ...list, path: `/backoffice/${list.name}` });

  meters
    .command('settings')
    .description('show the settings sent to a meter and held by it as JSON')
    .argument('<serial>')
    .action(async (serial: string) =>
      printJson(await callBackOffice('GET', `${pathOf(serial)}/management`)),
    );

  for (const { name, description, done } of ACTS) {
    meters
      .command(name)
      .description(description)
      .argument('<serial>')
      .requiredOption('--note <text>', 'what you found')
      .action(async (serial: string, { note }: { note: string }) => {
        await callBackOffice('POST', `${pathOf(serial)}/${name}`, { note });
        console.log(done);
      });
  }
}
