import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { accountApi } from 'src/account/api';
import {
  asFailure,
  CallFailure,
  findComplaintOf,
  raiseComplaint,
  reviseComplaint,
} from 'src/networking';
import { draftAbout, saveDraft, settleDraft } from 'src/stores/complaintDrafts';
import type { ComplaintDraft, ComplaintSubject } from 'src/types/complaints';
import { newRequestId } from 'src/utils/requestId';
import { isSentAs, paymentOf, revises } from 'src/utils/sentDraft';
import { sendPhotosAfter } from './latePhotos';
import {
  changePhotos,
  dropUnusable,
  uploadedIds,
  uploadMissing,
} from './photoUploads';

export const PHOTO_NOT_UPLOADED = 'PhotoNotUploaded';

/** A draft may need a new request id, and then its photos again. */
const MOST_CORRECTIONS = 2;

export interface Sent {
  complaint: Complaint;
  outcome: 'sent' | 'alreadySent' | 'revised';
}

/** An earlier try arrived, and the draft has changed since. Null if it is now another complaint. */
async function reviseEarlier(draft: ComplaintDraft): Promise<Sent | null> {
  const earlier = await findComplaintOf(accountApi, draft.requestId);
  if (earlier && isSentAs(draft, earlier))
    return { complaint: earlier, outcome: 'alreadySent' };
  if (!earlier || !revises(draft, earlier)) return null;
  const complaint = await reviseComplaint(accountApi, earlier.id, {
    description: draft.description,
    photoIds: uploadedIds(draft),
    paymentReference: paymentOf(draft) ?? null,
  });
  return { complaint, outcome: 'revised' };
}

async function raiseOrRevise(draft: ComplaintDraft): Promise<Sent> {
  const { requestId, meterId, category, description, followUpOf } = draft;
  if (!meterId || !category) throw new CallFailure('refused');
  try {
    const complaint = await raiseComplaint(accountApi, {
      requestId,
      meterId,
      category,
      description,
      photoIds: uploadedIds(draft),
      paymentReference: paymentOf(draft),
      followUpOf,
    });
    const outcome = isOpen(complaint.status) ? 'sent' : 'alreadySent';
    return { complaint, outcome };
  } catch (error) {
    const sent =
      asFailure(error).code === 'RequestIdReused' &&
      (await reviseEarlier(draft));
    if (!sent) throw error;
    return sent;
  }
}

/** Puts right what the server refused. True if the draft can go again without a word to the customer. */
function correctDraft(subject: ComplaintSubject, code?: string) {
  const change = (changes: Partial<ComplaintDraft>) => {
    const draft = draftAbout(subject);
    if (draft) saveDraft({ ...draft, ...changes });
  };
  switch (code) {
    case 'PaymentNotFound':
      change({ paymentReference: undefined });
      return false;
    case 'FollowUpNotAllowed':
      change({ followUpOf: undefined });
      return false;
    case 'RequestIdReused':
    case 'ComplaintNotOpen':
      change({ requestId: newRequestId() });
      return true;
    case 'PhotoNotFound':
      // The server drops unused uploads after a day, but the files are still here.
      changePhotos(subject, photos =>
        photos.map(({ name }) => ({ name, id: null })),
      );
      return true;
    default:
      return false;
  }
}

/** Turns a saved draft into exactly one complaint, whatever became of earlier tries. A leak never waits for its photos. */
export async function sendDraft(
  subject: ComplaintSubject,
  correctionsLeft = MOST_CORRECTIONS,
): Promise<Sent> {
  const leak = draftAbout(subject)?.category === 'Leak';
  if (leak) dropUnusable(subject);
  else await uploadMissing(subject);
  const draft = draftAbout(subject);
  if (!draft) throw new CallFailure('refused');
  const photosMissing = draft.photos.some(({ id }) => id === null);
  if (photosMissing && !leak)
    throw new CallFailure('refused', PHOTO_NOT_UPLOADED);

  try {
    const sent = await raiseOrRevise(draft);
    if (photosMissing) void sendPhotosAfter(subject, sent.complaint);
    else settleDraft(sent.complaint);
    return sent;
  } catch (error) {
    if (!correctDraft(subject, asFailure(error).code) || correctionsLeft === 0)
      throw error;
    return sendDraft(subject, correctionsLeft - 1);
  }
}
