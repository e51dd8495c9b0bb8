import { latestWords } from '@smart-gas-meter/domain/complaintInput';
import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import type { ComplaintDraft } from 'src/types/complaints';

export const paymentOf = ({ category, paymentReference }: ComplaintDraft) =>
  category === 'RechargeNotCredited' ? paymentReference : undefined;

const isRaisedAs = (draft: ComplaintDraft, complaint: Complaint) =>
  draft.requestId === complaint.requestId &&
  draft.meterId === complaint.meterId &&
  draft.category === complaint.category;

/** The complaint holds all that the draft does, so the draft may go. */
export const isSentAs = (draft: ComplaintDraft, complaint: Complaint) =>
  isRaisedAs(draft, complaint) &&
  draft.description.trim() === latestWords(complaint) &&
  (paymentOf(draft) ?? null) === complaint.paymentReference &&
  draft.photos.length === complaint.photoUrls.length &&
  draft.photos.every(({ id }) =>
    complaint.photoUrls.some(url => url.endsWith(`/${id}`)),
  );

/** The draft arrived as this complaint, which can still take what has changed since. */
export const revises = (draft: ComplaintDraft, complaint: Complaint) =>
  isRaisedAs(draft, complaint) &&
  isOpen(complaint.status) &&
  !isSentAs(draft, complaint);
