import { sql } from 'drizzle-orm';
import type { Services } from '../services';
import { deliverOldest, isIssued } from './delivery';

const RESENDS_AT_ONCE = 1_000;

/**
 * A meter that comes back reports, which prompts delivery at once. This is for
 * messages lost while it stayed connected, so the gaps grow with the wait.
 * A time beyond the longest gap was set by a clock that has since been put right.
 */
export async function resendDueTokens(services: Services): Promise<void> {
  const { db, clock, meterNetwork } = services;
  while (meterNetwork.isConnected()) {
    const now = sql`${clock.now()}::timestamptz`;
    const { rows } = await db.execute<{ deviceId: string }>(sql`
      with due as materialized (
        select id from credit_tokens
        where ${isIssued} and (send_at <= ${now} or send_at > ${now} + interval '2 hours')
        limit ${RESENDS_AT_ONCE} for no key update skip locked
      )
      update credit_tokens set send_at = ${now} + least(
        interval '1 hour', greatest(interval '30 seconds', (${now} - issued_at) / 4))
      from due where credit_tokens.id = due.id
      returning device_id as "deviceId"`);
    await deliverOldest(
      services,
      rows.map(row => row.deviceId),
    );
    if (rows.length < RESENDS_AT_ONCE) return;
  }
}
