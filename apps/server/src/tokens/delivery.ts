import { randomBytes, randomInt } from 'node:crypto';
import { encodeCommand } from '@smart-gas-meter/domain/meterFrames';
import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { perDatabase } from '../adapters/database';
import { devices } from '../devices/tables';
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
    .selectDistinctOn([creditTokens.deviceId], {
      serial: devices.serial,
      token: creditTokens.token,
    })
    .from(creditTokens)
    .innerJoin(devices, eq(devices.id, creditTokens.deviceId))
    .where(
      and(
        isIssued,
        sql`${creditTokens.deviceId} = any(${sql.placeholder('deviceIds')})`,
      ),
    )
    .orderBy(creditTokens.deviceId, creditTokens.tid)
    .prepare('oldest_issued_tokens'),
);

/**
 * Sends each meter its oldest waiting token; the meter's answer prompts the
 * next. Sending twice is harmless, since a meter answers a repeat with "used".
 */
export async function deliverOldest(
  services: Services,
  deviceIds: string[],
): Promise<void> {
  const oldest = await oldestIssued(services.db).execute({ deviceIds });
  for (const { serial, token } of oldest) sendToken(services, serial, token);
}
