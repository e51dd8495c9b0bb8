import {
  AMOUNT_LIMITS,
  leastAmountToRestore,
} from '@smart-gas-meter/domain/amount';
import { moneyOf, moneyText } from '@smart-gas-meter/domain/money';
import { t } from 'src/i18n';
import type { Tone } from 'src/theme';
import type { RechargeMeter } from 'src/types/routes';
import { amountLabel, moneyLabel } from 'src/utils/format';

export interface Advice {
  tone: Tone;
  title: string;
  message: string;
  /** An amount that would put the matter right. */
  betterAmount?: number;
  /** The gist, for beside the Pay button, where the keyboard cannot hide it. */
  reminder: string;
}

const plain = (
  topic: 'appliances' | 'tampered' | 'delayed',
  tone: Tone,
): Advice => ({
  tone,
  title: t(`quickPay.advice.${topic}.title`),
  message: t(`quickPay.advice.${topic}.message`),
  reminder: t(`quickPay.advice.${topic}.reminder`),
});

/** Null once `amount` is enough to bring the balance above zero. */
export function debtAdvice(
  balance: string,
  currency: string,
  amount: number | null,
): Advice | null {
  const money = moneyOf(balance);
  const least = leastAmountToRestore(money);
  if (money > 0 || (amount !== null && amount >= least)) return null;
  const inOnePayment = least <= AMOUNT_LIMITS.most;
  const shortTopic = amount === null ? 'gasOff' : 'staysOff';
  const topic = inOnePayment ? shortTopic : 'manyPayments';
  return {
    tone: 'caution',
    title: t(`quickPay.advice.${topic}.title`),
    message: t(`quickPay.advice.${topic}.message`, {
      amount: amountLabel(amount ?? 0, currency),
      debt: moneyLabel(moneyText(-money), currency),
      least: amountLabel(least, currency),
    }),
    reminder: t('quickPay.advice.stillOff', {
      least: amountLabel(least, currency),
    }),
    betterAmount: inOnePayment ? least : undefined,
  };
}

/** Given whatever the amount, since someone else's credit may be on its way too. */
export function valveAdvice({
  balance,
  tampered,
}: RechargeMeter): Advice | null {
  if (tampered) return plain('tampered', 'caution');
  return moneyOf(balance) > 0 ? null : plain('appliances', 'notice');
}

/** What the customer should know before paying, the most pressing first. */
export const adviceBeforePaying = (
  meter: RechargeMeter,
  amount: number | null,
): Advice[] =>
  [
    meter.tampered ? null : debtAdvice(meter.balance, meter.currency, amount),
    valveAdvice(meter),
    meter.creditMayBeDelayed ? plain('delayed', 'notice') : null,
  ].filter(advice => advice !== null);
