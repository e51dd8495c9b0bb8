import { eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { pageOf } from '../http/schemas';
import type { Services } from '../services';
import { moveComplaint, takeComplaint } from './moving';
import { listQueue, queueQuery } from './queue';
import { numberIn } from './reference';
import { refuse } from './refusals';
import {
  anyId,
  commentRequestSchema,
  optionalNote,
  queuedComplaintSchema,
  status,
} from './schemas';
import { complaints } from './tables';
import { addComment } from './timeline';
import { forBackOffice, requireComplaint, type FullComplaint } from './views';

const config = { access: 'backOffice', role: 'Agent' } as const;
const params = z.object({ id: z.string().describe('The id or the reference') });
const response = { 200: queuedComplaintSchema };

const seenEntries = z
  .int32()
  .positive()
  .optional()
  .describe('The length of the history as read; refused if it has grown since');

function named(idOrReference: string): SQL {
  const id = anyId.safeParse(idOrReference).data;
  if (id) return eq(complaints.id, id);
  const number = numberIn(idOrReference);
  if (number === null) throw refuse('ComplaintNotFound');
  return eq(complaints.number, number);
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
    '/backoffice/complaints/:id/take',
    {
      config,
      schema: {
        summary: "Take a complaint and start work, which ends a leak's pages",
        params,
        body: z.object({
          seenEntries,
          from: z.string().optional().describe('Its takenBy, to take it over'),
        }),
        response,
      },
    },
    async ({ params: { id }, body, actor: staff }) =>
      shown(await takeComplaint(services, named(id), { ...body, staff })),
  );

  api.post(
    '/backoffice/complaints/:id/status',
    {
      config,
      schema: {
        summary: 'Move a complaint on, with a note that its author reads',
        params,
        body: z.object({
          status,
          note: optionalNote,
          requestId: anyId.optional(),
          seenEntries,
        }),
        response,
      },
    },
    async ({ params: { id }, body, actor: staff }) =>
      shown(
        await moveComplaint(services, named(id), {
          ...body,
          by: 'Supplier',
          staff,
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
        body: commentRequestSchema
          .partial({ requestId: true })
          .extend({ seenEntries }),
        response,
      },
    },
    async ({ params: { id }, body, actor: staff }) =>
      shown(
        await addComment(services, named(id), {
          ...body,
          by: 'Supplier',
          staff,
        }),
      ),
  );
}
