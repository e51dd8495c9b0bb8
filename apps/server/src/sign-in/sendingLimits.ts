import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import { getCountryCallingCode } from 'libphonenumber-js/mobile';
import { tryCounts } from '../limits/tables';
import { countTry, type TryLimit } from '../limits/tries';
import type { Services } from '../services';
import type { Contact } from '../users/identifier';

const UNUSED_IN_TEN_MINUTES = 6;
const UNUSED_IN_A_DAY = 30;

/** A key that says nothing of whom it counts to someone who reads the table. */
export const privateKey = ({ vault }: Services, what: string, whom: string) =>
  `${what}:${vault.fingerprint(whom).toString('base64url')}`;

export const burstLimit = (services: Services, target: string): TryLimit => ({
  key: privateKey(services, 'codes', target),
  most: UNUSED_IN_TEN_MINUTES,
  windowMs: 10 * MINUTE_MS,
});

/** It also bounds a day's guesses, since each code dies before a lockout ends. */
export const dailyLimit = (services: Services, target: string): TryLimit => ({
  key: privateKey(services, 'dailyCodes', target),
  most: UNUSED_IN_A_DAY,
  windowMs: DAY_MS,
});

export const addressLimit = (
  { settings }: Services,
  address: string,
): TryLimit => ({
  key: `codesFrom:${address}`,
  most: settings.UNUSED_CODES_PER_HOUR,
  windowMs: HOUR_MS,
});

/** Texts to dear foreign numbers are a known way to run up a sender's bill, so all share one limit. */
export async function countIfForeign(
  services: Services,
  { kind, value }: Contact,
): Promise<void> {
  const { PHONE_COUNTRY, FOREIGN_CODES_PER_HOUR } = services.settings;
  const home = `+${getCountryCallingCode(PHONE_COUNTRY)}`;
  if (kind !== 'phone' || value.startsWith(home)) return;
  await countTry(services, {
    key: 'foreignCodes',
    most: FOREIGN_CODES_PER_HOUR,
    windowMs: HOUR_MS,
  });
}

/**
 * Only unused codes count, so a street behind one address can all sign up and
 * a household can all link one meter, while a flood is soon stopped.
 */
export async function giveBackTurns(
  { db }: Services,
  limits: TryLimit[],
): Promise<void> {
  for (const { key, most } of limits) {
    await db
      .update(tryCounts)
      .set({ tries: sql`least(${tryCounts.tries}, ${most}) - 1` })
      .where(and(eq(tryCounts.key, key), gt(tryCounts.tries, 0)));
  }
}
