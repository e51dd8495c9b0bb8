import { later } from '@smart-gas-meter/domain/time';
import { sql, type SQL } from 'drizzle-orm';
import { afterCommit, perDatabase, type Queryable } from '../adapters/database';
import type { IssuingDevice } from '../adapters/tokenIssuer';
import { entrySteps, type NewEntry } from '../ledger/recordEntries';
import type { Services } from '../services';
import { FIRST_RETRY_MS, sendToken, TEXT_AFTER_MS } from './delivery';
import { creditOf, type Reason } from './entries';
import type { TokenRow } from './tables';

export type TokenDevice = IssuingDevice & { id: string };

type TokenOrder = Pick<
  TokenRow,
  | 'supplyId'
  | 'paymentId'
  | 'paidAt'
  | 'reference'
  | 'amount'
  | 'currency'
  | 'creditTotalBefore'
  | 'tid'
> & { device: TokenDevice };

type Source = Reason & Pick<NewEntry, 'from' | 'causeKey'>;

const value = sql.placeholder;

const insertToken = sql`
  insert into credit_tokens (supply_id, device_id, payment_id, paid_at, reference, amount,
    currency, credit_total_before, tid, token, credited, state, issued_at, send_at, text_at)
  select ${value('supplyId')}, ${value('deviceId')}, ${value('paymentId')}, ${value('paidAt')},
    ${value('reference')}, ${value('amount')}, ${value('currency')}, ${value('creditTotalBefore')},
    ${value('tid')}, ${value('digits')}, ${value('credited')}, 'Issued',
    ${value('issuedAt')}, ${value('sendAt')}, ${value('textAt')}
  from allowed returning device_id, tid, token`;

const oldestWaiting = sql<string>`coalesce((
  select token from credit_tokens as older
  where older.device_id = issued.device_id and older.tid < issued.tid
    and older.delivered_at is null and older.state = 'Issued'
  order by older.tid limit 1), issued.token)`;

/**
 * Makes a function that, in one statement, stores a token with the entry that
 * sets its credit waiting, and then sends its meter the oldest that waits.
 * `steps` run first. If the last, `allowed`, yields no row, it gives false and does nothing.
 */
export function tokenIssuing(name: string, steps: Record<string, SQL>) {
  const statement = perDatabase(db =>
    db
      .with(
        ...Object.entries({ ...steps, issued: insertToken }).map(
          ([alias, step]) => db.$with(alias, {}).as(step),
        ),
        ...entrySteps(db, sql`exists (select from issued)`),
      )
      .select({ oldestWaiting })
      .from(sql`issued`)
      .prepare(name),
  );
  return async (
    services: Services,
    db: Queryable,
    order: TokenOrder,
    source: Source,
  ): Promise<boolean> => {
    const { device, tid, amount } = order;
    const { digits, credited } = await services.tokenIssuer.issue(
      device,
      tid,
      amount,
    );
    const token = { digits, ...order, credited, deviceId: device.id };
    const entry: NewEntry = { to: 'Waiting', ...creditOf(token), ...source };
    const [stored] = await statement(db).execute({
      entries: JSON.stringify([entry]),
      ...token,
      issuedAt: source.at,
      sendAt: later(source.at, FIRST_RETRY_MS),
      textAt: later(source.at, TEXT_AFTER_MS),
    });
    if (!stored) return false;
    afterCommit(db, () =>
      sendToken(services, device.serial, stored.oldestWaiting),
    );
    return true;
  };
}

/** The caller holds the device's lock. */
export const issueToken = tokenIssuing('issue_token', { allowed: sql`select` });
