import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOn, LOOPBACK } from '../loopback';
import type { Inbox } from './inbox';

export interface MailServer {
  /** Holds the password, which is new at each start. */
  url: string;
  close(): Promise<void>;
}

async function deliver(inbox: Inbox, data: Readable, recipients: string[]) {
  const { subject = null, text = '' } = await PostalMime.parse(
    await buffer(data),
  );
  if (inbox.down) throw new Error('The mail server is down');
  for (const to of recipients) {
    await inbox.receive({ channel: 'email', to, subject, text: text.trim() });
  }
}

/** An SMTP server on a free loopback port that delivers only to the inbox. */
export async function startMailServer(inbox: Inbox): Promise<MailServer> {
  const password = randomUUID();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: (given, _session, done) =>
      given.password === password
        ? done(null, { user: given.username })
        : done(new Error('Wrong password')),
    onData(data, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliver(inbox, data, recipients).then(() => done(), done);
    },
  });
  // A client that hangs up mid-message is the client's to report.
  smtp.on('error', () => {});
  const port = await listenOn(smtp.server);
  return {
    url: `smtp://sandbox:${password}@${LOOPBACK}:${port}`,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
