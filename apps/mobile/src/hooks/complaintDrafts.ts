import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { create } from 'zustand';
import { reportCrash } from 'src/device/crashReports';
import { erasePhotoFile } from 'src/device/photoFiles';
import type {
  ComplaintDraft,
  ComplaintSubject,
  UnsentNote,
} from 'src/types/complaints';
import { newRequestId } from 'src/utils/requestId';
import { isSentAs } from 'src/utils/sentDraft';
import { accountRecord } from './accountRecord';
import { eraseAtSignOut } from './useSession';

/** All that the customer has written and not sent. Every keystroke is saved. */
interface Unsent {
  drafts: ComplaintDraft[];
  /** By the complaint's id. */
  notes: Partial<Record<string, UnsentNote>>;
}

const NOTHING: Unsent = { drafts: [], notes: {} };
const saved = accountRecord<Unsent>('unsentComplaints', 1);
/** Null until this launch has changed something; the stored copy stands meanwhile. */
const useChanged = create<{ unsent: Unsent | null }>(() => ({ unsent: null }));

const current = () => useChanged.getState().unsent ?? saved.read() ?? NOTHING;

function useUnsent(): Unsent {
  useChanged();
  return current();
}

function change(changes: Partial<Unsent>) {
  const unsent = { ...current(), ...changes };
  saved.write(unsent);
  useChanged.setState({ unsent });
}

eraseAtSignOut(() => {
  useChanged.setState({ unsent: null });
  return erasePhotoFile();
});

const isAbout =
  (subject: ComplaintSubject) =>
  ({ openedWith }: ComplaintDraft) =>
    openedWith.meterId === subject.meterId &&
    openedWith.category === subject.category &&
    openedWith.paymentReference === subject.paymentReference &&
    openedWith.followUpOf === subject.followUpOf;

const otherThan = (subject: ComplaintSubject) =>
  current().drafts.filter(draft => !isAbout(subject)(draft));

export const hasContent = ({ description, photos }: ComplaintDraft) =>
  description.trim() !== '' || photos.length > 0;

export const useDrafts = () => useUnsent().drafts;

export const useDraft = (subject: ComplaintSubject) =>
  useDrafts().find(isAbout(subject));

export const draftAbout = (subject: ComplaintSubject) =>
  current().drafts.find(isAbout(subject));

export const saveDraft = (draft: ComplaintDraft) =>
  change({ drafts: [draft, ...otherThan(draft.openedWith)] });

export function discardDraft(subject: ComplaintSubject) {
  const photos = draftAbout(subject)?.photos ?? [];
  change({ drafts: otherThan(subject) });
  for (const { name } of photos) erasePhotoFile(name).catch(reportCrash);
}

export const useUnsentNote = (complaintId: string) =>
  useUnsent().notes[complaintId];

/** A note that the timeline already shows was sent, though its reply never came. */
export const hasArrived = (note: UnsentNote, { history }: Complaint) =>
  history
    .slice(note.entries)
    .some(entry => entry.by === 'Customer' && entry.note === note.text.trim());

export const unsentNoteText = (complaintId: string) =>
  current().notes[complaintId]?.text;

/** Other words are another request, so each change takes a new id. */
export function saveNote({ id, history }: Complaint, text: string) {
  const note = { text, requestId: newRequestId(), entries: history.length };
  change({ notes: { ...current().notes, [id]: text ? note : undefined } });
}

export const forgetNote = (complaintId: string) =>
  change({ notes: { ...current().notes, [complaintId]: undefined } });

/** Drops the draft that this complaint was raised from, unless it holds something more. */
export function settleDraft(complaint: Complaint) {
  const draft = current().drafts.find(held => isSentAs(held, complaint));
  if (!draft) return;
  if (draft.followUpOf) forgetNote(draft.followUpOf);
  discardDraft(draft.openedWith);
}
