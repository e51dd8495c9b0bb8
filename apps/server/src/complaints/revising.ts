import { isDeepStrictEqual } from 'node:util';
import { latestWords } from '@smart-gas-meter/domain/complaintInput';
import type { RevisionRequest } from '@smart-gas-meter/domain/wire/complaints';
import type { Services } from '../services';
import { replacePhotos } from './photos/store';
import { checkPayment } from './raising';
import { addEntry, changeComplaint, checkRoomFor } from './timeline';
import { byAuthor, requireComplaint } from './views';

/**
 * Brings a complaint up to a later state of its draft. The first description
 * stays, since the supplier may have acted on it, and a repeat changes nothing.
 */
export function reviseComplaint(
  services: Services,
  { userId, id }: { userId: string; id: string },
  revision: RevisionRequest,
) {
  const which = byAuthor(userId, id);
  return changeComplaint(services, which, async (tx, complaint, now) => {
    const held = await requireComplaint(tx, which);
    const heldWords = latestWords(held);
    const {
      description = heldWords,
      photoIds = held.photoIds,
      paymentReference = held.paymentReference,
    } = revision;
    if (
      description === heldWords &&
      paymentReference === held.paymentReference &&
      isDeepStrictEqual(photoIds, held.photoIds)
    )
      return;

    checkRoomFor(
      complaint,
      held.history.filter(({ kind }) => kind === 'Revision'),
    );
    await checkPayment(tx, complaint.supplyId, paymentReference);
    await replacePhotos(tx, { userId, complaintId: id, photoIds }, now);
    await addEntry(
      tx,
      complaint,
      {
        kind: 'Revision',
        status: complaint.status,
        by: 'Customer',
        at: now,
        note: description === heldWords ? null : description,
      },
      { paymentReference },
    );
  });
}
