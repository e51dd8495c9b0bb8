import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { cursorLike, pageLimit, pageOf, toPage } from '../http/schemas';
import type { Services } from '../services';
import { moveComplaint } from './moving';
import { checkEntryNotPassedOn } from './newMobile';
import { raiseComplaint } from './raising';
import { reviseComplaint } from './revising';
import {
  anyId,
  commentRequestSchema,
  complaintRequestSchema,
  complaintSchema,
  optionalNote,
  revisionRequestSchema,
} from './schemas';
import { complaints } from './tables';
import { addComment, markSeen } from './timeline';
import {
  byAuthor,
  forAuthor,
  requireComplaint,
  selectComplaints,
} from './views';

const config = { access: 'signedIn' } as const;
const params = z.object({ id: anyId });
const response = { 200: complaintSchema };

const listQuery = z.object({
  requestId: anyId.optional(),
  limit: pageLimit,
  cursor: cursorLike(/^\d\.\d{1,9}$/),
});

/** Negated, so that one rising index gives the newest first within each stage. */
const newestFirst = sql`-${complaints.number}`;

function after(cursor: string) {
  const [stage, number] = cursor.split('.');
  return sql`(${complaints.stage}, ${newestFirst}) > (${stage}, ${-Number(number)})`;
}

async function listComplaints(
  { db }: Services,
  userId: string,
  { requestId, limit, cursor }: z.output<typeof listQuery>,
) {
  const rows = await selectComplaints(db)
    .where(
      and(
        eq(complaints.userId, userId),
        requestId ? eq(complaints.requestId, requestId) : undefined,
        cursor ? after(cursor) : undefined,
      ),
    )
    .orderBy(complaints.stage, newestFirst)
    .limit(limit + 1);
  return toPage(rows, limit, forAuthor, row => `${row.stage}.${row.number}`);
}

export function customerRoutes(api: Api, services: Services): void {
  api.post(
    '/complaints',
    {
      config,
      schema: {
        summary: 'Raise a complaint; the same request id gives the same one',
        body: complaintRequestSchema,
        response,
      },
    },
    async ({ userId, body }) =>
      forAuthor(await raiseComplaint(services, { ...body, userId })),
  );

  api.get(
    '/complaints',
    {
      config,
      schema: {
        summary: "The account's complaints: open, then resolved, then closed",
        querystring: listQuery,
        response: { 200: pageOf(complaintSchema) },
      },
    },
    ({ userId, query }) => listComplaints(services, userId, query),
  );

  api.get(
    '/complaints/:id',
    {
      config,
      schema: { summary: 'A complaint and its history', params, response },
    },
    async ({ userId, params: { id } }) =>
      forAuthor(await requireComplaint(services.db, byAuthor(userId, id))),
  );

  api.post(
    '/complaints/:id/reopen',
    {
      config,
      schema: {
        summary: 'Reopen a complaint: once, within 7 days of its resolution',
        params,
        body: z.object({ requestId: anyId.optional(), note: optionalNote }),
        response,
      },
    },
    async ({ userId, params: { id }, body }) => {
      await checkEntryNotPassedOn(services.db, { ...body, userId, id });
      return forAuthor(
        await moveComplaint(services, byAuthor(userId, id), {
          ...body,
          status: 'Reopened',
          by: 'Customer',
        }),
      );
    },
  );

  api.post(
    '/complaints/:id/comments',
    {
      config,
      schema: {
        summary: 'Comment on an open complaint',
        params,
        body: commentRequestSchema,
        response,
      },
    },
    async ({ userId, params: { id }, body }) => {
      await checkEntryNotPassedOn(services.db, { ...body, userId, id });
      return forAuthor(
        await addComment(services, byAuthor(userId, id), {
          ...body,
          by: 'Customer',
        }),
      );
    },
  );

  api.post(
    '/complaints/:id/revisions',
    {
      config,
      schema: {
        summary: 'Correct an open complaint; the timeline keeps what it said',
        params,
        body: revisionRequestSchema,
        response,
      },
    },
    async ({ userId, params: { id }, body }) => {
      await checkEntryNotPassedOn(services.db, { ...body, userId, id });
      return forAuthor(await reviseComplaint(services, { userId, id }, body));
    },
  );

  api.post(
    '/complaints/:id/seen',
    {
      config,
      schema: {
        summary: 'Mark the first entries of the history as read',
        params,
        body: z.object({ entries: z.int32().positive() }),
        response,
      },
    },
    async ({ userId, params: { id }, body: { entries } }) =>
      forAuthor(await markSeen(services.db, byAuthor(userId, id), entries)),
  );
}
