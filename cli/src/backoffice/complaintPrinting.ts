import type { QueuedComplaint } from '@smart-gas-meter/domain/wire/complaints';
import { printable, printTable } from './client';

const EXCERPT_LENGTH = 48;

/** Every line is marked, so that no one's words can pass for a line of ours. */
const quoted = (text: string) =>
  text
    .split(/\r?\n/)
    .map(line => `  | ${printable(line)}`)
    .join('\n');

function excerpt(text: string) {
  const characters = Array.from(text);
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH - 1).join('')}…`
    : text;
}

const dueText = ({ answerBy, overdue }: QueuedComplaint) =>
  overdue ? `${answerBy} OVERDUE` : answerBy;

const entryText = ({
  kind,
  status,
  by,
  staff,
}: QueuedComplaint['history'][number]) =>
  `${kind === 'Change' ? status : kind} (${staff ?? by})`;

export const printQueue = (queue: QueuedComplaint[]) =>
  printTable(
    queue.map(complaint => ({
      'reference': complaint.reference,
      'category': complaint.category,
      'status': complaint.status,
      'answer by': dueText(complaint),
      'consumer': complaint.consumerNumber,
      'taken by': complaint.takenBy ?? '',
      'last entry': complaint.history.map(entryText).at(-1),
      'description':
        (complaint.correctedAt ? '(corrected) ' : '') +
        excerpt(complaint.description),
    })),
    'No complaint matches.',
  );

export function printComplaint(complaint: QueuedComplaint) {
  console.log(
    `${complaint.reference}  ${complaint.category}  ${complaint.status}`,
  );
  const facts = {
    'Answer by': dueText(complaint),
    'Customer': `${complaint.customerName}, ${complaint.consumerNumber}`,
    'Address': complaint.address,
    'Meter': complaint.serial,
    'Contact': complaint.contact ?? 'the account was deleted',
    'Taken by': complaint.takenBy,
    'Corrected': complaint.correctedAt,
    'Payment': complaint.paymentReference,
    'Follows': complaint.followUpOf?.reference,
    'Follow-up': complaint.followUp?.reference,
    'Photos': complaint.photoUrls.length,
  };
  for (const [name, value] of Object.entries(facts)) {
    if (value) console.log(name.padEnd(11) + printable(String(value)));
  }
  console.log(`\n${quoted(complaint.description)}\n`);
  for (const entry of complaint.history) {
    console.log(`${entry.at}  ${entryText(entry)}`);
    if (entry.note) console.log(quoted(entry.note));
    for (const [name, value] of Object.entries(entry.before ?? {}))
      console.log(`  The ${name} before:\n${quoted(value ?? 'none')}`);
  }
}
