import { leastAmountToRestore } from './amount';
import {
  answerTo,
  evidenceOf,
  isOutstanding,
  newestView,
  totalCredit,
  type Evidence,
  type Knowledge,
  type KnownToken,
} from './creditEvidence';
import { creditOffMeter } from './creditOffMeter';
import { moneyOf, type Money } from './money';
import { placeOf, type TokenPlace } from './tokenPlace';
import type { Instant } from './wire/common';
import type { CreditView, SupplierReason } from './wire/creditView';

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

export interface CreditPosition {
  /** The device that is on the wall. */
  serial: string;
  balance: Money;
  balanceAt: Instant;
  reportCounter: number;
  /** The balance came straight from the meter, and the server has yet to check it. */
  provisional: boolean;
  gasOn: boolean;
  /** Paid for, not in `balance`, and not refused. */
  waiting: Money;
  /** The part of `waiting` whose tokens are not among those given. */
  waitingElsewhere: Money;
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

/** The most that was refused once this token had ended. Only an account is told. */
const refusedWith = (token: KnownToken, { accountView: view }: Evidence) =>
  view?.refusedCredit && !isOutstanding(token, view)
    ? moneyOf(view.refusedCredit)
    : Infinity;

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

/** Where a supply's money is, and what to do next. Every screen, notice and SMS words this answer. */
export function creditPosition(known: Knowledge): CreditPosition {
  const view = newestView(known);
  const held = evidenceOf(view, known);
  const { waiting, refused, refusesCredit } = creditOffMeter(view, held);
  const supplierReason = reasonFor(view, held, refusesCredit);
  const balance = held.latest?.report.balance ?? moneyOf(view.balance);
  const offForCredit = balance <= 0 && !supplierReason;
  const unanswered = held.tokens.filter(
    token =>
      isOutstanding(token, view) &&
      moneyOf(token.credited) <= waiting &&
      !answerTo(token, held.reports),
  );
  const figures: Figures = {
    serial: view.serial,
    balance,
    balanceAt: held.latest?.at ?? view.balanceAt,
    reportCounter: held.latest?.report.counter ?? view.reportCounter,
    provisional: held.latest?.confirmed === false,
    gasOn:
      balance > 0 && (!supplierReason || supplierReason === 'RefusesCredit'),
    waiting,
    waitingElsewhere: Math.max(0, waiting - totalCredit(unanswered)),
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
        placeOf(
          token,
          figures,
          isOutstanding(token, view) ? waiting : refusedWith(token, held),
          answerTo(token, held.reports),
        ),
      ]),
    ),
  };
}
