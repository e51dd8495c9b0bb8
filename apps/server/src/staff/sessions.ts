import { createHmac, randomBytes } from 'node:crypto';
import { HOUR_MS, later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Services } from '../services';
import { hashOfSession } from '../sign-in/sessions';
import { staff, staffSessions } from './tables';

const IDLE_LIFE_MS = 30 * MINUTE_MS;
const SHIFT_MS = 9 * HOUR_MS;

/** The back office has no flood limit, so a made-up token must be told apart without a query. */
const tokenFrom = ({ settings }: Services, secret: string) =>
  `${secret}.${createHmac('sha256', settings.BACKOFFICE_KEY).update(secret).digest('base64url')}`;

const isAlive = (now: Date) =>
  sql`(${gt(staffSessions.lastUsedAt, later(now, -IDLE_LIFE_MS))}
    and ${gt(staffSessions.openedAt, later(now, -SHIFT_MS))})`;

const hasToken = (token: string) =>
  eq(staffSessions.tokenHash, hashOfSession(token));

export async function openStaffSession(
  services: Services,
  tx: Queryable,
  staffId: string,
): Promise<string> {
  const token = tokenFrom(services, randomBytes(32).toString('base64url'));
  const now = services.clock.now();
  await tx.insert(staffSessions).values({
    tokenHash: hashOfSession(token),
    staffId,
    openedAt: now,
    lastUsedAt: now,
  });
  return token;
}

/** Read afresh for each request, so that a removal or a new role holds at once. */
export async function findSignedInMember(
  services: Services,
  token: string,
  { isAttended }: { isAttended: boolean },
) {
  const [secret = ''] = token.split('.');
  if (token !== tokenFrom(services, secret)) return undefined;
  const now = services.clock.now();
  const [member] = await services.db
    .select({
      email: staff.email,
      role: staff.role,
      lastUsedAt: staffSessions.lastUsedAt,
    })
    .from(staffSessions)
    .innerJoin(staff, eq(staff.id, staffSessions.staffId))
    .where(and(hasToken(token), isAlive(now)));
  if (member && isAttended && member.lastUsedAt <= later(now, -MINUTE_MS)) {
    await services.db
      .update(staffSessions)
      .set({ lastUsedAt: now })
      .where(hasToken(token));
  }
  return member;
}

export async function endStaffSession({ db }: Services, token: string) {
  await db.delete(staffSessions).where(hasToken(token));
}

export async function dropLapsedSessions({ db, clock }: Services) {
  await db.delete(staffSessions).where(not(isAlive(clock.now())));
}
