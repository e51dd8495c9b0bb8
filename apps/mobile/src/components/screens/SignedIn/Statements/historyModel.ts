import type {
  PaymentRecord,
  PaymentStatus,
} from '@smart-gas-meter/domain/wire/payments';
import type { MeterCredit } from 'src/account/meterCredit';
import type { IconName } from 'src/assets/icons/outlines';
import { t } from 'src/i18n';
import type { Tone } from 'src/theme';
import { tokenStory } from 'src/topUp/tokenStory';
import { amountLabel, moneyLabel } from 'src/utils/format';
import { dateTimeLabel } from 'src/wording/dates';

const PAYMENT_TONES: Record<PaymentStatus, Tone> = {
  Created: 'caution',
  Pending: 'caution',
  Success: 'good',
  Failed: 'problem',
  Cancelled: 'neutral',
  Refunded: 'notice',
};

interface CreditLine {
  text: string;
  icon: IconName;
  tone: Tone;
}

/** Where the money is, for a payment that has left no credit. */
const WITHOUT_CREDIT = {
  Created: { words: 'unconfirmed', icon: 'clock' },
  Pending: { words: 'unconfirmed', icon: 'clock' },
  Failed: { words: 'declined', icon: 'info' },
  Cancelled: { words: 'cancelled', icon: 'info' },
  Refunded: { words: 'Refunded', icon: 'info' },
} as const;

const CREDIT_LOOKS = {
  Waiting: { icon: 'clock', tone: 'caution' },
  Network: { icon: 'check', tone: 'good' },
  Bluetooth: { icon: 'bluetooth', tone: 'good' },
  Unknown: { icon: 'check', tone: 'good' },
  Refused: { icon: 'alert', tone: 'problem' },
  Refunded: { icon: 'info', tone: 'neutral' },
  Void: { icon: 'info', tone: 'notice' },
} satisfies Record<string, Omit<CreditLine, 'text'>>;

/** Null for a payment with no token. */
export const storyOf = (
  { reference, tokenState: state, credited, route }: PaymentRecord,
  credit: MeterCredit,
) =>
  state && credited
    ? tokenStory(
        { paymentReference: reference, state, credited, route },
        credit,
      )
    : null;

function creditLine(
  payment: PaymentRecord,
  credit: MeterCredit | null,
): CreditLine | null {
  const { status, credited, currency } = payment;
  if (status !== 'Success') {
    const { words, icon } = WITHOUT_CREDIT[status];
    return { text: t(`statements.payments.${words}`), icon, tone: 'neutral' };
  }
  if (payment.owed)
    return {
      text: t('statements.payments.owed'),
      icon: 'info',
      tone: 'notice',
    };
  const story = credit && storyOf(payment, credit);
  if (!story || !credited) return null;
  const words = story.place === 'OnMeter' ? story.route : story.place;
  return {
    ...CREDIT_LOOKS[words],
    text: t(`statements.payments.${words}`, {
      credited: moneyLabel(credited, currency),
    }),
  };
}

/** A list that the first release stored has no method. */
const statusLabel = ({ status, method }: PaymentRecord) =>
  status === 'Success' && (method === 'Cash' || method === 'Goodwill')
    ? t(`statements.payments.${method}`)
    : t(`quickPay.result.status.${status}`);

export const paymentLine = (
  payment: PaymentRecord,
  credit: MeterCredit | null,
) => ({
  amount: amountLabel(payment.amount, payment.currency),
  when: dateTimeLabel(payment.createdAt),
  reference: t('statements.payments.reference', {
    reference: payment.reference,
  }),
  status: statusLabel(payment),
  tone: PAYMENT_TONES[payment.status],
  credit: creditLine(payment, credit),
});
