import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import { LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import { eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import { userOnWire } from '../users/views';
import type { Queryable } from '../adapters/database';
import type { Feature } from '../feature';
import { addressOf, bearerOf } from '../http/caller';
import type { Services } from '../services';
import { redeemCode, sendCode } from './codes';
import { requireContact, type Contact } from '../users/identifier';
import {
  codeRequestSchema,
  codeSentSchema,
  signedInSchema,
  typedCode,
} from './schemas';
import { noteAddress, provingAccount } from './purposes';
import { signOutFinishedReviewer } from './reviewer';
import { addCeilingGauge } from './textCeiling';
import { hashOfSession, openSession, SESSION_LIFE_MS } from './sessions';
import { oneTimeCodes, sessions } from './tables';
import { languageOf } from '../users/language';
import { users } from '../users/tables';

async function readRequest(
  services: Services,
  address: string,
  { identifier, callerId }: z.output<typeof codeRequestSchema>,
) {
  const contact = requireContact(services.settings, identifier);
  const caller = { address, callerId };
  return {
    contact,
    purpose: await provingAccount(services, 'signIn', contact, caller),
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
    addCeilingGauge(services);
    api.post(
      '/auth/otp/request',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Sends a sign-in code, whether or not the account exists',
          body: codeRequestSchema.extend({
            language: z.enum(LANGUAGES).optional(),
          }),
          response: { 200: codeSentSchema },
        },
      },
      async request => {
        const { contact, purpose } = await readRequest(
          services,
          addressOf(request),
          request.body,
        );
        return sendCode(
          services,
          purpose,
          contact,
          code => ({ kind: 'SignInCode', code }),
          request.body.language ?? (await languageOf(services.db, contact)),
        );
      },
    );

    api.post(
      '/auth/otp/verify',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Exchanges a code for a session',
          body: codeRequestSchema.extend({ code: typedCode }),
          response: { 200: signedInSchema },
        },
      },
      async request => {
        const address = addressOf(request);
        const { contact, purpose } = await readRequest(
          services,
          address,
          request.body,
        );
        return redeemCode(services, purpose, request.body.code, async tx => {
          const session = await signIn(tx, contact, services.clock.now());
          await noteAddress(services, tx, session.user.id, address);
          return session;
        });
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
  async sweep(services) {
    const { db, clock } = services;
    const now = clock.now();
    await signOutFinishedReviewer(services);
    // Kept for a day, so that an expired code is not called incorrect.
    await db
      .delete(oneTimeCodes)
      .where(lte(oneTimeCodes.expiresAt, later(now, -DAY_MS)));
    await db
      .delete(sessions)
      .where(lte(sessions.lastUsedAt, later(now, -SESSION_LIFE_MS)));
  },
};
