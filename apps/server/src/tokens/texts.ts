import { creditPosition } from '@smart-gas-meter/domain/creditPosition';
import { HOUR_MS, later } from '@smart-gas-meter/domain/time';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { creditColumns, creditView } from '../ledger/creditView';
import { queueMessages, withdrawMessages } from '../messages/outbox';
import type { Services } from '../services';
import { meters } from '../supplies/tables';
import { isIssued } from './delivery';
import { creditTokens, type TokenRow } from './tables';
import { tokenView } from './tokenView';

const AT_ONCE = 500;

const keyOf = (tokenId: string) => `token:${tokenId}`;

/** Leaves out those that their meter's lifetime total shows to have been keyed in. */
async function stillWaiting(tx: Queryable, ids: string[], now: Date) {
  const rows = await tx
    .select({ token: creditTokens, meter: creditColumns })
    .from(creditTokens)
    .innerJoin(meters, eq(meters.id, creditTokens.supplyId))
    .where(inArray(creditTokens.id, ids))
    .orderBy(creditTokens.tid);
  return rows.filter(({ token, meter }) => {
    const { places } = creditPosition({
      views: [creditView(meter, now)],
      tokens: [tokenView({ token, serial: meter.serial })],
    });
    return places[token.id] === 'Waiting';
  });
}

async function queueSome(services: Services, tx: Queryable): Promise<number> {
  const now = services.clock.now();
  // A time far ahead was set by a clock that has since been put right.
  const { rows } = await tx.execute<{ id: string }>(sql`
    with due as materialized (
      select id from credit_tokens
      where ${isIssued} and (text_at <= ${now} or text_at > ${later(now, HOUR_MS)})
      order by tid limit ${AT_ONCE} for no key update skip locked
    )
    update credit_tokens set text_at = null
    from due where credit_tokens.id = due.id
    returning credit_tokens.id`);
  if (rows.length === 0) return 0;
  const ids = rows.map(({ id }) => id);
  const waiting = await stillWaiting(tx, ids, now);
  await queueMessages(
    services,
    tx,
    waiting.map(
      ({
        token: { id, supplyId, token, reference, amount },
        meter: { serial },
      }) => ({
        key: keyOf(id),
        to: { supplyId },
        content: { kind: 'TokenWaiting', token, serial, reference, amount },
      }),
    ),
  );
  return rows.length;
}

/** Whoever is at home can key the digits in, even if the payer has closed the receipt. */
export async function textWaitingTokens(services: Services): Promise<void> {
  let queued: number;
  do queued = await services.db.transaction(tx => queueSome(services, tx));
  while (queued === AT_ONCE);
}

/** Call it with the rows of tokens that have just stopped waiting. Most never had a text queued. */
export const withdrawTexts = (
  tx: Queryable,
  tokens: Pick<TokenRow, 'id' | 'textAt'>[],
) =>
  withdrawMessages(
    tx,
    tokens.filter(({ textAt }) => !textAt).map(({ id }) => keyOf(id)),
  );
