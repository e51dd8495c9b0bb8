import type { Outcome } from '@smart-gas-meter/domain/meterFrames';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, eq, gte, isNotNull, or, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { lifetimeTotal } from '../devices/condition';
import { devices } from '../devices/tables';
import { explainedTotal } from '../ledger/totals';
import { creditIn } from './evidence';
import { judgeByTotal, type MeterAnswer } from './judgement';
import {
  creditTokens,
  TOKEN_FAILURES,
  type TokenFailure,
  type TokenRow,
} from './tables';

function asDelivered(
  token: TokenRow,
  answer: MeterAnswer,
  now: Date,
): TokenRow {
  // A phone may carry proof for days, so the time is the meter's, kept within what is possible.
  const claimed = Math.min(answer.report.meterTime * SECOND_MS, now.getTime());
  return {
    ...token,
    state: answer.channel === 'network' ? 'DeliveredRemote' : 'DeliveredBle',
    failure: null,
    deliveredAt: new Date(Math.max(token.issuedAt.getTime(), claimed)),
  };
}

const asApplied = (
  token: TokenRow,
  answer: MeterAnswer,
  now: Date,
): TokenRow => ({
  ...asDelivered(token, answer, now),
  route: answer.channel === 'network' ? 'Network' : 'Bluetooth',
  balanceAfter: answer.report.balance,
});

const refusalIn = (outcome: Outcome) =>
  TOKEN_FAILURES.find(failure => failure === outcome);

async function readTotals(tx: Queryable, deviceId: string) {
  const [totals = { newest: 0, explained: 0 }] = await tx
    .select({ newest: lifetimeTotal, explained: explainedTotal })
    .from(devices)
    .where(eq(devices.id, deviceId));
  return totals;
}

/** A leaver's token is among them, since it may have been counted on the strength of this one's credit. */
const deliveredBeside = (tx: Queryable, token: TokenRow) =>
  tx
    .select()
    .from(creditTokens)
    .where(
      and(
        sql`supply_id = any(array(select supply_id from installations where device_id = ${token.deviceId}))`,
        eq(creditTokens.deviceId, token.deviceId),
        isNotNull(creditTokens.deliveredAt),
        or(
          eq(creditTokens.tid, token.tid),
          eq(creditTokens.withdrawnTo, 'Owed'),
          gte(creditTokens.deliveredAt, token.issuedAt),
          sql`credit_total_before + credited > ${token.creditTotalBefore}`,
        ),
      ),
    );

/**
 * What one meter's answers change in its tokens, by their ids. A token is found
 * by its digits, never by an id that a phone sent. Proof of delivery beats any refusal.
 */
export async function judgeAnswers(
  tx: Queryable,
  now: Date,
  tokens: TokenRow[],
  unsorted: MeterAnswer[],
): Promise<Map<string, TokenRow>> {
  const answers = unsorted.toSorted(
    (a, b) => a.report.counter - b.report.counter,
  );
  const changed = new Map<string, TokenRow>();
  const arrived: TokenRow[] = [];
  function fail(token: TokenRow, failure: TokenFailure | undefined) {
    if (failure && failure !== token.failure && !token.withdrawnTo)
      changed.set(token.id, { ...token, state: 'Failed', failure });
  }

  // Two tokens can share digits after a restore, and one "applied" is proof of one.
  for (const answer of answers) {
    const token = tokens.find(one => one.token === answer.command.token);
    if (!token || answer.report.outcome !== 'Applied') continue;
    changed.set(token.id, asApplied(token, answer, now));
    if (!token.deliveredAt) arrived.push(token);
  }

  const stillOpen = () =>
    tokens.filter(
      token =>
        !token.deliveredAt &&
        token.failure !== 'TidTaken' &&
        !arrived.includes(token),
    );
  for (const token of stillOpen()) {
    const own = answers.filter(({ command }) => command.token === token.token);
    // These kinds are not sent, so each report is searched for them.
    const isWatched =
      token.failure === 'Unexplained' ||
      token.withdrawnTo === 'Owed' ||
      token.withdrawnTo === 'Transfer';
    const used = own.find(({ report }) => report.outcome === 'Used');
    const question = used ?? (isWatched ? answers.at(-1) : undefined);
    if (!question) {
      fail(
        token,
        own.flatMap(({ report }) => refusalIn(report.outcome) ?? []).at(-1),
      );
      continue;
    }
    const { creditTotal } = question.report;
    const totals = await readTotals(tx, token.deviceId);
    const newest = Math.max(totals.newest, creditTotal);
    const verdict = judgeByTotal(token, {
      total: used ? creditTotal : newest,
      newest,
      unexplained: newest - totals.explained - creditIn(arrived),
      others: stillOpen().filter(other => other !== token),
      delivered: [...(await deliveredBeside(tx, token)), ...arrived],
    });
    if (verdict === 'OnMeter') {
      changed.set(token.id, asDelivered(token, question, now));
      arrived.push(token);
    } else fail(token, verdict);
  }
  return changed;
}
