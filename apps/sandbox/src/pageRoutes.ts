import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** Absolute paths of the two web builds. */
export interface BuiltPages {
  app: string;
  page: string;
}

/** The demo page at /, and the app's preview at /app/. */
export const pageRoutes =
  (folders: BuiltPages): FastifyPluginAsync =>
  async app => {
    await app.register(staticFiles, {
      root: folders.page,
      prefix: '/sandbox/page/',
    });
    await app.register(staticFiles, {
      root: folders.app,
      prefix: '/app',
      redirect: true,
      decorateReply: false,
    });
    app.get('/', (_request, reply) => reply.sendFile('index.html'));
  };
