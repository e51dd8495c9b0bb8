import { later } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import { afterCommit, perDatabase, type Queryable } from '../adapters/database';
import { recordEntries, type NewEntry } from '../ledger/recordEntries';
import type { Services } from '../services';
import { FIRST_RETRY_MS, sendToken, TEXT_AFTER_MS } from './delivery';
import { creditOf, type Reason } from './entries';
import { creditTokens, type TokenRow } from './tables';

export type NewToken = Pick<
  TokenRow,
  | 'supplyId'
  | 'deviceId'
  | 'paymentId'
  | 'paidAt'
  | 'reference'
  | 'amount'
  | 'currency'
  | 'creditTotalBefore'
  | 'tid'
  | 'token'
  | 'credited'
> & { serial: string };

const value = sql.placeholder;

const insertToken = perDatabase(db =>
  db
    .insert(creditTokens)
    .values({
      supplyId: value('supplyId'),
      deviceId: value('deviceId'),
      paymentId: value('paymentId'),
      paidAt: value('paidAt'),
      reference: value('reference'),
      amount: value('amount'),
      currency: value('currency'),
      creditTotalBefore: value('creditTotalBefore'),
      tid: value('tid'),
      token: value('token'),
      credited: value('credited'),
      state: 'Issued',
      issuedAt: value('issuedAt'),
      sendAt: value('sendAt'),
      textAt: value('textAt'),
    })
    .returning({
      olderToken: sql<string | null>`(
        select token from credit_tokens as older
        where older.device_id = credit_tokens.device_id and older.tid < credit_tokens.tid
          and older.delivered_at is null and older.state = 'Issued'
        order by older.tid limit 1)`,
    })
    .prepare('insert_token'),
);

/** Stores a token with the entry that sets its credit waiting, and then sends its meter the oldest that waits. */
export async function issueToken(
  services: Services,
  tx: Queryable,
  token: NewToken,
  source: Reason & Pick<NewEntry, 'from' | 'causeKey'>,
): Promise<void> {
  const [stored] = await insertToken(tx).execute({
    ...token,
    issuedAt: source.at,
    sendAt: later(source.at, FIRST_RETRY_MS),
    textAt: later(source.at, TEXT_AFTER_MS),
  });
  await recordEntries(tx, [{ ...creditOf(token), ...source, to: 'Waiting' }]);
  afterCommit(tx, () =>
    sendToken(services, token.serial, stored?.olderToken ?? token.token),
  );
}
