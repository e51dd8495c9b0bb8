import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { draftAbout, saveDraft, settleDraft } from 'src/hooks/complaintDrafts';
import { findComplaintOf, raiseComplaint } from 'src/networking/complaints';
import { asFailure, CallFailure } from 'src/networking/failure';
import type { ComplaintSubject } from 'src/types/complaints';
import { changePhotos, uploadMissing } from './photoUploads';

export const PHOTO_NOT_UPLOADED = 'PhotoNotUploaded';

/** A draft may need a new request id, and then its photos again. */
const MOST_MENDS = 2;

export interface Sent {
  complaint: Complaint;
  outcome: 'sent' | 'alreadySent' | 'alreadySentChanged';
}

/** Turns a saved draft into exactly one complaint, whatever became of earlier tries. */
export async function sendDraft(
  subject: ComplaintSubject,
  mendsLeft = MOST_MENDS,
): Promise<Sent> {
  await uploadMissing(subject);
  const draft = draftAbout(subject);
  if (!draft?.meterId || !draft.category) throw new CallFailure('refused');
  const { requestId, meterId, category, description, followUpOf } = draft;
  const photoIds = draft.photos.flatMap(({ id }) => id ?? []);
  if (photoIds.length < draft.photos.length)
    throw new CallFailure('refused', PHOTO_NOT_UPLOADED);
  const paymentReference =
    category === 'RechargeNotCredited' ? draft.paymentReference : undefined;

  try {
    const complaint = await raiseComplaint({
      requestId,
      meterId,
      category,
      description,
      photoIds,
      paymentReference,
      followUpOf,
    });
    settleDraft(draft, complaint);
    return { complaint, outcome: 'sent' };
  } catch (error) {
    const { code } = asFailure(error);
    if (code === 'PaymentNotFound')
      saveDraft({ ...draft, paymentReference: undefined });
    if (code === 'FollowUpNotAllowed')
      saveDraft({ ...draft, followUpOf: undefined });
    if (mendsLeft === 0) throw error;

    if (code === 'PhotoNotFound') {
      // The server drops unused uploads after a day, but the files are still here.
      changePhotos(subject, photos =>
        photos.map(({ name }) => ({ name, id: null })),
      );
      return sendDraft(subject, mendsLeft - 1);
    }
    const complaint =
      code === 'RequestIdReused' && (await findComplaintOf(requestId));
    if (!complaint) throw error;
    const settled = settleDraft(draft, complaint);
    if (settled === 'anotherMatter') return sendDraft(subject, mendsLeft - 1);
    return {
      complaint,
      outcome: settled === 'same' ? 'alreadySent' : 'alreadySentChanged',
    };
  }
}
