import { readConsumerNumber } from '@smart-gas-meter/domain/consumerNumber';
import { COMPLAINT_STATUSES } from '@smart-gas-meter/domain/wire/complaints';
import { and, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { invalidInput } from '../http/refusal';
import { cursorLike, pageLimit, toPage } from '../http/schemas';
import type { Services } from '../services';
import { category } from './schemas';
import { complaints, STAGES } from './tables';
import { forBackOffice, selectComplaints, type FullComplaint } from './views';

export const queueQuery = z.object({
  status: z
    .enum(['Waiting', 'All', ...COMPLAINT_STATUSES])
    .default('Waiting')
    .describe('Waiting is Open, InProgress and Reopened'),
  category: category.optional(),
  overdue: z.stringbool().default(false),
  consumerNumber: z.string().optional(),
  limit: pageLimit,
  cursor: cursorLike(/^\d\.[01]\.\d{1,13}\.\d{1,9}$/),
});
type QueueQuery = z.output<typeof queueQuery>;

const isWaiting = eq(complaints.stage, STAGES.open);

/** Naming the stage as well lets the queue's index serve every filter. */
function inStatus(wanted: QueueQuery['status']) {
  if (wanted === 'All') return undefined;
  if (wanted === 'Waiting') return isWaiting;
  if (wanted === 'Resolved') return eq(complaints.stage, STAGES.resolved);
  if (wanted === 'Closed') return eq(complaints.stage, STAGES.closed);
  return and(isWaiting, eq(complaints.status, wanted));
}

function ofConsumer(typed: string) {
  const reading = readConsumerNumber(typed);
  if (!reading.ok)
    throw invalidInput('consumerNumber: must be 10 to 12 digits');
  return sql`${complaints.supplyId} in (select id from supplies where consumer_number = ${reading.consumerNumber})`;
}

const cursorOf = (row: FullComplaint) =>
  [row.stage, Number(row.canWait), row.answerBy.getTime(), row.number].join(
    '.',
  );

function after(cursor: string) {
  const [stage, canWait, answerBy, number] = cursor.split('.');
  return sql`(${complaints.stage}, ${complaints.canWait}, ${complaints.answerBy}, ${complaints.number})
    > (${stage}, ${canWait}, ${new Date(Number(answerBy))}, ${number})`;
}

export async function listQueue({ db, clock }: Services, query: QueueQuery) {
  const now = clock.now();
  const order = [
    complaints.stage,
    complaints.canWait,
    complaints.answerBy,
    complaints.number,
  ];
  // The page is cut from the index first, so that only its rows are joined.
  const page = db
    .select({ id: complaints.id })
    .from(complaints)
    .where(
      and(
        inStatus(query.status),
        query.category && eq(complaints.category, query.category),
        query.category && eq(complaints.canWait, query.category !== 'Leak'),
        query.overdue
          ? and(isWaiting, lt(complaints.answerBy, now))
          : undefined,
        query.consumerNumber ? ofConsumer(query.consumerNumber) : undefined,
        query.cursor ? after(query.cursor) : undefined,
      ),
    )
    .orderBy(...order)
    .limit(query.limit + 1);
  const rows = await selectComplaints(db)
    .where(sql`${complaints.id} = any(array${page})`)
    .orderBy(...order);
  return toPage(rows, query.limit, row => forBackOffice(row, now), cursorOf);
}
