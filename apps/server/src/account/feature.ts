import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { deletionRoutes } from './deletionRoutes';
import { users } from '../users/tables';
import { accountSettingsSchema, settingsChangeSchema } from './schemas';
import { userSchema } from '../users/schemas';
import { settingsOnWire, stillThere, userOnWire } from '../users/views';

const config = { access: 'signedIn' } as const;

export const accountFeature: Feature = {
  name: 'account',
  routes(api, services) {
    const { db } = services;
    api.register(async (scope: Api) => deletionRoutes(scope, services));
    const readUser = async (userId: string) =>
      stillThere(await db.select().from(users).where(eq(users.id, userId)));

    api.get(
      '/account',
      {
        config,
        schema: {
          summary: 'The signed-in user',
          response: { 200: userSchema },
        },
      },
      async ({ userId }) => userOnWire(await readUser(userId)),
    );

    api.delete(
      '/account',
      {
        config,
        schema: {
          summary:
            'Deletes the user, links, settings and sessions; payments, statements and complaints stay with the supplier',
          response: { 200: z.object({}) },
        },
      },
      async ({ userId }) => {
        // Each table's foreign key says whether its rows go too or are only detached.
        await db.delete(users).where(eq(users.id, userId));
        return {};
      },
    );

    api.get(
      '/settings',
      {
        config,
        schema: {
          summary: 'Notifications and the low-balance threshold',
          response: { 200: accountSettingsSchema },
        },
      },
      async ({ userId }) => settingsOnWire(await readUser(userId)),
    );

    api.patch(
      '/settings',
      {
        config,
        schema: {
          summary:
            'Changes the settings given; a null threshold follows the plan',
          body: settingsChangeSchema,
          response: { 200: accountSettingsSchema },
        },
      },
      async ({ userId, body }) => {
        const changed = await db
          .update(users)
          .set(body)
          .where(eq(users.id, userId))
          .returning();
        return settingsOnWire(stillThere(changed));
      },
    );
  },
};
