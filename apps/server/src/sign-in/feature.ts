import { later } from '@smart-gas-meter/domain/time';
import { eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import { userOnWire } from '../users/views';
import type { Queryable } from '../adapters/database';
import type { Feature } from '../feature';
import { addressOf, bearerOf } from '../http/caller';
import type { Services } from '../services';
import { redeemCode, sendCode, type CodePurpose } from './codes';
import { requireContact, type Contact } from '../users/identifier';
import { signedInSchema, typedCode } from './schemas';
import { typedIdentifier } from '../users/schemas';
import { addressLimit, burstLimit, dailyLimit } from './sendingLimits';
import { hashOfSession, openSession, SESSION_LIFE_MS } from './sessions';
import { oneTimeCodes, sessions } from './tables';
import { languageOf } from '../users/language';
import { users } from '../users/tables';

function signingIn(
  services: Services,
  { value }: Contact,
  address: string,
): CodePurpose {
  const subject = `signIn:${value}`;
  return {
    subject,
    limits: [
      addressLimit(services, address),
      burstLimit(services, subject),
      dailyLimit(services, subject),
    ],
  };
}

/** The first correct code creates the account. */
async function signIn(tx: Queryable, { kind, value }: Contact, now: Date) {
  const [user] = await tx
    .insert(users)
    .values({ [kind]: value, createdAt: now })
    .onConflictDoUpdate({ target: users[kind], set: { name: users.name } })
    .returning();
  if (!user) throw new Error('An upsert gave no row');
  return { token: await openSession(tx, user.id, now), user: userOnWire(user) };
}

export const signInFeature: Feature = {
  name: 'sign-in',
  routes(api, services) {
    api.post(
      '/auth/otp/request',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Sends a sign-in code, whether or not the account exists',
          body: z.object({ identifier: typedIdentifier }),
          response: { 200: z.object({}) },
        },
      },
      async request => {
        const contact = requireContact(
          services.settings,
          request.body.identifier,
        );
        const purpose = signingIn(services, contact, addressOf(request));
        await sendCode(
          services,
          purpose,
          contact,
          code => ({ kind: 'SignInCode', code }),
          await languageOf(services.db, contact),
        );
        return {};
      },
    );

    api.post(
      '/auth/otp/verify',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Exchanges a code for a session',
          body: z.object({ identifier: typedIdentifier, code: typedCode }),
          response: { 200: signedInSchema },
        },
      },
      request => {
        const contact = requireContact(
          services.settings,
          request.body.identifier,
        );
        const purpose = signingIn(services, contact, addressOf(request));
        return redeemCode(services, purpose, request.body.code, tx =>
          signIn(tx, contact, services.clock.now()),
        );
      },
    );

    api.post(
      '/auth/sign-out',
      {
        config: { access: 'signedIn' },
        schema: {
          summary: 'Ends this session',
          response: { 200: z.object({}) },
        },
      },
      async request => {
        await services.db
          .delete(sessions)
          .where(eq(sessions.tokenHash, hashOfSession(bearerOf(request))));
        return {};
      },
    );
  },
  async sweep({ db, clock }) {
    const now = clock.now();
    await db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, now));
    await db
      .delete(sessions)
      .where(lte(sessions.lastUsedAt, later(now, -SESSION_LIFE_MS)));
  },
};
