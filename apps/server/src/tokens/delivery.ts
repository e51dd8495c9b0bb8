import { randomBytes, randomInt } from 'node:crypto';
import { encodeCommand } from '@smart-gas-meter/domain/meterFrames';
import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { perDatabase } from '../adapters/database';
import type { Job } from '../feature';
import { meters } from '../registry/tables';
import type { Services } from '../services';
import { creditTokens } from './tables';

export const FIRST_RETRY_MS = 10 * SECOND_MS;
export const TEXT_AFTER_MS = 2 * MINUTE_MS;

/** Naming `delivered_at` lets a query use the small index of undelivered tokens. */
export const isIssued = and(
  isNull(creditTokens.deliveredAt),
  sql`${creditTokens.state} = 'Issued'`,
);

export function sendToken(
  { meterNetwork }: Services,
  serial: string,
  token: string,
): void {
  meterNetwork.send(
    serial,
    encodeCommand({ seq: randomInt(1, 256), nonce: randomBytes(8), token }),
  );
}

const oldestIssued = perDatabase(db =>
  db
    .selectDistinctOn([creditTokens.meterId], {
      serial: meters.serial,
      token: creditTokens.token,
    })
    .from(creditTokens)
    .innerJoin(meters, eq(meters.id, creditTokens.meterId))
    .where(
      and(
        isIssued,
        sql`${creditTokens.meterId} = any(${sql.placeholder('meterIds')})`,
      ),
    )
    .orderBy(creditTokens.meterId, creditTokens.tid)
    .prepare('oldest_issued_tokens'),
);

/**
 * Sends each meter its oldest waiting token; the meter's answer prompts the
 * next. Sending twice is harmless, since a meter answers a repeat with "used".
 */
export async function deliverOldest(
  services: Services,
  meterIds: string[],
): Promise<void> {
  const oldest = await oldestIssued(services.db).execute({ meterIds });
  for (const { serial, token } of oldest) sendToken(services, serial, token);
}

export const deliveryJob: Job<{ meterIds: string[] }> = {
  name: 'deliver-tokens',
  run: (services, { meterIds }) => deliverOldest(services, meterIds),
};
