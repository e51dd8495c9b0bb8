import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@smart-gas-meter/domain/time';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { perDatabase, type Queryable } from '../adapters/database';
import { meterNotFound, notSignedIn } from '../http/refusal';
import { meterLinks } from '../supplies/tables';
import type { Services } from '../services';
import { sessions } from './tables';

export const SESSION_LIFE_MS = 90 * DAY_MS;
/** Use is written down this rarely, so that most reads write nothing. */
const RENEW_AFTER_MS = HOUR_MS;

export const hashOfSession = (token: string) => hash('sha256', token, 'buffer');

const anyId = z.guid();

/** Null matches no row, where text that is not an id would fail the query. */
const idOrNull = (text: string) => anyId.safeParse(text).data ?? null;

export async function openSession(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashOfSession(token), userId, lastUsedAt: now });
  return token;
}

const findSession = perDatabase(db =>
  db
    .select({
      userId: sessions.userId,
      lastUsedAt: sessions.lastUsedAt,
      linkedMeterId: meterLinks.supplyId,
    })
    .from(sessions)
    .leftJoin(
      meterLinks,
      and(
        eq(meterLinks.userId, sessions.userId),
        eq(meterLinks.supplyId, sql.placeholder('meterId')),
      ),
    )
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

/** Refuses a session that is missing or has lapsed, and renews one that is in use. */
async function requireSession(
  { db, clock }: Services,
  token: string,
  meterId: string | null,
) {
  if (!token) throw notSignedIn();
  const tokenHash = hashOfSession(token);
  const [session] = await findSession(db).execute({
    tokenHash,
    meterId,
  });
  if (!session) throw notSignedIn();
  const now = clock.now();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= SESSION_LIFE_MS) throw notSignedIn();
  if (idleMs >= RENEW_AFTER_MS) {
    await db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session;
}

/** The id of the user who holds this session token. */
export const requireUser = async (
  services: Services,
  token: string,
): Promise<string> => (await requireSession(services, token, null)).userId;

/** The same, if that user is linked to the meter. */
export async function requireLink(
  services: Services,
  token: string,
  meterId: string,
): Promise<string> {
  const session = await requireSession(services, token, idOrNull(meterId));
  if (!session.linkedMeterId) throw meterNotFound();
  return session.userId;
}
