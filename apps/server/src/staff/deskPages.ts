import staticFiles from '@fastify/static';
import type { Api } from '../http/api';
import { shippedFile } from '../shippedFiles';

const BUILT_DESK = shippedFile(
  import.meta.url.endsWith('.ts') ? '../../dist/desk' : 'desk',
);

/** Nothing from another host, nothing inline, and no text turned into markup. Photos are fetched with the session, so are blobs. */
const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "connect-src 'self'",
  "img-src 'self' blob:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
  "require-trusted-types-for 'script'",
].join('; ');

const options = {
  config: { access: 'public' },
  schema: { hide: true },
} as const;

/** The pages hold no data: they sign in and call the API like any other client. */
export function deskPages(api: Api): void {
  api.register(staticFiles, { serve: false });
  api.get('/desk', options, (_request, reply) => reply.redirect('/desk/'));
  api.get('/desk/', options, (_request, reply) =>
    reply
      .header('content-security-policy', POLICY)
      .sendFile('index.html', BUILT_DESK, { cacheControl: false }),
  );
  // Each name holds a hash of its content.
  api.get<{ Params: { file: string } }>(
    '/desk/assets/:file',
    options,
    ({ params }, reply) =>
      reply.sendFile(params.file, `${BUILT_DESK}/assets`, {
        maxAge: '1y',
        immutable: true,
      }),
  );
}
