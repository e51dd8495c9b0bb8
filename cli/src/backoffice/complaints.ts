import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  COMPLAINT_CATEGORIES,
  COMPLAINT_STATUSES,
  type QueuedComplaint,
} from '@smart-gas-meter/domain/wire/complaints';
import { InvalidArgumentError, type Command } from 'commander';
import { CommandError } from '../commandError';
import {
  backOfficeResponse,
  callBackOffice,
  listFromBackOffice,
  printJson,
} from './client';
import { printComplaint, printQueue } from './complaintPrinting';

const QUEUE = '/backoffice/complaints';
const STATUS_SETS = [...COMPLAINT_STATUSES, 'All'];

const pathOf = (reference: string) =>
  `${QUEUE}/${encodeURIComponent(reference)}`;
const fetchComplaint = (reference: string) =>
  callBackOffice<QueuedComplaint>('GET', pathOf(reference));

/** Reads "in progress" and "no-gas" as InProgress and NoGas. */
const oneOf = (choices: readonly string[]) => (typed: string) => {
  const letters = typed.replace(/[\s_-]/g, '').toLowerCase();
  const choice = choices.find(name => name.toLowerCase() === letters);
  if (!choice) throw new InvalidArgumentError(`Use ${choices.join(', ')}.`);
  return choice;
};

interface QueueOptions {
  status?: string;
  category?: string;
  consumerNumber?: string;
  overdue?: boolean;
  json?: boolean;
}

async function listQueue({ json, overdue = false, ...filters }: QueueOptions) {
  const queue = await listFromBackOffice<QueuedComplaint>(QUEUE, {
    ...filters,
    overdue: String(overdue),
  });
  if (json) return printJson(queue);
  printQueue(queue);
}

async function savePhotos(reference: string, folder: string) {
  const complaint = await fetchComplaint(reference);
  if (complaint.photoUrls.length === 0)
    return console.log('This complaint has no photos.');
  for (const [index, url] of complaint.photoUrls.entries()) {
    const photo = await (await backOfficeResponse('GET', url)).arrayBuffer();
    const path = join(folder, `${complaint.reference}-${index + 1}.jpg`);
    try {
      await mkdir(folder, { recursive: true });
      await writeFile(path, Buffer.from(photo));
    } catch (cause) {
      throw new CommandError(`Could not write ${path}. Check the folder.`, {
        cause,
      });
    }
    console.log(path);
  }
}

export function addComplaintCommands(program: Command): void {
  const complaints = program
    .command('complaints')
    .description('work through the queue of complaints');
  const aboutOne = (name: string, description: string) =>
    complaints
      .command(name)
      .description(description)
      .argument('<reference>', 'such as C-100042');

  complaints
    .command('list')
    .description(
      'list those waiting for an answer: leaks first, then by due time',
    )
    .option(
      '--status <status>',
      `another set: ${STATUS_SETS.join(', ')}`,
      oneOf(STATUS_SETS),
    )
    .option(
      '--category <category>',
      `only one of ${COMPLAINT_CATEGORIES.join(', ')}`,
      oneOf(COMPLAINT_CATEGORIES),
    )
    .option('--consumer-number <digits>', "only one consumer's")
    .option('--overdue', 'only those past their answer time')
    .option('--json', 'print every field as JSON')
    .action(listQueue);

  aboutOne('show', 'show a complaint and its history').action(
    async (reference: string) =>
      printComplaint(await fetchComplaint(reference)),
  );

  aboutOne('take', "start work on a complaint, which ends a leak's pages")
    .option('--from <colleague>', 'take it over from whoever has it')
    .action(async (reference: string, { from }: { from?: string }) => {
      const taken = await callBackOffice<QueuedComplaint>(
        'POST',
        `${pathOf(reference)}/take`,
        { from },
      );
      console.log(`${taken.reference} is now yours.`);
    });

  aboutOne('status', 'move a complaint on; its author is told')
    .argument('<status>', 'InProgress or Resolved', oneOf(COMPLAINT_STATUSES))
    .argument('[note]', 'what the author reads')
    .action(async (reference: string, status: string, note?: string) => {
      const moved = await callBackOffice<QueuedComplaint>(
        'POST',
        `${pathOf(reference)}/status`,
        { status, note },
      );
      console.log(`${moved.reference} is now ${moved.status}.`);
    });

  aboutOne('reply', 'write to the author, leaving the status as it is')
    .argument('<note>')
    .action(async (reference: string, note: string) => {
      await callBackOffice('POST', `${pathOf(reference)}/comments`, { note });
      console.log('Reply added.');
    });

  aboutOne('photos', "save a complaint's photos as JPEG files")
    .argument('[folder]', 'where to put them', '.')
    .action(savePhotos);
}
