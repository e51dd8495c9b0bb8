import { AMOUNT_LIMITS } from './amount';
import {
  answerTo,
  deliverable,
  totalCredit,
  type Evidence,
  type Knowledge,
} from './creditEvidence';
import { provesDelivery } from './meterFrames';
import { moneyOf, wholeMoney, type Money } from './money';
import type { CreditView } from './wire/creditView';

/** Refusals that are about the meter, so that a new token would fare no better. */
export const LASTING_REFUSALS: readonly string[] = [
  'KeyExpired',
  'NotAuthentic',
  'Unsupported',
];

/** The tokens that the server had as Issued, each with an answer that its view cannot show yet. */
const answeredSince = (view: CreditView, { tokens, reports }: Evidence) =>
  tokens.flatMap(token => {
    const answer = token.state === 'Issued' && answerTo(token, reports);
    return answer &&
      (!answer.confirmed || answer.report.counter > view.reportCounter)
      ? { ...token, ...answer.report }
      : [];
  });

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
    answeredSince(view, evidence).filter(
      ({ outcome, counter }) =>
        outcome === 'Applied' && counter > view.reportCounter,
    ),
  );
  const certain = Math.max(witnessed, applied);
  const atLeast = witnessed + first.balance - moneyOf(view.balance);
  if (atLeast <= certain) return certain;
  return waiting - atLeast < wholeMoney(AMOUNT_LIMITS.least)
    ? waiting
    : atLeast;
}

/** The server's waiting credit, moved on by what the phone has heard since, and split into waiting and refused. */
export function creditOffMeter(
  view: CreditView,
  known: Knowledge,
  held: Evidence,
) {
  const issuedSince = held.tokens.filter(
    ({ state, issuedAt }) =>
      state === 'Issued' && Date.parse(issuedAt) > Date.parse(view.asOf),
  );
  const expected = deliverable(view) + totalCredit(issuedSince);
  const offMeter = Math.max(0, expected - arrivedSince(view, held, expected));
  const refusals = answeredSince(view, held).filter(
    ({ outcome }) => !provesDelivery(outcome),
  );
  const refusedSince = Math.min(offMeter, totalCredit(refusals));
  // A guest's view says nothing of refusals.
  const told = known.views.find(
    other => other.serial === view.serial && other.refusedCredit,
  );
  const refusedBefore = Math.max(
    moneyOf(view.refusedCredit ?? told?.refusedCredit ?? '0'),
    totalCredit(
      held.tokens.filter(token => {
        const outcome = answerTo(token, held.reports)?.report.outcome;
        return token.state === 'Issued'
          ? outcome &&
              !provesDelivery(outcome) &&
              !refusals.some(({ id }) => id === token.id)
          : token.state === 'Failed' && !token.refunded;
      }),
    ),
  );
  return {
    waiting: offMeter - refusedSince,
    refused: refusedBefore + refusedSince,
    refusesCredit: refusals.some(
      ({ outcome, counter }) =>
        LASTING_REFUSALS.includes(outcome) &&
        !held.reports.some(
          ({ report }) =>
            report.outcome === 'Applied' && report.counter > counter,
        ),
    ),
  };
}
