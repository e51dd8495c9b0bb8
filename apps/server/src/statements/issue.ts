import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Calendar } from '../calendar';
import { readRateBook } from '../plans/rateBook';
import { givenRows, instantOf } from '../adapters/givenRows';
import type { Services } from '../services';
import { composeStatement } from './compose';
import { anyDue, takeDueMonths } from './dueMonths';
import { withMonthFacts } from './monthFacts';
import { monthAfter } from './months';
import { endOf } from './schedule';
import { statements } from './tables';

async function issuePage(tx: Queryable, calendar: Calendar, now: Date) {
  const due = await takeDueMonths(tx, calendar, now);
  if (due.length === 0) return;
  const book = await readRateBook(tx);
  const months = await withMonthFacts(tx, calendar, due);
  await tx
    .insert(statements)
    .values(
      months.map(month => composeStatement(month, { calendar, book, now })),
    );
  await tx.execute(sql`
    update supplies set statement_due_at = ${instantOf('given.due_at')}
    from ${givenRows(due, {
      id: ['uuid', ({ supply }) => supply.id],
      due_at: [
        'bigint',
        ({ month }) => endOf(calendar, monthAfter(month)).getTime(),
      ],
    })}
    where supplies.id = given.id`);
}

/** Issues every statement that is due, a page of meters and one month of each at a time. */
export async function issueStatements(
  { db, calendar, clock }: Services,
  stopping?: AbortSignal,
) {
  const now = clock.now();
  while (!stopping?.aborted && (await anyDue(db, now))) {
    await db.transaction(tx => issuePage(tx, calendar, now));
  }
}
