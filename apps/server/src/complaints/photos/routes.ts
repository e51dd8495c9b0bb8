import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { countTry } from '../../limits/tries';
import type { Services } from '../../services';
import { anyId, complaintSchema, uploadedPhotoSchema } from '../schemas';
import { BACK_OFFICE_PHOTOS_PATH, forAuthor, PHOTOS_PATH } from '../views';
import { createConverter } from './converter';
import { addPhoto } from './following';
import { receivePhoto } from './receive';
import { keepPhoto, readPhoto } from './store';

const params = z.object({ id: anyId });
const produces = ['image/jpeg'];

function uploadRoute(api: Api, services: Services): void {
  const convert = createConverter();
  // The body is left unread whatever its declared type, for the handler to stream.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));
  api.post(
    PHOTOS_PATH,
    {
      config: { access: 'signedIn' },
      schema: {
        summary:
          'Upload a photo for a complaint; the body is the JPEG, PNG, WebP or HEIC file',
        response: { 200: uploadedPhotoSchema },
      },
    },
    async ({ userId, raw }) => {
      await countTry(services, {
        key: `photos:${userId}`,
        most: services.settings.PHOTOS_PER_HOUR,
        windowMs: HOUR_MS,
      });
      const folder = await mkdtemp(join(tmpdir(), 'gas-photo-'));
      const [sent, kept] = [join(folder, 'sent'), join(folder, 'kept.jpg')];
      try {
        await convert(await receivePhoto(raw, sent), sent, kept);
        return await keepPhoto(services, userId, await readFile(kept));
      } finally {
        await rm(folder, { recursive: true });
      }
    },
  );
}

export function photoRoutes(api: Api, services: Services): void {
  api.register(async (ownParsers: Api) => uploadRoute(ownParsers, services));

  api.post(
    '/complaints/:id/photos',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Add an uploaded photo to a complaint; a repeat adds nothing',
        params,
        body: z.object({ photoId: anyId }),
        response: { 200: complaintSchema },
      },
    },
    async ({ userId, params: { id }, body }) =>
      forAuthor(await addPhoto(services, { userId, id }, body.photoId)),
  );

  api.get(
    `${PHOTOS_PATH}/:id`,
    {
      config: { access: 'signedIn' },
      schema: { summary: "One of the account's photos", params, produces },
    },
    async ({ userId, params: { id } }, reply) =>
      reply
        .type('image/jpeg')
        .send(await readPhoto(services.db, id, { userId })),
  );

  api.get(
    `${BACK_OFFICE_PHOTOS_PATH}/:id`,
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: { summary: "A complaint's photo", params, produces },
    },
    async ({ params: { id } }, reply) =>
      reply
        .type('image/jpeg')
        .send(await readPhoto(services.db, id, 'backOffice')),
  );
}
