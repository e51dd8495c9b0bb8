import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Inbox } from './inbox';

export const SEND_SMS_PATH = '/cgi-bin/sendsms';

const FIELDS = [
  'username',
  'password',
  'from',
  'to',
  'text',
  'charset',
  'coding',
] as const;
type Submission = Partial<Record<(typeof FIELDS)[number], string>>;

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

/** Kannel's sendsms interface: fields in the query, or in X-Kannel headers with the text as the body. */
export const kannelRoutes =
  (inbox: Inbox, password: string): FastifyPluginAsyncZod =>
  async app => {
    app.route({
      method: ['GET', 'POST'],
      url: SEND_SMS_PATH,
      schema: { querystring: z.record(z.string(), z.string()) },
      async handler({ query, headers, body }, reply) {
        const given: Submission = {};
        for (const field of FIELDS) {
          given[field] =
            headers[`x-kannel-${field}`]?.toString() ?? query[field];
        }
        if (typeof body === 'string') {
          given.text = body;
          given.charset ??= /charset=([\w-]+)/i.exec(
            headers['content-type'] ?? '',
          )?.[1];
        }
        const refusal = inbox.down
          ? { status: 503, text: 'Sending failed.' }
          : refusalOf(given, password);
        reply.type('text/html');
        if (refusal) return reply.code(refusal.status).send(refusal.text);
        const text = textAsDelivered(given);
        for (const to of given.to?.trim().split(/ +/) ?? []) {
          await inbox.receive({ channel: 'sms', to, subject: null, text });
        }
        return reply.code(202).send('0: Accepted for delivery');
      },
    });
  };
