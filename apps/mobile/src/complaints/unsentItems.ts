import { PHOTO_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import type {
  Complaint,
  ComplaintCategory,
} from '@smart-gas-meter/domain/wire/complaints';
import { hasContent } from 'src/stores/complaintDrafts';
import type {
  ComplaintDraft,
  Outgoing,
  OutgoingReport,
  Unsent,
} from 'src/types/complaints';
import { isPassedOn } from 'src/wording/complaintWords';
import { heldComplaint } from './held';
import { isAbout } from './outbox';

/** Something that the customer wrote, with all that the phone can truly say of it. */
export interface UnsentItem {
  state:
    | 'notSent'
    | 'correctionNotSent'
    | 'refused'
    | 'passedOn'
    | 'checking'
    | 'unconfirmed';
  category?: ComplaintCategory;
  words: string;
  opens: { draftId: string } | { complaintId: string };
}

const stateAfter = (refusal: string) =>
  isPassedOn(refusal) ? 'passedOn' : 'refused';

function stateOf({ earlierSend, refusal, corrects }: ComplaintDraft) {
  if (earlierSend) return 'checking';
  if (refusal) return stateAfter(refusal);
  return corrects ? 'correctionNotSent' : 'notSent';
}

/** The report as its last correction has it. */
export const latestDetails = ({ outbox }: Unsent, report: OutgoingReport) =>
  (
    outbox
      .filter(isAbout(report.about))
      .filter(item => 'details' in item)
      .pop() ?? report
  ).details;

/** What the list shows above `listed`, the complaints that the server is known to hold. */
export function unsentItems(unsent: Unsent, listed: Complaint[]): UnsentItem[] {
  const reports = unsent.outbox.flatMap((item): UnsentItem[] => {
    if (item.kind !== 'Report' || listed.some(row => isAbout(row)(item)))
      return [];
    const { category, description: words } = latestDetails(unsent, item);
    const opens = { draftId: item.draftId };
    return [{ state: 'unconfirmed', category, words, opens }];
  });
  const notes = Object.entries(unsent.notes).flatMap(
    ([complaintId, note]): UnsentItem[] => {
      if (!note?.refused) return [];
      const { category, code } = note.refused;
      return [
        {
          state: stateAfter(code),
          category,
          words: note.text,
          opens: { complaintId },
        },
      ];
    },
  );
  const drafts = unsent.drafts.filter(hasContent).map((draft): UnsentItem => ({
    state: stateOf(draft),
    category: draft.category,
    words: draft.description.trim(),
    opens: { draftId: draft.id },
  }));
  return [...reports, ...notes, ...drafts];
}

export function wordsOf(item: Outgoing) {
  if ('details' in item) return item.details.description;
  return 'note' in item ? item.note : undefined;
}

function isShownIn({ history, photoUrls }: Complaint, item: Outgoing) {
  if (item.kind === 'Photo')
    return photoUrls.some(url => url.endsWith(`/${item.uploadId}`));
  return (
    item.kind === 'Report' ||
    history.some(({ requestId }) => requestId === item.requestId)
  );
}

/** Leaves out what the complaint already shows, whose reply was only lost. */
export const onItsWayTo = ({ outbox }: Unsent, complaint: Complaint) =>
  outbox.filter(
    item => isAbout(complaint)(item) && !isShownIn(complaint, item),
  );

/** A correction's photos join those that were sent before it. */
export function roomForPhotos(
  unsent: Unsent,
  { corrects, photos }: ComplaintDraft,
) {
  const complaint = corrects?.id ? heldComplaint(corrects.id) : undefined;
  const following = unsent.outbox.filter(
    item =>
      item.kind === 'Photo' &&
      item.about.requestId === corrects?.requestId &&
      !(complaint && isShownIn(complaint, item)),
  );
  const sent = following.length + (complaint?.photoUrls.length ?? 0);
  return Math.max(0, PHOTO_LIMITS.count - sent - photos.length);
}
