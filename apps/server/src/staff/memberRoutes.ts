import {
  STAFF_ROLES,
  type StaffMember,
} from '@smart-gas-meter/domain/wire/staff';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { instantText, storableText } from '../http/schemas';
import type { Services } from '../services';
import { typedIdentifier } from '../users/schemas';
import { requireEmail } from './email';
import { staff } from './tables';

const config = { access: 'backOffice', role: 'Admin' } as const;

const memberSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(STAFF_ROLES),
  addedAt: instantText,
}) satisfies z.ZodType<StaffMember>;

function viewOf(member?: typeof staff.$inferSelect): StaffMember {
  if (member) return { ...member, addedAt: member.addedAt.toISOString() };
  throw new Refusal(404, 'StaffNotFound', 'There is no such member of staff.');
}

export function memberRoutes(api: Api, { db, clock, settings }: Services) {
  api.get(
    '/backoffice/staff',
    {
      config,
      schema: {
        summary: 'All members of staff, by name',
        response: { 200: z.object({ items: z.array(memberSchema) }) },
      },
    },
    async () => ({
      items: (await db.select().from(staff).orderBy(staff.name)).map(viewOf),
    }),
  );

  api.post(
    '/backoffice/staff',
    {
      config,
      schema: {
        summary: 'Add a member of staff, or change their name or role',
        body: z.object({
          email: typedIdentifier,
          name: storableText.trim().min(1).max(100),
          role: z.enum(STAFF_ROLES),
        }),
        response: { 200: memberSchema },
      },
    },
    async ({ body: { email, name, role } }) => {
      const [member] = await db
        .insert(staff)
        .values({
          email: requireEmail(settings, email).value,
          name,
          role,
          addedAt: clock.now(),
        })
        .onConflictDoUpdate({ target: staff.email, set: { name, role } })
        .returning();
      return viewOf(member);
    },
  );

  api.delete(
    '/backoffice/staff/:id',
    {
      config,
      schema: {
        summary: 'Remove a member of staff, and end their sessions',
        params: z.object({ id: z.guid() }),
        response: { 200: memberSchema },
      },
    },
    async ({ params }) => {
      const [member] = await db
        .delete(staff)
        .where(eq(staff.id, params.id))
        .returning();
      return viewOf(member);
    },
  );
}
