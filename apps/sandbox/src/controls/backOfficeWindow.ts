import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import type { BackOffice } from '../backOffice';
import { SandboxRefusal } from '../refusal';

const LOOPBACK_ADDRESS = /^(?:::1|(?:::ffff:)?127\.\d+\.\d+\.\d+)$/;
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];
/** Plain segments only, so that no path can climb out of the complaints. */
const COMPLAINTS_PATH = /^\/complaints(?:\/[\w-]+)*(?:\?|$)/;

/** The name and the browser's own word rule out other sites that the same browser has open. */
const isFromOwnPage = ({ socket, hostname, headers }: FastifyRequest) =>
  LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') &&
  LOOPBACK_NAMES.includes(hostname) &&
  ['same-origin', 'none'].includes(
    headers['sec-fetch-site']?.toString() ?? 'none',
  );

/** Lets the demo page work the complaints desk without ever holding the back office's key. */
export const backOfficeWindow =
  (backOffice: BackOffice): FastifyPluginAsync =>
  async app => {
    app.route({
      method: ['GET', 'POST'],
      url: '/backoffice/*',
      async handler(request, reply) {
        const path = request.url.slice(`${app.prefix}/backoffice`.length);
        if (!isFromOwnPage(request) || !COMPLAINTS_PATH.test(path)) {
          const message =
            'The demo page reaches only complaints, and only on the computer that runs the demo. Elsewhere, use the back-office commands.';
          throw new SandboxRefusal(403, 'NotAllowed', message);
        }
        const answer = await backOffice.fetch(
          request.method,
          path,
          request.body,
        );
        return reply
          .code(answer.status)
          .type(answer.headers.get('content-type') ?? 'application/json')
          .header('x-content-type-options', 'nosniff')
          .send(Buffer.from(await answer.arrayBuffer()));
      },
    });
  };
