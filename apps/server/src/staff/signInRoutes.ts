import { roleCovers, STAFF_ROLES } from '@smart-gas-meter/domain/wire/staff';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../adapters/database';
import type { MailSender } from '../adapters/mail';
import type { Api } from '../http/api';
import { addressOf, bearerOf } from '../http/caller';
import { notBackOffice } from '../http/access';
import type { Services } from '../services';
import { redeemCode, sendCode } from '../sign-in/codes';
import { signingIn } from '../sign-in/purposes';
import { typedCode } from '../sign-in/schemas';
import { typedIdentifier } from '../users/schemas';
import { requireEmail } from './email';
import { endStaffSession, openStaffSession } from './sessions';
import { staff } from './tables';

async function findMember(db: Queryable, email: string) {
  const [member] = await db.select().from(staff).where(eq(staff.email, email));
  return member;
}

export function signInRoutes(api: Api, services: Services): void {
  const { db, settings } = services;
  /** A stranger meets the same replies and limits as a member, but no mail leaves. */
  const noMail: MailSender = { ...services.mail, send: async () => {} };

  api.post(
    '/backoffice/auth/otp/request',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mails a sign-in code, if the address is of a member of staff',
        body: z.object({ identifier: typedIdentifier }),
        response: { 200: z.object({}) },
      },
    },
    async request => {
      const email = requireEmail(settings, request.body.identifier);
      const member = await findMember(db, email.value);
      await sendCode(
        member ? services : { ...services, mail: noMail },
        signingIn(services, email, addressOf(request), 'staff'),
        email,
        code => ({ kind: 'StaffCode', code }),
      );
      return {};
    },
  );

  api.post(
    '/backoffice/auth/otp/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchanges a code for a staff session',
        body: z.object({ identifier: typedIdentifier, code: typedCode }),
        response: { 200: z.object({ token: z.string() }) },
      },
    },
    request => {
      const email = requireEmail(settings, request.body.identifier);
      const purpose = signingIn(services, email, addressOf(request), 'staff');
      return redeemCode(services, purpose, request.body.code, async tx => {
        const member = await findMember(tx, email.value);
        if (!member) throw notBackOffice();
        return { token: await openStaffSession(services, tx, member.id) };
      });
    },
  );

  api.post(
    '/backoffice/auth/sign-out',
    {
      config: { access: 'backOffice', role: 'Agent', changesNothing: true },
      schema: {
        summary: 'Ends this staff session',
        response: { 200: z.object({}) },
      },
    },
    async request => {
      await endStaffSession(services, bearerOf(request));
      return {};
    },
  );

  api.get(
    '/backoffice/me',
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary: 'Who is calling, and the calls that their role allows',
        response: {
          200: z.object({
            actor: z.string(),
            name: z.string(),
            role: z.enum(STAFF_ROLES),
            mayCall: z.array(z.string()),
          }),
        },
      },
    },
    async ({ actor, actorRole }) => ({
      actor,
      name: (await findMember(db, actor))?.name ?? actor,
      role: actorRole,
      mayCall: api.declaredRoutes
        .filter(({ role }) => role && roleCovers(actorRole, role))
        .map(
          ({ method, url }) => `${method} ${url.replace(/:(\w+)/g, '{$1}')}`,
        ),
    }),
  );
}
