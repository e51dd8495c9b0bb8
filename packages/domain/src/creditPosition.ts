import { leastAmountToRestore } from './amount';
import {
  answeredSince,
  answerTo,
  arrivedSince,
  totalCredit,
  type Evidence,
  type HeardReport,
  type KnownToken,
} from './creditEvidence';
import { provesDelivery } from './meterFrames';
import { moneyOf, type Money } from './money';
import type { Instant } from './wire/common';
import type { CreditView, SupplierReason } from './wire/creditView';
import type { Payment } from './wire/payments';

/** Refusals that are about the meter, so that a new token would fare no better. */
export const LASTING_REFUSALS: readonly string[] = [
  'KeyExpired',
  'NotAuthentic',
  'Unsupported',
];

/** All that is known of one supply's money. The server and the desk have only a view. */
export interface Knowledge {
  /** In any order. */
  views: [CreditView, ...CreditView[]];
  /** Each once, as the server last gave it. */
  tokens?: KnownToken[];
  /** Oldest first. */
  reports?: HeardReport[];
  payments?: Pick<Payment, 'status' | 'amount'>[];
  lowBalanceThreshold?: Money;
}

export const NEXT_STEPS = [
  /** There is nothing more to do: the customer has moved out. */
  'SupplyClosed',
  /** Paying cannot help. */
  'AskSupplier',
  /** Credit is waiting: by the network, Bluetooth or the keypad. */
  'DeliverCredit',
  /** The bank has yet to answer. */
  'AwaitPayment',
  /** The supplier owes for refused credit, though a new payment would work. */
  'ClaimRefused',
  /** The gas is off, and `leastToPay` more is needed. */
  'Pay',
  /** The balance is below the threshold. */
  'PaySoon',
  'Nothing',
] as const;
export type NextStep = (typeof NEXT_STEPS)[number];

/** `Void`: its device has been replaced or its supply closed, and the supplier moves its credit. */
export type TokenPlace =
  'Waiting' | 'OnMeter' | 'Refused' | 'Refunded' | 'Void';

export interface CreditPosition {
  /** The device that is on the wall. */
  serial: string;
  balance: Money;
  balanceAt: Instant;
  /** The balance came straight from the meter, and the server has yet to check it. */
  provisional: boolean;
  gasOn: boolean;
  /** Paid for, not in `balance`, and not refused. */
  waiting: Money;
  refused: Money;
  /** In payments that the bank has not answered. */
  pending: Money;
  creditMayBeDelayed: boolean;
  /** `Untold` for a guest, who learns only that the supplier is needed. */
  supplierReason: SupplierReason | 'Untold' | null;
  /** The gas is off, and what is waiting is enough to bring it back. */
  waitingRestoresGas: boolean;
  /** The least payment that brings the gas back, beyond what waits. Null if none is needed, or none would. */
  leastToPay: number | null;
  nextStep: NextStep;
  /** By token id. */
  places: Record<string, TokenPlace>;
}

/** Counters order one device's views even where two servers' clocks disagree. */
const newestFirst = (a: CreditView, b: CreditView) =>
  (a.serial === b.serial && b.reportCounter - a.reportCounter) ||
  Date.parse(b.asOf) - Date.parse(a.asOf) ||
  moneyOf(b.waitingCredit) - moneyOf(a.waitingCredit);

function evidenceOf(view: CreditView, known: Knowledge): Evidence {
  const ofDevice = ({ serial }: { serial: string }) => serial === view.serial;
  const reports = known.reports?.filter(ofDevice) ?? [];
  // What a meter does after a move is the next customer's business.
  const isNews = ({ report }: HeardReport) =>
    report.counter > view.reportCounter &&
    view.supplierReason !== 'SupplyClosed';
  return {
    tokens: known.tokens?.filter(ofDevice) ?? [],
    reports,
    latest: reports.filter(isNews).pop(),
  };
}

/** The newest view, with any details that it leaves out taken from older ones where they still hold. */
function newestView({ views }: Knowledge): CreditView {
  const sorted = [...views].sort(newestFirst);
  const view = sorted[0] ?? views[0];
  const ofDevice = sorted.filter(({ serial }) => serial === view.serial);
  return {
    ...view,
    creditTotal: ofDevice.find(
      other => other.reportCounter === view.reportCounter && other.creditTotal,
    )?.creditTotal,
    supplierReason: view.needsSupplier
      ? ofDevice.find(other => other.supplierReason)?.supplierReason
      : null,
  };
}

