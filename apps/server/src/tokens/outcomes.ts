import {
  asksToRetry,
  provesDelivery,
} from '@smart-gas-meter/domain/meterFrames';
import { moneyText } from '@smart-gas-meter/domain/money';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { afterCommit, perDatabase, type Queryable } from '../adapters/database';
import { givenRows } from '../adapters/givenRows';
import { recordEntries } from '../ledger/recordEntries';
import { notifyLinkedUsers } from '../notices/record';
import type { Services } from '../services';
import { sendToken } from './delivery';
import { deliveryEntry } from './entries';
import { judgeToken, type Judgement, type MeterAnswer } from './judgement';
import { creditTokens, type TokenRow } from './tables';
import { withdrawTexts } from './texts';

const undeliveredTokens = perDatabase(db =>
  db
    .select()
    .from(creditTokens)
    .where(
      and(
        isNull(creditTokens.deliveredAt),
        sql`${creditTokens.deviceId} = any(${sql.placeholder('deviceIds')})`,
      ),
    )
    .orderBy(creditTokens.tid)
    .prepare('undelivered_tokens'),
);

function asJudged(token: TokenRow, judgement: Judgement, now: Date): TokenRow {
  if (judgement.kind === 'Failed')
    return { ...token, state: 'Failed', failure: judgement.failure };
  const { channel, report } = judgement.answer;
  // A phone may carry proof for days, so the time is the meter's, kept within what is possible.
  const claimed = Math.min(report.meterTime * SECOND_MS, now.getTime());
  return {
    ...token,
    state: channel === 'network' ? 'DeliveredRemote' : 'DeliveredBle',
    failure: null,
    deliveredAt: new Date(Math.max(token.issuedAt.getTime(), claimed)),
    balanceAfter: report.balance,
  };
}

async function writeJudgements(tx: Queryable, now: Date, judged: TokenRow[]) {
  if (judged.length === 0) return;
  const { rows } = await tx.execute<Pick<TokenRow, 'id' | 'textAt'>>(sql`
    update credit_tokens set state = given.state, failure = given.failure,
      balance_after = given.balance_after, delivered_at = given.delivered_at
    from ${givenRows(judged, {
      id: ['uuid', token => token.id],
      state: ['text', token => token.state],
      failure: ['text', token => token.failure],
      balance_after: ['bigint', token => token.balanceAfter],
      delivered_at: ['timestamptz', token => token.deliveredAt],
    })}
    where credit_tokens.id = given.id
    returning credit_tokens.id, text_at as "textAt"`);
  await withdrawTexts(tx, rows);
  const delivered = judged.flatMap(token =>
    token.deliveredAt ? { token, at: token.deliveredAt } : [],
  );
  await recordEntries(
    tx,
    delivered.map(({ token, at }) =>
      deliveryEntry(token, { at, cause: 'Delivered', by: 'meter' }),
    ),
  );
  await notifyLinkedUsers(
    tx,
    now,
    delivered.map(
      ({ token: { id, supplyId: meterId, credited, currency } }) => ({
        meterId,
        onceKey: `credit:${id}`,
        content: {
          kind: 'CreditArrived',
          meterId,
          credited: moneyText(credited),
          currency,
        },
      }),
    ),
  );
}

/** A meter may remember a TID that a restored backup has forgotten; it must not be reserved again. */
async function learnTids(tx: Queryable, answers: MeterAnswer[]) {
  if (answers.length === 0) return;
  await tx.execute(sql`
    update devices set last_tid = seen.tid
    from (
      select id, max(tid) as tid from ${givenRows(answers, {
        id: ['uuid', answer => answer.deviceId],
        tid: ['integer', answer => answer.report.tid],
      })} group by id
    ) as seen
    where devices.id = seen.id and last_tid < seen.tid`);
}

/** The meter is listening, and has not just asked us to wait: to answer that at once would be a loop. */
const invitesNextToken = ({ channel, command, report }: MeterAnswer) =>
  channel === 'network' &&
  !asksToRetry(report.outcome) &&
  (command.token === null || report.outcome !== 'Read');

const keyOf = (deviceId: string, digits: string | null) =>
  `${deviceId} ${digits}`;

/**
 * Marks tokens delivered or failed by what their meters signed, and sends
 * the next that waits. A token is found by its digits among its own meter's,
 * never by an id that a phone sent. The caller holds the devices' rows locked,
 * so two reports about one token take turns.
 */
export async function recordTokenOutcomes(
  services: Services,
  tx: Queryable,
  answers: MeterAnswer[],
): Promise<void> {
  if (answers.length === 0) return;
  const unclaimed = new Map<string, MeterAnswer[]>();
  for (const answer of answers) {
    if (answer.command.token === null) continue;
    const key = keyOf(answer.deviceId, answer.command.token);
    unclaimed.set(key, [...(unclaimed.get(key) ?? []), answer]);
  }

  const judged: TokenRow[] = [];
  const oldestWaiting = new Map<string, string>();
  const now = services.clock.now();
  const deviceIds = answers.map(answer => answer.deviceId);
  for (const token of await undeliveredTokens(tx).execute({ deviceIds })) {
    const key = keyOf(token.deviceId, token.token);
    const judgement = judgeToken(token, unclaimed.get(key) ?? []);
    unclaimed.delete(key);
    if (judgement) judged.push(asJudged(token, judgement, now));
    else if (token.state === 'Issued' && !oldestWaiting.has(token.deviceId))
      oldestWaiting.set(token.deviceId, token.token);
  }

  await writeJudgements(tx, now, judged);
  await learnTids(
    tx,
    [...unclaimed.values()]
      .flat()
      .filter(({ report }) => provesDelivery(report.outcome)),
  );
  for (const { deviceId, serial } of answers.filter(invitesNextToken)) {
    const next = oldestWaiting.get(deviceId);
    oldestWaiting.delete(deviceId);
    if (next) afterCommit(tx, () => sendToken(services, serial, next));
  }
}
