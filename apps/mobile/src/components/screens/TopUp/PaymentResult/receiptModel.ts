import {
  moneyOf,
  roundCredit,
  roundMoney,
} from '@smart-gas-meter/domain/money';
import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import type { TimelineStep } from 'src/components/common';
import { t } from 'src/i18n';
import type { AnsweredReceipt } from 'src/stores/receipt';
import { type Advice, creditAdvice, applianceAdvice } from 'src/topUp/advice';
import { isWithSupplier, type PaymentProgress } from 'src/topUp/progress';
import {
  amountLabel,
  moneyLabel,
  sumLabel,
  tokenGroups,
} from 'src/utils/format';
import { dateTimeLabel, timeLabel } from 'src/wording/dates';

/** Rounded so that the balances before and after it add up. */
function creditShown(
  { creditToken, amount }: Payment,
  { delivery, credit }: PaymentProgress,
) {
  const credited = moneyOf(creditToken?.credited ?? amount);
  const after = delivery ? delivery.balanceAfter : credit.balance + credited;
  return after === null ? roundMoney(credited) : roundCredit(credited, after);
}

export function headlineOf(payment: Payment, progress: PaymentProgress) {
  const { phase, delivery } = progress;
  return {
    status: t(
      `quickPay.result.status.${phase === 'lapsed' ? phase : payment.status}`,
    ),
    title: t(`quickPay.result.${phase}.title`),
    message: t(
      delivery?.route === 'Unknown'
        ? 'quickPay.result.delivered.earlier'
        : `quickPay.result.${phase}.message`,
      { credited: sumLabel(creditShown(payment, progress), payment.currency) },
    ),
  };
}

function lastStep({
  phase,
  delivery,
}: PaymentProgress): Omit<TimelineStep, 'title'> {
  if (delivery) {
    return {
      state: 'done',
      detail: t(`quickPay.result.steps.${delivery.route}`, {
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

/** Digits that the meter refused, or that can no longer work, are not offered for keying in. */
export const usableToken = (
  { creditToken }: Payment,
  { phase }: PaymentProgress,
) =>
  phase === 'refunded' ||
  isWithSupplier(phase) ||
  creditToken?.state === 'Failed'
    ? null
    : creditToken;

/** The token whose credit is on the meter or on its way. */
const followedToken = (payment: Payment, progress: PaymentProgress) =>
  progress.phase === 'lapsed' ? null : usableToken(payment, progress);

/** Whether the receipt can show how far paid money has got. */
export const isFollowed = ({ phase }: PaymentProgress) =>
  ['sending', 'waiting', 'refused', 'delivered'].includes(phase);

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
          value: sumLabel(creditShown(payment, progress), payment.currency),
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
  const extra = creditShown(payment, progress) - moneyOf(payment.amount);
  return followedToken(payment, progress) && extra > 0
    ? t('quickPay.result.rounding', {
        extra: sumLabel(extra, payment.currency),
      })
    : null;
}

/** What the credit means for the gas, leaving out what the receipt's own headline says. */
export function adviceOf(
  { payment }: AnsweredReceipt,
  { phase, credit }: PaymentProgress,
): Advice[] {
  const advice = creditAdvice(credit, payment.currency).filter(
    ({ topic }) => topic !== 'low',
  );
  if (phase === 'delivered') return advice;
  if (phase !== 'sending' && phase !== 'waiting') return [];
  return [
    ...advice.filter(({ topic }) => topic !== 'waiting'),
    ...(credit.waitingRestoresGas ? [applianceAdvice()] : []),
  ];
}

/** Leaves out the payment's id, which would open the receipt, and the balance. */
export function sharedReceipt(
  receipt: AnsweredReceipt,
  progress: PaymentProgress,
) {
  const { payment } = receipt;
  const headline = headlineOf(payment, progress);
  const token = usableToken(payment, progress);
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
export function reasonToKeep({ phase }: PaymentProgress) {
  if (phase === 'pending') return t('quickPay.result.keep.pending');
  if (phase === 'sending' || phase === 'waiting')
    return t('quickPay.result.keep.waiting');
  return isWithSupplier(phase) ? t('quickPay.result.keep.refused') : null;
}
