import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { Refusal } from '../http/refusal';
import { countTry, type TryLimit } from '../limits/tries';
import type { Services } from '../services';

/** Limits that must all have room. */
export type Allowance = TryLimit[];

/*
 * A target gets at most 12 + 8 + 4 unused codes a day. Whoever asked for one
 * has 5 guesses at it, since it dies before a wait ends, and all other callers
 * share 30 a day. That makes 24 × 5 + 30 = 150 chances in a million.
 */
const FOR_ANYONE = { inTenMinutes: 5, inADay: 12 };
const FOR_NEW_ADDRESSES = { inTenMinutes: 3, inADay: 8 };
const FOR_LIKELY_OWNER = 4;
const GUESSES_BY_OTHERS = 30;

/** A key that says nothing of whom it counts to someone who reads the table. */
export const privateKey = ({ vault }: Services, what: string, whom: string) =>
  `${what}:${vault.fingerprint(whom).toString('base64url')}`;

export const dailyLimit = (
  services: Services,
  whom: string,
  most: number,
): TryLimit => ({
  key: privateKey(services, 'dailyCodes', whom),
  most,
  windowMs: DAY_MS,
});

export const othersGuessLimit = (services: Services, target: string) =>
  dailyLimit(services, `guesses:${target}`, GUESSES_BY_OTHERS);

/** A stranger can spend the first, but only one code of the second, and none of the third. */
export function allowancesFor(
  services: Services,
  target: string,
  address: string,
  isLikelyOwner: boolean,
): Allowance[] {
  const shared = (whom: string, most: typeof FOR_ANYONE) => [
    {
      key: privateKey(services, 'codes', whom),
      most: most.inTenMinutes,
      windowMs: 10 * MINUTE_MS,
    },
    dailyLimit(services, whom, most.inADay),
  ];
  const fromAddress = {
    key: `codesFrom:${address}`,
    most: services.settings.UNUSED_CODES_PER_HOUR,
    windowMs: HOUR_MS,
  };
  const owners = dailyLimit(services, `owner:${target}`, FOR_LIKELY_OWNER);
  return [
    [fromAddress, ...shared(target, FOR_ANYONE)],
    [
      fromAddress,
      dailyLimit(services, `${address}:${target}`, 1),
      ...shared(`new:${target}`, FOR_NEW_ADDRESSES),
    ],
    ...(isLikelyOwner ? [[fromAddress, owners]] : []),
  ];
}

/**
 * Gives the keys that were counted, to be given back once the code is used: so
 * a street can all sign up, while a flood is soon stopped. An allowance that
 * refuses is rolled back, so a caller who is refused spends nobody's turns.
 */
export async function spendAllowance(
  { db, clock }: Services,
  allowances: Allowance[],
): Promise<string[]> {
  const refusals: Refusal[] = [];
  for (const allowance of allowances) {
    try {
      await db.transaction(async tx => {
        for (const limit of allowance) await countTry({ db: tx, clock }, limit);
      });
      return allowance.map(({ key }) => key);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push(error);
    }
  }
  throw refusals[0] ?? new Error('A code has no allowance');
}
