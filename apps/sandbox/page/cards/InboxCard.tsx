import type { InboxMessage } from '../../src/wire';
import { Card } from '../parts/Card';
import { Copyable } from '../parts/Copyable';
import { shownTime } from '../wording';

/** A token or a one-time code. Splitting by it leaves those at the odd places. */
const WORTH_COPYING = /\b((?:\d{4}[ -]?){4}\d{4}|\d{6})\b/;

const Message = ({ channel, to, text, at }: InboxMessage) => (
  <li className="stack">
    <div className="spread soft">
      <span>
        {channel === 'sms' ? 'SMS' : 'E-mail'} to {to}
      </span>
      <time dateTime={at}>{shownTime(at)}</time>
    </div>
    <p>
      {text
        .split(WORTH_COPYING)
        .map((part, place) =>
          place % 2 ? <Copyable key={place} text={part} /> : part,
        )}
    </p>
  </li>
);

export const InboxCard = ({ messages }: { messages: InboxMessage[] }) => (
  <Card title="Inbox" note="Every SMS and e-mail">
    {messages.length ? (
      <ul
        className="rows scrolls"
        tabIndex={0}
        aria-label="Messages"
        aria-live="polite">
        {messages.map(message => (
          <Message key={message.id} {...message} />
        ))}
      </ul>
    ) : (
      <p className="empty">Sign-in codes and other messages land here.</p>
    )}
  </Card>
);
