import { AMOUNT_LIMITS } from '@smart-gas-meter/domain/amount';
import type { CreditPosition } from '@smart-gas-meter/domain/creditPosition';
import { moneyText, roundCredit } from '@smart-gas-meter/domain/money';
import { t } from 'src/i18n';
import type { Tone } from 'src/theme';
import { amountLabel, sumLabel } from 'src/utils/format';

export interface Advice {
  topic:
    'supplier' | 'waiting' | 'pending' | 'refused' | 'debt' | 'low' | 'meter';
  tone: Tone;
  title: string;
  message: string;
  /** The way out, when it is not to pay. */
  remedy?: 'sync' | 'supplier';
  /** An amount that would put the matter right. */
  better?: { amount: number; label: string };
  /** The gist, for beside the Pay button, where the keyboard cannot hide it. */
  reminder?: string;
}

export const waitingLabel = (
  { waiting, balance }: CreditPosition,
  currency: string,
) => sumLabel(roundCredit(waiting, balance + waiting), currency);

function supplierAdvice(
  reason: NonNullable<CreditPosition['supplierReason']>,
  { waiting, refused }: CreditPosition,
  currency: string,
): Advice {
  const paid = waiting + refused;
  const lines = [
    t(`credit.supplier.${reason}.message`),
    paid > 0 && t('credit.supplier.paid', { paid: sumLabel(paid, currency) }),
  ];
  return {
    topic: 'supplier',
    tone: reason === 'SupplyClosed' ? 'neutral' : 'problem',
    title: t(`credit.supplier.${reason}.title`),
    message: lines.filter(Boolean).join(' '),
    remedy: 'supplier',
  };
}

function waitingAdvice(credit: CreditPosition, currency: string): Advice {
  const waiting = waitingLabel(credit, currency);
  const lines = [
    credit.waitingRestoresGas && t('credit.waiting.enough'),
    t(`credit.waiting.${credit.waitingElsewhere > 0 ? 'elsewhere' : 'here'}`),
    credit.waitingRestoresGas && t('credit.waiting.appliances'),
  ];
  return {
    topic: 'waiting',
    tone: 'notice',
    title: t('credit.waiting.title', { waiting }),
    message: lines.filter(Boolean).join(' '),
    remedy: 'sync',
    reminder:
      credit.leastToPay === null
        ? t('credit.waiting.reminder', { waiting })
        : undefined,
  };
}

/** Null once `amount` is enough to bring the gas back. */
function debtAdvice(
  { leastToPay, balance, waiting }: CreditPosition,
  currency: string,
  amount: number | null,
): Advice | null {
  if (leastToPay === null || (amount ?? 0) >= leastToPay) return null;
  const inOnePayment = leastToPay <= AMOUNT_LIMITS.most;
  const unchosen = waiting > 0 ? 'stillShort' : 'gasOff';
  const short = amount === null ? unchosen : 'staysOff';
  const words = inOnePayment ? short : 'manyPayments';
  const least = amountLabel(leastToPay, currency);
  const label = t(
    `credit.remedy.${amount === null ? 'recharge' : 'useAmount'}`,
    { least },
  );
  return {
    topic: 'debt',
    tone: 'caution',
    title: t(`credit.${words}.title`),
    message: t(`credit.${words}.message`, {
      amount: amountLabel(amount ?? 0, currency),
      debt: sumLabel(-(balance + waiting), currency),
      least,
    }),
    reminder: t('credit.stillOff', { least }),
    better: inOnePayment ? { amount: leastToPay, label } : undefined,
  };
}

const aboutSum = (topic: 'pending' | 'refused', sum: string): Advice => ({
  topic,
  tone: topic === 'refused' ? 'problem' : 'caution',
  title: t(`credit.${topic}.title`, { sum }),
  message: t(`credit.${topic}.message`),
  remedy: topic === 'refused' ? 'supplier' : undefined,
});

/** A credit position in words, for every screen. `amount` is what the customer is about to pay. */
export function creditAdvice(
  credit: CreditPosition,
  currency: string,
  amount: number | null = null,
): Advice[] {
  const { supplierReason, waiting, pending, refused, nextStep } = credit;
  if (supplierReason) return [supplierAdvice(supplierReason, credit, currency)];
  const advice: (Advice | false | null)[] = [
    waiting > 0 && waitingAdvice(credit, currency),
    pending > 0 &&
      aboutSum('pending', amountLabel(moneyText(pending), currency)),
    refused > 0 && aboutSum('refused', sumLabel(refused, currency)),
    (nextStep === 'Pay' || amount !== null) &&
      debtAdvice(credit, currency, amount),
    nextStep === 'PaySoon' && {
      topic: 'low',
      tone: 'caution',
      ...t('credit.low', { returnObjects: true }),
    },
  ];
  return advice.flatMap(item => item || []);
}

/** For a valve that is shut though nothing about the money explains it. */
export function valveAdvice(
  { gasOn }: CreditPosition,
  valveOpen: boolean,
): Advice[] {
  if (valveOpen || !gasOn) return [];
  const words = t('credit.closedInCredit', { returnObjects: true });
  return [{ topic: 'meter', tone: 'problem', remedy: 'supplier', ...words }];
}

const aboutMeter = (words: 'appliances' | 'delayed'): Advice => ({
  topic: 'meter',
  tone: 'notice',
  ...t(`credit.${words}`, { returnObjects: true }),
});

export const applianceAdvice = () => aboutMeter('appliances');

/** What the customer should know before paying, the most pressing first. */
export function adviceBeforePaying(
  credit: CreditPosition,
  currency: string,
  amount: number | null,
): Advice[] {
  const advice = creditAdvice(credit, currency, amount);
  if (credit.supplierReason) return advice;
  const { leastToPay, creditMayBeDelayed, waiting } = credit;
  // Tokens round up, so one short of the least may open the valve too.
  const opensValve = leastToPay !== null && (amount ?? 0) >= leastToPay - 1;
  return [
    ...advice.filter(({ topic }) => topic !== 'low'),
    ...(opensValve ? [applianceAdvice()] : []),
    ...(creditMayBeDelayed && waiting === 0 ? [aboutMeter('delayed')] : []),
  ];
}
