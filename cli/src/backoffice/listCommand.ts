import { InvalidArgumentError, type Command } from 'commander';
import { listFromBackOffice, printJson, printTable } from './client';

interface List {
  name: string;
  description: string;
  path: string;
  whenEmpty: string;
}

interface ListOptions {
  serial?: string;
  limit: number;
  json?: boolean;
}

function wholeNumber(text: string) {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number above 0.');
}

/** A command that prints the start of a paged list. */
export const addListCommand = (parent: Command, list: List) =>
  parent
    .command(list.name)
    .description(list.description)
    .option('--limit <count>', 'how many to show', wholeNumber, 200)
    .option('--json', 'print as JSON')
    .action(async ({ serial, limit, json }: ListOptions) => {
      const found = await listFromBackOffice<Record<string, string>>(
        list.path,
        { serial },
        limit + 1,
      );
      if (json) printJson(found.slice(0, limit));
      else printTable(found.slice(0, limit), list.whenEmpty);
      if (found.length > limit)
        console.error('There are more. Raise --limit to see them.');
    });
