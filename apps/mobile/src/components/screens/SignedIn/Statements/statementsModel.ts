import type {
  PaymentRecord,
  PaymentStatus,
} from '@smart-gas-meter/domain/wire/payments';
import type { Statement } from '@smart-gas-meter/domain/wire/statements';
import moment from 'moment';
import type { IconName } from 'src/assets/icons/outlines';
import { t } from 'src/i18n';
import type { Tone } from 'src/theme';
import {
  amountLabel,
  dateTimeLabel,
  moneyLabel,
  scmLabel,
} from 'src/utils/format';

export function statementLine(statement: Statement) {
  const words = {
    month: moment
      .utc(statement.month, 'YYYY-MM')
      .format(t('statements.formats.fullMonth')),
    amount: moneyLabel(statement.amount, statement.currency),
    scm: scmLabel(statement.consumptionScm),
    status: t(`statements.list.${statement.status}`),
  };
  const tone: Tone = statement.status === 'Due' ? 'caution' : 'good';
  return { ...words, tone, spoken: t('statements.list.spoken', words) };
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

function creditLine({
  tokenState,
  credited,
  amount,
  currency,
}: PaymentRecord): CreditLine | null {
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
