import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { createStore } from 'zustand';
import { reportCrash } from 'src/device/crashReports';
import { erasePhotoFile } from 'src/device/photoFiles';
import type {
  ComplaintDraft,
  ComplaintSubject,
  UnsentNote,
} from 'src/types/complaints';
import { joinLists } from 'src/utils/recordFormat';
import { newRequestId } from 'src/utils/requestId';
import { isSentAs } from 'src/utils/sentDraft';
import { accountRecord } from './accountRecord';

/** All that the customer has written and not sent. Every keystroke is saved. */
interface Unsent {
  drafts: ComplaintDraft[];
  /** By the complaint's id. */
  notes: Partial<Record<string, UnsentNote>>;
}

const NOTHING: Unsent = { drafts: [], notes: {} };
const saved = accountRecord<Unsent>('unsentComplaints', {
  join: (earlier, later) => ({
    drafts: joinLists(earlier.drafts, later.drafts, draft => draft.requestId),
    notes: { ...earlier.notes, ...later.notes },
  }),
});
/** Null until this launch has changed something; the stored copy stands meanwhile. */
export const unsentStore = createStore<{ unsent: Unsent | null }>(() => ({
  unsent: null,
}));

export const heldUnsent = () =>
  unsentStore.getState().unsent ?? saved.read() ?? NOTHING;

function change(changes: Partial<Unsent>) {
  const unsent = { ...heldUnsent(), ...changes };
  saved.write(unsent);
  unsentStore.setState({ unsent });
}

export function forgetDrafts() {
  unsentStore.setState({ unsent: null });
  return erasePhotoFile();
}

const isAbout =
  (subject: ComplaintSubject) =>
  ({ openedWith }: ComplaintDraft) =>
    openedWith.meterId === subject.meterId &&
    openedWith.category === subject.category &&
    openedWith.paymentReference === subject.paymentReference &&
    openedWith.followUpOf === subject.followUpOf;

const otherThan = (subject: ComplaintSubject) =>
  heldUnsent().drafts.filter(draft => !isAbout(subject)(draft));

export const hasContent = ({ description, photos }: ComplaintDraft) =>
  description.trim() !== '' || photos.length > 0;

export const draftAbout = (subject: ComplaintSubject) =>
  heldUnsent().drafts.find(isAbout(subject));

export const saveDraft = (draft: ComplaintDraft) =>
  change({ drafts: [draft, ...otherThan(draft.openedWith)] });

export function discardDraft(subject: ComplaintSubject) {
  const photos = draftAbout(subject)?.photos ?? [];
  change({ drafts: otherThan(subject) });
  for (const { name } of photos) erasePhotoFile(name).catch(reportCrash);
}

/** A note that the timeline already shows was sent, though its reply never came. */
export const hasArrived = (note: UnsentNote, { history }: Complaint) =>
  history
    .slice(note.entries)
    .some(entry => entry.by === 'Customer' && entry.note === note.text.trim());

export const unsentNoteText = (complaintId: string) =>
  heldUnsent().notes[complaintId]?.text;

/** Other words are another request, so each change takes a new id. */
export function saveNote({ id, history }: Complaint, text: string) {
  const note = { text, requestId: newRequestId(), entries: history.length };
  change({ notes: { ...heldUnsent().notes, [id]: text ? note : undefined } });
}

export const forgetNote = (complaintId: string) =>
  change({ notes: { ...heldUnsent().notes, [complaintId]: undefined } });

/** Drops the draft that this complaint was raised from, unless it holds something more. */
export function settleDraft(complaint: Complaint) {
  const draft = heldUnsent().drafts.find(held => isSentAs(held, complaint));
  if (!draft) return;
  if (draft.followUpOf) forgetNote(draft.followUpOf);
  discardDraft(draft.openedWith);
}
