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

/** A note that the timeline already shows was sent, though its reply never came. */
export function useUnsentNote({
  id,
  history,
}: Complaint): UnsentNote | undefined {
  const note = useUnsent().notes[id];
  const arrived =
    note &&
    history
      .slice(note.entries)
      .some(
        entry => entry.by === 'Customer' && entry.note === note.text.trim(),
      );
  return arrived ? undefined : note;
}

export const unsentNoteText = (complaintId: string) =>
  current().notes[complaintId]?.text;

/** Other words are another request, so each change takes a new id. */
export function saveNote({ id, history }: Complaint, text: string) {
  const note = { text, requestId: newRequestId(), entries: history.length };
  change({ notes: { ...current().notes, [id]: text ? note : undefined } });
}

export const forgetNote = (complaintId: string) =>
  change({ notes: { ...current().notes, [complaintId]: undefined } });

/**
 * The draft's request reached the server as `complaint`, perhaps before the
 * draft was changed. Later words become an unsent comment; a draft that has
 * since turned to another matter lives on as a new request.
 */
export function settleDraft(
  draft: ComplaintDraft,
  complaint: Complaint,
): 'same' | 'reworded' | 'anotherMatter' {
  if (
    draft.meterId !== complaint.meterId ||
    draft.category !== complaint.category
  ) {
    saveDraft({ ...draft, requestId: newRequestId() });
    return 'anotherMatter';
  }
  const reworded = draft.description.trim() !== complaint.description;
  if (reworded) saveNote(complaint, draft.description);
  if (draft.followUpOf) forgetNote(draft.followUpOf);
  discardDraft(draft.openedWith);
  return reworded ? 'reworded' : 'same';
}
