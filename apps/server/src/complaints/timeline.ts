import { MOST_COMMENTS } from '@smart-gas-meter/domain/complaintInput';
import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import type { ComplaintActor } from '@smart-gas-meter/domain/wire/complaints';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Services } from '../services';
import { users } from '../users/tables';
import { pageStaff } from './paging';
import { refuse } from './refusals';
import { complaintEntries, complaints } from './tables';
import { tellAuthor } from './tellAuthor';
import { requireComplaint, type FullComplaint } from './views';

type ComplaintRow = typeof complaints.$inferSelect;
type NewEntry = Omit<
  typeof complaintEntries.$inferInsert,
  'complaintId' | 'position'
>;

/** What a caller says so that its change is made once, and on the facts that it saw. */
export interface Safeguards {
  requestId?: string;
  /** The length of the history that the caller has read. */
  seenEntries?: number;
}

export interface Writing extends Safeguards {
  by: ComplaintActor;
  staff?: string;
  note?: string | null;
}

async function lockComplaint(tx: Queryable, which: SQL) {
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
  return complaint;
}

async function isRepeat(
  tx: Queryable,
  { id, emptyCorrections }: ComplaintRow,
  { requestId, note }: Partial<Writing>,
) {
  if (!requestId) return false;
  if (!note && emptyCorrections.includes(requestId)) return true;
  const [made] = await tx
    .select({ note: complaintEntries.note })
    .from(complaintEntries)
    .where(
      and(
        eq(complaintEntries.complaintId, id),
        eq(complaintEntries.requestId, requestId),
      ),
    );
  if (made && note && note !== made.note) throw refuse('RequestIdReused');
  return made !== undefined;
}

/**
 * Every change is made under the complaint's lock, by a clock read after the
 * lock is held, so of two that race the second sees what the first did. A
 * repeat of a request changes nothing, whatever has happened since.
 */
export function changeComplaint(
  services: Services,
  which: SQL,
  request: Partial<Writing>,
  change: (tx: Queryable, complaint: ComplaintRow, now: Date) => Promise<void>,
): Promise<FullComplaint> {
  return services.db.transaction(async tx => {
    const complaint = await lockComplaint(tx, which);
    if (!(await isRepeat(tx, complaint, request))) {
      const { seenEntries = complaint.entryCount } = request;
      if (seenEntries !== complaint.entryCount)
        throw refuse('ComplaintChanged');
      await change(tx, complaint, services.clock.now());
    }
    const changed = await requireComplaint(tx, which);
    await pageStaff(services, tx, changed, complaint);
    if (changed.entryCount > complaint.entryCount)
      await tellAuthor(services, tx, changed);
    return changed;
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
}

/** Each side has a limit of its own for each kind, so the author's cannot silence the supplier. */
export async function checkRoomFor(
  tx: Queryable,
  { id, status }: ComplaintRow,
  { kind, by }: Pick<NewEntry, 'kind' | 'by'>,
) {
  if (!isOpen(status)) throw refuse('ComplaintNotOpen');
  const alike = and(
    eq(complaintEntries.complaintId, id),
    eq(complaintEntries.kind, kind),
    eq(complaintEntries.by, by),
  );
  if ((await tx.$count(complaintEntries, alike)) >= MOST_COMMENTS)
    throw refuse('TooManyComments');
}

export const addComment = (services: Services, which: SQL, comment: Writing) =>
  changeComplaint(services, which, comment, async (tx, complaint, at) => {
    const { status } = complaint;
    const entry = { ...comment, kind: 'Comment', status, at } as const;
    await checkRoomFor(tx, complaint, entry);
    await addEntry(tx, complaint, entry);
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
