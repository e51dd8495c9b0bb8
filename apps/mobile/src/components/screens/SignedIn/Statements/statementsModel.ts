import type {
  PaymentRecord,
  PaymentStatus,
} from '@smart-gas-meter/domain/wire/payments';
import type { Statement } from '@smart-gas-meter/domain/wire/statements';
import moment from 'moment';
import type { IconName } from 'src/assets/icons/outlines';
import { t } from 'src/i18n';
import type { Tone } from 'src/theme';
import { amountLabel, moneyLabel, scmLabel } from 'src/utils/format';
import { dateTimeLabel } from 'src/wording/dates';

export function statementLine(statement: Statement) {
  const words = {
    month: moment
      .utc(statement.month, 'YYYY-MM')
      .format(t('statements.formats.fullMonth')),
    amount: moneyLabel(statement.amount, statement.currency),
    scm: scmLabel(statement.consumptionScm),
    status: t(`statements.list.${statement.status}`),
  };
  const due = statement.status === 'Due';
  const tone: Tone = due ? 'caution' : 'good';
  const advice = due ? t('statements.list.dueMeaning') : null;
  const spoken = [t('statements.list.spoken', words), advice];
  return { ...words, tone, advice, spoken: spoken.filter(Boolean).join('. ') };
}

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
  Refunded: { words: 'refunded', icon: 'info' },
} as const;

function creditLine({
  status,
  tokenState,
  credited,
  amount,
  currency,
}: PaymentRecord): CreditLine | null {
  if (status !== 'Success') {
    const { words, icon } = WITHOUT_CREDIT[status];
    return { text: t(`statements.payments.${words}`), icon, tone: 'neutral' };
  }
  switch (tokenState) {
    case null:
      return null;
    case 'Issued':
      return {
        text: t('statements.payments.Issued'),
        icon: 'clock',
        tone: 'caution',
      };
    case 'Failed':
      return {
        text: t('statements.payments.refused'),
        icon: 'alert',
        tone: 'problem',
      };
    default:
      return {
        text: t(`statements.payments.${tokenState}`, {
          credited: moneyLabel(credited ?? amount, currency),
        }),
        icon: tokenState === 'DeliveredBle' ? 'bluetooth' : 'check',
        tone: 'good',
      };
  }
}

export const paymentLine = (payment: PaymentRecord) => ({
  amount: amountLabel(payment.amount, payment.currency),
  when: dateTimeLabel(payment.createdAt),
  reference: t('statements.payments.reference', {
    reference: payment.reference,
  }),
  status: t(`quickPay.result.status.${payment.status}`),
  tone: PAYMENT_TONES[payment.status],
  credit: creditLine(payment),
});
