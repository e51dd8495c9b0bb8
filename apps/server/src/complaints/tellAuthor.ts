import { closesAt } from '@smart-gas-meter/domain/complaintStates';
import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import type { Queryable } from '../adapters/database';
import {
  type NewMessage,
  queueMessages,
  withdrawMessages,
} from '../messages/outbox';
import { notifyUser } from '../notices/record';
import type { Services } from '../services';
import { referenceOf } from './reference';
import type { FullComplaint } from './views';

const reopeningKeys = (id: string) =>
  [`complaint:${id}:resolved`, `complaint:${id}:closing`] as const;

function messagesAbout(
  { id, number, resolvedAt, reopenedAt }: FullComplaint,
  key: string,
): Omit<NewMessage, 'to'>[] {
  const reference = referenceOf(number);
  if (!resolvedAt)
    return [{ key, content: { kind: 'ComplaintAnswered', reference } }];
  if (reopenedAt)
    return [{ key, content: { kind: 'ComplaintResolvedAgain', reference } }];
  const [resolved, closing] = reopeningKeys(id);
  const facts = { reference, until: closesAt(resolvedAt).toISOString() };
  return [
    { key: resolved, content: { kind: 'ComplaintResolved', ...facts } },
    {
      key: closing,
      content: { kind: 'ComplaintClosing', ...facts },
      dueAt: later(closesAt(resolvedAt), -DAY_MS),
    },
  ];
}

/**
 * Tells the author, and nobody else on the meter, of the complaint's last
 * entry. A closed app hears nothing, so an answer also goes by SMS or e-mail.
 */
export async function tellAuthor(
  services: Services,
  tx: Queryable,
  complaint: FullComplaint,
) {
  const { id, userId, status, history } = complaint;
  const entry = history.at(-1);
  if (!userId || !entry) return;
  if (status === 'Reopened' || status === 'Closed')
    await withdrawMessages(tx, [...reopeningKeys(id)]);
  if (entry.by === 'Customer') return;

  const key = `complaint:${id}:${history.length}`;
  const replied = entry.note !== null;
  await notifyUser(
    tx,
    new Date(entry.at),
    userId,
    {
      kind: 'ComplaintChanged',
      complaintId: id,
      reference: referenceOf(complaint.number),
      status,
      replied,
    },
    key,
  );
  if (!replied && status !== 'Resolved') return;
  await queueMessages(
    services,
    tx,
    messagesAbout(complaint, key).map(message => ({
      ...message,
      to: { userId },
    })),
  );
}
