import { AMOUNT_LIMITS } from './amount';
import {
  answerTo,
  isIssuedSince,
  isOutstanding,
  totalCredit,
  type Evidence,
  type KnownToken,
} from './creditEvidence';
import { moneyOf, wholeMoney, type Money } from './money';
import { provedPlace } from './tokenPlace';
import type { CreditView } from './wire/creditView';

/** Refusals that are about the meter, so that a new token would fare no better. */
export const LASTING_REFUSALS: readonly string[] = [
  'KeyExpired',
  'NotAuthentic',
  'Unsupported',
];

/** The credit that has reached the meter since the view, by whatever way. */
function arrivedSince(
  view: CreditView,
  evidence: Evidence,
  waiting: Money,
): Money {
  const report = evidence.latest?.report;
  if (!report) return 0;
  if (view.creditTotal !== undefined)
    return Math.max(0, report.creditTotal - moneyOf(view.creditTotal));

  // A lookup has no lifetime total, so digits that someone keyed in before the first
  // report show only in its balance, less the gas used since. No top-up is as small as that gas.
  const first =
    evidence.reports.find(heard => heard.report.counter > view.reportCounter)
      ?.report ?? report;
  const witnessed = report.creditTotal - first.creditTotal;
  const applied = totalCredit(
    evidence.tokens.filter(token => {
      const answer = answerTo(token, evidence.reports)?.report;
      return answer?.outcome === 'Applied' && answer.counter >= first.counter;
    }),
  );
  const certain = Math.max(witnessed, applied);
  const atLeast = witnessed + first.balance - moneyOf(view.balance);
  if (atLeast <= certain) return certain;
  return waiting - atLeast < wholeMoney(AMOUNT_LIMITS.least)
    ? waiting
    : atLeast;
}

function stillRefuses(token: KnownToken, { reports }: Evidence): boolean {
  const refusal = answerTo(token, reports)?.report;
  return (
    refusal !== undefined &&
    LASTING_REFUSALS.includes(refusal.outcome) &&
    !reports.some(
      ({ report }) =>
        report.outcome === 'Applied' && report.counter > refusal.counter,
    )
  );
}

/** The server's waiting credit, moved on by what the phone has heard since, and split into waiting and refused. */
export function creditOffMeter(view: CreditView, held: Evidence) {
  const expected =
    moneyOf(view.waitingCredit) -
    moneyOf(view.refusedCredit ?? '0') +
    totalCredit(held.tokens.filter(token => isIssuedSince(token, view)));
  const offMeter = Math.max(0, expected - arrivedSince(view, held, expected));
  const refusals = held.tokens.filter(
    token => provedPlace(token, answerTo(token, held.reports)) === 'Refused',
  );
  const newRefusals = refusals.filter(token => isOutstanding(token, view));
  const refusedSince = Math.min(offMeter, totalCredit(newRefusals));
  // A guest's view has no figure for refusals, so the phone goes by what else it holds.
  const refusedBefore = view.refusedCredit
    ? moneyOf(view.refusedCredit)
    : Math.max(
        totalCredit(refusals) - totalCredit(newRefusals),
        moneyOf(held.accountView?.refusedCredit ?? '0'),
      );
  return {
    waiting: offMeter - refusedSince,
    refused: refusedBefore + refusedSince,
    refusesCredit: newRefusals.some(token => stillRefuses(token, held)),
  };
}
