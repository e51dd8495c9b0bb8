import { isDeepStrictEqual } from 'node:util';
import { MOST_COMMENTS } from '@smart-gas-meter/domain/complaintInput';
import type {
  ReplacedDetails,
  RevisionRequest,
} from '@smart-gas-meter/domain/wire/complaints';
import type { Services } from '../services';
import { answerByFor } from './answerTime';
import { replacePhotos } from './photos/store';
import { checkLink, checkPayment } from './raising';
import { refuse } from './refusals';
import { complaints, UNTAKEN } from './tables';
import { addEntry, changeComplaint, checkRoomFor } from './timeline';
import { byAuthor, requireComplaint } from './views';

/**
 * Corrects a complaint. What it replaces stays on the timeline, since the
 * supplier may have acted on it.
 */
export function reviseComplaint(
  services: Services,
  { userId, id }: { userId: string; id: string },
  revision: RevisionRequest,
) {
  const which = byAuthor(userId, id);
  return changeComplaint(services, which, revision, async (tx, row, now) => {
    const held = await requireComplaint(tx, which);
    const {
      requestId,
      meterId = held.meterId,
      category = held.category,
      description = held.description,
      photoIds = held.photoIds,
      paymentReference = held.paymentReference,
    } = revision;
    const before: ReplacedDetails = {
      ...(meterId !== held.meterId && { serial: held.serial }),
      ...(category !== held.category && { category: held.category }),
      ...(description !== held.description && {
        description: held.description,
      }),
      ...(paymentReference !== held.paymentReference && {
        paymentReference: held.paymentReference,
      }),
    };
    const hasNewPhotos = !isDeepStrictEqual(photoIds, held.photoIds);
    if (Object.keys(before).length === 0 && !hasNewPhotos) {
      if (!requestId) return;
      // Else a delayed copy would put back what a later correction had replaced.
      const emptyCorrections = [...row.emptyCorrections, requestId].slice(
        -MOST_COMMENTS,
      );
      await tx.update(complaints).set({ emptyCorrections }).where(which);
      return;
    }

    const entry = { kind: 'Revision', by: 'Customer', at: now } as const;
    await checkRoomFor(tx, row, entry);
    if (before.serial && held.followUpOf) throw refuse('FollowUpNotAllowed');
    if (before.serial) await checkLink(tx, { userId, meterId, category });
    await checkPayment(tx, meterId, paymentReference);
    if (hasNewPhotos)
      await replacePhotos(tx, { userId, complaintId: id, photoIds }, now);

    // Whoever took it does not know of a leak, or is going to the wrong address.
    const isNewLeak = category === 'Leak' && (before.category ?? before.serial);
    const answerBy = answerByFor(services.settings, category, now);
    const note = before.description ? description : null;
    await addEntry(
      tx,
      row,
      { ...entry, status: row.status, requestId, before, note },
      {
        supplyId: meterId,
        category,
        description,
        paymentReference,
        correctedAt: now,
        ...(before.category && answerBy < row.answerBy && { answerBy }),
        ...(isNewLeak && UNTAKEN),
      },
    );
  });
}
