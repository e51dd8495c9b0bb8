import type { LedgerPlace } from '@smart-gas-meter/domain/wire/ledger';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { recordEntries } from '../ledger/recordEntries';
import { isIssued } from './delivery';
import { creditOf, deliveryEntry, type Reason } from './entries';
import { creditTokens, type TokenFailure } from './tables';
import { withdrawTexts } from './texts';

// The ways in which a token ends without its meter's signature.

/** Counts a token as on its meter, on the word of a member of staff. */
export async function closeToken(
  tx: Queryable,
  tokenId: string,
  reason: Omit<Reason, 'cause'>,
): Promise<void> {
  const closed = await tx
    .update(creditTokens)
    .set({
      state: 'ClosedByStaff',
      deliveredAt: reason.at,
      failure: null,
      closingNote: reason.note,
    })
    .where(and(eq(creditTokens.id, tokenId), isNull(creditTokens.deliveredAt)))
    .returning();
  await withdrawTexts(tx, closed);
  await recordEntries(
    tx,
    closed.map(token =>
      deliveryEntry(token, { ...reason, cause: 'ClosedByStaff' }),
    ),
  );
}

/** A waiting token is no longer sent, texted or given to phones. */
export async function stopToken(
  tx: Queryable,
  tokenId: string,
  failure: TokenFailure,
): Promise<void> {
  const stopped = await tx
    .update(creditTokens)
    .set({ state: 'Failed', failure })
    .where(and(eq(creditTokens.id, tokenId), isIssued))
    .returning();
  await withdrawTexts(tx, stopped);
}

/** Sends a token's credit elsewhere, once. If the token has reached its meter meanwhile, the supplier bears the loss. */
export async function withdrawToken(
  tx: Queryable,
  tokenId: string,
  to: LedgerPlace,
  reason: Reason,
): Promise<void> {
  const withdrawn = await tx
    .update(creditTokens)
    .set({ withdrawnTo: to })
    .where(and(eq(creditTokens.id, tokenId), isNull(creditTokens.withdrawnTo)))
    .returning();
  await withdrawTexts(tx, withdrawn);
  await recordEntries(
    tx,
    withdrawn.map(token => ({
      ...creditOf(token),
      ...reason,
      from: token.deliveredAt ? 'WrittenOff' : 'Waiting',
      to,
      causeKey: `withdrawn:${token.id}`,
    })),
  );
}
