import { randomInt } from 'node:crypto';
import { later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import {
  CODE_DIGITS,
  CODE_LIFE_MINUTES,
} from '@smart-gas-meter/domain/wire/account';
import { and, eq, exists, gt } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { Refusal } from '../http/refusal';
import { countTry, type TryLimit } from '../limits/tries';
import type { Services } from '../services';
import type { MessageContent } from '../messages/kinds';
import { sendNow } from '../messages/send';
import type { Contact } from '../users/identifier';
import { countGuess, forgetGuesses } from './lockout';
import { countIfForeign, giveBackTurns } from './sendingLimits';
import { oneTimeCodes } from './tables';

export interface CodePurpose {
  /** What a code proves and for whom; it is worthless for any other subject. */
  subject: string;
  /** Counted in order, so that a caller who is refused spends nobody else's turns. */
  limits: TryLimit[];
}

function storedForm({ vault }: Services, subject: string, code: string) {
  const row = {
    subject: vault.fingerprint(subject),
    codeHash: vault.fingerprint(`${subject}:${code}`),
  };
  const ofSubject = eq(oneTimeCodes.subject, row.subject);
  const isThisCode = and(ofSubject, eq(oneTimeCodes.codeHash, row.codeHash));
  return { row, ofSubject, isThisCode };
}

export async function sendCode(
  services: Services,
  { subject, limits }: CodePurpose,
  to: Contact,
  messageWith: (code: string) => MessageContent,
  language?: string | null,
): Promise<void> {
  const { db, clock, settings, log } = services;
  for (const limit of limits) await countTry(services, limit);
  await countIfForeign(services, to);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const { row, isThisCode } = storedForm(services, subject, code);
  await db.insert(oneTimeCodes).values({
    ...row,
    expiresAt: later(clock.now(), CODE_LIFE_MINUTES * MINUTE_MS),
  });
  try {
    await sendNow(services, to, messageWith(code), language);
  } catch (err) {
    log.error({ err }, 'A code could not be sent');
    await db.delete(oneTimeCodes).where(isThisCode);
    await giveBackTurns(services, limits);
    throw new Refusal(
      503,
      'CodeNotSent',
      'We could not send the code. Try again shortly.',
    );
  }
}

/**
 * Does `work` if the code is right, in the transaction that spends it and the
 * subject's other codes. If `work` throws, the code can be used again.
 */
export async function redeemCode<Result>(
  services: Services,
  { subject, limits }: CodePurpose,
  code: string,
  work: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const ifWrong = await countGuess(services, subject);
  const { row, ofSubject, isThisCode } = storedForm(services, subject, code);
  const isAlive = gt(oneTimeCodes.expiresAt, services.clock.now());
  const result = await services.db.transaction(async tx => {
    const match = tx
      .select()
      .from(oneTimeCodes)
      .where(and(isThisCode, isAlive));
    const spent = await tx
      .delete(oneTimeCodes)
      .where(and(ofSubject, exists(match)))
      .returning();
    // Of two requests with the right code, only one deletes its row.
    if (!spent.some(({ codeHash }) => codeHash.equals(row.codeHash)))
      throw ifWrong;
    return work(tx);
  });
  await forgetGuesses(services, subject);
  await giveBackTurns(services, limits);
  return result;
}
