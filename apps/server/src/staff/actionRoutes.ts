import type { StaffAction } from '@smart-gas-meter/domain/wire/staff';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import {
  instantText,
  pageLimit,
  pageOf,
  storableText,
  toPage,
} from '../http/schemas';
import type { Services } from '../services';
import { actionOutcomes, actions } from './tables';

const actionSchema = z.object({
  at: instantText,
  by: z.string(),
  what: z.string(),
  call: z.string(),
  subject: z.string().nullable(),
  record: z.string().nullable(),
  why: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  outcome: z.enum(['Done', 'Refused', 'Unknown']),
  refusal: z.string().nullable(),
}) satisfies z.ZodType<StaffAction>;

function outcomeOf(status?: number): StaffAction['outcome'] {
  if (status === undefined || status >= 500) return 'Unknown';
  return status >= 400 ? 'Refused' : 'Done';
}

export function actionRoutes(api: Api, { db }: Services): void {
  api.get(
    '/backoffice/actions',
    {
      config: { access: 'backOffice', role: 'Admin' },
      schema: {
        summary: 'Who changed what, and why, newest first',
        querystring: z.object({
          by: storableText.trim().toLowerCase().optional(),
          subject: storableText.trim().optional(),
          limit: pageLimit,
          cursor: z.coerce.number().int().positive().optional(),
        }),
        response: { 200: pageOf(actionSchema) },
      },
    },
    async ({ query: { by, subject, cursor, limit } }) => {
      const rows = await db
        .select({ action: actions, outcome: actionOutcomes })
        .from(actions)
        .leftJoin(actionOutcomes, eq(actionOutcomes.actionId, actions.id))
        .where(
          and(
            by ? eq(actions.by, by) : undefined,
            subject ? eq(actions.subject, subject) : undefined,
            cursor ? lt(actions.id, cursor) : undefined,
          ),
        )
        .orderBy(desc(actions.id))
        .limit(limit + 1);
      return toPage(
        rows,
        limit,
        ({ action, outcome }) => ({
          ...action,
          at: action.at.toISOString(),
          outcome: outcomeOf(outcome?.status),
          refusal: outcome?.refusal ?? null,
          record: outcome?.record ?? null,
        }),
        ({ action }) => String(action.id),
      );
    },
  );
}
