import { answerTo } from '@smart-gas-meter/domain/creditEvidence';
import { type Money, moneyOf } from '@smart-gas-meter/domain/money';
import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import type { TokenPlace } from '@smart-gas-meter/domain/tokenPlace';
import type { Instant } from '@smart-gas-meter/domain/wire/common';
import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import type { TokenRoute } from '@smart-gas-meter/domain/wire/tokens';
import type { MeterCredit } from 'src/account/meterCredit';
import type { IconName } from 'src/assets/icons/outlines';
import { type AnsweredReceipt, type Stage, stageOf } from 'src/stores/receipt';
import type { Tone } from 'src/theme';
import { routeOf } from './tokenStory';

/** A meter that is listening answers well within this. */
const USUAL_DELIVERY_MS = 15 * SECOND_MS;
/** Past this, delivery is late enough to complain about. */
const PROMISED_DELIVERY_MS = 2 * MINUTE_MS;
/** By now the gateway's page has closed, and the bank should have answered. */
const USUAL_ANSWER_MS = 15 * MINUTE_MS;

/** A stage as the customer is told it. An issued token is `sending` at first, then `waiting`; it is `void` once its meter is replaced. */
export type Phase =
  Exclude<Stage, 'issued'> | 'sending' | 'waiting' | 'void' | 'lapsed';

/** Paid, and only the supplier can now put it right. */
export const isWithSupplier = (phase: Phase) =>
  phase === 'refused' || phase === 'void' || phase === 'owed';

export const PHASE_LOOKS: Record<Phase, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'clock', tone: 'caution' },
  cancelled: { icon: 'close', tone: 'neutral' },
  failed: { icon: 'alert', tone: 'problem' },
  sending: { icon: 'signal', tone: 'good' },
  waiting: { icon: 'clock', tone: 'caution' },
  refused: { icon: 'alert', tone: 'problem' },
  delivered: { icon: 'check', tone: 'good' },
  refunded: { icon: 'reopen', tone: 'notice' },
  void: { icon: 'meter', tone: 'notice' },
  owed: { icon: 'wallet', tone: 'notice' },
  lapsed: { icon: 'receipt', tone: 'neutral' },
};

const PHASE_OF_PLACE = {
  Waiting: 'waiting',
  OnMeter: 'delivered',
  Refused: 'refused',
  Refunded: 'refunded',
  Void: 'void',
} satisfies Record<TokenPlace, Phase>;

interface Delivery {
  route: TokenRoute;
  at: Instant;
  /** Known only if the meter was heard taking the token. */
  balanceAfter: Money | null;
  /** False while only this phone has heard the meter say so. */
  reported: boolean;
}

export interface PaymentProgress {
  phase: Phase;
  credit: MeterCredit;
  delivery?: Delivery;
  /** Money may have been paid, and waiting alone may not put it on the meter. */
  stuck?: boolean;
}

function deliveryOf(
  { creditToken: token, balanceAfterCredit }: Payment,
  credit: MeterCredit,
): Delivery {
  const heard = (token && answerTo(token, credit.reports)) ?? undefined;
  const applied = heard?.report.outcome === 'Applied' ? heard : undefined;
  const told = balanceAfterCredit === null ? null : moneyOf(balanceAfterCredit);
  return {
    route: routeOf(token, heard),
    at: applied?.at ?? token?.deliveredAt ?? credit.balanceAt,
    balanceAfter: applied?.report.balance ?? told,
    reported: token?.state !== 'Issued' || !credit.provisional,
  };
}

export function progressOf(
  { payment, lapsed }: AnsweredReceipt,
  credit: MeterCredit,
  now: Date,
): PaymentProgress {
  const stage = stageOf(payment);
  if (lapsed && stage !== 'delivered')
    return { phase: 'lapsed', credit, stuck: true };
  const { creditToken, createdAt, paidAt } = payment;
  const phase =
    stage === 'issued' || stage === 'refused'
      ? PHASE_OF_PLACE[
          (creditToken && credit.places[creditToken.id]) ?? 'Waiting'
        ]
      : stage;
  const waitedMs = now.getTime() - Date.parse(paidAt ?? createdAt);
  switch (phase) {
    case 'delivered':
      return { phase, credit, delivery: deliveryOf(payment, credit) };
    case 'pending':
      return { phase, credit, stuck: waitedMs >= USUAL_ANSWER_MS };
    case 'waiting': {
      const slow = credit.creditMayBeDelayed || waitedMs >= USUAL_DELIVERY_MS;
      return {
        phase: slow ? 'waiting' : 'sending',
        credit,
        stuck: waitedMs >= PROMISED_DELIVERY_MS,
      };
    }
    default:
      return { phase, credit, stuck: isWithSupplier(phase) };
  }
}

/** Nothing more is to come that the customer needs this receipt for. */
export const hasEnded = ({ phase, delivery }: PaymentProgress) =>
  delivery
    ? delivery.reported
    : ['failed', 'cancelled', 'refunded', 'lapsed'].includes(phase);
