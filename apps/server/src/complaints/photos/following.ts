import { PHOTO_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import type { Services } from '../../services';
import { refuse } from '../refusals';
import { changeComplaint } from '../timeline';
import { byAuthor, requireComplaint } from '../views';
import { attachPhotos } from './store';

/**
 * A complaint never waits for its photos, so one can arrive days later, even
 * after the answer. A repeat adds nothing.
 */
export function addPhoto(
  services: Services,
  { userId, id }: { userId: string; id: string },
  photoId: string,
) {
  const which = byAuthor(userId, id);
  return changeComplaint(services, which, {}, async (tx, _row, now) => {
    const { photoIds: held } = await requireComplaint(tx, which);
    if (held.includes(photoId)) return;
    if (held.length >= PHOTO_LIMITS.count) throw refuse('TooManyPhotos');
    const attachment = { userId, complaintId: id, photoIds: [photoId] };
    await attachPhotos(tx, attachment, now, held.length);
  });
}
