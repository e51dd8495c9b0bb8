import { asksToRetry, provesDelivery, type Report } from './meterFrames';
import { moneyOf, moneyText, type Money } from './money';
import { MINUTE_MS } from './time';
import type { Instant } from './wire/common';
import type { CreditView } from './wire/creditView';
import type { Payment } from './wire/payments';
import type { CreditToken } from './wire/tokens';

export type KnownToken = Pick<
  CreditToken,
  'id' | 'serial' | 'token' | 'state' | 'refunded' | 'credited' | 'issuedAt'
>;

/** What a meter told a phone. */
export interface HeardReport {
  /** Null in the oldest saved reports, which are taken to be the present device's. */
  serial: string | null;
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

/** All that is known of one supply's money. The server and the desk have only a view. */
export interface Knowledge {
  /** In any order. */
  views: [CreditView, ...CreditView[]];
  /** Each once, as the server last gave it. */
  tokens?: KnownToken[];
  /** Oldest first. */
  reports?: HeardReport[];
  payments?: (Pick<Payment, 'status' | 'amount'> &
    Partial<Pick<Payment, 'creditToken' | 'meter'>>)[];
  lowBalanceThreshold?: Money;
}

/** Two servers' clocks agree to within this. */
const CLOCK_DOUBT_MS = 2 * MINUTE_MS;

const msBetween = (from: Instant, to: Instant) =>
  Date.parse(to) - Date.parse(from);

/** Counters settle only what clocks cannot, since a move or a meter's repair starts them again. */
export function newestFirst(a: CreditView, b: CreditView): number {
  const byClock = msBetween(a.asOf, b.asOf);
  const countersTell =
    Math.abs(byClock) < CLOCK_DOUBT_MS &&
    a.serial === b.serial &&
    a.needsSupplier === b.needsSupplier;
  return (
    (countersTell && b.reportCounter - a.reportCounter) ||
    byClock ||
    moneyOf(b.waitingCredit) - moneyOf(a.waitingCredit)
  );
}

/** The newest view, with any details that it leaves out taken from elsewhere if they still hold. */
export function newestView({ views, reports }: Knowledge): CreditView {
  const sorted = [...views].sort(newestFirst);
  const view = sorted[0] ?? views[0];
  const ofDevice = sorted.filter(({ serial }) => serial === view.serial);
  const itsReport = reports?.find(
    ({ serial, report }) =>
      serial === view.serial && report.counter === view.reportCounter,
  )?.report;
  return {
    ...view,
    creditTotal:
      ofDevice.find(
        other =>
          other.reportCounter === view.reportCounter && other.creditTotal,
      )?.creditTotal ??
      (itsReport && moneyText(itsReport.creditTotal)),
    supplierReason: view.needsSupplier
      ? ofDevice.find(other => other.supplierReason)?.supplierReason
      : null,
  };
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
      (heard.serial ?? serial) === serial &&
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
  /** The newest that tells of refusals. */
  accountView: CreditView | undefined;
}

export function evidenceOf(view: CreditView, known: Knowledge): Evidence {
  const ofDevice = ({ serial }: { serial: string | null }) =>
    (serial ?? view.serial) === view.serial;
  const reports = known.reports?.filter(ofDevice) ?? [];
  // What a meter does after a move is the next customer's business.
  const isNews = ({ report, at, confirmed }: HeardReport) =>
    report.counter > view.reportCounter &&
    !(confirmed && msBetween(at, view.balanceAt) > CLOCK_DOUBT_MS) &&
    view.supplierReason !== 'SupplyClosed';
  return {
    tokens: known.tokens?.filter(ofDevice) ?? [],
    reports,
    latest: reports.filter(isNews).pop(),
    accountView: known.views
      .filter(other => ofDevice(other) && other.refusedCredit)
      .sort(newestFirst)[0],
  };
}

export const isIssuedSince = (token: KnownToken, view: CreditView) =>
  token.state === 'Issued' &&
  !view.issuedTokenIds?.includes(token.id) &&
  msBetween(view.asOf, token.issuedAt) > 0;

/** The view knows no end to this token, so what a phone has heard of it is not in the view's figures. */
export const isOutstanding = (token: KnownToken, view: CreditView) =>
  isIssuedSince(token, view) ||
  (view.issuedTokenIds?.includes(token.id) ?? token.state === 'Issued');
