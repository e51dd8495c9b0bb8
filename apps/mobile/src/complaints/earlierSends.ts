// The first release kept a draft until it heard that the draft had arrived, so
// one that it left may have been sent. Only the server can say.
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import { accountApi } from 'src/account/api';
import { asFailure, fetchComplaint, findComplaintOf } from 'src/networking';
import { heldUnsent } from 'src/stores/complaintDrafts';
import type { ComplaintDraft } from 'src/types/complaints';
import {
  erasePhotos,
  heldDraft,
  paymentOf,
  saveDraft,
  saveNote,
} from './drafts';
import { keepNewComplaint } from './held';
import { freezePhotos } from './outbox';
import { arrivalStore, sendWhatIsDue } from './sending';

const saysTheSame = (draft: ComplaintDraft, complaint: Complaint) =>
  draft.meterId === complaint.meterId &&
  draft.category === complaint.category &&
  draft.description.trim() === complaint.description &&
  (paymentOf(draft) ?? null) === complaint.paymentReference;

function settleDraft(held: ComplaintDraft, complaint?: Complaint) {
  const { earlierSend, ...draft } = held;
  // Words written after the answer are a new report.
  if (
    !complaint ||
    !(saysTheSame(draft, complaint) || isOpen(complaint.status))
  )
    return saveDraft(draft);

  const hasArrived = (name: string) =>
    complaint.photoUrls.some(url =>
      url.endsWith(`/${earlierSend?.uploadIds[name]}`),
    );
  const rest = {
    ...draft,
    photos: draft.photos.filter(name => !hasArrived(name)),
    corrects: { requestId: complaint.requestId, id: complaint.id },
  };
  keepNewComplaint(complaint);
  if (saysTheSame(draft, complaint)) {
    arrivalStore.setState({ [draft.id]: complaint.id });
    freezePhotos(rest, complaint);
  } else saveDraft(rest);
  erasePhotos(draft.photos.filter(hasArrived));
}

async function checkDraft({ id, earlierSend }: ComplaintDraft) {
  if (!earlierSend) return;
  const complaint = await findComplaintOf(accountApi, id);
  const draft = heldDraft(id);
  if (draft?.earlierSend) settleDraft(draft, complaint);
  await sendWhatIsDue();
}

async function checkNote(id: string) {
  if (!heldUnsent().notes[id]?.earlierSend) return;
  const complaint = await fetchComplaint(accountApi, id).catch(error => {
    if (asFailure(error).code !== 'ComplaintNotFound') throw error;
  });
  const note = heldUnsent().notes[id];
  if (!note?.earlierSend) return;
  const hasArrived = complaint?.history
    .slice(note.earlierSend.entries)
    .some(entry => entry.by === 'Customer' && entry.note === note.text.trim());
  saveNote(id, hasArrived ? '' : note.text);
}

/** What cannot be checked now stays marked for the next call. */
export function checkEarlierSends() {
  const { drafts, notes } = heldUnsent();
  const checks = [
    ...drafts.map(checkDraft),
    ...Object.keys(notes).map(checkNote),
  ];
  return Promise.all(checks.map(check => check.catch(() => {})));
}
