import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Inbox } from './inbox';

export const SEND_SMS_PATH = '/cgi-bin/sendsms';

const submission = z
  .object({
    password: z.string(),
    from: z.string(),
    to: z.string(),
    text: z.string(),
    charset: z.string(),
    coding: z.string(),
  })
  .partial();
type Submission = z.infer<typeof submission>;

/** Kannel's own answer to a submission that it turns away. */
function refusalOf({ password, from, to }: Submission, expected: string) {
  const refuse = (status: number, text: string) => ({ status, text });
  if (password !== expected)
    return refuse(403, 'Authorization failed for sendsms');
  if (to === undefined) return refuse(400, 'Missing receiver number, rejected');
  if (!to.trim())
    return refuse(400, 'Empty receiver number not allowed, rejected');
  if (/[^\d +-]/.test(to)) {
    return refuse(
      400,
      'Number(s) has/have been denied by white- and/or black-lists.',
    );
  }
  return from
    ? null
    : refuse(400, 'Sender missing and no global set, rejected');
}

/** Without both settings Kannel still accepts a text, and spoils what its alphabet lacks. */
const textAsDelivered = ({ text = '', charset, coding }: Submission) =>
  charset?.toUpperCase() === 'UTF-8' && coding === '2'
    ? text
    : text.replace(/[^\n\r -~]/gu, '?');

/** Kannel's sendsms interface, by GET. */
export const kannelRoutes =
  (inbox: Inbox, password: string): FastifyPluginAsyncZod =>
  async app => {
    app.get(
      SEND_SMS_PATH,
      { schema: { querystring: submission } },
      async ({ query }, reply) => {
        const refusal = inbox.down
          ? { status: 503, text: 'Sending failed.' }
          : refusalOf(query, password);
        reply.type('text/html');
        if (refusal) return reply.code(refusal.status).send(refusal.text);
        const text = textAsDelivered(query);
        for (const to of query.to?.trim().split(/ +/) ?? []) {
          await inbox.receive({ channel: 'sms', to, subject: null, text });
        }
        return reply.code(202).send('0: Accepted for delivery');
      },
    );
  };
