import {
  DESCRIPTION_LIMITS,
  storableWords,
  textProblem,
} from '@smart-gas-meter/domain/complaintInput';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { reportCrash } from 'src/device/crashReports';
import { erasePhotoFile } from 'src/device/photoFiles';
import { t } from 'src/i18n';
import { changeUnsent, heldUnsent } from 'src/stores/complaintDrafts';
import type {
  ComplaintDraft,
  ComplaintSubject,
  ReportDetails,
  SentComplaint,
} from 'src/types/complaints';
import { newRequestId } from 'src/utils/requestId';

/** A payment stays chosen under another category, in case of a mis-tap, but is not sent. */
export const paymentOf = ({ category, paymentReference }: ComplaintSubject) =>
  category === 'RechargeNotCredited' ? paymentReference : undefined;

function suggestedWords(subject: ComplaintSubject) {
  if (subject.category === 'Leak') return t('complaints.form.aboutLeak');
  const reference = paymentOf(subject);
  return reference ? t('complaints.form.aboutPayment', { reference }) : '';
}

/** A follow-up begins with any words that came too late for the earlier complaint. */
export const freshDraft = (subject: ComplaintSubject): ComplaintDraft => ({
  ...subject,
  id: newRequestId(),
  description:
    heldUnsent().notes[subject.followUpOf ?? '']?.text ||
    suggestedWords(subject),
  photos: [],
  untouched: true,
});

/** Our words follow the subject. Of the customer's own, only a payment's reference does. */
function wordsAfter(draft: ComplaintDraft, subject: ComplaintSubject) {
  const { description } = draft;
  if (description === suggestedWords(draft)) return suggestedWords(subject);
  const [was, is] = [draft.paymentReference, subject.paymentReference];
  if (!was || was === is) return description;
  return is
    ? description.split(was).join(is)
    : description.split(` ${was}`).join('');
}

export function editedDraft(
  draft: ComplaintDraft,
  changes: Partial<ComplaintDraft>,
): ComplaintDraft {
  const edited = { ...draft, ...changes, untouched: undefined };
  const words = changes.description ?? wordsAfter(draft, edited);
  return { ...edited, description: storableWords(words) };
}

/** Null while something is missing. */
export function detailsOf(draft: ComplaintDraft): ReportDetails | null {
  const { meterId, category, followUpOf } = draft;
  const description = storableWords(draft.description).trim();
  if (!meterId || !category || textProblem(description, DESCRIPTION_LIMITS))
    return null;
  const paymentReference = paymentOf(draft);
  return { meterId, category, description, paymentReference, followUpOf };
}

export const detailsOfComplaint = (complaint: Complaint): ReportDetails => ({
  meterId: complaint.meterId,
  category: complaint.category,
  description: complaint.description,
  paymentReference: complaint.paymentReference ?? undefined,
  followUpOf: complaint.followUpOf?.id,
});

export const heldDraft = (id: string) =>
  heldUnsent().drafts.find(draft => draft.id === id);

export const saveDraft = (draft: ComplaintDraft) =>
  changeUnsent(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));

export function erasePhotos(names: string[]) {
  for (const name of names) erasePhotoFile(name).catch(reportCrash);
}

export function discardDraft(id: string) {
  const photos = heldDraft(id)?.photos ?? [];
  changeUnsent(({ drafts }) => ({
    drafts: drafts.filter(draft => draft.id !== id),
  }));
  erasePhotos(photos);
}

/** Gives the id of the complaint's one draft correction, which starts from `details`. */
export function startCorrection(
  { requestId, id }: SentComplaint,
  details: ReportDetails,
) {
  const draft = heldUnsent().drafts.find(
    ({ corrects }) => corrects?.requestId === requestId,
  ) ?? {
    ...freshDraft(details),
    ...details,
    corrects: { requestId, id },
  };
  saveDraft(draft);
  return draft.id;
}

/** No words erases the note. */
export const saveNote = (complaintId: string, typed: string) =>
  changeUnsent(({ notes }) => ({
    notes: {
      ...notes,
      [complaintId]: typed ? { text: storableWords(typed) } : undefined,
    },
  }));
