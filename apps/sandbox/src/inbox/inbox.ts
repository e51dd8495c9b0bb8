import { randomUUID } from 'node:crypto';
import type { Clock } from '@smart-gas-meter/domain/time';
import type { Shelf } from '../store';
import type { InboxMessage } from '../wire';

const MOST_KEPT = 2_000;

export interface Inbox {
  /** While true, the SMS and mail servers turn every message away. */
  down: boolean;
  receive(message: Omit<InboxMessage, 'id' | 'at'>): Promise<void>;
  /** Newest first; every recipient's if none is named. */
  messagesTo(recipient?: string): InboxMessage[];
}

/** A number's plus is dropped, since a query string may have turned it into a space. */
const comparable = (recipient: string) =>
  recipient.trim().toLowerCase().replace(/^\+/, '');

/** Every text and e-mail that the server sends ends here. */
export async function openInbox(
  shelf: Shelf<InboxMessage>,
  clock: Clock,
): Promise<Inbox> {
  const messages = (await shelf.load()).reverse();
  return {
    down: false,
    async receive(content) {
      const message = {
        id: randomUUID(),
        at: clock.now().toISOString(),
        ...content,
      };
      await shelf.save(message.id, message);
      messages.unshift(message);
      await Promise.all(
        messages.splice(MOST_KEPT).map(({ id }) => shelf.remove(id)),
      );
    },
    messagesTo: recipient =>
      messages.filter(
        ({ to }) => !recipient || comparable(to) === comparable(recipient),
      ),
  };
}
