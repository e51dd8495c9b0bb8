import { AMOUNT_LIMITS } from './amount';
import { asksToRetry, provesDelivery, type Report } from './meterFrames';
import { moneyOf, wholeMoney, type Money } from './money';
import type { Instant } from './wire/common';
import type { CreditView } from './wire/creditView';
import type { CreditToken } from './wire/tokens';

export type KnownToken = Pick<
  CreditToken,
  'id' | 'serial' | 'token' | 'state' | 'refunded' | 'credited' | 'issuedAt'
>;

/** What a meter told a phone. */
export interface HeardReport {
  serial: string;
  /** The digits that it answers; null for a reading. */
  token: string | null;
  report: Pick<
    Report,
    'outcome' | 'counter' | 'balance' | 'creditTotal' | 'tamper'
  >;
  at: Instant;
  /** The server has checked its signature. */
  confirmed: boolean;
}

export const totalCredit = (tokens: Pick<CreditToken, 'credited'>[]): Money =>
  tokens.reduce((sum, token) => sum + moneyOf(token.credited), 0);

/** The meter's answer that settles a token: its first proof of delivery, or else its last refusal. */
export function answerTo<Heard extends HeardReport>(
  { serial, token }: Pick<KnownToken, 'serial' | 'token'>,
  reports: Heard[],
): Heard | undefined {
  const answers = reports.filter(
    heard =>
      heard.serial === serial &&
      heard.token === token &&
      !asksToRetry(heard.report.outcome),
  );
  return (
    answers.find(({ report }) => provesDelivery(report.outcome)) ??
    answers.pop()
  );
}

/** All that a phone holds of one device. */
export interface Evidence {
  tokens: KnownToken[];
  reports: HeardReport[];
  /** The last report, if it is newer than the server's. */
  latest: HeardReport | undefined;
}

/** The tokens that the server had as Issued, each with an answer that its view cannot show yet. */
export const answeredSince = (
  view: CreditView,
  { tokens, reports }: Evidence,
) =>
  tokens.flatMap(token => {
    const answer = token.state === 'Issued' && answerTo(token, reports);
    return answer &&
      (!answer.confirmed || answer.report.counter > view.reportCounter)
      ? { ...token, ...answer.report }
      : [];
  });

/** The credit that has reached the meter since the view, by whatever way. */
export function arrivedSince(
  view: CreditView,
  evidence: Evidence,
  waiting: Money,
): Money {
  const report = evidence.latest?.report;
  if (!report) return 0;
  if (view.creditTotal !== undefined)
    return Math.max(0, report.creditTotal - moneyOf(view.creditTotal));

  // A lookup has no lifetime total, so digits that someone keyed in show only
  // in the balance, less the gas used since. No top-up is as small as that gas.
  const proved = totalCredit(
    answeredSince(view, evidence).filter(
      ({ outcome, counter }) =>
        provesDelivery(outcome) && counter > view.reportCounter,
    ),
  );
  const rise = report.balance - moneyOf(view.balance);
  if (rise <= proved) return proved;
  return waiting - rise < wholeMoney(AMOUNT_LIMITS.least) ? waiting : rise;
}
