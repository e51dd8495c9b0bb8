import { readConsumerNumber } from '@smart-gas-meter/domain/consumerNumber';
import { COMPLAINT_STATUSES } from '@smart-gas-meter/domain/wire/complaints';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { invalidInput } from '../http/refusal';
import { pageLimit, pageOf, toPage } from '../http/schemas';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { numberIn } from './reference';
import { refuse } from './refusals';
import {
  anyId,
  category,
  commentRequestSchema,
  optionalNote,
  queuedComplaintSchema,
  status,
} from './schemas';
import { complaints, STAGES } from './tables';
import { addComment, moveComplaint } from './timeline';
import {
  forBackOffice,
  requireComplaint,
  selectComplaints,
  type FullComplaint,
} from './views';

const config = { access: 'backOffice' } as const;
const params = z.object({ id: z.string().describe('The id or the reference') });
const response = { 200: queuedComplaintSchema };

const queueQuery = z.object({
  status: z
    .enum(['Waiting', 'All', ...COMPLAINT_STATUSES])
    .default('Waiting')
    .describe('Waiting is Open, InProgress and Reopened'),
  category: category.optional(),
  overdue: z.stringbool().default(false),
  consumerNumber: z.string().optional(),
  limit: pageLimit,
  cursor: z
    .string()
    .regex(/^\d\.[01]\.\d{1,13}\.\d{1,9}$/, 'must be the nextCursor of a page')
    .optional(),
});
type QueueQuery = z.output<typeof queueQuery>;

function named(idOrReference: string): SQL {
  const id = anyId.safeParse(idOrReference).data;
  if (id) return eq(complaints.id, id);
  const number = numberIn(idOrReference);
  if (number === null) throw refuse('ComplaintNotFound');
  return eq(complaints.number, number);
}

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
  return eq(meters.consumerNumber, reading.consumerNumber);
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

async function listQueue({ db, clock }: Services, query: QueueQuery) {
  const now = clock.now();
  const rows = await selectComplaints(db)
    .where(
      and(
        inStatus(query.status),
        query.category && eq(complaints.category, query.category),
        query.overdue
          ? and(isWaiting, lt(complaints.answerBy, now))
          : undefined,
        query.consumerNumber ? ofConsumer(query.consumerNumber) : undefined,
        query.cursor ? after(query.cursor) : undefined,
      ),
    )
    .orderBy(
      complaints.stage,
      complaints.canWait,
      complaints.answerBy,
      complaints.number,
    )
    .limit(query.limit + 1);
  return toPage(rows, query.limit, row => forBackOffice(row, now), cursorOf);
}

export function backOfficeRoutes(api: Api, services: Services): void {
  const shown = (row: FullComplaint) =>
    forBackOffice(row, services.clock.now());

  api.get(
    '/backoffice/complaints',
    {
      config,
      schema: {
        summary: 'The queue: leaks first, then by the time an answer is due',
        querystring: queueQuery,
        response: { 200: pageOf(queuedComplaintSchema) },
      },
    },
    ({ query }) => listQueue(services, query),
  );

  api.get(
    '/backoffice/complaints/:id',
    {
      config,
      schema: {
        summary: 'A complaint, its history and who to contact',
        params,
        response,
      },
    },
    async ({ params: { id } }) =>
      shown(await requireComplaint(services.db, named(id))),
  );

  api.post(
    '/backoffice/complaints/:id/status',
    {
      config,
      schema: {
        summary: 'Move a complaint on, with a note that its author reads',
        params,
        body: z.object({ status, note: optionalNote }),
        response,
      },
    },
    async ({ params: { id }, body }) =>
      shown(
        await moveComplaint(services, named(id), {
          to: body.status,
          by: 'Supplier',
          note: body.note,
        }),
      ),
  );

  api.post(
    '/backoffice/complaints/:id/comments',
    {
      config,
      schema: {
        summary: 'Reply to the author, leaving the status as it is',
        params,
        body: commentRequestSchema.partial({ requestId: true }),
        response,
      },
    },
    async ({ params: { id }, body }) =>
      shown(await addComment(services, named(id), { ...body, by: 'Supplier' })),
  );
}
