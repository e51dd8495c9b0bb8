import { moneyOf, moneyText, roundMoney } from '@smart-gas-meter/domain/money';
import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import type { TimelineStep } from 'src/components/common';
import { t } from 'src/i18n';
import type { AnsweredReceipt } from 'src/stores/receipt';
import { type Advice, debtAdvice, valveAdvice } from 'src/topUp/advice';
import type { PaymentProgress } from 'src/topUp/progress';
import { amountLabel, moneyLabel, tokenGroups } from 'src/utils/format';
import { dateTimeLabel, timeLabel } from 'src/wording/dates';

const creditedLabel = ({ creditToken, amount, currency }: Payment) =>
  moneyLabel(creditToken?.credited ?? amount, currency);

export const headlineOf = (payment: Payment, { phase }: PaymentProgress) => ({
  status: t(
    `quickPay.result.status.${phase === 'lapsed' ? phase : payment.status}`,
  ),
  title: t(`quickPay.result.${phase}.title`),
  message: t(`quickPay.result.${phase}.message`, {
    credited: creditedLabel(payment),
  }),
});

function lastStep({
  phase,
  delivery,
}: PaymentProgress): Omit<TimelineStep, 'title'> {
  if (delivery) {
    return {
      state: 'done',
      detail: t(`quickPay.result.steps.${delivery.channel}`, {
        at: timeLabel(delivery.at),
      }),
    };
  }
  if (phase === 'refused')
    return { state: 'failed', detail: t('quickPay.result.steps.refused') };
  return phase === 'sending'
    ? { state: 'active' }
    : { state: 'ahead', detail: t('quickPay.result.steps.notAnswering') };
}

export const stepsOf = (
  payment: Payment,
  progress: PaymentProgress,
): TimelineStep[] => [
  {
    title: t('quickPay.result.steps.paid', {
      amount: amountLabel(payment.amount, payment.currency),
    }),
    state: 'done',
  },
  { title: t('quickPay.result.steps.issued'), state: 'done' },
  { title: t('quickPay.result.steps.onMeter'), ...lastStep(progress) },
];

/** Digits that the meter refused, or that were refunded, are not offered for keying in. */
export const usableToken = ({ status, creditToken }: Payment) =>
  status === 'Refunded' || creditToken?.state === 'Failed' ? null : creditToken;

/** The token whose credit is on the meter or on its way. */
const followedToken = (payment: Payment, { phase }: PaymentProgress) =>
  phase === 'lapsed' ? null : usableToken(payment);

/** Whether the receipt can show how far paid money has got. */
export const isFollowed = ({ status }: Payment, { phase }: PaymentProgress) =>
  status === 'Success' && phase !== 'lapsed';

export function tokenNote({ phase, delivery }: PaymentProgress) {
  if (phase === 'lapsed') return t('quickPay.result.token.unknown');
  return t(`quickPay.result.token.${delivery ? 'spent' : 'keyIn'}`);
}

export const referenceOf = (payment: Payment) => ({
  label: t('quickPay.result.facts.reference'),
  value: payment.reference,
});

export function factsOf(
  { payment, meter }: AnsweredReceipt,
  progress: PaymentProgress,
) {
  const paid = moneyLabel(payment.amount, payment.currency);
  const amounts = followedToken(payment, progress)
    ? [
        { label: t('quickPay.result.facts.paid'), value: paid },
        {
          label: t(
            progress.delivery
              ? 'quickPay.result.facts.credited'
              : 'quickPay.result.facts.toCredit',
          ),
          value: creditedLabel(payment),
        },
      ]
    : [{ label: t('quickPay.result.facts.amount'), value: paid }];
  return [
    { label: t('quickPay.result.facts.name'), value: meter.name },
    { label: t('quickPay.result.facts.serial'), value: payment.serial },
    {
      label: t('quickPay.result.facts.date'),
      value: dateTimeLabel(payment.paidAt ?? payment.createdAt),
    },
    ...amounts,
  ];
}

export function roundingNote(payment: Payment, progress: PaymentProgress) {
  const token = followedToken(payment, progress);
  const extra = token
    ? roundMoney(moneyOf(token.credited) - moneyOf(payment.amount))
    : 0;
  return extra > 0
    ? t('quickPay.result.rounding', {
        extra: moneyLabel(moneyText(extra), payment.currency),
      })
    : null;
}

/** What the credit means for the gas: a valve that may open, or one that stays shut. */
export function adviceOf(
  { meter }: AnsweredReceipt,
  { phase, delivery }: PaymentProgress,
): Advice | null {
  if (phase === 'sending' || phase === 'waiting') return valveAdvice(meter);
  if (!delivery?.balance) return null;
  return meter.tampered
    ? valveAdvice(meter)
    : debtAdvice(delivery.balance, meter.currency, null);
}

/** Leaves out the payment's id, which would open the receipt, and the balance. */
export function sharedReceipt(
  receipt: AnsweredReceipt,
  progress: PaymentProgress,
) {
  const { payment } = receipt;
  const headline = headlineOf(payment, progress);
  const token = usableToken(payment);
  const lines = [
    { label: headline.status, value: headline.title },
    referenceOf(payment),
    ...factsOf(receipt, progress),
    ...(token
      ? [
          {
            label: t('quickPay.result.token.title'),
            value: tokenGroups(token.token).join(' '),
          },
        ]
      : []),
  ];
  const title = t('quickPay.result.shareTitle', {
    reference: payment.reference,
  });
  return {
    title,
    message: [
      title,
      ...lines.map(line => t('quickPay.result.shareLine', line)),
    ].join('\n'),
  };
}

/** Why a guest should think before erasing this receipt, if there is a reason. */
export function reasonToKeep({ phase, delivery }: PaymentProgress) {
  if (phase === 'pending' || phase === 'refused')
    return t(`quickPay.result.keep.${phase}`);
  if (phase === 'sending' || phase === 'waiting')
    return t('quickPay.result.keep.waiting');
  return delivery && !delivery.reported
    ? t('quickPay.result.keep.unreported')
    : null;
}
