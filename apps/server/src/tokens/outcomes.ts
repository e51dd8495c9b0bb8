import {
  asksToRetry,
  provesDelivery,
} from '@smart-gas-meter/domain/meterFrames';
import { moneyText } from '@smart-gas-meter/domain/money';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { enqueue } from '../adapters/jobs';
import { notifyLinkedUsers } from '../notices/record';
import { payments } from '../payments/tables';
import { deliveryJob } from './delivery';
import { judgeToken, type Judgement, type MeterAnswer } from './judgement';
import { creditTokens } from './tables';

const undeliveredTokens = (tx: Queryable, meterIds: string[]) =>
  tx
    .select({
      id: creditTokens.id,
      meterId: creditTokens.meterId,
      token: creditTokens.token,
      credited: creditTokens.credited,
      state: creditTokens.state,
      currency: payments.currency,
      creditTotalBefore: payments.creditTotalBefore,
    })
    .from(creditTokens)
    .innerJoin(payments, eq(payments.id, creditTokens.paymentId))
    .where(
      and(
        isNull(creditTokens.deliveredAt),
        sql`${creditTokens.meterId} = any(${sql.placeholder('meterIds')})`,
      ),
    )
    .prepare('undelivered_tokens')
    .execute({ meterIds });

type UndeliveredToken = Awaited<ReturnType<typeof undeliveredTokens>>[number];

interface Judged {
  token: UndeliveredToken;
  judgement: Judgement;
}

function changeFor({ token, judgement }: Judged) {
  if (judgement.kind === 'Failed')
    return { id: token.id, state: 'Failed', failure: judgement.failure };
  const { channel, report } = judgement.answer;
  return {
    id: token.id,
    state: channel === 'network' ? 'DeliveredRemote' : 'DeliveredBle',
    at: new Date(report.meterTime * SECOND_MS),
    balance: report.balance,
  };
}

async function writeJudgements(tx: Queryable, now: Date, judged: Judged[]) {
  if (judged.length === 0) return;
  // A phone may carry proof for days, so the time is the meter's, kept within what is possible.
  await tx.execute(sql`
    update credit_tokens set
      state = change.state,
      failure = change.failure,
      balance_after = change.balance,
      delivered_at = case when change.at is not null
        then greatest(issued_at, least(change.at, ${now}::timestamptz)) end
    from json_to_recordset(${JSON.stringify(judged.map(changeFor))}::json) as change
      (id uuid, state token_state, failure text, at timestamptz, balance bigint)
    where credit_tokens.id = change.id and delivered_at is null`);
  await notifyLinkedUsers(
    tx,
    now,
    judged
      .filter(({ judgement }) => judgement.kind === 'Delivered')
      .map(({ token: { id, meterId, credited, currency } }) => ({
        meterId,
        onceKey: `credit:${id}`,
        content: {
          kind: 'CreditArrived',
          meterId,
          credited: moneyText(credited),
          currency,
        },
      })),
  );
}

/** A meter may remember a TID that a restored backup has forgotten; it must not be reserved again. */
async function learnTids(tx: Queryable, answers: MeterAnswer[]) {
  if (answers.length === 0) return;
  await tx.execute(sql`
    update meters set last_tid = seen.tid
    from (
      select id, max(tid) as tid from unnest(
        ${sql.param(answers.map(answer => answer.meterId))}::uuid[],
        ${sql.param(answers.map(answer => answer.report.tid))}::integer[]
      ) as answer (id, tid) group by id
    ) as seen
    where meters.id = seen.id and last_tid < seen.tid`);
}

/** The meter is listening, and has not just asked us to wait: to answer that at once would be a loop. */
const invitesNextToken = ({ channel, command, report }: MeterAnswer) =>
  channel === 'network' &&
  !asksToRetry(report.outcome) &&
  (command.token === null || report.outcome !== 'Read');

const keyOf = (meterId: string, digits: string | null) =>
  `${meterId} ${digits}`;

/**
 * Marks tokens delivered or failed by what their meters signed, and prompts
 * the next delivery. A token is found by its digits among its own meter's,
 * never by an id that a phone sent. The caller holds the meters' rows locked,
 * so two reports about one token take turns.
 */
export async function recordTokenOutcomes(
  tx: Queryable,
  now: Date,
  answers: MeterAnswer[],
): Promise<void> {
  if (answers.length === 0) return;
  const unclaimed = new Map<string, MeterAnswer[]>();
  for (const answer of answers) {
    if (answer.command.token === null) continue;
    const key = keyOf(answer.meterId, answer.command.token);
    unclaimed.set(key, [...(unclaimed.get(key) ?? []), answer]);
  }

  const judged: Judged[] = [];
  const stillWaiting = new Set<string>();
  const meterIds = answers.map(answer => answer.meterId);
  for (const token of await undeliveredTokens(tx, meterIds)) {
    const key = keyOf(token.meterId, token.token);
    const judgement = judgeToken(token, unclaimed.get(key) ?? []);
    unclaimed.delete(key);
    if (judgement) judged.push({ token, judgement });
    else if (token.state === 'Issued') stillWaiting.add(token.meterId);
  }

  await writeJudgements(tx, now, judged);
  await learnTids(
    tx,
    [...unclaimed.values()]
      .flat()
      .filter(({ report }) => provesDelivery(report.outcome)),
  );
  const ready = answers
    .filter(answer => stillWaiting.has(answer.meterId))
    .filter(invitesNextToken)
    .map(answer => answer.meterId);
  if (ready.length > 0) await enqueue(tx, deliveryJob, { meterIds: ready });
}
