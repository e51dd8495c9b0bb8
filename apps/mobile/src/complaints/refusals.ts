import { changeUnsent } from 'src/stores/complaintDrafts';
import type {
  ComplaintDraft,
  Outgoing,
  OutgoingNote,
  OutgoingReport,
  Unsent,
} from 'src/types/complaints';
import { isAbout, without } from './outbox';

const AS_NEW = { corrects: undefined, followUpOf: undefined };

/** What to take off a refused draft, so that sending it again can succeed. */
const REMEDIES: Partial<Record<string, Partial<ComplaintDraft>>> = {
  PaymentNotFound: { paymentReference: undefined },
  FollowUpNotAllowed: AS_NEW,
  ComplaintNotFound: AS_NEW,
  ComplaintNotOpen: AS_NEW,
  TooManyComments: AS_NEW,
};

/** Later corrections and photos were waiting behind it, so all become one draft with the latest words. */
function backToDraft(
  { drafts, outbox }: Unsent,
  item: OutgoingReport,
  refusal: string,
) {
  const returned = outbox
    .slice(outbox.findIndex(({ requestId }) => requestId === item.requestId))
    .filter(other => isAbout(item.about)(other) && !('note' in other));
  const begun = drafts.find(
    ({ corrects }) => corrects?.requestId === item.about.requestId,
  );
  const { details } =
    returned.filter(other => 'details' in other).pop() ?? item;
  const draft: ComplaintDraft = {
    id: item.draftId,
    ...details,
    ...begun,
    photos: [
      ...returned.flatMap(other => (other.kind === 'Photo' ? other.name : [])),
      ...(begun?.photos ?? []),
    ],
    corrects: item.kind === 'Correction' ? item.about : undefined,
    untouched: undefined,
    refusal,
    refusedFor: item.about.id,
    ...REMEDIES[refusal],
  };
  return {
    drafts: [draft, ...drafts.filter(other => other !== begun)],
    outbox: outbox.filter(other => !returned.includes(other)),
  };
}

function backToNote(
  { notes, outbox }: Unsent,
  item: OutgoingNote,
  code: string,
) {
  const id = item.about.id ?? '';
  const text = [item.note, notes[id]?.text].filter(Boolean).join('\n');
  const refused = { code, category: item.category };
  return {
    notes: { ...notes, [id]: { text, refused } },
    outbox: without(outbox, item),
  };
}

/** The server will not take it from this account, so it is the customer's again, with the reason. */
export const settleRefused = (item: Outgoing, refusal: string) =>
  changeUnsent(held => {
    if ('details' in item) return backToDraft(held, item, refusal);
    if ('note' in item) return backToNote(held, item, refusal);
    return {
      outbox: without(held.outbox, item),
      refusedPhotos: [...held.refusedPhotos, { ...item, refusal }],
    };
  });
