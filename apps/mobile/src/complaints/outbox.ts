import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { changeUnsent, heldUnsent } from 'src/stores/complaintDrafts';
import type {
  ComplaintDraft,
  Outgoing,
  OutgoingNote,
  OutgoingPhoto,
  ReportDetails,
  SentComplaint,
} from 'src/types/complaints';
import { newRequestId } from 'src/utils/requestId';
import { erasePhotos } from './drafts';

export const isAbout =
  ({ requestId }: { requestId: string }) =>
  ({ about }: Outgoing) =>
    about.requestId === requestId;

export const isInOutbox = ({ requestId }: Outgoing) =>
  heldUnsent().outbox.some(item => item.requestId === requestId);

export const without = (outbox: Outgoing[], { requestId }: Outgoing) =>
  outbox.filter(item => item.requestId !== requestId);

const photosOf = (
  { photos }: ComplaintDraft,
  { requestId, id }: SentComplaint,
  category: Complaint['category'],
) =>
  photos.map((name): OutgoingPhoto => ({
    kind: 'Photo',
    requestId: newRequestId(),
    about: { requestId, id },
    category,
    name,
    uploadId: null,
  }));

/** For a draft whose words the complaint already has. */
export const freezePhotos = (draft: ComplaintDraft, complaint: Complaint) =>
  changeUnsent(({ drafts, outbox }) => ({
    drafts: drafts.filter(({ id }) => id !== draft.id),
    outbox: [...outbox, ...photosOf(draft, complaint, complaint.category)],
  }));

/** A second tap adds nothing. */
export function freezeDraft(draft: ComplaintDraft, details: ReportDetails) {
  const { id: draftId, corrects, followUpOf } = draft;
  if (
    heldUnsent().outbox.some(
      item => 'draftId' in item && item.draftId === draftId,
    )
  )
    return;
  const requestId = newRequestId();
  const about = corrects ?? { requestId, id: null };
  const { category } = details;
  const kind = corrects ? 'Correction' : 'Report';
  const photos = photosOf(draft, about, category);
  changeUnsent(({ drafts, notes, outbox }) => ({
    drafts: drafts.filter(({ id }) => id !== draftId),
    notes:
      followUpOf && !corrects ? { ...notes, [followUpOf]: undefined } : notes,
    outbox: [
      ...outbox,
      { kind, requestId, about, category, draftId, details },
      ...photos,
    ],
  }));
}

/** A second tap adds nothing. */
export function freezeNote(kind: OutgoingNote['kind'], complaint: Complaint) {
  const { id, requestId, category } = complaint;
  const { notes, outbox } = heldUnsent();
  const note = notes[id]?.text.trim() ?? '';
  const isRepeat =
    kind === 'Comment'
      ? note === ''
      : outbox.filter(isAbout(complaint)).some(item => item.kind === kind);
  if (isRepeat) return;
  const about = { requestId, id };
  changeUnsent(() => ({
    notes: { ...notes, [id]: undefined },
    outbox: [
      ...outbox,
      { kind, requestId: newRequestId(), about, category, note },
    ],
  }));
}

export const noteUpload = (photo: OutgoingPhoto, uploadId: string | null) =>
  changeUnsent(({ outbox }) => ({
    outbox: outbox.map(item =>
      item.requestId === photo.requestId ? { ...photo, uploadId } : item,
    ),
  }));

export function giveUpPhoto(photo: OutgoingPhoto) {
  changeUnsent(({ outbox, refusedPhotos }) => ({
    outbox: without(outbox, photo),
    refusedPhotos: refusedPhotos.filter(({ name }) => name !== photo.name),
  }));
  erasePhotos([photo.name]);
}

/** What follows it learns the complaint's id. */
export function settleArrived(item: Outgoing, { id }: Complaint) {
  const about = { requestId: item.about.requestId, id };
  changeUnsent(({ drafts, outbox }) => ({
    outbox: without(outbox, item).map(other =>
      isAbout(about)(other) ? { ...other, about } : other,
    ),
    drafts: drafts.map(draft =>
      draft.corrects?.requestId === about.requestId
        ? { ...draft, corrects: about }
        : draft,
    ),
  }));
  if (item.kind === 'Photo') erasePhotos([item.name]);
}
