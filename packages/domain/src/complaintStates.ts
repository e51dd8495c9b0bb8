import { DAY_MS, later } from './time';
import {
  COMPLAINT_STATUSES,
  type ComplaintActor,
  type ComplaintCategory,
  type ComplaintStatus,
} from './wire/complaints';

export const REOPEN_DAYS = 7;

/** Who may make each move. Any move that is not here is refused. */
const MOVES: Record<
  ComplaintStatus,
  Partial<Record<ComplaintStatus, ComplaintActor>>
> = {
  Open: { InProgress: 'Supplier', Resolved: 'Supplier' },
  InProgress: { Resolved: 'Supplier' },
  Resolved: { Reopened: 'Customer', Closed: 'System' },
  Reopened: { InProgress: 'Supplier', Resolved: 'Supplier' },
  Closed: {},
};

/** The server's rows hold dates, and its replies the same times as text. */
type Time = Date | string;

export interface ComplaintState {
  status: ComplaintStatus;
  resolvedAt: Time | null;
  reopenedAt: Time | null;
}

export type ReopenProblem =
  'NotResolved' | 'AlreadyReopened' | 'ReopenTimeOver';

/** Still waiting for the supplier's answer. */
export const isOpen = (status: ComplaintStatus) =>
  status !== 'Resolved' && status !== 'Closed';

/** These have the shorter of the supplier's two answer times. */
export const isUrgent = (category: ComplaintCategory) =>
  category === 'Leak' ||
  category === 'NoGas' ||
  category === 'RechargeNotCredited';

export const isOverdue = (
  { status, answerBy }: { status: ComplaintStatus; answerBy: Time },
  now: Date,
) => isOpen(status) && now > new Date(answerBy);

/** The first moment at which a complaint is too old to reopen, and so closes. */
export const closesAt = (resolvedAt: Time) =>
  later(new Date(resolvedAt), REOPEN_DAYS * DAY_MS);

const isPastReopening = ({ resolvedAt }: ComplaintState, now: Date) =>
  resolvedAt !== null && now >= closesAt(resolvedAt);

export function reopenProblem(
  complaint: ComplaintState,
  now: Date,
): ReopenProblem | null {
  if (complaint.reopenedAt !== null) return 'AlreadyReopened';
  if (isOpen(complaint.status)) return 'NotResolved';
  return complaint.status === 'Closed' || isPastReopening(complaint, now)
    ? 'ReopenTimeOver'
    : null;
}

/** A follow-up is what is left when a complaint is answered and cannot be reopened. */
export const needsFollowUp = (complaint: ComplaintState, now: Date) =>
  !isOpen(complaint.status) && reopenProblem(complaint, now) !== null;

export function moveProblem(
  complaint: ComplaintState,
  to: ComplaintStatus,
  by: ComplaintActor,
  now: Date,
): ReopenProblem | 'MoveNotAllowed' | null {
  if (to === 'Reopened' && by === 'Customer')
    return reopenProblem(complaint, now);
  const allowed =
    MOVES[complaint.status][to] === by &&
    (to !== 'Closed' || isPastReopening(complaint, now));
  return allowed ? null : 'MoveNotAllowed';
}

export const supplierMoves = (from: ComplaintStatus) =>
  COMPLAINT_STATUSES.filter(to => MOVES[from][to] === 'Supplier');
