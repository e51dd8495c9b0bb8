import { MOST_COMMENTS } from '@smart-gas-meter/domain/complaintInput';
import {
  isOpen,
  moveProblem,
  supplierMoves,
} from '@smart-gas-meter/domain/complaintStates';
import type {
  ComplaintActor,
  ComplaintStatus,
} from '@smart-gas-meter/domain/wire/complaints';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { notifyUser } from '../notices/record';
import type { Services } from '../services';
import { users } from '../users/tables';
import { answerByFor } from './answerTime';
import { referenceOf } from './reference';
import { refuse } from './refusals';
import { complaintEntries, complaints } from './tables';
import { requireComplaint, type FullComplaint } from './views';

type ComplaintRow = typeof complaints.$inferSelect;
type NewEntry = Omit<
  typeof complaintEntries.$inferInsert,
  'complaintId' | 'position'
>;

/**
 * Every change is made under the complaint's lock, by a clock read after the
 * lock is held, so of two that race the second sees what the first did.
 */
export function changeComplaint(
  { db, clock }: Services,
  which: SQL,
  change: (tx: Queryable, complaint: ComplaintRow, now: Date) => Promise<void>,
): Promise<FullComplaint> {
  return db.transaction(async tx => {
    // Deleting an account locks the user and then the complaints. The same order cannot deadlock with it.
    const author = tx
      .select({ id: complaints.userId })
      .from(complaints)
      .where(which);
    await tx
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, author))
      .for('key share');
    const [complaint] = await tx
      .select()
      .from(complaints)
      .where(which)
      .for('no key update');
    if (!complaint) throw refuse('ComplaintNotFound');
    await change(tx, complaint, clock.now());
    return requireComplaint(tx, which);
  });
}

export async function addEntry(
  tx: Queryable,
  complaint: ComplaintRow,
  entry: NewEntry,
  changes: Partial<ComplaintRow> = {},
) {
  const position = complaint.entryCount + 1;
  const isNews = entry.by !== 'Customer';
  await tx
    .insert(complaintEntries)
    .values({ ...entry, complaintId: complaint.id, position });
  await tx
    .update(complaints)
    .set({
      ...changes,
      entryCount: position,
      lastNewsEntry: isNews ? position : undefined,
    })
    .where(eq(complaints.id, complaint.id));
  if (!isNews || !complaint.userId) return;
  await notifyUser(
    tx,
    entry.at,
    complaint.userId,
    {
      kind: 'ComplaintChanged',
      complaintId: complaint.id,
      reference: referenceOf(complaint.number),
      status: entry.status,
    },
    `complaint:${complaint.id}:${position}`,
  );
}

function moveNotAllowed(from: ComplaintStatus, to: ComplaintStatus) {
  const moves = supplierMoves(from);
  const advice = moves.length
    ? `It can go to ${moves.join(' or ')}.`
    : 'Only its author can reopen a resolved complaint, and it closes by itself.';
  return refuse(
    'MoveNotAllowed',
    `The complaint is ${from}, so it cannot be set to ${to}. ${advice}`,
  );
}

interface Move {
  to: ComplaintStatus;
  by: ComplaintActor;
  note?: string | null;
}

/** The only way that a complaint's status changes. */
export const moveComplaint = (
  services: Services,
  which: SQL,
  { to, by, note }: Move,
) =>
  changeComplaint(services, which, async (tx, complaint, now) => {
    const problem = moveProblem(complaint, to, by, now);
    if (problem === 'MoveNotAllowed')
      throw moveNotAllowed(complaint.status, to);
    if (problem) throw refuse(problem);
    await addEntry(
      tx,
      complaint,
      { kind: 'Change', status: to, by, at: now, note: note || null },
      {
        status: to,
        ...(to === 'Resolved' && { resolvedAt: now }),
        ...(to === 'Reopened' && {
          resolvedAt: null,
          reopenedAt: now,
          answerBy: answerByFor(services.settings, complaint.category, now),
        }),
      },
    );
  });

/** Refuses one more entry of a kind, given those that the complaint has. */
export function checkRoomFor({ status }: ComplaintRow, earlier: unknown[]) {
  if (!isOpen(status)) throw refuse('ComplaintNotOpen');
  if (earlier.length >= MOST_COMMENTS) throw refuse('TooManyComments');
}

interface Comment {
  by: ComplaintActor;
  note: string;
  requestId?: string;
}

/** A repeat of a request adds nothing, even once the complaint has been resolved. */
export const addComment = (services: Services, which: SQL, comment: Comment) =>
  changeComplaint(services, which, async (tx, complaint, now) => {
    const earlier = await tx
      .select({
        requestId: complaintEntries.requestId,
        note: complaintEntries.note,
      })
      .from(complaintEntries)
      .where(
        and(
          eq(complaintEntries.complaintId, complaint.id),
          eq(complaintEntries.kind, 'Comment'),
          eq(complaintEntries.by, comment.by),
        ),
      );
    const repeated = earlier.find(
      entry => entry.requestId === comment.requestId,
    );
    if (repeated?.note === comment.note) return;
    if (repeated) throw refuse('RequestIdReused');
    checkRoomFor(complaint, earlier);
    await addEntry(tx, complaint, {
      ...comment,
      kind: 'Comment',
      status: complaint.status,
      at: now,
    });
  });

/** The phone says how many entries it showed, so one that came meanwhile stays unread. */
export async function markSeen(db: Queryable, which: SQL, entries: number) {
  await db
    .update(complaints)
    .set({
      lastSeenEntry: sql`greatest(${complaints.lastSeenEntry}, least(${entries}, ${complaints.entryCount}))`,
    })
    .where(which);
  return requireComplaint(db, which);
}
