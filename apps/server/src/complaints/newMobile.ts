import { and, eq, inArray, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { outbox } from '../messages/tables';
import { notices } from '../notices/tables';
import { users } from '../users/tables';
import { complaints } from './tables';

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
