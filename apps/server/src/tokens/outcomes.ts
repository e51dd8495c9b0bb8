import {
  asksToRetry,
  provesDelivery,
} from '@smart-gas-meter/domain/meterFrames';
import { moneyText } from '@smart-gas-meter/domain/money';
import { and, desc, isNull, or, sql } from 'drizzle-orm';
import {
  afterCommit,
  executePrepared,
  perDatabase,
  type Queryable,
} from '../adapters/database';
import { givenRows, isAmong } from '../adapters/givenRows';
import { groupBy } from '../groupBy';
import { recordEntries } from '../ledger/recordEntries';
import { adjustMeter } from '../meter-settings/adjust';
import { notifyLinkedUsers } from '../notices/record';
import type { Services } from '../services';
import { judgeAnswers } from './answers';
import { sendToken } from './delivery';
import { deliveryEntry } from './entries';
import type { MeterAnswer } from './judgement';
import { creditTokens, isRouteUnknown, type TokenRow } from './tables';
import { withdrawTexts } from './texts';

/** Those that are undelivered, after any delivered ones whose route these answers may prove. */
const tokensInQuestion = perDatabase(db =>
  db
    .select()
    .from(creditTokens)
    .where(
      and(
        isAmong(creditTokens.deviceId, 'uuid', sql.placeholder('deviceIds')),
        or(
          isNull(creditTokens.deliveredAt),
          sql`${isRouteUnknown} and ${isAmong(creditTokens.token, 'text', sql.placeholder('applied'))}`,
        ),
      ),
    )
    .orderBy(
      creditTokens.deliveredAt,
      creditTokens.tid,
      desc(creditTokens.failure),
    )
    .prepare('tokens_in_question'),
);

async function writeJudgements(tx: Queryable, judged: TokenRow[]) {
  if (judged.length === 0) return;
  const { rows } = await executePrepared<Pick<TokenRow, 'id' | 'textAt'>>(
    tx,
    'write_judgements',
    sql`
    update credit_tokens set state = given.state, failure = given.failure, route = given.route,
      balance_after = given.balance_after, delivered_at = given.delivered_at
    from ${givenRows(judged, {
      id: ['uuid', token => token.id],
      state: ['text', token => token.state],
      failure: ['text', token => token.failure],
      route: ['text', token => token.route],
      balance_after: ['bigint', token => token.balanceAfter],
      delivered_at: ['timestamptz', token => token.deliveredAt],
    })}
    where credit_tokens.id = given.id
    returning credit_tokens.id, text_at as "textAt"`,
  );
  await withdrawTexts(tx, rows);
}

async function recordArrivals(tx: Queryable, now: Date, tokens: TokenRow[]) {
  const delivered = tokens.flatMap(token =>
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
    delivered
      .filter(({ token }) => !token.withdrawnTo)
      .map(
        ({ token: { id, supplyId: meterId, amount, credited, currency } }) => ({
          meterId,
          onceKey: `credit:${id}`,
          content: {
            kind: 'CreditArrived',
            meterId,
            credited: moneyText(credited),
            amount: moneyText(amount),
            currency,
          },
        }),
      ),
  );
}

/** A leaver is owed their token's credit, so if its digits are keyed in after all, the meter gives it up again. */
export async function takeBackFromNewcomer(
  services: Services,
  tx: Queryable,
  at: Date,
  arrived: TokenRow[],
) {
  for (const token of arrived) {
    if (token.withdrawnTo !== 'Owed') continue;
    await adjustMeter(services, tx, {
      supplyId: token.supplyId,
      deviceId: token.deviceId,
      at,
      amount: -token.credited,
      otherPlace: 'Owed',
      cause: 'KeyedInAfterMove',
      causeKey: `takenBack:${token.id}`,
      by: 'meter',
      note: `Token ${token.reference} was keyed in after the move`,
    });
  }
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

/**
 * Marks tokens delivered or failed by what their meters signed, and sends
 * the next that waits. The caller holds the devices' rows locked, so two
 * reports about one token take turns.
 */
export async function recordTokenOutcomes(
  services: Services,
  tx: Queryable,
  answers: MeterAnswer[],
): Promise<void> {
  if (answers.length === 0) return;
  const now = services.clock.now();
  const answersOf = groupBy(answers, answer => answer.deviceId);
  const found = await tokensInQuestion(tx).execute({
    deviceIds: [...answersOf.keys()],
    applied: answers
      .filter(({ report }) => report.outcome === 'Applied')
      .map(({ command }) => command.token),
  });

  const judged: TokenRow[] = [];
  for (const [deviceId, tokens] of groupBy(found, token => token.deviceId)) {
    const own = answersOf.get(deviceId) ?? [];
    const changed = await judgeAnswers(tx, now, tokens, own);
    judged.push(...changed.values());
    const listening = own.find(invitesNextToken);
    const next = tokens.find(
      ({ id, state }) => state === 'Issued' && !changed.has(id),
    );
    if (listening && next)
      afterCommit(tx, () => sendToken(services, listening.serial, next.token));
  }

  await writeJudgements(tx, judged);
  const counted = new Set(
    found.filter(token => token.deliveredAt).map(({ id }) => id),
  );
  const uncounted = judged.filter(({ id }) => !counted.has(id));
  await recordArrivals(tx, now, uncounted);
  await takeBackFromNewcomer(
    services,
    tx,
    now,
    uncounted.filter(token => token.deliveredAt),
  );
  const known = new Set<string | null>(found.map(({ token }) => token));
  await learnTids(
    tx,
    answers.filter(
      ({ command, report }) =>
        provesDelivery(report.outcome) && !known.has(command.token),
    ),
  );
  if (judged.some(({ failure }) => failure === 'TidTaken'))
    afterCommit(tx, () => services.wakeUps.emit('payments'));
}
