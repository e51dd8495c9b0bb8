import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Decimal, Instant } from '@smart-gas-meter/domain/wire/common';
import type { IconName } from 'src/assets/icons/outlines';
import { type AnsweredReceipt, type Stage, stageOf } from 'src/stores/receipt';
import type { Tone } from 'src/theme';

/** A meter that is listening answers well within this. */
const USUAL_DELIVERY_MS = 15 * SECOND_MS;
/** Past this, delivery is late enough to complain about. */
const PROMISED_DELIVERY_MS = 2 * MINUTE_MS;
/** By now the gateway's page has closed, and the bank should have answered. */
const USUAL_ANSWER_MS = 15 * MINUTE_MS;

/** A stage as the customer is told it. An issued token is `sending` at first, then `waiting`. */
export type Phase = Exclude<Stage, 'issued'> | 'sending' | 'waiting' | 'lapsed';

export const PHASE_LOOKS: Record<Phase, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'clock', tone: 'caution' },
  cancelled: { icon: 'close', tone: 'neutral' },
  failed: { icon: 'alert', tone: 'problem' },
  sending: { icon: 'signal', tone: 'good' },
  waiting: { icon: 'clock', tone: 'caution' },
  refused: { icon: 'alert', tone: 'problem' },
  delivered: { icon: 'check', tone: 'good' },
  refunded: { icon: 'reopen', tone: 'notice' },
  lapsed: { icon: 'receipt', tone: 'neutral' },
};

export interface PaymentProgress {
  phase: Phase;
  delivery?: {
    channel: 'DeliveredRemote' | 'DeliveredBle';
    at: Instant;
    balance: Decimal | null;
    /** False while only this phone has heard the meter say so. */
    reported: boolean;
  };
  /** Money may have been paid, and waiting alone may not put it on the meter. */
  stuck?: boolean;
}

/** `synced` is the meter's answer to this phone, where the server's last reply does not show it yet. */
export function progressOf(
  { payment, lapsed }: AnsweredReceipt,
  synced: { at: Instant; balance: Decimal; reported: boolean } | null,
  now: Date,
): PaymentProgress {
  const stage = stageOf(payment);
  const { creditToken, createdAt, paidAt } = payment;
  if (stage === 'delivered') {
    const channel =
      creditToken?.state === 'DeliveredBle'
        ? 'DeliveredBle'
        : 'DeliveredRemote';
    const at = creditToken?.deliveredAt ?? createdAt;
    return {
      phase: stage,
      delivery: {
        channel,
        at,
        balance: payment.balanceAfterCredit,
        reported: true,
      },
    };
  }
  if (stage === 'issued' && synced)
    return {
      phase: 'delivered',
      delivery: { ...synced, channel: 'DeliveredBle' },
    };
  if (lapsed) return { phase: 'lapsed', stuck: true };
  const waitedMs = now.getTime() - Date.parse(paidAt ?? createdAt);
  if (stage === 'pending')
    return { phase: stage, stuck: waitedMs >= USUAL_ANSWER_MS };
  if (stage !== 'issued') return { phase: stage, stuck: stage === 'refused' };
  const slow = payment.creditMayBeDelayed || waitedMs >= USUAL_DELIVERY_MS;
  return {
    phase: slow ? 'waiting' : 'sending',
    stuck: waitedMs >= PROMISED_DELIVERY_MS,
  };
}