function creditOffMeter(view: CreditView, known: Knowledge, held: Evidence) {
  const issuedSince = held.tokens.filter(
    ({ state, issuedAt }) =>
      state === 'Issued' && Date.parse(issuedAt) > Date.parse(view.asOf),
  );
  const expected =
    moneyOf(view.waitingCredit) -
    moneyOf(view.refusedCredit ?? '0') +
    totalCredit(issuedSince);
  const offMeter = Math.max(0, expected - arrivedSince(view, held, expected));
  const refusals = answeredSince(view, held).filter(
    ({ outcome }) => !provesDelivery(outcome),
  );
  const refusedSince = Math.min(offMeter, totalCredit(refusals));
  const told = [...known.views]
    .sort(newestFirst)
    .find(other => other.serial === view.serial && other.refusedCredit);
  const refusedBefore = Math.max(
    moneyOf(told?.refusedCredit ?? '0'),
    totalCredit(
      held.tokens.filter(token => token.state === 'Failed' && !token.refunded),
    ),
  );
  return {
    waiting: offMeter - refusedSince,
    refused: refusedBefore + refusedSince,
    refusesCredit: refusals.some(({ outcome }) =>
      LASTING_REFUSALS.includes(outcome),
    ),
  };
}

function reasonFor(
  view: CreditView,
  { latest }: Evidence,
  refusesCredit: boolean,
): CreditPosition['supplierReason'] {
  const told = view.needsSupplier ? (view.supplierReason ?? 'Untold') : null;
  if (told && told !== 'Tamper' && told !== 'Untold') return told;
  if (refusesCredit) return 'RefusesCredit';
  if (latest?.report.tamper) return 'Tamper';
  return latest && told === 'Tamper' ? null : told;
}

type Figures = Omit<CreditPosition, 'nextStep' | 'places'>;

function nextStepFor(figures: Figures, threshold: Money): NextStep {
  const { supplierReason, waiting, leastToPay } = figures;
  if (supplierReason === 'SupplyClosed') return 'SupplyClosed';
  if (supplierReason) return 'AskSupplier';
  if (waiting > 0 && leastToPay === null) return 'DeliverCredit';
  if (figures.pending > 0) return 'AwaitPayment';
  if (figures.refused > 0) return 'ClaimRefused';
  if (leastToPay !== null) return 'Pay';
  return figures.balance < threshold ? 'PaySoon' : 'Nothing';
}

function placeOf(
  token: KnownToken,
  { serial, supplierReason, waiting }: Figures,
  reports: HeardReport[],
): TokenPlace {
  if (token.refunded) return 'Refunded';
  if (token.state !== 'Issued' && token.state !== 'Failed') return 'OnMeter';
  if (token.serial !== serial || supplierReason === 'SupplyClosed')
    return 'Void';
  if (token.state === 'Failed') return 'Refused';
  const answer = answerTo(token, reports);
  if (answer)
    return provesDelivery(answer.report.outcome) ? 'OnMeter' : 'Refused';
  // If too little waits to include it, it was keyed in; or refused, where the supplier is needed.
  return waiting < moneyOf(token.credited) && !supplierReason
    ? 'OnMeter'
    : 'Waiting';
}

/** Where a supply's money is, and what to do next. Every screen, notice and SMS words this answer. */
export function creditPosition(known: Knowledge): CreditPosition {
  const view = newestView(known);
  const held = evidenceOf(view, known);
  const { waiting, refused, refusesCredit } = creditOffMeter(view, known, held);
  const supplierReason = reasonFor(view, held, refusesCredit);
  const balance = held.latest?.report.balance ?? moneyOf(view.balance);
  const offForCredit = balance <= 0 && !supplierReason;
  const figures: Figures = {
    serial: view.serial,
    balance,
    balanceAt: held.latest?.at ?? view.balanceAt,
    provisional: held.latest?.confirmed === false,
    gasOn:
      balance > 0 && (!supplierReason || supplierReason === 'RefusesCredit'),
    waiting,
    refused,
    pending: (known.payments ?? [])
      .filter(({ status }) => status === 'Created' || status === 'Pending')
      .reduce((sum, { amount }) => sum + moneyOf(amount), 0),
    creditMayBeDelayed: view.creditMayBeDelayed,
    supplierReason,
    waitingRestoresGas: offForCredit && balance + waiting > 0,
    leastToPay:
      offForCredit && balance + waiting <= 0
        ? leastAmountToRestore(balance + waiting)
        : null,
  };
  return {
    ...figures,
    nextStep: nextStepFor(figures, known.lowBalanceThreshold ?? 0),
    places: Object.fromEntries(
      (known.tokens ?? []).map(token => [
        token.id,
        placeOf(token, figures, held.reports),
      ]),
    ),
  };
}
