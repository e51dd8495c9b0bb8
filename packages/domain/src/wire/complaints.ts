import type { Decimal, Instant } from './common';
import type { PaymentStatus } from './payments';

export const COMPLAINT_CATEGORIES = [
  'NoGas',
  'Leak',
  'MeterFault',
  'Billing',
  'RechargeNotCredited',
  'Other',
] as const;
export type ComplaintCategory = (typeof COMPLAINT_CATEGORIES)[number];

export const COMPLAINT_STATUSES = [
  'Open',
  'InProgress',
  'Resolved',
  'Closed',
  'Reopened',
] as const;
export type ComplaintStatus = (typeof COMPLAINT_STATUSES)[number];

/** `System` is the automatic close. */
export const COMPLAINT_ACTORS = ['Customer', 'Supplier', 'System'] as const;
export type ComplaintActor = (typeof COMPLAINT_ACTORS)[number];

export const ENTRY_KINDS = ['Change', 'Comment', 'Revision'] as const;

export type PhotoRefusalCode =
  'PhotoTooLarge' | 'PhotoTooManyPixels' | 'NotAPhoto' | 'PhotoUnreadable';

export type ComplaintRefusalCode =
  | PhotoRefusalCode
  | 'ComplaintNotFound'
  /** The request had arrived before its complaint went to the customer's new mobile. */
  | 'ComplaintPassedOn'
  | 'PhotoNotFound'
  | 'PaymentNotFound'
  | 'RequestIdReused'
  | 'MoveNotAllowed'
  | 'NotResolved'
  | 'AlreadyReopened'
  | 'ReopenTimeOver'
  | 'ComplaintNotOpen'
  | 'TooManyComments'
  | 'TooManyPhotos'
  | 'FollowUpNotAllowed'
  | 'SupplyClosed'
  | 'ComplaintChanged'
  | 'AlreadyTaken';

/** What a correction replaced. What it left alone is left out. */
export type ReplacedDetails = Partial<
  Pick<Complaint, 'description' | 'category' | 'serial' | 'paymentReference'>
>;

/** A line of the timeline. A comment or a revision carries the status that it was made in. */
export interface ComplaintEntry {
  kind: (typeof ENTRY_KINDS)[number];
  status: ComplaintStatus;
  at: Instant;
  note: string | null;
  by: ComplaintActor;
  /** Of the author's own entries, so that a phone knows one whose reply it never heard. */
  requestId: string | null;
  before: ReplacedDetails | null;
}

export interface ComplaintLink {
  id: string;
  reference: string;
}

/** GET /complaints/{id}. GET /complaints is a page of these: open, then resolved, then closed. */
export interface Complaint {
  id: string;
  /** What people quote, such as "C-100042". */
  reference: string;
  /** Lets a phone that never heard the reply know its report again. */
  requestId: string;
  meterId: string;
  serial: string;
  /** Null once the author's account is deleted. */
  userId: string | null;
  category: ComplaintCategory;
  /** As last corrected. Earlier words are in the history. */
  description: string;
  correctedAt: Instant | null;
  /** Paths on this server, which need the same bearer as the complaint. */
  photoUrls: string[];
  paymentReference: string | null;
  status: ComplaintStatus;
  createdAt: Instant;
  answerBy: Instant;
  resolvedAt: Instant | null;
  reopenedAt: Instant | null;
  /** Oldest first. It only grows, so the longer of two copies is the newer. */
  history: ComplaintEntry[];
  /** Something that the author did not do has happened since POST /complaints/{id}/seen. */
  unread: boolean;
  followUpOf: ComplaintLink | null;
  followUp: ComplaintLink | null;
}

/** POST /complaints */
export interface ComplaintRequest {
  requestId: string;
  meterId: string;
  category: ComplaintCategory;
  description: string;
  photoIds?: string[];
  paymentReference?: string;
  /** The id of a complaint of the author's that can no longer be reopened. */
  followUpOf?: string;
}

/** POST /complaints/{id}/revisions: a correction. What is left out stays as it is. */
export interface RevisionRequest {
  requestId?: string;
  meterId?: string;
  category?: ComplaintCategory;
  description?: string;
  /** All that the complaint should have, those that it has already included. */
  photoIds?: string[];
  paymentReference?: string | null;
}

/** POST /complaints/{id}/comments */
export interface CommentRequest {
  requestId: string;
  note: string;
}

/** POST /complaint-photos, whose body is the file itself. */
export interface UploadedPhoto {
  id: string;
  /** When it is dropped, unless a complaint has taken it. */
  expiresAt: Instant;
}

/** GET /backoffice/complaints/{id}. The queue is a page of these: leaks, then by `answerBy`. */
export interface QueuedComplaint extends Complaint {
  consumerNumber: string;
  /** Who the meter is registered to, who need not be the author. */
  customerName: string;
  /** The author's mobile or e-mail, until the account is deleted. */
  contact: string | null;
  registeredMobile: string;
  address: string;
  overdue: boolean;
  /** The member of staff who is dealing with it, or `key`. A reopening frees it. */
  takenBy: string | null;
  takenAt: Instant | null;
  payment: {
    reference: string;
    amount: Decimal;
    currency: string;
    status: PaymentStatus;
    createdAt: Instant;
  } | null;
  /** `staff` wrote the entry. The author is never told who. */
  history: (ComplaintEntry & { staff: string | null })[];
}
