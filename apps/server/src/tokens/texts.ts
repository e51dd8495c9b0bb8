import type { Money } from '@smart-gas-meter/domain/money';
import { HOUR_MS, later } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { waitingCredit } from '../ledger/totals';
import { queueMessages, withdrawMessages } from '../messages/outbox';
import type { Services } from '../services';
import { isIssued } from './delivery';
import type { TokenRow } from './tables';

const AT_ONCE = 500;

type DueText = Pick<
  TokenRow,
  'id' | 'supplyId' | 'token' | 'reference' | 'amount'
> & { serial: string; waiting: Money };

const keyOf = (tokenId: string) => `token:${tokenId}`;

async function queueSome(services: Services, tx: Queryable): Promise<number> {
  const now = services.clock.now();
  // A time far ahead was set by a clock that has since been put right.
  const { rows } = await tx.execute<DueText>(sql`
    with due as materialized (
      select id from credit_tokens
      where ${isIssued} and (text_at <= ${now} or text_at > ${later(now, HOUR_MS)})
      order by tid limit ${AT_ONCE} for no key update skip locked
    )
    update credit_tokens set text_at = null
    from due, meters
    where credit_tokens.id = due.id and meters.id = credit_tokens.supply_id
    returning credit_tokens.id, meters.id as "supplyId", token, serial, reference, amount,
      ${waitingCredit} as waiting`);
  await queueMessages(
    services,
    tx,
    rows
      // With nothing waiting, the meter's lifetime total shows that it was keyed in.
      .filter(({ waiting }) => waiting > 0)
      .map(({ id, supplyId, token, serial, reference, amount }) => ({
        key: keyOf(id),
        to: { supplyId },
        content: { kind: 'TokenWaiting', token, serial, reference, amount },
      })),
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
