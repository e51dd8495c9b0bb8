import {
  and,
  eq,
  inArray,
  isNotNull,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { outbox } from '../messages/tables';
import { notices } from '../notices/tables';
import { supplies } from '../supplies/tables';
import { users } from '../users/tables';
import { refuse } from './refusals';
import { complaintEntries, complaints } from './tables';

interface Author {
  supplyId: string;
  account: typeof users.$inferSelect;
}

/** An account is its number, so a customer's complaints follow them to their new one, with any news still to come. */
export async function passComplaintsTo(
  tx: Queryable,
  phone: string,
  { supplyId, account }: Author,
): Promise<void> {
  const theirs = and(
    eq(complaints.userId, account.id),
    eq(complaints.supplyId, supplyId),
  );
  if (!(await tx.$count(complaints, theirs))) return;
  const { createdAt, language } = account;
  await tx
    .insert(users)
    .values({ phone, createdAt, language })
    .onConflictDoNothing();
  const userId = sql`(select id from users where phone = ${phone})`;
  const passed = await tx
    .update(complaints)
    .set({ userId })
    .where(theirs)
    .returning({ id: complaints.id });

  // Their keys are as `tellAuthor` makes them.
  const isAboutThem = (key: SQLWrapper) =>
    inArray(
      sql`split_part(${key}, ':', 2)`,
      passed.map(({ id }) => id),
    );
  await tx
    .delete(notices)
    .where(and(eq(notices.userId, account.id), isAboutThem(notices.onceKey)));
  await tx
    .update(outbox)
    .set({ userId })
    .where(
      and(
        isNotNull(outbox.dueAt),
        eq(outbox.userId, account.id),
        isAboutThem(outbox.key),
      ),
    );
}

async function refuseIfPassedOn(db: Queryable, senderId: string, which: SQL) {
  const [passed] = await db
    .select({ id: complaints.id })
    .from(complaints)
    .innerJoin(supplies, eq(supplies.id, complaints.supplyId))
    .innerJoin(users, eq(users.id, complaints.userId))
    .where(
      and(which, ne(users.id, senderId), eq(users.phone, supplies.mobile)),
    );
  if (passed) throw refuse('ComplaintPassedOn');
}

// The old number may repeat a request whose reply it lost. Only its sender knows
// the request's id, so they are told that it arrived, and nothing more.

export const checkReportNotPassedOn = (
  db: Queryable,
  request: { userId: string; meterId: string; requestId: string },
) =>
  refuseIfPassedOn(
    db,
    request.userId,
    sql`${complaints.supplyId} = ${request.meterId} and ${complaints.requestId} = ${request.requestId}`,
  );

export async function checkEntryNotPassedOn(
  db: Queryable,
  { userId, id, requestId }: { userId: string; id: string; requestId?: string },
): Promise<void> {
  if (!requestId) return;
  await refuseIfPassedOn(
    db,
    userId,
    sql`${complaints.id} = ${id} and exists (select from ${complaintEntries} as entry
      where entry.complaint_id = ${id} and entry.request_id = ${requestId})`,
  );
}
